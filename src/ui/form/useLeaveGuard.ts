import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../confirm';

/** Asks before a screen with unsaved typing is left. Gives the function that leaves unasked, once it is saved. */
export function useLeaveGuard(dirty: boolean) {
  const navigation = useNavigation();
  const saved = useRef(false);
  usePreventRemove(dirty, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });
  return (way: NavigationAction) => {
    saved.current = true;
    navigation.dispatch(way);
  };
}
