import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { join } from 'node:path';

const exclude = [
  // Android backs up nothing at all once an app holds over 25 MB, as one chart area can.
  { domain: 'file', path: 'charts/' },
  // The old phone's pending alarms and location task must not wake on the new one.
  { domain: 'sharedpref', path: 'expo.modules.notifications.SharedPreferencesNotificationsStore.xml' },
  { domain: 'sharedpref', path: 'TaskManagerModule.xml' },
].map(($) => ({ $ }));

/** Android 11 and older read the first file, and newer ones the second. */
const RULES = {
  backup_rules: { 'full-backup-content': { exclude } },
  data_extraction_rules: {
    'data-extraction-rules': { 'cloud-backup': [{ exclude }], 'device-transfer': [{ exclude }] },
  },
};

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      for (const [name, xml] of Object.entries(RULES))
        await XML.writeXMLAsync({ path: join(folder, `${name}.xml`), xml });
      return mod;
    },
  ]);

const withBackupRules: ConfigPlugin = (config) =>
  withAndroidManifest(withRuleFiles(config), (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
    return mod;
  });

export default withBackupRules;
