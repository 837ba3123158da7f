import { bearingTo, metresBetween } from '../geo/sphere';
import { anchorOf, type Ground } from './ground';
import type { FoundAnchor } from './watch';

/** Under half a boat's length, moving the mark changes nothing that matters. */
const LEAST_MOVE_M = 5;

/** The move worth offering: only when the mark lies outside the estimate's own uncertainty. */
export function moveToOffer(ground: Ground, found: FoundAnchor | null) {
  if (!found) return null;
  const distanceM = metresBetween(anchorOf(ground), found);
  return distanceM > Math.max(LEAST_MOVE_M, found.withinM)
    ? { distanceM, bearingDeg: bearingTo(anchorOf(ground), found) }
    : null;
}
