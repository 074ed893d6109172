import { getNameKey, type DraftDish, type ImportedDish } from '@menu/contract';
import { groupBy, isEqual } from 'es-toolkit';

function getFullKey({ section = '', name }: ImportedDish): string {
  return JSON.stringify([section, name].map(getNameKey));
}

function getNameOnlyKey({ name }: ImportedDish): string {
  return JSON.stringify(getNameKey(name));
}

/** "Salmon" under Maki is not "Salmon" under Mains, unless its recipe shows that the section was renamed. */
function isSameDish(existing: DraftDish, { section, description, ingredients }: ImportedDish): boolean {
  if (!section || existing.section === '') return true;
  return description === existing.description || isEqual(ingredients, existing.ingredients);
}

/** Pairs dishes by section and name, duplicates in order, and then by a name that is unique on both sides. */
export function matchDishes(
  existingDishes: DraftDish[],
  importedDishes: ImportedDish[],
): Map<ImportedDish, DraftDish> {
  const unmatchedByFullKey = groupBy(existingDishes, getFullKey);
  const existingByName = groupBy(existingDishes, getNameOnlyKey);
  const importedByName = groupBy(importedDishes, getNameOnlyKey);

  function findByUniqueName(imported: ImportedDish): DraftDish | undefined {
    const key = getNameOnlyKey(imported);
    if (existingByName[key]?.length !== 1 || importedByName[key]?.length !== 1) return undefined;
    return existingByName[key].find((existing) => isSameDish(existing, imported));
  }

  const matches = new Map<ImportedDish, DraftDish>();
  for (const imported of importedDishes) {
    const existing = unmatchedByFullKey[getFullKey(imported)]?.shift() ?? findByUniqueName(imported);
    if (existing) matches.set(imported, existing);
  }
  return matches;
}
