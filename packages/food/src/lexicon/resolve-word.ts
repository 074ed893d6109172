import type { MarkerId } from '../data/data-schemas';
import type { Dictionary } from './dictionary';
import { filterCoincidences } from './filter-coincidences';
import { listLemmaCandidates, mergeMeanings } from './lemmatise-word';
import { lookUpWord, type WordLookup } from './look-up-word';
import { getScriptLimits } from './script-limits';
import { createUnknownPart, splitCompound, type WordPart } from './split-compound';

/** Above any real run of letters, including a Thai sentence. A longer run is unrecognised. */
const MAX_WORD_LENGTH = 600;

function createMarkerPart(marker: MarkerId, start: number, end: number): WordPart {
  return { ...createUnknownPart(start, end), meaning: { foods: [], marker } };
}

function isUnderstood(parts: readonly WordPart[]): boolean {
  return parts.every((part) => part.meaning && !part.isUncertain);
}

function canBeCompound(word: string, { grammar }: Dictionary): boolean {
  if (grammar.wordSeparation === 'spaces') return false;
  return (
    grammar.script === 'Latin' || [...word].some((character) => !getScriptLimits(character).isAlphabetic)
  );
}

/** Reads a clitic such as Arabic "بال" or Hebrew "ו". An article stays in its word, so phrases match across it. */
function splitPrefix(word: string, wholePart: WordPart, dictionary: Dictionary): WordPart[] | undefined {
  if (!dictionary.grammar.prefixes) return undefined;
  const readings = Object.entries(dictionary.grammar.prefixes)
    .filter(([prefix]) => word.length > prefix.length && word.startsWith(dictionary.foldText(prefix)))
    .sort(([firstPrefix], [secondPrefix]) => firstPrefix.length - secondPrefix.length)
    .map(([prefix, marker]) => ({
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
    const meaning = wholePart.meaning ? { ...wholePart.meaning, foods } : lookup.meaning;
    return [{ ...wholePart, meaning, lemmas: [...wholePart.lemmas, ...lookup.lemmas] }];
  }
  // The clitic can end a phrase, as in "محشو ب" (stuffed with).
  const cliticPart = { ...createMarkerPart(marker, 0, prefix.length), lemmas: [{ key: prefix.charAt(0) }] };
  return [cliticPart, { ...lookup, start: prefix.length, end: word.length }];
}

/** Every dictionary word that the stem could be counts, so that a harmless one cannot hide an allergen. */
function resolveStem(stemKeys: readonly string[], dictionary: Dictionary): WordPart[] | undefined {
  const lemmas = stemKeys.filter((key) => dictionary.hasWord(key)).map((key) => ({ key }));
  if (lemmas[0]) {
    return [
      {
        start: 0,
        end: lemmas[0].key.length,
        meaning: mergeMeanings(lemmas, dictionary),
        lemmas,
        loanLemmas: [],
      },
    ];
  }
  return stemKeys
    .filter((key) => canBeCompound(key, dictionary))
    .map((key) => splitWord(key, dictionary))
    .find(isUnderstood);
}

/** Reads a case ending that has a marker's meaning, such as Turkish "-siz" or Hungarian "-val". */
function splitMarkerEnding(word: string, dictionary: Dictionary): WordPart[] | undefined {
  const candidates = listLemmaCandidates(word, dictionary).filter(({ rule }) => rule?.marker);
  for (const marker of new Set(candidates.flatMap(({ rule }) => rule?.marker ?? []))) {
    const stemKeys = candidates.filter(({ rule }) => rule?.marker === marker).map(({ key }) => key);
    const stemParts = resolveStem(stemKeys, dictionary);
    if (!stemParts) continue;
    const stemEnd = Math.min(stemParts[stemParts.length - 1]?.end ?? 0, word.length - 1);
    const clippedParts = stemParts.map((part) => ({ ...part, end: Math.min(part.end, stemEnd) }));
    return [...clippedParts, createMarkerPart(marker, stemEnd, word.length)];
  }
  return undefined;
}

export function splitWord(word: string, dictionary: Dictionary, maxPartLength?: number): WordPart[] {
  return filterCoincidences(word, splitCompound(word, dictionary, maxPartLength));
}

/** Divides a folded word into the parts that the dictionary knows, and the rest. */
export function resolveWord(word: string, wholeWord: WordLookup, dictionary: Dictionary): WordPart[] {
  if (word.length > MAX_WORD_LENGTH) return [createUnknownPart(0, word.length)];

  const wholePart: WordPart = { ...wholeWord, start: 0, end: word.length };
  const prefixedParts = splitPrefix(word, wholePart, dictionary);
  if (prefixedParts) return prefixedParts;
  if (wholePart.meaning) return [wholePart];

  const suffixedParts = splitMarkerEnding(word, dictionary);
  if (suffixedParts) return suffixedParts;
  return canBeCompound(word, dictionary) ? splitWord(word, dictionary) : [wholePart];
}
