import { useRef } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { PRESSED_OPACITY, TOUCH_DP } from '../theme/sizes';
import { showFailure } from './attempt';

/** What a tap does. While its promise is pending further taps are ignored, and a failure is shown. */
export type Tap = () => unknown;

type Props = Omit<PressableProps, 'onPress' | 'style'> & { onPress: Tap; style?: StyleProp<ViewStyle> };

export function Touchable({ onPress, style, disabled, role = 'button', ...rest }: Props) {
  const busy = useRef(false);
  async function press() {
    if (busy.current) return;
    try {
      const result = onPress();
      if (!(result instanceof Promise)) return;
      busy.current = true;
      await result;
    } catch (error) {
      showFailure(error);
    } finally {
      busy.current = false;
    }
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => void press()}
      style={({ pressed }) => [
        styles.target,
        { opacity: disabled ? 0.45 : pressed ? PRESSED_OPACITY : 1 },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // A touch that lands on the contents is lost if they are replaced before the finger lifts.
  target: { minHeight: TOUCH_DP, minWidth: TOUCH_DP, pointerEvents: 'box-only' },
});
