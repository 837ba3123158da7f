import { soundDueAlarms } from './alarms/alarms';
import { anchorDuty } from './anchor/duty';
import { barometerDuty } from './barometer/duty';
import { chartsDuty } from './charts/duty';
import { gps } from './device/gps';
import { presence } from './device/presence';
import { duties } from './duty';
import { deliverFixes } from './fixes/pipeline';
import { refreshFixSupply } from './fixes/supply';
import { mobDuty } from './mob/duty';
import { restored } from './restore';
import { timerDuty } from './timer/duty';
import { trackDuty } from './tracks/duty';

// At module scope, since the OS may start the app with no screen, and drops a task that it finds undefined.
duties.push(anchorDuty, mobDuty, trackDuty, timerDuty, barometerDuty, chartsDuty);
gps.defineTask((reports) => deliverFixes(reports, 'task'));

/** Brings the OS's task and notifications into line with what is stored. */
export async function reconcile() {
  if (!(await restored())) return;
  await Promise.allSettled([refreshFixSupply(), ...duties.map((duty) => duty.onReturn?.())]);
  await soundDueAlarms();
}

/** Called when the screens mount; gives the function that undoes it. */
export function startUp() {
  void reconcile();
  return presence.subscribe(({ inFront }) => inFront && void reconcile());
}
