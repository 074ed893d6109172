import { getCertainAllergens } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../graph/food-graph';
import { hasCommonId, subtractIds } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { foldPhrase } from '../lexicon/fold-text';
import { findNameEntry, getNameEntries } from '../lexicon/food-names';
import type { Term } from '../lexicon/match-terms';

/** Another food in the name of one of these is a comparison: "beef tomato", "oyster mushroom". */
const SPECIES_KIND_IDS = ['vegetable', 'fruit', 'mushroom', 'legume', 'herb', 'seafood'];

/** Whether the name that `language` has for the sense is more general than the source text. */
export function isVariety({ foodId, isVariety }: FoodSense, language: LanguageCode): boolean {
  if (!findNameEntry(foodId, language)) return false;
  if (isVariety) return true;
  const { translateAs, englishName } = getFoodEntry(foodId);
  if (!translateAs || !englishName || foodId in getNameEntries(language)) return false;
  return englishName !== findNameEntry(translateAs, 'en')?.name;
}

/** The spelling of `text` in `language`, if that language has the same word for the food. */
export function findSharedName(text: string, foodId: string, language: LanguageCode): string | undefined {
  const entry = findNameEntry(foodId, language);
  if (!entry) return undefined;
  const foldedText = foldPhrase(text);
  const { name, synonyms = [], varieties = [] } = entry;
  return [name, ...synonyms, ...varieties].find(
    (candidate) => candidate.length === text.length && foldPhrase(candidate) === foldedText,
  );
}

/** Whether the parts of a variety's name include its general food, and name no food that it lacks. */
export function describesVariety(parts: readonly Term[], varietyId: string): boolean {
  const generalId = getFoodEntry(varietyId).translateAs ?? varietyId;
  const isGeneralFood = ({ foods }: Term): boolean =>
    foods.some((sense) => !sense.isVariety && isKindOf(generalId, sense.foodId));
  if (!parts.some(isGeneralFood)) return false;

  const otherFoodIds = parts
    .filter((part) => !isGeneralFood(part))
    .flatMap(({ foods }) => foods[0]?.foodId ?? [])
    .filter((foodId) => !isMenuWord(foodId) && foodId !== generalId);
  if (otherFoodIds.length === 0) return true;
  const addedAllergens = subtractIds(
    otherFoodIds.flatMap(getCertainAllergens),
    getCertainAllergens(varietyId),
  );
  const hasConnective = parts.some(({ marker }) => marker === 'with' || marker === 'in');
  return (
    addedAllergens.length === 0 &&
    (hasConnective || !hasCommonId(getIdentityIds(generalId), SPECIES_KIND_IDS))
  );
}
