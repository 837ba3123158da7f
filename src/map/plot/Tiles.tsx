import { memo, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { t } from '../../i18n';
import { TILE_DP } from '../../lib/tiles/mercator';
import type { TileId } from '../../lib/tiles/tileSource';
import { Text } from '../../ui/Text';
import { levelOf, type Cell, type Picture } from '../cells';
import { useChartInks } from '../inks';
import type { Overview, TileLayer } from '../scene';
import type { Backdrop } from '../useBackdrop';
import type { Size, Viewpoint } from '../viewpoint';
import { TilePicture } from './TilePicture';

type Patch = Picture & { layer: TileLayer; cell: Cell };

/** Long enough for stored images to be decoded. */
const LINGER_MS = 350;

/** Edges fall on whole dp, so that no seam shows between neighbours. */
function boxOf({ z, column, y }: Cell, view: Viewpoint, sheet: Size) {
  const across = (edge: number) => Math.round((edge / 2 ** z - view.x) / view.perDp + sheet.width / 2);
  const down = (edge: number) => Math.round((edge / 2 ** z - view.y) / view.perDp + sheet.height / 2);
  return {
    left: across(column),
    top: down(y),
    width: across(column + 1) - across(column),
    height: down(y + 1) - down(y),
  };
}

/** Stretches a picture so that the cell's share of it fills the box. */
function stretch({ tile, cell }: Patch, { width, height }: Size) {
  const times = 2 ** (cell.z - tile.z);
  const shift = (nth: number, dp: number) => (times / 2 - nth) * dp - TILE_DP / 2;
  return {
    transform: [
      { translateX: shift(cell.x - tile.x * times, width) },
      { translateY: shift(cell.y - tile.y * times, height) },
      { scaleX: (times * width) / TILE_DP },
      { scaleY: (times * height) / TILE_DP },
    ],
  };
}

const OverviewTile = memo(function OverviewTile({ overview, z, x, y }: TileId & { overview: Overview }) {
  const inks = useChartInks();
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${TILE_DP} ${TILE_DP}`} preserveAspectRatio="none">
      {overview.shapesFor({ z, x, y }).map(({ fill, path }, nth) => (
        <Path key={nth} d={path} fill={inks[fill]} />
      ))}
    </Svg>
  );
});

/** The pictures of the level that the view has just left stay under the new ones while those load. */
function useLingering(patches: Patch[], level: number, answered: boolean) {
  const [settled, setSettled] = useState({ patches, level });
  if (settled.level === level && settled.patches !== patches) setSettled({ patches, level });
  useEffect(() => {
    if (!answered || settled.level === level) return;
    const timer = setTimeout(() => setSettled({ patches, level }), LINGER_MS);
    return () => clearTimeout(timer);
  }, [answered, settled.level, patches, level]);
  return settled.level !== level && Math.abs(settled.level - level) <= 2 ? settled.patches : [];
}

type Props = { backdrop: Backdrop; view: Viewpoint; sheet: Size };

/** The overview and the tile layers. Where there is neither, the grid shows through. */
export const Tiles = memo(function Tiles({ backdrop, view, sheet }: Props) {
  const { cells, layers, overview, pictures, isMissing, allMissing } = backdrop;
  const { paper } = useChartInks();
  const patches = useMemo(
    () =>
      layers.flatMap((layer) =>
        cells.flatMap((cell) => {
          const picture = pictures(layer, cell);
          return picture ? [{ ...picture, layer, cell }] : [];
        }),
      ),
    [layers, cells, pictures],
  );
  const answered = layers.every((layer) => cells.every((cell) => pictures(layer, cell) !== undefined));
  const shown = [...useLingering(patches, levelOf(view), answered), ...patches];
  const covered = new Set(overview ? cells : shown.map(({ cell }) => cell));
  const placeOf = (cell: Cell) => [styles.cell, boxOf(cell, view, sheet)];

  return (
    <>
      {[...covered].map((cell) => (
        <View key={cell.key} style={[placeOf(cell), { backgroundColor: paper }]}>
          {overview && cell.z === levelOf(view) && (
            <OverviewTile overview={overview} z={cell.z} x={cell.x} y={cell.y} />
          )}
        </View>
      ))}
      {shown
        .filter(({ url }) => url)
        .map((patch) => (
          <View
            key={`${patch.layer.id} ${patch.cell.key}`}
            testID={`tile-${patch.layer.id}-${patch.cell.key}`}
            style={placeOf(patch.cell)}
          >
            <View style={[styles.picture, stretch(patch, boxOf(patch.cell, view, sheet))]}>
              <TilePicture url={patch.url} photo={patch.layer.photo} />
            </View>
          </View>
        ))}
      {/* With no tile in sight the legend says it once, and the trail has the grid to itself. */}
      {!allMissing &&
        cells.filter(isMissing).map((cell) => (
          <View key={cell.key} style={[placeOf(cell), styles.missing]}>
            <Text kind="hint" allowFontScaling={false}>
              {t('map.notDownloaded')}
            </Text>
          </View>
        ))}
    </>
  );
});

const styles = StyleSheet.create({
  cell: { position: 'absolute', overflow: 'hidden' },
  picture: { position: 'absolute', left: 0, top: 0, width: TILE_DP, height: TILE_DP },
  missing: { alignItems: 'center', justifyContent: 'center', paddingBottom: TILE_DP / 4 },
});
