import { useNavigation } from '@react-navigation/native';
import { t } from '../../i18n';
import type { IconName } from '../../ui/Icon';

const ICONS = {
  Tides: 'waves',
  WatchTimer: 'timer',
  Barometer: 'speed',
  Safety: 'support',
  Maintenance: 'build',
  Anchorages: 'history',
  Tracks: 'route',
  ChartAreas: 'download',
  ChartSources: 'layers',
  BoatProfile: 'sailing',
  Settings: 'settings',
} satisfies Record<string, IconName>;

type Module = keyof typeof ICONS;

/** The way into each module that this build has. */
export function useModules() {
  const navigation = useNavigation();
  const routes: string[] = navigation.getState()?.routeNames ?? [];
  return (Object.keys(ICONS) as Module[])
    .filter((name) => routes.includes(name))
    .map((name) => ({
      icon: ICONS[name],
      label: t(`home.module.${name}.name`),
      summary: t(`home.module.${name}.about`),
      onPress: () => navigation.navigate(name as never),
    }));
}
