import { getCertainAllergens } from '../graph/composition';
import { memoiseByKey } from '../memoise';
import type { Dictionary, Meaning } from './dictionary';
import { canEndInflectedForm, type Lemma, listLemmaCandidates, mergeMeanings } from './lemmatise-word';
import { selectLoanMeaning, type WordLookup } from './look-up-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';
import { getScriptLimits } from './script-limits';

/** A part of a folded word, with offsets in that word. */
export interface WordPart extends WordLookup {
  start: number;
  end: number;
  /** The match may be a coincidence: its foods are only possible, and the word is not understood. */
  isUncertain?: boolean;
}

interface Segmentation {
  cost: number;
  lastPart?: WordPart;
  previous?: Segmentation;
}

const MAX_PART_LENGTH = 28;
const MIN_LOAN_PART_LENGTH = 5;

/** Fewer parts win; of equally many, uninflected ones; of those, the reading that names an allergen. */
const PART_COST = 100;
const ALTERED_PART_COST = 10;
const ALLERGEN_DISCOUNT = 1;
const UNKNOWN_CHARACTER_COST = 250;

const COMBINING_MARK_PATTERN = /\p{M}/u;

const getCompoundRules = memoiseByKey(({ grammar, foldText }: Dictionary) => ({
  linkers: (grammar.linkers ?? []).map(foldText),
  shortParts: (grammar.shortCompoundParts ?? []).map(foldText),
}));

/** In Latin script only the last part inflects; the others may end in a linker. */
function listPartCandidates(text: string, isLastPart: boolean, dictionary: Dictionary): Lemma[] {
  if (isLastPart || dictionary.grammar.script !== 'Latin') {
    return listLemmaCandidates(text, dictionary).filter(({ rule }) => !rule?.marker);
  }
  const linkers = getCompoundRules(dictionary).linkers.filter((linker) => text.endsWith(linker));
  return [{ key: text }, ...linkers.map((linker) => ({ key: text.slice(0, -linker.length) }))];
}

function findPart(word: string, start: number, end: number, dictionary: Dictionary): WordPart | undefined {
  const text = word.slice(start, end);
  const { minPartLength, isAlphabetic } = getScriptLimits(text.charAt(0));
  const { shortParts } = getCompoundRules(dictionary);
  const isLongEnough = (key: string): boolean => key.length >= minPartLength || shortParts.includes(key);
  if (!isLongEnough(text)) return undefined;

  const candidates = dictionary.meanings.has(text)
    ? [{ key: text }]
    : listPartCandidates(text, end === word.length, dictionary);
  const lemmas = candidates.filter(({ key }) => dictionary.meanings.has(key) && isLongEnough(key));
  const meaning = lemmas.length > 0 && mergeMeanings(lemmas, dictionary);
  if (meaning && isCompoundable(meaning, isAlphabetic))
    return { start, end, meaning, lemmas, loanLemmas: [] };
  if (!isAlphabetic) return undefined;

  const { meanings } = getDictionary(LOAN_LANGUAGE);
  const loanLemmas = candidates.filter(({ key }) => key.length >= MIN_LOAN_PART_LENGTH && meanings.has(key));
  const loanMeaning = loanLemmas.length > 0 ? selectLoanMeaning(loanLemmas) : undefined;
  return loanMeaning && { start, end, meaning: loanMeaning, lemmas: [], loanLemmas };
}

/** In an alphabet, the only function word inside a compound is a suffix such as "-frei". */
function isCompoundable({ foods, marker }: Meaning, isAlphabetic: boolean): boolean {
  return !isAlphabetic || foods.length > 0 || marker === undefined || marker.endsWith('_suffix');
}

function computePartCost(part: WordPart): number {
  const isAltered = part.lemmas[0]?.key.length !== part.end - part.start || part.lemmas[0].rule !== undefined;
  const hasAllergen = part.meaning?.foods.some(({ foodId }) => getCertainAllergens(foodId).length > 0);
  return PART_COST + (isAltered ? ALTERED_PART_COST : 0) - (hasAllergen ? ALLERGEN_DISCOUNT : 0);
}

export function createUnknownPart(start: number, end: number): WordPart {
  return { start, end, lemmas: [], loanLemmas: [] };
}

/** Finds the cheapest division by dynamic programming. Empty when there is none. */
function findCheapestParts(
  word: string,
  dictionary: Dictionary,
  maxPartLength: number,
  allowsUnknownParts: boolean,
): WordPart[] {
  const cheapestByEnd: (Segmentation | undefined)[] = [{ cost: 0 }];
  const offerPart = (previous: Segmentation, lastPart: WordPart, partCost: number): void => {
    const cost = previous.cost + partCost;
    if (cost < (cheapestByEnd[lastPart.end]?.cost ?? Infinity)) {
      cheapestByEnd[lastPart.end] = { cost, lastPart, previous };
    }
  };

  for (let start = 0; start < word.length; start++) {
    const previous = cheapestByEnd[start];
    if (!previous) continue;
    if (allowsUnknownParts) offerPart(previous, createUnknownPart(start, start + 1), UNKNOWN_CHARACTER_COST);
    const { isAlphabetic } = getScriptLimits(word.charAt(start));
    for (let end = start + 1; end <= Math.min(word.length, start + maxPartLength); end++) {
      const mayBeKnown =
        isAlphabetic ||
        dictionary.meanings.has(word.slice(start, end)) ||
        canEndInflectedForm(word.charAt(end - 1), dictionary);
      const part = mayBeKnown && findPart(word, start, end, dictionary);
      if (part && !COMBINING_MARK_PATTERN.test(word.charAt(end)))
        offerPart(previous, part, computePartCost(part));
    }
  }

  const parts: WordPart[] = [];
  for (let step = cheapestByEnd[word.length]; step?.lastPart; step = step.previous) parts.push(step.lastPart);
  return parts.reverse();
}

/** Divides a compound, or text without spaces. Most words need no unknown part, and that search is much smaller. */
export function splitCompound(
  word: string,
  dictionary: Dictionary,
  maxPartLength = MAX_PART_LENGTH,
): WordPart[] {
  const knownParts = findCheapestParts(word, dictionary, maxPartLength, false);
  return knownParts.length > 0 ? knownParts : findCheapestParts(word, dictionary, maxPartLength, true);
}
