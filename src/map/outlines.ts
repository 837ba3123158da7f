import clamp from 'lodash/clamp';
import times from 'lodash/times';
import { pointAt, wrapBearing, type LatLon } from '../lib/geo/sphere';
import type { Wedge } from './scene';

/** Enough corners that a full turn of this radius is within a twentieth of a dp of round. */
const cornersFor = (radiusDp: number) =>
  4 * clamp(Math.ceil((Math.PI * Math.sqrt(10 * radiusDp)) / 4), 6, 256);

function arc(centre: LatLon, radiusM: number, fromDeg: number, sweepDeg: number, metresPerDp: number) {
  const steps = Math.max(1, Math.ceil((cornersFor(radiusM / metresPerDp) * sweepDeg) / 360));
  return times(steps + 1, (step) => pointAt(centre, fromDeg + (sweepDeg * step) / steps, radiusM));
}

/** By distance over the globe, so it is true at any latitude. It ends where it began. */
export const circleOutline = (centre: LatLon, radiusM: number, metresPerDp: number) =>
  arc(centre, radiusM, 0, 360, metresPerDp);

export function wedgeOutline({ centre, fromDeg, toDeg, fromM, toM }: Wedge, metresPerDp: number) {
  const rim = (radiusM: number) => arc(centre, radiusM, fromDeg, wrapBearing(toDeg - fromDeg), metresPerDp);
  return [...rim(toM), ...rim(fromM).reverse(), pointAt(centre, fromDeg, toM)];
}
