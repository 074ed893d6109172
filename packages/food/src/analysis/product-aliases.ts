import { getCertainIds, getComposition } from '../graph/composition';
import { isAllergenCode } from '../restrictions';
import { hasFood, type Phrase } from './parse-phrases';
import { getOwnLabel } from './product-label';

function hasUsualAllergens(foodId: string, ingredientIds: readonly string[]): boolean {
  const listedIds = ingredientIds.flatMap(getCertainIds);
  const usualIds = [...getCertainIds(foodId), ...(getComposition(foodId).often ?? [])];
  const usualAllergens = usualIds.filter(isAllergenCode);
  return usualAllergens.length > 0 && usualAllergens.every((allergen) => listedIds.includes(allergen));
}

/** "Fat blend/cooking cream (…)" names one product twice. Two recipes, as in "pesto/ketchup (…)", are a choice. */
function isAliasOfProduct(alias: Phrase, product: Phrase, text: string): boolean {
  if (alias.children.length > 0 || !hasFood(product) || !getOwnLabel(product)) return false;
  if (product.foodIds.some((id) => getComposition(id).isComposite)) return false;
  const separator = text.slice(alias.terms[alias.terms.length - 1]?.term.end, product.terms[0]?.term.start);
  return (
    separator.normalize('NFKC').trim() === '/' &&
    alias.foodIds.every((id) => hasUsualAllergens(id, product.bracketFoodIds))
  );
}

/** Moves the first name of a labelled product into the phrase of the second, so that the label describes both. */
export function mergeProductAliases(phrases: readonly Phrase[], text: string): Phrase[] {
  const mergedPhrases: Phrase[] = [];
  for (const phrase of phrases) {
    phrase.children = mergeProductAliases(phrase.children, text);
    const previousPhrase = mergedPhrases[mergedPhrases.length - 1];
    if (previousPhrase && isAliasOfProduct(previousPhrase, phrase, text)) {
      phrase.terms = [...previousPhrase.terms, ...phrase.terms];
      phrase.foodIds = [...previousPhrase.foodIds, ...phrase.foodIds];
      mergedPhrases.pop();
    }
    mergedPhrases.push(phrase);
  }
  return mergedPhrases;
}
