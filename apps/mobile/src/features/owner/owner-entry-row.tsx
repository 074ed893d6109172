import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui';
import { useSignedInUser } from '../session/use-session';

/** Leads a guest or diner to restaurant sign-up, and an owner to their restaurant. */
export function OwnerEntryRow(): ReactNode {
  const { t } = useTranslation('owner');
  const navigation = useAppNavigation();
  const user = useSignedInUser();
  if (user?.role !== 'staff') {
    return (
      <ListRow title={t('setup.entry')} icon={Store} onPress={() => navigation.navigate('RestaurantSetup')} />
    );
  }
  if (!user.canManageRestaurant || user.isRestaurantSuspended) return null;
  return (
    <ListRow title={t('restaurant.manage')} icon={Store} onPress={() => navigation.navigate('Restaurant')} />
  );
}
