import { describe, expect, it } from 'vitest';
import { translateText } from '../src';

describe('variety', () => {
  it('is translated by its parts when they include the general food', () => {
    expect(translateText('smoked paprika', 'en', 'de').text).toBe('geräuchertes Paprikapulver');
  });

  it('keeps an unknown part beside the general food', () => {
    expect(translateText('arroz bomba', 'es', 'en').text).toBe('bomba rice');
  });

  it('stays as it is where the target language has the same word', () => {
    expect(translateText('con Barolo', 'it', 'en').text).toBe('with Barolo');
  });

  it('otherwise follows its general name in brackets', () => {
    expect(translateText('féra', 'fr', 'en').text).toBe('fish (féra)');
  });

  it('is marked as untranslated in those brackets', () => {
    expect(translateText('féra', 'fr', 'en').unknownRanges).toEqual([[6, 10]]);
  });

  it('is not translated by a part that only spells another food', () => {
    expect(translateText('beef tomato', 'en', 'de').text).not.toMatch(/Rind/);
  });
});

describe('dish without a name in the target language', () => {
  it('keeps its own name', () => {
    expect(translateText('Tafelspitz', 'de', 'en').text).toBe('Tafelspitz');
  });

  it('is romanised when the scripts differ', () => {
    expect(translateText('親子丼', 'ja', 'en').text).toBe('Oyakodon');
  });

  it('has its English description as its gloss', () => {
    expect(translateText('親子丼', 'ja', 'en').glosses).toEqual([
      { name: 'oyakodon', description: 'chicken and egg rice bowl' },
    ]);
  });

  it('has that description translated for another language', () => {
    expect(translateText('Tafelspitz', 'de', 'it').glosses?.[0].description).toContain('manzo');
  });

  it('is described by its graph entry when it has no English description', () => {
    expect(translateText('Eton mess', 'en', 'de').glosses?.[0].description).toContain('Baiser');
  });

  it('is not translated by parts that misdescribe it', () => {
    expect(translateText('わらび餅', 'ja', 'de').text).toBe('Warabi mochi');
  });

  it('is translated by an English name that names the same ingredients', () => {
    expect(translateText('Spinatknödel', 'de', 'en').text).toMatch(/^Spinach dumpling/);
  });

  it('has no gloss when its name describes it', () => {
    expect(translateText('sopa de marisco', 'es', 'fi').glosses).toBeUndefined();
  });
});
