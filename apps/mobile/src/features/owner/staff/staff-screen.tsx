import { staffListSchema } from '@menu/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, ListRow, Screen, useConfirmation } from '../../../ui';
import { useSignedInUser } from '../../session/use-session';
import { OwnerErrorBanner } from '../owner-error-banner';
import { useOwnerMutation, useOwnerQuery } from '../owner-queries';
import { QueryBoundary } from '../query-boundary';
import { InvitationForm } from './invitation-form';

export function StaffScreen(): ReactElement {
  const { t } = useTranslation(['owner', 'common']);
  const userId = useSignedInUser()?.id;
  const staffQuery = useOwnerQuery('/owner/staff', staffListSchema, 0);
  const removal = useOwnerMutation();
  const requestConfirmation = useConfirmation();

  const getRoleName = (canManageRestaurant: boolean): string =>
    t(canManageRestaurant ? 'staff.owner' : 'staff.waiter');

  async function confirmRemoval(name: string, path: string): Promise<void> {
    const question = {
      title: t('staff.removeQuestion'),
      message: name,
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    };
    if (await requestConfirmation(question)) removal.mutate({ method: 'DELETE', path });
  }

  function renderRemoveButton(name: string, path: string): ReactElement {
    return (
      <IconButton
        icon={X}
        label={`${t('common:actions.remove')}: ${name}`}
        isDisabled={removal.isPending}
        onPress={() => confirmRemoval(name, path)}
      />
    );
  }

  return (
    <QueryBoundary query={staffQuery}>
      {({ members, invitations }) => (
        <Screen>
          <OwnerErrorBanner error={removal.error} />
          <View>
            {members.map(({ id, displayName, email, canManageRestaurant }) => (
              <ListRow
                key={id}
                title={displayName}
                subtitle={`${getRoleName(canManageRestaurant)} · ${email}`}
                trailing={id !== userId && renderRemoveButton(displayName, `/owner/staff/${id}`)}
              />
            ))}
            {invitations.map(({ id, email, canManageRestaurant }) => (
              <ListRow
                key={id}
                title={email}
                subtitle={`${getRoleName(canManageRestaurant)} · ${t('staff.invited')}`}
                trailing={renderRemoveButton(email, `/owner/invitations/${id}`)}
              />
            ))}
          </View>
          <InvitationForm />
        </Screen>
      )}
    </QueryBoundary>
  );
}
