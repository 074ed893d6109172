import {
  ALLERGEN_CODES,
  findFoodIds,
  foldPhrase,
  getFoodName,
  matchTerms,
  type DietItem,
  type LanguageCode,
} from '@menu/food';
import { createCustomItem, createFoodItem } from './diet-items';
import { LABELLED_FOOD_IDS_BY_COUNTRY } from './labelled-foods';

const LIST_SEPARATOR_PATTERN = /[,;/\n・、，；،]/;
const COMMON_ALLERGEN_IDS = [...ALLERGEN_CODES, 'nut', ...Object.values(LABELLED_FOOD_IDS_BY_COUNTRY).flat()];

/** Splits at list punctuation and at the words for "and" and "or", unless they are part of a food's name. */
function splitTypedList(text: string, language: LanguageCode): string[] {
  const conjunctions = matchTerms(text, language).filter(({ marker }) => marker === 'and' || marker === 'or');
  const startOffsets = [0, ...conjunctions.map(({ end }) => end)];
  return startOffsets
    .flatMap((start, index) => text.slice(start, conjunctions[index]?.start).split(LIST_SEPARATOR_PATTERN))
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** Adds the common allergens of the same name: on a menu そば means noodles, but in a profile buckwheat. */
export function addHomonyms(foodIds: readonly string[], text: string, language: LanguageCode): string[] {
  const foldFoodName = (foodId: string): string => foldPhrase(getFoodName(foodId, language) ?? foodId);
  const names = [foldPhrase(text), ...foodIds.map(foldFoodName)];
  const homonymIds = COMMON_ALLERGEN_IDS.filter((foodId) => names.includes(foldFoodName(foodId)));
  return [...new Set([...foodIds, ...homonymIds])];
}

function findTypedFoodIds(text: string, language: LanguageCode): string[] {
  return addHomonyms(findFoodIds(text, language), text, language);
}

/** A phrase that is not one food stays a custom item. The foods inside it are added too, so that they match. */
function parseTypedPhrase(label: string, language: LanguageCode): DietItem[] {
  const foodIds = findTypedFoodIds(label, language);
  if (foodIds.length > 0) return foodIds.map(createFoodItem);
  const mentionedFoodIds = matchTerms(label, language).flatMap(({ start, end }) =>
    findTypedFoodIds(label.slice(start, end), language),
  );
  return [...mentionedFoodIds.map(createFoodItem), createCustomItem(label)];
}

export function parseTypedItems(text: string, language: LanguageCode): DietItem[] {
  return splitTypedList(text, language).flatMap((phrase) => parseTypedPhrase(phrase, language));
}
