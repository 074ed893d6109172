import { countProfileItems, PRIMARY_PERSON_ID } from '@menu/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { Banner } from '../../ui';
import { useProfileState } from './profile-store';

/** Leads to the editor when the profile is empty or unreadable. */
export function ProfileBanner(): ReactElement | null {
  const { t } = useTranslation('profile');
  const navigation = useAppNavigation();
  const profileState = useProfileState();
  const action = {
    label: t('setAllergies'),
    onPress: () => navigation.navigate('ProfileEditor', { personId: PRIMARY_PERSON_ID }),
  };

  if (profileState.status === 'unreadable')
    return <Banner tone="red" message={t('unreadable')} action={action} />;
  return countProfileItems(profileState.value) === 0 ? <Banner message={t('empty')} action={action} /> : null;
}
