import { getComposition } from '../graph/composition';
import { isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { foldUnaccentedPhrase } from '../lexicon/fold-text';
import { matchTerms, type Term } from '../lexicon/match-terms';
import {
  createSearchText,
  getStemTable,
  isInflectedName,
  listCandidateIndices,
  mayNameComponent,
  removeAnnotation,
} from './component-names';
import type { Component, DishText } from './dish-input';

/** The components whose name occurs, in any inflection, in the dish's text or in another such component. */
export function listUsedComponents<Item extends Component>(
  dish: DishText,
  components: readonly Item[],
): Item[] {
  if (components.length === 0) return [];
  const stemTable = getStemTable(components);
  const usedIndices = new Set<number>();
  const pendingTexts = [dish.name, dish.description ?? '', ...dish.ingredients];
  for (let text = pendingTexts.pop(); text !== undefined; text = pendingTexts.pop()) {
    const searchText = createSearchText(text);
    for (const index of listCandidateIndices(searchText, stemTable)) {
      const component = components[index] as Item;
      if (usedIndices.has(index) || !mayNameComponent(searchText, component)) continue;
      usedIndices.add(index);
      pendingTexts.push(...component.ingredients);
    }
  }
  return [...usedIndices].sort((first, second) => first - second).map((index) => components[index] as Item);
}

export interface ComponentReference {
  component: Component;
  start: number;
  end: number;
  /** The text lacks the name's annotation, so the component adds its foods but explains nothing. */
  isPartial: boolean;
}

/** A known term is compared by its foods, which ignores inflection, and any other term by its spelling. */
function listTermKeys(text: string, terms: readonly Term[]): string[] {
  return terms.map(
    ({ foods, start, end }) => foods[0]?.foodId ?? foldUnaccentedPhrase(text.slice(start, end)),
  );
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

function findNameRanges(
  text: string,
  name: string,
  language: LanguageCode,
): { start: number; end: number }[] {
  if (isInflectedName(foldUnaccentedPhrase(text), name)) return [{ start: 0, end: text.length }];

  const terms = matchTerms(text, language);
  const textKeys = listTermKeys(text, terms);
  const nameKeys = listTermKeys(name, matchTerms(name, language));
  return terms.flatMap(({ start }, index) => {
    const isMatch = nameKeys.every(
      (key, offset) => textKeys[index + offset] === key || isVarietyOf(terms[index + offset], key),
    );
    return isMatch ? [{ start, end: terms[index + nameKeys.length - 1]?.end ?? start }] : [];
  });
}

export function findComponentReferences(
  text: string,
  language: LanguageCode,
  components: readonly Component[],
): ComponentReference[] {
  const searchText = createSearchText(text);
  const candidates = components.filter((component) => mayNameComponent(searchText, component));
  const fullReferences = candidates.flatMap((component) =>
    findNameRanges(text, component.name, language).map((range) => ({
      component,
      ...range,
      isPartial: false,
    })),
  );
  // "Sauce (fish)" in the text does not also mean the component "Sauce (meat)".
  const partialReferences = candidates
    .filter(({ name }) => removeAnnotation(name) !== name)
    .flatMap((component) =>
      findNameRanges(text, removeAnnotation(component.name), language).map((range) => ({
        component,
        ...range,
        isPartial: true,
      })),
    )
    .filter(
      ({ start, end }) =>
        !fullReferences.some((reference) => reference.start <= start && end <= reference.end),
    );
  return [...fullReferences, ...partialReferences];
}
