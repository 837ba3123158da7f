// The circle that she really swings in. At any moment
//   distance from the anchor = radius - slack + GPS wander
// where the radius is that of the phone with the rode bar-taut. Slack and wander change slowly and the bearing
// quickly, so each sheer and each shift of wind shows a piece of the arc, and the arc points to the anchor.
import { lengthOf, minus } from '../../geo/plane';
import type { Offset } from '../../geo/sphere';
import { rodeReachM, type Tackle } from '../ground';
import { believe, evolve, fading, observe, varianceOf, type Belief } from './belief';
import { WANDER_MEMORY_S } from './reckoning';

/** `eastM` and `northM` are the anchor's. */
export type Circle = Belief<'eastM' | 'northM' | 'radiusM' | 'slackM' | 'wanderM'>;

/** A mark is out by the GPS error and the place aboard, or by about 10° when it is judged by eye. */
const MARK_ERROR = { leastM: 4, ofRadius: 0.16 };
/** The phone is somewhere between the forecabin and the cockpit, in lengths from the bow. */
const PHONE_AFT = { usual: 0.55, sd: 0.2 };
/** Chain is marked every five or ten metres. */
const RODE_ERROR = 0.04;
/** A well-set anchor still works a little into the ground: this far in an hour. */
const SETTLING_M = 0.3;

/** Slack in heights of the bow above the bottom. Chain hanging straight down loses nearly one whole height. */
const SLACK = { inCalm: 0.5, inBreeze: 0.15 };
/** The pace of a boat in just enough wind to lift her chain: she drifts at a few percent of the wind. */
const BREEZE_PACE_MS = 0.12;
/** The wind holds its strength for a quarter of an hour, and the more slack there is, the more it can change. */
const SLACK_CHANGE = { memoryS: 900, ofSlack: 0.6, leastM: 0.5 };
/** On slack chain she swings round its bight, not round the anchor, so part of any movement is more or less slack. */
const MOVEMENT_INTO_SLACK = 0.55;
/** The hull lies at an angle to the rode as she sheers, which brings the phone in by up to a metre. */
const SHEER_ERROR_M = 1;
/** In standard deviations. Further inside than this she is crossing her circle; further outside, the GPS is off. */
const ODD_SURPRISE = 2.5;

const heightM = (tackle: Tackle) => tackle.depthM + tackle.bowHeightM;

const statedRadius = (tackle: Tackle) => ({
  radiusM: rodeReachM(tackle) + PHONE_AFT.usual * tackle.lengthM,
  sdM: Math.hypot(RODE_ERROR * rodeReachM(tackle), PHONE_AFT.sd * tackle.lengthM),
});

function usualSlackM(tackle: Tackle, paceMs: number) {
  // Load goes as the square of the wind, and the sag of a catenary as one over the load, or steeper.
  const calm = 1 / (1 + (paceMs / BREEZE_PACE_MS) ** 4);
  return heightM(tackle) * (SLACK.inBreeze + calm * (SLACK.inCalm - SLACK.inBreeze));
}

/** All that is known before she has swung: the mark, which is the origin, and the skipper's numbers. */
export function statedCircle(tackle: Tackle, wanderM: number): Circle {
  const { radiusM, sdM } = statedRadius(tackle);
  const markM = Math.hypot(MARK_ERROR.leastM, MARK_ERROR.ofRadius * radiusM);
  const slackM = usualSlackM(tackle, BREEZE_PACE_MS);
  return believe(
    { eastM: 0, northM: 0, radiusM, slackM, wanderM: 0 },
    { eastM: markM, northM: markM, radiusM: sdM, slackM, wanderM },
  );
}

export const anchorIn = ({ guess }: Circle): Offset => ({ eastM: guess.eastM, northM: guess.northM });

/** Root-mean-square distance of the true anchor from the guess. */
export const anchorDoubtM = ({ covariance }: Circle) =>
  Math.sqrt(covariance.eastM.eastM + covariance.northM.northM);

export const rangeM = (circle: Circle, at: Offset) => lengthOf(minus(at, anchorIn(circle)));

/** How the edge of the circle, on the bearing of `at`, moves with each quantity. */
function edgeToward(circle: Circle, at: Offset) {
  const { eastM, northM } = minus(at, anchorIn(circle));
  const bearing = Math.atan2(eastM, northM);
  return { eastM: Math.sin(bearing), northM: Math.cos(bearing), radiusM: 1 };
}

export const edgeDoubtM = (circle: Circle, at: Offset) =>
  Math.sqrt(varianceOf(circle, edgeToward(circle, at)));

/** Where she lay, and what had happened since the lesson before. */
type Lesson = { at: Offset; elapsedS: number; movedM: number; paceMs: number; wanderM: number };

function aged(circle: Circle, tackle: Tackle, { elapsedS, movedM, paceMs, wanderM }: Lesson) {
  const usualM = usualSlackM(tackle, paceMs);
  const slackM = Math.max(usualM, circle.guess.slackM);
  const strayM = SLACK_CHANGE.leastM + SLACK_CHANGE.ofSlack * slackM;
  const slack = fading(usualM, strayM, elapsedS / SLACK_CHANGE.memoryS);
  const swungM = (MOVEMENT_INTO_SLACK * movedM * slackM) / heightM(tackle);
  const settling = { variance: (SETTLING_M ** 2 * elapsedS) / 3600 };
  return evolve(circle, {
    eastM: settling,
    northM: settling,
    slackM: { ...slack, variance: slack.variance + swungM ** 2 },
    wanderM: fading(0, wanderM, elapsedS / WANDER_MEMORY_S),
  });
}

export function learnCircle(before: Circle, tackle: Tackle, lesson: Lesson): Circle {
  const circle = aged(before, tackle, lesson);
  const { radiusM, slackM, wanderM } = circle.guess;
  const range = { ...edgeToward(circle, lesson.at), slackM: -1, wanderM: 1 };
  const surpriseM = rangeM(circle, lesson.at) - (radiusM - slackM + wanderM);

  const expectedM2 = varianceOf(circle, range) + SHEER_ERROR_M ** 2;
  const excuse = { variance: Math.max(0, surpriseM ** 2 - ODD_SURPRISE ** 2 * expectedM2) };
  const excused = evolve(circle, surpriseM < 0 ? { slackM: excuse } : { wanderM: excuse });
  const learned = observe(excused, range, surpriseM, SHEER_ERROR_M ** 2);

  // A rode cannot be tauter than taut, so what would be negative slack belongs to the anchor and the radius.
  if (learned.guess.slackM >= 0) return learned;
  return { ...learned, guess: observe(learned, { slackM: 1 }, -learned.guess.slackM, 0).guess };
}

/** New numbers for the same anchor. Rode just let out is slack until she falls back on it. */
export function rerigCircle(circle: Circle, before: Tackle, after: Tackle): Circle {
  const { radiusM, sdM } = statedRadius(after);
  const letOutM = Math.max(0, radiusM - statedRadius(before).radiusM);
  return evolve(circle, {
    radiusM: { kept: 0, added: radiusM, variance: sdM ** 2 },
    slackM: { added: letOutM, variance: letOutM ** 2 },
  });
}

/** The anchor has dragged by about this much, and bitten again. */
export function shiftCircle(circle: Circle, by: Offset): Circle {
  const variance = lengthOf(by) ** 2;
  return evolve(circle, { eastM: { added: by.eastM, variance }, northM: { added: by.northM, variance } });
}
