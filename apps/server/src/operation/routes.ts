import { sql } from 'drizzle-orm';
import { z } from 'zod';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';

const probeOptions = {
  config: { access: 'public' },
  schema: { response: { 200: z.object({ status: z.literal('ok') }) } },
} as const;

export function registerOperationRoutes(app: AppInstance, { database }: ServerContext): void {
  app.get('/health/live', probeOptions, () => ({ status: 'ok' }) as const);

  app.get('/health', probeOptions, async () => {
    await database.execute(sql`SELECT 1`).catch((cause: unknown) => {
      throw new ApiError(503, 'service_unavailable', 'The database is unavailable', { cause });
    });
    return { status: 'ok' } as const;
  });

  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, () => app.swagger());
}
