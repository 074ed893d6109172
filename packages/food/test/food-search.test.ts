import { describe, expect, it } from 'vitest';
import { findFoodIds, resolveLanguage, searchFoods } from '../src';

describe('searchFoods', () => {
  it.each([
    ['en', 'buckw', 'buckwheat'],
    ['en', 'Cashews', 'cashew'],
    ['fr', 'peche', 'peach'],
    ['fr', 'noix', 'nut'],
    ['ja', 'きうい', 'kiwi'],
  ])('suggests for %s "%s" first %s', (language, query, expectedId) => {
    expect(searchFoods(query, language, 5)[0].foodId).toBe(expectedId);
  });

  it('suggests nothing for a blank query', () => {
    expect(searchFoods(' ', 'en', 5)).toEqual([]);
  });
});

describe('findFoodIds', () => {
  it('finds a food by a synonym', () => {
    expect(findFoodIds('Soya', 'en')).toEqual(['soy']);
  });

  it.each([
    ['es', 'Nueces', ['walnut', 'nut']],
    ['en', 'pepper', ['black_pepper', 'bell_pepper']],
  ])('adds the broader meaning of %s "%s" as a restriction', (language, text, expectedIds) => {
    expect(findFoodIds(text, language)).toEqual(expectedIds);
  });

  it('finds nothing when only part of the text is a name', () => {
    expect(findFoodIds('soya zorblat', 'en')).toEqual([]);
  });
});

describe('resolveLanguage', () => {
  it.each([
    ['pt-BR', 'pt'],
    ['zh_TW', 'zh-Hant'],
    ['zh-Hans-HK', 'zh'],
    ['no', 'nb'],
    ['sw', undefined],
  ])('resolves %s to %s', (languageTag, expected) => {
    expect(resolveLanguage(languageTag)).toBe(expected);
  });
});

describe("a restriction that names a cuisine's own ingredient", () => {
  it.each([
    ['貝', 'ja', 'molluscs'],
    ['乳製品', 'ja', 'milk'],
    ['虾仁', 'zh', 'shrimp'],
  ])('"%s" in %s resolves to the core food %s', (text, language, expectedId) => {
    expect(findFoodIds(text, language)).toEqual([expectedId]);
  });
});
