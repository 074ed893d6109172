import { DEMO_PASSWORD } from '../../dev/demo/seed-demo-accounts';
import type { PreviewPage } from './preview-page';

/** Fills in and submits the open Sign in screen. */
export async function submitSignIn(app: PreviewPage, email: string, password: string): Promise<void> {
  const t = app.i18n.getFixedT(null, 'accounts');
  await app.fillField(t('fields.email'), email);
  await app.fillField(t('fields.password'), password);
  await app.pressButton(t('signIn'));
}

export async function signInFromOnboarding(app: PreviewPage, email: string): Promise<void> {
  await app.pressButton(app.i18n.t('signIn', { ns: 'accounts' }));
  await submitSignIn(app, email, DEMO_PASSWORD);
}
