import { describe, expect, it, vi } from 'vitest';
import { GenerationalCache, memoiseByKey } from '../src/memoise';

describe('GenerationalCache', () => {
  it('keeps an entry that is read in every generation', () => {
    const cache = new GenerationalCache<string, number>(2);
    cache.set('frequent', 1);
    for (const key of ['a', 'b', 'c', 'd', 'e']) {
      cache.set(key, 0);
      cache.get('frequent');
    }
    expect(cache.get('frequent')).toBe(1);
  });

  it('evicts an entry that is not read for a whole generation', () => {
    const cache = new GenerationalCache<string, number>(2);
    for (const key of ['a', 'b', 'c', 'd', 'e']) cache.set(key, 0);
    expect(cache.get('a')).toBeUndefined();
  });

  it('measures a generation with getEntrySize', () => {
    const cache = new GenerationalCache<string, number>(5, (key) => key.length);
    for (const key of ['first', 'second', 'third']) cache.set(key, 0);
    expect(cache.get('first')).toBeUndefined();
  });
});

describe('memoiseByKey', () => {
  it('computes a false value only once', () => {
    const computeValue = vi.fn((_key: string) => false);
    const getValue = memoiseByKey(computeValue, 10);
    getValue('a');
    getValue('a');
    expect(computeValue).toHaveBeenCalledOnce();
  });
});
