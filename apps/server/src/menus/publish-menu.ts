import { MENU_LIMITS } from '@menu/contract';
import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import type { MenuContent } from './menu-content';
import { publishedMenus } from './schema';

interface Publication {
  restaurantId: string;
  content: MenuContent;
  publishedAt: Date;
}

/**
 * Replaces the restaurant's published menu and increments its version, in one statement. Every replica
 * serves the new version from the moment that `executor` commits.
 */
export async function publishMenu(
  executor: QueryExecutor,
  publication: Publication,
): Promise<{ menuId: string; version: number }> {
  const dishCount = publication.content.dishes.length;
  if (dishCount > MENU_LIMITS.dishCount) {
    const message = `dishes must have at most ${MENU_LIMITS.dishCount} entries, received ${dishCount}`;
    throw new ApiError(413, 'payload_too_large', message);
  }
  const rows = await executor
    .insert(publishedMenus)
    .values({ ...publication, version: 1 })
    .onConflictDoUpdate({
      target: publishedMenus.restaurantId,
      set: {
        version: sql`${publishedMenus.version} + 1`,
        content: sql`excluded.content`,
        publishedAt: publication.publishedAt,
      },
    })
    .returning({ menuId: publishedMenus.id, version: publishedMenus.version });
  return getOnlyRow(rows);
}
