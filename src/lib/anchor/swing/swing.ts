// Reads the trail: sets jumps aside, steadies the position, learns her circle and judges her against it.
// docs/early-warning.md gives the method.
import type { Fix } from '../../fix/fix';
import { minus, toward } from '../../geo/plane';
import { bearingOfOffset, offsetBy, offsetFrom, type LatLon } from '../../geo/sphere';
import { MINUTE_MS } from '../../units/time';
import { anchorOf, rodeReachM, type Ground } from '../ground';
import { anchorIn, edgeDoubtM, rangeM, rerigCircle, shiftCircle, type Circle } from './circle';
import { beginJumps, stepJumps, type Jumps } from './jumps';
import { anchorWithinM, beginLessons, stepLessons, tellsAnchor, wanderOf, withCircle } from './lessons';
import type { Lessons } from './lessons';
import { beginReckoning, isSliding, stepReckoning, type Reckoning } from './reckoning';
import { LONGEST_TRACED_S, secondsBetween, sightingOf } from './sighting';
import { hasBitten, hasOutgrown, isSuspect, noWarning, stepWarning, type Warning } from './warning';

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
const beyondSwingM = (circle: Circle, { at, last }: Reckoning) =>
  Math.min(rangeM(circle, last.at), rangeM(circle, at)) - circle.guess.radiusM;

const outwardDeg = (circle: Circle, { at }: Reckoning) => bearingOfOffset(minus(at, anchorIn(circle)));

/** The circle about an anchor that has dragged as far as the standing warning says, and holds again. */
function afterDrag({ lessons: { circle }, reckoning, warning }: Swing) {
  const draggedM = warning.raised ? Math.max(0, beyondSwingM(circle, reckoning)) : 0;
  return shiftCircle(circle, toward(outwardDeg(circle, reckoning), draggedM));
}

function judge(ground: Ground, swing: Swing, traced: boolean): Swing {
  const { lessons, reckoning } = swing;
  const { at, accuracyM, last } = reckoning;
  const { t } = last;
  const readBy = (circle: Circle) => ({
    t,
    beyondM: beyondSwingM(circle, reckoning),
    doubtM: Math.hypot(wanderOf(lessons, accuracyM), edgeDoubtM(circle, at)),
    traced,
  });
  const reading = readBy(lessons.circle);
  const warning = stepWarning(swing.warning, reading);
  if (hasBitten(warning, t))
    return { ...swing, lessons: withCircle(lessons, afterDrag(swing)), warning: noWarning(t) };

  const taught = stepLessons(lessons, ground, { t, at, accuracyM }, !isSuspect(warning, reading));
  // A creep slower than the delay is learned as it goes. Once an older circle shows it, that is unlearned.
  const mayUnlearn = taught !== lessons && !warning.raised;
  const elder = mayUnlearn && lessons.elders.find(({ circle }) => hasOutgrown(readBy(circle)));
  if (elder)
    return {
      ...swing,
      lessons: { ...taught, circle: elder.circle },
      warning: { ...warning, homeT: elder.t },
    };
  return { ...swing, lessons: taught, warning };
}

export function stepSwing(ground: Ground, swing: Swing, fix: Fix): Swing {
  const seen = sightingOf(swing.origin, fix);
  const jumps = stepJumps(swing.jumps, seen);
  if (jumps.jump) return { ...swing, jumps };

  const reckoning = stepReckoning(swing.reckoning, seen, wanderOf(swing.lessons, swing.reckoning.accuracyM));
  const moved = { ...swing, jumps, reckoning };
  if (isSliding(reckoning) || fix.t < swing.resumeT) return moved;
  return judge(ground, moved, secondsBetween(swing.reckoning.last, seen) <= LONGEST_TRACED_S);
}

export function creepOf({ lessons: { circle }, reckoning, warning }: Swing): Creep | null {
  if (!warning.raised) return null;
  const beyondM = Math.max(0, beyondSwingM(circle, reckoning));
  return { beyondM, towardDeg: outwardDeg(circle, reckoning), sinceT: warning.homeT };
}

/** An anchor that may be moving is not offered as found. */
export function foundIn({ origin, lessons, reckoning, warning }: Swing): FoundAnchor | null {
  if (warning.raised || !tellsAnchor(lessons, reckoning.accuracyM)) return null;
  return { ...offsetBy(origin, anchorIn(lessons.circle)), withinM: anchorWithinM(lessons) };
}

/** What still holds after the skipper's change; null when it must all be learned again. */
export function adjustSwing(before: Ground, after: Ground, swing: Swing): Swing | null {
  const { lessons } = swing;
  if (before.anchorLat !== after.anchorLat || before.anchorLon !== after.anchorLon) {
    const fromLearnedM = rangeM(lessons.circle, offsetFrom(swing.origin, anchorOf(after)));
    if (!foundIn(swing) || fromLearnedM > anchorWithinM(lessons)) return null;
  }

  const longerM = rodeReachM(after) + after.lengthM - (rodeReachM(before) + before.lengthM);
  if (longerM === 0) return swing;
  const { t } = swing.jumps.last;
  return {
    ...swing,
    // Veering chain is the usual answer to a drag.
    lessons: withCircle(lessons, rerigCircle(afterDrag(swing), before, after)),
    warning: noWarning(t),
    resumeT: after.rodeM < before.rodeM ? t + HAULING_MS : swing.resumeT,
  };
}
