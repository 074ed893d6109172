import { computeVerdict, type Reason, type ReasonCode, type Status } from '@menu/food';
import type { CachedDish } from '../menu-cache/cached-menu';
import type { PartyItem } from '../profile/dining-party';
import type { StaffAnswer } from '../staff-question/staff-answer-table';
import { getLocalFacts, getMenuFacts, getTextFacts, hasUsableFacts, listDishTexts } from './dish-data';

/** The state of the analysis of a dish without usable facts. `unavailable` is pending while offline. */
export type AnalysisStatus = 'pending' | 'unavailable' | 'failed';

/** `listed` is green for an empty profile. `unknown` is yellow without any evidence for an item. */
export type DishStatus = Status | 'listed' | 'unknown' | AnalysisStatus;

export interface DishReason extends Omit<Reason, 'code'> {
  code: ReasonCode | 'staff_confirmed' | 'paper_menu';
}

export interface DishRating {
  status: DishStatus;
  /** Most severe first. */
  reasons: DishReason[];
}

export interface RatingContext {
  items: readonly PartyItem[];
  sourceLanguage: string;
  isStale: boolean;
  isPaperMenu: boolean;
  analysisStatus: AnalysisStatus;
  /** The answers for the current version of the menu. */
  staffAnswers: readonly StaffAnswer[];
}

export const SEVERITY_RANKS = { green: 0, unknown: 1, yellow: 2, red: 3 } as const;

export type ReasonSeverity = keyof typeof SEVERITY_RANKS;

/** The absence of a reason is green. */
export function getReasonSeverity(reason: DishReason | undefined): ReasonSeverity {
  if (!reason) return 'green';
  return reason.certainty === 'unknown' ? 'unknown' : reason.status;
}

/** The severity of `reasons`, which are most severe first, for `items` alone. */
export function getSeverityForItems(
  reasons: readonly DishReason[],
  items: readonly PartyItem[],
): ReasonSeverity {
  return getReasonSeverity(reasons.find(({ itemIds }) => items.some(({ id }) => itemIds.includes(id))));
}

function createUnknownReason(code: DishReason['code'], items: readonly PartyItem[]): DishReason {
  return { code, status: 'yellow', certainty: 'unknown', itemIds: items.map(({ id }) => id) };
}

/** Only "yes" is evidence: no answer improves a rating. */
function listStaffReasons(dish: CachedDish, { items, staffAnswers }: RatingContext): DishReason[] {
  const confirmedKeys = staffAnswers
    .filter(({ dishId, answer }) => dishId === dish.id && answer === 'yes')
    .map(({ itemKey }) => itemKey);
  return items
    .filter(({ itemKey }) => confirmedKeys.includes(itemKey))
    .map(({ id, severity }) => ({
      code: 'staff_confirmed',
      status: severity === 'avoid' ? 'yellow' : 'red',
      certainty: 'certain',
      itemIds: [id],
    }));
}

function listMenuReasons(
  dish: CachedDish,
  { items, isStale, isPaperMenu, sourceLanguage }: RatingContext,
): DishReason[] {
  const options = { isStale, texts: listDishTexts(dish) };
  const menuFacts = getMenuFacts(dish);
  // The bundled lexicon answers until the server does, so that a missing analysis hides no red.
  const facts = menuFacts ?? getTextFacts(dish) ?? getLocalFacts(dish, sourceLanguage);
  const { reasons } = computeVerdict(facts, items, options);
  if (isPaperMenu) return [...reasons, createUnknownReason('paper_menu', items)];
  // Only the menu's own facts include the kitchen's declarations, so only they can be green.
  return menuFacts ? reasons : [...reasons, createUnknownReason('unknown_evidence', items)];
}

function getDishStatus(dish: CachedDish, severity: ReasonSeverity, context: RatingContext): DishStatus {
  if (severity === 'green') return context.items.length > 0 ? 'green' : 'listed';
  const isAwaitingAnalysis = severity === 'unknown' && !hasUsableFacts(dish) && dish.ingredients.length > 0;
  return isAwaitingAnalysis ? context.analysisStatus : severity;
}

function sortReasons(reasons: DishReason[]): DishReason[] {
  // Array.prototype.sort is not stable on Hermes.
  return ['red', 'yellow', 'unknown'].flatMap((severity) =>
    reasons.filter((reason) => getReasonSeverity(reason) === severity),
  );
}

export function rateDish(dish: CachedDish, context: RatingContext): DishRating {
  const menuReasons = listMenuReasons(dish, context);
  const reasons =
    context.staffAnswers.length > 0
      ? sortReasons([...listStaffReasons(dish, context), ...menuReasons])
      : menuReasons;
  return { status: getDishStatus(dish, getReasonSeverity(reasons[0]), context), reasons };
}
