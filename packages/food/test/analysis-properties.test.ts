import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ALLERGEN_CODES, analyseDish, computeVerdict, getFoodName, LANGUAGE_CODES, matchTerms } from '../src';
import { getNameEntries, listMatchedNames } from '../src/tooling';
import {
  dietItemArbitrary,
  dishArbitrary,
  foodIdArbitrary,
  PROPERTY_OPTIONS,
  STATUS_RANKS,
} from './arbitraries';
import { summariseDish } from './dish-builders';

const FULL_WIDTH_OFFSET = 0xfee0;

const TEXT_TRANSFORMS: [string, (text: string) => string][] = [
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['Unicode form NFD', (text) => text.normalize('NFD')],
  [
    'full width',
    (text) =>
      text.replace(/[!-~]/g, (character) => String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET)),
  ],
  ['extra spacing', (text) => ` ${text.replaceAll(' ', ' \u00a0\t')} `],
];

describe('analysis', () => {
  it.each(TEXT_TRANSFORMS)('is invariant under %s', (_name, transformText) => {
    const property = fc.property(dishArbitrary, (dish) => {
      const transformedDish = {
        name: transformText(dish.name),
        ingredients: dish.ingredients.map(transformText),
      };
      expect(summariseDish(transformedDish, dish.language)).toEqual(summariseDish(dish, dish.language));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('is invariant under ingredient order', () => {
    const property = fc.property(dishArbitrary, (dish) => {
      const reversedDish = { ...dish, ingredients: [...dish.ingredients].reverse() };
      expect(summariseDish(reversedDish, dish.language)).toEqual(summariseDish(dish, dish.language));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('keeps every red when an ingredient is added', () => {
    const property = fc.property(dishArbitrary, foodIdArbitrary, (dish, foodId) => {
      const longerDish = {
        ...dish,
        ingredients: [...dish.ingredients, getFoodName(foodId, dish.language) ?? ''],
      };
      const expectedAllergens = summariseDish(dish, dish.language).contains;
      expect(summariseDish(longerDish, dish.language).contains).toEqual(
        expect.arrayContaining(expectedAllergens),
      );
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it.each(LANGUAGE_CODES)('finds every %s name inside a sentence', (language) => {
    const [firstFood, lastFood] = ['carrot', 'salt'].map((foodId) => getFoodName(foodId, language));
    const unmatchedNames = Object.entries(getNameEntries(language)).flatMap(([foodId, entry]) =>
      listMatchedNames(entry).filter((name) => {
        const terms = matchTerms(`${firstFood}, ${name} (${lastFood}).`, language);
        return !terms.some(({ foods }) => foods.some((sense) => sense.foodId === foodId));
      }),
    );
    expect(unmatchedNames).toEqual([]);
  });
});

describe('verdict', () => {
  const profileArbitrary = fc.array(dietItemArbitrary, { maxLength: 3 });

  it('never improves when a profile item is added', () => {
    const property = fc.property(
      dishArbitrary,
      profileArbitrary,
      dietItemArbitrary,
      (dish, items, addedItem) => {
        const facts = analyseDish(dish, [dish.language]);
        const originalRank = STATUS_RANKS[computeVerdict(facts, items).status];
        expect(STATUS_RANKS[computeVerdict(facts, [...items, addedItem]).status]).toBeGreaterThanOrEqual(
          originalRank,
        );
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  it('never improves with any prediction', () => {
    const allergensArbitrary = fc.subarray([...ALLERGEN_CODES]);
    const predictionArbitrary = fc.option(
      fc.record({ certainIds: allergensArbitrary, possibleIds: allergensArbitrary }),
      { nil: undefined },
    );
    const property = fc.property(
      dishArbitrary,
      profileArbitrary,
      predictionArbitrary,
      fc.boolean(),
      (baseDish, items, prediction, isInName) => {
        const dish = isInName
          ? { ...baseDish, name: 'zqxvk' }
          : { ...baseDish, ingredients: [...baseDish.ingredients, 'zqxvk'] };
        const lexiconStatus = computeVerdict(analyseDish(dish, [dish.language]), items).status;
        const predictedStatus = computeVerdict(
          analyseDish(dish, [dish.language], () => prediction),
          items,
        ).status;
        expect(STATUS_RANKS[predictedStatus]).toBeGreaterThanOrEqual(STATUS_RANKS[lexiconStatus]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
