import { continueAsGuest } from '../../harness/guest-steps';
import type { ScenarioContext, ScenarioPage } from '../scenario';

async function openDish(app: ScenarioPage, searchQuery: string, statusLabel: string): Promise<void> {
  await app.restartApp('/m/SOLE');
  await app.fillField(app.i18n.t('search', { ns: 'menu' }), searchQuery);
  await app.page
    .getByRole('button', { name: app.i18n.t('sections', { ns: 'menu' }), exact: true })
    .waitFor({ state: 'hidden' });
  await app.pressRow(`, ${statusLabel},`);
}

export async function captureScreens({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp();
  const t = app.i18n.getFixedT(null, ['menu', 'home', 'waiter']);
  await continueAsGuest(app, ['peanuts', 'milk']);
  await app.pressButton(t('home:scanMenu'));
  await app.saveScreenshot('1-scanner');
  await app.fillField(t('home:scanner.menuCode'), 'SOLE');
  await app.pressButton(t('home:scanner.openMenu'));
  await app.waitForText(t('hideRed'));
  await app.saveScreenshot('2-list');
  await app.pressButton(t('sections'));
  await app.saveScreenshot('3-sections');
  await app.page.getByRole('dialog').getByRole('button').nth(3).click();
  await app.saveScreenshot('4-section');
  await app.pressButton(t('waiter:title'));
  await app.saveScreenshot('5-waiter');

  await openDish(app, 'Spiedini di pollo', t('status.red'));
  await app.saveScreenshot('6-dish-red');
  await openDish(app, 'Zuppa del giorno', t('status.unknown'));
  await app.saveScreenshot('7-dish-yellow');
  await app.page
    .getByRole('button', { name: /[?？؟;。]$/ })
    .first()
    .click();
  await app.saveScreenshot('8-question');

  await app.restartApp('/m/SOLE');
  await app.pressControl('checkbox', new RegExp(`^${t('status.yellow')}: `));
  await app.page.context().setOffline(true);
  await app.saveScreenshot('9-offline');
}
