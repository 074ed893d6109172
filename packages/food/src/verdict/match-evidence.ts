import type { Evidence } from '../facts/dish-facts';
import { getCertainAllergens, getCertainIds, getComposition, listConstituentIds } from '../graph/composition';
import { getIdentityIds } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { memoiseByKey } from '../memoise';
import { TRACKED_FOOD_IDS } from '../restrictions';
import type { Certainty, ReasonCode } from './reason';

export interface EvidenceMatch {
  code: ReasonCode;
  certainty: Certainty;
}

/** What the graph says about one food that a diner excludes. */
export interface FoodQuery {
  foodId: string;
  isTracked: boolean;
  /** Foods that make this one possible when their kind is unspecified: its ancestors and its raw material. */
  generalIds: readonly string[];
  /** The allergenic foods that this one is made from. Any kind of them makes it possible: spelt for wheat flour. */
  materialIds: readonly string[];
  /** Tracked foods whose absence proves this food's absence (tree nuts for cashew, milk for lactose). */
  coveringIds: readonly string[];
}

export const getFoodQuery = memoiseByKey((foodId: string): FoodQuery => {
  const isTracked = TRACKED_FOOD_IDS.includes(foodId);
  const relatedIds = getComposition(foodId).isComposite ? getIdentityIds(foodId) : getCertainIds(foodId);
  return {
    foodId,
    isTracked,
    generalIds: getCertainIds(foodId).filter((id) => id !== foodId && (isTracked || id !== 'animal_product')),
    materialIds: isTracked
      ? []
      : listConstituentIds(foodId).filter((id) => id !== foodId && getCertainAllergens(id).length > 0),
    coveringIds: isTracked ? [foodId] : relatedIds.filter((id) => TRACKED_FOOD_IDS.includes(id)),
  };
});

type Relation = 'named' | 'always_contains' | 'often_contains' | 'claimed_free' | 'general_term';

function isGeneralTermFor({ foodId, is, always, unspecified }: Evidence, query: FoodQuery): boolean {
  if (
    query.materialIds.length > 0 &&
    query.materialIds.some((id) => is?.includes(id) || always?.includes(id))
  )
    return true;
  if (!unspecified) return false;
  // A recipe answers for tracked foods itself, so only the word on the menu counts as general for them.
  if (!query.isTracked) return hasCommonId(unspecified, query.generalIds);
  return foodId !== undefined && query.generalIds.includes(foodId) && unspecified.includes(foodId);
}

function findRelation(evidence: Evidence, query: FoodQuery): Relation | undefined {
  if (evidence.is?.includes(query.foodId)) return 'named';
  if (evidence.always?.includes(query.foodId)) return 'always_contains';
  if (evidence.often?.includes(query.foodId)) return 'often_contains';
  if (evidence.claimedFree?.includes(query.foodId)) return 'claimed_free';
  return isGeneralTermFor(evidence, query) ? 'general_term' : undefined;
}

function isUnverified(evidence: Evidence, query: FoodQuery): boolean {
  if (query.isTracked) return evidence.unverified?.includes(query.foodId) ?? false;
  if (!evidence.isComposite) {
    return query.coveringIds.length > 0 && query.coveringIds.every((id) => evidence.unverified?.includes(id));
  }
  const relationLists = [
    evidence.is,
    evidence.always,
    evidence.often,
    evidence.claimedFree,
    evidence.unverified,
  ];
  return query.coveringIds.every((id) => relationLists.some((ids) => ids?.includes(id)));
}

function getCertainty(relation: Relation): Certainty {
  return relation === 'named' || relation === 'always_contains' ? 'certain' : 'possible';
}

/** What one piece of evidence says about one excluded food; undefined when it clears that food. */
export function matchEvidence(evidence: Evidence, query: FoodQuery): EvidenceMatch | undefined {
  const { kind } = evidence;
  const relation = findRelation(evidence, query);
  switch (kind) {
    case 'named':
      if (relation) return { code: relation, certainty: getCertainty(relation) };
      break;
    case 'declared':
      if (relation && getCertainty(relation) === 'certain') return { code: kind, certainty: 'certain' };
      if (relation) return { code: relation, certainty: 'possible' };
      break;
    case 'predicted':
      if (relation) return { code: kind, certainty: getCertainty(relation) };
      break;
    case 'possibly_negated':
      if (relation) return { code: 'claimed_free', certainty: 'possible' };
      break;
    case 'may_contain':
    case 'in_heading':
    case 'serving_suggestion':
    case 'shared_fryer':
    case 'shared_kitchen':
      if (relation) return { code: kind, certainty: 'possible' };
      break;
    case 'unrecognised_text':
    case 'unsupported_language':
      return { code: kind, certainty: 'unknown' };
    default:
      return { code: 'unknown_evidence', certainty: 'unknown' };
  }
  return isUnverified(evidence, query) ? { code: 'composite_food', certainty: 'unknown' } : undefined;
}

/** Whether a kitchen's complete declaration answers the doubt that `match` raises. */
export function isAnsweredByDeclaration(match: EvidenceMatch, evidence: Evidence): boolean {
  if (match.code === 'claimed_free')
    return evidence.isComposite === true || evidence.kind === 'possibly_negated';
  return match.certainty === 'unknown' && match.code !== 'unknown_evidence';
}
