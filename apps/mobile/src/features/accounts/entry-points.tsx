import type { StampLookup } from '@menu/contract';
import type { i18n } from 'i18next';
import type { PropsWithChildren, ReactNode } from 'react';
import { Stack } from '../../navigation/routes';
import { LoyaltyCardScreen } from '../loyalty/loyalty-card-screen';
import { StampCardScreen } from '../loyalty/stamp-card-screen';
import { UploadConsentScreen } from '../profile-sync/upload-consent-screen';
import { useSessionState } from '../session/use-session';
import { StampEntryScreen } from '../till/stamp-entry-screen';
import { TillScreen } from '../till/till-screen';
import { AccountScreen } from './account-screen';
import { ChangePasswordScreen } from './change-password-screen';
import { ResetPasswordScreen } from './reset-password-screen';
import { SignInScreen } from './sign-in-screen';
import { SignUpScreen } from './sign-up-screen';
import type { SignInParams } from './use-start-session';

export { ProfileSyncNotice } from '../profile-sync/profile-sync-notice';
export { AccountSection } from './account-section';
export { AccountsProvider } from './accounts-provider';
export { OnboardingSignInButton } from './onboarding-sign-in-button';

export type AccountsRoutes = {
  SignIn: SignInParams | undefined;
  SignUp: SignInParams | undefined;
  ResetPassword: { email: string };
  UploadConsent: undefined;
  Account: undefined;
  ChangePassword: undefined;
  LoyaltyCard: undefined;
  StampCard: { cardId: string };
  StampEntry: { token: string; lookup: StampLookup };
};

/** The `Stack.Screen` elements of accounts, loyalty and the till. */
export function renderAccountsScreens(i18n: i18n): ReactNode {
  const t = i18n.getFixedT(null, ['accounts', 'loyalty']);
  return (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: t('signIn') }} />
      <Stack.Screen name="SignUp" component={SignUpScreen} options={{ title: t('signUp') }} />
      <Stack.Screen
        name="ResetPassword"
        component={ResetPasswordScreen}
        options={{ title: t('reset.title') }}
      />
      <Stack.Screen
        name="UploadConsent"
        component={UploadConsentScreen}
        options={{ title: t('sync.title') }}
      />
      <Stack.Screen name="Account" component={AccountScreen} options={{ title: t('account.title') }} />
      <Stack.Screen
        name="ChangePassword"
        component={ChangePasswordScreen}
        options={{ title: t('account.changePassword') }}
      />
      <Stack.Screen
        name="LoyaltyCard"
        component={LoyaltyCardScreen}
        options={{ title: t('loyalty:title') }}
      />
      <Stack.Screen
        name="StampCard"
        component={StampCardScreen}
        options={{ title: t('loyalty:history.title') }}
      />
      <Stack.Screen
        name="StampEntry"
        component={StampEntryScreen}
        options={{ title: t('loyalty:entry.title') }}
      />
    </>
  );
}

/** Wraps the content of the `Home` route, which has no header. Staff get the till instead of `children`. */
export function RoleSwitch({ children }: PropsWithChildren): ReactNode {
  const session = useSessionState();
  if (session.status === 'guest' || session.user.role !== 'staff') return children;
  return <TillScreen user={session.user} isSessionExpired={session.status === 'expired'} />;
}
