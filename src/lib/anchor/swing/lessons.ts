// What the trail has taught: her circle, and how much this receiver wanders. It learns only from positions some
// minutes old, so that the start of a drag is judged by how she lay before it.
import { lengthOf, minus, NO_OFFSET, plus, scaled } from '../../geo/plane';
import type { Offset } from '../../geo/sphere';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../units/time';
import type { Tackle } from '../ground';
import { anchorDoubtM, learnCircle, rangeM, statedCircle, type Circle } from './circle';
import { secondsBetween } from './sighting';

/** Twice a minute traces a sheer; one second less allows for fixes that come early. */
const CRUMB_EVERY_MS = 29 * SECOND_MS;
/** A drag of 2 m a minute stands clear of the wander before its first metre is learned. */
const LEARNING_DELAY_MS = 6 * MINUTE_MS;
/** Six minutes of crumbs: about the time that a receiver's error takes to become another. */
const CRUMBS_REMEMBERED = 12;
/** Her pace is taken over two minutes each side of a crumb, about one whole sheer. */
const CRUMBS_EACH_SIDE = 4;

/** Her circle is kept as it was at each of the last three hours, to show up a creep of a few metres an hour. */
const ELDERS = { everyMs: HOUR_MS, kept: 3 };

/** Phones state about two standard deviations. That is worth ten minutes of crumbs, and six hours are kept. */
const STATED = { wanderShare: 0.5, worthCrumbs: 20, mostCrumbs: 720 };
/** In standard deviations: a bigger change of range is the chain straightening, not the receiver. */
const MOST_WANDER = 2.5;
/** No receiver in a phone does better, however still its fixes lie. */
const LEAST_WANDER_M = 1;

/** The true anchor is within two root-mean-square errors about 19 times in 20. */
const WITHIN_DOUBTS = 2;
/** Any vaguer, and the skipper's own mark is as good. */
const VAGUEST_FIND_M = 7;
/** Wander alone spreads a trail by 1.4 times itself. Only well beyond that has she swung. */
const SWUNG_WANDERS = 3;

type Crumb = { t: number; at: Offset; accuracyM: number };

export type Lessons = {
  waiting: Crumb[];
  learned: Crumb[];
  circle: Circle;
  elders: { t: number; circle: Circle }[];
  /** Running means over `crumbs` crumbs: wander squared over stated accuracy squared, and the trail's extent. */
  crumbs: number;
  wanderRatio: number;
  middle: Offset;
  spreadM2: number;
};

export const beginLessons = (tackle: Tackle, accuracyM: number): Lessons => ({
  waiting: [],
  learned: [],
  circle: statedCircle(tackle, STATED.wanderShare * accuracyM),
  elders: [],
  crumbs: 0,
  wanderRatio: STATED.wanderShare ** 2,
  middle: NO_OFFSET,
  spreadM2: 0,
});

/** One standard deviation of this receiver's error, a little more while it has been heard only briefly. */
export function wanderOf({ wanderRatio, crumbs }: Lessons, accuracyM: number) {
  const unsure = 1 + STATED.worthCrumbs / (STATED.worthCrumbs + crumbs);
  return Math.max(LEAST_WANDER_M, accuracyM * Math.sqrt(wanderRatio * unsure));
}

function paceAlong(crumbs: readonly Crumb[]) {
  let [runM, elapsedS] = [0, 0];
  crumbs.reduce((earlier, later) => {
    runM += lengthOf(minus(later.at, earlier.at));
    elapsedS += secondsBetween(earlier, later);
    return later;
  });
  return elapsedS > 0 ? runM / elapsedS : 0;
}

/** Her range hardly changes while she swings, so what change there is measures the receiver. */
function learnWander({ learned, circle, crumbs, wanderRatio }: Lessons, crumb: Crumb) {
  const earlier = learned.at(-CRUMBS_REMEMBERED);
  if (!earlier) return wanderRatio;
  const changeM = rangeM(circle, crumb.at) - rangeM(circle, earlier.at);
  const accuracyM = Math.max(crumb.accuracyM, LEAST_WANDER_M);
  const usualM2 = Math.max(wanderRatio * accuracyM ** 2, LEAST_WANDER_M ** 2);
  const ratio = Math.min(changeM ** 2 / 2, MOST_WANDER ** 2 * usualM2) / accuracyM ** 2;
  return wanderRatio + (ratio - wanderRatio) / (STATED.worthCrumbs + crumbs);
}

function learnFrom(lessons: Lessons, tackle: Tackle, crumb: Crumb): Lessons {
  const { learned, waiting, elders, middle, spreadM2 } = lessons;
  const previous = learned.at(-1) ?? crumb;
  const circle = learnCircle(lessons.circle, tackle, {
    at: crumb.at,
    elapsedS: secondsBetween(previous, crumb),
    movedM: lengthOf(minus(crumb.at, previous.at)),
    paceMs: paceAlong([...learned.slice(-CRUMBS_EACH_SIDE), ...waiting.slice(0, CRUMBS_EACH_SIDE + 1)]),
    wanderM: wanderOf(lessons, crumb.accuracyM),
  });
  const crumbs = Math.min(STATED.mostCrumbs, lessons.crumbs + 1);
  const elderDue = crumb.t - (elders.at(-1)?.t ?? -Infinity) >= ELDERS.everyMs;
  const fromMiddle = minus(crumb.at, middle);
  return {
    waiting: waiting.slice(1),
    learned: [...learned, crumb].slice(-CRUMBS_REMEMBERED),
    circle,
    elders: elderDue ? [...elders, { t: crumb.t, circle }].slice(-ELDERS.kept) : elders,
    crumbs,
    wanderRatio: learnWander(lessons, crumb),
    middle: plus(middle, scaled(fromMiddle, 1 / crumbs)),
    spreadM2: (1 - 1 / crumbs) * (spreadM2 + lengthOf(fromMiddle) ** 2 / crumbs),
  };
}

/** Drops a crumb when one is due, and learns from the oldest if it is old enough and `trusted`. */
export function stepLessons(lessons: Lessons, tackle: Tackle, crumb: Crumb, trusted: boolean): Lessons {
  const newest = lessons.waiting.at(-1);
  if (newest && crumb.t - newest.t < CRUMB_EVERY_MS) return lessons;
  const [oldest = crumb] = lessons.waiting;
  const queued = { ...lessons, waiting: [...lessons.waiting, crumb] };
  if (crumb.t - oldest.t < LEARNING_DELAY_MS) return queued;
  return trusted ? learnFrom(queued, tackle, oldest) : { ...queued, waiting: queued.waiting.slice(1) };
}

/** For when her recent positions no longer describe how she lies. */
export const withCircle = (lessons: Lessons, circle: Circle): Lessons => ({
  ...lessons,
  circle,
  elders: [],
  waiting: [],
  learned: [],
});

export const anchorWithinM = ({ circle }: Lessons) => Math.ceil(WITHIN_DOUBTS * anchorDoubtM(circle));

export const tellsAnchor = (lessons: Lessons, accuracyM: number) =>
  anchorWithinM(lessons) <= VAGUEST_FIND_M &&
  lessons.spreadM2 > (SWUNG_WANDERS * wanderOf(lessons, accuracyM)) ** 2;
