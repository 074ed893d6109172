import { eq } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startTestReplica } from '../../../../dev/server/test-server';
import { publishMenu } from '../../src/menus/publish-menu';
import { restaurants } from '../../src/restaurants/schema';
import { registerSuiteServer } from '../suite-server';
import { createDish, createRestaurant, publishContent, requestMenu } from './menu-requests';

const server = registerSuiteServer();

/** Starts a replica whose calls to the real analyser are recorded. */
async function startReplica({ version = server.context.models.version, environment = {} } = {}) {
  const analyseDish = vi.fn(server.context.models.analyseDish);
  const models = { ...server.context.models, version, analyseDish };
  const replica = await startTestReplica(server.databaseUrl, { environment, overrides: { models } });
  onTestFinished(() => replica.close());
  return { ...replica, analyseDish };
}

function revalidateMenu(target, restaurant, previousResponse) {
  return requestMenu(target, restaurant, {
    headers: { 'if-none-match': previousResponse.headers.get('etag') },
  });
}

function updateRestaurant({ id }, values) {
  return server.context.database.update(restaurants).set(values).where(eq(restaurants.id, id));
}

test('a cache must revalidate the response', async () => {
  const { headers } = await requestMenu(server, await createRestaurant(server));
  expect(headers.get('cache-control')).toBe('public, no-cache');
});

test('an unchanged menu answers 304', async () => {
  const restaurant = await createRestaurant(server);
  const response = await revalidateMenu(server, restaurant, await requestMenu(server, restaurant));
  expect(response).toMatchObject({ status: 304, body: '' });
});

test('the ETag of one language does not validate another', async () => {
  const restaurant = await createRestaurant(server);
  const englishResponse = await requestMenu(server, restaurant, { language: 'en' });
  expect((await revalidateMenu(server, restaurant, englishResponse)).status).toBe(200);
});

test.each([
  ['gzip, br', 'gzip'],
  ['identity', null],
  ['gzip;q=0', null],
])('Accept-Encoding %s gives Content-Encoding %s', async (acceptEncoding, expectedEncoding) => {
  const { headers, body } = await requestMenu(server, await createRestaurant(server), {
    headers: { 'accept-encoding': acceptEncoding },
  });
  expect([headers.get('content-encoding'), body.version]).toEqual([expectedEncoding, 1]);
});

test('another replica serves each publication in its next response, under concurrent requests', async () => {
  const replica = await startReplica();
  const restaurant = await createRestaurant(server);
  for (let price = 1; price <= 20; price++) {
    const concurrentRequests = Array.from({ length: 5 }, () => requestMenu(replica, restaurant));
    const { version } = await publishContent(server, restaurant, { dishes: [createDish({ price })] });
    expect((await requestMenu(replica, restaurant)).body).toMatchObject({ version, dishes: [{ price }] });
    await Promise.all(concurrentRequests);
  }
});

test('a publication is not served before its transaction commits', async () => {
  const restaurant = await createRestaurant(server);
  await server.context.database.transaction(async (transaction) => {
    await publishMenu(transaction, {
      restaurantId: restaurant.id,
      content: { dishes: [] },
      publishedAt: new Date(),
    });
    expect((await requestMenu(server, restaurant)).body.version).toBe(1);
  });
});

test('a change to the restaurant is served without a publication', async () => {
  const restaurant = await createRestaurant(server);
  const previousResponse = await requestMenu(server, restaurant);
  await updateRestaurant(restaurant, { name: 'Locanda' });
  expect((await revalidateMenu(server, restaurant, previousResponse)).body.restaurant.name).toBe('Locanda');
});

test('a cached menu is not served after a suspension', async () => {
  const restaurant = await createRestaurant(server);
  const previousResponse = await requestMenu(server, restaurant);
  await updateRestaurant(restaurant, { suspendedAt: new Date() });
  expect((await revalidateMenu(server, restaurant, previousResponse)).status).toBe(404);
});

test('a new analyser version analyses a stored menu again', async () => {
  const restaurant = await createRestaurant(server);
  await requestMenu(server, restaurant);
  const replica = await startReplica({ version: 'next' });
  await requestMenu(replica, restaurant);
  expect(replica.analyseDish).toHaveBeenCalledTimes(1);
});

test('a new analyser version changes the ETag', async () => {
  const restaurant = await createRestaurant(server);
  const previousResponse = await requestMenu(server, restaurant);
  const response = await revalidateMenu(
    await startReplica({ version: 'next' }),
    restaurant,
    previousResponse,
  );
  expect(response).toMatchObject({ status: 200, body: { analyserVersion: 'next' } });
});

test('concurrent first requests analyse each dish once', async () => {
  const replica = await startReplica();
  const restaurant = await createRestaurant(server);
  await Promise.all(Array.from({ length: 20 }, () => requestMenu(replica, restaurant)));
  expect(replica.analyseDish).toHaveBeenCalledTimes(1);
});

test('a replica reuses the response that another replica built', async () => {
  const restaurant = await createRestaurant(server);
  await requestMenu(server, restaurant);
  const replica = await startReplica();
  await requestMenu(replica, restaurant);
  expect(replica.analyseDish).not.toHaveBeenCalled();
});

test('a failed analysis is not cached', async () => {
  const replica = await startReplica();
  const restaurant = await createRestaurant(server);
  replica.analyseDish.mockImplementationOnce(() => {
    throw new Error('Analysis failed');
  });
  const statuses = [
    (await requestMenu(replica, restaurant)).status,
    (await requestMenu(replica, restaurant)).status,
  ];
  expect(statuses).toEqual([500, 200]);
});

test('a response larger than the cache is served', async () => {
  const replica = await startReplica({ environment: { MENU_CACHE_MEGABYTES: '1' } });
  const dishes = Array.from({ length: 3000 }, (_, index) => createDish({ id: `d_${index}` }));
  const { body } = await requestMenu(replica, await createRestaurant(server, { dishes }), {
    headers: { 'accept-encoding': 'identity' },
  });
  expect(body.dishes).toHaveLength(3000);
});
