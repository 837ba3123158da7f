// Reads the trail: sets jumps aside, steadies the position, learns her circle and judges her against it.
// docs/early-warning.md gives the method.
import type { Fix } from '../../fix/fix';
import { minus, toward } from '../../geo/plane';
import { bearingOfOffset, offsetBy, offsetFrom, type LatLon } from '../../geo/sphere';
import { MINUTE_MS } from '../../units/time';
import { anchorOf, rodeReachM, type Ground } from '../ground';
import { anchorIn, edgeDoubtM, rangeM, rerigCircle, shiftCircle } from './circle';
import { beginJumps, stepJumps, type Jumps } from './jumps';
import { anchorWithinM, beginLessons, stepLessons, tellsAnchor, wanderOf, withCircle } from './lessons';
import type { Lessons } from './lessons';
import { beginReckoning, hasSlid, stepReckoning, type Reckoning } from './reckoning';
import { LONGEST_TRACED_S, secondsBetween, sightingOf } from './sighting';
import { hasBitten, isSuspect, noWarning, stepWarning, type Warning } from './warning';

/** The skipper may type the shorter rode first and haul it in afterwards. */
const HAULING_MS = 10 * MINUTE_MS;

/** The early warning's evidence: "11 m beyond her swing, moving SW for 4 min". */
export type Creep = { beyondM: number; towardDeg: number; sinceT: number };
export type FoundAnchor = LatLon & { withinM: number };

export type Swing = {
  /** Of every offset in here: the mark, as it was when the learning began. */
  origin: LatLon;
  jumps: Jumps;
  reckoning: Reckoning;
  lessons: Lessons;
  warning: Warning;
  /** Nothing is judged or learned before this. */
  resumeT: number;
};

export function beginSwing(ground: Ground, fix: Fix): Swing {
  const origin = anchorOf(ground);
  const seen = sightingOf(origin, fix);
  const lessons = beginLessons(ground, fix.accuracyM);
  const reckoning = beginReckoning(seen, wanderOf(lessons, fix.accuracyM));
  return { origin, jumps: beginJumps(seen), reckoning, lessons, warning: noWarning(fix.t), resumeT: fix.t };
}

/** Both the fix and the reckoning must put her there, so that neither a bad position nor a bad speed can alone. */
const beyondSwingM = ({ circle }: Lessons, { at, last }: Reckoning) =>
  Math.min(rangeM(circle, last.at), rangeM(circle, at)) - circle.guess.radiusM;

const outwardDeg = ({ circle }: Lessons, { at }: Reckoning) => bearingOfOffset(minus(at, anchorIn(circle)));

export function stepSwing(ground: Ground, swing: Swing, fix: Fix): Swing {
  const { origin, lessons, resumeT } = swing;
  const { t } = fix;
  const seen = sightingOf(origin, fix);
  const jumps = stepJumps(swing.jumps, seen);
  if (jumps.jump) return { ...swing, jumps };

  const reckoning = stepReckoning(swing.reckoning, seen, wanderOf(lessons, swing.reckoning.accuracyM));
  if (hasSlid(reckoning) || t < resumeT) return { ...swing, jumps, reckoning };

  const { at, accuracyM } = reckoning;
  const beyondM = beyondSwingM(lessons, reckoning);
  const doubtM = Math.hypot(wanderOf(lessons, accuracyM), edgeDoubtM(lessons.circle, at));
  const traced = secondsBetween(swing.reckoning.last, seen) <= LONGEST_TRACED_S;
  const reading = { t, beyondM, doubtM, traced };
  const warning = stepWarning(swing.warning, reading);

  if (hasBitten(warning, t)) {
    const circle = shiftCircle(lessons.circle, toward(outwardDeg(lessons, reckoning), beyondM));
    return { ...swing, jumps, reckoning, lessons: withCircle(lessons, circle), warning: noWarning(t) };
  }
  const taught = stepLessons(lessons, ground, { t, at, accuracyM }, !isSuspect(warning, reading));
  return { origin, jumps, reckoning, lessons: taught, warning, resumeT };
}

export function creepOf({ lessons, reckoning, warning }: Swing): Creep | null {
  if (!warning.raised) return null;
  const beyondM = Math.max(0, beyondSwingM(lessons, reckoning));
  return { beyondM, towardDeg: outwardDeg(lessons, reckoning), sinceT: warning.homeT };
}

/** An anchor that may be moving is not offered as found. */
export function foundIn({ origin, lessons, reckoning, warning }: Swing): FoundAnchor | null {
  if (warning.raised || !tellsAnchor(lessons, reckoning.accuracyM)) return null;
  return { ...offsetBy(origin, anchorIn(lessons.circle)), withinM: anchorWithinM(lessons) };
}

/** What still holds after the skipper's change; null when it must all be learned again. */
export function adjustSwing(before: Ground, after: Ground, swing: Swing): Swing | null {
  const { lessons, warning } = swing;
  if (before.anchorLat !== after.anchorLat || before.anchorLon !== after.anchorLon) {
    const fromLearnedM = rangeM(lessons.circle, offsetFrom(swing.origin, anchorOf(after)));
    if (warning.raised || !foundIn(swing) || fromLearnedM > anchorWithinM(lessons)) return null;
  }

  const longerM = rodeReachM(after) + after.lengthM - (rodeReachM(before) + before.lengthM);
  if (longerM === 0) return swing;
  const { t } = swing.jumps.last;
  // Veering chain is the usual answer to a drag, and the anchor is then no longer where it was learned.
  const draggedM = creepOf(swing)?.beyondM ?? 0;
  const shifted = shiftCircle(lessons.circle, toward(outwardDeg(lessons, swing.reckoning), draggedM));
  return {
    ...swing,
    lessons: withCircle(lessons, rerigCircle(shifted, before, after)),
    warning: noWarning(t),
    resumeT: after.rodeM < before.rodeM ? t + HAULING_MS : swing.resumeT,
  };
}
