import path from 'node:path';
import { continueAsGuest } from '../../harness/guest-steps';
import type { ScenarioContext } from '../scenario';

const PHOTO_PATHS = ['italian', 'blurred'].map((name) =>
  path.join(__dirname, `../../../dev/demo/photos/${name}.jpg`),
);

export async function captureScreens({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp();
  const t = app.i18n.getFixedT(null, ['paper', 'common']);
  await continueAsGuest(app, ['peanuts', 'milk']);
  await app.pressButton(t('title'));
  await app.saveScreenshot('start');

  await app.pressRow(t('menuLanguage'));
  await app.pressControl('radio', /italiano$/i);
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressRow(t('photos.choose'));
  await (await fileChooser).setFiles(PHOTO_PATHS);
  await app.waitForText(t('photos.reading'));
  await app.saveScreenshot('reading');
  await app.waitForText(t('photos.ready'));
  await app.waitForText(t('photos.unreadable'));
  await app.saveScreenshot('pages');

  await app.pressButton(`${t('common:actions.remove')}, ${t('photos.page', { number: 2 })}`);
  await app.pressButton(t('review.title'));
  await app.waitForText('Trofie al pesto');
  await app.saveScreenshot('review');
  await app.pressRow('Trofie al pesto');
  await app.saveScreenshot('line');
  await app.pressButton(t('common:actions.done'));
  await app.pressButton(t('showMenu'));
  await app.waitForText(t('neverGreen'));
  await app.saveScreenshot('menu');

  await app.restartApp();
  await app.pressButton(t('title'));
  await app.pressRow(t('text.title'));
  await app.fillField(
    t('text.label'),
    'TAPAS\nGambas al ajillo 12,00 €\nTortilla de patatas 5,50 €\ncon cebolla',
  );
  await app.saveScreenshot('paste');
}
