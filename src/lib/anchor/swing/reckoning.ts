// A receiver measures speed and course from the Doppler shift, which does not share the slow wander of its
// positions. Dead reckoning between fixes therefore tells some of that wander from the boat's own movement.
import { lengthOf, minus, noLongerThan, NO_OFFSET, plus, scaled, toward } from '../../geo/plane';
import type { Offset } from '../../geo/sphere';
import { LONGEST_JUMP_MS } from './jumps';
import { LONGEST_TRACED_S, secondsBetween, type Sighting } from './sighting';

/** Errors of position change as the satellites move and the reflections with them: over a few minutes. */
export const WANDER_MEMORY_S = 200;
/** What is left from one fix to the next when the wander is taken out. */
const JITTER_M = 0.5;
/** A phone's Doppler speed under open sky. */
const DOPPLER_ERROR_MS = 0.07;
/** With no speed to go on: an anchored boat usually makes about half a knot. */
const UNKNOWN_SPEED_MS = 0.25;
/** Stated accuracy flickers from fix to fix, while the sky changes over a minute. */
const ACCURACY_MEMORY_S = 60;
/** Long enough to outlast a jump that builds slowly, stays a minute and fades. */
const SLIP_MEMORY_S = 120;
/** The usual slip is averaged over a quarter of an hour, and no one fix counts for more than three times it. */
const USUAL_SLIP = { gain: 0.005, mostTimes: 3 };
/** The fixes have slid when the slip is well over its usual size, the receiver's wander and a boat's beam. */
const SLID = { times: 2.5, wanders: 3.5, leastM: 4 };

export type Reckoning = {
  last: Sighting;
  /** The best guess at where the phone is, and at the error in the fixes. */
  at: Offset;
  wander: Offset;
  /** Their variances and covariance, which are the same east and north. */
  doubt: { atM2: number; wanderM2: number; bothM2: number };
  accuracyM: number;
  /** Recent movement of the fixes that speed and course do not account for. */
  slip: Offset;
  usualSlipM2: number;
  /** When the slip grew large. If it outlasts a jump, it is the speed that is wrong. */
  slidT: number | null;
};

export const beginReckoning = (seen: Sighting, wanderM: number): Reckoning => ({
  last: seen,
  at: seen.at,
  wander: NO_OFFSET,
  doubt: { atM2: wanderM ** 2, wanderM2: wanderM ** 2, bothM2: -(wanderM ** 2) },
  accuracyM: seen.accuracyM,
  slip: NO_OFFSET,
  usualSlipM2: (SLID.leastM / SLID.times) ** 2,
  slidT: null,
});

const velocityOf = ({ speedMs, courseDeg }: Sighting) =>
  speedMs === null || courseDeg === null ? null : toward(courseDeg, speedMs);

/** How far she has gone by speed and course alone. `aimlessM` is distance run on no known course. */
function runBetween(last: Sighting, seen: Sighting) {
  const elapsedS = secondsBetween(last, seen);
  if (seen.speedMs === null || elapsedS > LONGEST_TRACED_S) return null;
  const velocity = velocityOf(seen);
  if (!velocity) return { run: NO_OFFSET, aimlessM: seen.speedMs * elapsedS };
  return { run: scaled(plus(velocityOf(last) ?? velocity, velocity), elapsedS / 2), aimlessM: 0 };
}
type Run = ReturnType<typeof runBetween>;

function stepSlip({ last, slip: before, usualSlipM2 }: Reckoning, seen: Sighting, run: Run) {
  if (!run) return { slip: NO_OFFSET, usualSlipM2 };
  const faded = scaled(before, Math.exp(-secondsBetween(last, seen) / SLIP_MEMORY_S));
  const unaccounted = plus(faded, minus(minus(seen.at, last.at), run.run));
  const slip = minus(unaccounted, noLongerThan(unaccounted, run.aimlessM));
  const countedM2 = Math.min(lengthOf(slip) ** 2, USUAL_SLIP.mostTimes ** 2 * usualSlipM2);
  // The jitter keeps a receiver that repeats one position from teaching a usual slip of nothing.
  const usualM2 = Math.max(JITTER_M ** 2, usualSlipM2 + USUAL_SLIP.gain * (countedM2 - usualSlipM2));
  return { slip, usualSlipM2: usualM2 };
}

/** A Kalman filter for `fix = at + wander`, written out because it runs on every fix. */
export function stepReckoning(reckoning: Reckoning, seen: Sighting, wanderM: number): Reckoning {
  const { last, doubt, accuracyM } = reckoning;
  const elapsedS = secondsBetween(last, seen);
  const run = runBetween(last, seen);
  const kept = Math.exp(-elapsedS / WANDER_MEMORY_S);

  const at = plus(reckoning.at, run?.run ?? NO_OFFSET);
  const wander = scaled(reckoning.wander, kept);
  const runM2 = run
    ? (DOPPLER_ERROR_MS * elapsedS) ** 2 + run.aimlessM ** 2 / 2
    : (UNKNOWN_SPEED_MS * elapsedS) ** 2;
  const atM2 = doubt.atM2 + runM2;
  const wanderM2 = kept ** 2 * doubt.wanderM2 + (1 - kept ** 2) * wanderM ** 2;
  const bothM2 = kept * doubt.bothM2;

  const surprise = minus(seen.at, plus(at, wander));
  const surpriseM2 = atM2 + 2 * bothM2 + wanderM2 + JITTER_M ** 2;
  const atShare = (atM2 + bothM2) / surpriseM2;
  const wanderShare = (wanderM2 + bothM2) / surpriseM2;
  const { slip, usualSlipM2 } = stepSlip(reckoning, seen, run);
  const slid =
    lengthOf(slip) > Math.max(SLID.leastM, SLID.times * Math.sqrt(usualSlipM2), SLID.wanders * wanderM);
  return {
    last: seen,
    at: plus(at, scaled(surprise, atShare)),
    wander: plus(wander, scaled(surprise, wanderShare)),
    doubt: {
      atM2: atM2 - atShare ** 2 * surpriseM2,
      wanderM2: wanderM2 - wanderShare ** 2 * surpriseM2,
      bothM2: bothM2 - atShare * wanderShare * surpriseM2,
    },
    accuracyM: accuracyM + Math.min(1, elapsedS / ACCURACY_MEMORY_S) * (seen.accuracyM - accuracyM),
    slip,
    usualSlipM2,
    slidT: slid || isSliding(reckoning) ? (reckoning.slidT ?? seen.t) : null,
  };
}

/** The fixes have lately moved and the boat, by her speed, has not: a jump too gentle to show as a leap. */
export const isSliding = ({ last, slidT }: Reckoning) => slidT !== null && last.t - slidT <= LONGEST_JUMP_MS;
