import { getComposition } from '../graph/composition';
import { getFoodEntry } from '../graph/food-graph';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { isIndustrialAdditive } from './additives';
import { listBracketFoodIds } from './breakdown';
import { hasFood, type Phrase } from './parse-phrases';

/** One specific ingredient, such as cod or almond, and not a recipe or a general word such as "herbs". */
const isSingleIngredient = memoiseByKey((foodId: string): boolean => {
  const { is, always, sources } = getFoodEntry(foodId);
  const { isComposite, often = [] } = getComposition(foodId);
  return (is ?? always) !== undefined && !sources && !isComposite && !often.some(isAllergenCode);
});

/** "Cod (Gadus morhua, Barents Sea)" */
function isOriginOrSpecies(phrase: Phrase): boolean {
  const { parent, connective } = phrase;
  if (!parent || !hasFood(parent) || hasFood(phrase) || connective === 'with') return false;
  return (
    parent.foodIds.every(isSingleIngredient) &&
    listBracketFoodIds(parent).every((id) => parent.foodIds.includes(id))
  );
}

/** "Acme almonds (almonds)" */
function isBrandOfListedFood(phrase: Phrase): boolean {
  const bracketFoodIds = listBracketFoodIds(phrase);
  return (
    hasFood(phrase) && phrase.foodIds.every((id) => isSingleIngredient(id) && bracketFoodIds.includes(id))
  );
}

/** "Konjac (E425)" */
function isNameOfAdditive(phrase: Phrase): boolean {
  const bracketFoodIds = listBracketFoodIds(phrase);
  return phrase.labelLength > 0 && bracketFoodIds.length > 0 && bracketFoodIds.every(isIndustrialAdditive);
}

/** Whether, in a supplier's specification, the phrase could only describe an ingredient that the text identifies. */
export function isProductDetail(phrase: Phrase): boolean {
  return isOriginOrSpecies(phrase) || isBrandOfListedFood(phrase) || isNameOfAdditive(phrase);
}
