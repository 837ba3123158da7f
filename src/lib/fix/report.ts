import { KNOT_MS } from '../units/measures';
import type { Report } from './fix';

/** Below this a receiver's course is noise. */
const LEAST_SPEED_FOR_COURSE_KN = 0.5;

/** As phones and browsers give them: speed in m/s, and a negative number or NaN for "unknown". */
type Coordinates = {
  latitude: number;
  longitude: number;
  accuracy: number | null;
  speed: number | null;
  heading: number | null;
};

const known = (value: number | null) => (value !== null && value >= 0 ? value : null);

export function reportOf(timeMs: number, coords: Coordinates): Report {
  const speedMs = known(coords.speed);
  const sogKn = speedMs === null ? null : speedMs / KNOT_MS;
  return {
    t: Math.round(timeMs),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    sogKn,
    cogDeg: sogKn !== null && sogKn >= LEAST_SPEED_FOR_COURSE_KN ? known(coords.heading) : null,
  };
}
