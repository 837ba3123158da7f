import { useMemo } from 'react';
import { cellsIn, levelOf, type Cell } from './cells';
import type { Scene, TileLayer } from './scene';
import { usePictures } from './usePictures';
import type { Size, Viewpoint } from './viewpoint';

const NO_LAYERS: readonly TileLayer[] = [];

export type Backdrop = ReturnType<typeof useBackdrop>;

/** What lies under the scene, on the chart and `marginDp` round it, and what the legend must say about it. */
export function useBackdrop(
  base: Pick<Scene, 'tiles' | 'overview'>,
  view: Viewpoint,
  size: Size,
  marginDp: number,
) {
  const layers = base.tiles ?? NO_LAYERS;
  // An enlarged overview would put the coast further out than a swinging circle is wide.
  const overview = base.overview && levelOf(view) <= base.overview.maxZoom ? base.overview : undefined;
  const cells = useMemo(
    () => cellsIn(view, { width: size.width + 2 * marginDp, height: size.height + 2 * marginDp }),
    [view, size, marginDp],
  );
  const pictures = usePictures(layers, cells);

  return useMemo(() => {
    const isMissing = (cell: Cell) => !overview && layers.every((layer) => pictures(layer, cell) === null);
    const inSight = cellsIn(view, size);
    const shown = layers.filter((layer) => inSight.some((cell) => pictures(layer, cell)));
    return {
      layers,
      overview,
      cells,
      pictures,
      isMissing,
      hasPictures: shown.length > 0,
      someMissing: inSight.some(isMissing),
      allMissing: inSight.every(isMissing),
      credits: [...(overview ? [overview] : []), ...shown].map(({ credit }) => credit),
    };
  }, [layers, overview, cells, pictures, view, size]);
}
