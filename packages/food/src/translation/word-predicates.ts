import { isClaimTerm, isConjunction } from '../analysis/clause-terms';
import { getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { FoodSense } from '../lexicon/dictionary';
import type { Term } from '../lexicon/match-terms';
import { hasTrait } from './food-traits';
import type { FoodReference, Word } from './word';

export function getRole({ foodId }: FoodSense): 'noun' | 'adjective' | 'phrase' {
  const { wordClass } = getFoodEntry(foodId);
  return wordClass === 'adjective' || wordClass === 'phrase' ? wordClass : 'noun';
}

export function hasNounSense(term: Term | undefined): boolean {
  return term?.foods.some((sense) => getRole(sense) === 'noun') ?? false;
}

/** A "without", or a claim such as "gluten-free". */
export function isFreeFromTerm(term: Term | undefined): boolean {
  return term?.marker === 'without' || term?.marker === 'without_suffix' || isClaimTerm(term);
}

/** A conjunction, a comma or a slash. */
export function isListSeparator(word: Word | undefined): boolean {
  return isConjunction(word) || isComma(word) || word?.text === '/';
}

export function isContentWord(word: Word | undefined): boolean {
  return word?.role === 'noun' || word?.role === 'adjective' || word?.role === 'unknown';
}

export function isComma(word: Word | undefined): boolean {
  return word?.role === 'punctuation' && /^[,，、،・･]$/.test(word.text);
}

/** A preposition that can introduce the complement of a participle: "wrapped in ham". */
export function isParticiplePreposition(word: Word | undefined): boolean {
  return word?.marker === 'with' || word?.marker === 'in' || word?.marker === 'on';
}

export function isNumber(word: Word | undefined): boolean {
  return word?.role === 'number' || hasTrait(word, 'numeral');
}

export function isFood(word: FoodReference): boolean {
  return word?.foodId !== undefined && !isMenuWord(word.foodId);
}

export function isCompositeFood(word: FoodReference): boolean {
  return word?.foodId !== undefined && isFood(word) && getComposition(word.foodId).isComposite === true;
}

export function hasKind(word: FoodReference, kindId: string): boolean {
  return word?.foodId !== undefined && isKindOf(word.foodId, kindId);
}

export function isDish(word: FoodReference): boolean {
  return hasKind(word, 'dish') || hasTrait(word, 'precedes_name');
}

export function isPasta(word: FoodReference): boolean {
  return hasTrait(word, 'precedes_name') && !hasKind(word, 'pizza');
}

export function isMeatOrSeafood(word: FoodReference): boolean {
  return hasKind(word, 'meat') || hasKind(word, 'seafood');
}

/** A cut, a piece or a container. */
export function isPart(word: FoodReference): boolean {
  return word?.foodId !== undefined && getFoodEntry(word.foodId).wordClass === 'part';
}

/** A stock phrase such as "of your choice", whichever role it has in the text. */
export function isStockPhrase(word: FoodReference): boolean {
  return word?.foodId !== undefined && getFoodEntry(word.foodId).wordClass === 'phrase';
}
