import type { ScenarioContext } from '../scenario';

export async function captureScreens({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp();
  await app.waitForText(app.i18n.t('onboarding.title', { ns: 'home' }));
  await app.saveScreenshot('welcome');
  await app.pressRow(app.i18n.t('language'));
  await app.saveScreenshot('language');
}
