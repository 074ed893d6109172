import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../navigation/routes';
import { useStorage } from '../../storage/app-storage';
import { CACHED_CARDS_KEY } from '../loyalty/use-stamp-cards';
import { useProfileSynchroniser } from '../profile-sync/use-profile-sync';

/** Returns a function that removes the account's data from the device and opens Home. It works offline. */
export function useSignOut(userId: string): () => Promise<void> {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { keyValueStore } = useStorage();
  const synchroniser = useProfileSynchroniser();

  return async function signOut() {
    await keyValueStore.deleteValue(CACHED_CARDS_KEY);
    await synchroniser.clearAccountData(userId);
    queryClient.removeQueries({ queryKey: [userId] });
    navigation.popTo('Home');
  };
}

/** Returns a function that lists what a sign-out would do to the profile on this device. */
export function useListProfileWarnings(userId: string): () => string[] {
  const { t } = useTranslation('accounts');
  const synchroniser = useProfileSynchroniser();

  return function listProfileWarnings() {
    if (synchroniser.keepsProfileAtSignOut()) return [];
    const { uploadConsent, downloadedKeys = [] } = synchroniser.getState(userId);
    const warnings: string[] = [];
    if (synchroniser.hasUnsentEdits(userId)) warnings.push(t('sync.unsentWarning'));
    if (uploadConsent === 'granted' || downloadedKeys.length > 0) warnings.push(t('sync.removalWarning'));
    return warnings;
  };
}
