import { useMemo } from 'react';
import { rimOf } from '../../lib/tiles/area';
import type { Line } from '../../map/scene';
import { useLibrary } from '../../store/charts';

/** The edge of each stored area, which shows where there is a chart even when its tiles are too small to see. */
export function useAreaOutlines(): Line[] {
  const areas = useLibrary((library) => library.areas);
  return useMemo(
    () =>
      areas
        .filter(({ state }) => state === 'ready')
        .map(({ id, spans }) => ({ id, points: rimOf(spans), ink: 'quiet', widthDp: 1, dashed: true })),
    [areas],
  );
}
