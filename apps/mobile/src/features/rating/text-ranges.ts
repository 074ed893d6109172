import type { TextSpan, Translation } from '@menu/food';
import type { CachedDish } from '../menu-cache/cached-menu';

export interface TextRange {
  start: number;
  end: number;
}

export type DishField = Pick<TextSpan, 'field' | 'index'>;

export function getFieldText(dish: CachedDish, { field, index }: DishField): string {
  return field === 'ingredients' ? (dish.ingredients[index] ?? '') : dish[field];
}

export function getFieldTranslation(
  { translation }: CachedDish,
  { field, index }: DishField,
): Translation | undefined {
  return field === 'ingredients' ? translation?.ingredients[index] : translation?.[field];
}

/** The ranges of `translation.text` that translate `range` of the source text. */
export function translateRange(range: TextRange, { isOriginal, alignments = [] }: Translation): TextRange[] {
  if (isOriginal) return [range];
  return alignments
    .filter(([sourceStart, sourceEnd]) => sourceStart < range.end && sourceEnd > range.start)
    .map(([, , start, end]) => ({ start, end }));
}
