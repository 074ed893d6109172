import type { AllergenCode } from '../restrictions';

export interface DishText {
  section?: string;
  name: string;
  description?: string;
  ingredients: readonly string[];
}

/** A kitchen's recipe for something that its dishes list by name, such as a house sauce. */
export interface Component {
  name: string;
  ingredients: readonly string[];
}

export interface AllergenDeclaration {
  contains: readonly AllergenCode[];
  mayContain: readonly AllergenCode[];
  /** The kitchen confirmed all 14 allergens for the current text of the dish and of its components. */
  isComplete: boolean;
}

export interface KitchenRisk {
  kind: 'shared_fryer' | 'shared_kitchen';
  allergenCodes: readonly AllergenCode[];
}

export interface DishInput extends DishText {
  declaration?: AllergenDeclaration;
  components?: readonly Component[];
  kitchenRisks?: readonly KitchenRisk[];
}
