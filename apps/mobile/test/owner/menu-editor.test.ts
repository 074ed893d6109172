import { screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { answerDialog, fillField, getHeaderTitle, navigateBack, pressButton, pressControl } from '../harness';
import {
  createOwnerWithPublishedMenu,
  editChickenOnServer,
  getPublishedMenu,
  getServerDraft,
  openMenuEditor,
  openRestaurant,
  toggleAllergen,
} from './owner-steps';

const CONFIRMATION = /^I have checked all 14 allergens/;

let owner;
beforeEach(async () => {
  owner = await createOwnerWithPublishedMenu();
});

const openChicken = () => openMenuEditor(owner, /^Grilled chicken/);
const expectDraft = (expected) =>
  waitFor(async () => expect(await getServerDraft(owner)).toMatchObject(expected));
const expectChicken = (expected) => expectDraft({ dishes: [expected, {}, {}] });
const expectDishNames = (...names) => expectDraft({ dishes: names.map((name) => ({ name })) });

describe('the dish form', () => {
  it('shows the allergens of the ingredients as they are typed', async () => {
    await openChicken();
    await fillField('Ingredients', 'chicken, butter');
    expect(screen.getByLabelText('Allergens found: Milk')).toBeOnTheScreen();
  });

  it('applies the answer to a question as a component', async () => {
    await openMenuEditor(owner, /^Steamed rice/, 'What is in “house sauce”?');
    await fillField('Made from', 'sesame, water');
    await pressButton('Save');
    expect(await screen.findByRole('button', { name: 'house sauce, sesame, water' })).toBeOnTheScreen();
  });

  it('adds a dish to a section', async () => {
    await openMenuEditor(owner, 'Add dish: Mains');
    await fillField('Name', 'Cod');
    await fillField('Price (EUR)', '14,5');
    await pressButton('Save to draft');
    await expectDraft({ dishes: [{}, {}, { name: 'Cod', section: 'Mains', price: 14.5 }, {}] });
  });

  it('adds a dish once when the first response is lost', async () => {
    const { network } = await openMenuEditor(owner, 'Add dish: Desserts');
    await fillField('Name', 'Trifle');
    network.interceptRequests((_, forwardRequest) =>
      forwardRequest().then(() => Promise.reject(new Error('Connection reset'))),
    );
    await pressButton('Save to draft');
    await screen.findByText(/^No answer from the server/);
    network.interceptRequests(undefined);
    await fillField('Price (EUR)', '7');
    await pressButton('Save to draft');
    await expectDraft({ dishes: [{}, {}, {}, { name: 'Trifle', price: 7 }] });
  });

  it('rejects a price with a thousands separator', async () => {
    await openChicken();
    await fillField('Price (EUR)', '1,200');
    await pressButton('Save to draft');
    expect(await screen.findByText(/^Enter a price/)).toBeOnTheScreen();
  });

  it('saves a confirmed declaration', async () => {
    await openChicken();
    await toggleAllergen('Contains', 'Mustard');
    await toggleAllergen('May contain', 'Celery');
    await pressControl('checkbox', CONFIRMATION);
    await pressButton('Save to draft');
    await expectChicken({ contains: ['mustard'], mayContain: ['celery'], isConfirmed: true });
  });

  it('clears the confirmation when the ingredients are edited', async () => {
    await editChickenOnServer(owner, { isConfirmed: true });
    await openChicken();
    await screen.findByRole('checkbox', { name: CONFIRMATION, checked: true });
    await fillField('Ingredients', 'chicken, stock');
    expect(screen.getByRole('checkbox', { name: CONFIRMATION })).not.toBeChecked();
  });

  it('points out a declaration that contradicts the ingredients', async () => {
    await openMenuEditor(owner, /^Baked apple/);
    await pressControl('checkbox', CONFIRMATION);
    expect(screen.getByRole('alert')).toHaveTextContent(/^MilkIn the recipe, but not ticked/);
  });

  it('keeps the typed text when saving fails', async () => {
    const device = await openChicken();
    await fillField('Description', 'With thyme');
    device.network.setOnline(false);
    await pressButton('Save to draft');
    await screen.findByText(/^No answer from the server/);
    expect(screen.getByDisplayValue('With thyme')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    const device = await openChicken();
    await fillField('Description', 'With thyme');
    await navigateBack();
    await answerDialog(device, 'Cancel');
    expect(screen.getByDisplayValue('With thyme')).toBeOnTheScreen();
  });

  it('deletes the dish', async () => {
    const device = await openMenuEditor(owner, /^Grilled chicken/, 'Delete dish');
    await answerDialog(device, 'Delete');
    await expectDishNames('Steamed rice', 'Baked apple');
  });
});

describe('deleting a dish that someone else has changed since the form opened', () => {
  async function deleteChangedDish() {
    const device = await openChicken();
    await editChickenOnServer(owner, { price: 14 });
    await pressButton('Delete dish');
    await answerDialog(device, 'Delete');
    await screen.findByText(/^Someone else has just changed the menu/);
    return device;
  }

  it('is refused with a warning', async () => {
    await deleteChangedDish();
    await expectChicken({ price: 14 });
  });

  it('succeeds after the warning', async () => {
    const device = await deleteChangedDish();
    await pressButton('Delete dish');
    await answerDialog(device, 'Delete');
    await expectDishNames('Steamed rice', 'Baked apple');
  });
});

describe('two people editing one dish', () => {
  it('shows both of their changes', async () => {
    await openChicken();
    await fillField('Ingredients', 'chicken, butter');
    await editChickenOnServer(owner, { price: 14 });
    await pressButton('Save to draft');
    expect(await screen.findByRole('button', { name: 'Grilled chicken, €14.00 · Milk' })).toBeOnTheScreen();
  });

  it.each([
    ['Keep mine', 15],
    ['Use theirs', 14],
  ])('resolves a conflict with "%s" and keeps the other typed text', async (choice, price) => {
    await openChicken();
    await fillField('Price (EUR)', '15');
    await fillField('Description', 'With thyme');
    await editChickenOnServer(owner, { price: 14 });
    await pressButton('Save to draft');
    await screen.findByText('Price: 14');
    await pressButton(choice);
    await pressButton('Save to draft');
    await expectChicken({ price, description: 'With thyme' });
  });
});

describe('the menu list', () => {
  async function markAppleSoldOut() {
    await fillField('Search dishes and ingredients', 'BUTTER');
    await pressControl('switch', /^Available/);
  }

  it('publishes sold out at once', async () => {
    await openMenuEditor(owner);
    await markAppleSoldOut();
    await waitFor(async () => expect((await getPublishedMenu(owner)).dishes[2].isSoldOut).toBe(true));
  });

  it('reverts sold out when the request fails', async () => {
    const device = await openMenuEditor(owner);
    device.network.setOnline(false);
    await markAppleSoldOut();
    await screen.findByText(/^No answer from the server/);
    await waitFor(() => expect(screen.getByRole('switch', { name: /^Available/ })).toBeChecked());
  });

  it('reorders dishes and sections', async () => {
    await openMenuEditor(owner);
    await pressControl('checkbox', 'Reorder');
    await pressButton('Move down: Grilled chicken');
    await pressButton('Move up: Desserts');
    await expectDishNames('Baked apple', 'Steamed rice', 'Grilled chicken');
  });

  it('renames a section', async () => {
    await openMenuEditor(owner, 'Edit: Desserts');
    await fillField('Name', 'Puddings');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Puddings' })).toBeOnTheScreen();
  });

  it('raises the count of dishes that can be green after the first fix', async () => {
    await openMenuEditor(owner, /can be green: 2\/3/, /^What is in “house sauce”/);
    await fillField('Made from', 'tomato');
    await pressButton('Save');
    expect(await screen.findByText('3/3')).toBeOnTheScreen();
  });
});

it('saves a shared fryer', async () => {
  await openRestaurant(owner, /^Kitchen/);
  await toggleAllergen(/^Shared fryer/, 'Fish');
  await expectDraft({ kitchenRisks: { shared_fryer: ['fish'] } });
});

describe('translations', () => {
  async function correctDescription(text) {
    await openRestaurant(owner, 'Preview and translations', /^Language/);
    await pressControl('radio', /^Italian/);
    await pressButton(/^Pollo/);
    await pressButton(/With lemon$/);
    await fillField('Italian', text);
    await pressButton('Save');
  }

  it('shows a correction in the preview', async () => {
    await correctDescription('Al limone');
    expect(await screen.findByRole('button', { name: 'Al limone, With lemon, Corrected' })).toBeOnTheScreen();
  });

  it('names the allergen of a refused correction', async () => {
    await correctDescription('Con burro');
    expect(await screen.findByText(/^This differs from the original on: Milk/)).toBeOnTheScreen();
  });
});

describe('on a tablet', () => {
  const phoneWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1024, height: 768 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  it('opens the dish beside the list', async () => {
    await openChicken();
    await screen.findByDisplayValue('Grilled chicken');
    expect(getHeaderTitle()).toBe('Menu');
  });

  it('asks before another dish replaces typed text', async () => {
    const device = await openChicken();
    await fillField('Description', 'With thyme');
    await pressButton(/^Baked apple/);
    await answerDialog(device, 'Cancel');
    expect(screen.getByDisplayValue('With thyme')).toBeOnTheScreen();
  });
});
