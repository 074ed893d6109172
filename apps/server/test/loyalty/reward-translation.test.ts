import { expect, it } from 'vitest';
import { translateReward } from '../../src/restaurants/translate-reward';

it.each([
  ['Un dolce gratis', 'it', 'en', /^Complimentary dessert$/],
  ['Dessert offert', 'it', 'en', /^Complimentary dessert$/],
  ['デザート無料', 'ja', 'en', /^Complimentary dessert$/],
  ['A free coffee', 'en', 'de', /^Kaffee (kostenlos|gratis)$/],
  ['Coffee on the house', 'en', 'ja', /コーヒー.*無料/],
])('translates %j on a menu in %s into %s', (rewardText, menuLanguage, targetLanguage, expected) => {
  expect(translateReward(rewardText, menuLanguage, targetLanguage).text).toMatch(expected);
});

it('gives no translation of a reward with an unrecognised word', () => {
  expect(translateReward('Qzxv off any dessert', 'en', 'de')).toBeUndefined();
});

it("gives no translation into the menu's own language", () => {
  expect(translateReward('A free coffee', 'en', 'en')).toBeUndefined();
});
