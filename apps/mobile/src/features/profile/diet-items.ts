import { getItemKey, type Person } from '@menu/contract';
import { isAllergenCode, SEVERITIES, type DietCode, type DietItem, type Severity } from '@menu/food';

/** The id of an item that has not been saved. */
const UNASSIGNED_ID = '';

// `label` is English, because an app version that lacks the id searches menus for the label.
export function createFoodItem(foodId: string): DietItem {
  const item = { id: UNASSIGNED_ID, label: foodId.replaceAll('_', ' '), severity: 'allergy' };
  return isAllergenCode(foodId)
    ? { ...item, kind: 'allergen', allergenCode: foodId }
    : { ...item, kind: 'food', foodId };
}

export function createDietItem(dietCode: DietCode): DietItem {
  return { id: UNASSIGNED_ID, kind: 'diet', dietCode, label: dietCode, severity: 'intolerance' };
}

export function createCustomItem(label: string): DietItem {
  return { id: UNASSIGNED_ID, kind: 'custom', label, severity: 'allergy' };
}

export function findItem(items: readonly DietItem[], item: DietItem): DietItem | undefined {
  return items.find((candidate) => getItemKey(candidate) === getItemKey(item));
}

/** An item that is already present keeps its severity. */
export function addItems(items: readonly DietItem[], newItems: readonly DietItem[]): DietItem[] {
  return newItems.reduce((result, item) => (findItem(result, item) ? result : [...result, item]), [...items]);
}

export function toggleItem(items: readonly DietItem[], item: DietItem): DietItem[] {
  const existingItem = findItem(items, item);
  return existingItem ? items.filter((candidate) => candidate !== existingItem) : [...items, item];
}

export function assignItemIds(items: readonly DietItem[], createUuid: () => string): Person['items'] {
  return items.map((item) => ({ ...item, id: item.id === UNASSIGNED_ID ? createUuid() : item.id }));
}

/** An unknown severity counts as an allergy, as it does in verdicts. */
export function getSeverity(item: DietItem): Severity {
  return SEVERITIES.find((severity) => severity === item.severity) ?? 'allergy';
}
