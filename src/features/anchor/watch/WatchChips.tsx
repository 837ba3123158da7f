import { useState } from 'react';
import { t } from '../../../i18n';
import { writeAge, writeClock, writeLength, writeWind } from '../../../i18n/write';
import { gapsIn } from '../../../lib/anchor/account';
import { markAt } from '../../../lib/anchor/ground';
import { moveToOffer } from '../../../lib/anchor/offer';
import type { AnchorSession } from '../../../lib/anchor/session';
import { lostAt } from '../../../lib/anchor/watch';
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

/** An outage that goes on, even behind "Dragging"; else the last one, until the skipper taps it away. */
function OutageChip() {
  const { now } = useWatchStatus();
  const { watch, events } = useAnchor();
  const [seenT, setSeenT] = useState<number>();
  if (watch && now >= lostAt(watch))
    return <Chip tone="danger" label={t('anchor.watch.lastFix', { age: writeAge(now - watch.usableT) })} />;
  const gap = gapsIn(events).at(-1);
  if (!gap || gap.t === seenT) return null;
  const label = t('anchor.watch.gap', { from: writeClock(gap.t), until: writeClock(gap.untilT) });
  return <Chip tone="caution" icon="close" label={label} onPress={() => setSeenT(gap.t)} />;
}

/** The tide's lines may be scrolled out of view on a small phone, and a grounding must not be. */
function TideChip({ tide }: { tide: AnchorTide | null }) {
  const flagged = tide?.lines.findLast((line) => line.flagged);
  return flagged ? <Chip tone="caution" label={flagged.text} /> : null;
}

type Props = { session: AnchorSession; tide: AnchorTide | null; onReadiness: () => void };

export function WatchChips({ session, tide, onReadiness }: Props) {
  const jumpOffered = useJumpOffer();
  return (
    <>
      {session.practice ? (
        <Chip tone="caution" icon="school" label={t('anchor.practice.label')} />
      ) : (
        <ReadinessWarnings onPress={onReadiness} />
      )}
      <OutageChip />
      <StormBanner compact />
      <TideChip tide={tide} />
      {jumpOffered ? (
        <Chip label={t('anchor.alarm.jumpOffer')} onPress={ignoreJumps} />
      ) : (
        <FoundOffer session={session} />
      )}
    </>
  );
}
