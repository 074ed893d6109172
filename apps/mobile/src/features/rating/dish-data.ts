import { analyseDish, foldPhrase, parseDishFacts, removeAccents, type DishFacts } from '@menu/food';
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

const getLocalFactsByLanguage = memoiseByDish(() => new Map<string, DishFacts>());

/** Analyses the dish with the bundled lexicon. */
export function getLocalFacts(dish: CachedDish, language: string): DishFacts {
  const factsByLanguage = getLocalFactsByLanguage(dish);
  const facts = factsByLanguage.get(language) ?? analyseDish(dish, [language]);
  factsByLanguage.set(language, facts);
  return facts;
}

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
