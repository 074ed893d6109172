import type { z } from 'zod';
import { parseJson } from './parse-json';
import type { SqlConnection } from './sql-connection';

/** JSON values in the encrypted database. */
export interface KeyValueStore {
  /** Resolves to undefined when `key` is absent, and rejects when its value does not match `schema`. */
  getValue<Value>(key: string, schema: z.ZodType<Value>): Promise<Value | undefined>;
  setValue(key: string, value: unknown): Promise<void>;
  deleteValue(key: string): Promise<void>;
}

export function createKeyValueStore(connection: SqlConnection): KeyValueStore {
  return {
    async getValue(key, schema) {
      const [row] = await connection.executeStatement('SELECT value FROM key_values WHERE key = ?', [key]);
      if (!row) return undefined;
      const value = parseJson(row.value, schema);
      if (value === undefined) throw new Error(`The stored value of key ${key} does not match its schema`);
      return value;
    },
    async setValue(key, value) {
      await connection.executeStatement('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [
        key,
        JSON.stringify(value),
      ]);
    },
    async deleteValue(key) {
      await connection.executeStatement('DELETE FROM key_values WHERE key = ?', [key]);
    },
  };
}
