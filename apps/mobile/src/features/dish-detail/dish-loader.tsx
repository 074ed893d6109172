import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { EmptyState, Screen } from '../../ui';
import type { CachedDish, CachedMenu } from '../menu-cache/cached-menu';
import { useCachedMenuQuery } from '../menu-cache/menu-queries';

export interface LoadedDish {
  menu: CachedMenu;
  dish: CachedDish;
}

interface DishLoaderProps {
  menuId: string;
  dishId: string;
  children: (loadedDish: LoadedDish) => ReactElement;
}

export function MenuChangedScreen(): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen>
      <EmptyState
        icon={UtensilsCrossed}
        title={t('detail.changed')}
        action={{ label: t('common:actions.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}

/** Finds a dish in the menu that the Menu screen holds in memory. A new version can remove the dish. */
export function DishLoader({ menuId, dishId, children }: DishLoaderProps): ReactElement {
  const menu = useCachedMenuQuery(menuId).data;
  const dish = menu?.dishes.find(({ id }) => id === dishId);
  return menu && dish ? children({ menu, dish }) : <MenuChangedScreen />;
}
