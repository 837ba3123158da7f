import { ChartAreasScreen } from '../../screens/ChartAreasScreen';
import { ChartDownloadScreen } from '../../screens/ChartDownloadScreen';
import { ChartScreen } from '../../screens/ChartScreen';
import { ChartSourcesScreen } from '../../screens/ChartSourcesScreen';
import { TracksScreen } from '../../screens/TracksScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Chart: undefined;
      ChartAreas: undefined;
      ChartDownload: undefined;
      ChartSources: undefined;
      Tracks: undefined;
    }
  }
}

export const chartsRoutes = {
  Chart: ChartScreen,
  ChartAreas: ChartAreasScreen,
  ChartDownload: ChartDownloadScreen,
  ChartSources: ChartSourcesScreen,
  Tracks: TracksScreen,
} satisfies Routes;
