import type { ReactElement } from 'react';
import { RoleSwitch } from '../accounts/entry-points';
import { OnboardingScreen } from '../onboarding/onboarding-screen';
import { useSettings } from '../settings/use-settings';
import { HomeScreen } from './home-screen';

export function RootScreen(): ReactElement {
  const { isOnboarded } = useSettings();
  return <RoleSwitch>{isOnboarded ? <HomeScreen /> : <OnboardingScreen />}</RoleSwitch>;
}
