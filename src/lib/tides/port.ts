import type { LatLon } from '../geo/sphere';

export type Country = 'FR' | 'GB' | 'IE' | 'ES' | 'PT' | 'DE' | 'US';

/** The phase is the lag behind the equilibrium tide at Greenwich. */
export type Constituent = { name: string; ampM: number; phaseDeg: number };

/** Enough of a port to list it. `state` is a US postal code. */
export type PortListing = LatLon & { id: string; name: string; country: Country; state: string | null };

export type Port = PortListing & {
  tz: string;
  /** Mean level above the datum. */
  datumM: number;
  datum: 'chart' | 'MLLW' | 'estimatedLAT' | 'estimatedMSL';
  meanSpringRangeM: number;
  /** How long after Brest the same tide arrives; null where the French almanac does not apply. */
  afterBrestMin: number | null;
  credit: string;
  constituents: Constituent[];
};

/** What a prediction needs. */
export type Harmonics = Pick<Port, 'datumM' | 'meanSpringRangeM' | 'constituents'>;
