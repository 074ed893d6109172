import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { renderAccountsScreens } from '../features/accounts/entry-points';
import { DishDetailScreen } from '../features/dish-detail/dish-detail-screen';
import { EmergencyCardScreen } from '../features/emergency/emergency-card-screen';
import { RootScreen } from '../features/home/root-screen';
import { MenuScreen } from '../features/menu/menu-screen';
import { renderOwnerScreens } from '../features/owner/entry-points';
import { renderPaperMenuScreens } from '../features/paper-menu/entry-points';
import { ProfileEditorScreen } from '../features/profile/profile-editor-screen';
import { ProfileScreen } from '../features/profile/profile-screen';
import { ScannerScreen } from '../features/scanner/scanner-screen';
import { StaffQuestionScreen } from '../features/staff-question/staff-question-screen';
import { WaiterCardScreen } from '../features/waiter/waiter-card-screen';
import { useServices } from '../services/services-context';
import { TYPOGRAPHY, useDirection, useTheme, type Theme } from '../ui';
import { createLinkingOptions } from './linking';
import { Stack } from './routes';

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  const { primary, background, text, rule } = colors;
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, card: background, border: rule, notification: primary },
  };
}

export function AppNavigator(): ReactElement {
  const { t, i18n } = useTranslation(['common', 'home', 'menu', 'profile', 'waiter']);
  const { apiUrl } = useServices();
  const theme = useTheme();
  const direction = useDirection();
  const linking = useMemo(() => createLinkingOptions(apiUrl), [apiUrl]);

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={linking} direction={direction}>
      <Stack.Navigator
        screenOptions={{
          headerShadowVisible: false,
          headerTintColor: theme.colors.primary,
          headerTitleStyle: {
            fontFamily: TYPOGRAPHY.heading.fontFamily,
            fontSize: TYPOGRAPHY.heading.fontSize,
          },
          headerBackButtonDisplayMode: 'minimal',
          headerBackTitle: t('actions.back'),
        }}
      >
        <Stack.Screen name="Home" component={RootScreen} options={{ headerShown: false }} />
        <Stack.Screen name="Scanner" component={ScannerScreen} options={{ title: t('home:scanMenu') }} />
        <Stack.Screen name="Menu" component={MenuScreen} options={{ title: t('menu:title') }} />
        <Stack.Screen name="DishDetail" component={DishDetailScreen} options={{ title: '' }} />
        <Stack.Screen name="StaffQuestion" component={StaffQuestionScreen} options={{ title: '' }} />
        <Stack.Screen name="WaiterCard" component={WaiterCardScreen} options={{ title: t('waiter:title') }} />
        <Stack.Screen
          name="EmergencyCard"
          component={EmergencyCardScreen}
          options={{ title: t('waiter:emergency.title') }}
        />
        <Stack.Screen
          name="ProfileEditor"
          component={ProfileEditorScreen}
          options={{ title: t('profile:editor.title') }}
        />
        <Stack.Screen name="Profile" component={ProfileScreen} options={{ title: t('profile:title') }} />
        {renderAccountsScreens(i18n)}
        {renderOwnerScreens(i18n)}
        {renderPaperMenuScreens(i18n)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
