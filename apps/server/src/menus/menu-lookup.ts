import { parseMenuCode } from '@menu/contract';
import DataLoader from 'dataloader';
import type { FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../rate-limits/rate-limit';
import { prepareMenuMetadataQuery, type MenuMetadata } from './queries';

const MAX_BATCH_SIZE = 500;

/** Only unknown codes are counted, so that nobody on a restaurant's network can keep its menu from opening. */
export const UNKNOWN_CODE_RATE_LIMIT: RateLimit = {
  name: 'unknown-menu-code',
  maxAttempts: 300,
  windowMs: 60_000,
};

type MenuLookup = (request: FastifyRequest, codeText: string) => Promise<MenuMetadata | undefined>;

/**
 * The lookups of one event loop iteration share a query. That query starts after all of them were requested
 * and nothing is cached, so each sees every publication that committed before it, on any replica.
 */
export function createMenuLookup(context: ServerContext): MenuLookup {
  const findMenuMetadata = prepareMenuMetadataQuery(context.database);
  const loader = new DataLoader<string, MenuMetadata | undefined>(
    async (menuCodes) => {
      const rows = await findMenuMetadata([...new Set(menuCodes)]);
      const rowsByCode = new Map(rows.map((row) => [row.menuCode, row]));
      return menuCodes.map((menuCode) => rowsByCode.get(menuCode));
    },
    { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
  );
  return async (request, codeText) => {
    const menuCode = parseMenuCode(codeText);
    const metadata = menuCode === undefined ? undefined : await loader.load(menuCode);
    if (!metadata) await enforceRateLimit(context, UNKNOWN_CODE_RATE_LIMIT, getClientNetwork(request));
    return metadata;
  };
}
