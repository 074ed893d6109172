import type { DishTranslation } from './menu-api';
import type { DishText, Translation } from '@menu/food';

export type TextTranslator = (text: string) => Translation;

export function translateDish(dish: DishText, translateField: TextTranslator): DishTranslation {
  return {
    section: translateField(dish.section ?? ''),
    name: translateField(dish.name),
    description: translateField(dish.description ?? ''),
    ingredients: dish.ingredients.map((ingredient) => translateField(ingredient)),
  };
}
