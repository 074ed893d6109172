import { menuResponseSchema } from '@menu/contract';
import { summariseAllergens } from '@menu/food';
import { expect, test } from 'vitest';
import { TAPAS } from '../../../../dev/demo/restaurants/tapas';
import { UNKNOWN_CODE_RATE_LIMIT } from '../../src/menus/menu-lookup';
import { registerSuiteServer } from '../suite-server';
import { createDish, createRestaurant, createUnpublishedRestaurant, requestMenu } from './menu-requests';
import { exhaustRateLimits } from '../exhaust-rate-limits';

const server = registerSuiteServer();

async function getAllergenSummary(content) {
  const { body } = await requestMenu(server, await createRestaurant(server, content));
  return summariseAllergens(body.dishes[0].facts);
}

test('a menu has the restaurant and its dishes', async () => {
  const restaurant = await createRestaurant(server);
  const { body } = await requestMenu(server, restaurant);
  expect(body).toMatchObject({
    restaurantId: restaurant.id,
    version: 1,
    restaurant: { name: 'Osteria', menuLanguage: 'it', stampsForReward: 10, rewardText: 'Caffè' },
    dishes: [createDish()],
  });
});

test('a translated menu has exactly the fields of the contract', async () => {
  const { body } = await requestMenu(server, await createRestaurant(server), { language: 'en' });
  expect(menuResponseSchema.parse(body)).toEqual(body);
});

test('ingredients are translated into the requested language', async () => {
  const { body } = await requestMenu(server, await createRestaurant(server), { language: 'en' });
  expect(body.dishes[0].translation.ingredients[1].text).toMatch(/rosemary/i);
});

test('a menu in the requested language has no translations', async () => {
  const { body } = await requestMenu(server, await createRestaurant(server), { language: 'it' });
  expect([body.translationLanguage, body.dishes[0].translation]).toEqual([null, undefined]);
});

test('a correction replaces the translation of its text', async () => {
  const corrections = [{ language: 'en', sourceText: 'Patate al forno', text: 'Oven potatoes' }];
  const { body } = await requestMenu(server, await createRestaurant(server, { corrections }), {
    language: 'en',
  });
  expect(body.dishes[0].translation.name.text).toBe('Oven potatoes');
});

test('the detected language takes precedence over the declared one', async () => {
  const { body } = await requestMenu(
    server,
    await createRestaurant(server, TAPAS.content, { menuLanguage: 'en' }),
  );
  expect(body.sourceLanguage).toBe('es');
});

test('a menu without dishes has the declared language', async () => {
  const { body } = await requestMenu(server, await createRestaurant(server, { dishes: [] }));
  expect(body.sourceLanguage).toBe('it');
});

test('facts are the same in every requested language', async () => {
  const restaurant = await createRestaurant(server);
  const english = await requestMenu(server, restaurant, { language: 'en' });
  const japanese = await requestMenu(server, restaurant, { language: 'ja' });
  expect(japanese.body.dishes[0].facts).toEqual(english.body.dishes[0].facts);
});

test('facts include the declaration', async () => {
  const declaration = { contains: ['sesame'], mayContain: [], isComplete: false };
  expect((await getAllergenSummary({ dishes: [createDish({ declaration })] })).contains).toEqual(['sesame']);
});

test('facts include the ingredients of a component', async () => {
  const dishes = [createDish({ ingredients: ['salsa della casa'] })];
  const components = [{ name: 'salsa della casa', ingredients: ['arachidi'] }];
  expect((await getAllergenSummary({ dishes, components })).contains).toEqual(['peanuts']);
});

test('facts include kitchen risks', async () => {
  const kitchenRisks = [{ kind: 'shared_kitchen', allergenCodes: ['lupin'] }];
  expect((await getAllergenSummary({ kitchenRisks })).possible).toContain('lupin');
});

test('the code is case-insensitive', async () => {
  const { menuCode } = await createRestaurant(server);
  expect((await requestMenu(server, { menuCode: menuCode.toLowerCase() })).status).toBe(200);
});

test.each([
  ['an unknown code', () => ({ menuCode: 'UNKNOWN' })],
  ['a malformed code', () => ({ menuCode: "'--" })],
  ['an unpublished menu', () => createUnpublishedRestaurant(server)],
  ['a suspended restaurant', () => createRestaurant(server, {}, { suspendedAt: new Date() })],
])('%s answers 404', async (_title, arrangeRestaurant) => {
  const response = await requestMenu(server, await arrangeRestaurant());
  expect(response).toMatchObject({ status: 404, body: { code: 'menu_not_found' } });
});

test('an unsupported language answers 400', async () => {
  const response = await requestMenu(server, await createRestaurant(server), { language: 'xx' });
  expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('language') } });
});

test('unknown codes past their rate limit answer 429', async () => {
  await requestMenu(server, { menuCode: 'UNKNOWN' });
  await exhaustRateLimits(server, UNKNOWN_CODE_RATE_LIMIT);
  expect((await requestMenu(server, { menuCode: 'UNKNOWN' })).status).toBe(429);
});

test('a menu opens on a network that is past the rate limit for unknown codes', async () => {
  await requestMenu(server, { menuCode: 'UNKNOWN' });
  await exhaustRateLimits(server, UNKNOWN_CODE_RATE_LIMIT);
  expect((await requestMenu(server, await createRestaurant(server))).status).toBe(200);
});
