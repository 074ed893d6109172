import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createPlainTextTest, foldText } from '../src/lexicon/fold-text';
import { KeyFilter } from '../src/lexicon/key-filter';
import { computeTextHash } from '../src/lexicon/text-hash';
import { tokeniseText } from '../src/lexicon/tokenise-text';

describe('createPlainTextTest', () => {
  const plainLetters = Array.from({ length: 0x10000 }, (_, codeUnit) => String.fromCharCode(codeUnit))
    .filter(createPlainTextTest())
    .join('')
    .trim();

  it('accepts only letters that folding does not change', () => {
    expect(foldText(plainLetters)).toBe(plainLetters);
  });

  it('accepts no character that ends a token, other than a space', () => {
    expect(tokeniseText(plainLetters)).toHaveLength(1);
  });

  it.each(['sulphite', 'эклер'])('rejects "%s", which has a spelling variant', (text) => {
    expect(createPlainTextTest({ ph: 'f', э: 'е' })(text)).toBe(false);
  });
});

describe('KeyFilter', () => {
  const keysArbitrary = fc.array(fc.string({ unit: fc.constantFrom('え', 'び', '卵'), minLength: 1 }));

  function createFilter(keys: readonly string[]): KeyFilter {
    const filter = new KeyFilter();
    for (const key of keys) filter.addKey(key);
    return filter;
  }

  it('accepts every added key', () => {
    const property = fc.property(keysArbitrary, (keys) => {
      const filter = createFilter(keys);
      return keys.every((key) => filter.mayHaveKey(computeTextHash(key)));
    });
    fc.assert(property, { seed: 1 });
  });

  it('accepts every prefix of an added key', () => {
    const property = fc.property(keysArbitrary, fc.integer({ min: 1, max: 10 }), (keys, prefixLength) => {
      const filter = createFilter(keys);
      return keys.every((key) => filter.mayHavePrefix(computeTextHash(key.slice(0, prefixLength))));
    });
    fc.assert(property, { seed: 1 });
  });

  it('does not accept a proper prefix as a key', () => {
    expect(createFilter(['えび']).mayHaveKey(computeTextHash('え'))).toBe(false);
  });
});
