import { ALLERGEN_CODES, LANGUAGE_CODES, type DishText } from '@menu/food';
import { z } from 'zod';
import { MENU_LIMITS } from '../menus/menu-limits';

export const DRAFT_LIMITS = {
  ...MENU_LIMITS,
  ingredientListLength: 10_000,
  componentCount: 500,
  menuBytes: 10 * 1024 * 1024,
  correctionCount: 5000,
  price: 99_999_999,
} as const;

export const KITCHEN_RISK_KINDS = ['shared_fryer', 'shared_kitchen'] as const;

/** Trimmed text that PostgreSQL can store: it rejects NUL and unpaired surrogates. */
export const storableTextSchema = z
  .string()
  .trim()
  .regex(/^[^\0\p{Cs}]*$/u, 'text must not contain NUL or an unpaired surrogate');

export const draftNameSchema = storableTextSchema.min(1).max(DRAFT_LIMITS.nameLength);
export const draftSectionSchema = storableTextSchema.max(DRAFT_LIMITS.sectionLength);
export const draftDishIdSchema = z.string().regex(/^[\w-]{1,64}$/);

const nonEmptyTextSchema = storableTextSchema.min(1).max(DRAFT_LIMITS.ingredientLength);
const ingredientsSchema = z
  .array(nonEmptyTextSchema)
  .max(DRAFT_LIMITS.ingredientCount)
  .refine(
    (ingredients) => ingredients.join('').length <= DRAFT_LIMITS.ingredientListLength,
    `ingredients must have at most ${DRAFT_LIMITS.ingredientListLength} characters in total`,
  );
const allergenCodesSchema = z.array(z.enum(ALLERGEN_CODES)).max(ALLERGEN_CODES.length);

export const draftDishSchema = z.object({
  id: draftDishIdSchema,
  section: draftSectionSchema,
  name: draftNameSchema,
  description: storableTextSchema.max(DRAFT_LIMITS.descriptionLength),
  ingredients: ingredientsSchema,
  price: z.number().min(0).max(DRAFT_LIMITS.price).nullable(),
  isSoldOut: z.boolean(),
  contains: allergenCodesSchema,
  mayContain: allergenCodesSchema,
  /** The kitchen confirmed that `contains` and `mayContain` are complete for the current recipe. */
  isConfirmed: z.boolean(),
});

/** A saved answer to "What is in the house sauce?". Dishes refer to it by `name`. */
export const menuComponentSchema = z.object({ name: draftNameSchema, ingredients: ingredientsSchema.min(1) });

/** Replaces the translation of `sourceText` into `language`, wherever the menu has exactly that text. */
export const translationCorrectionSchema = z.object({
  language: z.enum(LANGUAGE_CODES),
  sourceText: nonEmptyTextSchema,
  text: nonEmptyTextSchema,
});

export const draftMenuSchema = z.object({
  /** In menu order. The dishes of a section are adjacent, so this order is also that of the sections. */
  dishes: z.array(draftDishSchema),
  components: z.array(menuComponentSchema),
  kitchenRisks: z.record(z.enum(KITCHEN_RISK_KINDS), allergenCodesSchema),
  corrections: z.array(translationCorrectionSchema),
});

export type KitchenRiskKind = (typeof KITCHEN_RISK_KINDS)[number];
export type DraftDish = z.infer<typeof draftDishSchema>;
export type MenuComponent = z.infer<typeof menuComponentSchema>;
export type TranslationCorrection = z.infer<typeof translationCorrectionSchema>;
export type DraftMenu = z.infer<typeof draftMenuSchema>;

export const EMPTY_DRAFT_MENU: DraftMenu = {
  dishes: [],
  components: [],
  kitchenRisks: { shared_fryer: [], shared_kitchen: [] },
  corrections: [],
};

export function createDraftDish(fields: Pick<DraftDish, 'id'> & Partial<DraftDish>): DraftDish {
  return {
    section: '',
    name: '',
    description: '',
    ingredients: [],
    price: null,
    isSoldOut: false,
    contains: [],
    mayContain: [],
    isConfirmed: false,
    ...fields,
  };
}

export function listDishTexts(dish: Required<DishText>): string[] {
  return [dish.section, dish.name, dish.description, ...dish.ingredients].filter((text) => text !== '');
}

/** The identity of a name, ignoring case, width and spacing. */
export function getNameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim();
}

export function findComponent(components: MenuComponent[], name: string): MenuComponent | undefined {
  const nameKey = getNameKey(name);
  return components.find((component) => getNameKey(component.name) === nameKey);
}

export function findCorrection(
  corrections: TranslationCorrection[],
  language: string,
  sourceText: string,
): TranslationCorrection | undefined {
  return corrections.find(
    (correction) => correction.language === language && correction.sourceText === sourceText,
  );
}
