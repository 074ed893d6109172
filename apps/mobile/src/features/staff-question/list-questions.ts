import { buildStaffQuestion, type Reason } from '@menu/food';
import type { PartyItem } from '../profile/dining-party';
import { listUndecidedItems } from '../rating/party-ratings';
import type { DishReason } from '../rating/rate-dish';

export interface DishQuestion {
  /** Equal for questions with the same wording, whoever the item belongs to. */
  id: string;
  item: PartyItem;
  reason: Reason;
}

/** A reason without a quote yields a question about the whole dish. */
const WHOLE_DISH_REASON: Reason = {
  code: 'unknown_evidence',
  status: 'yellow',
  certainty: 'unknown',
  itemIds: [],
};

function convertReason(reason: DishReason): Reason {
  const { code } = reason;
  return code === 'staff_confirmed' || code === 'paper_menu' ? WHOLE_DISH_REASON : { ...reason, code };
}

/** A food that the name, the description and the ingredients all mention is asked about once. */
function removeRepeatedFoods(reasons: readonly DishReason[]): DishReason[] {
  return [
    ...new Map(reasons.map((reason) => [`${reason.code}/${reason.foodId ?? reason.quote}`, reason])).values(),
  ];
}

function listItemQuestions(item: PartyItem, reasons: readonly DishReason[]): DishQuestion[] {
  const itemReasons = removeRepeatedFoods(reasons.filter(({ itemIds }) => itemIds.includes(item.id)));
  if (itemReasons.some(({ certainty }) => certainty === 'certain')) return [];
  const possibleReasons = itemReasons.filter(({ certainty }) => certainty === 'possible');
  const unknownReasons = itemReasons.filter(({ certainty }) => certainty === 'unknown');
  // Several unknown ingredients become one question about the whole dish.
  const askedReasons = [
    ...possibleReasons,
    ...(unknownReasons.length > 1 ? [WHOLE_DISH_REASON] : unknownReasons),
  ];
  return askedReasons.map(convertReason).map((reason) => ({
    id: `${item.itemKey}/${buildStaffQuestion({ item, reason, language: 'en' }).question}`,
    item,
    reason,
  }));
}

/** The open questions about a dish, for the people whom the menu itself does not already rule out. */
export function listQuestions(reasons: readonly DishReason[], items: readonly PartyItem[]): DishQuestion[] {
  // An answered question stays listed, so that a wrong answer can be corrected.
  const menuReasons = reasons.filter(({ code }) => code !== 'staff_confirmed');
  const questions = listUndecidedItems(menuReasons, items).flatMap((item) =>
    listItemQuestions(item, menuReasons),
  );
  return [...new Map(questions.map((question) => [question.id, question])).values()];
}
