import type { NameEntry } from '../data/data-schemas';
import { getFoodEntry, getIdentityIds } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { foldPhrase, removeAccents } from '../lexicon/fold-text';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { capitaliseNoun } from './capitalise-text';
import type { LanguagePair } from './language-pair';
import { getRole } from './word-roles';

const MAX_ACRONYM_LENGTH = 4;
const MAX_ENDING_LENGTH = 3;

/** Readers of every language can read the Latin script. */
export function isReadable(text: string, { from, to }: LanguagePair): boolean {
  return getGrammar(from).script === getGrammar(to).script || /^[a-z\u00c0-\u024f]/i.test(text);
}

function listSpellings(foodId: string, language: LanguageCode): string[] {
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

/** A food's own name: as written where the reader knows the script, otherwise romanised. */
export function getOwnName(text: string, foodId: string, languages: LanguagePair): string {
  const { internationalNames, englishName } = getFoodEntry(foodId);
  const romanisation = internationalNames?.[0] ?? englishName;
  return romanisation && !isReadable(text, languages)
    ? romanisation
    : getSourceSpelling(text, foodId, languages.from);
}

/** Creates the entry of a loan word. A noun takes the gender of its nearest kind that the language names. */
export function createLoanEntry(name: string, foodId: string, language: LanguageCode): NameEntry {
  if (getRole({ foodId }) !== 'noun') return { name, isInvariant: true, position: 'after' };
  const kindEntry = getIdentityIds(foodId)
    .map((id) => findNameEntry(id, language))
    .find((entry) => entry !== undefined);
  return { name: capitaliseNoun(name, language), gender: kindEntry?.gender, isInvariant: true };
}
