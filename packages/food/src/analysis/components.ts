import { foldPhrase } from '../lexicon/fold-text';
import { memoise } from '../memoise';
import type { Component, DishText } from './dish-input';

const MAX_CACHED_NAME_COUNT = 5000;

const foldComponentName = memoise(foldPhrase, MAX_CACHED_NAME_COUNT);

/** The components whose name occurs in the dish's text, or in the ingredients of another such component. */
export function listUsedComponents<Item extends Component>(
  dish: DishText,
  components: readonly Item[],
): Item[] {
  if (components.length === 0) return [];
  const unusedNames = new Map(components.map((component) => [component, foldComponentName(component.name)]));
  const usedComponents: Item[] = [];
  const pendingTexts = [dish.name, dish.description ?? '', ...dish.ingredients];
  for (let text = pendingTexts.pop(); text !== undefined; text = pendingTexts.pop()) {
    const foldedText = foldPhrase(text);
    for (const [component, foldedName] of unusedNames) {
      if (foldedName === '' || !foldedText.includes(foldedName)) continue;
      unusedNames.delete(component);
      usedComponents.push(component);
      pendingTexts.push(...component.ingredients);
    }
  }
  return components.filter((component) => usedComponents.includes(component));
}

export interface ComponentReference {
  component: Component;
  start: number;
  end: number;
}

/** Finds each component's name in `text`, starting and ending on term boundaries. */
export function findComponentReferences(
  text: string,
  terms: readonly { start: number; end: number }[],
  components: readonly Component[],
): ComponentReference[] {
  return components.flatMap((component) => {
    const foldedName = foldComponentName(component.name);
    if (!foldPhrase(text).includes(foldedName)) return [];
    return terms.flatMap(({ start }, startIndex) => {
      for (let index = startIndex; index < terms.length; index++) {
        const end = terms[index]?.end ?? start;
        const foldedRange = foldPhrase(text.slice(start, end));
        if (foldedRange === foldedName) return [{ component, start, end }];
        if (!foldedName.startsWith(foldedRange)) break;
      }
      return [];
    });
  });
}
