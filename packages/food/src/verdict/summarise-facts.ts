import type { DishFacts } from '../facts/dish-facts';
import { ALLERGEN_CODES, type AllergenCode, isAllergenCode } from '../restrictions';
import { computeVerdict } from './compute-verdict';
import type { DietItem } from './diet-item';

export interface AllergenSummary {
  contains: AllergenCode[];
  possible: AllergenCode[];
  clear: AllergenCode[];
}

export interface OpenQuestion {
  code: 'no_ingredients' | 'composite_food' | 'unrecognised_text';
  quote?: string;
}

export function createAllergyItem(allergenCode: AllergenCode): DietItem {
  return { id: allergenCode, kind: 'allergen', allergenCode, label: allergenCode, severity: 'allergy' };
}

/** Groups the allergens by the verdict that a diner with only that allergy gets. */
export function summariseAllergens(facts: DishFacts): AllergenSummary {
  const summary: AllergenSummary = { contains: [], possible: [], clear: [] };
  for (const allergenCode of ALLERGEN_CODES) {
    const { status, matchedItemIds } = computeVerdict(facts, [createAllergyItem(allergenCode)]);
    if (status === 'red') summary.contains.push(allergenCode);
    else if (status === 'green') summary.clear.push(allergenCode);
    else if (matchedItemIds.length > 0) summary.possible.push(allergenCode);
  }
  return summary;
}

/** The phrases whose contents are unknown. A component named as `quote` answers the question. */
export function listOpenQuestions(facts: DishFacts): OpenQuestion[] {
  if (!facts.hasIngredients) return [{ code: 'no_ingredients' }];
  const codesByQuote = new Map<string | undefined, OpenQuestion['code']>();
  for (const { kind, quote, phrase, isComposite, often = [], unverified = [] } of facts.evidence) {
    const hasOpenAllergen = [...often, ...unverified].some(isAllergenCode);
    if (kind === 'unrecognised_text') codesByQuote.set(phrase ?? quote, kind);
    if (kind === 'named' && isComposite && hasOpenAllergen)
      codesByQuote.set(phrase ?? quote, 'composite_food');
  }
  return [...codesByQuote].map(([quote, code]) => ({ code, quote }));
}
