import type { Database } from '@sqlite.org/sqlite-wasm';
import type { SqlConnection } from '../../apps/mobile/src/storage/sql-connection';

/** Runs the app's SQL on SQLite's WebAssembly build, without encryption. The caller closes `database`. */
export function createWasmSqlConnection(database: Database): SqlConnection {
  return {
    executeStatement: async (sql, parameters) => database.selectObjects(sql, parameters),
    async executeTransaction(statements) {
      database.transaction(() => statements.forEach((statement) => database.exec(statement)));
    },
    closeConnection: () => undefined,
  };
}
