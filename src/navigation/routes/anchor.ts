import { AnchorScreen } from '../../screens/AnchorScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Anchor: undefined;
    }
  }
}

export const anchorRoutes = { Anchor: AnchorScreen } satisfies Routes;
