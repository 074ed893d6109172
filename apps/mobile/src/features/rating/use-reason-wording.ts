import { getFoodName } from '@menu/food';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/language-provider';
import type { CachedDish } from '../menu-cache/cached-menu';
import type { PartyItem } from '../profile/dining-party';
import { useProfileWording } from '../profile/use-profile-wording';
import type { DishReason, RatingContext } from './rate-dish';
import { getFieldTranslation, translateRange } from './text-ranges';

export interface ReasonWording {
  /** The words that the reason quotes, in the display language where they can be translated. */
  translateQuote(reason: DishReason): string;
  describeReason(reason: DishReason): string;
}

export function listReasonItems({ itemIds }: DishReason, items: readonly PartyItem[]): PartyItem[] {
  return items.filter(({ id }) => itemIds.includes(id));
}

function findTranslatedPhrase(dish: CachedDish, { span }: DishReason): string | undefined {
  const translation = span && getFieldTranslation(dish, span);
  if (!span || !translation || translation.isOriginal) return undefined;
  const offsets = translateRange(span, translation).flatMap(({ start, end }) => [start, end]);
  return offsets.length > 0 ? translation.text.slice(Math.min(...offsets), Math.max(...offsets)) : undefined;
}

export function useReasonWording(dish: CachedDish, context: RatingContext | undefined): ReasonWording {
  const { items = [], sourceLanguage } = context ?? {};
  const { t } = useTranslation('menu');
  const language = useLanguage();
  const { getExcludedFoodName, joinNames } = useProfileWording();

  function translateQuote(reason: DishReason): string {
    const { code, foodId = '', quote } = reason;
    if (quote && (sourceLanguage === language || code === 'predicted')) return quote;
    const translatedPhrase = code === 'composite_food' ? findTranslatedPhrase(dish, reason) : undefined;
    return translatedPhrase ?? getFoodName(foodId, language) ?? quote ?? '';
  }

  function describeReason(reason: DishReason): string {
    const reasonItems = listReasonItems(reason, items);
    const item = joinNames(reasonItems.map(getExcludedFoodName));
    const words = translateQuote(reason);
    const isQuoteRedundant =
      reason.code === 'named' &&
      reasonItems.some(({ allergenCode, foodId }) => (allergenCode ?? foodId) === reason.foodId);
    return t(`reasons.${isQuoteRedundant ? 'literal_match' : reason.code}`, { item, words });
  }

  return { translateQuote, describeReason };
}
