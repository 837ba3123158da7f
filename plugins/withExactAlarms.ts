import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

// Without these, expo-notifications silently falls back to alarms that Android may delay. The first is granted at
// install from Android 13; the second covers Android 12, and would start denied from 14.
const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !PERMISSIONS.some((ours) => ours['android:name'] === $['android:name']),
    );
    manifest['uses-permission'] = [...others, ...PERMISSIONS.map(($) => ({ $ }))];
    return mod;
  });

export default withExactAlarms;
