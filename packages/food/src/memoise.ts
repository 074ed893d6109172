/** Caches `computeValue` by key. The cache is cleared when it reaches `maxEntryCount` entries. */
export function memoiseByKey<Key, Value>(
  computeValue: (key: Key) => Value,
  maxEntryCount = Infinity,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    if (cache.size >= maxEntryCount) cache.clear();
    cache.set(key, value);
    return value;
  };
}

/** Defers `computeValue` to the first call and caches its result. */
export function createLazyGetter<Value>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}
