import { t } from '../../i18n';
import { writeRange } from '../../i18n/write';
import type { Incident } from '../../lib/mob/incident';
import { raiseMob } from '../../services/mob/commands';
import { useMob } from '../../store/mob';
import { useUnits } from '../../store/settings';
import { ReturnBar } from '../../ui/ReturnBar';
import { useWayBack } from './useWayBack';
import { writeElapsed } from './writeElapsed';

function RunningBar({ incident }: { incident: Incident }) {
  const { length } = useUnits();
  const { way, live, elapsedMs } = useWayBack(incident);
  const elapsed = writeElapsed(elapsedMs);
  const text =
    way && live
      ? t('mob.barWithRange', { elapsed, range: writeRange(way.distanceM, length) })
      : t('mob.bar', { elapsed });
  return <ReturnBar icon="support" tone="danger" text={text} onPress={raiseMob} />;
}

export function MobBar() {
  const incident = useMob((state) => (state.putAway ? state.incident : null));
  return incident && <RunningBar incident={incident} />;
}
