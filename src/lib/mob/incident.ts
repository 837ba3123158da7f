import compact from 'lodash/compact';
import minBy from 'lodash/minBy';
import { isFresh, isUsable, type Fix } from '../fix/fix';
import type { Stamp } from '../logbook/stamp';
import { KNOT_MS } from '../units/measures';
import { HOUR_MS, SECOND_MS } from '../units/time';

/** `t` is the tap, and `mark` the fix that stands for where the person fell. */
export type Incident = Stamp & {
  id: string;
  mark: Fix | null;
  pressureHpa: number | null;
  endedAt: number | null;
};

/** A cruising speed, for weighing a fix's age against its accuracy. */
const LIKELY_SPEED_MS = 6 * KNOT_MS;
/** An incident left open for longer than this is taken to be forgotten. */
const LONGEST_SEARCH_MS = 6 * HOUR_MS;

/** How far from the fix the boat may have been at time `t`. */
const doubtM = (fix: Fix, t: number) => fix.accuracyM + (Math.abs(fix.t - t) / SECOND_MS) * LIKELY_SPEED_MS;

/** The fix that best tells where the boat was at `t`. */
export const bestFixAt = (t: number, fixes: (Fix | null)[]) =>
  minBy(compact(fixes), (fix) => doubtM(fix, t)) ?? null;

/**
 * A good mark never moves. A missing, old or weak one gives way to a fix that tells better where the boat was at
 * the tap: steering for where she was ten minutes earlier would lead a mile from the person.
 */
export function withFix(incident: Incident, fix: Fix): Incident {
  const { mark, t } = incident;
  if (mark && isUsable(mark) && (isFresh(mark, t) || mark.t > t)) return incident;
  const best = bestFixAt(t, [mark, fix]);
  return best === mark ? incident : { ...incident, mark: best };
}

type MarkTiming = 'atTap' | 'before' | 'after';

export function markTiming(mark: Fix, tapT: number): MarkTiming {
  if (mark.t > tapT) return 'after';
  return isFresh(mark, tapT) ? 'atTap' : 'before';
}

/** Of several open incidents, the one that goes on: the first of the present search. */
export function incidentInHand(open: readonly Incident[]): Incident | null {
  const lastT = Math.max(...open.map(({ t }) => t));
  const recent = open.filter(({ t }) => lastT - t <= LONGEST_SEARCH_MS);
  return minBy(recent, 't') ?? null;
}
