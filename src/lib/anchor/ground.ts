import pick from 'lodash/pick';
import { bearingTo, wrapBearing, type LatLon } from '../geo/sphere';

export const LONGEST_FIELD_M = 500;
/** With much less, GPS wander alone rings on most nights. */
export const USUAL_MARGIN_M = 15;

export type Tackle = { rodeM: number; depthM: number; bowHeightM: number; lengthM: number; marginM: number };
/** Water to keep out of: clockwise between two bearings from the anchor, and beyond `fromM`. */
export type NoGoSector = { fromDeg: number; toDeg: number; fromM: number };
/** All that the skipper has told the watch. */
export type Ground = Tackle & { anchorLat: number; anchorLon: number; sector?: NoGoSector | null };

export const anchorOf = (ground: Pick<Ground, 'anchorLat' | 'anchorLon'>): LatLon => ({
  lat: ground.anchorLat,
  lon: ground.anchorLon,
});

export const tackleOf = (tackle: Tackle): Tackle =>
  pick(tackle, 'rodeM', 'depthM', 'bowHeightM', 'lengthM', 'marginM');

/** Without whatever else the session or form holds. */
export const groundOf = (ground: Ground): Ground => ({
  ...markAt(anchorOf(ground)),
  ...tackleOf(ground),
  sector: ground.sector ?? null,
});

type Rode = Pick<Tackle, 'rodeM' | 'depthM' | 'bowHeightM'>;

/** The micrometre keeps 5.2 + 1.1 from passing as less than 6.3. */
export const rodeReachesBottom = ({ rodeM, depthM, bowHeightM }: Rode) => rodeM - depthM - bowHeightM > 1e-6;

/** How far the bow lies from the anchor with the rode bar-taut. */
export const rodeReachM = ({ rodeM, depthM, bowHeightM }: Rode) =>
  Math.sqrt(rodeM ** 2 - (depthM + bowHeightM) ** 2);

export const swingRadiusM = (tackle: Tackle) => rodeReachM(tackle) + tackle.lengthM + tackle.marginM;

export function inNoGoSector(ground: Ground, boat: LatLon, distanceM: number): boolean {
  const { sector } = ground;
  if (!sector || distanceM < sector.fromM) return false;
  const fromEdgeDeg = wrapBearing(bearingTo(anchorOf(ground), boat) - sector.fromDeg);
  return fromEdgeDeg <= wrapBearing(sector.toDeg - sector.fromDeg);
}

export const markAt = ({ lat, lon }: LatLon) => ({ anchorLat: lat, anchorLon: lon });

/** From a phone amidships to the anchor, with the rode stretched out. */
export const lyingOffM = (tackle: Tackle) => rodeReachM(tackle) + tackle.lengthM / 2;
