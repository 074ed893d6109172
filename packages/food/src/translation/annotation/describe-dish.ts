import { listDefiningIds } from '../../graph/composition';
import { getCoreEntries, getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../../graph/food-graph';
import { removeDuplicates } from '../../graph/id-lists';
import type { LanguageCode } from '../../languages';
import { findNameEntry } from '../../lexicon/food-names';
import { memoiseByKey } from '../../memoise';
import { isAllergenCode } from '../../restrictions';
import { hasTrait } from '../food-traits';
import { joinFragments } from '../generation/fragments';
import { generateClauses } from '../generation/generate-clauses';
import { createGenerationContext } from '../generation/generation-context';
import { findEnglishName } from '../names/english-names';
import { containsName } from '../names/spellings';
import { isTranslatable } from '../names/translatable-names';
import { parseEnglishName } from '../parsing/expand-english-names';
import { type Clause, type Complement, createList, createNounPhrase } from '../syntax-tree';
import { createWord, type Word } from '../word';
import { getRole } from '../word-predicates';

const MAX_INGREDIENT_COUNT = 4;
/** With fewer defining ingredients than this, a description goes on to the usual ones. */
const MIN_INGREDIENT_COUNT = 2;

const ABSTRACT_IDS = ['gluten', 'animal_product', 'dish'];

function createTargetWord(foodId: string, language: LanguageCode): Word {
  const word = createWord(getRole({ foodId }), '', 0, 0);
  return { ...word, foodId, nameOrigin: 'target', entry: findNameEntry(foodId, language) ?? word.entry };
}

function findCoreKindId(foodId: string): string | undefined {
  return getIdentityIds(getFoodEntry(foodId).translateAs ?? foodId).find(
    (id) => getCoreEntries().has(id) && !isMenuWord(id),
  );
}

function isSeasoningOrBinder(foodId: string): boolean {
  if (hasTrait({ foodId }, 'seasoning') || isKindOf(foodId, 'gluten')) return true;
  return isAllergenCode(foodId) && !isKindOf(foodId, 'seafood');
}

/** The ingredients that say most about the dish: not those of its kind, and with seasonings and binders last. */
function listMainIngredientIds(foodId: string, kindId: string | undefined): string[] {
  const kindIngredientIds = kindId ? listDefiningIds(kindId) : [];
  const isInformative = (id: string): boolean =>
    !ABSTRACT_IDS.includes(id) && !kindIngredientIds.includes(id) && !isKindOf(id, 'additive');
  const listInformativeIds = (ids: readonly string[]): string[] =>
    ids.flatMap((id) => findCoreKindId(id) ?? []).filter(isInformative);
  const definingIds = listInformativeIds(listDefiningIds(foodId));
  const usualIds =
    definingIds.length < MIN_INGREDIENT_COUNT && !isMenuWord(foodId)
      ? (getFoodEntry(foodId).often ?? [])
      : [];
  const ids = removeDuplicates([...definingIds, ...listInformativeIds(usualIds)]);
  const specificIds = ids.filter((id) => !ids.some((otherId) => otherId !== id && isKindOf(otherId, id)));
  const mainIds = specificIds.slice(0, MAX_INGREDIENT_COUNT);
  return [...mainIds.filter((id) => !isSeasoningOrBinder(id)), ...mainIds.filter(isSeasoningOrBinder)];
}

/** The dish's kind, then its main ingredients. */
function buildGraphDescription(foodId: string, language: LanguageCode): Clause[] {
  const kindId = findCoreKindId(foodId);
  const ingredients = listMainIngredientIds(foodId, kindId).map((id) =>
    createNounPhrase([createTargetWord(id, language)]),
  );
  const methods = listDefiningIds(foodId)
    .filter((id) => getCoreEntries().has(id) && getFoodEntry(id).wordClass === 'adjective')
    .map((id) => createTargetWord(id, language));
  if (kindId === 'dish' && ingredients.length + methods.length === 0) return [];

  const kind = createNounPhrase(kindId ? [createTargetWord(kindId, language)] : [], methods);
  const complements: Complement[] = kindId || methods.length > 0 ? [{ conjuncts: createList([kind]) }] : [];
  if (ingredients.length > 0)
    complements.push({ connective: kindId ? 'made_with' : 'with', conjuncts: createList(ingredients) });
  return [{ complements }];
}

function generateDescription(foodId: string, language: LanguageCode): string {
  const englishName = findEnglishName(foodId);
  const ownName = getFoodEntry(foodId).internationalNames?.[0];
  const repeatsOwnName = englishName && ownName && containsName(englishName.text, ownName);
  const isDescriptive = englishName && !repeatsOwnName && !englishName.foodIds.every(isMenuWord);
  if (isDescriptive && language === 'en') return englishName.entry.name;
  const clauses =
    isDescriptive && isTranslatable(englishName, foodId, '')
      ? parseEnglishName(foodId, language)
      : buildGraphDescription(foodId, language);
  const context = createGenerationContext({ from: 'en', to: language });
  return joinFragments(generateClauses(clauses, englishName?.text ?? '', context));
}

const getDescriber = memoiseByKey((language: LanguageCode) =>
  memoiseByKey((foodId: string) => generateDescription(foodId, language)),
);

/** Says what a dish usually is, from its English description or else from the graph. Empty if neither says. */
export function describeDish(foodId: string, language: LanguageCode): string {
  return getDescriber(language)(foodId);
}
