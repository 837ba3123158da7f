import { HomeScreen } from '../../screens/HomeScreen';
import { MoreScreen } from '../../screens/MoreScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Home: undefined;
      More: undefined;
    }
  }
}

export const upkeepRoutes = { Home: HomeScreen, More: MoreScreen } satisfies Routes;
