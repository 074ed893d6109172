import { CUISINE_LOADERS } from '../data/data-loaders';
import type { NameEntry } from '../data/data-schemas';
import { getCertainAllergens, getCertainIds, getComposition } from '../graph/composition';
import { findFoodEntry, getCoreEntries, isMenuWord } from '../graph/food-graph';
import { subtractIds } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import { getNameEntries } from '../lexicon/food-names';
import { getDictionary, LOAN_LANGUAGE } from '../lexicon/load-dictionary';
import { matchTerms } from '../lexicon/match-terms';

/** Every spelling of the entry that the dictionary matches. */
export function listMatchedNames({
  name,
  plural,
  modifier,
  adjective,
  forms = {},
  synonyms = [],
  varieties = [],
  isOutputOnly,
}: NameEntry): string[] {
  if (isOutputOnly) return [...synonyms, ...varieties];
  return [name, plural, modifier, adjective, ...Object.values(forms), ...synonyms, ...varieties].filter(
    (form) => form !== undefined,
  );
}

/** Two foods may share a name only if they agree on this. */
function describeMeaning(foodId: string): string {
  const meatIds = getCertainIds(foodId).filter((id) => id === 'pork');
  return [...getCertainAllergens(foodId), ...meatIds].sort().join('+') || 'no allergen';
}

function listAmbiguityProblems(language: LanguageCode): string[] {
  const nameEntries = getNameEntries(language);
  return [...getDictionary(language).meanings].flatMap(([key, { foods, marker }]) => {
    // Two cuisines may share an international name, and then both dishes count.
    const foodIds = foods.map(({ foodId }) => foodId).filter((foodId) => foodId in nameEntries);
    if (marker && foodIds.some((foodId) => !isMenuWord(foodId))) {
      return [`"${key}" is both the marker ${marker} and a name of ${foodIds.join(', ')}`];
    }
    const loanFoods =
      foods.length === 0 && !marker ? (getDictionary(LOAN_LANGUAGE).meanings.get(key)?.foods ?? []) : [];
    if (
      loanFoods.some(
        ({ foodId, isSynonym }) =>
          !isSynonym && getCoreEntries().has(foodId) && getCertainAllergens(foodId).length > 0,
      )
    ) {
      return [`stop word "${key}" hides the English name of an allergen`];
    }
    if (new Set(foodIds.map(describeMeaning)).size <= 1) return [];
    return [`"${key}" has two meanings: ${foodIds.map((id) => `${id} (${describeMeaning(id)})`).join(', ')}`];
  });
}

function listMatchProblems(foodId: string, entry: NameEntry, language: LanguageCode): string[] {
  const findIds = (name: string): string[] =>
    matchTerms(name, language).flatMap(({ foods }) => foods.map((sense) => sense.foodId));
  const problems = listMatchedNames(entry)
    .filter((name) => !findIds(name).includes(foodId))
    .map((name) => `${foodId}: name "${name}" does not match its own food`);
  if (!entry.isOutputOnly) return problems;

  const suggestedIds = findIds(entry.name).flatMap((id) => {
    const { often = [], unverified = [] } = getComposition(id);
    return [...getCertainIds(id), ...often, ...unverified];
  });
  const clearedIds = subtractIds(getCertainAllergens(foodId), suggestedIds);
  return clearedIds.length === 0
    ? problems
    : [...problems, `${foodId}: output-only name "${entry.name}" reads as free of ${clearedIds.join(', ')}`];
}

export function lintNames(language: LanguageCode): string[] {
  const nameEntries = getNameEntries(language);
  const unknownIds = Object.keys(nameEntries).filter((foodId) => !findFoodEntry(foodId));
  if (unknownIds.length > 0) return [`names.json has unknown ids: ${unknownIds.join(' ')}`];

  const requiredIds = [...getCoreEntries().keys(), ...Object.keys(CUISINE_LOADERS[language]())];
  const missingIds = requiredIds.filter((foodId) => !(foodId in nameEntries));
  return [
    ...(missingIds.length > 0
      ? [`names.json lacks ${missingIds.length} ids: ${missingIds.slice(0, 100).join(' ')}`]
      : []),
    ...listAmbiguityProblems(language),
    ...Object.entries(nameEntries).flatMap(([foodId, entry]) => listMatchProblems(foodId, entry, language)),
  ];
}
