import maxBy from 'lodash/maxBy';
import { bearingTo, pointAt, type LatLon } from '../../lib/geo/sphere';
import { fromWorld } from '../../lib/tiles/mercator';
import type { Clearing } from '../framing';
import type { Circle, Scene } from '../scene';
import { metresPerDpOf, spotAt, spotOf, worldAt, worldLine, type Spot, type Viewpoint } from '../viewpoint';

export type RimLabel = { id: string; at: LatLon; spot: Spot; text: string; ink: Circle['ink'] };

const LABEL_DP = { width: 52, height: 20 };
/** A smaller circle would be hidden by its own label. */
const LEAST_RADIUS_DP = 28;
const CIRCLE_BEARINGS = [180, 0, 270, 90];
const RING_BEARINGS = [45, 315, 225, 135];
/** Ring labels leave their bearing for a later one only if that shows more than this many extra. */
const LOYALTY = 1;

const within = (a: Spot, b: Spot, width: number, height: number) =>
  Math.abs(a.x - b.x) <= width && Math.abs(a.y - b.y) <= height;

type Rims = Pick<Scene, 'lines'> & { circles: readonly Circle[]; rings: readonly Circle[] };

/** Puts each label on a part of its rim that is in sight and clear of the others, or leaves it out. */
export function rimLabels({ circles, rings, lines = [] }: Rims, view: Viewpoint, clearing: Clearing) {
  const { width, height } = LABEL_DP;
  const inSight = (spot: Spot) =>
    within(spot, clearing.middle, (clearing.width - width) / 2, (clearing.height - height) / 2);
  const towardsSight = (centre: LatLon) =>
    inSight(spotAt(view, centre)) ? [] : [bearingTo(centre, fromWorld(worldAt(view, clearing.middle)))];

  function place(rims: readonly Circle[], bearingsOf: (rim: Circle) => number[], taken: RimLabel[]) {
    const labels: RimLabel[] = [];
    const isFree = ({ spot }: RimLabel) =>
      inSight(spot) && ![...taken, ...labels].some((other) => within(other.spot, spot, width, height));
    for (const rim of rims) {
      const { id, centre, radiusM, label: text, ink } = rim;
      if (!text || radiusM < LEAST_RADIUS_DP * metresPerDpOf(view, centre)) continue;
      const label = bearingsOf(rim)
        .map((bearing) => pointAt(centre, bearing, radiusM))
        .map((at) => ({ id, at, spot: spotAt(view, at), text, ink }))
        .find(isFree);
      if (label) labels.push(label);
    }
    return labels;
  }

  const ofCircles = place(circles, ({ centre }) => [...CIRCLE_BEARINGS, ...towardsSight(centre)], []);
  const [innermost] = rings;
  if (!innermost) return { circles: ofCircles, rings: [] };

  // Ring labels read as a ruler, so they share one bearing: one where the trail is not, if there is such.
  const trail = lines.flatMap(({ points }) => worldLine(points).map((point) => spotOf(view, point)));
  const isCrossed = ({ spot }: RimLabel) => trail.some((point) => within(point, spot, width / 2, height / 2));
  const rulers = [...RING_BEARINGS, ...towardsSight(innermost.centre)].map((bearing) =>
    place(rings, () => [bearing], ofCircles),
  );
  const clear = rulers.filter((ruler) => ruler.length && !ruler.some(isCrossed));
  const choices = clear.length ? clear : rulers.map((ruler) => ruler.filter((label) => !isCrossed(label)));
  const most = maxBy(choices, 'length')?.length ?? 0;
  return {
    circles: ofCircles,
    rings: choices.find(({ length }) => length && length >= most - LOYALTY) ?? [],
  };
}
