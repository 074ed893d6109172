import { describe, expect, it } from 'vitest';
import { LANGUAGE_CODES, translateText } from '../src';

function listAlignedTexts(sourceText: string, from: string, to: string): string[][] {
  const { text, alignments = [] } = translateText(sourceText, from, to);
  return alignments.map(([sourceStart, sourceEnd, start, end]) => [
    sourceText.slice(sourceStart, sourceEnd),
    text.slice(start, end),
  ]);
}

describe('literal', () => {
  it.each([
    ['6-8', '6-8 prawns'],
    ['12:00-15:00', 'lunch 12:00-15:00'],
    ['-10%', 'pizza -10%'],
    ['£5-£7', 'soup £5-£7'],
    ['18,-', 'wine 18,-'],
    ['1/2', '1/2 duck for 4 people'],
    ['x2', 'steak x2'],
    ['A1', 'A1. Spring rolls'],
    ['8a', 'curry (1, 7, 8a)'],
    ['No. 5', 'No. 5 chicken curry'],
    ['G', 'rice (A, G, L)'],
    ['A', 'menu A with rice'],
    ['E220', 'preservative: E220'],
    ['D2', 'vitamins (D2, B12)'],
    ['👨‍🍳', 'soup 👨‍🍳'],
  ])('keeps "%s" as written in "%s"', (literal, text) => {
    expect(translateText(text, 'en', 'ja').text).toContain(literal);
  });

  it.each(['£12.50', '12.50'])('keeps the price %s at the end of the text', (price) => {
    expect(translateText(`salmon with rice ${price}`, 'en', 'ko').text.endsWith(` ${price}`)).toBe(true);
  });

  it('keeps the number in the name of a dish', () => {
    expect(translateText('Pizza 4 formaggi', 'it', 'de').text).toContain('4');
  });

  it('does not mark an emoji as an unknown word', () => {
    expect(translateText('🍕 pizza 🌶️', 'en', 'de').unknownRanges).toBeUndefined();
  });
});

describe('spelling variant', () => {
  it.each([
    ['upper case', 'en', 'RICE WITH EGG', 'Rice with egg'],
    ['full width', 'en', 'ｒｉｃｅ ｗｉｔｈ ｅｇｇ', 'rice with egg'],
    ['form NFD', 'ko', '시금치된장국'.normalize('NFD'), '시금치된장국'],
  ])('translates %s as it does the plain text', (_, from, variant, plainText) => {
    expect(translateText(variant, from, 'de').text).toBe(translateText(plainText, from, 'de').text);
  });
});

describe('ranges', () => {
  it('aligns words in form NFD with their decomposed source', () => {
    const coffee = 'caffè'.normalize('NFD');
    expect(listAlignedTexts(`${coffee} e riso`, 'it', 'en')).toEqual([
      [coffee, 'coffee'],
      ['riso', 'rice'],
    ]);
  });

  it('aligns words after an emoji and a price', () => {
    expect(listAlignedTexts('🍕 5 € riso', 'it', 'en')).toEqual([['riso', 'rice']]);
  });

  it('marks an unknown word after generated brackets', () => {
    const { text, unknownRanges = [] } = translateText('sesame-free bread, rice with vronk', 'en', 'de');
    expect(unknownRanges.map((range) => text.slice(...range))).toEqual(['vronk']);
  });
});

describe('unusual text', () => {
  it.each(['', ' ', '...', '()', '-', '?!', '🍕'])('returns "%s" unchanged', (text) => {
    expect(translateText(text, 'en', 'de').text).toBe(text);
  });

  it.each(['rice, ', 'no egg ', 'egg of ', 'with ', 'fried and ', 'egg free ', '(', '1-'])(
    'translates 2,000 characters of "%s" into every language',
    (unit) => {
      const text = unit.repeat(2000 / unit.length);
      for (const to of LANGUAGE_CODES) expect(translateText(text, 'en', to).text).not.toBe('');
    },
  );

  it('keeps every food of a long label', () => {
    const text = 'rice with egg (milk), '.repeat(90);
    expect(translateText(text, 'en', 'ko').alignments).toHaveLength(270);
  });
});
