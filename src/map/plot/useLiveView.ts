import { useMemo } from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { RendererProps } from '../renderer';
import { fartherThan, type Viewpoint } from '../viewpoint';

/** The sheet is drawn again well before its margin runs out, or its lines look thicker. */
const REDRAW_AFTER = { dp: 90, zooms: 0.2 };

export type LiveView = ReturnType<typeof useLiveView>;

/** The view as it is in this very frame, on the UI thread. React hears of it only now and then. */
export function useLiveView(opening: Viewpoint, onView: RendererProps['onView']) {
  const live = useSharedValue(opening);
  const told = useSharedValue(opening);
  const gliding = useSharedValue(false);

  useAnimatedReaction(
    () => live.get(),
    (view) => {
      if (!fartherThan(told.get(), view, REDRAW_AFTER)) return;
      told.set({ ...view });
      scheduleOnRN(onView, { ...view }, false);
    },
  );

  return useMemo(() => {
    const restAt = (view: Viewpoint) => {
      'worklet';
      gliding.set(false);
      told.set({ ...view });
      scheduleOnRN(onView, { ...view }, true);
    };
    const jump = (view: Viewpoint) => {
      'worklet';
      live.set(view);
      restAt(view);
    };
    const glide = (view: Viewpoint, duration: number) => {
      'worklet';
      gliding.set(true);
      live.set(
        withTiming(view, { duration, easing: Easing.out(Easing.cubic) }, (finished) => {
          'worklet';
          if (finished) restAt(view);
        }),
      );
    };
    /** Ends a glide where it has got to. */
    const halt = () => {
      'worklet';
      if (!gliding.get()) return;
      cancelAnimation(live);
      restAt(live.get());
    };
    return { live, jump, glide, halt };
  }, [live, told, gliding, onView]);
}
