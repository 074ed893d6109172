import { memoiseByKey } from '../memoise';
import type { Dictionary } from './dictionary';
import { filterCoincidences } from './filter-coincidences';
import { createUninflectedLemma, isMarkerRule, listLemmaCandidates, mergeMeanings } from './lemmatise-word';
import { lookUpWord, type WordLookup } from './look-up-word';
import { getScriptLimitsAt } from './script-limits';
import { createUnknownPart, createWordPart, splitCompound, type WordPart } from './split-compound';

/** Above any real run of letters, including a Thai sentence. A longer run is unrecognised. */
const MAX_WORD_LENGTH = 600;

function createLookupPart(start: number, end: number, { meaning, lemmas, loanLemmas }: WordLookup): WordPart {
  return createWordPart(start, end, meaning, lemmas, loanLemmas);
}

function isUnderstood(parts: readonly WordPart[]): boolean {
  return parts.every((part) => part.meaning && !part.isUncertain);
}

function canBeCompound(word: string, { grammar }: Dictionary): boolean {
  if (grammar.wordSeparation === 'spaces') return false;
  if (grammar.script === 'Latin') return true;
  for (let offset = 0; offset < word.length; offset++) {
    if (!getScriptLimitsAt(word, offset).isAlphabetic) return true;
  }
  return false;
}

/** Shortest first. */
const listClitics = memoiseByKey(({ grammar, foldText }: Dictionary) =>
  Object.entries(grammar.prefixes ?? {})
    .map(([prefix, marker]) => ({ prefix, foldedPrefix: foldText(prefix), marker }))
    .sort((first, second) => first.prefix.length - second.prefix.length),
);

/** Reads a clitic such as Arabic "بال" or Hebrew "ו". An article stays in its word, so phrases match across it. */
function splitPrefix(word: string, wholePart: WordPart, dictionary: Dictionary): WordPart[] | undefined {
  if (!dictionary.grammar.prefixes) return undefined;
  const readings = listClitics(dictionary)
    .filter(({ prefix, foldedPrefix }) => word.length > prefix.length && word.startsWith(foldedPrefix))
    .map(({ prefix, marker }) => ({
      prefix,
      marker,
      lookup: lookUpWord(word.slice(prefix.length), dictionary),
    }))
    .filter(({ marker }) => marker === 'article' || !dictionary.meanings.has(word));
  const reading =
    readings.find(({ lookup }) => lookup.meaning) ?? readings.find(({ lookup }) => lookup.lemmas.length > 0);
  if (!reading) return undefined;

  const { prefix, marker, lookup } = reading;
  if (marker === 'article' || wholePart.meaning) {
    const isExactName = dictionary.meanings.has(word);
    const foods = [
      ...(wholePart.meaning?.foods ?? []),
      ...(isExactName ? [] : (lookup.meaning?.foods ?? [])),
    ];
    const meaning = wholePart.meaning ? { foods, marker: wholePart.meaning.marker } : lookup.meaning;
    const lemmas = wholePart.lemmas.concat(lookup.lemmas);
    return [createWordPart(0, word.length, meaning, lemmas, wholePart.loanLemmas)];
  }
  // The clitic can end a phrase, as in "محشو ب" (stuffed with).
  const cliticLemmas = [createUninflectedLemma(prefix.charAt(0))];
  return [
    createWordPart(0, prefix.length, { foods: [], marker }, cliticLemmas),
    createLookupPart(prefix.length, word.length, lookup),
  ];
}

/** Every dictionary word that the stem could be counts, so that a harmless one cannot hide an allergen. */
function resolveStem(stemKeys: readonly string[], dictionary: Dictionary): WordPart[] | undefined {
  const lemmas = stemKeys.filter((key) => dictionary.hasWord(key)).map(createUninflectedLemma);
  if (lemmas[0]) return [createWordPart(0, lemmas[0].key.length, mergeMeanings(lemmas, dictionary), lemmas)];
  return stemKeys
    .filter((key) => canBeCompound(key, dictionary))
    .map((key) => splitWord(key, dictionary))
    .find(isUnderstood);
}

/** Reads a case ending that has a marker's meaning, such as Turkish "-siz" or Hungarian "-val". */
function splitMarkerEnding(word: string, dictionary: Dictionary): WordPart[] | undefined {
  const candidates = listLemmaCandidates(word, dictionary, isMarkerRule);
  if (candidates.every(({ rule }) => !rule)) return undefined;
  for (const marker of new Set(candidates.flatMap(({ rule }) => rule?.marker ?? []))) {
    const stemKeys = candidates.filter(({ rule }) => rule?.marker === marker).map(({ key }) => key);
    const stemParts = resolveStem(stemKeys, dictionary);
    if (!stemParts) continue;
    const stemEnd = Math.min(stemParts[stemParts.length - 1]?.end ?? 0, word.length - 1);
    const clippedParts = stemParts.map((part) =>
      createLookupPart(part.start, Math.min(part.end, stemEnd), part),
    );
    return [...clippedParts, createWordPart(stemEnd, word.length, { foods: [], marker })];
  }
  return undefined;
}

export function splitWord(word: string, dictionary: Dictionary, maxPartLength?: number): WordPart[] {
  return filterCoincidences(word, splitCompound(word, dictionary, maxPartLength));
}

/** Divides a folded word into the parts that the dictionary knows, and the rest. */
export function resolveWord(word: string, wholeWord: WordLookup, dictionary: Dictionary): WordPart[] {
  if (word.length > MAX_WORD_LENGTH) return [createUnknownPart(0, word.length)];

  const wholePart = createLookupPart(0, word.length, wholeWord);
  const prefixedParts = splitPrefix(word, wholePart, dictionary);
  if (prefixedParts) return prefixedParts;
  if (wholePart.meaning) return [wholePart];

  const suffixedParts = splitMarkerEnding(word, dictionary);
  if (!canBeCompound(word, dictionary)) return suffixedParts ?? [wholePart];
  const compoundParts = splitWord(word, dictionary);
  // The last syllable of a food can spell an ending: the 과 of 약과 is not "and".
  const isCompound =
    !suffixedParts || (isUnderstood(compoundParts) && compoundParts.length < suffixedParts.length);
  return isCompound ? compoundParts : suffixedParts;
}
