import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Adds to the stand-in for expo-sqlite what an import needs: a file in a folder of its own, and a cursor. */
export const withFiles = (sqlite) => ({
  ...sqlite,
  async openDatabaseAsync(name, options, folder) {
    if (!folder) return sqlite.openDatabaseAsync(name, options);
    const db = new globalThis.sqlJs.Database(readFileSync(fileURLToPath(`${folder}/${name}`)));
    function* rowsOf(source) {
      const statement = db.prepare(source);
      while (statement.step()) yield statement.getAsObject();
    }
    return {
      execAsync: async (source) => void db.exec(source),
      getAllAsync: async (source) => [...rowsOf(source)],
      async *getEachAsync(source) {
        for (const row of rowsOf(source)) {
          // A millisecond a row, so that a test can step in.
          await new Promise((done) => setTimeout(done, 1));
          yield row;
        }
      },
      closeAsync: async () => db.close(),
    };
  },
});
