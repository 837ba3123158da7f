import { deserializeDatabaseAsync } from 'expo-sqlite';
import { ChartError } from '../../lib/tiles/fault';
import { checkWhole } from '../../lib/tiles/mbtiles';
import type { ChartFile } from './chartFile';

/** The browser's SQLite can take a file only whole, into memory. */
const LIMIT_BYTES = 500e6;
/** The header's two journal bytes. A database in memory cannot be in WAL mode, which they mark with 2. */
const JOURNAL_BYTES = [18, 20] as const;

const digitAt = (hex: string, at: number) => {
  const code = hex.charCodeAt(at);
  return code - (code < 65 ? 48 : 55);
};
const bytesOfHex = (hex: string) =>
  new Uint8Array(hex.length / 2).map((_, i) => digitAt(hex, 2 * i) * 16 + digitAt(hex, 2 * i + 1));

export const chartFile: ChartFile = {
  async open({ uri, bytes }) {
    if (bytes > LIMIT_BYTES) throw new ChartError({ kind: 'tooLargeForBrowser', limitBytes: LIMIT_BYTES });
    const whole = new Uint8Array(await (await fetch(uri)).arrayBuffer());
    // The library gives SQLite a wrong length, so SQLite would read on past the end of a file that is cut short.
    checkWhole(whole);
    return deserializeDatabaseAsync(whole.fill(1, ...JOURNAL_BYTES), { useNewConnection: true });
  },
  // The library gives a blob as a view of its whole memory, which the next row overwrites and each message copies.
  blob: { select: (column) => `hex(${column})`, read: (hex) => bytesOfHex(hex as string) },
  discard: async () => {},
};
