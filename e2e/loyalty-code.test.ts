import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { sendRequest } from '../dev/server/send-request';
import { signInFromOnboarding } from './harness/account-steps';
import { saveAllergens } from './harness/guest-steps';
import { openPreviewPage } from './harness/preview-page';
import { runWithPreview } from './harness/run-with-preview';

test("the pixels of the diner's screen in dark mode decode to a valid token", { timeout: 600_000 }, () =>
  runWithPreview({}, async (preview) => {
    const { server } = preview;
    const { id: restaurantId } = await server.runCommand('createRestaurant');
    const staff = await server.runCommand('createAccount', { restaurantId });
    const app = await openPreviewPage(preview, { language: 'en', theme: 'dark', width: 320 });
    await signInFromOnboarding(app, 'diner@example.test');
    await app.pressButton('Keep on this device');
    await saveAllergens(app, []);
    await app.pressButton('Profile');
    await app.pressButton('My loyalty card');
    await app.waitForText('Show this at the till');

    const screenshot = sharp(await app.page.screenshot());
    const { data, info } = await screenshot.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
    const body = { token: decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data };

    const response = await sendRequest(server, 'POST', '/stamps/lookup', { token: staff.token, body });
    expect(response.body).toMatchObject({ displayName: 'Demo Diner' });
  }),
);
