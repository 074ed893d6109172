import type { LanguageCode } from '@menu/food';
import type { i18n } from 'i18next';
import type { ReactNode } from 'react';
import { Stack } from '../../navigation/routes';
import { RequireUser } from '../session/require-user';
import { DishEditorScreen } from './dish-editor/dish-editor-screen';
import { DraftProvider } from './draft/draft-provider';
import { MenuImportScreen } from './import/menu-import-screen';
import { KitchenScreen } from './kitchen/kitchen-screen';
import { MenuEditorScreen } from './menu-editor/menu-editor-screen';
import { ReadinessScreen } from './menu-editor/readiness-screen';
import { PrintScreen } from './print/print-screen';
import { HistoryScreen } from './publishing/history-screen';
import { PublishScreen } from './publishing/publish-screen';
import { RestaurantScreen } from './restaurant/restaurant-screen';
import { SettingsScreen } from './restaurant/settings-screen';
import { SetupScreen } from './restaurant/setup-screen';
import { StaffScreen } from './staff/staff-screen';
import { DishTranslationScreen } from './translations/dish-translation-screen';
import { MenuPreviewScreen } from './translations/menu-preview-screen';

export { OwnerEntryRow } from './owner-entry-row';

export type OwnerRoutes = {
  RestaurantSetup: undefined;
  Restaurant: undefined;
  RestaurantSettings: undefined;
  RestaurantStaff: undefined;
  RestaurantPrint: undefined;
  /** With `dishIds`, the list shows only those dishes. */
  MenuEditor: { dishIds?: string[] } | undefined;
  /** Without `dishId`, the editor adds a dish to `section`. */
  DishEditor: { dishId?: string; section?: string };
  MenuReadiness: undefined;
  Kitchen: undefined;
  MenuImport: undefined;
  MenuPreview: undefined;
  DishTranslation: { dishId: string; language: LanguageCode };
  PublishMenu: undefined;
  PublicationHistory: undefined;
};

/** The `Stack.Screen` elements of the owner's screens. */
export function renderOwnerScreens(i18n: i18n): ReactNode {
  const t = i18n.getFixedT(null, ['owner', 'common']);
  return (
    <>
      <Stack.Screen
        name="RestaurantSetup"
        component={SetupScreen}
        options={{ title: t('restaurant.title') }}
      />
      <Stack.Group
        screenLayout={({ children }) => (
          <RequireUser>{() => <DraftProvider>{children}</DraftProvider>}</RequireUser>
        )}
      >
        <Stack.Screen
          name="Restaurant"
          component={RestaurantScreen}
          options={{ title: t('restaurant.title') }}
        />
        <Stack.Screen
          name="RestaurantSettings"
          component={SettingsScreen}
          options={{ title: t('settings.title') }}
        />
        <Stack.Screen name="RestaurantStaff" component={StaffScreen} options={{ title: t('staff.title') }} />
        <Stack.Screen
          name="RestaurantPrint"
          component={PrintScreen}
          options={{ title: t('common:actions.print') }}
        />
        <Stack.Screen name="MenuEditor" component={MenuEditorScreen} options={{ title: t('menu.title') }} />
        <Stack.Screen name="DishEditor" component={DishEditorScreen} options={{ title: t('dish.title') }} />
        <Stack.Screen
          name="MenuReadiness"
          component={ReadinessScreen}
          options={{ title: t('readiness.title') }}
        />
        <Stack.Screen name="Kitchen" component={KitchenScreen} options={{ title: t('kitchen.title') }} />
        <Stack.Screen name="MenuImport" component={MenuImportScreen} options={{ title: t('import.title') }} />
        <Stack.Screen
          name="MenuPreview"
          component={MenuPreviewScreen}
          options={{ title: t('preview.title') }}
        />
        <Stack.Screen
          name="DishTranslation"
          component={DishTranslationScreen}
          options={{ title: t('preview.translation') }}
        />
        <Stack.Screen name="PublishMenu" component={PublishScreen} options={{ title: t('publish.review') }} />
        <Stack.Screen
          name="PublicationHistory"
          component={HistoryScreen}
          options={{ title: t('history.title') }}
        />
      </Stack.Group>
    </>
  );
}
