// A boat has mass, so each step of her trail is much like the last. A reflected signal has none.
import { lengthOf, minus, NO_OFFSET, plus, scaled } from '../../geo/plane';
import type { Offset } from '../../geo/sphere';
import { SECOND_MS } from '../../units/time';
import { LONGEST_TRACED_S, secondsBetween, type Sighting } from './sighting';

/** Reflections pass as the boat or the satellites move. What lasts longer than this is where she is. */
export const LONGEST_JUMP_MS = 85 * SECOND_MS;

/** A sheering boat keeps most of her way from one fix to the next. */
const WAY_KEPT = 0.7;
/** Snubbing hard, she changes speed by 1 m/s between fixes, which is 5 m. */
const LEAST_LEAP_M = 5;
/** In root-mean-square surprises: chance goes this far about once in twenty nights. */
const LEAP_IN_SURPRISES = 3.5;
/** The receiver's roughness is averaged over some three minutes of fixes. */
const ROUGHNESS_GAIN = 0.03;
/**
 * Past one fix and a half she has had time to gather way unseen: a knot, or half again her stated speed,
 * or when none is stated, all that a fast motor boat can do.
 */
const UNSEEN = { afterS: 7.5, leastMs: 0.5, ofStated: 1.5, unstatedMs: 20 };
/** A jump is over when no more than this share of it is left. */
const LEFT_OF_A_JUMP = 0.4;
/** A jump goes out and stays or returns. Only a boat under way keeps going, at over a knot. */
const UNDER_WAY_MS = 0.7;
/** She is believed before the next fix would make her run longer than 15 s, give or take a late fix. */
const LONGEST_DOUBTED_RUN_S = 17;

type Jump = {
  sinceT: number;
  from: Offset;
  /** The sum of its leaps so far, and the most that it has been. */
  error: Offset;
  peakM: number;
  runningS: number;
  /** It has run on or lasted too long to be an error. */
  believed: boolean;
};

export type Jumps = {
  last: { t: number; at: Offset };
  /** Her travel in a second, over the last step that she could have made. */
  way: Offset;
  /** Mean square of how far each fix falls from where her way would put it. */
  roughnessM2: number;
  jump: Jump | null;
};

export const beginJumps = ({ t, at }: Sighting): Jumps => ({
  last: { t, at },
  way: NO_OFFSET,
  roughnessM2: (LEAST_LEAP_M / LEAP_IN_SURPRISES) ** 2,
  jump: null,
});

function longestStepM(jumps: Jumps, { speedMs }: Sighting, elapsedS: number) {
  const mostMs = speedMs === null ? UNSEEN.unstatedMs : Math.max(UNSEEN.leastMs, UNSEEN.ofStated * speedMs);
  const unseenM = mostMs * Math.max(0, elapsedS - UNSEEN.afterS);
  return Math.max(LEAST_LEAP_M, LEAP_IN_SURPRISES * Math.sqrt(jumps.roughnessM2)) + unseenM;
}

function followJump(jump: Jump, last: Jumps['last'], seen: Sighting, leap: Offset | null): Jump | null {
  const error = plus(jump.error, leap ?? NO_OFFSET);
  const peakM = Math.max(jump.peakM, lengthOf(error));
  const awayM = lengthOf(minus(seen.at, jump.from));
  // It either leaps back, to wherever she has got to meanwhile, or slides back to where it began.
  if (Math.min(lengthOf(error), awayM) < LEFT_OF_A_JUMP * peakM) return null;

  const lasted = seen.t - jump.sinceT >= LONGEST_JUMP_MS;
  if (lasted && !leap) return null;

  const elapsedS = secondsBetween(last, seen);
  const running = awayM - lengthOf(minus(last.at, jump.from)) >= UNDER_WAY_MS * elapsedS;
  const runningS = running ? jump.runningS + elapsedS : 0;
  const underWay = running && runningS + elapsedS > LONGEST_DOUBTED_RUN_S;
  return { ...jump, error, peakM, runningS, believed: jump.believed || lasted || underWay };
}

export function stepJumps(jumps: Jumps, seen: Sighting): Jumps {
  const { t, at } = seen;
  const { last, way, roughnessM2 } = jumps;
  const elapsedS = secondsBetween(last, seen);
  const step = minus(at, last.at);
  const surprise = minus(step, scaled(way, WAY_KEPT * Math.min(elapsedS, LONGEST_TRACED_S)));
  const surpriseM = lengthOf(surprise);
  const leap = surpriseM > longestStepM(jumps, seen, elapsedS) ? surprise : null;

  const jump = jumps.jump
    ? followJump(jumps.jump, last, seen, leap)
    : leap && { sinceT: t, from: last.at, error: leap, peakM: surpriseM, runningS: 0, believed: false };
  // A leap says nothing of her way, and when the leaping is over she is taken to be at rest.
  const wayInLeap = jump ? way : NO_OFFSET;
  const ordinary = !leap && elapsedS < UNSEEN.afterS;
  return {
    last: { t, at },
    way: leap && !jump?.believed ? wayInLeap : scaled(step, 1 / elapsedS),
    roughnessM2: ordinary ? roughnessM2 + ROUGHNESS_GAIN * (surpriseM ** 2 - roughnessM2) : roughnessM2,
    jump,
  };
}
