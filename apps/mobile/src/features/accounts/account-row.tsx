import type { User } from '@menu/contract';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui';

export function AccountRow({ user }: { user: User }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={UserRound}
      title={user.displayName}
      subtitle={user.email}
      onPress={() => navigation.navigate('Account')}
    />
  );
}
