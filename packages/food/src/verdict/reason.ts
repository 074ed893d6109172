import type { TextSpan } from '../facts/dish-facts';

export type Status = 'green' | 'yellow' | 'red';

export type Certainty = 'certain' | 'possible' | 'unknown';

export type ReasonCode =
  | 'named'
  | 'always_contains'
  | 'declared'
  | 'literal_match'
  | 'may_contain'
  | 'often_contains'
  | 'general_term'
  | 'in_heading'
  | 'serving_suggestion'
  | 'claimed_free'
  | 'shared_fryer'
  | 'shared_kitchen'
  | 'predicted'
  | 'no_ingredients'
  | 'composite_food'
  | 'unrecognised_text'
  | 'unsupported_language'
  | 'unchecked_item'
  | 'unknown_evidence'
  | 'stale_menu';

export interface Reason {
  code: ReasonCode;
  status: 'red' | 'yellow';
  certainty: Certainty;
  /** One id, except that a reason of `unknown` certainty lists every item that it leaves open. */
  itemIds: string[];
  /** The menu's own words. */
  quote?: string;
  span?: TextSpan;
  /** The food that `quote` names. */
  foodId?: string;
}

export interface Verdict {
  status: Status;
  /** Ordered from the most severe; empty when `status` is green. */
  reasons: Reason[];
  /** The items for which there is certain or possible evidence. */
  matchedItemIds: string[];
}

export function getMostSevereStatus(statuses: readonly Status[]): Status {
  if (statuses.includes('red')) return 'red';
  return statuses.includes('yellow') ? 'yellow' : 'green';
}
