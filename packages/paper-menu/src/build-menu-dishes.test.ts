import { analyseDish, computeVerdict, createAllergyItem, summariseAllergens } from '@menu/food';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addServerEvidence,
  assembleMenu,
  buildMenuDishes,
  classifyLines,
  needsPredictions,
  PAPER_MENU_LIMITS,
  splitText,
} from '.';

const FRAGMENTS = [
  'Riso',
  'acqua',
  'DOLCI',
  'con',
  '12,50',
  '€',
  '(1, 7)',
  '....',
  ',',
  ':',
  '-',
  '#',
  '\n',
  '\n',
  '\n\n',
  '\t',
  '卵',
];
const menuTextArbitrary = fc
  .array(fc.constantFrom(...FRAGMENTS), { maxLength: 40, size: 'max' })
  .map((parts) => parts.join(' '));

function parseMenu(text) {
  return assembleMenu(classifyLines(splitText(text), 'it'), 'it');
}

function buildDishes(text) {
  return buildMenuDishes(parseMenu(text), 'it');
}

test.each([
  'Spiedini (5) 9,00',
  'Spiedini⁵ 9,00',
  'Spiedini 9,00\nAllergeni: 5',
  'Spiedini 9,00\n(5)',
  'Spiedini 9,00\ncon arachidi',
])('%j contains peanuts', (text) => {
  expect(summariseAllergens(buildDishes(text)[0].facts).contains).toContain('peanuts');
});

test('no dish is green, with or without diet items', () => {
  const itemsArbitrary = fc.constantFrom([], [createAllergyItem('lupin')]);
  const property = fc.property(
    fc.oneof(menuTextArbitrary, fc.string({ unit: 'binary' })),
    itemsArbitrary,
    (text, items) => {
      expect(buildDishes(text).map(({ facts }) => computeVerdict(facts, items).status)).not.toContain(
        'green',
      );
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a word anywhere in the text is kept', () => {
  const property = fc.property(menuTextArbitrary, menuTextArbitrary, (prefix, suffix) => {
    expect(JSON.stringify(parseMenu(`${prefix} arachidi ${suffix}`))).toContain('arachidi');
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test.each(['.', '1', '1,', ' ', '(', '-', 'a', 'a ', '€', '¹', 'con\n'])(
  'text of the maximum length made of %j is parsed',
  (unit) => {
    const text = `Riso ${unit.repeat((PAPER_MENU_LIMITS.textLength - 10) / unit.length)} x`;
    expect(parseMenu(text).dishes[0].name).toMatch(/^Riso/);
  },
);

test.each([
  ['Riso con burro', false],
  ['Riso con arachdi', true],
])('whether "%s" needs predictions is %s', (name, expected) => {
  expect(needsPredictions({ section: '', name, description: '' }, 'it')).toBe(expected);
});

test('facts from the server cannot remove a local warning', () => {
  const serverFacts = analyseDish({ name: 'Riso', ingredients: ['riso'] }, ['it']);
  const facts = addServerEvidence(buildDishes('Arachidi')[0].facts, serverFacts);
  expect(summariseAllergens(facts)).toMatchObject({ contains: ['peanuts'], clear: [] });
});
