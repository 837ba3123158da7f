import minBy from 'lodash/minBy';
import { metresBetween, type LatLon } from '../geo/sphere';

export const nearestTo = <Place extends LatLon>(at: LatLon, places: Place[]) =>
  minBy(places, (place) => metresBetween(at, place));
