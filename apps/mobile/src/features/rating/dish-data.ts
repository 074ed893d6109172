import { analyseDish, foldPhrase, parseDishFacts, removeAccents } from '@menu/food';
import { needsPredictions } from '@menu/paper-menu';
import type { CachedDish } from '../menu-cache/cached-menu';

/** Caches a value for as long as the dish object lives. A changed dish is a new object. */
function memoiseByDish<Value>(computeValue: (dish: CachedDish) => Value): (dish: CachedDish) => Value {
  const cache = new WeakMap<CachedDish, { value: Value }>();
  return (dish) => {
    const entry = cache.get(dish) ?? { value: computeValue(dish) };
    cache.set(dish, entry);
    return entry.value;
  };
}

export const getMenuFacts = memoiseByDish((dish) => parseDishFacts(dish.facts));

export const getTextFacts = memoiseByDish((dish) => parseDishFacts(dish.textFacts));

export function hasUsableFacts(dish: CachedDish): boolean {
  return (getMenuFacts(dish) ?? getTextFacts(dish)) !== undefined;
}

function memoiseByDishAndLanguage<Language extends string, Value>(
  computeValue: (dish: CachedDish, language: Language) => Value,
): (dish: CachedDish, language: Language) => Value {
  const getValuesByLanguage = memoiseByDish(() => new Map<Language, Value>());
  return (dish, language) => {
    const valuesByLanguage = getValuesByLanguage(dish);
    const value = valuesByLanguage.get(language) ?? computeValue(dish, language);
    valuesByLanguage.set(language, value);
    return value;
  };
}

/** Analyses the dish with the bundled lexicon. */
export const getLocalFacts = memoiseByDishAndLanguage((dish, language: string) =>
  analyseDish(dish, [language]),
);

export const hasWordsToClassify = memoiseByDishAndLanguage(needsPredictions);

/** Every original and translated text of the dish. */
export const listDishTexts = memoiseByDish(({ section, name, description, ingredients, translation }) => {
  const translations = translation
    ? [translation.section, translation.name, translation.description, ...translation.ingredients]
    : [];
  return [section, name, description, ...ingredients, ...translations.map(({ text }) => text)];
});

export function foldSearchText(text: string): string {
  return removeAccents(foldPhrase(text));
}

export const getSearchText = memoiseByDish((dish) => foldSearchText(listDishTexts(dish).join(' ')));
