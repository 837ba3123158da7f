import { t } from '../../i18n';
import type { readiness } from '../../i18n/en/readiness';
import type { Finding } from '../../lib/alarms/readiness';
import { reconcileAlarms } from '../../services/alarms/alarms';
import { raiseVolume } from '../../services/alarms/loudness';
import { testSound } from '../../services/alarms/soundTest';
import { askForNotifications, surveyPhone } from '../../services/alarms/survey';
import { saveArrears } from '../../services/anchor/saving';
import { gps } from '../../services/device/gps';
import { openSystemSettings, type SettingsPage } from '../../services/device/systemSettings';
import { askForLocation, refreshFixSupply } from '../../services/fixes/supply';
import { settings } from '../../services/settings';
import type { Remedy } from '../../ui/Notice';

const ringTest = () => testSound(settings.getState().alarmSound);

/** A page of the phone's settings, or something that the app can do. The rest are for the skipper to mend. */
const MENDS: Partial<Record<Finding, SettingsPage | [keyof typeof readiness.mend, () => Promise<void>]>> = {
  locationUnasked: ['allowLocation', askForLocation],
  locationDenied: 'app',
  locationApproximate: 'app',
  locationOff: 'location',
  backgroundUnasked: ['allowBackground', () => gps.askBackground()],
  backgroundDenied: 'app',
  taskSilent: ['restart', refreshFixSupply],
  notificationsUnasked: ['allowNotifications', askForNotifications],
  notificationsDenied: 'app',
  muted: 'app',
  doNotDisturb: 'sound',
  notificationFailed: ['retry', reconcileAlarms],
  soundFailed: ['testSound', ringTest],
  vibrationFailed: ['testSound', ringTest],
  untouched: ['testSound', ringTest],
  unsaved: ['retry', saveArrears],
  restricted: 'app',
  volumeLow: ['raiseVolume', raiseVolume],
};

/** A shortfall's sentence and the button that mends it. */
export function withRemedy(finding: Finding, text: string): { text: string; action: Remedy } {
  const mend = MENDS[finding];
  const open = openSystemSettings;
  if (Array.isArray(mend))
    return {
      text,
      action: { label: t(`readiness.mend.${mend[0]}`), onPress: () => mend[1]().then(surveyPhone) },
    };
  if (mend && open)
    return { text, action: { label: t('readiness.mend.openSettings'), onPress: () => open(mend) } };
  return {
    text: mend ? `${text} ${t('readiness.inBrowserSettings')}` : text,
    action: { label: t('readiness.mend.checkAgain'), onPress: surveyPhone },
  };
}
