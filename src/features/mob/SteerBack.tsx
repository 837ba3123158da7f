import { useLowWindow } from '../../hooks/useLowWindow';
import { t } from '../../i18n';
import { writeLength, writeRange, writeSpan } from '../../i18n/write';
import { isUsable, type Fix } from '../../lib/fix/fix';
import { writeBearing } from '../../lib/geo/notation';
import type { Incident } from '../../lib/mob/incident';
import { useFixSupply } from '../../store/position';
import { useUnits } from '../../store/settings';
import { Notice } from '../../ui/Notice';
import { Readout } from '../../ui/Readout';
import { Inline, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CompassRose } from '../compass/CompassRose';
import { useCompassTurn } from '../compass/useCompassTurn';
import { LocationNotice } from '../location/LocationNotice';
import { MarkCard } from './MarkCard';
import { useWayBack } from './useWayBack';
import { writeElapsed } from './writeElapsed';

function GpsTrouble({ boat, live, now }: { boat: Fix | null; live: boolean; now: number }) {
  const { length } = useUnits();
  const access = useFixSupply((supply) => supply.access);
  if (access && access !== 'granted') return <LocationNotice />;
  if (!boat) return <Notice tone="caution" text={t('mob.gps.waiting')} />;
  if (!live) return <Notice tone="caution" text={t('mob.gps.old', { span: writeSpan(now - boat.t) })} />;
  if (isUsable(boat)) return null;
  return (
    <Notice tone="caution" text={t('mob.gps.weak', { accuracy: writeLength(boat.accuracyM, length) })} />
  );
}

export function SteerBack({ incident }: { incident: Incident }) {
  const { length } = useUnits();
  const { boat, live, way, now, elapsedMs } = useWayBack(incident);
  const { upDeg, reference } = useCompassTurn(live && boat ? boat.cogDeg : null);
  const [distance = t('common.unknown'), unit] = way ? writeRange(way.distanceM, length).split(/\s/) : [];
  const bearingDeg = way?.bearingDeg ?? null;
  const low = useLowWindow();
  const ink = live ? 'text' : 'caution';
  const referenceName = t(`compass.${reference}.title`);
  const figures = (
    <>
      <Inline>
        <Readout
          giant
          ink={ink}
          label={t('mob.distance')}
          value={distance}
          unit={unit ?? t(`common.unit.${length}`)}
        />
        <Readout
          giant
          ink={ink}
          label={t('mob.bearing')}
          value={bearingDeg === null ? t('common.unknown') : writeBearing(bearingDeg)}
          unit={t('common.unit.true')}
        />
      </Inline>
      <GpsTrouble boat={boat} live={live} now={now} />
    </>
  );
  const caption = (
    <Stack gap="xs" grow={low}>
      <Text kind="chip">{referenceName}</Text>
      <Text kind="hint">{t(`compass.${reference}.hint`)}</Text>
    </Stack>
  );
  return (
    <Stack gap="sm">
      {!low && figures}
      <Inline>
        <CompassRose
          label={t('compass.name', { reference: referenceName })}
          upDeg={upDeg}
          bearingDeg={bearingDeg}
          live={live}
        />
        <Stack gap="sm" grow>
          {low && figures}
          <Inline>
            {low && caption}
            <Readout label={t('mob.elapsed')} value={writeElapsed(elapsedMs)} />
          </Inline>
          {!low && caption}
        </Stack>
      </Inline>
      <MarkCard incident={incident} />
    </Stack>
  );
}
