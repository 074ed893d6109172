import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PAPER_MENU_LIMITS } from '@menu/paper-menu';
import { screen, waitFor } from '@testing-library/react-native';
import {
  answerDialog,
  createAllergenItem,
  createJsonResponse,
  fillField,
  launchApp,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
  scanQrCode,
} from '../harness';

const OCR_WAIT_OPTIONS = { timeout: 60_000 };
const PASTED_MENU = `Trattoria Luna

SECONDI
Spiedini di pollo ..... 16,00 €
con salsa di arachidi
Rombo al forno con patate ..... 24,00 €`;

jest.setTimeout(120_000);

async function openPaperMenu({ isOnline = true } = {}) {
  const device = await renderApp({ items: [createAllergenItem('peanuts')] });
  device.network.setOnline(isOnline);
  await pressButton('Paper menu');
  return device;
}

async function submitText(text: string) {
  await pressButton('Paste text');
  await fillField('Text of the menu', text);
  await pressButton('Show the menu');
}

async function selectMenuLanguage(languageName: string) {
  await pressButton(/^Menu language/);
  await pressControl('radio', new RegExp(`^${languageName}`));
}

function readPhoto(name: string) {
  const photoPath = path.join(__dirname, `../../../../dev/demo/photos/${name}.jpg`);
  return { jpeg: readFileSync(photoPath), thumbnailUri: `file://${photoPath}` };
}

async function openPhotosInLanguage(languageName: string) {
  const device = await openPaperMenu();
  await selectMenuLanguage(languageName);
  return device;
}

async function takePhoto(device, name: string) {
  device.services.paperMenu.takePhoto.mockResolvedValueOnce([readPhoto(name)]);
  await pressButton('Take a photo');
}

async function openReview() {
  await screen.findByRole('button', { name: 'Check the text', disabled: false }, OCR_WAIT_OPTIONS);
  await pressButton('Check the text');
}

/** Answers each OCR request with the next of `pages`, in place of the server. */
function stubOcrPages(device, pages) {
  const defaults = { startsParagraph: false, isLarge: false, isUnreadable: false };
  device.network.interceptRequests((request, forwardRequest) =>
    request.path.startsWith('/ocr')
      ? createJsonResponse({ lines: pages.shift().map((line) => ({ ...defaults, ...line })) })
      : forwardRequest(),
  );
}

async function listRedDishLabels() {
  const rows = await screen.findAllByRole('button', { name: /, Incompatible, / });
  return rows.map((row) => row.props.accessibilityLabel);
}

describe('pasted text', () => {
  test('is rated and translated with the network off', async () => {
    await openPaperMenu({ isOnline: false });
    await submitText(PASTED_MENU);
    expect(await listRedDishLabels()).toEqual([expect.stringMatching(/^Chicken skewers/)]);
  });

  test('gives no green to a dish without a match', async () => {
    await openPaperMenu();
    await submitText(PASTED_MENU);
    expect(await screen.findByRole('button', { name: /turbot.*, Cannot tell/i })).toBeVisible();
  });

  test('gives the waiter card in its language', async () => {
    await openPaperMenu();
    await submitText(PASTED_MENU);
    await pressButton('Waiter mode');
    expect(await screen.findByText(/^arachidi$/i)).toBeVisible();
  });

  test('opens from the recent restaurants after a restart', async () => {
    const device = await openPaperMenu({ isOnline: false });
    await submitText(PASTED_MENU);
    await listRedDishLabels();
    await launchApp(device);
    await pressButton(/^Trattoria Luna/);
    expect(await listRedDishLabels()).toHaveLength(1);
  });

  test("gains the server's warning for a misspelled allergen on reconnection", async () => {
    const device = await openPaperMenu({ isOnline: false });
    await submitText(PASTED_MENU.replace('salsa di arachidi', 'arachdi'));
    await screen.findByRole('button', { name: /^Chicken skewers, Cannot tell/ });
    device.network.setOnline(true);
    expect(
      await screen.findByRole('button', { name: /^Chicken skewers, (Needs checking|Incompatible)/ }),
    ).toBeVisible();
  });

  test('is taken from the clipboard', async () => {
    const device = await openPaperMenu();
    device.services.system.readClipboardText.mockResolvedValue(PASTED_MENU);
    await pressButton('Paste text');
    await pressButton('Paste');
    expect(await screen.findByRole('button', { name: 'Menu language, Italian' })).toBeVisible();
  });

  test.each([
    ['without a dish', '12,00 €', 'Add at least one dish.'],
    ['past the length limit', 'a'.repeat(PAPER_MENU_LIMITS.textLength + 1), /too long/],
  ])('%s is refused', async (_title, text, message) => {
    await openPaperMenu();
    await submitText(text);
    expect(await screen.findByText(message)).toBeVisible();
  });

  test('is not discarded without confirmation', async () => {
    const device = await openPaperMenu();
    await pressButton('Paste text');
    await fillField('Text of the menu', 'Lasagne');
    await navigateBack();
    await answerDialog(device, 'Cancel');
    expect(screen.getByDisplayValue('Lasagne')).toBeVisible();
  });

  test('can be read when the storage is full', async () => {
    const device = await openPaperMenu();
    device.databaseFile.isDiskFull = true;
    await submitText(PASTED_MENU);
    await pressButton('Continue');
    expect(await listRedDishLabels()).toHaveLength(1);
  });

  test('is rated again after a correction of the saved menu', async () => {
    await openPaperMenu();
    await submitText(PASTED_MENU);
    await pressButton('Edit');
    await pressButton(/^Rombo al forno/);
    await fillField('Text', 'Rombo con arachidi');
    await pressButton('Done');
    await pressButton('Show the menu');
    expect(await listRedDishLabels()).toHaveLength(2);
  });
});

describe('a photo', () => {
  test('is not offered before the menu language is known', async () => {
    await openPaperMenu();
    await screen.findByRole('button', { name: 'Menu language' });
    expect(screen.queryByRole('button', { name: /Take a photo|Choose from the gallery/ })).toBeNull();
  });

  test('corrects the language that the waiter card suggested', async () => {
    const device = await renderApp();
    await pressButton(/^Waiter mode/);
    await pressButton(/^Language/);
    await pressControl('radio', /^Spanish/);
    await navigateBack();
    await pressButton('Paper menu');
    await takePhoto(device, 'italian');
    expect(
      await screen.findByRole('button', { name: 'Menu language, Italian' }, OCR_WAIT_OPTIONS),
    ).toBeVisible();
  });

  test('of an Italian menu gets its red dish', async () => {
    const device = await openPhotosInLanguage('Italian');
    await takePhoto(device, 'italian');
    await openReview();
    await pressButton('Show the menu');
    await pressControl('checkbox', /Incompatible/);
    expect(await listRedDishLabels()).toEqual([expect.stringMatching(/^Chicken skewers/)]);
  });

  test('of a Japanese menu gets its red dish', async () => {
    const device = await openPhotosInLanguage('Japanese');
    await takePhoto(device, 'japanese');
    await openReview();
    await pressButton('Show the menu');
    await pressControl('checkbox', /Incompatible/);
    expect(await listRedDishLabels()).toEqual([expect.stringMatching(/green bean/i)]);
  });

  test('that is blurred gets a message', async () => {
    await takePhoto(await openPhotosInLanguage('Italian'), 'blurred');
    expect(await screen.findByText(/take a sharper photo/, {}, OCR_WAIT_OPTIONS)).toBeVisible();
  });

  test('can be cancelled while it is read', async () => {
    const device = await openPhotosInLanguage('Italian');
    device.network.interceptRequests(() => new Promise(() => {}));
    await takePhoto(device, 'italian');
    await pressButton('Cancel, Page 1');
    await waitFor(() => expect(screen.queryByText('Reading…')).toBeNull());
  });

  test('can be sent again when the server is busy', async () => {
    const device = await openPhotosInLanguage('Italian');
    device.network.interceptRequests(() => createJsonResponse({ code: 'ocr_unavailable' }, { status: 503 }));
    await takePhoto(device, 'italian');
    await screen.findByText(/server is busy/);
    stubOcrPages(device, [[{ text: 'Lasagne' }]]);
    await pressButton('Try again');
    expect(await screen.findByText('Ready')).toBeVisible();
  });

  test('is not offered offline', async () => {
    await openPaperMenu({ isOnline: false });
    await screen.findByText('Photos need a connection. You can paste the text instead.');
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  test('is not offered in a language without OCR', async () => {
    await openPhotosInLanguage('Russian');
    await screen.findByText(/cannot be read in this language/);
    expect(screen.queryByRole('button', { name: 'Take a photo' })).toBeNull();
  });

  test('without camera permission leads to the system settings', async () => {
    const device = await openPhotosInLanguage('Italian');
    device.services.paperMenu.requestCameraPermission.mockResolvedValue(false);
    await pressButton('Take a photo');
    await pressButton('Open settings');
    expect(device.services.system.openSettings).toHaveBeenCalled();
  });
});

test('several pictures from the gallery form one menu', async () => {
  const device = await openPhotosInLanguage('Italian');
  stubOcrPages(device, [[{ text: 'Pollo con arachidi 9,00' }], [{ text: 'Torta di arachidi 6,00' }]]);
  device.services.paperMenu.choosePhotos.mockResolvedValueOnce([readPhoto('italian'), readPhoto('italian')]);
  await pressButton('Choose from the gallery');
  await openReview();
  await pressButton('Show the menu');
  expect(await listRedDishLabels()).toHaveLength(2);
});

describe('an unreadable line', () => {
  beforeEach(async () => {
    const device = await openPhotosInLanguage('Italian');
    stubOcrPages(device, [[{ text: 'Pollo 9,00' }, { text: 'c0n xqzw', isUnreadable: true }]]);
    await takePhoto(device, 'italian');
    await openReview();
  });

  test('is marked in the review', async () => {
    expect(
      await screen.findByRole('button', { name: 'c0n xqzw, Description, Could not be read' }),
    ).toBeVisible();
  });

  test('is reported on the menu', async () => {
    await pressButton('Show the menu');
    await screen.findByRole('button', { name: 'Waiter mode' });
    expect(screen.getByText(/^Lines that could not be read: 1/)).toBeVisible();
  });

  test('counts towards the verdict once it is corrected', async () => {
    await pressButton(/^c0n xqzw/);
    await fillField('Text', 'con arachidi');
    await pressButton('Done');
    await pressButton('Show the menu');
    expect(await listRedDishLabels()).toHaveLength(1);
  });
});

test('a foreign QR code offers a paper menu', async () => {
  await renderApp();
  await pressButton('Scan menu');
  await scanQrCode('https://restaurant.example.test/menu.pdf');
  await screen.findByText('This code is not a menu of the app.');
  await pressButton('Paper menu');
  expect(await screen.findByText('No QR code? Photograph the menu.')).toBeVisible();
});
