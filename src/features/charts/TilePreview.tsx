import { useMemo } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import type { Layer } from '../../lib/tiles/layers';
import { middleOf, sourceOver, type PlacedTile } from '../../lib/tiles/placedTiles';
import { Chart } from '../../map/Chart';
import { useUnits } from '../../store/settings';
import { useCardSurface } from '../../ui/Card';
import { useOverview } from './useOverview';

const HEIGHT_DP = 200;

/** Tiles of one zoom that are not stored yet, in their places on the bundled overview. */
export function TilePreview({ layer, tiles }: { layer: Layer; tiles: readonly PlacedTile[] }) {
  const overview = useOverview(false);
  const { scene, framing } = useMemo(() => {
    const source = sourceOver(tiles);
    const follow = middleOf(tiles);
    return {
      scene: { overview, tiles: [{ id: 'preview', source, credit: '', photo: layer === 'satellite' }] },
      framing: { key: JSON.stringify(follow), follow, zoom: source.minZoom },
    };
  }, [overview, layer, tiles]);
  return (
    <View
      role="img"
      aria-label={t('charts.preview')}
      style={[useCardSurface(), { height: HEIGHT_DP, overflow: 'hidden' }]}
    >
      <Chart still scene={scene} framing={framing} unit={useUnits().length} />
    </View>
  );
}
