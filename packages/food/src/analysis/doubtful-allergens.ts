import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { findBreakdownIds, isFullLabel, listMissingAllergens } from './breakdown';
import { hasSense } from './clause-terms';
import type { Phrase } from './parse-phrases';
import { hasSourceModifier } from './source-modifier';

const CONDIMENT_IDS = ['sauce', 'dressing', 'dip', 'seasoning', 'spice', 'spice_mix'];

/** "Kebab sauce" is made for a kebab or in its style, and need not contain one. */
function modifiesCondiment(
  foodId: string,
  { terms }: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  const headIndex = getGrammar(language).modifierPosition === 'before' ? index + 1 : index - 1;
  return hasSense(terms[headIndex]?.term, CONDIMENT_IDS) && isKindOf(foodId, 'dish');
}

/** Empty for a food with a second allergen: an "oat scone" is no imitation. */
const listImitationSources = memoiseByKey((foodId: string): readonly string[] =>
  getCertainAllergens(foodId).length === 1
    ? getCertainIds(foodId).flatMap((id) => getFoodEntry(id).imitatedWith ?? [])
    : [],
);

/** "Soy quark" */
function isNamedAsImitation(
  foodId: string,
  { terms }: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  const sourceIds = listImitationSources(foodId);
  return (
    sourceIds.length > 0 &&
    hasSourceModifier((id) => sourceIds.includes(id), terms, index, getGrammar(language))
  );
}

/** "Yoghurt (coconut milk, …)", where the full label of the product itself has no milk. */
function isLabelledAsImitation(foodId: string, phrase: Phrase): boolean {
  if (phrase.foodIds.length > 1 || getComposition(foodId).isComposite) return false;
  const breakdownIds = findBreakdownIds(phrase);
  return (
    breakdownIds !== undefined &&
    isFullLabel(breakdownIds) &&
    !getIdentityIds(foodId).some(isAllergenCode) &&
    listMissingAllergens(foodId, breakdownIds).includes('milk')
  );
}

/** The wheat of "glucose syrup (wheat)". */
function isExemptSource(foodId: string, { parent }: Phrase): boolean {
  if (parent?.children.length !== 1 || parent.foodIds.length !== 1) return false;
  return parent.foodIds.some((id) => getFoodEntry(id).exemptSources?.includes(foodId));
}

/** Whether the context of the food at `phrase.terms[index]` makes its usual allergens only possible. */
export function hasDoubtfulAllergens(
  foodId: string,
  phrase: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  if (isExemptSource(foodId, phrase)) return true;
  if (phrase.children.length > 0 && isLabelledAsImitation(foodId, phrase)) return true;
  return (
    phrase.terms.length > 1 &&
    (modifiesCondiment(foodId, phrase, index, language) ||
      isNamedAsImitation(foodId, phrase, index, language))
  );
}
