import maxBy from 'lodash/maxBy';
import { MINUTE_MS } from '../units/time';
import { PRESSURE_SOURCES, readingsFrom, type PressureReading } from './reading';
import { inTenths, NEAR_MS, TENDENCY_MS } from './tendency';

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

/** Whether a reading is too old for the 3 h from `startT`. One just before counts, unless the `next` lies nearer. */
const isLeftBehind = ({ t }: PressureReading, next: PressureReading, startT: number) =>
  startT - t > Math.min(NEAR_MS, Math.abs(startT - next.t));

function hasStep(descent: readonly PressureReading[]) {
  return descent.some((reading, i) => {
    const before = descent[i - 1] ?? reading;
    return reading.t - before.t <= SUDDEN.withinMs && inTenths(before.hPa - reading.hPa) >= SUDDEN.hPa;
  });
}

/** Each reading is set against the highest of its 3 h, so that a drop counts without waiting for them to pass. */
function fallIn(readings: readonly PressureReading[], thresholdHpa: number): Fall | undefined {
  let fall: Omit<Fall, 'sudden'> | undefined;
  let first = 0;
  // Those of the 3 h that are higher than all after them, and so the highest first.
  const highs: PressureReading[] = [];
  for (const last of readings) {
    while (isLeftBehind(readings[first]!, readings[first + 1] ?? last, last.t - TENDENCY_MS))
      if (highs[0] === readings[first++]) highs.shift();
    while (highs.length && highs.at(-1)!.hPa <= last.hPa) highs.pop();
    highs.push(last);
    const peak = highs[0]!;
    const dropHpa = inTenths(peak.hPa - last.hPa);
    if (dropHpa < EASED_SHARE * thresholdHpa) fall = undefined;
    if (dropHpa >= thresholdHpa)
      fall = { sinceT: fall?.sinceT ?? last.t, dropHpa, fromT: peak.t, toT: last.t };
  }
  return fall && { ...fall, sudden: hasStep(readings.filter(({ t }) => t >= fall.fromT && t <= fall.toT)) };
}

/** The fall that has met the rule and not yet ended, if any. `readings` are oldest first. */
export function presentFall(readings: readonly PressureReading[], stormDropHpa: number): Fall | null {
  const falls = PRESSURE_SOURCES.map((source) =>
    fallIn(readingsFrom(source, readings), inTenths(stormDropHpa)),
  );
  return maxBy(falls, 'toT') ?? null;
}
