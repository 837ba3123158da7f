import clamp from 'lodash/clamp';
import minBy from 'lodash/minBy';
import { brest } from '../../../assets/tides/astronomy.json';
import { HOUR_MS, MINUTE_MS } from '../units/time';
import type { Port } from './port';
import { DOUBLE_TIDE_MS, stretchOf, type Turn } from './turns';

/** Brest's semi-diurnal tide. The range is fitted to the almanac, whose own unit is 6.10 m. */
const ALMANAC_TIDE = { datumM: 0, meanSpringRangeM: 6.18, constituents: brest };

export const coefficientOf = (rangeM: number, meanSpringRangeM: number) =>
  clamp(Math.round((100 * rangeM) / meanSpringRangeM), 20, 120);

/** The low water on one side of the high at `i`. The dip in a double high water is passed over. */
function lowBeside(turns: Turn[], i: number, side: 1 | -1) {
  const twin = turns[i + 2 * side];
  const double = twin && Math.abs(twin.t - turns[i]!.t) < DOUBLE_TIDE_MS;
  return (double && turns[i + 3 * side]) || turns[i + side];
}

/** The high at `i` less the mean of its two lows. Null for a low, and for the hump in a double low water. */
export function rangeAtM(turns: Turn[], i: number): number | null {
  const [before, after] = [lowBeside(turns, i, -1), lowBeside(turns, i, 1)];
  if (turns[i]!.kind === 'LW' || !before || !after || after.t - before.t < DOUBLE_TIDE_MS) return null;
  return turns[i]!.heightM - (before.heightM + after.heightM) / 2;
}

/** The French almanac's coefficient for each of a port's high waters, which are in order. */
export function almanacCoefficients({ afterBrestMin }: Port, highs: Turn[]): number[] {
  if (afterBrestMin === null || !highs.length) return [];
  const atBrest = highs.map(({ t }) => t - afterBrestMin * MINUTE_MS);
  const { turns } = stretchOf(ALMANAC_TIDE, atBrest[0]! - 2 * HOUR_MS, atBrest.at(-1)! + 2 * HOUR_MS);
  const tides = turns.flatMap(({ t }, i) => {
    const rangeM = rangeAtM(turns, i);
    return rangeM === null ? [] : { t, rangeM };
  });
  return atBrest.map((t) =>
    coefficientOf(minBy(tides, (tide) => Math.abs(tide.t - t))!.rangeM, ALMANAC_TIDE.meanSpringRangeM),
  );
}
