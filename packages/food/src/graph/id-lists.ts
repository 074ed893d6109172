/** Up to this length, a linear search is faster than building a Set. */
const MAX_LINEAR_SEARCH_LENGTH = 32;

export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  if (values.length > MAX_LINEAR_SEARCH_LENGTH) return [...new Set(values)];
  return values.filter((value, index) => values.indexOf(value) === index);
}

export function appendMissingIds(ids: string[], addedIds: readonly string[]): void {
  for (const id of addedIds) {
    if (!ids.includes(id)) ids.push(id);
  }
}

/** `ids.flatMap(listRelatedIds)` without duplicates. */
export function collectRelatedIds(
  ids: readonly string[],
  listRelatedIds: (id: string) => readonly string[] | undefined,
): string[] {
  const relatedIds: string[] = [];
  for (const id of ids) appendMissingIds(relatedIds, listRelatedIds(id) ?? []);
  return relatedIds;
}

export function subtractIds(ids: readonly string[], excludedIds: readonly string[]): string[] {
  return ids.filter((id) => !excludedIds.includes(id));
}

export function hasCommonId(ids: readonly string[], otherIds: readonly string[]): boolean {
  for (let index = 0; index < ids.length; index++) {
    if (otherIds.includes(ids[index] as string)) return true;
  }
  return false;
}
