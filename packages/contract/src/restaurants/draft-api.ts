import { ALLERGEN_CODES } from '@menu/food';
import { z } from 'zod';
import { draftMenuSchema } from './draft-menu';
import { menuChangeSchema } from './menu-changes';

/** A draft's revision increases by one with every stored change. */
export const draftRevisionSchema = z.object({ revision: z.int() });

export const draftResponseSchema = draftRevisionSchema.extend({ menu: draftMenuSchema });

export const menuFixSchema = z.object({
  code: z.enum(['contradiction', 'no_ingredients', 'composite_food', 'unrecognised_text']),
  /** The phrase to explain, for `composite_food` and `unrecognised_text`. */
  quote: z.string().optional(),
  dishIds: z.array(z.string()),
});

export const menuReadinessSchema = z.object({
  dishCount: z.int(),
  greenEligibleCount: z.int(),
  /** The most useful first. */
  fixes: z.array(menuFixSchema),
});

export const draftReviewSchema = draftRevisionSchema.extend({
  /** The languages in which the dishes are analysed: the detected one, then the declared one if it differs. */
  sourceLanguages: z.array(z.string()),
  publishedVersion: z.int().nullable(),
  unpublishedChanges: z.array(menuChangeSchema),
  readiness: menuReadinessSchema,
});

export const publishResponseSchema = z.object({ version: z.int() });

export const publicationListSchema = z.object({
  publications: z.array(
    z.object({
      version: z.int(),
      publishedAt: z.iso.datetime(),
      /** Null once that account has been deleted. */
      publisherName: z.string().nullable(),
      changes: z.array(menuChangeSchema),
    }),
  ),
  /** The `beforeVersion` of the next page, or null on the last page. */
  nextBeforeVersion: z.int().nullable(),
});

export const menuExportSchema = z.object({ csv: z.string() });

/** The `details` of the error `correction_changes_allergens`. */
export const allergenDifferenceSchema = z.object({
  added: z.array(z.enum(ALLERGEN_CODES)),
  dropped: z.array(z.enum(ALLERGEN_CODES)),
});

export type DraftResponse = z.infer<typeof draftResponseSchema>;
export type MenuFix = z.infer<typeof menuFixSchema>;
export type MenuReadiness = z.infer<typeof menuReadinessSchema>;
export type DraftReview = z.infer<typeof draftReviewSchema>;
export type PublicationList = z.infer<typeof publicationListSchema>;
export type AllergenDifference = z.infer<typeof allergenDifferenceSchema>;
