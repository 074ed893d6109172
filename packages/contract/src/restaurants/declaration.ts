import {
  ALLERGEN_CODES,
  computeVerdict,
  createAllergyItem,
  listUsedComponents,
  type AllergenCode,
  type DishFacts,
  type ReasonCode,
} from '@menu/food';
import type { DraftDish, MenuComponent } from './draft-menu';

export type DeclaredAllergens = Pick<DraftDish, 'contains' | 'mayContain'>;

/** What a text itself leaves open, as opposed to what a recipe often contains. */
const STATED_POSSIBILITY_CODES: ReasonCode[] = ['may_contain', 'general_term', 'serving_suggestion'];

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

/** The allergens that the analysed text states as certain or as possible. */
export function listStatedAllergens(facts: DishFacts): DeclaredAllergens {
  const stated: DeclaredAllergens = { contains: [], mayContain: [] };
  for (const code of ALLERGEN_CODES) {
    const { status, reasons } = computeVerdict(facts, [createAllergyItem(code)]);
    if (status === 'red') stated.contains.push(code);
    else if (reasons.some((reason) => STATED_POSSIBILITY_CODES.includes(reason.code)))
      stated.mayContain.push(code);
  }
  return stated;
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
