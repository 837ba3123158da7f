import initSqlJs from 'sql.js';
import { phone } from '../phone';

/** Loading the WebAssembly takes real time, which fake timers would not wait for. */
export const loadSqlite = async () => (globalThis.sqlJs ??= await initSqlJs());

export async function openDatabaseAsync(name) {
  if (!phone.databases.has(name)) phone.databases.set(name, new globalThis.sqlJs.Database());
  const db = phone.databases.get(name);
  function rows(source, values = []) {
    const statement = db.prepare(source);
    try {
      statement.bind(values);
      const found = [];
      while (statement.step()) found.push(statement.getAsObject());
      return found;
    } finally {
      statement.free();
    }
  }
  return {
    execAsync: async (source) => void db.exec(source),
    getAllAsync: async (source, values) => rows(source, values),
    getFirstAsync: async (source, values) => rows(source, values)[0] ?? null,
    async runAsync(source, values) {
      rows(source, values);
      return { changes: db.getRowsModified() };
    },
    closeAsync: async () => {},
  };
}
