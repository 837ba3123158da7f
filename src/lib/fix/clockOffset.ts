import { SECOND_MS } from '../units/time';
import { FIX_INTERVAL_MS, isFresh, type Report } from './fix';

// A phone that is offline for weeks, or set by hand, can differ from the GPS time that its fixes carry.

/** Delivery to a screen jitters by less than this; a cached fix that is handed out again ages by more. */
const STEADY_MS = 2 * SECOND_MS;
const PROOF_MS = 2 * FIX_INTERVAL_MS - STEADY_MS;

/** `offsetMs` is what to add to a fix's time. `trial` is another offset that has held since `sinceT`. */
type ClockOffset = { offsetMs: number; trial: { offsetMs: number; sinceT: number } | null };
export const CLOCKS_AGREE: ClockOffset = { offsetMs: 0, trial: null };

/** Learn only from fixes that come straight from the receiver: through the task, a steady lag may be real lateness. */
export function learnOffset(known: ClockOffset, fixT: number, now: number): ClockOffset {
  if (isFresh({ t: fixT }, now)) return CLOCKS_AGREE;
  const offsetMs = now - fixT;
  const { trial } = known;
  if (!trial || Math.abs(trial.offsetMs - offsetMs) > STEADY_MS)
    return { ...known, trial: { offsetMs, sinceT: now } };
  return now - trial.sinceT >= PROOF_MS ? { offsetMs: trial.offsetMs, trial } : known;
}

/** A batch that holds a fresh fix as it stands needs no offset: the phone's clock has been put right. */
export const byPhoneClock = (reports: Report[], offsetMs: number, now: number): Report[] =>
  reports.some((report) => isFresh(report, now))
    ? reports
    : reports.map((report) => ({ ...report, t: report.t + offsetMs }));
