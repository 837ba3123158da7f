import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

/** Colours what the system draws round the app, so that no white shows at night. */
export type ColourSystemChrome = (colours: {
  page: string;
  accent: string;
  isLight: boolean;
}) => Promise<void>;

export const colourSystemChrome: ColourSystemChrome = async ({ page, isLight }) => {
  // The style names the buttons, not the bar, whatever its types say (NavigationBarModule.kt).
  if (Platform.OS === 'android') NavigationBar.setStyle(isLight ? 'dark' : 'light');
  await setBackgroundColorAsync(page);
};
