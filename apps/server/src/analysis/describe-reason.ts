import type { DietItem, Reason, ReasonCode } from '@menu/food';

const DESCRIPTIONS: Record<ReasonCode, string> = {
  named: 'named in the dish',
  always_contains: 'always part of a food in the dish',
  declared: 'declared by the kitchen',
  literal_match: 'found in the text',
  may_contain: 'the dish may contain it',
  often_contains: 'often part of a food in the dish',
  general_term: 'a general term may include it',
  in_heading: 'named in the section heading',
  serving_suggestion: 'named in a serving suggestion',
  claimed_free: 'the menu claims that the dish is free from it, which cannot be confirmed',
  shared_fryer: 'shares a fryer with it',
  shared_kitchen: 'handled in the same kitchen',
  predicted: 'suggested by an unrecognised word',
  no_ingredients: 'cannot be checked, because no ingredients are listed',
  composite_food: 'cannot be checked, because the contents of a food are not listed',
  unrecognised_text: 'cannot be checked, because some text is not recognised',
  unsupported_language: 'cannot be checked, because the language is not supported',
  unchecked_item: 'cannot be checked, because the item is not a known food',
  unknown_evidence: 'cannot be checked, because the facts have an unknown format',
  stale_menu: 'cannot be checked, because the menu is out of date',
};

/** For API clients other than the app, which words reason codes in the diner's language. */
export function describeReason(
  { code, itemIds, quote }: Reason,
  items: readonly Pick<DietItem, 'id' | 'label'>[],
): string {
  const labels = items.filter(({ id }) => itemIds.includes(id)).map(({ label }) => label);
  const subject = labels.join(', ') || 'This dish';
  return `${subject}: ${DESCRIPTIONS[code]}${quote ? ` ("${quote}")` : ''}.`;
}
