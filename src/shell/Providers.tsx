import { PortalProvider } from '@gorhom/portal';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { colourSystemChrome } from '../services/device/systemChrome';
import { useSettings } from '../store/settings';
import { PALETTES, type ThemeName } from '../theme/palettes';
import { ThemeChoice } from '../theme/theme';

function useChosenTheme(): ThemeName {
  const system = useColorScheme() === 'light' ? 'light' : 'dark';
  return useSettings(({ nightMode, dayTheme }) =>
    nightMode ? 'night' : dayTheme === 'system' ? system : dayTheme,
  );
}

export function Providers({ children }: PropsWithChildren) {
  const name = useChosenTheme();
  const { page, text, accent, divider } = PALETTES[name];
  const navigationTheme = useMemo(
    () => ({
      ...DarkTheme,
      colors: { primary: accent, background: page, card: page, text, border: divider, notification: accent },
    }),
    [accent, page, text, divider],
  );
  useEffect(
    () => void colourSystemChrome({ page, accent, isLight: name === 'light', isNight: name === 'night' }),
    [page, accent, name],
  );
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: page }}>
      {/* Its icons cannot be made red. */}
      <StatusBar hidden={name === 'night'} style={name === 'light' ? 'dark' : 'light'} />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeChoice value={name}>
          <NavigationContainer
            theme={navigationTheme}
            documentTitle={{ formatter: () => t('common.appName') }}
          >
            <PortalProvider shouldAddRootHost={false}>{children}</PortalProvider>
          </NavigationContainer>
        </ThemeChoice>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
