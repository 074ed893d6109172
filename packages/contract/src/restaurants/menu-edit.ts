import { ALLERGEN_CODES } from '@menu/food';
import { z } from 'zod';
import {
  DRAFT_LIMITS,
  KITCHEN_RISK_KINDS,
  draftDishIdSchema,
  draftDishSchema,
  draftSectionSchema,
  menuComponentSchema,
  translationCorrectionSchema,
} from './draft-menu';

const indexSchema = z.int().min(0).max(DRAFT_LIMITS.dishCount);

/** One change to a draft. `base` is the value that the editor saw, or null when it creates the value. */
export const menuEditSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('save_dish'),
    /** The empty form of a new dish is also a valid base. */
    base: draftDishSchema.extend({ name: z.string().max(DRAFT_LIMITS.nameLength) }).nullable(),
    dish: draftDishSchema,
    /** The components of `dish` as the editor saw them. A confirmation holds only while they are current. */
    components: z.array(menuComponentSchema).max(DRAFT_LIMITS.componentCount),
  }),
  z.object({ type: z.literal('delete_dishes'), bases: z.array(draftDishSchema).max(DRAFT_LIMITS.dishCount) }),
  z.object({ type: z.literal('set_sold_out'), dishId: draftDishIdSchema, isSoldOut: z.boolean() }),
  z.object({ type: z.literal('move_dish'), dishId: draftDishIdSchema, indexInSection: indexSchema }),
  z.object({ type: z.literal('move_section'), name: draftSectionSchema, index: indexSchema }),
  z.object({ type: z.literal('rename_section'), name: draftSectionSchema, newName: draftSectionSchema }),
  z.object({
    type: z.literal('save_component'),
    base: menuComponentSchema.nullable(),
    component: menuComponentSchema,
  }),
  z.object({ type: z.literal('delete_component'), base: menuComponentSchema }),
  z.object({
    type: z.literal('set_kitchen_risk'),
    kind: z.enum(KITCHEN_RISK_KINDS),
    allergenCode: z.enum(ALLERGEN_CODES),
    isPresent: z.boolean(),
  }),
  z.object({
    type: z.literal('set_correction'),
    language: translationCorrectionSchema.shape.language,
    sourceText: translationCorrectionSchema.shape.sourceText,
    baseText: translationCorrectionSchema.shape.text.nullable(),
    /** Null removes the correction. */
    text: translationCorrectionSchema.shape.text.nullable(),
  }),
]);

export type MenuEdit = z.infer<typeof menuEditSchema>;
export type MenuEditOf<Type extends MenuEdit['type']> = Extract<MenuEdit, { type: Type }>;
