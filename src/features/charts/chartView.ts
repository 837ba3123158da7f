import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import type { LatLon } from '../../lib/geo/sphere';
import type { Camera } from '../../map/scene';

/** What the Chart tab shows in place of following the boat. */
type Subject = { kind: 'track' | 'area'; id: string };

/** `showings` counts each time a subject is chosen. `camera` is where the Chart tab last looked. */
export const useChartView = create<{ subject: Subject | null; showings: number; camera: Camera | null }>(
  () => ({
    subject: null,
    showings: 0,
    camera: null,
  }),
);

export const showSubject = (subject: Subject | null) =>
  useChartView.setState(({ showings }) => ({ subject, showings: showings + 1 }));

export function useShowOnChart() {
  const navigation = useNavigation();
  return (subject: Subject) => {
    showSubject(subject);
    navigation.navigate('ChartTab', { screen: 'Chart', pop: true });
  };
}

export const BOAT_ZOOM = 14;

/** Where a preview or a download starts: the chart as it was left, or else the boat. */
export const cameraOr = (boat: LatLon | null): Camera | null =>
  useChartView.getState().camera ?? (boat && { lat: boat.lat, lon: boat.lon, zoom: BOAT_ZOOM });
