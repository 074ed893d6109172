import { expect, test } from 'vitest';
import { parseLine } from './parse-line';

test.each([
  ['Lasagne 12', 'it', 'Lasagne', 12, undefined],
  ['Lasagne . . . . 12,50 €', 'it', 'Lasagne', 12.5, 'EUR'],
  ['Lasagne......EUR 9.5', 'it', 'Lasagne', 9.5, 'EUR'],
  ['Schnitzel 14,-', 'de', 'Schnitzel', 14, undefined],
  ['Sopa 4,50 € / 8,00 €', 'es', 'Sopa', 4.5, 'EUR'],
  ['Laks kr. 189', 'nb', 'Laks', 189, 'NOK'],
  ['刺身 ¥1,280', 'ja', '刺身', 1280, 'JPY'],
  ['비빔밥 9,000원', 'ko', '비빔밥', 9000, 'KRW'],
  ['Pizza 4 formaggi 9', 'it', 'Pizza 4 formaggi', 9, undefined],
  ['12. Pad Thai £9.95', 'en', 'Pad Thai', 9.95, 'GBP'],
  ['Lasagne (1, 3, 7) 12,50', 'it', 'Lasagne (1, 3, 7)', 12.5, undefined],
  ['Lasagne 1,3,7 12,50', 'it', 'Lasagne 1,3,7', 12.5, undefined],
  ['Lasagne¹,³,⁷ 12', 'it', 'Lasagne (1,3,7)', 12, undefined],
  ['Toast 1,7 € 4', 'it', 'Toast 1,7', 4, 'EUR'],
  ['枝豆 ¥+', 'ja', '枝豆', null, undefined],
  ['تبولة  ¤', 'ar', 'تبولة', null, undefined],
])('"%s" has a price', (line, language, text, amount, currency) => {
  expect(parseLine(line, language)).toEqual({ text, price: { amount, currency } });
});

test.each([
  'Lasagne 1,3,7',
  'Lasagne 1, 7',
  'Toast 1,7',
  'Lasagne (7)',
  'Birra 0,33 l',
  'Conservante E220',
  'Lasagne 1-3-7',
  'Allergeni: 7',
])('"%s" has no price', (line) => {
  expect(parseLine(line, 'it')).toEqual({ text: line, price: undefined });
});
