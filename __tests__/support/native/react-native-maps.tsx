import { createElement, useEffect, useImperativeHandle, useState } from 'react';
import { phone } from '../phone';

// Each part is a host element of its own name with the props that it was given, so that tests can read what Google is
// handed. The map draws nothing, and says that it has loaded only when a test fires `mapLoaded` at it.

/** How many maps were ever mounted, and where the latest one looks. */
export const googleView = () => (phone.googleView ??= { mounts: 0, camera: null });

export const PROVIDER_GOOGLE = 'google';
export const [Circle, Marker, Polygon, Polyline] = ['Circle', 'Marker', 'Polygon', 'Polyline'];

/** iOS makes its layer on getting the template, which may be after the first z-index. */
export function UrlTile({ zIndex, ...props }) {
  const [first] = useState(zIndex);
  return createElement('UrlTile', { ...props, zIndex: phone.os === 'ios' && zIndex === first ? 0 : zIndex });
}

export default function MapView({ ref, ...props }) {
  const { initialCamera, onRegionChangeComplete } = props;
  useEffect(() => {
    Object.assign(googleView(), { mounts: googleView().mounts + 1, camera: initialCamera });
  }, [initialCamera]);
  function setCamera(camera) {
    googleView().camera = camera;
    onRegionChangeComplete({}, { isGesture: false });
  }
  useImperativeHandle(ref, () => ({
    setCamera,
    animateCamera: setCamera,
    getCamera: async () => googleView().camera,
  }));
  return createElement('MapView', props);
}
