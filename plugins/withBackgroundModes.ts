import { withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

/** These modes and no others. expo-task-manager adds `fetch`, and Apple rejects a mode that an app does not use. */
const withBackgroundModes: ConfigPlugin<string[]> = (config, modes) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.UIBackgroundModes = modes;
    return mod;
  });

export default withBackgroundModes;
