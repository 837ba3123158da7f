import {
  AndroidConfig,
  withAndroidManifest,
  withEntitlementsPlist,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { addMetaDataItemToMainApplication, getMainApplicationOrThrow } = AndroidConfig.Manifest;

/** Every notification is local, but expo-notifications prepares for push on both platforms. */
const withoutPush: ConfigPlugin = (config) =>
  withAndroidManifest(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      const application = getMainApplicationOrThrow(mod.modResults);
      addMetaDataItemToMainApplication(application, 'firebase_messaging_auto_init_enabled', 'false');
      return mod;
    },
  );

export default withoutPush;
