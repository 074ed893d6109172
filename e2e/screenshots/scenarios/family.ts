import { continueAsGuest, getFoodLabel, saveAllergens } from '../../harness/guest-steps';
import type { ScenarioContext } from '../scenario';

export async function captureScreens({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp();
  const t = app.i18n.getFixedT(null, ['profile', 'common', 'menu', 'waiter']);
  await continueAsGuest(app);
  await app.pressButton(t('title'));
  await app.pressRow(t('addPerson'));
  await app.fillField(t('editor.name'), 'Mia');
  await saveAllergens(app, ['eggs', 'peanuts']);
  await app.pressRow(t('addPerson'));
  await app.fillField(t('editor.name'), 'Leo');
  await app.pressRow(t('editor.labelledFoods'));
  await app.page
    .getByRole('checkbox', { name: getFoodLabel(app, 'buckwheat'), exact: true })
    .first()
    .click();
  await app.saveScreenshot('1-country-lists');
  await app.pressButton(t('common:actions.done'));
  await app.fillField(t('editor.addFood'), getFoodLabel(app, 'cashew').slice(0, 4));
  await app.page.getByText(t('editor.dietHint')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('2-other-foods');
  await app.fillField(t('editor.addFood'), '');
  await saveAllergens(app, ['sesame']);
  await app.saveScreenshot('3-profile');

  await app.restartApp('/m/SAKURA');
  await app.waitForText(t('menu:suitsEveryone'));
  await app.saveScreenshot('4-menu');
  await app.fillField(t('menu:search'), 'そば');
  await app.saveScreenshot('5-search');
  await app.pressRow(`Leo: ${t('menu:status.red')}`);
  await app.saveScreenshot('6-dish');
  await app.page.getByText(t('menu:originalText')).last().scrollIntoViewIfNeeded();
  await app.saveScreenshot('7-ingredients');

  await app.restartApp();
  await app.waitForText(t('whoIsEating'));
  await app.saveScreenshot('8-home');
  await app.pressRow(t('waiter:summary'));
  await app.saveScreenshot('9-waiter');
  await app.pressRow(t('waiter:emergency.title'));
  await app.saveScreenshot('emergency');
}
