import { LogbookScreen } from '../../screens/LogbookScreen';
import { PassageFormScreen } from '../../screens/PassageFormScreen';
import { PassageScreen } from '../../screens/PassageScreen';
import type { Routes } from '../route';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Logbook: undefined;
      /** Null shows the entries that belong to no passage. */
      Passage: { id: string | null };
      /** Null starts a new passage. */
      PassageForm: { id: string | null };
    }
  }
}

export const logbookRoutes = {
  Logbook: LogbookScreen,
  Passage: PassageScreen,
  PassageForm: PassageFormScreen,
} satisfies Routes;
