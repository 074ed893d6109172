import { applyMenuEdit, type DraftMenu, type OwnedRestaurant } from '@menu/contract';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useFormatters } from '../../../i18n/use-formatters';
import { createRequiredContext } from '../../../services/create-required-context';
import { useDraftQuery, useRestaurantQuery, useReviewQuery } from '../owner-queries';
import { QueryBoundary } from '../query-boundary';
import { usePendingOptimisticEdits } from './use-menu-edit';

interface Draft {
  restaurant: OwnedRestaurant;
  menu: DraftMenu;
  /** The languages in which dishes are analysed. */
  sourceLanguages: string[];
  formatPrice(price: number | null | undefined): string | undefined;
}

const [DraftContextProvider, useDraft] = createRequiredContext<Draft>('draft');

export { useDraft };

/** Loads the restaurant and its draft menu for an owner's screen. */
export function DraftProvider({ children }: PropsWithChildren): ReactElement {
  const restaurantQuery = useRestaurantQuery();
  const draftQuery = useDraftQuery();
  const sourceLanguages = useReviewQuery().data?.sourceLanguages;
  const pendingEdits = usePendingOptimisticEdits();
  const formatters = useFormatters();
  const restaurant = restaurantQuery.data;
  const storedMenu = draftQuery.data?.menu;

  const data = useMemo((): Draft | undefined => {
    if (!restaurant || !storedMenu) return undefined;
    return {
      restaurant,
      menu: pendingEdits.reduce(applyMenuEdit, storedMenu),
      sourceLanguages: sourceLanguages ?? [restaurant.menuLanguage],
      formatPrice: (price) =>
        price == null ? undefined : formatters.formatPrice(price, restaurant.currency),
    };
  }, [restaurant, storedMenu, pendingEdits, sourceLanguages, formatters]);

  const query = {
    data,
    error: restaurantQuery.error ?? draftQuery.error,
    refetch: () => Promise.all([restaurantQuery.refetch(), draftQuery.refetch()]),
  };
  return (
    <QueryBoundary query={query}>
      {(draft) => <DraftContextProvider value={draft}>{children}</DraftContextProvider>}
    </QueryBoundary>
  );
}
