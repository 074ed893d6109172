import type { SqlConnection } from './sql-connection';

/** Append only: the element at index `n` upgrades schema version `n` to `n + 1`. */
const MIGRATIONS: readonly (readonly string[])[] = [
  [
    'CREATE TABLE key_values (key TEXT PRIMARY KEY, value TEXT NOT NULL)',
    // `content` is last, so that listing menus does not read its overflow pages.
    `CREATE TABLE menus (
      id TEXT PRIMARY KEY,
      restaurant_name TEXT NOT NULL,
      staff_language TEXT NOT NULL,
      opened_at INTEGER NOT NULL,
      confirmed_at INTEGER NOT NULL,
      content TEXT NOT NULL
    )`,
    'CREATE INDEX menus_by_opened_at ON menus (opened_at)',
    `CREATE TABLE staff_answers (
      menu_id TEXT NOT NULL,
      dish_id TEXT NOT NULL,
      question_id TEXT NOT NULL,
      item_key TEXT NOT NULL,
      menu_version INTEGER NOT NULL,
      answer TEXT NOT NULL,
      answered_at INTEGER NOT NULL,
      PRIMARY KEY (menu_id, dish_id, question_id)
    )`,
  ],
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  const [row] = await connection.executeStatement('PRAGMA user_version');
  const schemaVersion = Number(row?.user_version);
  if (!(schemaVersion <= MIGRATIONS.length)) {
    throw new Error(`user_version must be at most ${MIGRATIONS.length}, received ${schemaVersion}`);
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await connection.executeTransaction([...statements, `PRAGMA user_version = ${index + 1}`]);
  }
}
