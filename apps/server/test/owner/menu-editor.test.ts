import { createDraftDish } from '@menu/contract';
import { computeVerdict } from '@menu/food';
import { beforeEach, describe, expect, it } from 'vitest';
import { registerSuiteServer } from '../suite-server';
import { createOwnerClient, listPublishedStatuses } from './owner-requests';

const CHICKEN = createDraftDish({
  id: 'chicken',
  name: 'Grilled chicken',
  ingredients: ['chicken', 'salt'],
  price: 12,
});

const server = registerSuiteServer();
let owner;

beforeEach(async () => {
  owner = await createOwnerClient(server);
  await owner.saveDish(CHICKEN);
  await owner.publishDraft();
});

const editChicken = (fields) =>
  owner.sendEdit({ type: 'save_dish', base: CHICKEN, dish: { ...CHICKEN, ...fields }, components: [] });
const getPublicMenu = async (query?) => (await owner.getPublicMenu(query)).body;

describe('publishing', () => {
  it('keeps a draft edit from diners', async () => {
    await editChicken({ price: 13 });
    expect(await getPublicMenu()).toMatchObject({ version: 1, dishes: [{ price: 12 }] });
  });

  it('serves the draft under the next version', async () => {
    await editChicken({ price: 13 });
    await owner.publishDraft();
    expect(await getPublicMenu()).toMatchObject({ version: 2, dishes: [{ price: 13 }] });
  });

  it('logs who changed what', async () => {
    await editChicken({ contains: ['milk'] });
    await owner.publishDraft();
    expect((await owner.getJson('/owner/menu/publications')).publications[0]).toMatchObject({
      version: 2,
      publisherName: 'Robin',
      changes: [{ name: 'Grilled chicken', fields: [{ field: 'contains', before: [], after: ['milk'] }] }],
    });
  });

  it('publishes nothing when the log entry cannot be written', async () => {
    const conflictingEntry =
      "INSERT INTO menu_publications (restaurant_id, version, published_at, changes) VALUES ($1, 2, now(), '[]')";
    await server.context.database.$client.query(conflictingEntry, [owner.restaurant.id]);
    await editChicken({ price: 13 });
    await owner.publishDraft();
    expect((await getPublicMenu()).version).toBe(1);
  });

  it('creates one version for repeated requests', async () => {
    await editChicken({ price: 13 });
    const responses = await Promise.all([owner.publishDraft(), owner.publishDraft()]);
    expect(responses.map(({ body }) => body.version)).toEqual([2, 2]);
  });

  it.each(['publish', 'discard'])('refuses to %s an edit made after the review', async (action) => {
    const { revision } = await owner.getJson('/owner/menu/review');
    await editChicken({ price: 13 });
    expect((await owner.sendRequest('POST', `/owner/menu/${action}`, { revision })).body.code).toBe(
      'draft_changed',
    );
  });

  it('resets a discarded draft to the published menu', async () => {
    const { body } = await editChicken({ price: 13 });
    await owner.sendRequest('POST', '/owner/menu/discard', body);
    expect((await owner.getJson('/owner/menu')).menu.dishes).toEqual([CHICKEN]);
  });

  it("publishes sold out at once, without the draft's other changes", async () => {
    await editChicken({ price: 13 });
    await owner.sendEdit({ type: 'set_sold_out', dishId: 'chicken', isSoldOut: true });
    expect((await getPublicMenu()).dishes).toMatchObject([{ isSoldOut: true, price: 12 }]);
  });

  it('applies a new currency to the published menu', async () => {
    await owner.sendRequest('PATCH', '/owner/restaurant', { currency: 'EUR' });
    expect((await getPublicMenu()).dishes[0].currency).toBe('EUR');
  });
});

describe('concurrent edits', () => {
  it('keeps all of 20 parallel additions to one dish', async () => {
    const additions = Array.from({ length: 20 }, (_, index) => `spice ${index}`);
    await Promise.all(
      additions.map((addition) => editChicken({ ingredients: [...CHICKEN.ingredients, addition] })),
    );
    expect((await owner.getJson('/owner/menu')).menu.dishes[0].ingredients).toEqual(
      expect.arrayContaining(additions),
    );
  });

  it('answers a conflicting edit with edit_conflict', async () => {
    await editChicken({ price: 13 });
    expect(await editChicken({ price: 14 })).toMatchObject({ status: 409, body: { code: 'edit_conflict' } });
  });

  it('does not reach a dish with the same id in another restaurant', async () => {
    const otherOwner = await createOwnerClient(server);
    await otherOwner.sendEdit({ type: 'set_sold_out', dishId: 'chicken', isSoldOut: true });
    await otherOwner.sendEdit({ type: 'delete_dishes', bases: [CHICKEN] });
    expect((await owner.getJson('/owner/menu')).menu.dishes).toEqual([CHICKEN]);
  });
});

describe('verdicts', () => {
  it('follow a component in every dish that uses it', async () => {
    await editChicken({ ingredients: ['chicken', 'house sauce'] });
    await owner.saveDish({ id: 'rice', name: 'Rice', ingredients: ['rice', 'house sauce'] });
    await owner.sendEdit({
      type: 'save_component',
      base: null,
      component: { name: 'house sauce', ingredients: ['peanuts'] },
    });
    await owner.publishDraft();
    expect(await listPublishedStatuses(owner, 'peanuts')).toEqual(['red', 'red']);
  });

  it('stay red when a confirmed declaration omits an ingredient', async () => {
    await editChicken({ ingredients: ['chicken', 'butter'], isConfirmed: true });
    await owner.publishDraft();
    expect(await listPublishedStatuses(owner, 'milk')).toEqual(['red']);
  });

  it('apply a shared fryer to fried dishes only', async () => {
    await owner.saveDish({ id: 'potatoes', name: 'Deep-fried potatoes', ingredients: ['potatoes'] });
    await owner.sendEdit({
      type: 'set_kitchen_risk',
      kind: 'shared_fryer',
      allergenCode: 'lupin',
      isPresent: true,
    });
    await owner.publishDraft();
    expect(await listPublishedStatuses(owner, 'lupin')).toEqual(['green', 'yellow']);
  });
});

describe('readiness', () => {
  beforeEach(async () => {
    await owner.saveDish({ id: 'special', name: 'Special' });
    await owner.saveDish({ id: 'rice', name: 'Rice', ingredients: ['rice', 'house sauce'] });
    await owner.saveDish({ id: 'beef', name: 'Beef', ingredients: ['beef', 'House sauce'] });
    await owner.saveDish({ id: 'peas', name: 'Peas', ingredients: ['peas', 'butter'], isConfirmed: true });
  });

  it('counts the dishes that can be green', async () => {
    expect((await owner.getJson('/owner/menu/review')).readiness).toMatchObject({
      dishCount: 5,
      greenEligibleCount: 2,
    });
  });

  it('lists contradictions first, then the questions that block the most dishes', async () => {
    expect((await owner.getJson('/owner/menu/review')).readiness.fixes).toEqual([
      { code: 'contradiction', dishIds: ['peas'] },
      { code: 'composite_food', quote: 'house sauce', dishIds: ['rice', 'beef'] },
      { code: 'no_ingredients', dishIds: ['special'] },
    ]);
  });
});

describe('translation corrections', () => {
  async function correctDescription(sourceText, text) {
    await editChicken({ description: sourceText });
    return owner.sendEdit({ type: 'set_correction', language: 'it', sourceText, baseText: null, text });
  }

  it('appear in the preview of the draft', async () => {
    await correctDescription('With lemon', 'Al limone di Amalfi');
    expect(
      (await owner.getJson('/owner/menu/preview?language=it')).dishes[0].translation.description.text,
    ).toBe('Al limone di Amalfi');
  });

  it('reach diners once published', async () => {
    await correctDescription('With lemon', 'Al limone di Amalfi');
    await owner.publishDraft();
    expect((await getPublicMenu('?language=it')).dishes[0].translation.description.text).toBe(
      'Al limone di Amalfi',
    );
  });

  it.each([
    ['adds an allergen', 'With lemon', 'Con limone e burro', { added: ['milk'], dropped: [] }],
    ['drops an allergen', 'With lemon and almonds', 'Con limone', { added: [], dropped: ['tree_nuts'] }],
    [
      'adds a "may contain"',
      'With lemon',
      'Con limone. Può contenere sesamo',
      { added: ['sesame'], dropped: [] },
    ],
    [
      'drops a "may contain"',
      'With lemon. May contain sesame',
      'Con limone',
      { added: [], dropped: ['sesame'] },
    ],
    [
      'lowers an allergen to "may contain"',
      'With sesame',
      'Può contenere sesamo',
      { added: [], dropped: ['sesame'] },
    ],
  ])('are refused when one %s', async (_, sourceText, text, details) => {
    expect((await correctDescription(sourceText, text)).body).toMatchObject({
      code: 'correction_changes_allergens',
      details,
    });
  });

  it('count another food that they name towards the verdict in every language', async () => {
    await correctDescription('With lemon', 'Con limone e aglio');
    await owner.publishDraft();
    const { facts } = (await getPublicMenu('?language=ja')).dishes[0];
    const garlicAllergy = {
      id: 'garlic',
      kind: 'food',
      foodId: 'garlic',
      label: 'garlic',
      severity: 'allergy',
    };
    expect(computeVerdict(facts, [garlicAllergy]).status).toBe('red');
  });
});

it('refuses a merge of two valid edits that exceeds the ingredient limit', async () => {
  const saveIngredients = (prefix) =>
    owner.sendEdit({
      type: 'save_component',
      base: null,
      component: {
        name: 'stock',
        ingredients: Array.from({ length: 150 }, (_, index) => `${prefix} ${index}`),
      },
    });
  await saveIngredients('herb');
  expect(await saveIngredients('spice')).toMatchObject({
    status: 413,
    body: { code: 'draft_limit_exceeded' },
  });
});
