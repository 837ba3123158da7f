import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Android's `ViewConfiguration.getDoubleTapTimeout()`. */
const DOUBLE_TAP_MS = 300;

/** Lies over what has just appeared, and takes the second tap of a double tap, which could else answer "Raise anchor?". */
export function DoubleTapShield() {
  const [up, setUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setUp(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return up ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
