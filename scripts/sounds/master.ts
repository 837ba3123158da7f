import { bandOf } from './filter';
import type { Voice } from './voices';

export const RATE_HZ = 16_000;
/** Clipping makes overtones, which at the final rate would fold back as whistles. */
const OVERSAMPLING = 4;
const FINE_HZ = OVERSAMPLING * RATE_HZ;
/** What lies outside would use up the headroom, and a phone's speaker would not play it. */
const BAND_HZ = [300, 6000] as const;
/** Measured on the oversampled sound, so that it does not clip between samples either. */
const PEAK = 0.97 * 32767;
/** The filter spreads each onset a little, and this keeps that away from the join of the loop. */
const LEAD_IN_S = 0.02;
const ROUNDS = 3;

function toPeak(samples: number[], peak: number) {
  const most = samples.reduce((largest, sample) => Math.max(largest, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peak) / most);
}

/** One cycle in 16-bit samples, as loud as its peak allows. */
export function master({ cycleS, drive, at }: Voice) {
  const raw = Array.from({ length: Math.round(cycleS * FINE_HZ) }, (_, i) => at(i / FINE_HZ - LEAD_IN_S));
  let sound = toPeak(raw, drive).map(Math.tanh);
  // Filtering raises new peaks, so they are shaved and filtered again.
  for (let round = 0; round < ROUNDS; round++) {
    const shaved = sound.map((sample) => Math.max(-Math.tanh(drive), Math.min(Math.tanh(drive), sample)));
    sound = bandOf(shaved, FINE_HZ, ...BAND_HZ);
  }
  return toPeak(sound, PEAK)
    .filter((_, i) => i % OVERSAMPLING === 0)
    .map(Math.round);
}
