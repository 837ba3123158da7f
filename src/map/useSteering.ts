import { useEffect, useEffectEvent, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { catchUp, viewpointFor, wholeWorld, type Clearing } from './framing';
import type { Steerable } from './renderer';
import type { ChartEvents, Framing } from './scene';
import { boundsOf, cameraOf, carried, fartherThan, MIDDLE, type Size, type Viewpoint } from './viewpoint';

/** A glide longer than this would be a blur. */
const GLIDE_LIMIT = { dp: 1200, zooms: 3 };

type Options = Pick<ChartEvents, 'onRegionChange'> & {
  framing: Framing | null;
  size: Size;
  clearing: Clearing;
  onGoogle: boolean;
};

/** Decides where the chart looks: at the framing, until the skipper takes hold of it. */
export function useSteering({ framing, size, clearing, onGoogle, onRegionChange }: Options) {
  const renderer = useRef<Steerable>(null);
  const [view, setView] = useState(() =>
    framing ? viewpointFor(framing, size, clearing) : wholeWorld(size),
  );
  /** Where a glide will end, so that quick taps on a zoom button add up. */
  const bound = useRef<Viewpoint | null>(null);

  const subject = framing && ('follow' in framing ? `${framing.key} ${framing.zoom}` : framing.key);
  const [hold, setHold] = useState({ subject, taken: false });
  if (subject !== null && subject !== hold.subject) setHold({ subject, taken: false });
  const setTaken = (taken: boolean) => setHold((held) => (held.taken === taken ? held : { ...held, taken }));

  function goTo(target: Viewpoint) {
    const nearest = { ...target, x: target.x - Math.round(target.x - view.x) };
    bound.current = nearest;
    renderer.current?.goTo(nearest, !fartherThan(view, nearest, GLIDE_LIMIT));
  }

  // A renderer that takes over goes on from where the other was, or was going.
  const steered = useRef(onGoogle);
  const handOver = useEffectEvent(() => renderer.current?.goTo(bound.current ?? view, false));
  useEffect(() => {
    if (steered.current !== onGoogle) handOver();
    steered.current = onGoogle;
  }, [onGoogle]);

  const framedFor = useRef({ subject, size });
  const keepFramed = useEffectEvent(() => {
    if (!framing || hold.taken) return;
    const before = framedFor.current;
    framedFor.current = { subject, size };
    // A followed boat keeps the zoom that the skipper chose, whatever the chart's size.
    const afresh = before.subject !== subject || (before.size !== size && 'points' in framing);
    const target = afresh
      ? viewpointFor(framing, size, clearing)
      : catchUp(bound.current ?? view, framing, size, clearing);
    if (target) goTo(target);
  });
  useEffect(() => keepFramed(), [framing, size, clearing]);

  const report = useLatestCallback((seen: Viewpoint) =>
    onRegionChange?.(cameraOf(seen), boundsOf(seen, size)),
  );
  const reportBounds = useEffectEvent(() => report(view));
  useEffect(() => reportBounds(), [size]);

  const onView = useLatestCallback((seen: Viewpoint, atRest: boolean) => {
    setView(seen);
    if (!atRest) return;
    bound.current = null;
    report(seen);
  });
  const onTaken = useLatestCallback(() => {
    bound.current = null;
    setTaken(true);
  });
  const zoomBy = useLatestCallback((factor: number) => {
    const following = !hold.taken && framing && 'follow' in framing;
    const from = bound.current ?? view;
    if (following) {
      const { x, y } = viewpointFor(framing, size, clearing);
      return goTo(carried({ ...from, x, y }, MIDDLE, MIDDLE, factor, size));
    }
    setTaken(true);
    goTo(carried(from, clearing.middle, clearing.middle, factor, size));
  });
  const refit = useLatestCallback(() => {
    setTaken(false);
    goTo(framing ? viewpointFor(framing, size, clearing) : wholeWorld(size));
  });

  return { renderer, view, taken: hold.taken, onView, onTaken, zoomBy, refit };
}
