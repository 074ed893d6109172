import type { NameEntry } from '../data/data-schemas';
import { getFoodEntry, getIdentityIds } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { foldPhrase } from '../lexicon/fold-text';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { capitaliseNoun } from './capitalise-text';
import type { LanguagePair } from './language-pair';
import { getRole } from './word-roles';

const MAX_ACRONYM_LENGTH = 4;

/** Readers of every language can read the Latin script. */
export function isReadable(text: string, { from, to }: LanguagePair): boolean {
  return getGrammar(from).script === getGrammar(to).script || /^[a-z\u00c0-\u024f]/i.test(text);
}

/** The dictionary's spelling of `text`, if `language` has that word for the food. */
export function findSpelling(text: string, foodId: string, language: LanguageCode): string | undefined {
  const entry = findNameEntry(foodId, language);
  if (!entry) return undefined;
  const { name, plural = name, synonyms = [], varieties = [] } = entry;
  const foldedText = foldPhrase(text);
  return [name, plural, ...synonyms, ...varieties].find(
    (spelling) => spelling.length === text.length && foldPhrase(spelling) === foldedText,
  );
}

/** The source text with its own capitals, or else with those of the dictionary. */
export function getSourceSpelling(text: string, foodId: string, language: LanguageCode): string {
  const isUpperCaseText = text === text.toUpperCase() && text.length > MAX_ACRONYM_LENGTH;
  if (!isUpperCaseText && text !== text.toLowerCase()) return text;
  return findSpelling(text, foodId, language) ?? text.toLowerCase();
}

/** A food's own name: as written where the reader knows the script, otherwise romanised. */
export function getOwnName(text: string, foodId: string, languages: LanguagePair): string {
  const romanisation = getFoodEntry(foodId).internationalNames?.[0];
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
