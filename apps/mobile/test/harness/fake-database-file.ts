import { createWasmSqlConnection } from '../../../../dev/app/wasm-sql-connection';
import type { DatabaseFile } from '../../src/storage/sql-connection';

/** An in-memory SQLite database that outlives app restarts and, like SQLCipher, opens with one key only. */
export class FakeDatabaseFile implements DatabaseFile {
  /** While true, statements that need disk space fail. */
  isDiskFull = false;
  /** While true, those statements never run and never settle, as when the process is terminated. */
  areWritesStalled = false;
  statementCount = 0;
  database;
  private encryptionKeyHex: string | undefined;

  isCreated() {
    return this.database !== undefined;
  }

  deleteFile() {
    this.database?.close();
    this.database = undefined;
  }

  async openConnection(encryptionKeyHex: string) {
    if (!this.isCreated()) {
      this.database = new globalThis.nodeRuntime.sqlite.Database();
      this.encryptionKeyHex = encryptionKeyHex;
    }
    if (encryptionKeyHex !== this.encryptionKeyHex) throw new Error('SQLITE_NOTADB: file is not a database');
    const connection = createWasmSqlConnection(this.database);
    return {
      ...connection,
      executeStatement: async (sql, parameters) => {
        this.statementCount += 1;
        const isWrite = /^\s*(INSERT|UPDATE)/.test(sql);
        if (isWrite && this.isDiskFull) throw new Error('SQLITE_FULL: disk is full');
        if (isWrite && this.areWritesStalled) await new Promise(() => undefined);
        return connection.executeStatement(sql, parameters);
      },
    };
  }
}
