import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import { writeClock, writeLength } from '../../i18n/write';
import { groundAt } from '../../lib/anchor/account';
import { anchorOf } from '../../lib/anchor/ground';
import { writeBearing } from '../../lib/geo/notation';
import { bearingTo } from '../../lib/geo/sphere';
import { crumbAt } from '../../lib/trail/runs';
import type { Stay } from '../../services/anchor/trail';
import { useUnits } from '../../store/settings';
import { ghostScene } from './scene/groundScene';

/** A moment picked on the strip. On a live watch it lapses, so that the past is never left looking like now. */
export function useScrub({ session, events, trail }: Stay, lapseMs?: number) {
  const unit = useUnits().length;
  const [pickedT, setPickedT] = useState<number | null>(null);
  useEffect(() => {
    if (pickedT === null || !lapseMs) return;
    const timer = setTimeout(() => setPickedT(null), lapseMs);
    return () => clearTimeout(timer);
  }, [pickedT, lapseMs]);

  const scrub = { t: pickedT, moveTo: setPickedT, clear: () => setPickedT(null) };
  if (pickedT === null) return { ...scrub, reading: null, scene: null };
  const crumb = crumbAt(trail.bands, pickedT);
  if (!crumb)
    return { ...scrub, reading: t('anchor.trail.nothingAt', { time: writeClock(pickedT) }), scene: null };
  const anchor = anchorOf(groundAt(session, events, crumb.t));
  const reading = t('anchor.trail.reading', {
    time: writeClock(crumb.t),
    distance: writeLength(crumb.distanceM, unit),
    bearing: writeBearing(bearingTo(crumb, anchor)),
  });
  return { ...scrub, reading, scene: ghostScene(crumb, anchor) };
}

export type Scrub = ReturnType<typeof useScrub>;
