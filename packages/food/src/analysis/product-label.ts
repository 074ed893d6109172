import { type Composition, createComposition, getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { memoiseByKey } from '../memoise';
import { isAllergenCode } from '../restrictions';
import { isAdditive, isAdditiveClass, isIndustrialAdditive } from './additives';
import { hasPercentage, MIN_FULL_LIST_LENGTH } from './breakdown';
import { hasFood, type Phrase } from './parse-phrases';

const MIN_LABEL_ENTRY_COUNT = 3;

/** A cook may write "thickener" or "pectin", but only a label has "thickener (pectin)". */
function declaresAdditive({ foodIds, bracketFoodIds }: Phrase): boolean {
  if (foodIds.some(isIndustrialAdditive)) return true;
  return (
    foodIds.some(isAdditiveClass) &&
    [...foodIds, ...bracketFoodIds].some((id) => isAdditive(id) && !isAdditiveClass(id))
  );
}

/** The foods after "Acme:" or "less than 2% of:" are entries of the same list. */
function listEntries(phrases: readonly Phrase[]): Phrase[] {
  return phrases.flatMap((phrase) => (hasFood(phrase) ? [phrase] : listEntries(phrase.children)));
}

/** A label nested in an entry is no sign of one: a cook's recipe can quote it. */
function detectLabel(bracketPhrases: readonly Phrase[], parent: Phrase): Phrase['label'] {
  const entries = listEntries(bracketPhrases);
  if (entries.length < MIN_LABEL_ENTRY_COUNT) return undefined;
  // Cooks write "70% cocoa" or "flavouring", but not both in one list.
  const isLabel =
    entries.some(declaresAdditive) ||
    (entries.some(({ foodIds }) => foodIds.includes('flavouring')) && hasPercentage(parent));
  if (!isLabel) return undefined;
  return entries.length >= MIN_FULL_LIST_LENGTH ? 'full' : 'short';
}

function groupByBracket(children: readonly Phrase[]): Phrase[][] {
  const brackets: Phrase[][] = [];
  for (const child of children) {
    const lastBracket = brackets[brackets.length - 1];
    if (lastBracket?.[0]?.bracketStartIndex === child.bracketStartIndex) lastBracket.push(child);
    else brackets.push([child]);
  }
  return brackets;
}

/** Sets `label` on each descendant of `phrase` that is on a manufacturer's label. */
export function markProductLabels(phrase: Phrase): void {
  if (!phrase.label && phrase.bracketEntryCount < MIN_LABEL_ENTRY_COUNT) return;
  for (const bracketPhrases of groupByBracket(phrase.children)) {
    const label = phrase.label ?? detectLabel(bracketPhrases, phrase);
    for (const child of bracketPhrases) {
      child.label = label;
      if (child.children.length > 0) markProductLabels(child);
    }
  }
}

/** The label in the phrase's own brackets. */
export function getOwnLabel({ children }: Phrase): Phrase['label'] {
  return children.find(({ label }) => label)?.label;
}

/** A class name ("flavouring", "starch", "spices") or a single ingredient, as opposed to a recipe ("stock"). */
const isLabelTerm = memoiseByKey((foodId: string): boolean => {
  const { sources, always, isMixture } = getFoodEntry(foodId);
  if (isMenuWord(foodId) || isAdditive(foodId) || isMixture) return true;
  return (sources !== undefined && !always) || !getComposition(foodId).isComposite;
});

/** Annex II of EU 1169/2011 lists these; American laws do not. */
const EU_ONLY_ALLERGENS = ['celery', 'mustard', 'lupin', 'molluscs'];

/** European law requires a label to state each allergen, so a class name hides none. On a full one, nor does a recipe. */
export function applyLabellingLaw(
  foodId: string,
  composition: Composition,
  { label }: Phrase,
  language: LanguageCode,
): Composition {
  const { unverified, unspecified, isComposite } = composition;
  if (!label || !unverified || getGrammar(language).allergenNumbers !== 'eu') return composition;
  if (label === 'short' && !isLabelTerm(foodId)) return composition;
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
