import type { ExpoConfig } from 'expo/config';
import { readdirSync } from 'node:fs';

const APP_ID = 'app.boatcaptain.assistant';
const SOUNDS = './assets/sounds/notifications';
// The night and dark page colours of src/theme/palettes.ts, which Expo cannot import from here.
const [BLACK, NAVY] = ['#000000', '#07151D'];

const androidKey = process.env.GOOGLE_MAPS_ANDROID_KEY?.trim() || undefined;
const iosKey = process.env.GOOGLE_MAPS_IOS_KEY?.trim() || undefined;

const PURPOSE = {
  location:
    'Your position is used for the anchor watch, man overboard, the logbook and tracks. It stays on this phone.',
  always:
    'The anchor watch must follow the boat while the phone is locked, to wake you if she drags. Your position stays on this phone.',
  motion: 'The barometer is a motion sensor. It is read to draw the pressure graph and warn of storms.',
  camera: 'The camera is used to photograph receipts for your service records.',
  photos: 'Photos that you choose are attached to your service records as receipts.',
};

const android = (names: string[]) => names.map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Boat Captain Assistant',
  slug: 'boat-captain-assistant',
  version: '1.0.0',
  icon: './assets/icons/app.png',
  userInterfaceStyle: 'automatic',
  backgroundColor: BLACK,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets an alarm through Sleep and the other Focus modes.
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive.png',
      monochromeImage: './assets/icons/adaptive.png',
      backgroundColor: NAVY,
    },
    // Each background fix is a persisted job, and scheduling one without the boot permission crashes.
    permissions: android(['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'VIBRATE']),
    // Expo's template and the libraries' own manifests would merge these in.
    blockedPermissions: [
      ...android([
        'RECORD_AUDIO',
        'SYSTEM_ALERT_WINDOW',
        'ACTIVITY_RECOGNITION',
        'READ_EXTERNAL_STORAGE',
        'WRITE_EXTERNAL_STORAGE',
      ]),
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  web: { output: 'single', favicon: './assets/icons/favicon.png' },
  // Mounting Google's map with no key crashes Android, and the anchor watch with it.
  extra: { googleMaps: { android: !!androidKey, ios: !!iosKey } },
  plugins: [
    // The first listed has the last word, and these two undo some of what the libraries add.
    './plugins/withoutPush',
    ['./plugins/withBackgroundModes', ['location', 'audio']],
    './plugins/withExactAlarms',
    './plugins/withBackupRules',
    // Built with Xcode 27, an app that has no scene stops at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: PURPOSE.location,
        locationAlwaysAndWhenInUsePermission: PURPOSE.always,
        locationAlwaysPermission: PURPOSE.always,
        motionUsagePermission: PURPOSE.motion,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/icons/notification.png',
        sounds: readdirSync(`${__dirname}/${SOUNDS}`)
          .filter((file) => file.endsWith('.wav'))
          .map((file) => `${SOUNDS}/${file}`),
      },
    ],
    // On Android, "background playback" only adds a service for lock-screen controls, which an alarm must not have.
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-sensors', { motionPermission: PURPOSE.motion }],
    [
      'expo-image-picker',
      { cameraPermission: PURPOSE.camera, photosPermission: PURPOSE.photos, microphonePermission: false },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: androidKey, iosGoogleMapsApiKey: iosKey }],
    ['expo-splash-screen', { backgroundColor: BLACK, image: './assets/icons/splash.png', imageWidth: 140 }],
    // To "enforce contrast", Android would lay a pale scrim under its buttons, at night too.
    ['expo-navigation-bar', { enforceContrast: false, style: 'light' }],
  ],
};

export default config;
