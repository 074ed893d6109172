import type { AnalyseRequest } from '@menu/contract';
import { DIET_CODES, findFoodIds, isAllergenCode, LANGUAGE_CODES, type DietItem } from '@menu/food';

type RequestedItem = AnalyseRequest['items'][number];

const RESTRICTION_SUFFIX_PATTERN = /[ -](?:allergy|intolerance|free)$/i;
/** No allergen has a longer name, so a longer label is not looked up in every language. */
const MAX_ALLERGEN_NAME_LENGTH = 30;

function findAllergensInAnyLanguage(label: string): string[] {
  if (label.length > MAX_ALLERGEN_NAME_LENGTH) return [];
  return LANGUAGE_CODES.flatMap((language) => findFoodIds(label, language)).filter(isAllergenCode);
}

function createFoodItem(item: RequestedItem, foodId: string): DietItem {
  return isAllergenCode(foodId)
    ? { ...item, kind: 'allergen', allergenCode: foodId }
    : { ...item, kind: 'food', foodId };
}

/** An ambiguous label yields one item for each of its foods, all with the requested id. */
function resolveDietItem(item: RequestedItem, dishLanguage: string): DietItem[] {
  if (item.kind !== undefined && item.kind !== 'custom') return [{ ...item, kind: item.kind }];

  const label = item.label.trim().replace(RESTRICTION_SUFFIX_PATTERN, '');
  const code = label.toLowerCase().replaceAll(' ', '_');
  if (DIET_CODES.some((dietCode) => dietCode === code)) return [{ ...item, kind: 'diet', dietCode: code }];
  if (isAllergenCode(code)) return [createFoodItem(item, code)];

  const foodIds = [dishLanguage, 'en'].flatMap((language) => findFoodIds(label, language));
  const foodItems = [...new Set([...foodIds, ...findAllergensInAnyLanguage(label)])].map((foodId) =>
    createFoodItem(item, foodId),
  );
  // A match in a third language alone may be a homonym, so the custom item prevents a green.
  return foodIds.length > 0 ? foodItems : [...foodItems, { ...item, kind: 'custom' }];
}

export function resolveDietItems(items: readonly RequestedItem[], dishLanguage: string): DietItem[] {
  return items.flatMap((item) => resolveDietItem(item, dishLanguage));
}
