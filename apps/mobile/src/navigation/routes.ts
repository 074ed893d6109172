import { useNavigation } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationProp,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { AccountsRoutes } from '../features/accounts/entry-points';
import type { OwnerRoutes } from '../features/owner/entry-points';
import type { PaperMenuRoutes } from '../features/paper-menu/entry-points';

type DinerRoutes = {
  Home: undefined;
  Scanner: undefined;
  /** `menuId` is a restaurant's menu code, or the id of a paper menu. */
  Menu: { menuId: string };
  DishDetail: { menuId: string; dishId: string };
  StaffQuestion: { menuId: string; dishId: string; questionId: string };
  WaiterCard: { language?: string } | undefined;
  EmergencyCard: { language?: string } | undefined;
  Profile: undefined;
  /** Without `personId`, the editor adds a person. */
  ProfileEditor: { personId?: string };
};

export type Routes = DinerRoutes & AccountsRoutes & OwnerRoutes & PaperMenuRoutes;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const Stack = createNativeStackNavigator<Routes>();

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation<NativeStackNavigationProp<Routes>>();
}
