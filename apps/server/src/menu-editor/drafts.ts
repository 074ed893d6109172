import { DRAFT_LIMITS, EMPTY_DRAFT_MENU, type DraftMenu, type DraftResponse } from '@menu/contract';
import { eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database';
import { getOnlyRow } from '../database/rows';
import { ApiError } from '../http/api-error';
import type { OwnerScope } from '../restaurants/owner-transaction';
import { findCurrentPublication } from './publications';
import { menuDrafts } from './schema';

/** Until its first edit, a draft is the published menu, or empty. */
export async function getDraft(executor: QueryExecutor, restaurantId: string): Promise<DraftResponse> {
  const [draft] = await executor.select().from(menuDrafts).where(eq(menuDrafts.restaurantId, restaurantId));
  if (draft) return draft;
  const publication = await findCurrentPublication(executor, restaurantId);
  return { revision: 0, menu: publication?.menu ?? EMPTY_DRAFT_MENU };
}

function assertDraftLimit(quantity: string, value: number, limit: number): void {
  if (value > limit) {
    throw new ApiError(
      413,
      'draft_limit_exceeded',
      `A menu must have at most ${limit} ${quantity}, received ${value}`,
    );
  }
}

/** Merging two valid versions can exceed a limit, and the response schema would then reject the whole draft. */
function assertRecipeLimits({ dishes, components }: DraftMenu): void {
  for (const { ingredients } of [...dishes, ...components]) {
    assertDraftLimit('ingredients per recipe', ingredients.length, DRAFT_LIMITS.ingredientCount);
    assertDraftLimit(
      'characters per ingredient list',
      ingredients.join('').length,
      DRAFT_LIMITS.ingredientListLength,
    );
  }
  for (const { description } of dishes) {
    assertDraftLimit('characters per description', description.length, DRAFT_LIMITS.descriptionLength);
  }
}

export async function storeDraft(
  { transaction, restaurant }: OwnerScope,
  menu: DraftMenu,
): Promise<{ revision: number }> {
  assertDraftLimit('dishes', menu.dishes.length, DRAFT_LIMITS.dishCount);
  assertDraftLimit('components', menu.components.length, DRAFT_LIMITS.componentCount);
  assertDraftLimit('corrections', menu.corrections.length, DRAFT_LIMITS.correctionCount);
  assertRecipeLimits(menu);
  assertDraftLimit('bytes as JSON', Buffer.byteLength(JSON.stringify(menu)), DRAFT_LIMITS.menuBytes);
  const rows = await transaction
    .insert(menuDrafts)
    .values({ restaurantId: restaurant.id, revision: 1, menu })
    .onConflictDoUpdate({
      target: menuDrafts.restaurantId,
      set: { revision: sql`${menuDrafts.revision} + 1`, menu: sql`excluded.menu` },
    })
    .returning({ revision: menuDrafts.revision });
  return getOnlyRow(rows);
}
