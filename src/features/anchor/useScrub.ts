import { useEffect, useState } from 'react';
import { t } from '../../i18n';
import { writeClock, writeLength } from '../../i18n/write';
import { groundAt } from '../../lib/anchor/account';
import { anchorOf } from '../../lib/anchor/ground';
import { writeBearing } from '../../lib/geo/notation';
import { bearingTo } from '../../lib/geo/sphere';
import { crumbAt } from '../../lib/trail/runs';
import { SECOND_MS } from '../../lib/units/time';
import type { Stay } from '../../services/anchor/trail';
import { useUnits } from '../../store/settings';
import { ghostScene } from './scene/groundScene';

const LAPSE_MS = 6 * SECOND_MS;

/** In words. Inside an outage, where she lay is not `known`. */
export type Moment = { known: boolean; time: string; distance: string; bearing: string };

/** A moment picked on the strip. It lapses, so that the past is never left looking like now. */
export function useScrub({ session, events, trail }: Stay) {
  const unit = useUnits().length;
  const [pickedT, setPickedT] = useState<number | null>(null);
  useEffect(() => {
    if (pickedT === null) return;
    const timer = setTimeout(() => setPickedT(null), LAPSE_MS);
    return () => clearTimeout(timer);
  }, [pickedT]);

  if (pickedT === null) return { t: pickedT, moveTo: setPickedT, moment: null, scene: null };
  const crumb = crumbAt(trail.bands, pickedT);
  const anchor = anchorOf(groundAt(session, events, crumb?.t ?? pickedT));
  const moment: Moment = {
    known: !!crumb,
    time: writeClock(crumb?.t ?? pickedT),
    distance: writeLength(crumb?.distanceM, unit),
    bearing: crumb ? writeBearing(bearingTo(crumb, anchor)) : t('common.unknown'),
  };
  return { t: pickedT, moveTo: setPickedT, moment, scene: crumb && ghostScene(crumb, anchor) };
}

export type Scrub = ReturnType<typeof useScrub>;
