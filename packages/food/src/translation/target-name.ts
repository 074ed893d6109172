import type { NameEntry } from '../data/data-schemas';
import { getFoodEntry } from '../graph/food-graph';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { findSharedName } from './resolve-variety';
import type { Word } from './syntax-tree';
import type { LanguagePair } from './tag-words';

/** A dish's own name: as written where the two languages share a script, otherwise romanised. */
export function getUntranslatedName({ foodId, text }: Word, { from, to }: LanguagePair): string {
  const romanisation = foodId && getFoodEntry(foodId).internationalNames?.[0];
  const isReadable = getGrammar(from).script === getGrammar(to).script || /^[a-z]/i.test(text);
  if (!isReadable && romanisation) return romanisation;
  return text === text.toUpperCase() ? text.toLowerCase() : text;
}

/** The target language's entry for the word, or an invariant entry that holds the untranslated text. */
export function getTargetName(word: Word, languages: LanguagePair): NameEntry {
  if (!word.foodId) return { name: word.text, isInvariant: true };
  const entry = findNameEntry(word.foodId, languages.to);
  const sharedName = word.isVariety && findSharedName(word.text, word.foodId, languages.to);
  if (entry && sharedName) {
    const modifier = getGrammar(languages.to).joinsCompounds ? `${sharedName}-` : sharedName;
    return { name: sharedName, modifier, gender: entry.gender, isInvariant: true };
  }
  if (entry) return entry;

  const englishName = languages.to === 'en' ? getFoodEntry(word.foodId).englishName : undefined;
  const name = englishName ?? getUntranslatedName(word, languages);
  const isPrepositional = englishName === undefined || /(?:^| )(?:in|with|on|à|a la) /.test(englishName);
  return { name, isInvariant: true, position: isPrepositional ? 'after' : undefined };
}
