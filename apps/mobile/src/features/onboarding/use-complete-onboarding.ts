import { countProfileItems, PRIMARY_PERSON_ID } from '@menu/contract';
import { useAppNavigation } from '../../navigation/routes';
import { useProfileStore } from '../profile/profile-store';
import { useUpdateSettings } from '../settings/use-settings';

/** Returns a function that leaves Onboarding for Home, by way of the editor if the profile is empty. */
export function useCompleteOnboarding(): () => Promise<void> {
  const navigation = useAppNavigation();
  const profileStore = useProfileStore();
  const updateSettings = useUpdateSettings();

  return async function completeOnboarding() {
    await updateSettings({ isOnboarded: true });
    navigation.popTo('Home');
    const profileState = profileStore.getState();
    if (profileState.status === 'ready' && countProfileItems(profileState.value) === 0) {
      navigation.navigate('ProfileEditor', { personId: PRIMARY_PERSON_ID });
    }
  };
}
