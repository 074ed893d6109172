import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../../../dev/demo/seed-demo-accounts';
import type { ScenarioContext, ScenarioPage } from '../scenario';

const MENU_CSV = `Sezione;Piatto;Descrizione;Ingredienti;Prezzo;Allergeni;Note
Antipasti;Bruschetta al pomodoro;Pane tostato con pomodoro e basilico;pane, pomodoro, aglio, basilico;6,50 €;1;estate
Antipasti;Insalata di mare;;calamari, gamberi, sedano, salsa della casa;12,00 €;;
Primi;Trofie al pesto;;grano, basilico, pinoli, parmigiano;12,50 €;1, 7, 8;
Primi;Zuppa del giorno;;;8,00 €;;
Secondi;Pollo alla griglia;Con limone;pollo, limone, salsa della casa;15,00 €;;
Dolci;Panna cotta;;panna, zucchero, vaniglia;6,00 €;7;`;

async function captureSignUp(app: ScenarioPage, server: ScenarioContext['server']): Promise<void> {
  const t = app.i18n.getFixedT(null, ['owner', 'accounts']);
  const email = `${randomUUID().slice(0, 8)}@example.test`;
  await app.pressRow(t('setup.entry'));
  await app.saveScreenshot('introduction');
  await app.pressButton(t('accounts:signUp'));
  await app.fillField(t('accounts:fields.name'), 'Demo Owner');
  await app.fillField(t('accounts:fields.email'), email);
  await app.fillField(t('accounts:fields.password'), DEMO_PASSWORD);
  await app.pressButton(t('accounts:signUp'));
  const { link = '' } = await server.runCommand('takeMail', email);
  await app.saveScreenshot('confirm-email');
  await fetch(link, { method: 'POST' });
  await app.fillField(t('settings.name'), 'Osteria della Luna');
  await app.fillField(t('fields.currency'), 'EUR');
  await app.fillField(t('settings.reward'), 'Un dolce in omaggio');
  await app.pressRow(t('settings.language'));
  await app.pressControl('radio', /Italiano/i);
  await app.saveScreenshot('setup');
  await app.pressButton(t('setup.create'));
}

async function chooseFile(app: ScenarioPage, content: string): Promise<void> {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(app.i18n.t('import.chooseFile', { ns: 'owner' }));
  await (
    await fileChooser
  ).setFiles({ name: 'menu.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
  await app.waitForText('Sezione');
}

async function captureImport(app: ScenarioPage): Promise<void> {
  const t = app.i18n.getFixedT(null, ['owner', 'common']);
  await app.pressButton(t('menu.start'));
  await app.saveScreenshot('menu-empty');
  await app.pressButton(t('import.start'));
  await app.saveScreenshot('import-source');
  await chooseFile(app, MENU_CSV.replace('8,00 €', 'otto'));
  await app.saveScreenshot('import-problem');
  await app.pressButton(t('common:actions.cancel'));
  await chooseFile(app, MENU_CSV);
  await app.saveScreenshot('import-preview');
  await app.pressButton(t('import.action'));
  await app.waitForText(t('menu.reorder'));
}

async function captureEditor(app: ScenarioPage): Promise<void> {
  const t = app.i18n.getFixedT(null, ['owner', 'common']);
  await app.saveScreenshot('menu');
  await app.pressRow('Insalata di mare');
  await app.saveScreenshot('dish');
  await app.pressRow('salsa della casa');
  await app.fillField(t('kitchen.recipe'), 'maionese, senape, limone');
  await app.saveScreenshot('component');
  await app.pressButton(t('common:actions.save'));
  await app.pressControl('checkbox', `${t('dish.confirm')}, ${t('dish.confirmHint')}`);
  await app.page.getByText(t('dish.delete')).scrollIntoViewIfNeeded();
  await app.saveScreenshot('declaration');
  await app.pressButton(t('dish.save'));
  await app.waitForText(t('status.contradiction'));
  await app.pressButton(t('publish.review'));
  await app.saveScreenshot('publish');
  await app.pressButton(t('publish.action'));
  await app.waitForText(t('publish.doneHint'));
  await app.saveScreenshot('published');
}

export async function captureScreens({ openApp, server }: ScenarioContext): Promise<void> {
  const app = await openApp();
  const t = app.i18n.getFixedT(null, ['owner', 'common']);
  await captureSignUp(app, server);
  await captureImport(app);
  await captureEditor(app);

  const rowTitlesByScreen = {
    restaurant: [],
    readiness: [t('readiness.title')],
    kitchen: [t('kitchen.summary')],
    preview: [t('preview.title')],
    translation: [t('preview.title'), 'Bruschetta'],
    print: [t('common:actions.print')],
    staff: [t('staff.title')],
    history: [t('history.title')],
  };
  for (const [name, rowTitles] of Object.entries(rowTitlesByScreen)) {
    await app.restartApp();
    await app.pressRow(t('restaurant.manage'));
    await app.waitForText(t('history.version', { version: 1 }));
    for (const title of rowTitles) await app.pressRow(title);
    await app.saveScreenshot(name);
  }
}
