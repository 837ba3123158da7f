import range from 'lodash/range';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { useChartInks } from '../inks';
import { SQUARE_DP } from '../symbols';
import { perDpAt, zoomOf, type Size, type Viewpoint } from '../viewpoint';
import { OWN_LAYER, transformBetween } from './layer';

/** The grey grid under everything. It repeats, so it has no edge however fast the chart is thrown. */
export const Grid = memo(function Grid({ live, size }: { live: SharedValue<Viewpoint>; size: Size }) {
  const backgroundColor = useChartInks().grid;
  // Each way from the middle, when the squares are at their smallest.
  const squaresIn = (dp: number) => Math.ceil((dp * Math.SQRT1_2) / SQUARE_DP + 0.5);
  const [width, height] = [2 * squaresIn(size.width) * SQUARE_DP, 2 * squaresIn(size.height) * SQUARE_DP];
  const moving = useAnimatedStyle(() => {
    const view = live.get();
    const perDp = perDpAt(Math.round(zoomOf(view)));
    const square = SQUARE_DP * perDp;
    const corner = {
      x: Math.round(view.x / square) * square,
      y: Math.round(view.y / square) * square,
      perDp,
    };
    return transformBetween(corner, view);
  });
  const box = { width, height, left: (size.width - width) / 2, top: (size.height - height) / 2 };
  return (
    <Animated.View style={[styles.grid, OWN_LAYER, box, moving]}>
      {range(0, width, SQUARE_DP).map((left) => (
        <View key={left} style={[styles.meridian, { left, backgroundColor }]} />
      ))}
      {range(0, height, SQUARE_DP).map((top) => (
        <View key={top} style={[styles.parallel, { top, backgroundColor }]} />
      ))}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  grid: { position: 'absolute', pointerEvents: 'none' },
  meridian: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  parallel: { position: 'absolute', left: 0, right: 0, height: 1 },
});
