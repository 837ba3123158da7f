import { useMemo } from 'react';
import { anchorOf, swingRadiusM, type Ground } from '../../lib/anchor/ground';
import { moveToOffer } from '../../lib/anchor/offer';
import type { AnchorSession } from '../../lib/anchor/session';
import { useAnchor } from '../../store/anchor';
import { useUnits } from '../../store/settings';
import { anchorScene, boatScene, foundScene, layered, limitScene, rimOf } from './scene/groundScene';
import { previousScene, trailScene, type TrailWindow } from './scene/trailScene';
import { useTrail } from './useTrail';
import { useWatchStatus } from './useWatchStatus';

/** The running watch on the chart, and the points to keep in view. A `draft` is drawn over it, to be dragged. */
export function useWatchScene(session: AnchorSession, window: TrailWindow, draft?: Ground) {
  const { trail, previous } = useTrail();
  const { lying, tone } = useWatchStatus();
  const lastFix = useAnchor((state) => state.usableFix);
  const found = useAnchor((state) => state.watch?.found);
  const live = !!lying;
  const unit = useUnits().length;
  return useMemo(() => {
    const anchor = anchorOf(draft ?? session);
    const scene = layered(
      previousScene(previous),
      draft ? limitScene({ ...session, sector: null }, null, tone) : limitScene(session, unit, tone),
      draft && limitScene(draft, unit, 'preview'),
      trailScene(trail, window),
      found && foundScene(found, !!moveToOffer(draft ?? session, found)),
      lastFix && boatScene(lastFix, live, anchor),
      anchorScene(anchor, !!draft),
    );
    const circles = [session, ...(draft ? [draft] : [])].flatMap((ground) =>
      rimOf(anchorOf(ground), swingRadiusM(ground)),
    );
    return { scene, points: lastFix ? [...circles, lastFix] : circles };
  }, [session, window, draft, trail, previous, lastFix, found, live, tone, unit]);
}
