import { getFoodLabel } from '../../harness/guest-steps';
import type { ScenarioContext } from '../scenario';

export async function captureScreens({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp({ isCameraDenied: true });
  const t = app.i18n.getFixedT(null, ['common', 'home']);
  await app.waitForText(t('home:onboarding.title'));
  await app.saveScreenshot('1-welcome');
  await app.pressRow(t('language'));
  await app.saveScreenshot('2-language');
  await app.pressButton(t('actions.close'));
  await app.pressButton(t('home:onboarding.continueAsGuest'));
  await app.pressControl('checkbox', getFoodLabel(app, 'peanuts'));
  await app.saveScreenshot('3-editor');
  await app.pressButton(t('actions.save'));
  await app.saveScreenshot('4-home');
  await app.pressButton(t('home:scanMenu'));
  await app.saveScreenshot('5-camera-denied');

  await app.page.evaluate(() => localStorage.removeItem('database-encryption-key'));
  await app.restartApp();
  await app.waitForText(t('storage.unreadableTitle'));
  await app.saveScreenshot('6-storage-error');
}
