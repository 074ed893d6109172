import { LANGUAGE_CODES, SEVERITIES } from '@menu/food';
import { z } from 'zod';
import { dishTranslationSchema } from '../menus/menu-api';
import { MENU_LIMITS } from '../menus/menu-limits';

export const ANALYSIS_LIMITS = {
  itemCount: 200,
  itemFieldLength: 200,
  detectionTextLength: 20_000,
} as const;

const languageSchema = z.enum(LANGUAGE_CODES);
const itemFieldSchema = z.string().max(ANALYSIS_LIMITS.itemFieldLength);
// Not trimmed, because the spans in the response index the text as it was sent.
const nonBlankTextSchema = z.string().regex(/\S/, 'must not be blank');

const dishTextShape = {
  section: z.string().max(MENU_LIMITS.sectionLength).default(''),
  name: nonBlankTextSchema.max(MENU_LIMITS.nameLength),
  description: z.string().max(MENU_LIMITS.descriptionLength).default(''),
  ingredients: z
    .array(z.string().max(MENU_LIMITS.ingredientLength))
    .max(MENU_LIMITS.ingredientCount)
    .default([]),
};

const dishTextSchema = z
  .object(dishTextShape)
  .refine(
    ({ section, name, description, ingredients }) =>
      [section, name, description, ...ingredients].join('').length <= MENU_LIMITS.dishTextLength,
    `the text of a dish must not exceed ${MENU_LIMITS.dishTextLength} characters in total`,
  );

export const analyseRequestSchema = z.object({
  dish: dishTextSchema,
  language: languageSchema,
  /** An item without `kind` is identified by its `label`, in English or in `language`; an allergen in any. */
  items: z
    .array(
      z.object({
        id: itemFieldSchema.min(1),
        label: nonBlankTextSchema.max(ANALYSIS_LIMITS.itemFieldLength),
        severity: z.enum(SEVERITIES),
        kind: itemFieldSchema.optional(),
        allergenCode: itemFieldSchema.nullish(),
        foodId: itemFieldSchema.nullish(),
        dietCode: itemFieldSchema.nullish(),
      }),
    )
    .max(ANALYSIS_LIMITS.itemCount),
});

export const analyseResponseSchema = z.object({
  status: z.enum(['green', 'yellow', 'red']).catch('yellow'),
  /** English sentences, most severe first. */
  reasons: z.array(z.string()),
  /** The ids of the matched items. */
  matched: z.array(z.string()),
  /** Parse with `parseDishFacts`. */
  facts: z.unknown().optional(),
});

export const detectLanguageRequestSchema = z.object({
  text: nonBlankTextSchema.max(ANALYSIS_LIMITS.detectionTextLength),
  /** Returned when detection is inconclusive. */
  fallbackLanguage: languageSchema.optional(),
});

export const detectLanguageResponseSchema = z.object({ language: z.string() });

export const translateRequestSchema = dishTextSchema.safeExtend({ from: languageSchema, to: languageSchema });

export const translateResponseSchema = z.object({
  name: z.string(),
  description: z.string(),
  /** Every field of the request, with unknown words and alignments. */
  translation: dishTranslationSchema.optional().catch(undefined),
});

export type AnalyseRequest = z.input<typeof analyseRequestSchema>;
export type AnalyseResponse = z.infer<typeof analyseResponseSchema>;
export type DetectLanguageRequest = z.input<typeof detectLanguageRequestSchema>;
export type DetectLanguageResponse = z.infer<typeof detectLanguageResponseSchema>;
export type TranslateRequest = z.input<typeof translateRequestSchema>;
export type TranslateResponse = z.infer<typeof translateResponseSchema>;
