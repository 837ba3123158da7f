import { Linking, Platform } from 'react-native';

export type SettingsPage = 'app' | 'location' | 'sound';
/** Null where the app cannot open them. */
export type OpenSettings = ((page: SettingsPage) => Promise<void>) | null;

const ANDROID_PAGES = {
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
  sound: 'android.settings.SOUND_SETTINGS',
};

/** iOS lets an app open only its own page. */
export const openSystemSettings: OpenSettings = (page) =>
  Platform.OS === 'android' && page !== 'app'
    ? Linking.sendIntent(ANDROID_PAGES[page]).catch(() => Linking.openSettings())
    : Linking.openSettings();
