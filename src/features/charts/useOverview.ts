import { useMemo } from 'react';
import { create } from 'zustand';
import { t } from '../../i18n';
import { overviewShapes, type OverviewData } from '../../lib/tiles/overview';
import type { Overview } from '../../map/scene';

/** Past this, the coast's error is wider than a swinging circle. */
export const DEEPEST_OVERVIEW_ZOOM = 9;

const useOverviewData = create<{ data: OverviewData | null }>(() => ({ data: null }));
let loading: Promise<unknown> | undefined;

function load() {
  loading ??= import('../../../assets/overview/tiles.json').then(
    (asset) => useOverviewData.setState({ data: asset.default }),
    () => (loading = undefined),
  );
}

/** Its 2 MB are read only when a chart first asks for a shape. */
export function useOverview(withDepths: boolean): Overview {
  const { data } = useOverviewData();
  return useMemo(
    () => ({
      maxZoom: DEEPEST_OVERVIEW_ZOOM,
      credit: t('charts.overviewCredit'),
      shapesFor(tile) {
        if (!data) load();
        return data ? overviewShapes(data, tile, withDepths) : [];
      },
    }),
    [data, withDepths],
  );
}
