import { metresBetween, type LatLon } from '../geo/sphere';
import { anchorOf, inNoGoSector, swingRadiusM, type Ground } from './ground';

const FIXES_IN_A_ROW = 2;
const FAR_OUTSIDE_M = 20;

export type Drift = { fixesOutside: number; fixesInSector: number; dragging: boolean; inSector: boolean };

export const NO_DRIFT: Drift = { fixesOutside: 0, fixesInSector: 0, dragging: false, inSector: false };

/** The drift rule, for one usable fix: two in a row beyond the radius, or one 20 m beyond it. */
export function stepDrift(ground: Ground, drift: Drift, boat: LatLon): Drift {
  const distanceM = metresBetween(anchorOf(ground), boat);
  const outsideM = distanceM - swingRadiusM(ground);
  const fixesOutside = outsideM > 0 ? drift.fixesOutside + 1 : 0;
  const fixesInSector = inNoGoSector(ground, boat, distanceM) ? drift.fixesInSector + 1 : 0;
  return {
    fixesOutside,
    fixesInSector,
    dragging: fixesOutside >= FIXES_IN_A_ROW || outsideM > FAR_OUTSIDE_M,
    inSector: fixesInSector >= FIXES_IN_A_ROW,
  };
}
