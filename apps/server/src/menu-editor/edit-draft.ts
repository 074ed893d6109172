import {
  applyMenuEdit,
  EditConflictError,
  listMenuChanges,
  type DraftMenu,
  type MenuEdit,
  type MenuEditOf,
} from '@menu/contract';
import type { Models } from '@menu/models';
import { ApiError } from '../http/api-error';
import type { OwnerScope } from '../restaurants/owner-transaction';
import { compareCorrectionAllergens } from './corrections';
import { getDraft, storeDraft } from './drafts';
import { createPublication, findCurrentPublication } from './publications';
import { listSourceLanguages } from './source-languages';

export async function editDraft(
  scope: OwnerScope,
  models: Models,
  edit: MenuEdit,
): Promise<{ revision: number }> {
  const { menu } = await getDraft(scope.transaction, scope.restaurant.id);
  if (edit.type === 'set_correction')
    assertSameAllergens(edit, listSourceLanguages(models, menu, scope.restaurant));
  if (edit.type === 'set_sold_out') await publishSoldOut(scope, edit);
  return storeDraft(scope, applyEditOrReject(menu, edit));
}

function applyEditOrReject(menu: DraftMenu, edit: MenuEdit): DraftMenu {
  try {
    return applyMenuEdit(menu, edit);
  } catch (error) {
    throw error instanceof EditConflictError ? new ApiError(409, 'edit_conflict', error.message) : error;
  }
}

function assertSameAllergens(
  { language, sourceText, text }: MenuEditOf<'set_correction'>,
  sourceLanguages: string[],
): void {
  if (text === null) return;
  const details = compareCorrectionAllergens({ language, sourceText, text }, sourceLanguages);
  if (details.added.length > 0 || details.dropped.length > 0) {
    throw new ApiError(
      422,
      'correction_changes_allergens',
      'text must state the same allergens as sourceText',
      { details },
    );
  }
}

/** Sold out reaches diners at once, without the draft's other changes. */
async function publishSoldOut(scope: OwnerScope, edit: MenuEditOf<'set_sold_out'>): Promise<void> {
  const current = await findCurrentPublication(scope.transaction, scope.restaurant.id);
  if (!current) return;
  const menu = applyMenuEdit(current.menu, edit);
  const changes = listMenuChanges(current.menu, menu);
  if (changes.length > 0) await createPublication(scope, menu, changes);
}
