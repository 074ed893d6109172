import { DEMO_PASSWORD } from '../../../dev/demo/seed-demo-accounts';
import { submitSignIn } from '../../harness/account-steps';
import { saveAllergens } from '../../harness/guest-steps';
import type { ScenarioContext } from '../scenario';

export async function captureScreens({ openApp, server }: ScenarioContext): Promise<void> {
  const { user } = await server.runCommand('createAccount', {
    email: `diner-${Date.now()}@example.test`,
    displayName: 'Demo Diner',
  });
  const app = await openApp();
  const t = app.i18n.getFixedT(null, ['accounts', 'common', 'profile']);

  await app.pressButton(t('signIn'));
  await submitSignIn(app, user.email, 'wrong password');
  await app.waitForText(t('errors.invalidCredentials'));
  await app.saveScreenshot('sign-in');

  await app.pressButton(t('signUp'));
  await app.saveScreenshot('sign-up');
  await app.pressButton(t('haveAccount'));

  await app.pressButton(t('reset.link'));
  await app.saveScreenshot('reset');
  await app.pressButton(t('reset.send'));
  await app.waitForText(t('reset.sentTitle'));
  await app.saveScreenshot('reset-sent');
  await app.pressButton(t('common:actions.done'));

  await submitSignIn(app, user.email, DEMO_PASSWORD);
  await app.waitForText(t('sync.offerTitle'));
  await app.saveScreenshot('upload-consent');
  await app.pressButton(t('sync.accept'));
  await saveAllergens(app, ['peanuts']);

  await app.pressButton(t('profile:title'));
  await app.waitForText(t('sync.upToDate'));
  await app.saveScreenshot('profile');
  await app.pressRow(user.email);
  await app.saveScreenshot('settings');
  await app.pressButton(t('account.changePassword'));
  await app.saveScreenshot('change-password');

  const { link = '' } = await server.runCommand('takeMail', user.email);
  await app.page.goto(link);
  await app.saveScreenshot('reset-page');
}
