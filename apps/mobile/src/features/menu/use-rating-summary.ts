import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../ui';
import { useProfileWording } from '../profile/use-profile-wording';
import { listPersonRatings } from '../rating/party-ratings';
import type { DishReason, DishStatus } from '../rating/rate-dish';
import { listReasonItems, useReasonWording } from '../rating/use-reason-wording';
import type { PartyRatingContext } from '../rating/use-rating-context';
import type { DishRowData } from './menu-rows';

interface RatingSummary {
  /** Empty for a profile of one person. */
  affectedPeople: { id: string; name: string; status: DishStatus }[];
  reasonText?: string;
  reasonColor?: ColorName;
}

/** A row's main reason, the other items with equally strong evidence, and whom the dish is a problem for. */
export function useRatingSummary(
  { dish, rating }: DishRowData,
  context: PartyRatingContext | undefined,
): RatingSummary {
  const { t } = useTranslation('menu');
  const { getPersonName, getExcludedFoodName, joinNames } = useProfileWording();
  const { describeReason } = useReasonWording(dish, context);
  const mainReason = rating?.reasons[0];
  if (!context || !rating || !mainReason || rating.status === 'pending') return { affectedPeople: [] };

  const listItemNames = (reason: DishReason): string[] =>
    listReasonItems(reason, context.items).map(getExcludedFoodName);
  const mainItemNames = listItemNames(mainReason);
  const otherItemNames = rating.reasons
    .filter(({ certainty }) => certainty === mainReason.certainty && certainty !== 'unknown')
    .flatMap(listItemNames)
    .filter((name) => !mainItemNames.includes(name));
  const otherItemsLine =
    otherItemNames.length > 0 ? `\n${t('otherItems', { items: joinNames(otherItemNames) })}` : '';
  const personRatings = context.allPeople.length > 1 ? listPersonRatings(rating.reasons, context) : [];

  return {
    affectedPeople: personRatings
      .filter(({ status }) => status !== 'green')
      .map(({ person, status }) => ({ id: person.id, name: getPersonName(person), status })),
    reasonText: describeReason(mainReason) + otherItemsLine,
    reasonColor: mainReason.certainty === 'unknown' ? 'muted' : mainReason.status,
  };
}
