import type { MarkerId, NameEntry } from '../data/data-schemas';
import { getCoreEntries, getFoodEntry } from '../graph/food-graph';
import type { FoodSense } from '../lexicon/dictionary';
import { foldText, removeAccents } from '../lexicon/fold-text';
import { findNameEntry } from '../lexicon/food-names';
import type { Term } from '../lexicon/match-terms';
import { memoiseByKey } from '../memoise';
import { hasFigurativePart, isInRecipe, listPartIds } from './literal-parts';
import { paraphraseText } from './paraphrase-text';
import { shiftTerms, splitTerm } from './split-term';
import { getRole, hasKind, hasNounSense, isCompositeFood } from './word-roles';

/** The `englishName` of a cuisine's entry, divided into terms of the core vocabulary. */
export interface EnglishName {
  text: string;
  terms: Term[];
  foodIds: string[];
  /** The name as English generates it. */
  entry: NameEntry;
  /** It has an adjective or a connective, so a noun before it would not modify its head. */
  isDescription: boolean;
}

// prettier-ignore
const TRANSLATABLE_MARKERS: readonly MarkerId[] = [
  'article', 'and', 'or', 'of', 'with', 'in', 'on', 'for', 'served_with', 'stuffed_with', 'topped_with',
];

/** The letters that "Taggiasca" shares with "taggiasche". */
const PROPER_NAME_STEM_LENGTH = 6;

/** The endings of the English adjectives for places, which no other language can use. */
const DEMONYM_PATTERN = /(?:an|ese|ish|ic)$/;

function isCoreSense({ foodId, isVariety }: FoodSense): boolean {
  return !isVariety && getCoreEntries().has(foodId);
}

/** Splits each name that other languages lack. The food's own name becomes an unknown word, to stay as written. */
function splitIntoCoreTerms(term: Term, text: string, foodId: string): Term[] {
  // The "pepper" of "stuffed pepper" is the one in the recipe.
  const recipeSenses = term.foods.filter((sense) => isCoreSense(sense) && isInRecipe(sense.foodId, foodId));
  const coreSenses = recipeSenses.length > 0 ? recipeSenses : term.foods.filter(isCoreSense);
  if (term.foods.length === 0 || coreSenses.length > 0) return [{ ...term, foods: coreSenses }];
  const isOwnName = term.foods.some((sense) => sense.foodId === foodId);
  const isSplittable = !isOwnName || term.end - term.start === text.length;
  const subterms = isSplittable ? splitTerm(text.slice(term.start, term.end), 'en') : [];
  if (subterms.length < 2) return [isOwnName ? { ...term, type: 'unknown', foods: [] } : term];
  return shiftTerms(subterms, term.start).flatMap((subterm) => splitIntoCoreTerms(subterm, text, foodId));
}

function createEntry(name: string, terms: readonly Term[]): NameEntry {
  if (/(?:^| )(?:in|with|on|of|from|à|a la) /.test(name)) return { name, position: 'after' };
  const lastId = terms[terms.length - 1]?.foods[0]?.foodId;
  const head = lastId ? findNameEntry(lastId, 'en') : undefined;
  if (head?.plural && name.endsWith(head.plural))
    return { name, modifier: name.slice(0, -head.plural.length) + head.name };
  if (head?.plural && name.endsWith(head.name))
    return { name, plural: name.slice(0, -head.name.length) + head.plural };
  return { name, modifier: name.replace(/berries$/, 'berry') };
}

export const findEnglishName = memoiseByKey((foodId: string): EnglishName | null => {
  const { englishName } = getFoodEntry(foodId);
  if (!englishName) return null;
  const { text, terms: wholeTerms } = paraphraseText(englishName, 'en');
  const terms = wholeTerms.flatMap((term) => splitIntoCoreTerms(term, text, foodId));
  const foodIds = listPartIds(terms);
  const isDescription = terms.some(
    ({ marker, foods }) => marker ?? (foods[0] && getRole(foods[0]) !== 'noun'),
  );
  return { text, terms, foodIds, entry: createEntry(englishName, terms), isDescription };
});

function foldLoosely(text: string): string {
  return removeAccents(foldText(text));
}

export function containsName(text: string, name: string): boolean {
  return foldLoosely(text).includes(foldLoosely(name));
}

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
function isDoubtfulSense(sense: FoodSense, foodId: string): boolean {
  if (!isCompositeFood(sense) || isInRecipe(sense.foodId, foodId)) return false;
  return sense.isSynonym === true || (hasKind(sense, 'dessert') && !hasKind({ foodId }, 'dessert'));
}

/** Whether the English name can be translated by its words, without leaving an English one or adding a food. */
export function isTranslatable(englishName: EnglishName, foodId: string, sourceName: string): boolean {
  const { terms } = englishName;
  const isTranslatableTerm = (term: Term, index: number): boolean => {
    if (term.marker) return TRANSLATABLE_MARKERS.includes(term.marker);
    if (term.foods[0] && isDoubtfulSense(term.foods[0], foodId)) return false;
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
