import {
  DRAFT_LIMITS,
  draftResponseSchema,
  draftReviewSchema,
  draftRevisionSchema,
  EMPTY_DRAFT_MENU,
  listMenuChanges,
  menuEditSchema,
  menuQuerySchema,
  menuResponseSchema,
  publicationListSchema,
  publishResponseSchema,
} from '@menu/contract';
import { z } from 'zod';
import { getRestaurantId } from '../accounts/access-control';
import type { ServerContext } from '../context';
import type { AppInstance } from '../http/app-instance';
import { buildMenuResponse } from '../menus/build-menu-response';
import { OWNER_ACCESS, runOwnerTransaction } from '../restaurants/owner-transaction';
import { getRestaurant } from '../restaurants/queries';
import { assessReadiness } from './assess-readiness';
import { convertDraftToContent } from './convert-menu';
import { getDraft } from './drafts';
import { editDraft } from './edit-draft';
import { findCurrentPublication, listPublications } from './publications';
import { discardDraft, publishDraft } from './publish-draft';
import { listSourceLanguages } from './source-languages';

const publicationQuerySchema = z.object({
  beforeVersion: z.coerce.number().pipe(z.int32().positive()).optional(),
});

export function registerDraftRoutes(app: AppInstance, context: ServerContext): void {
  const { database, models, clock } = context;
  const config = OWNER_ACCESS;

  app.get('/owner/menu', { config, schema: { response: { 200: draftResponseSchema } } }, (request) =>
    getDraft(database, getRestaurantId(request)),
  );

  app.post(
    '/owner/menu/edits',
    {
      config,
      bodyLimit: DRAFT_LIMITS.menuBytes,
      schema: { body: menuEditSchema, response: { 200: draftRevisionSchema } },
    },
    (request) => runOwnerTransaction(context, request, (scope) => editDraft(scope, models, request.body)),
  );

  app.get(
    '/owner/menu/review',
    { config, schema: { response: { 200: draftReviewSchema } } },
    async (request) => {
      const restaurant = await getRestaurant(database, getRestaurantId(request));
      const { revision, menu } = await getDraft(database, restaurant.id);
      const publication = await findCurrentPublication(database, restaurant.id);
      const sourceLanguages = listSourceLanguages(models, menu, restaurant);
      return {
        revision,
        sourceLanguages,
        publishedVersion: publication?.version ?? null,
        unpublishedChanges: listMenuChanges(publication?.menu ?? EMPTY_DRAFT_MENU, menu),
        readiness: await assessReadiness(menu, sourceLanguages),
      };
    },
  );

  app.get(
    '/owner/menu/preview',
    { config, schema: { querystring: menuQuerySchema, response: { 200: menuResponseSchema } } },
    async (request) => {
      const restaurant = await getRestaurant(database, getRestaurantId(request));
      const { revision, menu } = await getDraft(database, restaurant.id);
      const content = convertDraftToContent(menu, restaurant.currency);
      const metadata = {
        menuId: 'draft',
        restaurantId: restaurant.id,
        version: revision,
        publishedAt: clock.getCurrentTime(),
      };
      return buildMenuResponse(models, { ...restaurant, ...metadata, content }, request.query.language);
    },
  );

  app.post(
    '/owner/menu/publish',
    { config, schema: { body: draftRevisionSchema, response: { 200: publishResponseSchema } } },
    (request) => runOwnerTransaction(context, request, (scope) => publishDraft(scope, request.body.revision)),
  );

  app.post(
    '/owner/menu/discard',
    { config, schema: { body: draftRevisionSchema, response: { 200: draftRevisionSchema } } },
    (request) => runOwnerTransaction(context, request, (scope) => discardDraft(scope, request.body.revision)),
  );

  app.get(
    '/owner/menu/publications',
    { config, schema: { querystring: publicationQuerySchema, response: { 200: publicationListSchema } } },
    (request) => listPublications(database, getRestaurantId(request), request.query.beforeVersion),
  );
}
