import { screen } from '@testing-library/react-native';
import { createI18n } from '../../src/i18n/create-i18n';
import {
  answerDialog,
  createAllergenItem,
  fillField,
  getHeaderTitle,
  launchApp,
  navigateBack,
  pressButton,
  pressControl,
  renderApp,
} from '../harness';

async function openEditor(items = []) {
  const device = await renderApp({ items });
  await pressButton('Profile');
  await pressButton('Edit: Me');
  return device;
}

async function saveAndReadItems(device) {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit: Me' });
  return (await device.readStoredProfile()).people[0].items;
}

describe('profile editor', () => {
  test('a selected allergen is stored as an allergy', async () => {
    const device = await openEditor();

    await pressControl('checkbox', 'Sesame');

    expect(await saveAndReadItems(device)).toMatchObject([
      { kind: 'allergen', allergenCode: 'sesame', severity: 'allergy' },
    ]);
  });

  test('a severity can be changed', async () => {
    const device = await openEditor([createAllergenItem('milk')]);

    await pressControl('radio', 'Intolerance');

    expect(await saveAndReadItems(device)).toMatchObject([{ allergenCode: 'milk', severity: 'intolerance' }]);
  });

  test('the mildest severity warns that dishes will not be red', async () => {
    await openEditor([createAllergenItem('milk')]);

    await pressControl('radio', 'Prefer to avoid');

    expect(screen.getByText('Dishes that contain it turn yellow, not red.')).toBeVisible();
  });

  test('a deselected allergen is deleted', async () => {
    const device = await openEditor([createAllergenItem('milk')]);

    await pressControl('checkbox', 'Milk');

    expect(await saveAndReadItems(device)).toEqual([]);
  });

  test('typing suggests foods of the lexicon', async () => {
    const device = await openEditor();

    await fillField('Add a food', 'buckw');
    await pressButton('Buckwheat');

    expect(await saveAndReadItems(device)).toMatchObject([{ kind: 'food', foodId: 'buckwheat' }]);
  });

  test('text left in the food field is added on saving', async () => {
    const device = await openEditor();

    await fillField('Add a food', 'kiwi');

    expect(await saveAndReadItems(device)).toMatchObject([{ foodId: 'kiwi' }]);
  });

  test.each(['cashews, soya', 'cashews and soya', 'cashews/soya'])(
    'the typed list "%s" becomes one item for each food',
    async (text) => {
      const device = await openEditor();

      await fillField('Add a food', text);

      expect(await saveAndReadItems(device)).toMatchObject([{ foodId: 'cashew' }, { allergenCode: 'soy' }]);
    },
  );

  test('a food inside a longer phrase is added beside that phrase', async () => {
    const device = await openEditor();

    await fillField('Add a food', 'raw apple');

    expect(await saveAndReadItems(device)).toMatchObject([
      { foodId: 'apple' },
      { kind: 'custom', label: 'raw apple' },
    ]);
  });

  test('the suggestion そば adds buckwheat, not only the noodles', async () => {
    const translate = createI18n('ja').getFixedT(null, 'profile');
    const device = await renderApp({ language: 'ja' });
    await pressButton(translate('setAllergies'));
    await fillField(translate('editor.addFood'), 'そば');

    await pressButton('そば');
    await pressButton(translate('common:actions.save'));

    await screen.findByText(translate('checkedFor'));
    expect((await device.readStoredProfile()).people[0].items).toContainEqual(
      expect.objectContaining({ foodId: 'buckwheat' }),
    );
  });

  test('the diner is told when the lexicon lacks a word', async () => {
    await openEditor();

    await fillField('Add a food', 'zorbelli');
    await pressButton('Add');

    expect(screen.getByText(/^The app does not know this word/)).toBeVisible();
  });

  test('an item written by a newer app version is kept on saving', async () => {
    const unknownItem = {
      id: 'new',
      kind: 'additive',
      label: 'E999',
      severity: 'allergy',
      additiveCode: 999,
    };
    const device = await openEditor([unknownItem]);

    await pressControl('checkbox', 'Milk');

    expect(await saveAndReadItems(device)).toContainEqual(unknownItem);
  });

  test('leaving with unsaved changes asks first', async () => {
    const device = await openEditor();
    await pressControl('checkbox', 'Milk');

    await navigateBack();
    await answerDialog(device, 'Cancel');

    expect(screen.getByRole('checkbox', { name: 'Milk' })).toBeChecked();
  });

  test('discarding changes closes the editor', async () => {
    const device = await openEditor();
    await pressControl('checkbox', 'Milk');

    await navigateBack();
    await answerDialog(device, 'Discard');

    expect(getHeaderTitle()).toBe('Profile');
  });

  test('an added person needs a name', async () => {
    await renderApp();
    await pressButton('Profile');
    await pressButton('Add a person');

    await pressButton('Save');

    expect(await screen.findByRole('alert', { name: 'Enter a name.' })).toBeVisible();
  });
});

describe('display language', () => {
  async function chooseLanguage(endonym: string) {
    const device = await renderApp({
      items: [{ id: 'word', kind: 'custom', label: 'zorbelli', severity: 'allergy' }],
    });
    await pressButton('Profile');
    await pressButton('Language, English');
    await pressControl('radio', endonym);
    return device;
  }

  test('a left-to-right language applies without a restart', async () => {
    const device = await chooseLanguage('Deutsch');

    expect(getHeaderTitle()).toBe('Profil');
    expect(device.services.system.restartApp).not.toHaveBeenCalled();
  });

  test('a right-to-left language sets the direction and restarts the app', async () => {
    const { services } = await chooseLanguage('العربية');

    expect(services.localization.setRightToLeft).toHaveBeenLastCalledWith(true);
    expect(services.system.restartApp).toHaveBeenCalledTimes(1);
  });

  test('the language and the profile persist across that restart', async () => {
    const device = await chooseLanguage('العربية');

    await launchApp(device);

    expect(screen.getByText('zorbelli')).toHaveStyle({ writingDirection: 'rtl' });
    expect(screen.getAllByRole('heading')[0]).toHaveTextContent(/\p{Script=Arabic}/u);
  });

  test('a restart that does not change the direction is not repeated', async () => {
    const device = await chooseLanguage('עברית');
    device.services.localization.setRightToLeft.mockClear();

    await launchApp(device);

    expect(device.services.system.restartApp).toHaveBeenCalledTimes(1);
  });
});
