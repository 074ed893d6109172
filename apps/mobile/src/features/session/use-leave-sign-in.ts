import { useAppNavigation } from '../../navigation/routes';
import { useCompleteOnboarding } from '../onboarding/use-complete-onboarding';
import { useSettings } from '../settings/use-settings';

/** Returns a function that takes a diner back to the screen before sign-in, or on past Onboarding. */
export function useLeaveSignIn(): () => Promise<void> {
  const navigation = useAppNavigation();
  const { isOnboarded } = useSettings();
  const completeOnboarding = useCompleteOnboarding();
  return async () => (isOnboarded ? navigation.goBack() : completeOnboarding());
}
