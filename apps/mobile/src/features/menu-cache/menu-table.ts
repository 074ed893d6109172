import { z } from 'zod';
import { parseJson } from '../../storage/parse-json';
import type { SqlConnection } from '../../storage/sql-connection';
import { cachedMenuSchema, type CachedMenu } from './cached-menu';

export const MAX_CACHED_MENUS = 200;

const menuSummarySchema = z.object({
  id: z.string(),
  restaurantName: z.string(),
  staffLanguage: z.string(),
  openedAt: z.number(),
});

export type MenuSummary = z.infer<typeof menuSummarySchema>;

/** Most recently opened first. Corrupt rows are omitted. */
export async function selectMenuSummaries(connection: SqlConnection, limit: number): Promise<MenuSummary[]> {
  const rows = await connection.executeStatement(
    `SELECT id, restaurant_name AS restaurantName, staff_language AS staffLanguage, opened_at AS openedAt
     FROM menus ORDER BY opened_at DESC LIMIT ?`,
    [limit],
  );
  return rows.flatMap((row) => menuSummarySchema.safeParse(row).data ?? []);
}

/** Resolves to null when the row is absent or corrupt. */
export async function selectMenu(connection: SqlConnection, menuId: string): Promise<CachedMenu | null> {
  const [row] = await connection.executeStatement('SELECT confirmed_at, content FROM menus WHERE id = ?', [
    menuId,
  ]);
  const menu = parseJson(row?.content, cachedMenuSchema);
  return menu && typeof row?.confirmed_at === 'number' ? { ...menu, confirmedAt: row.confirmed_at } : null;
}

export async function upsertMenu(
  connection: SqlConnection,
  { confirmedAt, ...menu }: CachedMenu,
  openedAt: number,
): Promise<void> {
  await connection.executeStatement(
    `INSERT OR REPLACE INTO menus (id, restaurant_name, staff_language, opened_at, confirmed_at, content)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [
      menu.id,
      menu.restaurant.name,
      menu.restaurant.menuLanguage,
      openedAt,
      confirmedAt,
      JSON.stringify(menu),
    ],
  );
}

export async function updateMenuTime(
  connection: SqlConnection,
  menuId: string,
  column: 'opened_at' | 'confirmed_at',
  time: number,
): Promise<void> {
  await connection.executeStatement(`UPDATE menus SET ${column} = ? WHERE id = ?`, [time, menuId]);
}

export async function deleteMenuRow(connection: SqlConnection, menuId: string): Promise<void> {
  await connection.executeStatement('DELETE FROM menus WHERE id = ?', [menuId]);
}

/** Deletes the menus past `MAX_CACHED_MENUS`, and the staff answers of menus that no longer exist. */
export async function pruneMenus(connection: SqlConnection): Promise<void> {
  await connection.executeStatement(
    'DELETE FROM menus WHERE id IN (SELECT id FROM menus ORDER BY opened_at DESC LIMIT -1 OFFSET ?)',
    [MAX_CACHED_MENUS],
  );
  await connection.executeStatement('DELETE FROM staff_answers WHERE menu_id NOT IN (SELECT id FROM menus)');
}
