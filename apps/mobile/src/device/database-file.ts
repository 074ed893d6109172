import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
import { Directory, File, Paths } from 'expo-file-system';
import type { DatabaseFile } from '../storage/sql-connection';

const DATABASE_FILE_NAME = 'app.sqlite';

export function createDatabaseFile(): DatabaseFile {
  // A directory of its own, so that deleting it also deletes SQLite's journal.
  const directory = new Directory(Paths.document, 'database');

  return {
    isCreated: () => new File(directory, DATABASE_FILE_NAME).exists,
    deleteFile() {
      if (directory.exists) directory.delete();
    },
    async openConnection(encryptionKeyHex) {
      // Without SQLCipher, op-sqlite ignores `encryptionKey` and writes plain text.
      if (!isSQLCipher()) throw new Error('op-sqlite must be built with "sqlcipher": true in package.json');
      directory.create({ idempotent: true });
      const database = await openAsync({
        name: DATABASE_FILE_NAME,
        location: decodeURIComponent(new URL(directory.uri).pathname),
        // SQLCipher's raw key syntax skips key derivation, which a random 256-bit key does not need.
        encryptionKey: `x'${encryptionKeyHex}'`,
      });
      return {
        executeStatement: async (sql, parameters) => (await database.execute(sql, parameters)).rows,
        executeTransaction: (statements) =>
          database.transaction(async (transaction) => {
            for (const statement of statements) await transaction.execute(statement);
          }),
        closeConnection: () => database.close(),
      };
    },
  };
}
