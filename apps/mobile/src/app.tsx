import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountsProvider } from './features/accounts/entry-points';
import { DisplayLanguageProvider } from './features/settings/display-language-provider';
import { AppNavigator } from './navigation/app-navigator';
import type { AppServices } from './services/app-services';
import { QueryProvider } from './services/query-provider';
import { ServicesProvider } from './services/services-context';
import { StorageLoader } from './storage/storage-loader';
import { DirectionContext } from './ui';

export function App({ services }: { services: AppServices }): ReactElement {
  return (
    <ServicesProvider value={services}>
      <DirectionContext value={services.localization.isRightToLeft ? 'rtl' : 'ltr'}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <QueryProvider>
              <StorageLoader>
                <DisplayLanguageProvider>
                  <AccountsProvider>
                    <AppNavigator />
                  </AccountsProvider>
                </DisplayLanguageProvider>
              </StorageLoader>
            </QueryProvider>
            <StatusBar style="auto" />
          </KeyboardProvider>
        </SafeAreaProvider>
      </DirectionContext>
    </ServicesProvider>
  );
}
