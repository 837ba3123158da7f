import { Platform, type ViewStyle } from 'react-native';
import { shiftBetween, type Viewpoint } from '../viewpoint';

/** Without this a browser paints a moving view again in every frame. */
export const OWN_LAYER = Platform.select({ web: { willChange: 'transform' } as ViewStyle });

export function transformBetween(drawn: Viewpoint, seen: Viewpoint) {
  'worklet';
  const { x, y, scale } = shiftBetween(drawn, seen);
  return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
}
