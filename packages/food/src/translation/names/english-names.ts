import type { NameEntry } from '../../data/data-schemas';
import { getCoreEntries, getFoodEntry } from '../../graph/food-graph';
import type { FoodSense } from '../../lexicon/dictionary';
import { findNameEntry } from '../../lexicon/food-names';
import { matchSubterms, type Term } from '../../lexicon/match-terms';
import { memoiseByKey } from '../../memoise';
import { createUnknownTerm, shiftTerms } from '../terms/create-terms';
import { paraphraseText } from '../terms/paraphrase-text';
import { getRole } from '../word-predicates';
import { isInRecipe, listPartIds } from './literal-parts';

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

export function isCoreSense({ foodId, isVariety }: FoodSense): boolean {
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
  const subterms = isSplittable ? matchSubterms(text.slice(term.start, term.end), 'en') : [];
  if (subterms.length < 2) return [isOwnName ? createUnknownTerm(term) : term];
  return shiftTerms(subterms, term.start).flatMap((subterm) => splitIntoCoreTerms(subterm, text, foodId));
}

function createEnglishEntry(name: string, terms: readonly Term[], foodId: string): NameEntry {
  const { wordClass } = getFoodEntry(foodId);
  // A foreign adjective keeps its position: "sole meunière".
  const isForeignAdjective = wordClass === 'adjective' && /[à-ÿ]\w*e$/.test(name);
  if (isForeignAdjective || /(?:^| )(?:in|with|on|of|from|à|a la) /.test(name))
    return { name, position: 'after' };
  const lastId = terms[terms.length - 1]?.foods[0]?.foodId;
  const head = lastId ? findNameEntry(lastId, 'en') : undefined;
  if (head?.plural && name.endsWith(head.plural))
    return { name, modifier: name.slice(0, -head.plural.length) + head.name };
  if (head?.plural && name.endsWith(head.name))
    return { name, plural: name.slice(0, -head.name.length) + head.plural };
  if (!head && wordClass === 'noun' && /^[a-z]+[^hsxy]$/.test(name)) return { name, plural: `${name}s` };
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
  return { text, terms, foodIds, entry: createEnglishEntry(englishName, terms, foodId), isDescription };
});
