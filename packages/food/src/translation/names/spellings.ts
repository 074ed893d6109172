import type { LanguageCode } from '../../languages';
import { foldPhrase, foldText, removeAccents } from '../../lexicon/fold-text';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';

const MAX_ACRONYM_LENGTH = 4;
const MAX_ENDING_LENGTH = 3;

export function listSpellings(foodId: string, language: LanguageCode): string[] {
  const entry = findNameEntry(foodId, language);
  return entry
    ? [entry.name, entry.plural ?? entry.name, ...(entry.synonyms ?? []), ...(entry.varieties ?? [])]
    : [];
}

/** The dictionary's spelling of `text`, if `language` has that word for the food. */
export function findSpelling(text: string, foodId: string, language: LanguageCode): string | undefined {
  const foldedText = foldPhrase(text);
  return listSpellings(foodId, language).find(
    (spelling) => spelling.length === text.length && foldPhrase(spelling) === foldedText,
  );
}

/** Whether `text` matches a name of the food only by ignoring the name's accents. */
export function lacksAccents(text: string, foodId: string, language: LanguageCode): boolean {
  const foldedText = foldPhrase(text);
  const spellings = listSpellings(foodId, language)
    .filter(({ length }) => length === text.length)
    .map(foldPhrase);
  return (
    !spellings.includes(foldedText) && spellings.some((spelling) => removeAccents(spelling) === foldedText)
  );
}

/** The dictionary form of a word that has a case ending: "leipäjuusto" for "leipäjuustoa". */
function findDictionaryForm(text: string, foodId: string, language: LanguageCode): string | undefined {
  if (!getGrammar(language).nounForms || text.includes(' ')) return undefined;
  const foldedText = foldPhrase(text);
  return listSpellings(foodId, language).find(
    (spelling) =>
      Math.abs(text.length - spelling.length) <= MAX_ENDING_LENGTH &&
      foldedText.startsWith(foldPhrase(spelling).slice(0, -1)),
  );
}

/** The source word without its case ending, and with its own capitals or else those of the dictionary. */
export function getSourceSpelling(text: string, foodId: string, language: LanguageCode): string {
  const isUpperCaseText = text === text.toUpperCase() && text.length > MAX_ACRONYM_LENGTH;
  const writtenText = isUpperCaseText ? text.toLowerCase() : text;
  const spelling = findSpelling(text, foodId, language);
  if (!spelling) return findDictionaryForm(text, foodId, language) ?? writtenText;
  return writtenText === text.toLowerCase() ? spelling : writtenText;
}

function foldWithoutAccents(text: string): string {
  return removeAccents(foldText(text));
}

export function containsName(text: string, name: string): boolean {
  return foldWithoutAccents(text).includes(foldWithoutAccents(name));
}
