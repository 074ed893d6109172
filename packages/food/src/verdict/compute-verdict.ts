import type { DishFacts, Evidence } from '../facts/dish-facts';
import { hasCommonId, removeDuplicates } from '../graph/id-lists';
import { foldPhrase } from '../lexicon/fold-text';
import { type DietItem, listExcludedFoodIds } from './diet-item';
import {
  type EvidenceMatch,
  type FoodQuery,
  getFoodQuery,
  isAnsweredByDeclaration,
  matchEvidence,
} from './match-evidence';
import type { Certainty, Reason, ReasonCode, Verdict } from './reason';

export interface VerdictOptions {
  /** The menu has gone unconfirmed for too long to show a green. */
  isStale?: boolean;
  /** The dish's original and translated text, searched for the words that the lexicon does not know. */
  texts?: readonly string[];
}

const CERTAINTY_RANKS: Record<Certainty, number> = { certain: 1, possible: 2, unknown: 3 };

function getReasonRank(reason: Reason): number {
  return reason.status === 'red' ? 0 : CERTAINTY_RANKS[reason.certainty];
}

function createItemReason({ code, certainty }: EvidenceMatch, item: DietItem, evidence?: Evidence): Reason {
  const status = certainty === 'certain' && item.severity !== 'avoid' ? 'red' : 'yellow';
  const quote = (code === 'composite_food' ? evidence?.phrase : undefined) ?? evidence?.quote;
  return {
    code,
    status,
    certainty,
    itemIds: [item.id],
    quote,
    span: evidence?.span,
    foodId: evidence?.foodId,
  };
}

function createDishReason(code: ReasonCode, items: readonly DietItem[]): Reason {
  return { code, status: 'yellow', certainty: 'unknown', itemIds: items.map((item) => item.id) };
}

/** An item that the graph cannot answer for is searched literally, and is never green. */
function createLiteralReason(item: DietItem, texts: readonly string[]): Reason {
  const foldedLabel = foldPhrase(item.label);
  const isFound =
    item.kind !== 'diet' &&
    foldedLabel !== '' &&
    texts.some((text) => foldPhrase(text).includes(foldedLabel));
  if (!isFound) return createDishReason('unchecked_item', [item]);
  return { ...createItemReason({ code: 'literal_match', certainty: 'certain' }, item), quote: item.label };
}

function findStrongestMatch(
  evidence: Evidence,
  queries: readonly FoodQuery[],
  confirmedAbsentIds: readonly string[],
): EvidenceMatch | undefined {
  let strongestMatch: EvidenceMatch | undefined;
  // This runs for every item and piece of evidence, and on Hermes `for…of` allocates an iterator each time.
  for (let index = 0; index < queries.length; index++) {
    const query = queries[index] as FoodQuery;
    const match = matchEvidence(evidence, query);
    if (!match) continue;
    if (isAnsweredByDeclaration(match, evidence) && hasCommonId(query.coveringIds, confirmedAbsentIds))
      continue;
    if (!strongestMatch || CERTAINTY_RANKS[match.certainty] < CERTAINTY_RANKS[strongestMatch.certainty]) {
      strongestMatch = match;
    }
  }
  return strongestMatch;
}

function listItemReasons(facts: DishFacts, items: readonly DietItem[], texts: readonly string[]): Reason[] {
  const reasons: Reason[] = [];
  const unknownReasonsByEvidence = new Map<Evidence, Reason>();
  const confirmedAbsentIds = facts.confirmedAbsent ?? [];
  for (const item of items) {
    const queries = listExcludedFoodIds(item).map(getFoodQuery);
    if (queries.length === 0) reasons.push(createLiteralReason(item, texts));
    for (const evidence of facts.evidence) {
      const match = findStrongestMatch(evidence, queries, confirmedAbsentIds);
      if (!match) continue;
      const sharedReason = match.certainty === 'unknown' && unknownReasonsByEvidence.get(evidence);
      if (sharedReason) {
        sharedReason.itemIds.push(item.id);
        continue;
      }
      const reason = createItemReason(match, item, evidence);
      if (match.certainty === 'unknown') unknownReasonsByEvidence.set(evidence, reason);
      reasons.push(reason);
    }
  }
  return reasons;
}

/** Rates a dish for a profile. The dish is green only when no reason remains against any item. */
export function computeVerdict(
  facts: DishFacts,
  items: readonly DietItem[],
  { isStale = false, texts = [] }: VerdictOptions = {},
): Verdict {
  const reasons = listItemReasons(facts, items, texts);
  if (!facts.hasIngredients) reasons.unshift(createDishReason('no_ingredients', items));
  if (items.length === 0 && facts.evidence.some(({ kind }) => kind === 'unsupported_language')) {
    reasons.push(createDishReason('unsupported_language', items));
  }
  if (isStale) reasons.push(createDishReason('stale_menu', items));

  if (reasons.length === 0) return { status: 'green', reasons, matchedItemIds: [] };

  // Array.prototype.sort is not stable on Hermes, and equally severe reasons must keep the menu's order.
  const sortedReasons = [0, 1, 2, 3].flatMap((rank) =>
    reasons.filter((reason) => getReasonRank(reason) === rank),
  );
  const matchedReasons = sortedReasons.filter((reason) => reason.certainty !== 'unknown');
  return {
    status: sortedReasons[0]?.status ?? 'yellow',
    reasons: sortedReasons,
    matchedItemIds: removeDuplicates(matchedReasons.flatMap((reason) => reason.itemIds)),
  };
}
