export function removeDuplicates<Value>(values: readonly Value[]): Value[] {
  return [...new Set(values)];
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
