import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the function it gives is called. Browsers may refuse; no alarm depends on it. */
export function keepAwake(tag: string) {
  const activated = activateKeepAwakeAsync(tag);
  activated.catch(() => {});
  return () => void activated.then(() => deactivateKeepAwake(tag)).catch(() => {});
}
