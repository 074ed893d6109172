import { expect, test } from 'vitest';
import { continueAsGuest } from './harness/guest-steps';
import { openPreviewPage } from './harness/preview-page';
import { runWithPreview } from './harness/run-with-preview';

test('the camera decodes a real QR image and opens its menu', { timeout: 600_000 }, () =>
  runWithPreview({ cameraMenuCode: 'SOLE' }, async (preview) => {
    const app = await openPreviewPage(preview, { language: 'en', theme: 'light', width: 390 });
    await continueAsGuest(app, ['peanuts']);

    await app.pressButton('Scan menu');
    await app.waitForText('Menu language: Italian');

    expect(await app.page.getByRole('heading').allTextContents()).toContain('Trattoria Sole');
  }),
);
