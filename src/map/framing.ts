import { fromWorld, metresPerDp, TILE_DP, toWorld } from '../lib/tiles/mercator';
import { SPACE, TOUCH_DP } from '../theme/sizes';
import type { Framing } from './scene';
import {
  allowedPerDp,
  extentOf,
  perDpAt,
  spotOf,
  worldLine,
  type Size,
  type Spot,
  type Viewpoint,
} from './viewpoint';

/** The part of the chart that nothing covers. */
export type Clearing = Size & { middle: Spot };
type Fitted = Extract<Framing, { points: unknown }>;

/** A lone point is shown with some tens of metres round it. */
const CLOSEST_FIT_ZOOM = 20;
/** Room for the symbol or label of whatever lies on the edge. Content may drift through it before the view follows. */
const SLACK_DP = 12;
/** Content may shrink to this share of its best size before the view closes in. */
const LEAST_FILL = 0.65;
/** A followed point may wander this share of the chart from its middle. */
const WANDER = 0.15;

/** `covered` is the height taken at the top and at the bottom; the controls take the right edge. */
export function clearingOf(
  size: Size,
  covered: { top: number; bottom: number; controls: boolean },
): Clearing {
  const top = Math.min(covered.top, size.height / 6);
  const right = covered.controls ? TOUCH_DP + SPACE.sm : 0;
  return {
    width: size.width - right,
    height: size.height - top - covered.bottom,
    middle: { x: -right / 2, y: (top - covered.bottom) / 2 },
  };
}

export const wholeWorld = (size: Size): Viewpoint => ({ x: 0.5, y: 0.42, perDp: 1 / size.width });

function contentOf({ points, paddingM = 0 }: Fitted) {
  const { middle, width, height } = extentOf(worldLine(points));
  const padding = (2 * paddingM) / (metresPerDp(fromWorld(middle).lat, 0) * TILE_DP);
  return { middle, width: width + padding, height: height + padding };
}

export function viewpointFor(framing: Framing, size: Size, clearing: Clearing): Viewpoint {
  if ('follow' in framing)
    return { ...toWorld(framing.follow), perDp: allowedPerDp(perDpAt(framing.zoom), size) };
  if (!framing.points.length) return wholeWorld(size);
  const { middle, width, height } = contentOf(framing);
  const room = (dp: number) => Math.max(dp - 2 * SLACK_DP, SLACK_DP);
  const tightest = Math.max(width / room(clearing.width), height / room(clearing.height));
  const perDp = allowedPerDp(Math.max(tightest, perDpAt(CLOSEST_FIT_ZOOM)), size);
  return { x: middle.x - clearing.middle.x * perDp, y: middle.y - clearing.middle.y * perDp, perDp };
}

/** Where to go when a framing has changed, or null while the view still does it justice. */
export function catchUp(view: Viewpoint, framing: Framing, size: Size, clearing: Clearing): Viewpoint | null {
  const best = viewpointFor(framing, size, clearing);
  if ('follow' in framing) {
    const { x, y } = spotOf(view, best);
    const near = Math.abs(x) <= size.width * WANDER && Math.abs(y) <= size.height * WANDER;
    return near ? null : { ...best, perDp: view.perDp };
  }
  if (!framing.points.length) return null;
  const content = contentOf(framing);
  const { x, y } = spotOf(view, content.middle);
  const [halfWidth, halfHeight] = [content.width / view.perDp / 2, content.height / view.perDp / 2];
  // Chips come and go at the top, and that alone must not move the view.
  const inside =
    Math.abs(x - clearing.middle.x) + halfWidth <= clearing.width / 2 &&
    y - halfHeight >= -size.height / 2 &&
    y + halfHeight <= clearing.middle.y + clearing.height / 2;
  return inside && best.perDp / view.perDp >= LEAST_FILL ? null : best;
}
