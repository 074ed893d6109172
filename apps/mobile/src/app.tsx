import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AccountsProvider } from './features/accounts/entry-points';
import { DisplayLanguageProvider } from './features/settings/display-language-provider';
import { AppNavigator } from './navigation/app-navigator';
import type { AppServices } from './services/app-services';
import { QueryProvider } from './services/query-provider';
import { ServicesProvider } from './services/services-context';
import { StorageLoader } from './storage/storage-loader';
import { DirectionContext, ErrorState, Screen, useTheme } from './ui';

/** Retrying mounts a new navigator. Stored data is unaffected. */
function RenderErrorScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen hasHeader={false}>
      <ErrorState error={error} onRetry={resetErrorBoundary} />
    </Screen>
  );
}

export function App({ services }: { services: AppServices }): ReactElement {
  const { colors } = useTheme();
  return (
    <ServicesProvider value={services}>
      <DirectionContext value={services.localization.isRightToLeft ? 'rtl' : 'ltr'}>
        <SafeAreaProvider
          initialMetrics={initialWindowMetrics}
          style={{ backgroundColor: colors.background }}
        >
          <KeyboardProvider>
            <QueryProvider>
              <StorageLoader>
                <DisplayLanguageProvider>
                  <AccountsProvider>
                    <ErrorBoundary FallbackComponent={RenderErrorScreen}>
                      <AppNavigator />
                    </ErrorBoundary>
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
