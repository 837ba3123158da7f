import sumBy from 'lodash/sumBy';
import { LOST_MS } from '../fix/fix';
import type { Ground } from './ground';
import type { AnchorEvent, AnchorSession } from './session';

export const adjustmentsIn = (events: readonly AnchorEvent[]) =>
  events.filter((event) => event.kind === 'adjust');

export const gapsIn = (events: readonly AnchorEvent[]) => events.filter((event) => event.kind === 'gap');
export const lengthOfGapMs = (gap: { t: number; untilT: number }) => gap.untilT - gap.t;

/** The numbers and the mark as they stood at `t`. */
export const groundAt = (latest: Ground, events: readonly AnchorEvent[], t: number): Ground =>
  adjustmentsIn(events).find((event) => event.t > t)?.before ?? latest;

/** A stay's events, with the outage that it ended in, which no later fix came to record. */
export function withLastGap(
  { armedAt, endedAt }: AnchorSession,
  events: readonly AnchorEvent[],
  lastUsableT = 0,
): readonly AnchorEvent[] {
  if (armedAt === null || endedAt === null) return events;
  const t = Math.max(armedAt, lastUsableT, ...gapsIn(events).map((gap) => gap.untilT));
  return endedAt - t > LOST_MS ? [...events, { kind: 'gap', t, untilT: endedAt }] : events;
}

export function accountOf(session: AnchorSession, events: readonly AnchorEvent[], now: number) {
  const gaps = gapsIn(events);
  const unwatchedMs = sumBy(gaps, lengthOfGapMs);
  const armedMs = (session.endedAt ?? now) - (session.armedAt ?? now);
  return {
    watchedMs: Math.max(0, armedMs - unwatchedMs),
    unwatchedMs,
    gaps: gaps.length,
    alarms: events.length - gaps.length - adjustmentsIn(events).length,
  };
}
