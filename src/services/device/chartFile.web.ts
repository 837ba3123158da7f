import { deserializeDatabaseAsync } from 'expo-sqlite';
import { ChartError } from '../../lib/tiles/fault';
import type { ChartFile } from './chartFile';

/** The browser's SQLite can take a file only whole, into memory. */
const LIMIT_BYTES = 500e6;
/** The header's two journal bytes. A database in memory cannot be in WAL mode, which they mark with 2. */
const JOURNAL_BYTES = [18, 20] as const;

export const chartFile: ChartFile = {
  async open({ uri, bytes }) {
    if (bytes > LIMIT_BYTES) throw new ChartError({ kind: 'tooLargeForBrowser', limitBytes: LIMIT_BYTES });
    const whole = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    return deserializeDatabaseAsync(whole.fill(1, ...JOURNAL_BYTES), { useNewConnection: true });
  },
  discard: async () => {},
};
