import { getComposition } from '../graph/composition';
import { isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { foldPhrase } from '../lexicon/fold-text';
import { matchTerms, type Term } from '../lexicon/match-terms';
import { memoiseByKey } from '../memoise';
import type { Component, DishText } from './dish-input';

const MAX_CACHED_NAME_COUNT = 5000;
const MIN_STEM_LENGTH = 4;
const MAX_ENDING_LENGTH = 2;

/** Each word of the name without its last letters, so that "potatoes" is found in "potato". */
const listNameStems = memoiseByKey(
  (name: string): string[] =>
    (foldPhrase(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).map((word) =>
      word.slice(0, Math.max(MIN_STEM_LENGTH, word.length - MAX_ENDING_LENGTH)),
    ),
  MAX_CACHED_NAME_COUNT,
);

function mayNameComponent(foldedText: string, { name }: Component): boolean {
  const stems = listNameStems(name);
  return stems.length > 0 && stems.every((stem) => foldedText.includes(stem));
}

/** The components whose name occurs, in any inflection, in the dish's text or in another such component. */
export function listUsedComponents<Item extends Component>(
  dish: DishText,
  components: readonly Item[],
): Item[] {
  if (components.length === 0) return [];
  const usedComponents = new Set<Item>();
  const pendingTexts = [dish.name, dish.description ?? '', ...dish.ingredients];
  for (let text = pendingTexts.pop(); text !== undefined; text = pendingTexts.pop()) {
    const foldedText = foldPhrase(text);
    for (const component of components) {
      if (!mayNameComponent(foldedText, component) || usedComponents.has(component)) continue;
      usedComponents.add(component);
      pendingTexts.push(...component.ingredients);
    }
  }
  return components.filter((component) => usedComponents.has(component));
}

export interface ComponentReference {
  component: Component;
  start: number;
  end: number;
}

/** A known term is compared by its foods, which ignores inflection, and any other term by its spelling. */
function listTermKeys(text: string, terms: readonly Term[]): string[] {
  return terms.map(({ foods, start, end }) => foods[0]?.foodId ?? foldPhrase(text.slice(start, end)));
}

/** A kitchen's "rice" with butter also describes its "basmati rice". */
function isVarietyOf(term: Term | undefined, key: string): boolean {
  return (
    term?.foods.some(
      ({ foodId }) =>
        isKindOf(foodId, key) && !getComposition(key).isComposite && !getComposition(foodId).isComposite,
    ) ?? false
  );
}

export function findComponentReferences(
  text: string,
  language: LanguageCode,
  components: readonly Component[],
): ComponentReference[] {
  const foldedText = foldPhrase(text);
  return components
    .filter((component) => mayNameComponent(foldedText, component))
    .flatMap((component) => {
      // "Roast potatoes" is one term and "roast potato" two, but two matching stems are no coincidence.
      const stemCount = listNameStems(component.name).length;
      if (stemCount > 1 && foldedText.split(' ').length === stemCount)
        return [{ component, start: 0, end: text.length }];

      const terms = matchTerms(text, language);
      const textKeys = listTermKeys(text, terms);
      const nameKeys = listTermKeys(component.name, matchTerms(component.name, language));
      return terms.flatMap(({ start }, index) => {
        const isMatch = nameKeys.every(
          (key, offset) => textKeys[index + offset] === key || isVarietyOf(terms[index + offset], key),
        );
        return isMatch ? [{ component, start, end: terms[index + nameKeys.length - 1]?.end ?? start }] : [];
      });
    });
}
