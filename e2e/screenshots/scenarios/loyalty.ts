import { DUPLICATE_STAMP_WINDOW_MS, type LoyaltyToken, type Session } from '@menu/contract';
import { sendRequest } from '../../../dev/server/send-request';
import { signInFromOnboarding } from '../../harness/account-steps';
import { continueAsGuest, saveAllergens } from '../../harness/guest-steps';
import type { ScenarioContext, ScenarioPage } from '../scenario';

async function issueCode({ server }: ScenarioContext, { token }: Session): Promise<LoyaltyToken> {
  return (await sendRequest<LoyaltyToken>(server, 'POST', '/loyalty/token', { token })).body;
}

/** Creates a restaurant that adds `deltas` to the diner's card, and returns its staff user. */
async function seedCard(
  context: ScenarioContext,
  diner: Session,
  restaurant: { name: string; stampsForReward: number },
  deltas: number[],
): Promise<Session> {
  const { server } = context;
  const { id: restaurantId } = await server.runCommand('createRestaurant', restaurant);
  const staff = await server.runCommand('createAccount', {
    restaurantId,
    email: `staff-${Date.now()}@example.test`,
    displayName: 'Demo Staff',
  });
  const { token } = await issueCode(context, diner);
  for (const delta of deltas) {
    await sendRequest(server, 'POST', '/stamps', {
      token: staff.token,
      body: { token, delta, confirmDuplicate: true },
    });
  }
  return staff;
}

async function openLoyaltyCard(app: ScenarioPage): Promise<void> {
  await app.pressButton(app.i18n.t('title', { ns: 'profile' }));
  await app.pressButton(app.i18n.t('title', { ns: 'loyalty' }));
}

async function captureGuestScreen({ openApp }: ScenarioContext): Promise<void> {
  const app = await openApp();
  await continueAsGuest(app);
  await openLoyaltyCard(app);
  await app.saveScreenshot('guest');
}

async function captureDinerScreens({ openApp }: ScenarioContext, diner: Session): Promise<void> {
  const app = await openApp();
  await signInFromOnboarding(app, diner.user.email);
  await app.pressButton(app.i18n.t('sync.decline', { ns: 'accounts' }));
  await saveAllergens(app, []);
  await openLoyaltyCard(app);
  await app.waitForText(app.i18n.t('code.hint', { ns: 'loyalty' }));
  await app.saveScreenshot('cards');
  await app.pressRow('Trattoria Sole');
  await app.saveScreenshot('history');
}

async function captureTillScreens(context: ScenarioContext, staff: Session, diner: Session): Promise<void> {
  const app = await context.openApp();
  const t = app.i18n.getFixedT(null, 'loyalty');
  await signInFromOnboarding(app, staff.user.email);
  await app.waitForText(t('till.hint'));
  await app.saveScreenshot('till');

  await app.fillField(t('till.codeLabel'), (await issueCode(context, diner)).shortCode);
  await app.pressButton(t('till.findCard'));
  await app.pressControl('radio', '2');
  await app.saveScreenshot('stamp-entry');
  await app.pressButton(t('entry.add'));
  await app.waitForText(t('till.hint'));
  await app.saveScreenshot('till-after-entry');

  const deniedApp = await context.openApp({ isCameraDenied: true });
  await signInFromOnboarding(deniedApp, 'owner@example.test');
  await deniedApp.waitForText(deniedApp.i18n.t('camera.deniedTitle'));
  await deniedApp.saveScreenshot('till-camera-denied');
}

export async function captureScreens(context: ScenarioContext): Promise<void> {
  const diner = await context.server.runCommand('createAccount', { displayName: 'Demo Diner' });
  await seedCard(context, diner, { name: 'Bar de Tapas', stampsForReward: 6 }, [2]);
  const staff = await seedCard(context, diner, { name: 'Trattoria Sole', stampsForReward: 10 }, [5, 5, 4, 2]);
  await context.server.runCommand('advanceTime', DUPLICATE_STAMP_WINDOW_MS);
  await captureGuestScreen(context);
  await captureDinerScreens(context, diner);
  await captureTillScreens(context, staff, diner);
}
