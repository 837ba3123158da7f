import { useMemo } from 'react';
import { Gesture, PointerType, type GestureTouchEvent } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { WorldPoint } from '../../lib/tiles/mercator';
import { GLIDE_MS } from '../renderer';
import { carried, MIDDLE, worldAt, type Size } from '../viewpoint';
import { fromMiddle, graspOf, gripUnder, type Finger, type Grip } from './fingers';
import type { LiveView } from './useLiveView';

/** A finger that moves less than this is tapping or pressing. */
const SLOP_DP = 8;
/** Fingers this close give no steady measure of a pinch. */
const LEAST_SPREAD_DP = 8;
const THROW = { fromDpPerS: 350, mostDpPerS: 2500, carriesS: 0.2, lastsMs: 600, afterMoveMs: 70 };

/** One touch of the chart, from the first finger down to the last one up. */
type Handling = { fingers: Finger[]; grip: Grip | null; moved: boolean; pinched: boolean; movedAt: number };
const UNTOUCHED: Handling = { fingers: [], grip: null, moved: false, pinched: false, movedAt: 0 };

type Options = {
  view: LiveView;
  size: Size;
  grips: SharedValue<readonly Grip[]>;
  /** The marker under the finger, at the place that it has been dragged to. */
  held: SharedValue<Grip | null>;
  onTaken: () => void;
  onDrop: (grip: Grip) => void;
  onPress: (point: WorldPoint) => void;
};

/**
 * Pan, pinch and marker drag are worked out from the raw touches. The library's own pan and pinch each drop the
 * movement before they activate, so the chart would slip under the fingers.
 */
function gesturesFor(
  { view, size, grips, held, onTaken, onDrop, onPress }: Options,
  handling: SharedValue<Handling>,
) {
  const { live, jump, glide, halt } = view;
  const fingersOf = ({ changedTouches }: GestureTouchEvent) => {
    'worklet';
    return changedTouches.map((touch) => ({ id: touch.id, ...fromMiddle(touch, size) }));
  };

  const pan = Gesture.Pan()
    .withTestId('chart-pan')
    .minDistance(SLOP_DP)
    .averageTouches(true)
    .onTouchesDown((event) => {
      'worklet';
      const before = event.numberOfTouches > event.changedTouches.length ? handling.get() : UNTOUCHED;
      const fingers = [...before.fingers, ...fingersOf(event)];
      const pinched = fingers.length > 1;
      halt();
      // A second finger means a pinch, which must not carry off the marker that the first landed on.
      if (before.grip) held.set(null);
      const grip = pinched ? null : gripUnder(graspOf(fingers), grips.get(), live.get());
      handling.set({ ...before, fingers, grip, pinched: pinched || before.pinched });
    })
    .onTouchesMove((event) => {
      'worklet';
      const before = handling.get();
      if (!before.fingers.length) return;
      const changed = fingersOf(event);
      const fingers = before.fingers.map((finger) => changed.find(({ id }) => id === finger.id) ?? finger);
      const [from, to] = [graspOf(before.fingers), graspOf(fingers)];
      const step = { x: to.x - from.x, y: to.y - from.y };
      if (!before.moved) {
        if (!before.pinched && Math.hypot(step.x, step.y) < SLOP_DP) return;
        scheduleOnRN(onTaken);
      }
      const grip = before.grip && {
        id: before.grip.id,
        ...worldAt({ ...live.get(), ...before.grip }, step),
      };
      const factor = Math.min(from.spread, to.spread) < LEAST_SPREAD_DP ? 1 : to.spread / from.spread;
      if (grip) held.set(grip);
      else live.set(carried(live.get(), from, to, factor, size));
      handling.set({ ...before, fingers, grip, moved: true, movedAt: Date.now() });
    })
    .onTouchesUp(({ changedTouches }) => {
      'worklet';
      const before = handling.get();
      const fingers = before.fingers.filter(({ id }) => !changedTouches.some((lifted) => lifted.id === id));
      handling.set({ ...before, fingers });
    })
    .onFinalize(({ velocityX, velocityY, pointerType }, completed) => {
      'worklet';
      const { grip, moved, pinched, movedAt } = handling.get();
      handling.set({ ...UNTOUCHED, moved, pinched });
      if (!moved) return;
      if (grip) return completed ? scheduleOnRN(onDrop, grip) : held.set(null);
      const speed = Math.hypot(velocityX, velocityY);
      const thrown = speed > THROW.fromDpPerS && Date.now() - movedAt < THROW.afterMoveMs;
      if (!thrown || pinched || pointerType === PointerType.MOUSE) return jump(live.get());
      const seconds = THROW.carriesS * Math.min(1, THROW.mostDpPerS / speed);
      glide(
        carried(live.get(), MIDDLE, { x: velocityX * seconds, y: velocityY * seconds }, 1, size),
        THROW.lastsMs,
      );
    });

  const doubleTap = Gesture.Tap()
    .withTestId('chart-double-tap')
    .numberOfTaps(2)
    .maxDelay(300)
    .onEnd((event, completed) => {
      'worklet';
      if (!completed || handling.get().moved) return;
      const spot = fromMiddle(event, size);
      scheduleOnRN(onTaken);
      glide(carried(live.get(), spot, spot, 2, size), GLIDE_MS);
    });

  const longPress = Gesture.LongPress()
    .withTestId('chart-long-press')
    .maxDistance(SLOP_DP)
    .onStart((event) => {
      'worklet';
      const { grip, moved, pinched } = handling.get();
      if (!grip && !moved && !pinched) scheduleOnRN(onPress, worldAt(live.get(), fromMiddle(event, size)));
    });

  return Gesture.Simultaneous(pan, doubleTap, longPress);
}

export function useTouches({ view, size, grips, held, onTaken, onDrop, onPress }: Options) {
  const handling = useSharedValue(UNTOUCHED);
  return useMemo(
    () => gesturesFor({ view, size, grips, held, onTaken, onDrop, onPress }, handling),
    [view, size, grips, held, onTaken, onDrop, onPress, handling],
  );
}
