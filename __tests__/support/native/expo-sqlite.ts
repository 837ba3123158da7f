import { nativeCalls, phone } from '../phone';

/** Loading the WebAssembly takes real time, which fake timers would not wait for. */
export const loadSqlite = async () => (globalThis.sqlJs ??= await require('sql.js')());

const native = nativeCalls();

function rollBack(db) {
  try {
    db.exec('ROLLBACK');
  } catch {
    // No transaction was open.
  }
}

/** What a dead process had not committed is lost. */
export const rollBackAll = () => phone.databases.forEach(rollBack);

const kindOf = (source) =>
  /^\s*(INSERT|UPDATE|DELETE)/.test(source) ? 'write' : source === 'BEGIN' ? 'begin' : 'other';

export const openDatabaseAsync = native('sqlite.open', (name) => {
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
  // Raising `phone.sqliteHandles` kills every open handle, as Android's garbage collector can.
  const handles = phone.sqliteHandles;
  let closed = false;
  const statement = (run) => (source, values) =>
    native(`sqlite.${kindOf(source)}`, () => {
      if (closed) throw new Error('Access to closed resource');
      if (handles !== phone.sqliteHandles) throw new Error('Caused by: java.lang.NullPointerException');
      return run(source, values);
    })();
  return {
    execAsync: statement((source) => void db.exec(source)),
    getAllAsync: statement(rows),
    getFirstAsync: statement((source, values) => rows(source, values)[0] ?? null),
    runAsync: statement((source, values) => {
      rows(source, values);
      return { changes: db.getRowsModified() };
    }),
    closeAsync: native('sqlite.close', () => {
      closed = true;
      rollBack(db);
    }),
  };
});
