import { ALLERGEN_CODES, listUsedComponents, type AllergenCode } from '@menu/food';
import type { DraftDish, MenuComponent } from './draft-menu';

export type DeclaredAllergens = Pick<DraftDish, 'contains' | 'mayContain'>;

/** Sorts and deduplicates both lists. An allergen that is in both stays in `contains` only. */
export function normaliseDeclaration(
  contains: readonly AllergenCode[],
  mayContain: readonly AllergenCode[],
): DeclaredAllergens {
  return {
    contains: ALLERGEN_CODES.filter((code) => contains.includes(code)),
    mayContain: ALLERGEN_CODES.filter((code) => mayContain.includes(code) && !contains.includes(code)),
  };
}

/** Serialises everything that a kitchen's confirmation covers. The confirmation lapses when this changes. */
export function getRecipeKey(dish: DraftDish, components: MenuComponent[]): string {
  const usedComponents = listUsedComponents(dish, components)
    .map(({ name, ingredients }) => JSON.stringify([name, ingredients]))
    .sort();
  const { contains, mayContain } = normaliseDeclaration(dish.contains, dish.mayContain);
  return JSON.stringify([
    dish.name,
    dish.description,
    dish.ingredients,
    contains,
    mayContain,
    usedComponents,
  ]);
}
