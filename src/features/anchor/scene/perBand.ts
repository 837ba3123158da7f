import { runsOf } from '../../../lib/trail/runs';
import type { Crumb, Trail } from '../../../lib/trail/trail';

/** Makes something of each band's runs, oldest first, and only again when that band has changed. */
export function perBand<Made>(make: (runs: Crumb[][], age: number) => Made) {
  const made = new WeakMap<readonly Crumb[], Made>();
  return (bands: Trail['bands']): Made[] =>
    bands
      .flatMap((band, age) => {
        if (!band.length) return [];
        const older = bands
          .slice(age + 1)
          .find((next) => next.length)
          ?.at(-1);
        if (!made.has(band)) made.set(band, make(runsOf(band, older), age));
        return [made.get(band) as Made];
      })
      .reverse();
}
