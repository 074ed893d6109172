import type { MenuContent, PublishedDish } from '../../apps/server/src/menus/menu-content';

export interface DemoRestaurant {
  name: string;
  menuCode: string;
  menuLanguage: string;
  currency: string;
  stampsForReward: number;
  rewardText: string;
  content: MenuContent;
}

/** `ingredients` are separated by semicolons. */
type DishRow = [
  name: string,
  price: number | null,
  description: string,
  ingredients: string,
  overrides?: Partial<PublishedDish>,
];

export function buildDishes(currency: string, rowsBySection: Record<string, DishRow[]>): PublishedDish[] {
  return Object.entries(rowsBySection)
    .flatMap(([section, rows]) => rows.map((row) => ({ section, row })))
    .map(({ section, row: [name, price, description, ingredients, overrides] }, index) => ({
      id: `d_${index + 1}`,
      section,
      name,
      description,
      ingredients: ingredients === '' ? [] : ingredients.split('; '),
      price,
      currency,
      isSoldOut: false,
      ...overrides,
    }));
}
