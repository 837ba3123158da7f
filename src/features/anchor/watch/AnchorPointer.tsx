import { t } from '../../../i18n';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { CompassRose } from '../../mob/CompassRose';
import { useCompassTurn } from '../../mob/useCompassTurn';
import { useWatchStatus } from '../useWatchStatus';
import { Instruments } from './Instruments';

/** For motoring up to the anchor. */
export function AnchorPointer({ radiusM }: { radiusM: number }) {
  const { lying } = useWatchStatus();
  const { upDeg, reference } = useCompassTurn(lying?.fix.cogDeg ?? null);
  return (
    <>
      <Stack gap="xs" style={{ alignItems: 'center' }}>
        <CompassRose
          label={t('anchor.watch.pointer')}
          upDeg={upDeg}
          bearingDeg={lying?.toAnchorDeg ?? null}
          live
        />
        <Text kind="chip">{t(`mob.compass.${reference}.title`)}</Text>
      </Stack>
      <Instruments radiusM={radiusM} giant />
    </>
  );
}
