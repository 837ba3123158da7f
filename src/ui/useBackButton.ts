import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import useLatestCallback from 'use-latest-callback';

/** Takes over Android's back button while mounted. The last to mount wins. */
export function useBackButton(onBack: () => unknown, wanted = true) {
  const back = useLatestCallback(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !wanted) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      back();
      return true;
    });
    return () => listener.remove();
  }, [wanted, back]);
}
