/**
 * Keeps the recently used entries, in two generations. When the sizes in the current generation add up to
 * `generationSize`, the entries that were not used during it are evicted.
 */
export class GenerationalCache<Key, Value> {
  private currentEntries = new Map<Key, Value>();
  private previousEntries = new Map<Key, Value>();
  private currentSize = 0;

  constructor(
    private readonly generationSize: number,
    private readonly getEntrySize: (key: Key) => number = () => 1,
  ) {}

  get(key: Key): Value | undefined {
    const currentValue = this.currentEntries.get(key);
    if (currentValue !== undefined) return currentValue;
    const previousValue = this.previousEntries.get(key);
    if (previousValue !== undefined) this.set(key, previousValue);
    return previousValue;
  }

  set(key: Key, value: Value): void {
    if (this.currentSize >= this.generationSize) {
      this.previousEntries = this.currentEntries;
      this.currentEntries = new Map();
      this.currentSize = 0;
    }
    this.currentEntries.set(key, value);
    this.currentSize += this.getEntrySize(key);
  }
}

/** Caches `computeValue` by key. With `maxEntryCount`, only the recently used entries are kept. */
export function memoiseByKey<Key, Value>(
  computeValue: (key: Key) => Value,
  maxEntryCount?: number,
): (key: Key) => Value {
  const cache =
    maxEntryCount === undefined
      ? new Map<Key, Value>()
      : new GenerationalCache<Key, Value>(maxEntryCount / 2);
  return (key) => {
    const cachedValue = cache.get(key);
    if (cachedValue !== undefined) return cachedValue;
    const value = computeValue(key);
    cache.set(key, value);
    return value;
  };
}

/** Defers `computeValue` to the first call and caches its result. */
export function createLazyGetter<Value>(computeValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= computeValue());
}
