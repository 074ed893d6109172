import { expect, it } from 'vitest';
import { createDraftDish, EMPTY_DRAFT_MENU } from './draft-menu';
import { reviewDish } from './review-dish';

function getReview(fields, menu = {}) {
  return reviewDish(
    createDraftDish({ id: 'dish', name: 'Chicken', ...fields }),
    { ...EMPTY_DRAFT_MENU, ...menu },
    ['en'],
  );
}

const WITH_HOUSE_SAUCE = { ingredients: ['chicken', 'house sauce'] };

it('finds the allergens of the ingredients', () => {
  expect(getReview({ ingredients: ['chicken', 'butter', 'almonds'] }).found).toEqual(['tree_nuts', 'milk']);
});

it('asks for the contents of a composite food', () => {
  expect(getReview(WITH_HOUSE_SAUCE)).toMatchObject({
    openQuestions: [{ quote: 'house sauce' }],
    isGreenEligible: false,
  });
});

it('takes the answer from a component', () => {
  const components = [{ name: 'house sauce', ingredients: ['egg', 'olive oil'] }];
  expect(getReview(WITH_HOUSE_SAUCE, { components })).toMatchObject({
    found: ['eggs'],
    openQuestions: [],
    isGreenEligible: true,
  });
});

it.each([{ isConfirmed: true }, { mayContain: ['milk'] }])(
  'reports that %j contradicts an ingredient',
  (declaration) => {
    expect(getReview({ ingredients: ['butter'], ...declaration }).contradicted).toEqual(['milk']);
  },
);

it('reports no contradiction for a dish without a declaration', () => {
  expect(getReview({ ingredients: ['butter'] }).contradicted).toEqual([]);
});

it('is not eligible for green without ingredients, even when confirmed', () => {
  expect(getReview({ isConfirmed: true }).isGreenEligible).toBe(false);
});
