import { EMPTY_DRAFT_MENU, listMenuChanges, type DraftMenu } from '@menu/contract';
import { ApiError } from '../http/api-error';
import type { OwnerScope } from '../restaurants/owner-transaction';
import { getDraft, storeDraft } from './drafts';
import { createPublication, findCurrentPublication } from './publications';

/** Prevents an owner from publishing or discarding a concurrent edit that they have not seen. */
async function getReviewedDraft(
  { transaction, restaurant }: OwnerScope,
  reviewedRevision: number,
): Promise<DraftMenu> {
  const { revision, menu } = await getDraft(transaction, restaurant.id);
  if (revision !== reviewedRevision) {
    throw new ApiError(409, 'draft_changed', `revision must be ${revision}, received ${reviewedRevision}`);
  }
  return menu;
}

/** A draft without changes keeps the current version, so a retried request publishes once. */
export async function publishDraft(
  scope: OwnerScope,
  reviewedRevision: number,
): Promise<{ version: number }> {
  const menu = await getReviewedDraft(scope, reviewedRevision);
  const current = await findCurrentPublication(scope.transaction, scope.restaurant.id);
  const changes = listMenuChanges(current?.menu ?? EMPTY_DRAFT_MENU, menu);
  if (current && changes.length === 0) return { version: current.version };
  return { version: await createPublication(scope, menu, changes) };
}

export async function discardDraft(
  scope: OwnerScope,
  reviewedRevision: number,
): Promise<{ revision: number }> {
  await getReviewedDraft(scope, reviewedRevision);
  const current = await findCurrentPublication(scope.transaction, scope.restaurant.id);
  return storeDraft(scope, current?.menu ?? EMPTY_DRAFT_MENU);
}
