import { HOUR_MS, MINUTE_MS } from '../../units/time';

/** In standard deviations. A night holds a few hundred independent errors, and under one night in a hundred reaches this. */
const WARNING_DOUBTS = 3.75;
/** Beyond this nothing is learned, in case it is a drag. */
const SUSPECT_DOUBTS = 3;
/** Less than this is a walk from the saloon to the cockpit. */
const LEAST_WARNING_M = 6;
/** The limit is this much wider for a circle learned hours ago. */
const ELDER_ALLOWANCE = 1.4;
/** Fixes too far apart to show a jump must outlast one. */
const OUTLASTS_JUMP_MS = MINUTE_MS;
/** An anchor that has gone no further in an hour has bitten again. */
const BITTEN_MS = HOUR_MS;

/** How far she lies beyond her learned swing, and one standard deviation of that figure. */
type Reading = { t: number; beyondM: number; doubtM: number; traced: boolean };

export type Warning = {
  /** When she was last within the doubt of her swing, and last short of the limit. */
  homeT: number;
  shortT: number;
  /** The latest alert of the warning that stands. */
  raised: { t: number; beyondM: number } | null;
};

const limitM = (doubtM: number) => Math.max(LEAST_WARNING_M, WARNING_DOUBTS * doubtM);

export const noWarning = (t: number): Warning => ({ homeT: t, shortT: t, raised: null });

export const isSuspect = (warning: Warning, { beyondM, doubtM }: Reading) =>
  warning.raised !== null || beyondM > SUSPECT_DOUBTS * doubtM;

/** Judged by a circle of hours ago, which the tide and the weather have had time to alter. */
export const hasOutgrown = ({ beyondM, doubtM }: Reading) => beyondM > ELDER_ALLOWANCE * limitM(doubtM);

export const hasBitten = ({ raised }: Warning, t: number) => raised !== null && t - raised.t >= BITTEN_MS;

/** A warning is raised afresh each time that she goes as far again, and ends when she is back in her swing. */
export function stepWarning(warning: Warning, { t, beyondM, doubtM, traced }: Reading): Warning {
  if (beyondM <= 0) return noWarning(t);
  const { raised } = warning;
  const homeT = raised || beyondM > doubtM ? warning.homeT : t;
  if (beyondM <= (raised?.beyondM ?? 0) + limitM(doubtM)) return { homeT, shortT: t, raised };
  if (!traced && t - warning.shortT <= OUTLASTS_JUMP_MS) return warning;
  return { homeT, shortT: t, raised: { t, beyondM } };
}
