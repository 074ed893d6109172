import { randomUUID } from 'node:crypto';
import {
  createDraftDish,
  getRecipeKey,
  groupDishesBySection,
  normaliseDeclaration,
  replaceDishes,
  type DraftDish,
  type DraftMenu,
  type ImportedDish,
  type ImportSummary,
  type MenuComponent,
} from '@menu/contract';
import { isEqual } from 'es-toolkit';
import { computeConfirmationChecksum } from './confirmation-checksum';
import { assertDishCount } from './import-error';
import { matchDishes } from './match-dishes';
import { retainStatedAllergens } from './retain-allergens';

/**
 * Adds the imported dishes to `menu`, updating those that it already has. An import never deletes a dish,
 * empties a field, or removes or lowers an allergen: an outdated file must not be able to cause a green.
 * @throws ImportError when the result would exceed the dish limit.
 */
export function mergeImportedDishes(
  menu: DraftMenu,
  importedDishes: ImportedDish[],
  sourceLanguages: readonly string[],
): { menu: DraftMenu; summary: ImportSummary } {
  const matches = matchDishes(menu.dishes, importedDishes);
  assertDishCount(menu.dishes.length + importedDishes.length - matches.size);

  const dishesById = new Map(menu.dishes.map((dish) => [dish.id, dish]));
  const summary = { addedCount: 0, updatedCount: 0, unchangedCount: 0, retainedDeclarationCount: 0 };
  for (const imported of importedDishes) {
    const existing = matches.get(imported);
    const updated = updateDish(existing ?? createDraftDish({ id: randomUUID() }), imported);
    const recipe = existing
      ? retainStatedAllergens(existing, updated, menu.components, sourceLanguages)
      : updated;
    const dish = { ...recipe, isConfirmed: isRecipeConfirmed(recipe, existing, imported, menu.components) };
    dishesById.set(dish.id, dish);
    if (!existing) summary.addedCount++;
    else if (isEqual(existing, dish)) summary.unchangedCount++;
    else summary.updatedCount++;
    if (
      dish.ingredients.length > updated.ingredients.length ||
      dish.contains.length > imported.contains.length ||
      dish.mayContain.length > imported.mayContain.length
    ) {
      summary.retainedDeclarationCount++;
    }
  }
  return { menu: replaceDishes(menu, groupDishesBySection([...dishesById.values()])), summary };
}

function updateDish(existing: DraftDish, imported: ImportedDish): DraftDish {
  return {
    ...existing,
    section: imported.section ?? existing.section,
    name: imported.name,
    description: appendNote(imported.description ?? existing.description, imported.note),
    ingredients: imported.ingredients ?? existing.ingredients,
    price: imported.price ?? existing.price,
    isSoldOut: imported.isSoldOut ?? existing.isSoldOut,
    ...normaliseDeclaration(
      [...existing.contains, ...imported.contains],
      [...existing.mayContain, ...imported.mayContain],
    ),
  };
}

export function appendNote(description: string, note = ''): string {
  return description.includes(note) ? description : `${description}\n${note}`.trim();
}

/** Whether the kitchen confirmed exactly this recipe, in the draft or before it was exported. */
function isRecipeConfirmed(
  recipe: DraftDish,
  existing: DraftDish | undefined,
  { confirmation }: ImportedDish,
  components: MenuComponent[],
): boolean {
  if (existing?.isConfirmed && getRecipeKey(existing, components) === getRecipeKey(recipe, components))
    return true;
  return confirmation !== undefined && confirmation === computeConfirmationChecksum(recipe, components);
}
