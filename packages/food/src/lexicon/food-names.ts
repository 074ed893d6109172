import { NAME_LOADERS } from '../data/data-loaders';
import type { NameEntry } from '../data/data-schemas';
import { getOwnValue } from '../data/get-own-value';
import { findFoodEntry } from '../graph/food-graph';
import { type LanguageCode, resolveLanguage } from '../languages';
import { memoiseByKey } from '../memoise';

export const getNameEntries = memoiseByKey((language: LanguageCode) => NAME_LOADERS[language]());

export function findNameEntry(foodId: string, language: LanguageCode): NameEntry | undefined {
  const entry = getOwnValue(getNameEntries(language), foodId);
  if (entry) return entry;
  const { translateAs, englishName } = findFoodEntry(foodId) ?? {};
  if (!translateAs || (language === 'en' && englishName)) return undefined;
  return getOwnValue(getNameEntries(language), translateAs);
}

/** The food's name in the language, else its English or international name; undefined for an unknown id. */
export function getFoodName(foodId: string, languageTag: string): string | undefined {
  const entry = findNameEntry(foodId, resolveLanguage(languageTag) ?? 'en');
  if (entry) return entry.name;
  const { internationalNames, englishName } = findFoodEntry(foodId) ?? {};
  return internationalNames?.[0] ?? englishName ?? findNameEntry(foodId, 'en')?.name;
}
