import {
  DRAFT_LIMITS,
  IMPORT_LIMITS,
  importPreviewRequestSchema,
  importPreviewSchema,
  importRequestSchema,
  importSummarySchema,
  menuExportSchema,
  type ImportErrorCode,
} from '@menu/contract';
import type { ImportError } from '@menu/menu-import';
import { getRestaurantId } from '../accounts/access-control';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { enforceRateLimit, type RateLimit } from '../rate-limits/rate-limit';
import { OWNER_ACCESS, runOwnerTransaction } from '../restaurants/owner-transaction';
import { getRestaurant } from '../restaurants/queries';
import { getDraft, storeDraft } from './drafts';
import { ImportPool } from './import-pool';
import { listSourceLanguages } from './source-languages';

const LAYOUT_BYTES = 16 * 1024;
/** Base64 takes four characters for three bytes. */
const PREVIEW_BODY_LIMIT_BYTES = Math.ceil(IMPORT_LIMITS.fileBytes / 3) * 4 + LAYOUT_BYTES;
const PREVIEW_LIMIT_PER_RESTAURANT: RateLimit = {
  name: 'import-preview',
  maxAttempts: 100,
  windowMs: 10 * 60_000,
};

const STATUS_CODES: Record<ImportErrorCode, number> = {
  file_too_large: 413,
  too_many_dishes: 413,
  unreadable_file: 422,
  no_dishes: 422,
};

/** An error from the worker process has lost its class. */
function isImportError(error: unknown): error is ImportError {
  return error instanceof Error && 'code' in error && String(error.code) in STATUS_CODES;
}

/** Register in an encapsulated plugin: it sets an error handler. */
export function registerImportRoutes(app: AppInstance, context: ServerContext): void {
  const { database, models } = context;
  const config = OWNER_ACCESS;
  const pool = new ImportPool(context.importWorkerScript);
  app.addHook('onClose', () => pool.close());

  app.setErrorHandler((error) => {
    throw isImportError(error) ? new ApiError(STATUS_CODES[error.code], error.code, error.message) : error;
  });

  app.post(
    '/owner/menu/import/preview',
    {
      config,
      bodyLimit: PREVIEW_BODY_LIMIT_BYTES,
      schema: { body: importPreviewRequestSchema, response: { 200: importPreviewSchema } },
    },
    async (request) => {
      const { source, layout } = request.body;
      const restaurant = await getRestaurant(database, getRestaurantId(request));
      await enforceRateLimit(context, PREVIEW_LIMIT_PER_RESTAURANT, restaurant.id);
      const options = { language: restaurant.menuLanguage, currency: restaurant.currency, layout };
      const { menu } = await getDraft(database, restaurant.id);
      return pool.runTask(
        'previewImport',
        menu,
        source,
        listSourceLanguages(models, menu, restaurant),
        options,
      );
    },
  );

  app.post(
    '/owner/menu/import',
    {
      config,
      bodyLimit: DRAFT_LIMITS.menuBytes,
      schema: { body: importRequestSchema, response: { 200: importSummarySchema } },
    },
    (request) =>
      runOwnerTransaction(context, request, async (scope) => {
        const draft = await getDraft(scope.transaction, scope.restaurant.id);
        const { menu, summary } = await pool.runTask(
          'mergeImportedDishes',
          draft.menu,
          request.body.dishes,
          listSourceLanguages(models, draft.menu, scope.restaurant),
        );
        await storeDraft(scope, menu);
        return summary;
      }),
  );

  app.get(
    '/owner/menu/export',
    { config, schema: { response: { 200: menuExportSchema } } },
    async (request) => {
      const restaurant = await getRestaurant(database, getRestaurantId(request));
      const { menu } = await getDraft(database, restaurant.id);
      return { csv: await pool.runTask('exportMenuCsv', menu, restaurant.currency) };
    },
  );
}
