import {
  draftDishSchema,
  getRecipeKey,
  joinIngredients,
  splitIngredients,
  type DraftDish,
  type MenuComponent,
  type OwnedRestaurant,
} from '@menu/contract';
import { z } from 'zod';

/** ISO 4217 currencies with three decimals. In any other, "1,200" is a mistyped 1200 and is rejected. */
const THREE_DECIMAL_CURRENCIES = ['BHD', 'IQD', 'JOD', 'KWD', 'LYD', 'OMR', 'TND'];

export interface DishFormValues extends Omit<DraftDish, 'ingredients' | 'price' | 'isConfirmed'> {
  ingredients: string;
  price: string;
  /** The `getTextKey` of the dish when the owner confirmed it, or null. */
  confirmedTextKey: string | null;
}

/** Returns null for empty text and NaN for text that is not a price. */
export function parsePriceText(text: string, currency: string): number | null {
  const asciiText = text
    .normalize('NFKC')
    .trim()
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[,٫]/, '.');
  if (asciiText === '') return null;
  const pattern = THREE_DECIMAL_CURRENCIES.includes(currency) ? /^\d*(\.\d{0,3})?$/ : /^\d*(\.\d{0,2})?$/;
  return pattern.test(asciiText) ? Number(asciiText) : Number.NaN;
}

export function createDishFormSchema({
  currency,
  menuLanguage,
}: OwnedRestaurant): z.ZodType<DishFormValues, DishFormValues> {
  const { ingredients, price } = draftDishSchema.shape;
  return draftDishSchema.omit({ isConfirmed: true }).extend({
    ingredients: z
      .string()
      .refine((text) => ingredients.safeParse(splitIngredients(text, menuLanguage)).success),
    price: z.string().refine((text) => price.safeParse(parsePriceText(text, currency)).success),
    confirmedTextKey: z.string().nullable(),
  });
}

/** The recipe without its declaration: correcting the allergens keeps the owner's confirmation, editing the text clears it. */
export function getTextKey(dish: DraftDish, components: MenuComponent[]): string {
  return getRecipeKey({ ...dish, contains: [], mayContain: [] }, components);
}

export function convertDishToValues(
  dish: DraftDish,
  components: MenuComponent[],
  { menuLanguage }: OwnedRestaurant,
): DishFormValues {
  const { isConfirmed, ...fields } = dish;
  return {
    ...fields,
    ingredients: joinIngredients(dish.ingredients, menuLanguage),
    price: String(dish.price ?? ''),
    confirmedTextKey: isConfirmed ? getTextKey(dish, components) : null,
  };
}

export function convertValuesToDish(
  values: DishFormValues,
  components: MenuComponent[],
  { currency, menuLanguage }: OwnedRestaurant,
): DraftDish {
  const { confirmedTextKey, ...fields } = values;
  const dish = {
    ...fields,
    section: values.section.trim(),
    name: values.name.trim(),
    description: values.description.trim(),
    ingredients: splitIngredients(values.ingredients, menuLanguage),
    price: parsePriceText(values.price, currency),
    isConfirmed: false,
  };
  return {
    ...dish,
    isConfirmed: confirmedTextKey !== null && confirmedTextKey === getTextKey(dish, components),
  };
}
