import {
  buildMenuUrl,
  ownedRestaurantSchema,
  restaurantSettingsSchema,
  restaurantSignUpStatusSchema,
  type OwnedRestaurant,
} from '@menu/contract';
import { eq } from 'drizzle-orm';
import { getRestaurantId, getSignedInUser } from '../accounts/access-control';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { republishSettings } from '../menu-editor/publications';
import { OWNER_ACCESS, runOwnerTransaction } from './owner-transaction';
import { createRestaurant } from './create-restaurant';
import { getRestaurant, type Restaurant } from './queries';
import { restaurants } from './schema';

export function registerRestaurantRoutes(app: AppInstance, context: ServerContext): void {
  const { database, settings } = context;
  const isSignUpOpen = settings.RESTAURANT_SIGN_UP === 'open';

  function addMenuUrl(restaurant: Restaurant): OwnedRestaurant {
    return { ...restaurant, menuUrl: buildMenuUrl(settings.PUBLIC_URL, restaurant.menuCode) };
  }

  app.get(
    '/restaurants/sign-up',
    { schema: { response: { 200: restaurantSignUpStatusSchema } } },
    (request) => ({
      isOpen: isSignUpOpen,
      isEmailConfirmed: getSignedInUser(request).isEmailConfirmed,
    }),
  );

  app.post(
    '/restaurants',
    { schema: { body: restaurantSettingsSchema, response: { 201: ownedRestaurantSchema } } },
    async (request, reply) => {
      const user = getSignedInUser(request);
      if (!isSignUpOpen) throw new ApiError(403, 'restaurant_sign_up_closed', 'RESTAURANT_SIGN_UP is closed');
      if (!user.isEmailConfirmed)
        throw new ApiError(409, 'email_not_confirmed', 'The e-mail address is not confirmed');
      return reply.status(201).send(addMenuUrl(await createRestaurant(database, user.id, request.body)));
    },
  );

  app.get(
    '/owner/restaurant',
    { config: OWNER_ACCESS, schema: { response: { 200: ownedRestaurantSchema } } },
    async (request) => addMenuUrl(await getRestaurant(database, getRestaurantId(request))),
  );

  app.patch(
    '/owner/restaurant',
    {
      config: OWNER_ACCESS,
      schema: { body: restaurantSettingsSchema.partial(), response: { 200: ownedRestaurantSchema } },
    },
    (request) =>
      runOwnerTransaction(context, request, async (scope) => {
        const restaurant = { ...scope.restaurant, ...request.body };
        if (Object.keys(request.body).length > 0) {
          await scope.transaction
            .update(restaurants)
            .set(request.body)
            .where(eq(restaurants.id, restaurant.id));
          await republishSettings({ ...scope, restaurant });
        }
        return addMenuUrl(restaurant);
      }),
  );
}
