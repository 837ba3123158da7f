import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import once from 'lodash/once';
import { Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import grid from '../../../assets/markers/grid.json';
import { files } from './files';

/** Stored while a map opens. If the next launch finds it, the map may have crashed the app, and the watch with it. */
const OPENING = 'googleMap.opening';
const GRID_PATH = 'google/grid.png';

/** Never in the browser. Mounting the map with no key crashes Android natively, past any error boundary. */
export const hasGoogleKey = () => Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;

/** False until the last launch is known to have ended well, and again once the map has failed to load. */
export const googleMap = createStore(() => ({ trusted: false }));

export const trustGoogleMap = (trusted: boolean) => googleMap.setState({ trusted });

/** A marker that is found stays, so that no later launch tries the map until the skipper asks for it. */
export const checkLastLaunch = once(async () => {
  const died = await AsyncStorage.multiGet([OPENING]).then(
    ([stored]) => stored?.[1] === 'true',
    () => true,
  );
  if (!died) trustGoogleMap(true);
});

/** Tile layers need a `file://` address, and Android gives bundled images none. */
async function gridTileUrl() {
  if (!(await files.uriOf(GRID_PATH)))
    await files.write(
      GRID_PATH,
      Uint8Array.from(atob(grid.png), (byte) => byte.charCodeAt(0)),
    );
  return files.uriOf(GRID_PATH);
}

const mark = (opening: boolean) => AsyncStorage.multiSet([[OPENING, String(opening)]]);
let mapsOpening = 0;

/** Mount a map only once `ready` has resolved, and call `end` when it has loaded or is taken away. */
export function beginOpening() {
  mapsOpening += 1;
  const marked = mark(true);
  const end = once(() => {
    mapsOpening -= 1;
    // A marker that cannot be cleared costs only Google's map at the next launch.
    marked.then(() => (mapsOpening ? undefined : mark(false))).catch(() => {});
  });
  return { ready: marked.then(async () => ({ gridUrl: await gridTileUrl().catch(() => null) })), end };
}
