import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { confirmDiscard } from '../confirm';

/** Asks before a screen with unsaved typing is left. */
export function useLeaveGuard({ dirty, saving }: { dirty: boolean; saving: boolean }) {
  const navigation = useNavigation();
  usePreventRemove(dirty && !saving, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
}
