import type { i18n } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';

export type AccountsRoutes = Record<never, never>;

/** The `Stack.Screen` elements of accounts, loyalty and the till. */
export function renderAccountsScreens(_i18n: i18n): ReactNode {
  return null;
}

/** Wraps the navigator. Services, storage, the profile store, translations and queries are available. */
export function AccountsProvider({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** Wraps the content of the `Home` route, which has no header. Staff get the till instead of `children`. */
export function RoleSwitch({ children }: PropsWithChildren): ReactNode {
  return children;
}

/** Shown in Onboarding's footer, below "Continue as guest". */
export function OnboardingSignInButton(): ReactNode {
  return null;
}

/** Shown in Profile, below the people and the language. */
export function AccountSection(): ReactNode {
  return null;
}
