import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

/** Colours what the system draws round the app, so that no white shows at night. */
export async function colourSystemChrome(pageColour: string, isLight: boolean) {
  if (Platform.OS === 'android') NavigationBar.setStyle(isLight ? 'dark' : 'light');
  await setBackgroundColorAsync(pageColour);
}
