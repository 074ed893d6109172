import {
  getNameKey,
  reviewDish,
  type DishReview,
  type DraftMenu,
  type MenuFix,
  type MenuReadiness,
} from '@menu/contract';
import { mapInTimeSlices } from '../analysis/map-in-time-slices';

const MAX_FIX_COUNT = 30;
/** A dish that cannot be green for anyone counts for more than one that lacks a few answers. */
const INELIGIBLE_DISH_WEIGHT = 10;

interface ReviewedDish extends DishReview {
  id: string;
}

export async function assessReadiness(menu: DraftMenu, languages: string[]): Promise<MenuReadiness> {
  const reviews = await mapInTimeSlices(menu.dishes, (dish) => ({
    id: dish.id,
    ...reviewDish(dish, menu, languages),
  }));
  const contradictedIds = reviews.filter(({ contradicted }) => contradicted.length > 0).map(({ id }) => id);
  const fixes: MenuFix[] = [
    { code: 'contradiction', dishIds: contradictedIds },
    ...rankOpenQuestions(reviews),
  ];
  return {
    dishCount: menu.dishes.length,
    greenEligibleCount: reviews.filter(({ isGreenEligible }) => isGreenEligible).length,
    fixes: fixes.filter(({ dishIds }) => dishIds.length > 0).slice(0, MAX_FIX_COUNT),
  };
}

function rankOpenQuestions(reviews: ReviewedDish[]): MenuFix[] {
  const fixesByQuote = new Map<string, MenuFix & { score: number }>();
  for (const { id, openQuestions, isGreenEligible } of reviews) {
    for (const question of openQuestions) {
      const quoteKey = getNameKey(question.quote ?? '');
      const fix = fixesByQuote.get(quoteKey) ?? { ...question, dishIds: [], score: 0 };
      if (fix.dishIds.at(-1) === id) continue;
      fix.dishIds.push(id);
      fix.score += isGreenEligible ? 1 : INELIGIBLE_DISH_WEIGHT;
      fixesByQuote.set(quoteKey, fix);
    }
  }
  return [...fixesByQuote.values()].sort((first, second) => second.score - first.score);
}
