import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import sortedIndexBy from 'lodash/sortedIndexBy';
import { MINUTE_MS } from '../units/time';
import { PRESSURE_SOURCES, readingsFrom, type PressureReading } from './reading';
import { inTenths, REACH_MS, TENDENCY_MS, threeHoursBefore } from './tendency';

/** A fall of the glass that has met the storm rule, first at `sinceT` and last at `toT`. */
export type Fall = {
  sinceT: number;
  /** The drop that last met the rule. */
  dropHpa: number;
  fromT: number;
  toT: number;
  /** Some of it came faster than weather usually does. Carrying the phone 17 m up takes off 2 hPa. */
  sudden: boolean;
};

const SUDDEN = { hPa: 2, withinMs: 30 * MINUTE_MS };
/** A fall has ended once it is under this share of the threshold, so that hovering round it warns only once. */
const EASED_SHARE = 0.5;

/** The readings of the 3 h up to `last`, from the highest on: a drop counts without waiting for the 3 h to pass. */
function descentTo(last: PressureReading, inReach: readonly PressureReading[]) {
  const fromT = Math.min(last.t - TENDENCY_MS, threeHoursBefore(last, inReach)?.t ?? Infinity);
  const span = inReach.filter(({ t }) => t >= fromT);
  const highestHpa = Math.max(...span.map(({ hPa }) => hPa));
  const peak = findLast(span, { hPa: highestHpa }) ?? last;
  return { peak, after: span.filter(({ t }) => t > peak.t) };
}

function hasStep(peak: PressureReading, after: readonly PressureReading[]) {
  return after.some((reading, i) => {
    const before = after[i - 1] ?? peak;
    return reading.t - before.t <= SUDDEN.withinMs && inTenths(before.hPa - reading.hPa) >= SUDDEN.hPa;
  });
}

/** Walks back from the latest reading to where the fall began, so that calm weather costs one step. */
function fallIn(readings: readonly PressureReading[], thresholdHpa: number) {
  let fall: Fall | undefined;
  for (const [back, last] of [...readings].reverse().entries()) {
    const first = sortedIndexBy(readings, { ...last, t: last.t - REACH_MS }, 't');
    const { peak, after } = descentTo(last, readings.slice(first, readings.length - back));
    const dropHpa = inTenths(peak.hPa - last.hPa);
    if (dropHpa < EASED_SHARE * thresholdHpa) break;
    if (dropHpa < thresholdHpa) continue;
    fall ??= { sinceT: last.t, dropHpa, fromT: peak.t, toT: last.t, sudden: hasStep(peak, after) };
    fall.sinceT = last.t;
  }
  return fall;
}

/** The fall that has met the rule and not yet ended, if any. `readings` are oldest first. */
export function presentFall(readings: readonly PressureReading[], stormDropHpa: number): Fall | null {
  const falls = PRESSURE_SOURCES.map((source) =>
    fallIn(readingsFrom(source, readings), inTenths(stormDropHpa)),
  );
  return maxBy(falls, 'toT') ?? null;
}
