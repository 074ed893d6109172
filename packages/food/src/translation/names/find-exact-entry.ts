import type { NameEntry } from '../../data/data-schemas';
import { getFoodEntry, isKindOf } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import { findNameEntry, getNameEntries } from '../../lexicon/food-names';
import { memoiseByKey } from '../../memoise';
import type { LanguagePair } from '../language-pair';

/** Whether the target language names the food only by a `translateAs` entry that is more general. */
function hasOnlyGeneralName(foodId: string, { from, to }: LanguagePair): boolean {
  const { translateAs, englishName, internationalNames } = getFoodEntry(foodId);
  if (!translateAs || foodId in getNameEntries(to)) return false;
  // A cuisine can shadow a core food's own name, to give it another recipe.
  if (getNameEntries(from)[foodId]?.name === findNameEntry(translateAs, from)?.name) return false;
  if (englishName) return englishName !== findNameEntry(translateAs, 'en')?.name;
  return internationalNames !== undefined && isKindOf(foodId, translateAs);
}

/** Cuisines' menu words of one word class and one English name have one meaning: "al cartoccio", "en papillote". */
function findMeaningKey(foodId: string): string | undefined {
  const { wordClass, englishName } = getFoodEntry(foodId);
  return wordClass && englishName && `${wordClass} ${englishName}`;
}

const getEntriesByMeaning = memoiseByKey((language: LanguageCode): ReadonlyMap<string, NameEntry> => {
  const entries = new Map<string, NameEntry>();
  for (const [foodId, entry] of Object.entries(getNameEntries(language))) {
    const meaningKey = findMeaningKey(foodId);
    if (meaningKey && !entries.has(meaningKey)) entries.set(meaningKey, entry);
  }
  return entries;
});

/** The target language's entry for the food, unless it has none or only a more general one. */
export function findExactEntry(foodId: string, languages: LanguagePair): NameEntry | undefined {
  const entry = hasOnlyGeneralName(foodId, languages) ? undefined : findNameEntry(foodId, languages.to);
  if (entry) return entry;
  const meaningKey = findMeaningKey(foodId);
  return meaningKey ? getEntriesByMeaning(languages.to).get(meaningKey) : undefined;
}
