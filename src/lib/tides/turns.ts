import { HOUR_MS, MINUTE_MS } from '../units/time';
import { SAMPLE_MS, waterAt, type Water } from './height';
import type { Harmonics } from './port';

export type Level = { t: number; heightM: number };
export type Turn = Level & { kind: 'HW' | 'LW' };
/** Heights `SAMPLE_MS` apart from `start`, and every turn among them. */
export type Stretch = { start: number; heightsM: number[]; turns: Turn[] };

/** A smaller rise or fall is a ripple. NOAA's tables list tides of 2 cm. */
const LEAST_TIDE_M = 0.015;
const LEAST_SHARE_OF_SPRINGS = 0.02;
/** With a smaller range, all that moves the water is the weather. */
const TIDELESS_RANGE_M = 0.06;
/** Turns of one kind closer than this are the two halves of a double tide. */
export const DOUBLE_TIDE_MS = 5 * HOUR_MS;
/** In turn, how much further to look for a turn: enough for most days, for diurnal tides, for a neap with none. */
const REACHES = [9, 6, 12, 24, 168].map((hours) => (hours * HOUR_MS) / SAMPLE_MS);

export const isTideless = (port: Harmonics) => port.meanSpringRangeM < TIDELESS_RANGE_M;

type Reversal = { i: number; kind: Turn['kind'] };

/** The samples from which the water goes back by at least `leastM` on both sides. Highs and lows so alternate. */
function reversals(heightsM: number[], leastM: number) {
  const found: Reversal[] = [];
  let [high, low] = [0, 0];
  let rising: boolean | undefined;
  for (let i = 1; i < heightsM.length; i++) {
    const heightM = heightsM[i]!;
    if (heightM > heightsM[high]!) high = i;
    if (heightM < heightsM[low]!) low = i;
    if (rising !== false && heightsM[high]! - heightM >= leastM) {
      if (rising) found.push({ i: high, kind: 'HW' });
      [rising, low] = [false, i];
    } else if (rising !== true && heightM - heightsM[low]! >= leastM) {
      if (rising === false) found.push({ i: low, kind: 'LW' });
      [rising, high] = [true, i];
    }
  }
  return found;
}

/** Steps by the minute from `near` for as long as the water goes further. */
function stepToTurn(water: Water, near: number, kind: Turn['kind']): Turn {
  const sign = kind === 'HW' ? 1 : -1;
  let [t, heightM] = [near, water.heightM(near)];
  for (const step of [MINUTE_MS, -MINUTE_MS]) {
    for (let nextM = water.heightM(t + step); sign * (nextM - heightM) > 0; nextM = water.heightM(t + step)) {
      t += step;
      heightM = nextM;
    }
    if (t !== near) break;
  }
  return { t, heightM, kind };
}

/** Whole minutes from sample `i` to the top of the parabola through it and its neighbours. */
function toVertexMs(heightsM: number[], i: number) {
  const [before, here, after] = [heightsM[i - 1]!, heightsM[i]!, heightsM[i + 1]!];
  const samples = (before - after) / (2 * (before - 2 * here + after));
  return Math.round((samples * SAMPLE_MS) / MINUTE_MS) * MINUTE_MS;
}

/** Whether the last turn found, `beyondMs` outside the span, bounds the tides in it. A high close by may be a twin. */
const isBound = ({ kind }: Reversal, beyondMs: number) =>
  beyondMs > (kind === 'HW' ? DOUBLE_TIDE_MS : SAMPLE_MS);

/** The water from `from` to `to`, and on to the next turn either side where there is one. */
export function stretchOf(port: Harmonics, from: number, to: number): Stretch {
  const water = waterAt(port);
  let start = Math.floor(from / SAMPLE_MS) * SAMPLE_MS;
  let heightsM = water.sampleM(start, Math.ceil((to - start) / SAMPLE_MS) + 1);
  if (isTideless(port)) return { start, heightsM, turns: [] };

  const leastM = Math.max(LEAST_TIDE_M, LEAST_SHARE_OF_SPRINGS * port.meanSpringRangeM);
  const timeOf = (i: number) => start + i * SAMPLE_MS;
  let found: Reversal[] = [];
  for (const count of REACHES) {
    const [first, last] = [found[0], found.at(-1)];
    const before = first && isBound(first, from - timeOf(first.i)) ? 0 : count;
    const after = last && isBound(last, timeOf(last.i) - to) ? 0 : count;
    if (!before && !after) break;
    heightsM = water
      .sampleM(timeOf(-before), before)
      .concat(heightsM, water.sampleM(timeOf(heightsM.length), after));
    start = timeOf(-before);
    found = reversals(heightsM, leastM);
  }
  const turns = found.map(({ i, kind }) => stepToTurn(water, timeOf(i) + toVertexMs(heightsM, i), kind));
  return { start, heightsM, turns };
}
