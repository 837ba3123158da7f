import sortedIndexBy from 'lodash/sortedIndexBy';
import { MINUTE_MS } from '../units/time';
import { waterAt } from './height';
import type { Harmonics } from './port';
import type { Level } from './turns';

export function tideAt(port: Harmonics, t: number) {
  const { heightM } = waterAt(port);
  return { heightM: heightM(t), rising: heightM(t + MINUTE_MS) > heightM(t) };
}

/** Reads a curve between its points, with no tide worked out. */
export function heightOnCurveM(curve: Level[], t: number) {
  const i = Math.max(1, sortedIndexBy<{ t: number }>(curve, { t }, 't'));
  const [before, after] = [curve[i - 1]!, curve[i]];
  if (!after) return before.heightM;
  return before.heightM + ((after.heightM - before.heightM) * (t - before.t)) / (after.t - before.t);
}
