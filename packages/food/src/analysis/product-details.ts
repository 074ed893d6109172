import { type Composition, getComposition } from '../graph/composition';
import { getFoodEntry } from '../graph/food-graph';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { isIndustrialAdditive } from './additives';
import { hasAlternativeInBrackets, listMissingAllergens, MIN_EXACT_BREAKDOWN_LENGTH } from './breakdown';
import type { FoodMention } from './mention';
import { hasFood, hasIngredientConnective, type Phrase } from './parse-phrases';

/** One specific ingredient, such as cod or almond, and not a recipe or a general word such as "herbs". */
const isSingleIngredient = memoiseByKey((foodId: string): boolean => {
  const { is, always, sources } = getFoodEntry(foodId);
  const { isComposite, often = [] } = getComposition(foodId);
  return (is ?? always) !== undefined && !sources && !isComposite && !often.some(isAllergenCode);
});

/** In "cod (Gadus morhua, Barents Sea)" the bracket lists no other food. */
function isNoteOnSingleIngredient(phrase: Phrase): boolean {
  const { parent } = phrase;
  if (!parent || !hasFood(parent) || hasFood(phrase) || hasIngredientConnective(phrase)) return false;
  return (
    parent.bracketEntryCount <= 1 &&
    parent.foodIds.every(isSingleIngredient) &&
    parent.bracketFoodIds.every((id) => parent.foodIds.includes(id))
  );
}

/** "Acme almonds (almonds)" */
function isBrandOfListedFood(phrase: Phrase): boolean {
  const { foodIds, bracketFoodIds } = phrase;
  return hasFood(phrase) && foodIds.every((id) => isSingleIngredient(id) && bracketFoodIds.includes(id));
}

/** "Konjac (E425)" */
function isNameOfAdditive({ label, bracketFoodIds }: Phrase): boolean {
  return label !== undefined && bracketFoodIds.length > 0 && bracketFoodIds.every(isIndustrialAdditive);
}

/** Whether the phrase stands where a supplier's specification gives a brand, an origin, a species or a second name. */
export function isProductDetail(phrase: Phrase): boolean {
  return isNoteOnSingleIngredient(phrase) || isBrandOfListedFood(phrase) || isNameOfAdditive(phrase);
}

/** A supplier's specification is complete however short it is: "pasta (durum wheat, water)". */
export function applySpecification({ foodId, phrase, composition }: FoodMention): Composition {
  if (!composition.unverified || !phrase || phrase.bracketEntryCount < MIN_EXACT_BREAKDOWN_LENGTH)
    return composition;
  const isComplete =
    !hasAlternativeInBrackets(phrase) && listMissingAllergens(foodId, phrase.bracketFoodIds).length === 0;
  return isComplete ? { ...composition, unverified: undefined } : composition;
}
