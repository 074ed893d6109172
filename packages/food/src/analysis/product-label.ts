import { type Composition, createComposition, getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { getGrammar, LOAN_LANGUAGE } from '../lexicon/load-dictionary';
import { matchTerms } from '../lexicon/match-terms';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { listBracketFoodIds } from './breakdown';
import type { Phrase } from './parse-phrases';

const MIN_LABEL_LENGTH = 3;

// prettier-ignore
const KITCHEN_ADDITIVE_IDS = [
  'baking_soda', 'cream_of_tartar', 'monosodium_glutamate', 'agar', 'pectin', 'xanthan_gum', 'vanillin', 'flavouring',
];

/** Whether the list has an additive that only a manufacturer would use. */
export function hasAdditive(foodIds: readonly string[]): boolean {
  return foodIds.some((id) => isKindOf(id, 'additive') && !KITCHEN_ADDITIVE_IDS.includes(id));
}

/** Whether the phrase's brackets hold a manufacturer's list. A percentage is no sign of one: cooks write "70% cocoa". */
export function hasProductLabel(phrase: Phrase): boolean {
  const foodIds = listBracketFoodIds(phrase);
  return foodIds.length >= MIN_LABEL_LENGTH && hasAdditive(foodIds);
}

/** A class name ("flavouring", "starch", "extract") or a single ingredient, as opposed to a recipe ("stock"). */
const isLabelTerm = memoiseByKey((foodId: string): boolean => {
  if (isMenuWord(foodId) || isKindOf(foodId, 'additive') || foodId === 'spice' || foodId === 'spice_mix')
    return true;
  const { sources, always } = getFoodEntry(foodId);
  return (sources !== undefined && !always) || !getComposition(foodId).isComposite;
});

/** Annex II of EU 1169/2011 lists these; American laws do not. */
const EU_ONLY_ALLERGENS = ['celery', 'mustard', 'lupin', 'molluscs'];

/** European law requires a class name to state any allergen that it covers, so on a label it hides none. */
export function applyLabellingLaw(
  foodId: string,
  composition: Composition,
  language: LanguageCode,
): Composition {
  const { unverified, unspecified, isComposite } = composition;
  if (!unverified || !isLabelTerm(foodId) || getGrammar(language).allergenNumbers !== 'eu')
    return composition;
  // English, Spanish and Portuguese labels are also written outside Europe.
  const isEuropean = !['en', 'es', 'pt'].includes(language);
  const mayBeUnstated = (id: string): boolean =>
    !isAllergenCode(id) || (!isEuropean && EU_ONLY_ALLERGENS.includes(id));
  // "Vegetables" on a label excludes celery, but still leaves every untracked vegetable unverified.
  const isGeneralWord = unverified.some((id) => isKindOf(id, foodId));
  return createComposition({
    ...composition,
    unverified: unverified.filter(mayBeUnstated),
    unspecified: isGeneralWord ? unspecified?.filter((id) => id !== foodId) : unspecified,
    isComposite: isComposite || isGeneralWord,
  });
}

/** Outside Europe a label writes "preservative (223)" for E223. */
export function listNumberedAdditives(numberText: string, { foodIds, parent }: Phrase): readonly FoodSense[] {
  const followsClassName = [...foodIds, ...(parent?.foodIds ?? [])].some((id) => isKindOf(id, 'additive'));
  if (!followsClassName) return [];
  const codes = numberText
    .normalize('NFKC')
    .split(',')
    .filter((code) => /^\d{3,4}$/.test(code));
  return codes.flatMap((code) => matchTerms(`e${code}`, LOAN_LANGUAGE)[0]?.foods ?? []);
}
