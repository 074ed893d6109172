import type { NameEntry } from '../../data/data-schemas';
import { getFoodEntry, getIdentityIds } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { capitaliseNoun } from '../capitalise-text';
import type { LanguagePair } from '../language-pair';
import { getRole } from '../word-predicates';
import { getSourceSpelling } from './spellings';

/** Readers of every language can read the Latin script. */
export function hasReadableScript(text: string, { from, to }: LanguagePair): boolean {
  return getGrammar(from).script === getGrammar(to).script || /^[a-z\u00c0-\u024f]/i.test(text);
}

/** A food's own name: as written where the reader knows the script, otherwise romanised. */
export function getLoanName(text: string, foodId: string, languages: LanguagePair): string {
  const { internationalNames, englishName } = getFoodEntry(foodId);
  const romanisation = internationalNames?.[0] ?? englishName;
  return romanisation && !hasReadableScript(text, languages)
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
