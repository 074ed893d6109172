import { z } from 'zod';

export const FACTS_FORMAT_VERSION = 1;

const idListSchema = z.array(z.string()).readonly().optional();

const textSpanSchema = z.object({
  field: z.enum(['section', 'name', 'description', 'ingredients']),
  /** The ingredient's index; 0 for the other fields. */
  index: z.number(),
  start: z.number(),
  end: z.number(),
});

/** The relation lists are those of `Composition`, so a reader needs no graph to interpret them. */
const evidenceSchema = z.object({
  /** An `EvidenceKind`. It is an open string because a newer server may add kinds. */
  kind: z.string(),
  foodId: z.string().optional(),
  quote: z.string().optional(),
  /** The whole noun phrase around `quote`, where the phrase is longer and its contents are unknown. */
  phrase: z.string().optional(),
  span: textSpanSchema.optional(),
  is: idListSchema,
  always: idListSchema,
  often: idListSchema,
  claimedFree: idListSchema,
  unverified: idListSchema,
  unspecified: idListSchema,
  isComposite: z.boolean().optional(),
});

const dishFactsSchema = z.object({
  formatVersion: z.literal(FACTS_FORMAT_VERSION),
  lexiconVersion: z.string(),
  hasIngredients: z.boolean(),
  evidence: z.array(evidenceSchema),
  /** Allergens that a complete declaration excludes and that no evidence contradicts. */
  confirmedAbsent: idListSchema,
});

export type EvidenceKind =
  | 'named'
  | 'declared'
  | 'predicted'
  | 'may_contain'
  | 'possibly_negated'
  | 'in_heading'
  | 'serving_suggestion'
  | 'shared_fryer'
  | 'shared_kitchen'
  | 'unrecognised_text'
  | 'unsupported_language';

export type TextSpan = z.infer<typeof textSpanSchema>;
export type Evidence = z.infer<typeof evidenceSchema>;
export type DishFacts = z.infer<typeof dishFactsSchema>;

/** Returns undefined for malformed facts and for a format version that this code does not know. */
export function parseDishFacts(value: unknown): DishFacts | undefined {
  return dishFactsSchema.safeParse(value).data;
}
