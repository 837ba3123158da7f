import type { LatLng } from 'react-native-maps';
import type { LatLon } from '../../lib/geo/sphere';

export const toLatLng = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
export const fromLatLng = ({ latitude, longitude }: LatLng): LatLon => ({ lat: latitude, lon: longitude });
