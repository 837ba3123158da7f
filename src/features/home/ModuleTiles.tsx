import { StyleSheet, useWindowDimensions } from 'react-native';
import { SPACE } from '../../theme/sizes';
import { useCardSurface } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Inline } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useWayTo, type Module } from './modules';

const TILES: Module[] = [
  'ChartTab',
  'LogbookTab',
  'Tides',
  'WatchTimer',
  'Barometer',
  'Safety',
  'Maintenance',
  'BoatProfile',
  'Settings',
];

export function ModuleTiles() {
  const surface = useCardSurface();
  // Three abreast, or two where a name would no longer fit.
  const flexBasis = useWindowDimensions().fontScale > 1.1 ? '45%' : '30%';
  return (
    <Inline wrap align="stretch">
      {TILES.map(useWayTo()).map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          aria-label={label}
          onPress={onPress}
          style={[surface, styles.tile, { flexBasis }]}
        >
          <Icon name={icon} ink="accent" size={28} />
          <Text kind="chip" centred>
            {label}
          </Text>
        </Touchable>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.lg,
    paddingHorizontal: SPACE.xs,
  },
});
