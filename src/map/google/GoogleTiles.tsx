import { Platform } from 'react-native';
import { UrlTile } from 'react-native-maps';
import type { TileLayer } from '../scene';

/** Under every shape, whose z-indexes are positive. */
const GRID_Z = -100;

/** The native map takes templates, and on iOS reads each only once: so whatever changes is in the key. */
export function GoogleTiles({ layers, gridUrl }: { layers: readonly TileLayer[]; gridUrl: string | null }) {
  return (
    <>
      {!!gridUrl && <UrlTile urlTemplate={gridUrl} zIndex={GRID_Z} />}
      {layers.flatMap(({ id, source }, nth) =>
        source.templates.map(({ url, minZoom, maxZoom, flipY }) => (
          <UrlTile
            key={`${id} ${nth} ${url} ${minZoom} ${maxZoom} ${flipY}`}
            urlTemplate={url}
            zIndex={GRID_Z + 1 + nth}
            flipY={flipY}
            minimumZ={minZoom}
            // Only Android can enlarge the closest tiles.
            {...(Platform.OS === 'android' ? { maximumNativeZ: maxZoom } : { maximumZ: maxZoom })}
          />
        )),
      )}
    </>
  );
}
