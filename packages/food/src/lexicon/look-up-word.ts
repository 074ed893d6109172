import { combineMeanings, type Dictionary, type Meaning } from './dictionary';
import { removeAccents } from './fold-text';
import {
  createUninflectedLemma,
  isPlainRule,
  type Lemma,
  listLemmaCandidates,
  mergeMeanings,
} from './lemmatise-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';

export interface WordLookup {
  /** The word's meaning on its own; undefined when the word is unknown or occurs only in phrases. */
  meaning: Meaning | undefined;
  lemmas: readonly Lemma[];
  loanLemmas: readonly Lemma[];
}

/** Shorter words coincide across languages too often to be read as inflected or respelled loan words. */
const MIN_ALTERED_LOAN_LENGTH = 5;
const MIN_LOAN_LENGTH = 3;

const LATIN_LETTER_PATTERN = /[a-z\u00e0-\u024f\u1e00-\u1eff]/;
const E_NUMBER_PATTERN = /^(?:[eеε]|ins)[\s-]*(\d{3,4})\(?([a-fабсе]?)/;
const LATIN_LETTERS_BY_CYRILLIC: Record<string, string> = { а: 'a', б: 'b', с: 'c', е: 'e' };

function listLoanCandidates(word: string, nativeCandidates: readonly Lemma[]): Lemma[] {
  const eNumberMatch = E_NUMBER_PATTERN.exec(word);
  const loanDictionary = getDictionary(LOAN_LANGUAGE);
  if (eNumberMatch) {
    const [, digits, letter = ''] = eNumberMatch;
    const fullKey = `e${digits}${LATIN_LETTERS_BY_CYRILLIC[letter] ?? letter}`;
    return [createUninflectedLemma(loanDictionary.meanings.has(fullKey) ? fullKey : `e${digits}`)];
  }
  if (!LATIN_LETTER_PATTERN.test(word)) return [];
  if (word.length < MIN_ALTERED_LOAN_LENGTH) return [createUninflectedLemma(word)];
  const englishCandidates = listLemmaCandidates(removeAccents(word), loanDictionary, () => true);
  const minKeyLength =
    word.length > MIN_ALTERED_LOAN_LENGTH ? MIN_ALTERED_LOAN_LENGTH - 1 : MIN_ALTERED_LOAN_LENGTH;
  return englishCandidates.concat(nativeCandidates).filter(({ key }) => key.length >= minKeyLength);
}

/** The candidates that are dictionary words and, without an exact name, those that lack only their accents. */
function findLemmas(candidates: readonly Lemma[], dictionary: Dictionary): Lemma[] {
  const lemmas = candidates.filter(({ key }) => dictionary.hasWord(key));
  const hasExactName = lemmas.some(({ key, rule }) => !rule && dictionary.meanings.has(key));
  if (hasExactName || candidates.length === 0 || dictionary.grammar.script !== 'Latin') return lemmas;

  const accentedWords = dictionary.getAccentedWords();
  for (const { key, rule } of candidates) {
    const accentedKeys = accentedWords.get(key);
    if (!accentedKeys) continue;
    for (const accentedKey of accentedKeys) lemmas.push({ key: accentedKey, rule });
  }
  return lemmas;
}

function hasTypedAccents(key: string, word: string, unaccentedWord: string): boolean {
  return [...key].every((letter, index) => word[index] === letter || word[index] === unaccentedWord[index]);
}

/** French omits the accent of a capital: "Emincé". The accents that the word has must be right. */
function findPartlyAccentedLemmas(
  word: string,
  candidates: readonly Lemma[],
  dictionary: Dictionary,
): Lemma[] {
  const { script, wordSeparation } = dictionary.grammar;
  const unaccentedWord = script === 'Latin' && wordSeparation === 'spaces' ? removeAccents(word) : word;
  if (unaccentedWord === word) return [];
  const unaccentedCandidates = candidates.map(({ key, rule }) => ({ key: removeAccents(key), rule }));
  return findLemmas(unaccentedCandidates, dictionary).filter(({ key }) =>
    hasTypedAccents(key, word, unaccentedWord),
  );
}

/** Only foods are borrowed: another language's stop words and function words mean nothing here. */
export function selectLoanMeaning(lemmas: readonly Lemma[]): Meaning | undefined {
  const meaning = mergeMeanings(lemmas, getDictionary(LOAN_LANGUAGE));
  if (!meaning || meaning.foods.length === 0) return undefined;
  return meaning.marker ? { foods: meaning.foods, marker: undefined } : meaning;
}

/** Looks one folded word up in the menu's language, and as a loan word. */
export function lookUpWord(word: string, dictionary: Dictionary): WordLookup {
  const candidates = listLemmaCandidates(word, dictionary, isPlainRule);
  let lemmas = findLemmas(candidates, dictionary);
  if (lemmas.length === 0) lemmas = findPartlyAccentedLemmas(word, candidates, dictionary);
  const nativeMeaning = mergeMeanings(lemmas, dictionary);
  const loanLemmas = findLemmas(listLoanCandidates(word, candidates), getDictionary(LOAN_LANGUAGE));
  if (dictionary.meanings.has(word)) return { meaning: nativeMeaning, lemmas, loanLemmas };

  const isBorrowable = word.length >= MIN_LOAN_LENGTH || /\d/.test(word);
  // An exact loan word competes with a native reading that needs inflection, so both are kept.
  const competingLemmas = nativeMeaning ? loanLemmas.filter(({ key }) => key === word) : loanLemmas;
  const loanMeaning = isBorrowable ? selectLoanMeaning(competingLemmas) : undefined;
  return {
    meaning: loanMeaning ? combineMeanings(nativeMeaning, loanMeaning) : nativeMeaning,
    lemmas,
    loanLemmas,
  };
}
