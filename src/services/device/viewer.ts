import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

/** Shows one of our files in another app. False if there is none that can. */
export type Viewer = { show: (uri: string, mime: string) => Promise<boolean> };

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const viewer: Viewer = {
  async show(uri, type) {
    if (Platform.OS !== 'android') return false;
    const intent = { data: new File(uri).contentUri, type, flags: FLAG_GRANT_READ_URI_PERMISSION };
    return startActivityAsync('android.intent.action.VIEW', intent).then(
      () => true,
      () => false,
    );
  },
};
