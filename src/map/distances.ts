import { writeLength, writeMiles } from '../i18n/write';
import { fromUnit, NAUTICAL_MILE_M, type LengthUnit } from '../lib/units/measures';

/** Shorter distances go in metres or feet, these and longer in nautical miles. */
const MILES_FROM_M = NAUTICAL_MILE_M / 2;

/** The longest distance of 1, 2 or 5 times a power of ten, in the unit that it is written in, that fits. */
export function roundDistance(atMostM: number, unit: LengthUnit) {
  const inMiles = atMostM >= MILES_FROM_M;
  const unitM = inMiles ? NAUTICAL_MILE_M : fromUnit(1, unit);
  const power = 10 ** Math.floor(Math.log10(atMostM / unitM));
  const metres = ([5, 2].find((digit) => digit * power * unitM <= atMostM) ?? 1) * power * unitM;
  const decimals = Math.max(0, -Math.round(Math.log10(power)));
  const write = (times: number) =>
    inMiles ? writeMiles(times * metres, decimals) : writeLength(times * metres, unit, decimals);
  return { metres, write };
}
