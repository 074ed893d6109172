import { describe, expect, it } from 'vitest';
import { translateText } from '../src';
import { summariseDish } from './dish-builders';

describe('negation', () => {
  it.each([
    ['a list after a preposition', 'it', 'en', 'riso senza uova e latte', 'rice without eggs and milk'],
    ['a list before a suffix', 'ja', 'en', '卵・乳不使用', 'Without egg and milk'],
    [
      'a dotted list before a suffix and a head',
      'ja',
      'en',
      '卵・乳・小麦不使用のケーキ',
      'Cake without egg, milk and wheat',
    ],
    [
      'a list of foods that are no allergens',
      'en',
      'ja',
      'salad without onion, tomato or garlic',
      'サラダ（玉ねぎ、トマトまたはにんにく抜き）',
    ],
    ['a list with a slash', 'en', 'de', 'without egg/milk', 'ohne Ei oder Milch'],
    ['a shared suffix', 'en', 'de', 'Celery and mustard free soup', 'Suppe ohne Sellerie und Senf'],
    [
      'a food that shares the suffix of a claim',
      'en',
      'de',
      'Egg- and dairy-free soup',
      'Milchfreie Suppe ohne Ei',
    ],
    ['a suffix before an adjective', 'en', 'de', 'Celery-free, vegan soup', 'Vegane Suppe ohne Sellerie'],
    [
      'a suffix on the first of two foods',
      'en',
      'de',
      'Sesame-free bread and hummus',
      'Brot (ohne Sesam) und Hummus',
    ],
    ['a marker before and a verb after', 'de', 'en', 'Keine Nüsse enthalten', 'Without nuts'],
    ['"not" before a comma', 'de', 'ja', 'nicht vegan, Reis', 'ヴィーガンではありません、ライス'],
    [
      'alternatives after their head',
      'hu',
      'en',
      'rizs kapor vagy zeller nélkül',
      'rice without dill or celery',
    ],
    ['a sentence-final verb', 'hu', 'en', 'Tejet és tojást nem tartalmaz', 'Without milk and egg'],
    ['"not" before "without"', 'en', 'ja', 'not free from nuts', 'ナッツ抜きではありません'],
    ['a sentence-final "not"', 'ja', 'en', 'グルテンフリーではありません', 'Not gluten-free'],
  ])('keeps the scope of %s', (_, from, to, text, expected) => {
    expect(translateText(text, from, to).text).toBe(expected);
  });

  it.each(['ja', 'tr', 'ko'])('does not extend past its comma in %s', (to) => {
    const { text } = translateText('rice, no onion, cheese', 'en', to);
    expect(summariseDish({ ingredients: [text] }, to).contains).toEqual(['milk']);
  });

  it('does not move before an earlier food of the list', () => {
    expect(translateText('pizza, salad without egg', 'en', 'ko').text).toMatch(/^피자, 샐러드/);
  });

  it('does not translate "neither" as "or"', () => {
    expect(translateText('Ni sésame ni lait', 'fr', 'en').text).not.toMatch(/^Or/);
  });

  it('does not deny the flavour of the food before it', () => {
    expect(translateText('bademli pilav kereviz içermez', 'tr', 'en').text).toMatch(/without celery$/);
  });

  it('ends before a "with" that has no word of its own', () => {
    expect(translateText('rice without celery, with almonds', 'en', 'fi').text).toContain('lisäkkeenä');
  });

  it('gives each postposition of "with or without" its object', () => {
    expect(translateText('with or without cheese', 'en', 'ja').text).toBe('チーズ添えまたはチーズ抜き');
  });

  it.each(['Almost nut-free cake', 'Cakes except brownies: gluten-free', 'No traces of nuts'])(
    'shows "%s" in the original, because no template expresses its negation',
    (text) => {
      expect(translateText(text, 'en', 'de').isOriginal).toBe(true);
    },
  );
});

describe('allergen statement', () => {
  it.each([
    ['de', 'Kann Spuren von Sesam enthalten'],
    ['tr', 'Eser miktarda susam içerebilir'],
  ])('has one verb where %s has a marker on each side', (from, text) => {
    expect(translateText(text, from, 'en').text).toBe('May contain sesame');
  });

  it('has one verb when a bracket interrupts its list', () => {
    expect(translateText('Kann Spuren von Nüssen (Mandeln) und Soja enthalten', 'de', 'en').text).toBe(
      'May contain nuts (almonds) and soy',
    );
  });

  it('keeps the conjunction between two statements', () => {
    expect(translateText('contains milk and may contain nuts', 'en', 'de').text).toContain('Milch und');
  });

  it('does not cover its subject', () => {
    expect(translateText('ケーキはナッツを含む場合があります', 'ja', 'en').text).toBe(
      'Cake may contain nuts',
    );
  });

  it('covers the food after a slash', () => {
    expect(translateText('may contain egg/sesame', 'en', 'ja').text).toBe('卵、ごまを含む場合があります');
  });

  it('covers the food after a bracket', () => {
    expect(translateText('may contain nuts (almonds), sesame', 'en', 'ja').text).toMatch(
      /ごまを含む場合があります$/,
    );
  });

  it('does not translate "not suitable for" as "may contain"', () => {
    expect(translateText('Not suitable for people with a nut allergy', 'en', 'de').text).toMatch(
      /^Nicht geeignet für/,
    );
  });

  it('keeps an optional claim optional', () => {
    expect(translateText('Gluten-free option available', 'en', 'de').text).toMatch(/Anfrage|Option/);
  });

  it('does not join the foods on either side of unknown words that end in "of"', () => {
    expect(translateText('tofu vronk of chicken', 'en', 'de').text).toBe('Tofu vronk of Hähnchen');
  });
});

describe('offer', () => {
  it.each([
    'One free coffee',
    '10th coffee free',
    'Cake and coffee free',
    'Pizza with free drink',
    'Coffee is free',
  ])('does not translate the "free" of "%s" as "without"', (text) => {
    expect(translateText(text, 'en', 'de').text).not.toMatch(/ohne/i);
  });

  it('translates "free" before a food as free of charge', () => {
    expect(translateText('Free tea', 'en', 'ja').text).toContain('無料');
  });
});
