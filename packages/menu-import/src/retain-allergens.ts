import {
  listStatedAllergens,
  type DeclaredAllergens,
  type DraftDish,
  type MenuComponent,
} from '@menu/contract';
import { analyseDish, type DishText } from '@menu/food';
import { difference } from 'es-toolkit';
import { combineDeclarations, hasAllergens } from './cells/parse-allergen-list';

/** The allergens that `stated` has at a higher level than `covered`. */
function subtractAllergens(stated: DeclaredAllergens, covered: DeclaredAllergens): DeclaredAllergens {
  return {
    contains: difference(stated.contains, covered.contains),
    mayContain: difference(stated.mayContain, [...covered.contains, ...covered.mayContain]),
  };
}

/**
 * Restores the allergens that only the replaced text of `existing` states, since the file may be older than
 * the draft. Such an ingredient stays in the list; an allergen of the description becomes a declared one.
 */
export function retainStatedAllergens(
  existing: DraftDish,
  updated: DraftDish,
  components: MenuComponent[],
  sourceLanguages: readonly string[],
): DraftDish {
  const removedIngredients = difference(existing.ingredients, updated.ingredients);
  if (removedIngredients.length === 0 && updated.description.includes(existing.description)) return updated;

  const analyseText = (text: DishText): DeclaredAllergens =>
    listStatedAllergens(analyseDish({ ...text, components }, sourceLanguages));
  const covered = combineDeclarations([analyseText(updated), updated]);
  const listLostAllergens = (text: string): DeclaredAllergens =>
    subtractAllergens(analyseText({ name: '', ingredients: [text] }), covered);
  const retainedIngredients = removedIngredients.filter((text) => hasAllergens(listLostAllergens(text)));
  return {
    ...updated,
    ingredients: [...updated.ingredients, ...retainedIngredients],
    ...combineDeclarations([updated, listLostAllergens(existing.description)]),
  };
}
