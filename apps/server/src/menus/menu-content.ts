import type { DishInput } from '@menu/food';

export interface PublishedDish extends Omit<DishInput, 'components' | 'kitchenRisks'> {
  /** Stable across versions of the menu. */
  id: string;
  section: string;
  description: string;
  price: number | null;
  currency: string;
  isSoldOut: boolean;
}

/** An owner's translation of `sourceText` into `language`. It applies wherever a field equals `sourceText`. */
export interface TranslationCorrection {
  language: string;
  sourceText: string;
  text: string;
}

/** Everything that an owner publishes. Facts and translations are derived from it. */
export interface MenuContent extends Pick<DishInput, 'components' | 'kitchenRisks'> {
  dishes: readonly PublishedDish[];
  corrections?: readonly TranslationCorrection[];
}
