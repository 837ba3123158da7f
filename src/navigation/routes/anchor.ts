import { AnchorageScreen } from '../../screens/AnchorageScreen';
import { AnchoragesScreen } from '../../screens/AnchoragesScreen';
import { AnchorScreen } from '../../screens/AnchorScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Anchor: undefined;
      Anchorages: undefined;
      Anchorage: { id: string };
    }
  }
}

export const anchorRoutes = {
  Anchor: AnchorScreen,
  Anchorages: AnchoragesScreen,
  Anchorage: AnchorageScreen,
} satisfies Routes;
