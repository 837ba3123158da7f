import { askForNotifications } from '../alarms/survey';
import { askForLocation, refreshFixSupply } from '../fixes/supply';
import { changeSettings } from '../settings';

/** Phones give a sleeping app no sensor, so a storm watch runs the location task to stay awake. */
export async function setStormWatch(stormWatch: boolean) {
  await changeSettings({ stormWatch });
  if (!stormWatch) return refreshFixSupply();
  await askForLocation();
  await askForNotifications();
}
