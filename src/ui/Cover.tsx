import { useEffect } from 'react';
import { Keyboard, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../theme/theme';
import { useBackButton } from './useBackButton';

/** Lies over the whole app, and takes the keyboard and Android's back button from what is under it. */
export function Cover({ onBack, ...rest }: Omit<ViewProps, 'style'> & { onBack: () => unknown }) {
  const backgroundColor = usePalette().page;
  const paddingBottom = useSafeAreaInsets().bottom;
  useBackButton(onBack);
  useEffect(() => Keyboard.dismiss(), []);
  return <View style={[StyleSheet.absoluteFill, { backgroundColor, paddingBottom }]} {...rest} />;
}
