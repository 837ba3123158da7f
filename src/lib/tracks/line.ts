import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import simplify from 'simplify-js';
import { LOST_MS, type Fix } from '../fix/fix';
import { unbrokenRuns } from '../fix/runs';
import { EARTH_RADIUS_M, metresBetween, RAD, wrapSigned, type LatLon } from '../geo/sphere';

const FINEST_M = 3;
const COARSENING = 1.5;
export const MOST_LINE_POINTS = 3000;
export const MOST_RUNS = 100;
/** About 0.1 m. */
const DECIMALS = 6;

type Run = readonly LatLon[];

/** A track as it is drawn: a run between each two outages, and of bounded size however long the track. */
export type TrackLine = { runs: readonly Run[]; toleranceM: number; lastT: number | null };
export const NO_LINE: TrackLine = { runs: [], toleranceM: FINEST_M, lastT: null };

function thin(run: Run, toleranceM: number): Run {
  let eastDeg = 0;
  // Longitude is summed step by step, so that 180° is no edge.
  const laidOut = run.map((point, i) => {
    eastDeg += wrapSigned(point.lon - (run[i - 1] ?? point).lon) * Math.cos(point.lat * RAD);
    return { x: eastDeg, y: point.lat, point };
  });
  const kept = simplify(laidOut, toleranceM / EARTH_RADIUS_M / RAD, true) as typeof laidOut;
  return kept.map(({ point }) => point);
}

/** Joins each run to the one before it, where `joins` says so. */
function joined(runs: readonly Run[], joins: (index: number) => boolean): Run[] {
  const groups: Run[][] = [];
  runs.forEach((run, i) => (i > 0 && joins(i) ? groups.at(-1)?.push(run) : groups.push([run])));
  return groups.map((group) => (group.length === 1 ? (group[0] as Run) : group.flat()));
}

function withWidestGapsOnly(runs: readonly Run[]) {
  if (runs.length <= MOST_RUNS) return runs;
  const gapBefore = (i: number) => metresBetween(runs[i - 1]?.at(-1) as LatLon, runs[i]?.[0] as LatLon);
  const narrowestFirst = sortBy([...runs.keys()].slice(1), gapBefore);
  const bridged = new Set(narrowestFirst.slice(0, runs.length - MOST_RUNS));
  return joined(runs, (i) => bridged.has(i));
}

function withinBudget(line: TrackLine): TrackLine {
  if (sumBy(line.runs, 'length') <= MOST_LINE_POINTS) return line;
  const toleranceM = line.toleranceM * COARSENING;
  return withinBudget({ ...line, toleranceM, runs: line.runs.map((run) => thin(run, toleranceM)) });
}

/** Adds later fixes. Runs that they do not touch keep their identity, unless the whole line is coarsened. */
export function extendLine(line: TrackLine, fixes: readonly Fix[]): TrackLine {
  const [first, last] = [fixes[0], fixes.at(-1)];
  if (!first || !last) return line;
  const added = unbrokenRuns(fixes).map((run) =>
    thin(run, line.toleranceM).map(({ lat, lon }) => ({
      lat: round(lat, DECIMALS),
      lon: round(lon, DECIMALS),
    })),
  );
  const carriesOn = line.lastT !== null && first.t - line.lastT <= LOST_MS;
  const runs = joined([...line.runs, ...added], (i) => carriesOn && i === line.runs.length);
  return withinBudget({ ...line, runs: withWidestGapsOnly(runs), lastT: last.t });
}

/** The runs of fixes that the line does not hold yet, starting from its end unless an outage lies between. */
export function runsAfter(line: TrackLine, fixes: readonly Fix[]): Run[] {
  const [end, first] = [line.runs.at(-1)?.at(-1), fixes[0]];
  const bridge = end && first && line.lastT !== null ? [{ ...first, ...end, t: line.lastT }] : [];
  return unbrokenRuns([...bridge, ...fixes]);
}
