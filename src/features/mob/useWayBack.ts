import { useNow } from '../../hooks/useNow';
import { isFresh } from '../../lib/fix/fix';
import { bestFixAt, type Incident } from '../../lib/mob/incident';
import { wayBack } from '../../lib/mob/wayBack';
import { useOwnPosition } from '../../store/position';

/** A weak or old fix is better than none here, so long as the screen says that it is not `live`. */
export function useWayBack({ mark, t }: Incident) {
  const now = useNow();
  const { latest, latestUsable } = useOwnPosition();
  const boat = bestFixAt(now, [latestUsable, latest]);
  const live = !!boat && isFresh(boat, now);
  // Measured from the mark's own old fix, the person would always seem to be alongside.
  const way = boat && mark && (live || boat.t > mark.t) ? wayBack(boat, mark) : null;
  return { boat, live, way, now, elapsedMs: now - t };
}
