import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { IconName } from '../../ui/Icon';

const ICONS = {
  ChartTab: 'map',
  LogbookTab: 'menu-book',
  Tides: 'waves',
  WatchTimer: 'timer',
  Barometer: 'speed',
  Safety: 'support',
  Maintenance: 'build',
  Anchorages: 'history',
  Tracks: 'route',
  ChartAreas: 'download',
  ChartSources: 'link',
  BoatProfile: 'sailing',
  Settings: 'settings',
} satisfies Record<string, IconName>;

export type Module = keyof typeof ICONS;

/** Gives the words, icon and tap that lead to a module: the props of a `Row`. */
export function useWayTo() {
  const navigation = useNavigation();
  return (name: Module) => ({
    icon: ICONS[name],
    label: t(`home.module.${name}.name`),
    summary: t(`home.module.${name}.about`),
    onPress: () => navigation.navigate(name),
  });
}
