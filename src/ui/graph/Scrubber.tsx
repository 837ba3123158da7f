import clamp from 'lodash/clamp';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { usePalette } from '../../theme/theme';

/** `at` is where the cursor rests, or null for none; `reading` says it in words. */
export type Scrubbing = { at: number | null; reading: string; onScrub: (x: number) => void };

type Props = Scrubbing & {
  label: string;
  from: number;
  to: number;
  leftDp: number;
  rightDp: number;
  heightDp: number;
};

/** A screen reader moves the cursor in this many steps. */
const STEPS = 48;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** The cursor follows the finger on the UI thread, whatever the screen is busy drawing. */
export function Scrubber({ at, reading, onScrub, label, from, to, leftDp, rightDp, heightDp }: Props) {
  const fingerDp = useSharedValue<number | null>(null);
  const restingDp =
    at === null ? null : leftDp + ((clamp(at, from, to) - from) / (to - from)) * (rightDp - leftDp);

  function follow({ x }: { x: number }) {
    'worklet';
    const dp = Math.min(rightDp, Math.max(leftDp, x));
    fingerDp.set(dp);
    scheduleOnRN(onScrub, from + ((dp - leftDp) / (rightDp - leftDp)) * (to - from));
  }
  function lift() {
    'worklet';
    fingerDp.set(null);
  }
  // Sideways only, so that the page still scrolls.
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .activeOffsetX([-4, 4])
    .onStart(follow)
    .onUpdate(follow)
    .onFinalize(lift);
  const gesture = Gesture.Exclusive(drag, Gesture.Tap().onEnd(follow).onFinalize(lift));

  const cursor = useAnimatedStyle(() => {
    const dp = fingerDp.get() ?? restingDp;
    return { opacity: dp === null ? 0 : 1, transform: [{ translateX: (dp ?? 0) - 1 }] };
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={reading}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onScrub(
            clamp(
              (at ?? to) + ((nativeEvent.actionName === 'increment' ? 1 : -1) * (to - from)) / STEPS,
              from,
              to,
            ),
          )
        }
        style={StyleSheet.absoluteFill}
      >
        <Animated.View
          testID="cursor"
          style={[{ width: 2, height: heightDp, backgroundColor: usePalette().text }, cursor]}
        />
      </View>
    </GestureDetector>
  );
}
