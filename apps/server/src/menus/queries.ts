import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Database } from '../database/database';
import { definePreparedQuery } from '../database/prepared-query';
import { restaurants } from '../restaurants/schema';
import type { MenuContent } from './menu-content';
import { menuResponses, publishedMenus } from './schema';

/** Every input of a menu response except the content, for which `version` and `publishedAt` stand. */
export interface MenuMetadata {
  menuId: string;
  version: number;
  publishedAt: Date;
  restaurantId: string;
  menuCode: string;
  name: string;
  menuLanguage: string;
  stampsForReward: number;
  rewardText: string;
}

export interface PublishedMenu extends MenuMetadata {
  content: MenuContent;
}

export type StoredMenuResponse = typeof menuResponses.$inferSelect;
export type StoredResponseKey = Pick<StoredMenuResponse, 'menuId' | 'language' | 'cacheKey'>;

/** Prepared, because it runs for every menu request. Suspended restaurants have no row. */
export function prepareMenuMetadataQuery(
  database: Database,
): (menuCodes: readonly string[]) => Promise<MenuMetadata[]> {
  const statement = database
    .select({
      menuId: publishedMenus.id,
      version: publishedMenus.version,
      publishedAt: publishedMenus.publishedAt,
      restaurantId: restaurants.id,
      menuCode: restaurants.menuCode,
      name: restaurants.name,
      menuLanguage: restaurants.menuLanguage,
      stampsForReward: restaurants.stampsForReward,
      rewardText: restaurants.rewardText,
    })
    .from(restaurants)
    .innerJoin(publishedMenus, eq(publishedMenus.restaurantId, restaurants.id))
    .where(
      and(
        sql`${restaurants.menuCode} = ANY(${sql.placeholder('menuCodes')})`,
        isNull(restaurants.suspendedAt),
      ),
    )
    .prepare('find_menu_metadata');
  return (menuCodes) => statement.execute({ menuCodes });
}

/** A publication since `metadata` was read yields the newer version, never new content under the old number. */
export async function findPublishedMenu(
  database: Database,
  metadata: MenuMetadata,
): Promise<PublishedMenu | undefined> {
  const [publication] = await database
    .select({
      version: publishedMenus.version,
      publishedAt: publishedMenus.publishedAt,
      content: publishedMenus.content,
    })
    .from(publishedMenus)
    .where(eq(publishedMenus.id, metadata.menuId));
  return publication && { ...metadata, ...publication };
}

const getStoredResponseQuery = definePreparedQuery((database) =>
  database
    .select({ etag: menuResponses.etag, gzipBody: menuResponses.gzipBody })
    .from(menuResponses)
    .where(
      and(
        eq(menuResponses.menuId, sql.placeholder('menuId')),
        eq(menuResponses.language, sql.placeholder('language')),
        eq(menuResponses.cacheKey, sql.placeholder('cacheKey')),
      ),
    )
    .prepare('find_stored_response'),
);

export async function findStoredResponse(
  database: Database,
  key: StoredResponseKey,
): Promise<Pick<StoredMenuResponse, 'etag' | 'gzipBody'> | undefined> {
  const [response] = await getStoredResponseQuery(database).execute(key);
  return response;
}

export async function storeResponse(database: Database, response: StoredMenuResponse): Promise<void> {
  await database
    .insert(menuResponses)
    .values(response)
    .onConflictDoUpdate({
      target: [menuResponses.menuId, menuResponses.language],
      set: { cacheKey: response.cacheKey, etag: response.etag, gzipBody: sql`excluded.gzip_body` },
    });
}
