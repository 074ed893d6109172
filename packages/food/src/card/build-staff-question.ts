import type { LanguageCode } from '../languages';
import type { DietItem } from '../verdict/diet-item';
import type { Reason, ReasonCode } from '../verdict/reason';
import { fillSentence, findItemText, getCardWording } from './card-wording';

export interface StaffQuestion {
  language: LanguageCode;
  question: string;
  yes: string;
  no: string;
  notSure: string;
}

export interface StaffQuestionOptions {
  item: DietItem;
  reason: Reason;
  language: string;
}

const CROSS_CONTACT_CODES: readonly ReasonCode[] = ['may_contain', 'shared_fryer', 'shared_kitchen'];

// prettier-ignore
const INGREDIENT_CODES: readonly ReasonCode[] = [
  'often_contains', 'general_term', 'claimed_free', 'composite_food', 'unrecognised_text', 'predicted',
];

function selectQuestionKey(item: DietItem, reason: Reason): 'diet' | 'crossContact' | 'ingredient' | 'dish' {
  if (item.kind === 'diet') return 'diet';
  if (CROSS_CONTACT_CODES.includes(reason.code)) return 'crossContact';
  return reason.quote && INGREDIENT_CODES.includes(reason.code) ? 'ingredient' : 'dish';
}

/** Builds a question from fixed sentences. In each, "yes" means that the dish does not suit the diner. */
export function buildStaffQuestion({ item, reason, language }: StaffQuestionOptions): StaffQuestion {
  const wording = getCardWording(language);
  // Staff can answer "Is there gluten in it?" without knowing what coeliac disease excludes.
  const askedItem =
    item.dietCode === 'coeliac' ? { ...item, kind: 'allergen', allergenCode: 'gluten' } : item;
  const question = fillSentence(wording.sentences.questions[selectQuestionKey(askedItem, reason)], {
    food: findItemText(askedItem, wording) ?? item.label,
    ingredient: reason.quote ?? '',
  });
  return { language: wording.language, question, ...wording.sentences.answers };
}
