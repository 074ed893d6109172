import type { MarkerId } from '../../data/data-schemas';
import { getFoodEntry } from '../../graph/food-graph';
import type { FoodSense } from '../../lexicon/dictionary';
import type { Term } from '../../lexicon/match-terms';
import { getRole, hasKind, hasNounSense, isCompositeFood } from '../word-predicates';
import { type EnglishName, isCoreSense } from './english-names';
import { hasFigurativePart, isInRecipe } from './literal-parts';
import { containsName } from './spellings';

// prettier-ignore
const TRANSLATABLE_MARKERS: readonly MarkerId[] = [
  'article', 'and', 'or', 'of', 'with', 'in', 'on', 'for', 'served_with', 'stuffed_with', 'topped_with',
];

/** The letters that "Taggiasca" shares with "taggiasche". */
const PROPER_NAME_STEM_LENGTH = 6;

/** The endings of the English adjectives for places, which no other language can use. */
const DEMONYM_PATTERN = /(?:an|ese|ish|ic)$/;

/** Whether the word of an English name comes from a source language: "Taggiasca olives", "pumpkin tortelli". */
function isLoanWord({ foods, start, end }: Term, { text }: EnglishName, sourceName: string): boolean {
  const word = text.slice(start, end);
  const stem = DEMONYM_PATTERN.test(word) ? `${word} ` : word.slice(0, PROPER_NAME_STEM_LENGTH);
  return (
    containsName(`${sourceName} `, stem) ||
    foods.some(({ foodId }) => getFoodEntry(foodId).internationalNames)
  );
}

/** Whether the graph fails to support a reading that may be the wrong one: the "Danish" of "Danish meatball". */
function isUnsupportedSense(sense: FoodSense, foodId: string): boolean {
  if (!isCompositeFood(sense) || isInRecipe(sense.foodId, foodId)) return false;
  return sense.isSynonym === true || (hasKind(sense, 'dessert') && !hasKind({ foodId }, 'dessert'));
}

/** Whether the English name can be translated by its words, without leaving an English one or adding a food. */
export function isTranslatable(englishName: EnglishName, foodId: string, sourceName: string): boolean {
  const { terms } = englishName;
  const isTranslatableTerm = (term: Term, index: number): boolean => {
    if (term.marker) return TRANSLATABLE_MARKERS.includes(term.marker);
    if (term.foods[0] && isUnsupportedSense(term.foods[0], foodId)) return false;
    if (term.foods.some(isCoreSense) || term.type === 'number' || term.type === 'separator') return true;
    // An unknown word can modify a noun, but the parser would not take it for the head.
    const isModifier =
      term.foods.length > 0 || (!terms[index + 1]?.marker && terms.slice(index).some(hasNounSense));
    return isModifier && isLoanWord(term, englishName, sourceName);
  };
  return (
    (getRole({ foodId }) === 'noun' ? terms.some(hasNounSense) : englishName.foodIds.length > 0) &&
    terms.every(isTranslatableTerm) &&
    !hasFigurativePart(terms, foodId)
  );
}
