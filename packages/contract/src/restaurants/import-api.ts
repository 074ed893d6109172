import { ALLERGEN_CODES, isAllergenCode } from '@menu/food';
import { z } from 'zod';
import { DRAFT_LIMITS, draftDishSchema } from './draft-menu';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 10 * BYTES_PER_MEGABYTE,
  unzippedBytes: 100 * BYTES_PER_MEGABYTE,
  cellCount: 2_000_000,
  columnCount: 500,
  reportedProblemCount: 50,
} as const;

// prettier-ignore
export const FIELD_COLUMN_ROLES = [
  'name', 'variant', 'section', 'description', 'ingredients', 'price', 'currency',
  'contains', 'may_contain', 'sold_out', 'archived', 'modifier', 'confirmation',
] as const;

/** An allergen code is the role of that allergen's column in a matrix. */
export const COLUMN_ROLES = ['ignore', ...FIELD_COLUMN_ROLES, ...ALLERGEN_CODES] as const;

// prettier-ignore
export const IMPORT_PROBLEM_CODES = [
  'missing_name', 'invalid_price', 'ambiguous_price', 'unknown_allergen', 'ambiguous_allergen',
  'unknown_mark', 'invalid_text', 'extra_cells', 'malformed_quotes',
] as const;

/** A dish as a file describes it. An absent field is one that the file lacks, or whose cell is empty. */
export const importedDishSchema = draftDishSchema
  .omit({ id: true, isConfirmed: true })
  .partial({ section: true, description: true, ingredients: true, price: true, isSoldOut: true })
  .extend({
    /** Allergy information from outside the description column. It is appended to the description. */
    note: draftDishSchema.shape.description.optional(),
    /** From an exported file: the checksum of the recipe that the kitchen confirmed. */
    confirmation: z.string().max(64).optional(),
  });

export const importProblemSchema = z.object({
  /** The row as a spreadsheet numbers it, or the position of the item in a JSON-LD file, from 1. */
  rowNumber: z.int(),
  code: z.enum(IMPORT_PROBLEM_CODES),
  dishName: z.string(),
  value: z.string(),
});

/** The owner's overrides of the detected layout. */
export const importLayoutSchema = z.object({
  sheetIndex: z.int().min(0).optional(),
  hasHeader: z.boolean().optional(),
  columnRoles: z.array(z.enum(COLUMN_ROLES)).max(IMPORT_LIMITS.columnCount).optional(),
});

export const importPreviewRequestSchema = z.object({
  source: z.union([z.object({ fileBase64: z.string() }), z.object({ pastedText: z.string() })]),
  layout: importLayoutSchema.optional(),
});

export const parsedMenuSchema = z.object({
  /** Null for JSON-LD, which has no columns. */
  table: z
    .object({
      sheetNames: z.array(z.string()),
      sheetIndex: z.int(),
      hasHeader: z.boolean(),
      columns: z.array(z.object({ header: z.string(), sample: z.string(), role: z.enum(COLUMN_ROLES) })),
    })
    .nullable(),
  /** Empty while there are problems, so that no caller can import a part of a file. */
  dishes: z.array(importedDishSchema),
  problems: z.array(importProblemSchema),
  skippedRowCounts: z.object({ archived: z.int(), modifier: z.int() }),
  /** The ISO 4217 code that the file states, if any. */
  currency: z.string().nullable(),
});

export const importSummarySchema = z.object({
  addedCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  /** The number of dishes that keep a declared allergen which the file does not list. */
  retainedDeclarationCount: z.int(),
});

export const importPreviewSchema = parsedMenuSchema.extend({ summary: importSummarySchema });

export const importRequestSchema = z.object({
  dishes: z.array(importedDishSchema).min(1).max(DRAFT_LIMITS.dishCount),
});

export type FieldColumnRole = (typeof FIELD_COLUMN_ROLES)[number];
export type ColumnRole = (typeof COLUMN_ROLES)[number];
export type ImportedDish = z.infer<typeof importedDishSchema>;
export type ImportProblem = z.infer<typeof importProblemSchema>;
export type ImportLayout = z.infer<typeof importLayoutSchema>;
export type ImportPreviewRequest = z.infer<typeof importPreviewRequestSchema>;
export type ParsedMenu = z.infer<typeof parsedMenuSchema>;
export type ImportSummary = z.infer<typeof importSummarySchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;

/** Several columns can share these roles: dropping one would drop allergen information. */
export function isRepeatableRole(role: ColumnRole): boolean {
  return ['description', 'ingredients', 'contains', 'may_contain'].includes(role) || isAllergenCode(role);
}
