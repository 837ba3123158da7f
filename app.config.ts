import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.boatcaptain.assistant';

const config: ExpoConfig = {
  name: 'Boat Captain Assistant',
  slug: 'boat-captain-assistant',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
  backgroundColor: '#000000',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: { package: APP_ID },
  web: { output: 'single' },
};

export default config;
