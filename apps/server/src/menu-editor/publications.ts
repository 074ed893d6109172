import type { DraftMenu, MenuChange, PublicationList } from '@menu/contract';
import { and, desc, eq, lt } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { QueryExecutor } from '../database/database';
import { publishMenu } from '../menus/publish-menu';
import { publishedMenus } from '../menus/schema';
import type { OwnerScope } from '../restaurants/owner-transaction';
import { convertContentToDraft, convertDraftToContent } from './convert-menu';
import { menuPublications } from './schema';

const PUBLICATIONS_PER_PAGE = 20;

/** The menu that diners see now, in the shape of a draft. */
export async function findCurrentPublication(
  executor: QueryExecutor,
  restaurantId: string,
): Promise<{ version: number; menu: DraftMenu } | undefined> {
  const [row] = await executor
    .select()
    .from(publishedMenus)
    .where(eq(publishedMenus.restaurantId, restaurantId));
  return row && { version: row.version, menu: convertContentToDraft(row.content) };
}

/** Publishes `menu` and logs it, in the transaction of `scope`. Returns the new version. */
export async function createPublication(
  scope: OwnerScope,
  menu: DraftMenu,
  changes: MenuChange[],
): Promise<number> {
  const { transaction, restaurant, userId, now } = scope;
  const publication = { restaurantId: restaurant.id, publishedAt: now };
  const content = convertDraftToContent(menu, restaurant.currency);
  const { version } = await publishMenu(transaction, { ...publication, content });
  await transaction
    .insert(menuPublications)
    .values({ ...publication, version, publisherId: userId, changes });
  return version;
}

/** Applies changed restaurant settings to the published menu, without publishing the draft. */
export async function republishSettings(scope: OwnerScope): Promise<void> {
  const current = await findCurrentPublication(scope.transaction, scope.restaurant.id);
  if (current) await createPublication(scope, current.menu, [{ type: 'settings_changed' }]);
}

export async function listPublications(
  executor: QueryExecutor,
  restaurantId: string,
  beforeVersion: number | undefined,
): Promise<PublicationList> {
  const { version, publishedAt, changes } = menuPublications;
  const rows = await executor
    .select({ version, publishedAt, changes, publisherName: users.displayName })
    .from(menuPublications)
    .leftJoin(users, eq(users.id, menuPublications.publisherId))
    .where(
      and(
        eq(menuPublications.restaurantId, restaurantId),
        beforeVersion ? lt(version, beforeVersion) : undefined,
      ),
    )
    .orderBy(desc(version))
    .limit(PUBLICATIONS_PER_PAGE);
  return {
    publications: rows.map((row) => ({ ...row, publishedAt: row.publishedAt.toISOString() })),
    nextBeforeVersion: rows[PUBLICATIONS_PER_PAGE - 1]?.version ?? null,
  };
}
