import { sendRequest } from '../../../../dev/server/send-request';
import { publishMenu } from '../../src/menus/publish-menu';
import { restaurants } from '../../src/restaurants/schema';

let restaurantCount = 0;

export function createDish(overrides = {}) {
  return {
    id: 'd_1',
    section: 'Contorni',
    name: 'Patate al forno',
    description: 'Con rosmarino e olio di oliva',
    ingredients: ['patate', 'rosmarino', 'olio di oliva'],
    price: 5,
    currency: 'EUR',
    isSoldOut: false,
    ...overrides,
  };
}

export function publishContent(server, restaurant, content) {
  return publishMenu(server.context.database, {
    restaurantId: restaurant.id,
    content,
    publishedAt: new Date(),
  });
}

export async function createUnpublishedRestaurant(server, overrides = {}) {
  const [restaurant] = await server.context.database
    .insert(restaurants)
    .values({
      name: 'Osteria',
      menuCode: `TEST${restaurantCount++}`,
      menuLanguage: 'it',
      currency: 'EUR',
      stampsForReward: 10,
      rewardText: 'Caffè',
      ...overrides,
    })
    .returning();
  return restaurant;
}

export async function createRestaurant(server, content = {}, overrides = {}) {
  const restaurant = await createUnpublishedRestaurant(server, overrides);
  await publishContent(server, restaurant, { dishes: [createDish()], ...content });
  return restaurant;
}

export function requestMenu(server, { menuCode }, { language = undefined, headers = {} } = {}) {
  const query = language ? `?language=${language}` : '';
  return sendRequest(server, 'GET', `/menus/by-code/${menuCode}${query}`, { headers });
}
