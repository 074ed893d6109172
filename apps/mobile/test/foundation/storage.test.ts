import { z } from 'zod';
import {
  MAX_CACHED_MENUS,
  pruneMenus,
  selectMenuSummaries,
  upsertMenu,
} from '../../src/features/menu-cache/menu-table';
import { createKeyValueStore } from '../../src/storage/key-value-store';
import { migrateDatabase } from '../../src/storage/migrations';
import { loadPersistedStore } from '../../src/storage/persisted-store';
import { FakeDatabaseFile } from '../harness/fake-database-file';

let databaseFile: FakeDatabaseFile;
let connection;

beforeEach(async () => {
  databaseFile = new FakeDatabaseFile();
  connection = await databaseFile.openConnection('ab');
});

async function loadCounterStore() {
  await migrateDatabase(connection);
  return loadPersistedStore(createKeyValueStore(connection), {
    key: 'counter',
    schema: z.number(),
    initialValue: 0,
  });
}

test('concurrent updates are applied in sequence', async () => {
  const store = await loadCounterStore();

  await Promise.all([1, 2, 3].map(() => store.updateValue((value) => value + 1)));

  expect((await loadCounterStore()).getState()).toEqual({ status: 'ready', value: 3 });
});

test('a failed write leaves the state unchanged', async () => {
  const store = await loadCounterStore();
  databaseFile.isDiskFull = true;

  await expect(store.replaceValue(1)).rejects.toThrow('SQLITE_FULL');

  expect(store.getState()).toEqual({ status: 'ready', value: 0 });
});

test('a migration that fails midway is rolled back', async () => {
  await connection.executeStatement('CREATE TABLE staff_answers (conflicting_column)');

  await expect(migrateDatabase(connection)).rejects.toMatchObject({
    message: expect.stringContaining('already exists'),
  });

  expect(await connection.executeStatement('SELECT name FROM sqlite_schema')).toEqual([
    { name: 'staff_answers' },
  ]);
});

test('pruning deletes the least recently opened menu', async () => {
  await migrateDatabase(connection);
  const menu = { confirmedAt: 0, restaurant: { name: 'Luna', menuLanguage: 'it' } };
  for (let index = 0; index <= MAX_CACHED_MENUS; index++)
    await upsertMenu(connection, { ...menu, id: `MENU${index}` }, index);

  await pruneMenus(connection);

  expect((await selectMenuSummaries(connection, MAX_CACHED_MENUS + 1)).at(-1).id).toBe('MENU1');
});
