import { expect, test } from 'vitest';
import { cleanRecognisedLine } from '../../src/ocr/clean-recognised-line';

test.each([
  ['枝 豆\n', '枝豆'],
  ['\\480', '¥480'],
  ['Y 28\n', '¥ 28'],
  ['C11,00', '€11,00'],
  ['4,00 ε', '4,00 €'],
  ['40.000 d', '40.000 ₫'],
  ['\u00b5έλι', '\u03bcέλι'],
  ['ต้มย\u0e4d\u0e32', 'ต้มย\u0e33'],
  ['מלבי \u200e12\u200f', 'מלבי 12'],
])('%j becomes %j', (line, expectedText) => {
  expect(cleanRecognisedLine(line)).toBe(expectedText);
});

test.each(['C12', 'Vitamin C', 'Pan y tomate'])('"%s" is unchanged', (line) => {
  expect(cleanRecognisedLine(line)).toBe(line);
});
