import type { DietItem } from '@menu/food';
import stringifyStably from 'fast-json-stable-stringify';
import type { Profile } from './profile';

/** Identifies an item by its meaning, so that "peanuts" added on two devices is one item. */
export function getItemKey(item: DietItem): string {
  const codeByKind = new Map([
    ['allergen', item.allergenCode],
    ['food', item.foodId],
    ['diet', item.dietCode],
    ['custom', item.label.trim().toLowerCase()],
  ]);
  const code = codeByKind.get(item.kind);
  return code ? `${item.kind}:${code}` : `${item.kind}#${item.id}`;
}

/** The entry of `deletedKeys` for an item. A person's entry is the person's id. */
export function getItemDeletionKey(personId: string, itemKey: string): string {
  return `${personId}/${itemKey}`;
}

export function listDeletionKeys(profile: Profile): string[] {
  return profile.people.flatMap((person) => [
    person.id,
    ...person.items.map((item) => getItemDeletionKey(person.id, getItemKey(item))),
  ]);
}

/** The deletion keys of the people and items that `before` has and `after` lacks. */
export function listRemovedKeys(before: Profile, after: Profile): string[] {
  const remainingKeys = new Set(listDeletionKeys(after));
  return listDeletionKeys(before).filter((key) => !remainingKeys.has(key));
}

/** Whether `after` lacks a person or item of `before` that `after.deletedKeys` does not list. */
export function hasImplicitDeletion(before: Profile, after: Profile): boolean {
  const deletedKeys = new Set(after.deletedKeys);
  return listRemovedKeys(before, after).some((key) => !deletedKeys.has(key));
}

export function isSameJson(left: unknown, right: unknown): boolean {
  return stringifyStably(left) === stringifyStably(right);
}
