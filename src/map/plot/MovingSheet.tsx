import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { fartherThan, type Viewpoint } from '../viewpoint';
import { OWN_LAYER, transformBetween } from './layer';

/** Within this, the two transforms cancel to a small fraction of a pixel even in 32-bit floats. */
const DATUM_REACH = { dp: 20_000, zooms: 5 };

type Props = PropsWithChildren<{ live: SharedValue<Viewpoint>; view: Viewpoint; marginDp: number }>;

function Carrier({ live, datum, marginDp, children }: Omit<Props, 'view'> & { datum: Viewpoint }) {
  const moving = useAnimatedStyle(() => transformBetween(datum, live.get()));
  return <Animated.View style={[styles.carrier, { inset: -marginDp }, moving]}>{children}</Animated.View>;
}

/**
 * Holds what was drawn for `view`, and moves it under the fingers with one transform, whatever is on it.
 *
 * React and the UI thread cannot change something in the same frame, so neither depends on the other: React places
 * the drawing against a datum that seldom changes, and the UI thread carries that datum to the live view.
 */
export function MovingSheet({ view, children, ...rest }: Props) {
  const [datum, setDatum] = useState(view);
  if (fartherThan(view, datum, DATUM_REACH)) setDatum(view);
  return (
    <Carrier key={`${datum.x} ${datum.y} ${datum.perDp}`} datum={datum} {...rest}>
      <View style={[StyleSheet.absoluteFill, OWN_LAYER, transformBetween(view, datum)]}>{children}</View>
    </Carrier>
  );
}

const styles = StyleSheet.create({ carrier: { position: 'absolute', pointerEvents: 'none' } });
