import { type Composition, createComposition, getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { isAdditive, isAdditiveClass, isIndustrialAdditive } from './additives';
import { hasPercentage, listBracketFoodIds, listMissingAllergens, MIN_FULL_LIST_LENGTH } from './breakdown';
import { hasFood, type Phrase } from './parse-phrases';

const MIN_LABEL_LENGTH = 3;

/** A cook may write "thickener" or "pectin", but only a label has "thickener (pectin)". */
function declaresAdditive(phrase: Phrase): boolean {
  const { foodIds } = phrase;
  if (foodIds.some(isIndustrialAdditive)) return true;
  return (
    foodIds.some(isAdditiveClass) &&
    [...foodIds, ...listBracketFoodIds(phrase)].some((id) => isAdditive(id) && !isAdditiveClass(id))
  );
}

/** Cooks write "70% cocoa" or "flavouring", but not both in one list. */
function hasPercentageAndFlavouring(phrase: Phrase): boolean {
  return phrase.children.some(({ foodIds }) => foodIds.includes('flavouring')) && hasPercentage(phrase);
}

/** 0 unless the brackets hold a manufacturer's list. A label nested in them is no sign: a cook's recipe can quote one. */
function computeLabelLength(phrase: Phrase): number {
  const entries = phrase.children.filter(hasFood);
  if (entries.length < MIN_LABEL_LENGTH) return 0;
  return entries.some(declaresAdditive) || hasPercentageAndFlavouring(phrase) ? entries.length : 0;
}

/** In "fat blend/cooking cream (…)" both names belong to the label, if it has every allergen of the first. */
function isAliasOfProduct(alias: Phrase, product: Phrase, text: string): boolean {
  if (alias.children.length > 0 || !product.children[0]?.labelLength) return false;
  const separator = text.slice(alias.terms[alias.terms.length - 1]?.term.end, product.terms[0]?.term.start);
  if (separator.normalize('NFKC').trim() !== '/') return false;
  const ingredientIds = listBracketFoodIds(product);
  return alias.foodIds.every((id) => listMissingAllergens(id, ingredientIds).length === 0);
}

function assignLabelLengths(phrase: Phrase): void {
  const labelLength = phrase.labelLength || computeLabelLength(phrase);
  for (const child of phrase.children) {
    child.labelLength = labelLength;
    if (child.children.length > 0) assignLabelLengths(child);
  }
}

function mergeProductAliases(phrases: Phrase[], text: string): void {
  for (let index = phrases.length - 1; index >= 0; index--) {
    const product = phrases[index] as Phrase;
    const alias = phrases[index - 1];
    mergeProductAliases(product.children, text);
    if (!alias || !isAliasOfProduct(alias, product, text)) continue;
    product.terms.unshift(...alias.terms);
    product.foodIds.unshift(...alias.foodIds);
    phrases.splice(--index, 1);
  }
}

/** Sets `labelLength` on every phrase of a manufacturer's list, and makes one phrase of the names of its product. */
export function markProductLabels(phrases: Phrase[], text: string): void {
  for (const phrase of phrases) if (phrase.children.length > 0) assignLabelLengths(phrase);
  if (/[/／]/.test(text)) mergeProductAliases(phrases, text);
}

/** Whether the term at `offset` is on a label or names its supplier. Letters there are not a restaurant's menu codes. */
export function isLabelText(offset: number, phrases: readonly Phrase[]): boolean {
  return phrases.some(({ terms, children, labelLength, isLabelNote }) =>
    terms.some(({ term }) => term.start === offset)
      ? labelLength > 0 || isLabelNote
      : isLabelText(offset, children),
  );
}

/** A class name ("flavouring", "starch", "spices") or a single ingredient, as opposed to a recipe ("stock"). */
const isLabelTerm = memoiseByKey((foodId: string): boolean => {
  const { sources, always, isMixture } = getFoodEntry(foodId);
  if (isMenuWord(foodId) || isAdditive(foodId) || isMixture) return true;
  return (sources !== undefined && !always) || !getComposition(foodId).isComposite;
});

/** Annex II of EU 1169/2011 lists these; American laws do not. */
const EU_ONLY_ALLERGENS = ['celery', 'mustard', 'lupin', 'molluscs'];

/**
 * European law requires a label to state each allergen, so a class name on one hides none. Nor does a recipe, unless
 * the label is short enough to be a kitchen's summary of it.
 */
export function applyLabellingLaw(
  foodId: string,
  composition: Composition,
  { labelLength }: Phrase,
  language: LanguageCode,
): Composition {
  const { unverified, unspecified, isComposite } = composition;
  if (labelLength === 0 || !unverified || getGrammar(language).allergenNumbers !== 'eu') return composition;
  if (labelLength < MIN_FULL_LIST_LENGTH && !isLabelTerm(foodId)) return composition;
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
