import type { Database } from 'sql.js';
import type { SqlConnection } from '../../apps/mobile/src/storage/sql-connection';

/** Runs the app's SQL on SQLite's WebAssembly build, without encryption. The caller closes `database`. */
export function createWasmSqlConnection(database: Database, onWrite?: () => void): SqlConnection {
  return {
    async executeStatement(sql, parameters) {
      const { columns = [], values = [] } = database.exec(sql, parameters)[0] ?? {};
      if (!sql.startsWith('SELECT')) onWrite?.();
      return values.map((row) => Object.fromEntries(columns.map((column, index) => [column, row[index]])));
    },
    async executeTransaction(statements) {
      try {
        database.exec(['BEGIN', ...statements, 'COMMIT'].join(';'));
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
      onWrite?.();
    },
    closeConnection: () => undefined,
  };
}
