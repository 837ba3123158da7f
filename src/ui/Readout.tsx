import { StyleSheet, View } from 'react-native';
import type { Palette } from '../theme/palettes';
import { CORNER, FIXED_ROW_FONT_SCALE, SPACE } from '../theme/sizes';
import { useCardSurface } from './Card';
import { Text } from './Text';

type Props = { label: string; value: string; unit?: string; ink?: keyof Palette; giant?: boolean };

const oneLine = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: FIXED_ROW_FONT_SCALE,
  centred: true,
};

/** An instrument tile. Tiles in an `Inline` share its width equally. */
export function Readout({ label, value, unit, ink, giant }: Props) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, unit].join(' ').trim()}
      style={[useCardSurface(), styles.tile]}
    >
      <Text kind="label" {...oneLine}>
        {label}
      </Text>
      <Text kind={giant ? 'giant' : 'readout'} ink={ink} {...oneLine}>
        {value}
      </Text>
      {!!unit && (
        <Text kind="hint" {...oneLine}>
          {unit}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.xs,
    borderRadius: CORNER.readout,
  },
});
