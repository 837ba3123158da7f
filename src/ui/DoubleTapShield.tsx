import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_MS = 300;

/**
 * Takes all touches for a moment after `layers` changes. The second tap of a double tap would else press what
 * has just come under the finger, such as the answer to "Raise anchor?".
 */
export function DoubleTapShield({ layers }: { layers: string }) {
  const [settled, settle] = useState(layers);
  useEffect(() => {
    const timer = setTimeout(() => settle(layers), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layers]);
  return settled === layers ? null : <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
