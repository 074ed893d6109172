import type { AppServices } from '../services/app-services';
import { migrateDatabase } from './migrations';
import type { SqlConnection } from './sql-connection';

export const ENCRYPTION_KEY_NAME = 'database-encryption-key';
const ENCRYPTION_KEY_BYTES = 32;

type StorageServices = Pick<AppServices, 'databaseFile' | 'secureStore' | 'getRandomBytes'>;

async function createEncryptionKey({ secureStore, getRandomBytes }: StorageServices): Promise<string> {
  const bytes = getRandomBytes(ENCRYPTION_KEY_BYTES);
  const keyHex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await secureStore.setItem(ENCRYPTION_KEY_NAME, keyHex);
  return keyHex;
}

/**
 * Opens and migrates the database. It rejects when an existing file cannot be read and never replaces
 * that file, because a new database would present the diner's profile as empty.
 */
export async function openDatabase(services: StorageServices): Promise<SqlConnection> {
  const keyHex = services.databaseFile.isCreated()
    ? await services.secureStore.getItem(ENCRYPTION_KEY_NAME)
    : await createEncryptionKey(services);
  if (keyHex === null) throw new Error('The database file exists but its encryption key is missing');

  const connection = await services.databaseFile.openConnection(keyHex);
  try {
    await migrateDatabase(connection);
    return connection;
  } catch (error) {
    connection.closeConnection();
    throw error;
  }
}
