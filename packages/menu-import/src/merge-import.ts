import { randomUUID } from 'node:crypto';
import {
  createDraftDish,
  getNameKey,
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
import { groupBy, isEqual } from 'es-toolkit';
import { computeConfirmationChecksum } from './confirmation-checksum';
import { assertDishCount } from './import-error';

/**
 * Adds the imported dishes to `menu`, updating those that it already has. An import never deletes a dish,
 * empties a field, or removes or lowers a declared allergen: an outdated file must not be able to cause a green.
 * @throws ImportError when the result would exceed the dish limit.
 */
export function mergeImportedDishes(
  menu: DraftMenu,
  importedDishes: ImportedDish[],
): { menu: DraftMenu; summary: ImportSummary } {
  const matches = matchDishes(menu.dishes, importedDishes);
  assertDishCount(menu.dishes.length + importedDishes.length - matches.size);

  const dishesById = new Map(menu.dishes.map((dish) => [dish.id, dish]));
  const summary = { addedCount: 0, updatedCount: 0, unchangedCount: 0, retainedDeclarationCount: 0 };
  for (const imported of importedDishes) {
    const existing = matches.get(imported);
    const dish = updateDish(existing ?? createDraftDish({ id: randomUUID() }), imported, menu.components);
    dishesById.set(dish.id, dish);
    if (!existing) summary.addedCount++;
    else if (isEqual(existing, dish)) summary.unchangedCount++;
    else summary.updatedCount++;
    if (
      dish.contains.length > imported.contains.length ||
      dish.mayContain.length > imported.mayContain.length
    ) {
      summary.retainedDeclarationCount++;
    }
  }
  return { menu: replaceDishes(menu, groupDishesBySection([...dishesById.values()])), summary };
}

function updateDish(existing: DraftDish, imported: ImportedDish, components: MenuComponent[]): DraftDish {
  const dish: DraftDish = {
    ...existing,
    section: imported.section ?? existing.section,
    name: imported.name,
    description: imported.description ?? existing.description,
    ingredients: imported.ingredients ?? existing.ingredients,
    price: imported.price ?? existing.price,
    isSoldOut: imported.isSoldOut ?? existing.isSoldOut,
    ...normaliseDeclaration(
      [...existing.contains, ...imported.contains],
      [...existing.mayContain, ...imported.mayContain],
    ),
  };
  const isStillConfirmed =
    existing.isConfirmed && getRecipeKey(existing, components) === getRecipeKey(dish, components);
  const isConfirmedByFile =
    imported.confirmation !== undefined &&
    imported.confirmation === computeConfirmationChecksum(dish, components);
  return { ...dish, isConfirmed: isStillConfirmed || isConfirmedByFile };
}

/**
 * Pairs dishes by section and name, duplicates in order. A name alone is enough only where one side has no
 * section and the name is unique on both: "Salmon" under Maki is not "Salmon" under Mains.
 */
function matchDishes(
  existingDishes: DraftDish[],
  importedDishes: ImportedDish[],
): Map<ImportedDish, DraftDish> {
  const getFullKey = ({ section = '', name }: ImportedDish): string =>
    JSON.stringify([section, name].map(getNameKey));
  const getNameOnlyKey = ({ name }: ImportedDish): string => JSON.stringify(getNameKey(name));
  const unmatchedByFullKey = groupBy(existingDishes, getFullKey);
  const existingByName = groupBy(existingDishes, getNameOnlyKey);
  const importedByName = groupBy(importedDishes, getNameOnlyKey);

  function findByUniqueName(imported: ImportedDish): DraftDish | undefined {
    const key = getNameOnlyKey(imported);
    if (existingByName[key]?.length !== 1 || importedByName[key]?.length !== 1) return undefined;
    return existingByName[key].find((existing) => !imported.section || existing.section === '');
  }

  const matches = new Map<ImportedDish, DraftDish>();
  for (const imported of importedDishes) {
    const existing = unmatchedByFullKey[getFullKey(imported)]?.shift() ?? findByUniqueName(imported);
    if (existing) matches.set(imported, existing);
  }
  return matches;
}
