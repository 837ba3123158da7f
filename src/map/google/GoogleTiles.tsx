import { useDeferredValue } from 'react';
import { Platform } from 'react-native';
import { UrlTile, type MapUrlTileProps } from 'react-native-maps';
import type { TileLayer } from '../scene';

/** Under every shape, whose z-indexes are positive. */
const GRID_Z = -100;

/** iOS loses a z-index that reaches it before the template, and props come in any order: so it changes once more. */
function Tiles({ zIndex, ...props }: MapUrlTileProps & { zIndex: number }) {
  return <UrlTile {...props} zIndex={useDeferredValue(zIndex, zIndex - 1)} />;
}

/** The native map takes templates, and on iOS reads each only once: so whatever changes is in the key. */
export function GoogleTiles({ layers, gridUrl }: { layers: readonly TileLayer[]; gridUrl: string | null }) {
  return (
    <>
      {!!gridUrl && <Tiles urlTemplate={gridUrl} zIndex={GRID_Z} />}
      {layers.flatMap(({ id, source }, nth) =>
        source.templates.map(({ url, minZoom, maxZoom, flipY }) => (
          <Tiles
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
