import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { getCoreEntries, isKindOf, isMenuWord } from '../graph/food-graph';
import { type LanguageCode, resolveLanguage } from '../languages';
import { memoiseByKey } from '../memoise';
import { foldPhrase, foldUnaccentedPhrase } from './fold-text';
import { getNameEntries } from './food-names';
import { LOAN_LANGUAGE } from './load-dictionary';
import { matchTerms } from './match-terms';

export interface FoodSuggestion {
  foodId: string;
  name: string;
}

interface SearchEntry extends FoodSuggestion {
  nameKey: string;
  synonymKeys: string[];
  restrictionKeys: string[];
}

const KATAKANA_OFFSET = 0x60;

/** Search ignores accents and the kind of kana: a diner confirms the suggestion, so a loose match is harmless. */
function createSearchKey(text: string): string {
  return foldUnaccentedPhrase(text).replace(/[ァ-ヶ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
  );
}

const getSearchEntries = memoiseByKey((language: LanguageCode): SearchEntry[] =>
  Object.entries(getNameEntries(language))
    .filter(([foodId, entry]) => getCoreEntries().has(foodId) && !entry.isOutputOnly)
    .filter(([foodId]) => !isMenuWord(foodId) && !isKindOf(foodId, 'dish'))
    .map(([foodId, { name, plural = name, synonyms = [], varieties = [], restrictionSynonyms = [] }]) => ({
      foodId,
      name,
      nameKey: createSearchKey(name),
      synonymKeys: [plural, ...synonyms, ...varieties].map(createSearchKey),
      restrictionKeys: restrictionSynonyms.map(createSearchKey),
    })),
);

/** Lower is better; -1 is no match. */
function computeMatchRank({ nameKey, synonymKeys, restrictionKeys }: SearchEntry, queryKey: string): number {
  return [
    restrictionKeys.includes(queryKey),
    nameKey === queryKey,
    synonymKeys.includes(queryKey),
    nameKey.startsWith(queryKey),
    synonymKeys.some((key) => key.startsWith(queryKey)),
    nameKey.includes(queryKey),
  ].indexOf(true);
}

/** Suggests foods for what a diner has typed so far. */
export function searchFoods(query: string, languageTag: string, limit: number): FoodSuggestion[] {
  const queryKey = createSearchKey(query);
  if (queryKey === '') return [];
  const matches = getSearchEntries(resolveLanguage(languageTag) ?? LOAN_LANGUAGE)
    .map((entry) => ({ entry, rank: computeMatchRank(entry, queryKey) }))
    .filter(({ rank }) => rank !== -1)
    .sort((first, second) => first.rank - second.rank || first.entry.name.length - second.entry.name.length);

  // Of two foods with one name, the more general one protects the diner from both.
  const suggestionsByName = new Map<string, FoodSuggestion>();
  for (const { foodId, name } of matches.map(({ entry }) => entry)) {
    const homonym = suggestionsByName.get(name);
    if (!homonym || isKindOf(homonym.foodId, foodId)) suggestionsByName.set(name, { foodId, name });
  }
  return [...suggestionsByName.values()].slice(0, limit);
}

const getFoodIdsByRestrictionSynonym = memoiseByKey(
  (language: LanguageCode) =>
    new Map(
      Object.entries(getNameEntries(language)).flatMap(([foodId, { restrictionSynonyms = [] }]) =>
        restrictionSynonyms.map((synonym): [string, string] => [foldPhrase(synonym), foodId]),
      ),
    ),
);

/** Core foods are no kinds of a cuisine's own entry, so a restriction on its "shellfish" would not match a clam. */
function generaliseRestriction(foodId: string): string {
  if (getCoreEntries().has(foodId) || getComposition(foodId).isComposite) return foodId;
  return (
    getCertainIds(foodId).find((id) => getCoreEntries().has(id) && getCertainAllergens(id).length > 0) ??
    foodId
  );
}

/** The foods that the whole of `text` names as a restriction, in the language or as a loan word. */
export function findFoodIds(text: string, languageTag: string): string[] {
  const language = resolveLanguage(languageTag) ?? LOAN_LANGUAGE;
  const terms = matchTerms(text, language);
  const foodIds = terms.length === 1 ? terms.flatMap(({ foods }) => foods.map(({ foodId }) => foodId)) : [];
  const broaderId = getFoodIdsByRestrictionSynonym(language).get(foldPhrase(text));
  return foodIds
    .filter((foodId) => !isMenuWord(foodId))
    .map(generaliseRestriction)
    .concat(broaderId ?? []);
}
