import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Camera } from 'react-native-maps';
import { toWorld } from '../../lib/tiles/mercator';
import type { LengthUnit } from '../../lib/units/measures';
import { GLIDE_MS, type GoogleMount, type RendererProps } from '../renderer';
import { ringsOf } from '../rings';
import { cameraOf, metresPerDpOf, perDpAt, zoomOf, type Viewpoint } from '../viewpoint';
import { fromLatLng, toLatLng } from './coordinates';
import { GoogleMarker } from './GoogleMarker';
import { GoogleRing } from './GoogleRing';
import { GoogleCircle, GoogleLine, GoogleWedge } from './GoogleShapes';
import { GoogleTiles } from './GoogleTiles';

function googleCamera(view: Viewpoint): Camera {
  const camera = cameraOf(view);
  return { center: toLatLng(camera), zoom: camera.zoom, heading: 0, pitch: 0 };
}

/** The scene on Google's map. The overview and the labels of the scene's own circles are left to our plot. */
export function GoogleChart({
  ref,
  scene,
  view,
  size,
  unit,
  mount,
  onView,
  onTaken,
  ...events
}: RendererProps & { mount: GoogleMount; unit: LengthUnit }) {
  const map = useRef<MapView>(null);
  // On iOS a change of `initialCamera` moves the map.
  const [opening] = useState(() => googleCamera(view));
  useImperativeHandle(ref, () => ({
    goTo: (target, glide) =>
      glide
        ? map.current?.animateCamera(googleCamera(target), { duration: GLIDE_MS })
        : map.current?.setCamera(googleCamera(target)),
  }));

  // A region has no zoom, and its middle is not the camera's.
  async function reportRest() {
    const camera = await map.current?.getCamera().catch(() => null);
    if (camera)
      onView({ ...toWorld(fromLatLng(camera.center)), perDp: perDpAt(camera.zoom ?? zoomOf(view)) }, true);
  }

  // To the nearest doubling, since each change of a shape rebuilds all its points.
  const metresPerDp = 2 ** Math.round(Math.log2(metresPerDpOf(view)));
  const rings = scene.rings ? ringsOf(scene.rings.centre, scene.circles ?? [], view, size, unit) : [];
  return (
    <MapView
      ref={map}
      testID="google-map"
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      mapType={scene.satellite ? 'satellite' : 'none'}
      initialCamera={opening}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsCompass={false}
      onMapLoaded={mount.onLoaded}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onTaken()}
      onRegionChangeComplete={() => mount.loaded && void reportRest()}
      onLongPress={({ nativeEvent }) => events.onLongPress(fromLatLng(nativeEvent.coordinate))}
    >
      <GoogleTiles layers={scene.tiles ?? []} gridUrl={scene.satellite ? null : mount.gridUrl} />
      {scene.wedges?.map((wedge) => (
        <GoogleWedge key={wedge.id} wedge={wedge} metresPerDp={metresPerDp} />
      ))}
      {rings.map((ring) => (
        <GoogleRing key={ring.id} ring={ring} metresPerDp={metresPerDp} />
      ))}
      {scene.circles?.map((circle) => (
        <GoogleCircle key={circle.id} circle={circle} metresPerDp={metresPerDp} />
      ))}
      {scene.lines?.map((line, nth) => (
        <GoogleLine key={line.id} line={line} nth={nth} metresPerDp={metresPerDp} />
      ))}
      {scene.markers?.map((marker, nth) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          nth={nth}
          onTaken={onTaken}
          onDragEnd={events.onMarkerDragEnd}
        />
      ))}
    </MapView>
  );
}
