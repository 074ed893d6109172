import type { CachedDish } from '../menu-cache/cached-menu';
import { getSeverityForItems, rateDish, SEVERITY_RANKS, type RatingContext } from './rate-dish';

/** The ids of the dishes that are worse than before for any one item, even if the dish was already red. */
export function listWorsenedDishIds(
  previousDishes: readonly CachedDish[],
  dishes: readonly CachedDish[],
  context: RatingContext,
): string[] {
  const previousDishesById = new Map(previousDishes.map((dish) => [dish.id, dish]));

  function isWorsened(dish: CachedDish): boolean {
    const previousDish = previousDishesById.get(dish.id);
    if (!previousDish || previousDish === dish) return false;
    const previousReasons = rateDish(previousDish, context).reasons;
    const { reasons } = rateDish(dish, context);
    return context.items.some(
      (item) =>
        SEVERITY_RANKS[getSeverityForItems(reasons, [item])] >
        SEVERITY_RANKS[getSeverityForItems(previousReasons, [item])],
    );
  }

  return dishes.filter(isWorsened).map(({ id }) => id);
}
