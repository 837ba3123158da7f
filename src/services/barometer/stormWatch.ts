import { askForNotifications } from '../alarms/survey';
import { askForLocation, refreshFixSupply } from '../fixes/supply';
import { changeSettings } from '../settings';

/** Phones give a sleeping app no sensor, so a storm watch runs the location task to stay awake. */
export async function setStormWatch(stormWatch: boolean) {
  try {
    await changeSettings({ stormWatch });
  } finally {
    // On a full disk the switch has moved all the same, and GPS must follow it.
    if (stormWatch) await askForLocation().then(askForNotifications);
    else await refreshFixSupply();
  }
}
