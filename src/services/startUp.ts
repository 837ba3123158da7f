import { answerFromNotification, reconcileAlarms, soundDueAlarms } from './alarms/alarms';
import { rehearsalDuty } from './alarms/soundTest';
import { batteryDuty } from './anchor/batteryDuty';
import { anchorDuty } from './anchor/duty';
import { barometerDuty } from './barometer/duty';
import { chartsDuty } from './charts/duty';
import { gps } from './device/gps';
import { notifier } from './device/notifier';
import { presence } from './device/presence';
import { duties } from './duty';
import { deliverFixes } from './fixes/pipeline';
import { fixesWanted, refreshFixSupply } from './fixes/supply';
import { mobDuty } from './mob/duty';
import { restored, storageState } from './restore';
import { timerDuty } from './timer/duty';
import { trackDuty } from './tracks/duty';

// At module scope, since the OS may start the app with no screen, and drops a task that it finds undefined.
duties.push(anchorDuty, batteryDuty, rehearsalDuty, mobDuty, trackDuty, timerDuty, barometerDuty, chartsDuty);
gps.defineTask(async (reports) => {
  await deliverFixes(reports, 'task');
  // A stop that failed must not leave GPS running for nobody.
  if (!fixesWanted()) await refreshFixSupply();
});

/** Brings the OS's task and notifications into line with what is stored. */
export async function reconcile() {
  if (!(await restored())) return soundDueAlarms();
  await Promise.allSettled([
    reconcileAlarms(),
    refreshFixSupply(),
    ...duties.map((duty) => duty.onReturn?.()),
  ]);
}

/** Called when the screens mount; gives the function that undoes it. */
export function startUp() {
  void reconcile();
  const stops = [
    presence.subscribe(({ inFront }) => inFront && void reconcile()),
    // Storage may open at a later try, on the arrival of a fix.
    storageState.subscribe((now, before) => now.restored && !!before.failure && void reconcile()),
    notifier.onAnswer((alarm) => void restored().then(() => answerFromNotification(alarm))),
  ];
  return () => stops.forEach((stop) => stop());
}
