import { Marker as MapMarker } from 'react-native-maps';
import { pointAt } from '../../lib/geo/sphere';
import { PALETTES } from '../../theme/palettes';
import { Text } from '../../ui/Text';
import type { Circle } from '../scene';
import { toLatLng } from './coordinates';
import { GoogleCircle } from './GoogleShapes';

const LABEL_BEARING_DEG = 45;
const MIDDLE = { x: 0.5, y: 0.5 };
/** Imagery of the sea is dark. */
const OVER_IMAGERY = { color: PALETTES.dark.text, backgroundColor: PALETTES.dark.scrim };

/** A range ring. Its label is drawn once and not tracked, so new words make a new marker. */
export function GoogleRing({ ring, metresPerDp }: { ring: Circle; metresPerDp: number }) {
  return (
    <>
      <GoogleCircle circle={ring} metresPerDp={metresPerDp} />
      <MapMarker
        key={ring.label}
        coordinate={toLatLng(pointAt(ring.centre, LABEL_BEARING_DEG, ring.radiusM))}
        anchor={MIDDLE}
        tappable={false}
        tracksViewChanges={false}
      >
        <Text kind="tab" style={OVER_IMAGERY}>
          {ring.label}
        </Text>
      </MapMarker>
    </>
  );
}
