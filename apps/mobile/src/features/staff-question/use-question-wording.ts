import { buildStaffQuestion } from '@menu/food';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import { useFormatters } from '../../i18n/use-formatters';
import type { CachedDish } from '../menu-cache/cached-menu';
import type { RatingContext } from '../rating/rate-dish';
import { useReasonWording } from '../rating/use-reason-wording';
import type { DishQuestion } from './list-questions';

interface QuestionWording {
  describeQuestion(question: DishQuestion): string;
  /** Returns undefined when staff have not answered. */
  describeAnswer(question: DishQuestion): string | undefined;
}

/** Words questions and answers in the display language. */
export function useQuestionWording(dish: CachedDish, context: RatingContext | undefined): QuestionWording {
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const { formatDateTime } = useFormatters();
  const { translateQuote } = useReasonWording(dish, context);
  return {
    describeQuestion: ({ item, reason }) =>
      buildStaffQuestion({
        item,
        reason: { ...reason, quote: reason.quote && translateQuote(reason) },
        language,
      }).question,
    describeAnswer({ id }) {
      const staffAnswer = context?.staffAnswers.find(
        ({ dishId, questionId }) => dishId === dish.id && questionId === id,
      );
      return (
        staffAnswer &&
        `${t(`questions.answers.${staffAnswer.answer}`)} · ${formatDateTime(staffAnswer.answeredAt)}`
      );
    },
  };
}
