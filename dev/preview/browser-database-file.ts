import { Asset } from 'expo-asset';
import initialiseSqlite from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';
import type { DatabaseFile } from '../../apps/mobile/src/storage/sql-connection';
import { createWasmSqlConnection } from '../app/wasm-sql-connection';

const STORAGE_KEY = 'database';

function readBytes(): Uint8Array {
  return Uint8Array.from(localStorage.getItem(STORAGE_KEY) ?? '', (character) => character.charCodeAt(0));
}

function writeBytes(bytes: Uint8Array): void {
  localStorage.setItem(STORAGE_KEY, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** An in-memory database that is copied, unencrypted, to localStorage after each write. */
export const browserDatabaseFile: DatabaseFile = {
  isCreated: () => localStorage.getItem(STORAGE_KEY) !== null,
  deleteFile: () => localStorage.removeItem(STORAGE_KEY),
  async openConnection() {
    const sqlite = await initialiseSqlite({ locateFile: () => Asset.fromModule(sqliteWasm).uri });
    const database = new sqlite.Database(readBytes());
    return createWasmSqlConnection(database, () => writeBytes(database.export()));
  },
};
