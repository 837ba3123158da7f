import clamp from 'lodash/clamp';
import { bearingTo, metresBetween, pointAt, wrapBearing, type LatLon } from '../geo/sphere';
import type { NoGoSector } from './ground';

export const SECTOR_HANDLES = ['fromDeg', 'toDeg', 'fromM'] as const;
type SectorHandle = (typeof SECTOR_HANDLES)[number];

const FIRST_WIDTH_DEG = 70;
/** Narrower than this, a boat could cross it between two fixes. */
const LEAST_WIDTH_DEG = 10;

/** On the far side from the boat, so that switching it on never rings. */
export function firstSector(anchor: LatLon, boat: LatLon | null, radiusM: number): NoGoSector {
  const middleDeg = boat ? bearingTo(anchor, boat) + 180 : 0;
  return {
    fromDeg: wrapBearing(middleDeg - FIRST_WIDTH_DEG / 2),
    toDeg: wrapBearing(middleDeg + FIRST_WIDTH_DEG / 2),
    fromM: radiusM / 2,
  };
}

export function handlePosition(
  anchor: LatLon,
  sector: NoGoSector,
  radiusM: number,
  handle: SectorHandle,
): LatLon {
  if (handle !== 'fromM') return pointAt(anchor, sector[handle], radiusM);
  return pointAt(anchor, sector.fromDeg + wrapBearing(sector.toDeg - sector.fromDeg) / 2, sector.fromM);
}

/** The sector always keeps some width and depth inside the circle, or it would be one that can never ring. */
export function fitSector(sector: NoGoSector, radiusM: number): NoGoSector {
  const widthDeg = Math.max(LEAST_WIDTH_DEG, wrapBearing(sector.toDeg - sector.fromDeg));
  return {
    ...sector,
    toDeg: wrapBearing(sector.fromDeg + widthDeg),
    fromM: clamp(sector.fromM, 0, 0.9 * radiusM),
  };
}

export const withHandleAt = (
  anchor: LatLon,
  sector: NoGoSector,
  handle: SectorHandle,
  at: LatLon,
): NoGoSector => ({
  ...sector,
  [handle]: handle === 'fromM' ? metresBetween(anchor, at) : bearingTo(anchor, at),
});
