import { wrapBearing, type LatLon } from './sphere';

const WINDS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;
type Wind = (typeof WINDS)[number];
export const nearestWind = (deg: number): Wind => WINDS[Math.round(wrapBearing(deg) / 45) % 8] ?? 'N';

/** Zero-padded degrees and minutes. Rounds before splitting, so that minutes never read 60. */
export function degreesAndMinutes(deg: number, axis: keyof LatLon, decimals = 3) {
  const perMinute = 10 ** decimals;
  const ticks = Math.round(Math.abs(deg) * 60 * perMinute);
  const [positive, negative] = axis === 'lat' ? (['N', 'S'] as const) : (['E', 'W'] as const);
  return {
    degrees: String(Math.floor(ticks / (60 * perMinute))).padStart(axis === 'lat' ? 2 : 3, '0'),
    minutes: ((ticks % (60 * perMinute)) / perMinute).toFixed(decimals).padStart(3 + decimals, '0'),
    side: deg < 0 && ticks > 0 ? negative : positive,
  };
}

/** 48°00.000′N 000°30.000′W */
export const writePosition = (point: LatLon) =>
  (['lat', 'lon'] as const)
    .map((axis) => degreesAndMinutes(point[axis], axis))
    .map(({ degrees, minutes, side }) => `${degrees}°${minutes}′${side}`)
    .join(' ');

/** 045° */
export const writeBearing = (deg: number) => `${String(wrapBearing(Math.round(deg))).padStart(3, '0')}°`;
