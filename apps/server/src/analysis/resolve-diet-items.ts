import type { AnalyseRequest } from '@menu/contract';
import { DIET_CODES, findFoodIds, isAllergenCode, type DietItem } from '@menu/food';

type RequestedItem = AnalyseRequest['items'][number];

/** An ambiguous label yields one item for each of its foods, all with the requested id. */
function resolveDietItem(item: RequestedItem, language: string): DietItem[] {
  if (item.kind !== undefined && item.kind !== 'custom') return [{ ...item, kind: item.kind }];

  const code = item.label.trim().toLowerCase().replaceAll(' ', '_');
  if (DIET_CODES.some((dietCode) => dietCode === code)) return [{ ...item, kind: 'diet', dietCode: code }];

  const foodIds = isAllergenCode(code) ? [code] : findFoodIds(item.label, language);
  if (foodIds.length === 0) return [{ ...item, kind: 'custom' }];
  return foodIds.map((foodId) =>
    isAllergenCode(foodId)
      ? { ...item, kind: 'allergen', allergenCode: foodId }
      : { ...item, kind: 'food', foodId },
  );
}

export function resolveDietItems(items: readonly RequestedItem[], language: string): DietItem[] {
  return items.flatMap((item) => resolveDietItem(item, language));
}
