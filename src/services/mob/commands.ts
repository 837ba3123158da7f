import { t } from '../../i18n';
import { writeSpan } from '../../i18n/write';
import { stampAt } from '../../lib/logbook/stamp';
import { bestFixAt, type Incident } from '../../lib/mob/incident';
import { recentPressureHpa } from '../barometer/recent';
import { ownPosition } from '../fixes/pipeline';
import { refreshFixSupply } from '../fixes/supply';
import { newId } from '../newId';
import { record, recordInLog } from './record';
import { mobState } from './state';

/** Waits for nothing: neither storage nor GPS may stand between a crew and the MAYDAY card. */
export function raiseMob() {
  if (mobState.getState().incident) return mobState.setState({ putAway: false });
  const now = Date.now();
  const { latest, latestUsable } = ownPosition.getState();
  const incident: Incident = {
    id: newId(),
    ...stampAt(now),
    mark: bestFixAt(now, [latestUsable, latest]),
    pressureHpa: recentPressureHpa(now),
    endedAt: null,
  };
  void record(incident);
  mobState.setState({ incident, putAway: false });
  void refreshFixSupply();
}

export const putMobAway = () => mobState.setState({ putAway: true });

/** Ends at once, and then gives whether that was saved. A false alarm leaves nothing in the logbook. */
export async function endMob({ falseAlarm }: { falseAlarm: boolean }): Promise<boolean> {
  const { incident } = mobState.getState();
  if (!incident) return true;
  const endedAt = Date.now();
  mobState.setState({ incident: null });
  void refreshFixSupply();
  return falseAlarm
    ? record({ ...incident, endedAt })
    : recordInLog(incident, endedAt, t('mob.log.ended', { span: writeSpan(endedAt - incident.t) }));
}
