import { useFocusEffect } from '@react-navigation/native';
import { isFresh } from '../lib/fix/fix';
import { showPosition } from '../services/fixes/supply';
import { useOwnPosition } from '../store/position';
import { useNow } from './useNow';

/** Runs GPS while the screen is in view. `fix` is null unless it is usable and fresh; `latest` may be weak or old. */
export function useLivePosition() {
  useFocusEffect(showPosition);
  const { latest, latestUsable } = useOwnPosition();
  const now = useNow();
  return { fix: latestUsable && isFresh(latestUsable, now) ? latestUsable : null, latest, now };
}
