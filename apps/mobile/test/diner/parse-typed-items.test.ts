import { ALLERGEN_CODES, getFoodName, LANGUAGE_CODES } from '@menu/food';
import { LABELLED_FOOD_IDS_BY_COUNTRY } from '../../src/features/profile/labelled-foods';
import { parseTypedItems } from '../../src/features/profile/parse-typed-items';

function parseFoodIds(text, language) {
  return parseTypedItems(text, language).map(({ allergenCode, foodId }) => allergenCode ?? foodId);
}

test.each(LANGUAGE_CODES)('the name of each labelled food in %s adds that food', (language) => {
  const foodIds = [...ALLERGEN_CODES, ...Object.values(LABELLED_FOOD_IDS_BY_COUNTRY).flat()];

  const missingIds = foodIds.filter(
    (foodId) => !parseFoodIds(getFoodName(foodId, language), language).includes(foodId),
  );

  expect(missingIds).toEqual([]);
});

test.each(['蕎麦', 'ソバ', 'そばアレルギー', '卵とそば'])('%s adds buckwheat', (text) => {
  expect(parseFoodIds(text, 'ja')).toContain('buckwheat');
});

test('a name that contains a conjunction is one food', () => {
  expect(parseFoodIds('mac and cheese', 'en')).toEqual(['macaroni_cheese']);
});
