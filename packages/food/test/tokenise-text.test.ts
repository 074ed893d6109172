import { describe, expect, it } from 'vitest';
import { tokeniseText } from '../src/lexicon/tokenise-text';

describe('tokeniseText', () => {
  it.each([
    ["d'oliva", ['word d', 'word oliva']],
    ['stir-fry', ['word stir', 'word fry']],
    ['rice - beans', ['word rice', 'separator -', 'word beans']],
    ['rice\nbeans', ['word rice', 'clause_end \n', 'word beans']],
    ['pea\u00adnut', ['word pea\u00adnut']],
    ['𩸽焼き', ['word 𩸽焼き']],
    ['E 472e', ['word E 472e']],
    ['INS-500(ii)', ['word INS-500(ii)']],
    ['e 200 g', ['word e', 'number 200 g']],
    ['B12', ['word B12']],
    ['3,5 %', ['percentage 3,5 %']],
    ['salt, ??', ['word salt', 'separator ,', 'word ??']],
    ['salt?', ['word salt', 'sentence_end ?']],
    ['salt…', ['word salt', 'word ...']],
    ['🥜*', ['word 🥜', 'symbol *']],
  ])('reads %j as %j', (inputText, expectedTokens) => {
    expect(tokeniseText(inputText).map(({ type, text }) => `${type} ${text}`)).toEqual(expectedTokens);
  });

  it('returns offsets in the original text when normalisation changes its length', () => {
    expect(tokeniseText('ｴﾋﾞ 卵').map(({ start, end }) => [start, end])).toEqual([
      [0, 3],
      [4, 5],
    ]);
  });
});
