import { t } from '../../../i18n';
import { writeClock, writeLength } from '../../../i18n/write';
import { markAt, swingRadiusM } from '../../../lib/anchor/ground';
import { isFresh } from '../../../lib/fix/fix';
import type { LatLon } from '../../../lib/geo/sphere';
import { hasLapsed } from '../../../services/anchor/state';
import { useUnits } from '../../../store/settings';
import { attempt } from '../../../ui/attempt';
import { Chip } from '../../../ui/Chip';
import { Inline } from '../../../ui/Stack';
import { SeaChart } from '../../charts/SeaChart';
import { anchorScene, boatScene, layered, limitScene, rimOf } from '../scene/groundScene';
import { previousScene, trailScene } from '../scene/trailScene';
import type { Setup } from './useSetup';

/** How much water shows before there are numbers. */
const USUAL_RADIUS_M = 50;

function GpsChip({ setup: { fix, latest, now } }: { setup: Setup }) {
  const unit = useUnits().length;
  if (fix)
    return (
      <Chip
        tone="good"
        icon="gps-fixed"
        label={t('anchor.setup.gps', { accuracy: writeLength(fix.accuracyM, unit) })}
      />
    );
  return (
    <Chip
      tone="caution"
      label={t(latest && isFresh(latest, now) ? 'anchor.status.gpsWeak' : 'anchor.status.waiting')}
    />
  );
}

export function SetupChart({ setup }: { setup: Setup }) {
  const { form, fix, latest, session, trail, previous, mark, anchor } = setup;
  const unit = useUnits().length;
  const boat = fix ?? latest;
  const scene = layered(
    previousScene(previous),
    anchor && form.tackle && limitScene({ ...form.tackle, ...markAt(anchor) }, unit, 'preview'),
    trailScene(trail, 0),
    boat && boatScene(boat, !!fix, mark),
    anchor && anchorScene(anchor, true),
  );
  const points = anchor && [
    ...rimOf(anchor, form.tackle ? swingRadiusM(form.tackle) : USUAL_RADIUS_M),
    ...(fix ? [fix] : []),
  ];
  const place = (at: LatLon) => void attempt(() => setup.place(at));
  return (
    <SeaChart
      scene={scene}
      framing={points && { key: 'setup', points }}
      onMarkerDragEnd={(_, at) => place(at)}
      onLongPress={place}
    >
      <Inline gap="xs" wrap style={{ pointerEvents: 'none' }}>
        {session?.practice && <Chip tone="caution" icon="school" label={t('anchor.practice.label')} />}
        {session && !hasLapsed(session) && (
          <Chip
            icon="anchor"
            label={
              mark
                ? t('anchor.setup.marked', { time: writeClock(session.droppedAt) })
                : t('anchor.setup.reAnchoring')
            }
          />
        )}
        <GpsChip setup={setup} />
      </Inline>
    </SeaChart>
  );
}
