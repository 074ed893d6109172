export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlConnection {
  /** Runs one statement, atomically. */
  executeStatement(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Runs `statements` in one transaction. */
  executeTransaction(statements: readonly string[]): Promise<void>;
  closeConnection(): void;
}

/** The app's one encrypted SQLite file. */
export interface DatabaseFile {
  isCreated(): boolean;
  openConnection(encryptionKeyHex: string): Promise<SqlConnection>;
  deleteFile(): void;
}
