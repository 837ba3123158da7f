import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Reply } from '../../lib/tiles/reply';
import { SECOND_MS } from '../../lib/units/time';

const LIMIT_MS = 20 * SECOND_MS;
/** Tile servers ask to be told which app is calling. A browser names itself, and a second name needs its leave. */
const HEADERS: Record<string, string> =
  Platform.OS === 'web' ? {} : { 'User-Agent': `BoatCaptainAssistant/${Constants.expoConfig?.version ?? 1}` };

/** The app's only use of the network. Null if no whole answer came. */
export async function requestTile(url: string): Promise<Reply | null> {
  const patience = new AbortController();
  const timer = setTimeout(() => patience.abort(), LIMIT_MS);
  try {
    const response = await fetch(url, { headers: HEADERS, credentials: 'omit', signal: patience.signal });
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { status: response.status, header: (name) => response.headers.get(name), bytes };
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
}
