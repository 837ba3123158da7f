export type LatLon = { lat: number; lon: number };
/** Metres east and north of some origin. */
export type Offset = { eastM: number; northM: number };

export const EARTH_RADIUS_M = 6_371_000;
export const RAD = Math.PI / 180;

/** Into [0, 360). */
export const wrapBearing = (deg: number) => ((deg % 360) + 360) % 360;
/** Into [-180, 180): a longitude, or the short way round from one bearing to another. */
export const wrapSigned = (deg: number) => wrapBearing(deg + 180) - 180;

/** Haversine. */
export function metresBetween(a: LatLon, b: LatLon): number {
  const h =
    Math.sin(((b.lat - a.lat) * RAD) / 2) ** 2 +
    Math.cos(a.lat * RAD) * Math.cos(b.lat * RAD) * Math.sin(((b.lon - a.lon) * RAD) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, h)));
}

/** The great circle's true bearing as it leaves `from`. */
export function bearingTo(from: LatLon, to: LatLon): number {
  const [fromLat, toLat, dLon] = [from.lat * RAD, to.lat * RAD, (to.lon - from.lon) * RAD];
  const east = Math.sin(dLon) * Math.cos(toLat);
  const north = Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(dLon);
  return wrapBearing(Math.atan2(east, north) / RAD);
}

export function pointAt(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const [lat, bearing, arc] = [from.lat * RAD, bearingDeg * RAD, distanceM / EARTH_RADIUS_M];
  const sinLat = Math.sin(lat) * Math.cos(arc) + Math.cos(lat) * Math.sin(arc) * Math.cos(bearing);
  const dLon = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(lat),
    Math.cos(arc) - Math.sin(lat) * sinLat,
  );
  return { lat: Math.asin(sinLat) / RAD, lon: wrapSigned(from.lon + dLon / RAD) };
}

/** Azimuthal equidistant, so it holds across 180° and near the poles. */
export function offsetFrom(origin: LatLon, point: LatLon): Offset {
  const [distanceM, bearing] = [metresBetween(origin, point), bearingTo(origin, point) * RAD];
  return { eastM: distanceM * Math.sin(bearing), northM: distanceM * Math.cos(bearing) };
}

export const bearingOfOffset = ({ eastM, northM }: Offset) => wrapBearing(Math.atan2(eastM, northM) / RAD);

export const offsetBy = (origin: LatLon, offset: Offset): LatLon =>
  pointAt(origin, bearingOfOffset(offset), Math.hypot(offset.eastM, offset.northM));
