import { memo, useState } from 'react';
import { Platform } from 'react-native';
import { Marker as MapMarker } from 'react-native-maps';
import type { RendererProps } from '../renderer';
import type { Marker } from '../scene';
import { MARKER_INKS, symbolOf } from '../symbols';
import { fromLatLng, toLatLng } from './coordinates';
import { MARKER_IMAGES } from './markerImages';

const MIDDLE = { x: 0.5, y: 0.5 };

type Props = {
  marker: Marker;
  nth: number;
  onTaken: () => void;
  onDragEnd: RendererProps['onMarkerDragEnd'];
};

/** An image, because a marker made of views is redrawn without pause. */
export const GoogleMarker = memo(function GoogleMarker({ marker, nth, onTaken, onDragEnd }: Props) {
  // The native marker stays where it was dropped, so it is made afresh: the scene says where it belongs.
  const [drops, setDrops] = useState(0);
  const image = MARKER_IMAGES[symbolOf(marker)][MARKER_INKS.find((ink) => ink === marker.ink) ?? 'quiet'];
  return (
    <MapMarker
      key={drops}
      identifier={marker.id}
      accessibilityLabel={marker.name}
      coordinate={toLatLng(marker.at)}
      // Android ignores `icon`, and iOS turns `image` into a view.
      {...(Platform.OS === 'android' ? { image } : { icon: image })}
      anchor={MIDDLE}
      flat
      rotation={marker.headingDeg ?? 0}
      opacity={marker.opacity ?? 1}
      zIndex={nth}
      tracksViewChanges={false}
      tappable={!!marker.draggable}
      draggable={!!marker.draggable}
      onDragStart={onTaken}
      onDragEnd={({ nativeEvent }) => {
        onDragEnd(marker.id, fromLatLng(nativeEvent.coordinate));
        setDrops(drops + 1);
      }}
    />
  );
});
