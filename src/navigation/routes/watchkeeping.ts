import { BarometerScreen } from '../../screens/BarometerScreen';
import { WatchTimerScreen } from '../../screens/WatchTimerScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      WatchTimer: undefined;
      Barometer: undefined;
    }
  }
}

export const watchkeepingRoutes = {
  WatchTimer: WatchTimerScreen,
  Barometer: BarometerScreen,
} satisfies Routes;
