import { memoiseByKey } from '../memoise';
import type { FoodSense, Meaning } from './dictionary';

/** A meaning, or a food id in place of `getNameMeaning(foodId)`. Loading then allocates nothing for most foods. */
export type MeaningReference = Meaning | string;

/** Every language shares the returned meanings, and all senses have one object shape. */
export function createMeaningGetter(form: Omit<FoodSense, 'foodId'>): (foodId: string) => Meaning {
  const { isPlural, isModifier, isSynonym, isVariety } = form;
  return memoiseByKey((foodId: string) => ({
    foods: [{ foodId, isPlural, isModifier, isSynonym, isVariety }],
    marker: undefined,
  }));
}

const getNameMeaning = createMeaningGetter({});

export function resolveMeaning(reference: MeaningReference): Meaning {
  return typeof reference === 'string' ? getNameMeaning(reference) : reference;
}

/** Meanings by dictionary key. */
export class MeaningMap {
  private readonly references = new Map<string, MeaningReference>();

  has(key: string): boolean {
    return this.references.has(key);
  }

  get(key: string): Meaning | undefined {
    const reference = this.references.get(key);
    return reference === undefined ? undefined : resolveMeaning(reference);
  }

  set(key: string, reference: MeaningReference): void {
    this.references.set(key, reference);
  }

  keys(): IterableIterator<string> {
    return this.references.keys();
  }

  *[Symbol.iterator](): IterableIterator<[string, Meaning]> {
    for (const [key, reference] of this.references) yield [key, resolveMeaning(reference)];
  }
}
