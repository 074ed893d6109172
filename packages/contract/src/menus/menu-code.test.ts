import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildMenuUrl, parseMenuCode, parseMenuCodeOrUrl, parseMenuUrl } from './menu-code';

const PUBLIC_URL = 'https://menu.example.test';

test.each([
  buildMenuUrl(PUBLIC_URL, 'SOLE'),
  'HTTPS://MENU.EXAMPLE.TEST/M/SOLE',
  ' https://menu.example.test/m/sole/\n',
  'https://menu.example.test/m/SOLE?table=4#top',
])('the URL %j has the code SOLE', (url) => {
  expect(parseMenuUrl(url, PUBLIC_URL)).toBe('SOLE');
});

test.each([
  'SOLE',
  'https://other.example.test/m/SOLE',
  'https://menu.example.test.other.test/m/SOLE',
  'https://menu.example.test@other.test/m/SOLE',
  'https://menu.example.test/m/SOLE/extra',
  'https://menu.example.test/m/',
  'WIFI:S:Sole;;',
])('the scanned text %j is not a menu', (text) => {
  expect(parseMenuUrl(text, PUBLIC_URL)).toBeUndefined();
});

test.each(['sole', ' SO-LE ', 'ＳＯＬＥ'])('the typed text %j is the code SOLE', (text) => {
  expect(parseMenuCode(text)).toBe('SOLE');
});

test('arbitrary text gives a well-formed code or undefined', () => {
  const prefixes = fc.constantFrom('', PUBLIC_URL, `${PUBLIC_URL}/m/`);
  const suffixes = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary', maxLength: 5000, size: 'max' }),
    fc.webUrl(),
  );
  const property = fc.property(prefixes, suffixes, (prefix, suffix) => {
    expect(parseMenuCodeOrUrl(prefix + suffix, PUBLIC_URL) ?? 'NONE').toMatch(/^[A-Z0-9]{4,12}$/);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
