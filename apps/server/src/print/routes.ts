import { buildMenuUrl, menuQuerySchema, printDocumentSchema } from '@menu/contract';
import { resolveLanguage, type LanguageCode } from '@menu/food';
import { z } from 'zod';
import { getRestaurantId } from '../accounts/access-control';
import { mapInTimeSlices } from '../analysis/map-in-time-slices';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { convertDraftToContent } from '../menu-editor/convert-menu';
import { findCurrentPublication } from '../menu-editor/publications';
import { listSourceLanguages } from '../menu-editor/source-languages';
import { createDishAnalyser } from '../menus/analyse-published-dish';
import { OWNER_ACCESS } from '../restaurants/owner-transaction';
import { getRestaurant, type Restaurant } from '../restaurants/queries';
import { renderAllergenMatrix } from './render-allergen-matrix';
import { renderTableCards } from './render-table-cards';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const printQuerySchema = menuQuerySchema.extend({
  /** The device's offset from UTC, so that the document carries the local date. */
  utcOffsetMinutes: z.coerce.number().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES).default(0),
});

function getMenuLanguage(restaurant: Restaurant): LanguageCode {
  return resolveLanguage(restaurant.menuLanguage) ?? 'en';
}

export function registerPrintRoutes(
  app: AppInstance,
  { database, settings, models, clock }: ServerContext,
): void {
  const options = {
    config: OWNER_ACCESS,
    schema: { querystring: printQuerySchema, response: { 200: printDocumentSchema } },
  };

  app.get('/owner/print/table-cards', options, async (request) => {
    const restaurant = await getRestaurant(database, getRestaurantId(request));
    const html = renderTableCards({
      restaurantName: restaurant.name,
      language: request.query.language ?? getMenuLanguage(restaurant),
      menuCode: restaurant.menuCode,
      menuUrl: buildMenuUrl(settings.PUBLIC_URL, restaurant.menuCode),
    });
    return { html };
  });

  app.get('/owner/print/allergen-matrix', options, async (request) => {
    const restaurant = await getRestaurant(database, getRestaurantId(request));
    const publication = await findCurrentPublication(database, restaurant.id);
    if (!publication)
      throw new ApiError(409, 'menu_not_published', 'The allergen matrix requires a published menu');

    const content = convertDraftToContent(publication.menu, restaurant.currency);
    const analyseDish = createDishAnalyser(
      models,
      content,
      listSourceLanguages(models, publication.menu, restaurant),
    );
    const localTime = new Date(clock.getCurrentTime().getTime() + request.query.utcOffsetMinutes * 60_000);
    const html = renderAllergenMatrix({
      restaurantName: restaurant.name,
      language: request.query.language ?? getMenuLanguage(restaurant),
      menuVersion: publication.version,
      date: localTime.toISOString().slice(0, 10),
      dishes: await mapInTimeSlices(content.dishes, (dish) => ({ ...dish, facts: analyseDish(dish) })),
    });
    return { html };
  });
}
