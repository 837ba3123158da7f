import { bearingTo, pointAt, type LatLon } from '../../lib/geo/sphere';
import { fromWorld } from '../../lib/tiles/mercator';
import type { Clearing } from '../framing';
import type { Circle } from '../scene';
import { metresPerDpOf, spotAt, worldAt, type Spot, type Viewpoint } from '../viewpoint';

export type RimLabel = { id: string; at: LatLon; text: string; ink: Circle['ink'] };

const LABEL_DP = { width: 52, height: 20 };
/** A smaller circle would be hidden by its own label. */
const LEAST_RADIUS_DP = 28;
const CIRCLE_BEARINGS = [180, 0, 270, 90];
const RING_BEARINGS = [45, 225, 315, 135];

const overlap = (a: Spot, b: Spot) =>
  Math.abs(a.x - b.x) < LABEL_DP.width && Math.abs(a.y - b.y) < LABEL_DP.height;

/** Puts each label on a part of its rim that is in sight and clear of the others, or leaves it out. */
export function rimLabels(
  circles: readonly Circle[],
  rings: readonly Circle[],
  view: Viewpoint,
  clearing: Clearing,
) {
  const labels: RimLabel[] = [];
  const fits = (at: LatLon) => {
    const spot = spotAt(view, at);
    return (
      2 * Math.abs(spot.x - clearing.middle.x) <= clearing.width - LABEL_DP.width &&
      2 * Math.abs(spot.y - clearing.middle.y) <= clearing.height - LABEL_DP.height &&
      !labels.some((label) => overlap(spotAt(view, label.at), spot))
    );
  };
  const middle = fromWorld(worldAt(view, clearing.middle));
  const towardsSight = (centre: LatLon) => (fits(centre) ? [] : [bearingTo(centre, middle)]);

  function place({ id, centre, radiusM, label, ink }: Circle, bearings: number[]) {
    if (!label || radiusM < LEAST_RADIUS_DP * metresPerDpOf(view, centre)) return;
    const at = bearings.map((bearing) => pointAt(centre, bearing, radiusM)).find(fits);
    if (at) labels.push({ id, at, text: label, ink });
  }

  for (const circle of circles) place(circle, [...CIRCLE_BEARINGS, ...towardsSight(circle.centre)]);
  const ofCircles = [...labels];

  // Ring labels read as a ruler, so they share the one bearing that shows most of them.
  const [innermost] = rings;
  if (!innermost) return { circles: ofCircles, rings: [] };
  const shownOn = (bearing: number) =>
    rings.filter(({ centre, radiusM }) => fits(pointAt(centre, bearing, radiusM))).length;
  const bearing = [...RING_BEARINGS, ...towardsSight(innermost.centre)].reduce((best, next) =>
    shownOn(next) > shownOn(best) + 1 || !shownOn(best) ? next : best,
  );
  for (const ring of rings) place(ring, [bearing]);
  return { circles: ofCircles, rings: labels.slice(ofCircles.length) };
}
