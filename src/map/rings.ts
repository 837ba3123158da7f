import range from 'lodash/range';
import { metresBetween, type LatLon } from '../lib/geo/sphere';
import { fromWorld } from '../lib/tiles/mercator';
import type { LengthUnit } from '../lib/units/measures';
import { roundDistance } from './distances';
import type { Circle, Scene } from './scene';
import { metresPerDpOf, type Size, type Viewpoint } from './viewpoint';

const WIDEST_SPACING_DP = 100;
/** A ring this close to one of the scene's circles would be taken for it. */
const CROWDED_DP = 10;
/** Rings are for judging a swing or a search, and have no use across an ocean. */
const FURTHEST_M = 200_000;

/** The range rings that cross the sheet. */
export function ringsOf(
  centre: LatLon,
  circles: NonNullable<Scene['circles']>,
  view: Viewpoint,
  sheet: Size,
  unit: LengthUnit,
): Circle[] {
  const metresPerDp = metresPerDpOf(view, centre);
  const step = roundDistance(WIDEST_SPACING_DP * metresPerDp, unit);
  const awayM = metresBetween(centre, fromWorld(view));
  const reachM = (Math.hypot(sheet.width, sheet.height) / 2) * metresPerDp;
  const first = Math.max(1, Math.ceil((awayM - reachM) / step.metres));
  const last = Math.floor(Math.min(awayM + reachM, FURTHEST_M) / step.metres);
  const crowds = (radiusM: number) => (circle: Circle) =>
    metresBetween(circle.centre, centre) + Math.abs(circle.radiusM - radiusM) < CROWDED_DP * metresPerDp;
  return range(first, last + 1, 1)
    .filter((nth) => !circles.some(crowds(nth * step.metres)))
    .map((nth) => ({
      id: `ring-${nth}`,
      centre,
      radiusM: nth * step.metres,
      label: step.write(nth),
      ink: 'outline',
      widthDp: 1,
      opacity: 0.45,
    }));
}
