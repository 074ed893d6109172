import initialiseSqlite from '@sqlite.org/sqlite-wasm';
import sqliteWasm from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { Asset } from 'expo-asset';
import type { DatabaseFile } from '../../apps/mobile/src/storage/sql-connection';
import { createWasmSqlConnection } from '../app/wasm-sql-connection';

/** The package's types omit the Emscripten options that its loader accepts. */
type SqliteLoader = (options: { locateFile: () => string }) => ReturnType<typeof initialiseSqlite>;

const loadSqlite: SqliteLoader = initialiseSqlite;

function listDatabaseKeys(): string[] {
  return Object.keys(localStorage).filter((key) => key.startsWith('kvvfs-local-'));
}

/** SQLite on localStorage, unencrypted. */
export const browserDatabaseFile: DatabaseFile = {
  isCreated: () => listDatabaseKeys().length > 0,
  deleteFile: () => listDatabaseKeys().forEach((key) => localStorage.removeItem(key)),
  async openConnection() {
    const sqlite = await loadSqlite({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
    return createWasmSqlConnection(new sqlite.oo1.JsStorageDb('local'));
  },
};
