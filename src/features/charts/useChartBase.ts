import { useMemo } from 'react';
import { LAYERS } from '../../lib/tiles/layers';
import type { Scene } from '../../map/scene';
import { useLayerSources } from '../../store/charts';
import { useSettings } from '../../store/settings';
import { useOverview } from './useOverview';

/** The overview and layers that lie under every chart. */
export function useChartBase(): Pick<Scene, 'overview' | 'satellite' | 'tiles'> {
  const switchedOn = useSettings((settings) => settings.layers);
  const sources = useLayerSources();
  const overview = useOverview(switchedOn.bathymetry);
  return useMemo(
    () => ({
      overview,
      satellite: switchedOn.satellite,
      tiles: LAYERS.flatMap((layer) => (switchedOn[layer] && sources[layer]) || []),
    }),
    [overview, switchedOn, sources],
  );
}
