import { useState } from 'react';
import { t } from '../../../i18n';
import { writeAge, writeClock, writeLength, writeWind } from '../../../i18n/write';
import { markAt } from '../../../lib/anchor/ground';
import { moveToOffer } from '../../../lib/anchor/offer';
import type { AnchorSession } from '../../../lib/anchor/session';
import { useAnchor } from '../../../store/anchor';
import { useUnits } from '../../../store/settings';
import { Chip } from '../../../ui/Chip';
import { StormBanner } from '../../barometer/StormBanner';
import { ReadinessWarnings } from '../../readiness/ReadinessWarnings';
import type { AnchorTide } from '../../tides/useAnchorTide';
import { ignoreJumps, useJumpOffer } from '../jumpOffer';
import { useWatchStatus } from '../useWatchStatus';
import { applyPlan } from './applyPlan';

/** Never while the anchor may be moving: following a drag with the mark would hide it. */
function FoundOffer({ session }: { session: AnchorSession }) {
  const found = useAnchor((state) => state.watch?.found ?? null);
  const unit = useUnits().length;
  const move = moveToOffer(session, found);
  if (useWatchStatus().status !== 'holding' || !found || !move) return null;
  const distance = writeLength(move.distanceM, unit);
  return (
    <Chip
      icon="my-location"
      label={t('anchor.watch.found', { distance, wind: writeWind(move.bearingDeg) })}
      onPress={() => applyPlan({ ...session, ...markAt(found) }, t('anchor.adjust.moved', { distance }))}
    />
  );
}

/** The latest time that went unwatched, until the skipper taps it away. */
function GapChip() {
  const gap = useAnchor((state) => state.events.findLast((event) => event.kind === 'gap'));
  const [seenT, setSeenT] = useState<number>();
  if (!gap || gap.t === seenT) return null;
  const label = t('anchor.watch.gap', { from: writeClock(gap.t), until: writeClock(gap.untilT) });
  return <Chip tone="caution" label={label} onPress={() => setSeenT(gap.t)} />;
}

function LastFixChip() {
  const { status, now } = useWatchStatus();
  const usableT = useAnchor((state) => state.watch?.usableT);
  return status === 'gpsLost' && usableT ? (
    <Chip tone="danger" label={t('anchor.watch.lastFix', { age: writeAge(now - usableT) })} />
  ) : null;
}

/** The tide's lines may be scrolled out of view on a small phone, and a grounding must not be. */
function TideChip({ tide }: { tide: AnchorTide | null }) {
  const flagged = tide?.lines.findLast((line) => line.flagged);
  return flagged ? <Chip tone="caution" label={flagged.text} /> : null;
}

export function WatchChips({ session, tide }: { session: AnchorSession; tide: AnchorTide | null }) {
  const jumpOffered = useJumpOffer();
  return (
    <>
      {session.practice ? (
        <Chip tone="caution" icon="school" label={t('anchor.practice.label')} />
      ) : (
        <ReadinessWarnings />
      )}
      <LastFixChip />
      <StormBanner compact />
      <TideChip tide={tide} />
      <GapChip />
      {jumpOffered ? (
        <Chip label={t('anchor.alarm.jumpOffer')} onPress={ignoreJumps} />
      ) : (
        <FoundOffer session={session} />
      )}
    </>
  );
}
