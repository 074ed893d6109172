/** Lengths are in UTF-16 code units. */
export const MENU_LIMITS = {
  dishCount: 5000,
  sectionLength: 200,
  nameLength: 300,
  descriptionLength: 2000,
  ingredientCount: 200,
  ingredientLength: 2000,
  /** The section, name, description and ingredients of one dish together. */
  dishTextLength: 20_000,
} as const;
