import { isMenuWord } from '../graph/food-graph';
import type { NounPhrase, Word } from './syntax-tree';

// prettier-ignore
const NUMBER_WORD_IDS = new Set<string | undefined>([
  'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine', 'ten', 'eleven', 'twelve',
]);

// prettier-ignore
const UNIT_IDS = new Set<string | undefined>([
  'gram', 'kilogram', 'litre', 'millilitre', 'centilitre', 'ounce', 'pound_weight', 'centimetre', 'inch', 'minute',
  'hour', 'day', 'week', 'month', 'year',
]);

export function isNumber(word: Word): boolean {
  return word.role === 'number' || NUMBER_WORD_IDS.has(word.foodId);
}

export function isUnit(word: Word | undefined): boolean {
  return UNIT_IDS.has(word?.foodId);
}

/** Digits before a food can be its number on the menu, so they make only a unit or a portion plural. */
export function applyQuantity(nounPhrase: NounPhrase, quantity: Word): NounPhrase {
  const nouns = nounPhrase.nouns.map((noun, index) => {
    const isCountedByDigits =
      Number(quantity.text) > 1 && noun.foodId !== undefined && isMenuWord(noun.foodId);
    const isCounted = index === 0 && (isCountedByDigits || NUMBER_WORD_IDS.has(quantity.foodId));
    return isCounted ? { ...noun, isPlural: true } : noun;
  });
  return { ...nounPhrase, nouns, quantity };
}
