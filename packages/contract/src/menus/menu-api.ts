import { LANGUAGE_CODES, translationSchema } from '@menu/food';
import { z } from 'zod';

// An installed app parses the responses of newer servers. Response schemas therefore ignore unknown keys,
// type languages as open strings, and confine an unreadable translation or facts to their own dish.

export const menuParamsSchema = z.object({ qrCode: z.string().max(100) });

export const menuQuerySchema = z.object({
  /** The language to translate into. Without it the response has no translations. */
  language: z.enum(LANGUAGE_CODES).optional(),
});

export const dishTranslationSchema = z.object({
  section: translationSchema,
  name: translationSchema,
  description: translationSchema,
  /** Parallel to the dish's `ingredients`. */
  ingredients: z.array(translationSchema),
});

export const menuDishSchema = z.object({
  id: z.string(),
  section: z.string(),
  name: z.string(),
  description: z.string(),
  ingredients: z.array(z.string()),
  price: z.number().nullable(),
  currency: z.string(),
  isSoldOut: z.boolean(),
  /** Parse with `parseDishFacts`. */
  facts: z.unknown().optional(),
  translation: dishTranslationSchema.optional().catch(undefined),
});

export const menuResponseSchema = z.object({
  id: z.string(),
  restaurantId: z.string(),
  qrCode: z.string(),
  version: z.int(),
  publishedAt: z.string(),
  /** The lexicon and classifier that produced the facts and translations. */
  analyserVersion: z.string(),
  /** The detected language, or `restaurant.menuLanguage` when detection is inconclusive. */
  sourceLanguage: z.string(),
  /** Null when no language was requested, or when the requested one equals `sourceLanguage`. */
  translationLanguage: z.string().nullable(),
  restaurant: z.object({
    name: z.string(),
    menuLanguage: z.string(),
    stampsForReward: z.int(),
    rewardText: z.string(),
    rewardTranslation: translationSchema.optional().catch(undefined),
  }),
  /** In menu order. */
  dishes: z.array(menuDishSchema),
});

export type DishTranslation = z.infer<typeof dishTranslationSchema>;
export type MenuDish = z.infer<typeof menuDishSchema>;
export type MenuResponse = z.infer<typeof menuResponseSchema>;
