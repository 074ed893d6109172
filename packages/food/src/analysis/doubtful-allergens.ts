import { getCertainAllergens, getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { hasSubstitute, listMissingAllergens } from './breakdown';
import { hasSense, isAdjective } from './clause-terms';
import type { Phrase } from './parse-phrases';
import { getOwnLabel } from './product-label';
import { hasSourceModifier } from './source-modifier';

const CONDIMENT_IDS = ['sauce', 'dressing', 'dip', 'seasoning', 'spice', 'spice_mix'];
const FLAVOUR_IDS = ['flavour', 'flavouring', 'natural_flavouring'];

/** "Sandwich sauce" is made for the dish or in its style, and lacks its bread or pasta. */
function modifiesCondiment(
  foodId: string,
  { terms }: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  const direction = getGrammar(language).modifierPosition === 'before' ? 1 : -1;
  const head = terms[index + direction];
  // A symbol between the two joins a dish and its sauce.
  const isAdjacent = head !== undefined && head.termIndex - direction === terms[index]?.termIndex;
  return (
    isAdjacent &&
    hasSense(head.term, CONDIMENT_IDS) &&
    isKindOf(foodId, 'dish') &&
    getCertainAllergens(foodId).join() === 'gluten'
  );
}

/** "Soy quark", but not "soy glazed cheese". */
function isNamedAsImitation(
  foodId: string,
  { terms }: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  const { imitatedWith } = getFoodEntry(foodId);
  if (!imitatedWith || terms.slice(1, -1).some(({ term }) => isAdjective(term))) return false;
  return hasSourceModifier((id) => imitatedWith.includes(id), terms, index, getGrammar(language));
}

/** False for milk itself, which nothing cancels. */
function isMadeFromMilk(foodId: string): boolean {
  const { always, isComposite } = getComposition(foodId);
  return !isComposite && (always?.includes('milk') ?? false);
}

/** "Yoghurt (coconut milk, …)", where the full label of the product itself has no milk. */
function isLabelledAsImitation(foodId: string, phrase: Phrase): boolean {
  if (phrase.foodIds.length > 1 || !isMadeFromMilk(foodId) || getOwnLabel(phrase) !== 'full') return false;
  const { bracketFoodIds } = phrase;
  const hasPlantBase =
    hasSubstitute('milk', bracketFoodIds) || bracketFoodIds.some((id) => isKindOf(id, 'vegetable_oil'));
  return hasPlantBase && listMissingAllergens(foodId, bracketFoodIds).includes('milk');
}

/** A label must state the milk of a "butter flavouring" that has any. */
function namesDairyFlavour(foodId: string, { label, terms, foodIds }: Phrase): boolean {
  return (
    label !== undefined &&
    foodIds.every((id) => id === foodId || FLAVOUR_IDS.includes(id)) &&
    terms.some(({ term }) => hasSense(term, FLAVOUR_IDS)) &&
    isMadeFromMilk(foodId)
  );
}

/** The wheat of "glucose syrup (wheat)", but not of "(contains wheat)". */
function isExemptSource(foodId: string, { parent, connective }: Phrase): boolean {
  if (connective || parent?.children.length !== 1 || parent.foodIds.length !== 1) return false;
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
      namesDairyFlavour(foodId, phrase) ||
      isNamedAsImitation(foodId, phrase, index, language))
  );
}
