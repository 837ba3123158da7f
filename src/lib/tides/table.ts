import { almanacCoefficients, coefficientOf, rangeAtM } from './coefficient';
import { SAMPLE_MS } from './height';
import type { Port } from './port';
import { stretchOf, type Level, type Stretch, type Turn } from './turns';

export type Span = { from: number; to: number };
export type TableRow = Turn & {
  coefficient: number | null;
  almanacCoefficient: number | null;
  /** Where the water stays level for so long that the time of the turn means little. */
  stand: Span | null;
};
export type TideTable = { rows: TableRow[]; curve: Level[] };

/** The water stands while it is within this share of the range from its turn. */
const STAND_DEPTH = 0.06;
/** A plain sine spends 16% of its period there. */
const STAND_SHARE_OF_PERIOD = 0.21;
const LEAST_RANGE_FOR_STAND_M = 0.5;

function standAt({ start, heightsM, turns }: Stretch, i: number): Span | null {
  const [before, turn, after] = [turns[i - 1], turns[i]!, turns[i + 1]];
  if (!before || !after) return null;
  const rangeM = Math.min(Math.abs(turn.heightM - before.heightM), Math.abs(turn.heightM - after.heightM));
  if (rangeM < LEAST_RANGE_FOR_STAND_M) return null;
  const edge = (side: 1 | -1) => {
    let at = Math.round((turn.t - start) / SAMPLE_MS);
    while (Math.abs(heightsM[at + side]! - turn.heightM) <= STAND_DEPTH * rangeM) at += side;
    return start + at * SAMPLE_MS;
  };
  const [from, to] = [edge(-1), edge(1)];
  return to - from >= STAND_SHARE_OF_PERIOD * (after.t - before.t) ? { from, to } : null;
}

/** High and low waters from `from` up to `to`, and a curve that runs through them. */
export function tideTable(port: Port, { from, to }: Span): TideTable {
  const stretch = stretchOf(port, from, to);
  const { start, heightsM, turns } = stretch;
  const within = turns.filter(({ t }) => t >= from && t < to);
  const highs = within.filter(({ kind }) => kind === 'HW');
  const almanac = almanacCoefficients(port, highs);
  const rows = within.map((turn) => {
    const i = turns.indexOf(turn);
    const rangeM = rangeAtM(turns, i);
    return {
      ...turn,
      coefficient: rangeM === null ? null : coefficientOf(rangeM, port.meanSpringRangeM),
      almanacCoefficient: almanac[highs.indexOf(turn)] ?? null,
      stand: standAt(stretch, i),
    };
  });

  const curve: Level[] = [];
  let next = 0;
  for (let t = Math.ceil(from / SAMPLE_MS) * SAMPLE_MS; t <= to; t += SAMPLE_MS) {
    for (; next < within.length && within[next]!.t <= t; next++)
      if (within[next]!.t < t) curve.push(within[next]!);
    curve.push({ t, heightM: heightsM[(t - start) / SAMPLE_MS]! });
  }
  return { rows, curve };
}
