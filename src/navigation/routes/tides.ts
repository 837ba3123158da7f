import { TidesScreen } from '../../screens/TidesScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Tides: undefined;
    }
  }
}

export const tidesRoutes = { Tides: TidesScreen } satisfies Routes;
