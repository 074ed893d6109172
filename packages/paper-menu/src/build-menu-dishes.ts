import type { MenuDish } from '@menu/contract';
import { analyseDish } from '@menu/food';
import type { PaperMenu } from './assemble-menu';

/** A paper menu declares no ingredients, and a dish without ingredients is never green. */
export function buildMenuDishes({ dishes, currency = '' }: PaperMenu, language: string): MenuDish[] {
  return dishes.map((paperDish, index) => {
    const dish = { ...paperDish, id: `dish_${index + 1}`, ingredients: [], currency, isSoldOut: false };
    return { ...dish, facts: analyseDish(dish, [language]) };
  });
}
