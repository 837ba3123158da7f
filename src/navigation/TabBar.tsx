import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AnchorBar } from '../features/anchor/AnchorBar';
import { MobBar } from '../features/mob/MobBar';
import { t } from '../i18n';
import { FIXED_ROW_FONT_SCALE } from '../theme/sizes';
import { usePalette } from '../theme/theme';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TAB_ICONS = {
  Home: 'home',
  Anchor: 'anchor',
  Chart: 'map',
  Logbook: 'menu-book',
  More: 'menu',
} satisfies Record<string, IconName>;
export type Tab = keyof typeof TAB_ICONS;

export const tabOf = (routeName: string) => routeName.replace(/Tab$/, '') as Tab;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { panel, divider, accent, accentTint } = usePalette();
  const open = state.routes[state.index];
  const onAnchorScreen = !!open && (getFocusedRouteNameFromRoute(open) ?? tabOf(open.name)) === 'Anchor';
  return (
    <View>
      <MobBar />
      <AnchorBar hidden={onAnchorScreen} />
      <View
        role="tablist"
        style={[styles.bar, { backgroundColor: panel, borderColor: divider, paddingBottom: insets.bottom }]}
      >
        {state.routes.map((route) => {
          const [tab, selected] = [tabOf(route.name), route === open];
          const ink = selected ? 'accent' : 'quiet';
          const press = () => {
            // The stack hears this, and goes back to its first screen on a second tap.
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(route.name);
          };
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={t(`common.tabs.${tab}`)}
              aria-selected={selected}
              onPress={press}
              style={[styles.tab, selected && { backgroundColor: accentTint, borderColor: accent }]}
            >
              <Icon name={TAB_ICONS[tab]} ink={ink} />
              <Text kind="tab" ink={ink} numberOfLines={1} maxFontSizeMultiplier={FIXED_ROW_FONT_SCALE}>
                {t(`common.tabs.${tab}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: {
    flex: 1,
    minHeight: 54,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderTopWidth: 3,
    borderColor: 'transparent',
  },
});
