import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Android cannot give a tag up once its window has gone, and while it holds any it keeps no new window on. */
const stranded = new Set<string>();

/** Keeps the screen on until the function it gives is called. Browsers may refuse; no alarm depends on it. */
export function keepAwake(tag: string) {
  stranded.forEach((old) => deactivateKeepAwake(old).catch(() => {}));
  stranded.clear();
  const activated = activateKeepAwakeAsync(tag);
  activated.catch(() => {});
  return () =>
    void activated.then(() => deactivateKeepAwake(tag).catch(() => stranded.add(tag))).catch(() => {});
}
