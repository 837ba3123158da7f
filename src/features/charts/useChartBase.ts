import type { Scene } from '../../map/scene';

const NONE = {};

/** The overview and layers that lie under every chart. */
export function useChartBase(): Pick<Scene, 'overview' | 'satellite' | 'tiles'> {
  return NONE;
}
