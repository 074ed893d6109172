import { getCertainAllergens } from '../graph/composition';
import { memoiseByKey } from '../memoise';
import type { Dictionary, Meaning } from './dictionary';
import {
  createUninflectedLemma,
  isPlainRule,
  type Lemma,
  listEndingStarts,
  listLemmaCandidates,
  mergeMeanings,
  NO_LEMMAS,
} from './lemmatise-word';
import { selectLoanMeaning, type WordLookup } from './look-up-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';
import { getScriptLimitsAt, type ScriptLimits } from './script-limits';
import { EMPTY_TEXT_HASH, extendHash } from './text-hash';

/** A part of a folded word, with offsets in that word. */
export interface WordPart extends WordLookup {
  start: number;
  end: number;
  /** The match may be a coincidence: its foods are only possible, and the word is not understood. */
  isUncertain: boolean;
}

interface Segmentation {
  cost: number;
  lastPart: WordPart | undefined;
  previous: Segmentation | undefined;
}

interface CompoundRules {
  linkers: readonly string[];
  shortParts: readonly string[];
  /** In Latin script only the last part inflects; the others may end in a linker. */
  inflectsEveryPart: boolean;
}

interface CompoundSearch {
  word: string;
  dictionary: Dictionary;
  rules: CompoundRules;
  maxPartLength: number;
  /** The results of `listKnownParts`, computed on first use. */
  partsByStart: (WordPart[] | undefined)[];
  /** The result of `listEndingStarts`, computed on first use. */
  endingStarts: number[] | undefined;
}

const MAX_PART_LENGTH = 28;
const MIN_LOAN_PART_LENGTH = 5;

/** Fewer parts win; of equally many, uninflected ones; of those, the reading that names an allergen. */
const PART_COST = 100;
const ALTERED_PART_COST = 10;
const ALLERGEN_DISCOUNT = 1;
const UNKNOWN_CHARACTER_COST = 250;

const COMBINING_MARK_PATTERN = /\p{M}/u;

const getCompoundRules = memoiseByKey(({ grammar, foldText }: Dictionary): CompoundRules => ({
  linkers: (grammar.linkers ?? []).map(foldText),
  shortParts: (grammar.shortCompoundParts ?? []).map(foldText),
  inflectsEveryPart: grammar.script !== 'Latin',
}));

export function createWordPart(
  start: number,
  end: number,
  meaning: Meaning | undefined,
  lemmas = NO_LEMMAS,
  loanLemmas = NO_LEMMAS,
): WordPart {
  return { start, end, meaning, lemmas, loanLemmas, isUncertain: false };
}

export function createUnknownPart(start: number, end: number): WordPart {
  return createWordPart(start, end, undefined);
}

function listPartCandidates(
  text: string,
  isLastPart: boolean,
  { dictionary, rules }: CompoundSearch,
): Lemma[] {
  if (isLastPart || rules.inflectsEveryPart) return listLemmaCandidates(text, dictionary, isPlainRule);
  const candidates = [createUninflectedLemma(text)];
  for (const linker of rules.linkers) {
    if (text.endsWith(linker)) candidates.push(createUninflectedLemma(text.slice(0, -linker.length)));
  }
  return candidates;
}

function isLongEnough(key: string, { minPartLength }: ScriptLimits, { shortParts }: CompoundRules): boolean {
  return key.length >= minPartLength || shortParts.includes(key);
}

function isLoanPart({ key }: Lemma): boolean {
  return key.length >= MIN_LOAN_PART_LENGTH && getDictionary(LOAN_LANGUAGE).meanings.has(key);
}

function findPart(
  search: CompoundSearch,
  start: number,
  end: number,
  limits: ScriptLimits,
): WordPart | undefined {
  const { word, dictionary, rules } = search;
  const text = word.slice(start, end);
  if (!isLongEnough(text, limits, rules)) return undefined;

  const candidates = dictionary.meanings.has(text)
    ? [createUninflectedLemma(text)]
    : listPartCandidates(text, end === word.length, search);
  const lemmas = candidates.filter(
    ({ key }) => dictionary.meanings.has(key) && isLongEnough(key, limits, rules),
  );
  const meaning = mergeMeanings(lemmas, dictionary);
  if (meaning && isCompoundable(meaning, limits.isAlphabetic))
    return createWordPart(start, end, meaning, lemmas);
  if (!limits.isAlphabetic || !candidates.some(isLoanPart)) return undefined;

  const loanLemmas = candidates.filter(isLoanPart);
  const loanMeaning = selectLoanMeaning(loanLemmas);
  return loanMeaning && createWordPart(start, end, loanMeaning, NO_LEMMAS, loanLemmas);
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

/** The offsets at which a part in an alphabet can end: after a key, after its linker, or where it can inflect. */
function listAlphabeticEnds(search: CompoundSearch, start: number, maxEnd: number): number[] {
  const { word, dictionary, rules } = search;
  const loanMeanings = getDictionary(LOAN_LANGUAGE).meanings;
  const ends: number[] = [];
  let maxLinkerEnd = start;
  for (let end = start + 1; end <= maxEnd; end++) {
    const text = word.slice(start, end);
    if (dictionary.meanings.has(text) || (text.length >= MIN_LOAN_PART_LENGTH && loanMeanings.has(text))) {
      maxLinkerEnd = Math.max(maxLinkerEnd, end);
      for (const linker of rules.linkers) {
        if (word.startsWith(linker, end)) maxLinkerEnd = Math.max(maxLinkerEnd, end + linker.length);
      }
    }
    if (end <= maxLinkerEnd || end === word.length || rules.inflectsEveryPart) ends.push(end);
  }
  return ends;
}

/** The offsets at which a part in another script can end: after a key, or after an ending on a key's prefix. */
function listSyllabicEnds(search: CompoundSearch, start: number, maxEnd: number): number[] {
  const { word, dictionary } = search;
  const keyFilter = dictionary.getKeyFilter();
  const endingStarts = (search.endingStarts ??= listEndingStarts(word, dictionary));
  const ends: number[] = [];
  let hash = EMPTY_TEXT_HASH;
  let prefixEnd = start;
  for (let end = start + 1; end <= maxEnd; end++) {
    if (prefixEnd === end - 1) {
      hash = extendHash(hash, word.charCodeAt(prefixEnd));
      if (keyFilter.mayHavePrefix(hash)) prefixEnd = end;
    }
    const endingStart = endingStarts[end] as number;
    const mayBeInflected = endingStart > start && endingStart <= prefixEnd;
    if (mayBeInflected || (prefixEnd === end && keyFilter.mayHaveKey(hash))) ends.push(end);
  }
  return ends;
}

/** The known parts that begin at `start`, shortest first. */
function listKnownParts(search: CompoundSearch, start: number): WordPart[] {
  const { word, maxPartLength } = search;
  const limits = getScriptLimitsAt(word, start);
  const listEnds = limits.isAlphabetic ? listAlphabeticEnds : listSyllabicEnds;
  const parts: WordPart[] = [];
  for (const end of listEnds(search, start, Math.min(word.length, start + maxPartLength))) {
    const part = findPart(search, start, end, limits);
    if (part && !COMBINING_MARK_PATTERN.test(word.slice(end, end + 1))) parts.push(part);
  }
  return parts;
}

function updateCheapestSegmentation(
  cheapestByEnd: (Segmentation | undefined)[],
  previous: Segmentation,
  lastPart: WordPart,
  partCost: number,
): void {
  const cost = previous.cost + partCost;
  const cheapest = cheapestByEnd[lastPart.end];
  if (!cheapest || cost < cheapest.cost) cheapestByEnd[lastPart.end] = { cost, lastPart, previous };
}

/** Finds the cheapest division by dynamic programming. Empty when there is none. */
function findCheapestParts(search: CompoundSearch, allowsUnknownParts: boolean): WordPart[] {
  const { word, partsByStart } = search;
  const cheapestByEnd = new Array<Segmentation | undefined>(word.length + 1);
  cheapestByEnd[0] = { cost: 0, lastPart: undefined, previous: undefined };
  for (let start = 0; start < word.length; start++) {
    const previous = cheapestByEnd[start];
    if (!previous) continue;
    if (allowsUnknownParts)
      updateCheapestSegmentation(
        cheapestByEnd,
        previous,
        createUnknownPart(start, start + 1),
        UNKNOWN_CHARACTER_COST,
      );
    const knownParts = (partsByStart[start] ??= listKnownParts(search, start));
    for (const part of knownParts)
      updateCheapestSegmentation(cheapestByEnd, previous, part, computePartCost(part));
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
  const search: CompoundSearch = {
    word,
    dictionary,
    rules: getCompoundRules(dictionary),
    maxPartLength,
    partsByStart: new Array<WordPart[] | undefined>(word.length),
    endingStarts: undefined,
  };
  const knownParts = findCheapestParts(search, false);
  return knownParts.length > 0 ? knownParts : findCheapestParts(search, true);
}
