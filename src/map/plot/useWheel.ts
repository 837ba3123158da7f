import debounce from 'lodash/debounce';
import { useEffect, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import { carried, type Size } from '../viewpoint';
import { fromMiddle } from './fingers';
import type { LiveView } from './useLiveView';

const REST_AFTER_MS = 150;
/** Wheel travel that doubles the scale. A pinch on a trackpad comes as a wheel with Ctrl, in far smaller steps. */
const PX_PER_ZOOM = { wheel: 240, trackpad: 70 };
const PX_PER_LINE = 40;

type Options = { view: LiveView; size: Size; onTaken: () => void; still?: boolean };

/** In the browser, the wheel zooms about the pointer. */
export function useWheel(surface: RefObject<View | null>, { view, size, onTaken, still }: Options) {
  useEffect(() => {
    if (Platform.OS !== 'web' || still) return;
    const element = surface.current as unknown as HTMLElement;
    const { live, jump, halt } = view;
    const rest = debounce(() => jump(live.get()), REST_AFTER_MS);
    function turn(event: WheelEvent) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const spot = fromMiddle({ x: event.clientX - left, y: event.clientY - top }, size);
      const px = event.deltaY * (event.deltaMode === WheelEvent.DOM_DELTA_PIXEL ? 1 : PX_PER_LINE);
      halt();
      onTaken();
      live.set(
        carried(live.get(), spot, spot, 2 ** (-px / PX_PER_ZOOM[event.ctrlKey ? 'trackpad' : 'wheel']), size),
      );
      rest();
    }
    element.addEventListener('wheel', turn, { passive: false });
    return () => {
      element.removeEventListener('wheel', turn);
      rest.cancel();
    };
  }, [surface, view, size, onTaken, still]);
}
