import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Platform } from 'react-native';

/** Colours what the system draws round the app, so that no white shows at night. */
export type ColourSystemChrome = (colours: {
  page: string;
  accent: string;
  isLight: boolean;
  isNight: boolean;
}) => Promise<void>;

export const colourSystemChrome: ColourSystemChrome = async ({ page, isLight, isNight }) => {
  if (Platform.OS === 'android') {
    // The style names the buttons, not the bar, whatever its types say (NavigationBarModule.kt). The library skips
    // what it believes is set, though a window opened afresh during a watch has the defaults: so those come first.
    NavigationBar.setStyle('light');
    NavigationBar.setHidden(false);
    if (isLight) NavigationBar.setStyle('dark');
    // Its buttons cannot be made red. A swipe from the edge brings them back.
    if (isNight) NavigationBar.setHidden(true);
  }
  await setBackgroundColorAsync(page);
};
