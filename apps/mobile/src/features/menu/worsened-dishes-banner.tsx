import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { Banner } from '../../ui';
import type { CachedDish } from '../menu-cache/cached-menu';
import { listWorsenedDishIds } from '../rating/list-worsened-dishes';
import type { RatingContext } from '../rating/rate-dish';

const MAX_NAMED_DISHES = 4;

interface WorsenedDishesBannerProps {
  dishes: readonly CachedDish[];
  context: RatingContext;
}

/** Names the dishes that have become worse for the party since this component mounted, until dismissed. */
export function WorsenedDishesBanner({ dishes, context }: WorsenedDishesBannerProps): ReactElement | null {
  const { t } = useTranslation(['menu', 'common']);
  const { playHaptic } = useServices();
  const previousDishes = useRef(dishes);
  const [worsenedIds, setWorsenedIds] = useState<ReadonlySet<string>>();

  useEffect(() => {
    if (previousDishes.current === dishes) return;
    const dishIds = listWorsenedDishIds(previousDishes.current, dishes, context);
    previousDishes.current = dishes;
    if (dishIds.length === 0) return;
    setWorsenedIds((currentIds) => new Set([...(currentIds ?? []), ...dishIds]));
    playHaptic('warning');
  }, [context, dishes, playHaptic]);

  if (!worsenedIds) return null;
  const names = dishes
    .filter(({ id }) => worsenedIds.has(id))
    .map((dish) => dish.translation?.name.text ?? dish.name);
  if (names.length === 0) return null;
  const omittedCount = names.length - MAX_NAMED_DISHES;
  const message = [
    ...names.slice(0, MAX_NAMED_DISHES),
    ...(omittedCount > 0 ? [`+${omittedCount}`] : []),
  ].join(t('common:listSeparator'));

  return (
    <Banner
      tone="red"
      title={t('worsened')}
      message={message}
      action={{ label: t('common:actions.close'), onPress: () => setWorsenedIds(undefined) }}
    />
  );
}
