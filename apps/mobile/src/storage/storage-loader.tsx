import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { ProfileStoreProvider } from '../features/profile/profile-store';
import { getDeviceLanguage } from '../i18n/get-device-language';
import { LanguageProvider } from '../i18n/language-provider';
import { useServices } from '../services/services-context';
import { loadStorage, StorageProvider } from './app-storage';
import { StorageErrorScreen } from './storage-error-screen';

/** Renders `children` once the settings and the profile are in memory, so no screen sees them loading. */
export function StorageLoader({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const { data, isError, refetch } = useQuery({
    queryKey: ['storage'],
    queryFn: () => loadStorage(services),
    staleTime: 'static',
    structuralSharing: false,
  });

  if (data) {
    return (
      <StorageProvider value={data.storage}>
        <ProfileStoreProvider value={data.profileStore}>{children}</ProfileStoreProvider>
      </StorageProvider>
    );
  }
  if (!isError) return null;
  return (
    <LanguageProvider language={getDeviceLanguage(services.localization)}>
      <StorageErrorScreen onRetry={() => void refetch()} />
    </LanguageProvider>
  );
}
