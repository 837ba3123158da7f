import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { checkSize } from '../../lib/tiles/area';
import { files } from './files';
import type { Picked } from './picker';

export type ChartFileSql = Pick<SQLiteDatabase, 'execAsync' | 'getAllAsync' | 'getEachAsync' | 'closeAsync'>;

/** One picked SQLite file at a time, on a connection of its own, so that no watch waits behind it. */
export type ChartFile = {
  open: (picked: Picked) => Promise<ChartFileSql>;
  /** How to select a blob column, and how to get its bytes from what comes back. */
  blob: { select: (column: string) => string; read: (value: unknown) => unknown };
  /** Deletes the app's copy, once it is closed or if a crash left one. */
  discard: () => Promise<void>;
};

const FOLDER = 'charts/import';
const NAME = 'chart.mbtiles';

export const chartFile: ChartFile = {
  async open({ uri, bytes }) {
    await chartFile.discard();
    const folder = new Directory(Paths.document, FOLDER);
    folder.create({ intermediates: true, idempotent: true });
    // SQLite opens files only in the app's own storage. The picker's copy can be moved there; an original cannot.
    if (uri.startsWith(Paths.cache.uri)) {
      await new File(uri).move(new File(folder, NAME));
    } else {
      checkSize(0, bytes, await files.freeBytes());
      await files.copyIn(uri, `${FOLDER}/${NAME}`);
    }
    return openDatabaseAsync(NAME, { useNewConnection: true }, folder.uri);
  },
  blob: { select: (column) => column, read: (value) => value },
  discard: () => files.remove(FOLDER),
};
