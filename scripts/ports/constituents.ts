import type { Station } from '@neaps/tide-database';
import { wrapBearing } from '../../src/lib/geo/sphere';
import type { Constituent } from '../../src/lib/tides/port';
import { sourceOf } from './datums';

/** Degrees to add where a source defines an argument otherwise than the predictor; null where no shift reconciles them. */
type Shifts = Record<string, number | null>;
const NOAA: Shifts = { M3: 180, M1: null };
const TICON: Shifts = {
  M3: 180,
  T3: 180,
  S3: 180,
  SGM: 180,
  R3: 90,
  '2MK5': 90,
  '2MO5': -90,
  '3N2': null,
  '3L2': null,
};
/** The database's German phases already follow the predictor. */
const SHIFTS: Record<string, Shifts> = { 'co-ops': NOAA, wsv: {} };
const LEAST_AMPLITUDE_M = 0.0005;

export function constituentsOf(station: Station): Constituent[] {
  const shifts = SHIFTS[sourceOf(station)] ?? TICON;
  return station.harmonic_constituents
    .filter(({ name, amplitude }) => shifts[name] !== null && amplitude >= LEAST_AMPLITUDE_M)
    .map(({ name, amplitude, phase }) => ({
      name,
      ampM: amplitude,
      phaseDeg: wrapBearing(phase + (shifts[name] ?? 0)),
    }));
}

/** Twice M2 + S2; or twice K1 + O1 where the tide is mainly diurnal and its greatest ranges come from those. */
export function meanSpringRangeM(constituents: Constituent[]) {
  const ampM = (wanted: string) => constituents.find(({ name }) => name === wanted)?.ampM ?? 0;
  return 2 * Math.max(ampM('M2') + ampM('S2'), ampM('K1') + ampM('O1'));
}
