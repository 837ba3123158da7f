import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { use, type PropsWithChildren } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { FIXED_ROW_FONT_SCALE, HEADER_DP, MOB_WIDTH_DP, SPACE } from '../theme/sizes';
import { IconButton } from './Button';
import { Inline } from './Stack';
import { Text } from './Text';

/** The top row of every screen. It clears the status bar and leaves the MOB button its corner. */
export function Header({ title, children }: PropsWithChildren<{ title?: string }>) {
  const { top } = useSafeAreaInsets();
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  const pushed = navigation && route && navigation.getState()?.routes[0]?.key !== route.key;
  return (
    <Inline
      gap="xs"
      style={{
        height: top + HEADER_DP,
        paddingTop: top,
        paddingLeft: pushed ? SPACE.xs : SPACE.lg,
        paddingRight: MOB_WIDTH_DP + SPACE.md,
      }}
    >
      {pushed && (
        <IconButton icon="arrow-back" label={t('common.back')} onPress={() => navigation.goBack()} />
      )}
      {!!title && (
        <Text
          kind="title"
          numberOfLines={1}
          adjustsFontSizeToFit
          minimumFontScale={0.75}
          maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}
          style={{ flex: 1 }}
        >
          {title}
        </Text>
      )}
      {children}
    </Inline>
  );
}
