// A parent of two allergic children in Japan. Every step runs offline, after a restart.
import { screen } from '@testing-library/react-native';
import {
  answerDialog,
  createAllergenItem,
  createTestDevice,
  fillField,
  navigateBack,
  pressButton,
  pressControl,
} from '../harness';
import {
  findDishRow,
  listDishNames,
  openDish,
  openMenu,
  reopenMenuOffline,
  restartOffline,
} from './menu-steps';

const profile = {
  people: [
    { id: 'primary', items: [] },
    { id: 'mia', name: 'Mia', items: [createAllergenItem('eggs'), createAllergenItem('fish')] },
    {
      id: 'leo',
      name: 'Leo',
      items: [
        { id: 'buckwheat', kind: 'food', foodId: 'buckwheat', label: 'buckwheat', severity: 'allergy' },
      ],
    },
  ],
};

const JAPANESE_SECTIONS = {
  料理: [
    ['そばがき', 800, '', 'そば粉; 水'],
    ['ゆで卵', 200, '', '卵; 塩'],
    ['ご飯', 250, '', '米; 水'],
    ['鶏肉', 600, '', '鶏肉; 自家製ソース'],
  ],
};

async function launchOffline(options = { profile }) {
  const device = await createTestDevice(options);
  await restartOffline(device);
  return device;
}

async function reopenJapaneseMenu(device) {
  await reopenMenuOffline(device, 'Kiku');
  await pressControl('checkbox', 'Original text');
}

async function openJapaneseMenu() {
  const { device } = await openMenu({ profile }, JAPANESE_SECTIONS, {
    name: 'Kiku',
    menuLanguage: 'ja',
    currency: 'JPY',
  });
  await reopenJapaneseMenu(device);
  return device;
}

async function showJapaneseCard() {
  await pressButton(/^Waiter mode/);
  await pressButton('Language: English');
  await pressControl('radio', /^Japanese/);
}

describe('people', () => {
  test('a child is added with a food beyond the 14 allergens', async () => {
    const device = await launchOffline({});
    await pressButton('Profile');
    await pressButton('Add a person');

    await fillField('Name', 'Leo');
    await fillField('Add a food', 'buckwheat');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Leo' });

    expect((await device.readStoredProfile()).people[1]).toMatchObject({
      name: 'Leo',
      items: [{ foodId: 'buckwheat' }],
    });
  });

  test("a food can be chosen from Japan's labelling list", async () => {
    await launchOffline({});
    await pressButton('Set allergies');
    await pressButton('Allergen lists of other countries');

    await pressControl('checkbox', 'Salmon roe');
    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Remove: Salmon roe' })).toBeVisible();
  });

  test('a person is removed after confirmation', async () => {
    const device = await launchOffline();
    await pressButton('Profile');
    await pressButton('Edit: Leo');

    await pressButton('Remove this person');
    await answerDialog(device, 'Remove');
    await screen.findByRole('heading', { name: 'Mia' });

    expect(screen.queryByRole('heading', { name: 'Leo' })).toBeNull();
  });
});

describe('menu', () => {
  test.each([
    ['そばがき', 'Leo'],
    ['ゆで卵', 'Mia'],
  ])('%s is shown as a problem for %s', async (dishName, expectedName) => {
    await openJapaneseMenu();

    expect(await findDishRow(dishName, `Incompatible, .*${expectedName}: Incompatible`)).toBeOnTheScreen();
  });

  test('the filter shows what suits everyone', async () => {
    await openJapaneseMenu();

    await pressControl('checkbox', /^Suits everyone/);

    expect(listDishNames()).toEqual(['ご飯']);
  });

  test('a person who is not eating is left out of the verdicts', async () => {
    await openJapaneseMenu();

    await pressControl('checkbox', 'Mia');

    expect(await findDishRow('ゆで卵', 'Compatible')).toBeOnTheScreen();
  });

  test('a person who was left out is included again the next day', async () => {
    const device = await openJapaneseMenu();
    await pressControl('checkbox', 'Mia');

    device.clockOffsetMs = 12 * 60 * 60 * 1000;
    await reopenJapaneseMenu(device);

    expect(await findDishRow('ゆで卵', 'Incompatible')).toBeOnTheScreen();
  });

  test('leaving everyone out includes everyone', async () => {
    await openJapaneseMenu();

    for (const name of ['Me', 'Mia', 'Leo']) await pressControl('checkbox', name);

    expect(await findDishRow('ゆで卵', 'Incompatible')).toBeOnTheScreen();
  });
});

describe('question for staff', () => {
  async function askAboutBuckwheat() {
    const device = await openJapaneseMenu();
    await openDish('鶏肉');
    await pressButton(/buckwheat.*sauce|sauce.*buckwheat/);
    return device;
  }

  test('the question names the food and the ingredient in Japanese', async () => {
    await askAboutBuckwheat();

    expect(screen.getByRole('heading')).toHaveTextContent(/ソース.*そば/);
  });

  test('"yes" turns the dish red, also after a restart', async () => {
    const device = await askAboutBuckwheat();

    await pressButton(/^はい/);
    await reopenJapaneseMenu(device);

    expect(await findDishRow('鶏肉', 'Incompatible, .*Leo: Incompatible')).toBeOnTheScreen();
  });

  test('"no" is shown with its date and leaves the dish yellow', async () => {
    await askAboutBuckwheat();

    await pressButton(/^いいえ/);

    expect(await screen.findByText(/^Staff said: no · \w+ \d/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Cannot tell' })).toBeVisible();
  });
});

describe('waiter card from Home', () => {
  test('the card names each child and their foods in Japanese', async () => {
    await launchOffline();

    await showJapaneseCard();

    for (const expectedText of [/Mia.*アレルギー/, /^卵/, /Leo.*アレルギー/, /^そば/]) {
      expect(screen.getByText(expectedText)).toBeVisible();
    }
  });

  test('the card names dashi as a hidden source of fish', async () => {
    await launchOffline();
    await showJapaneseCard();

    await pressControl('checkbox', 'My language');

    expect(screen.getAllByText(/^Often found in: .*dashi/)[0]).toBeVisible();
  });

  test('the chosen language persists across a restart', async () => {
    const device = await launchOffline();
    await showJapaneseCard();

    await restartOffline(device);
    await pressButton(/^Waiter mode/);

    expect(screen.getByRole('button', { name: 'Language: Japanese' })).toBeVisible();
  });

  test('the language defaults to that of the last menu', async () => {
    await openJapaneseMenu();
    await navigateBack();

    await pressButton(/^Waiter mode/);

    expect(screen.getByRole('button', { name: 'Language: Japanese' })).toBeVisible();
  });

  test("the card is read aloud with the device's Japanese voice", async () => {
    const { speech } = (await launchOffline()).services;
    speech.listVoiceLanguages.mockResolvedValue(['en-GB', 'ja-JP']);
    await showJapaneseCard();

    await pressButton('Read aloud');

    expect(speech.speakText).toHaveBeenCalledWith(expect.stringContaining('そば'), 'ja-JP');
  });
});

describe('emergency card', () => {
  async function showEmergencyCard() {
    const device = await launchOffline();
    await pressButton(/^Emergency card/);
    await pressButton(/^Choose the country/);
    await pressControl('radio', /^Japan/);
    return device;
  }

  test('choosing Japan asks for an ambulance in Japanese', async () => {
    await showEmergencyCard();

    expect(screen.getByText(/救急車を呼んでください/)).toBeVisible();
  });

  test("the call button opens the dialer with Japan's number", async () => {
    const device = await showEmergencyCard();

    await pressButton('Call 119');

    expect(device.services.system.openDialer).toHaveBeenCalledWith('119');
  });
});
