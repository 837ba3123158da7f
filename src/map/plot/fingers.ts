import type { WorldPoint } from '../../lib/tiles/mercator';
import { TOUCH_DP } from '../../theme/sizes';
import { spotOf, type Size, type Spot, type Viewpoint } from '../viewpoint';

export type Finger = Spot & { id: number };
/** A marker that can be dragged. */
export type Grip = WorldPoint & { id: string };

export function fromMiddle({ x, y }: { x: number; y: number }, size: Size): Spot {
  'worklet';
  return { x: x - size.width / 2, y: y - size.height / 2 };
}

/** The point between the fingers, and their mean distance from it. */
export function graspOf(fingers: readonly Finger[]) {
  'worklet';
  const x = fingers.reduce((sum, finger) => sum + finger.x, 0) / fingers.length;
  const y = fingers.reduce((sum, finger) => sum + finger.y, 0) / fingers.length;
  const spread =
    fingers.reduce((sum, finger) => sum + Math.hypot(finger.x - x, finger.y - y), 0) / fingers.length;
  return { x, y, spread };
}

/** The nearest grip whose 48 dp square holds the spot. */
export function gripUnder(spot: Spot, grips: readonly Grip[], view: Viewpoint): Grip | null {
  'worklet';
  let [nearest, nearestDp] = [null as Grip | null, Infinity];
  for (const grip of grips) {
    const { x, y } = spotOf(view, grip);
    const [across, down] = [Math.abs(x - spot.x), Math.abs(y - spot.y)];
    if (Math.max(across, down) > TOUCH_DP / 2 || Math.hypot(across, down) >= nearestDp) continue;
    [nearest, nearestDp] = [grip, Math.hypot(across, down)];
  }
  return nearest;
}
