import cors from '@fastify/cors';
import type { AppInstance } from '../../apps/server/src/http/app-instance';

/** The browser preview has its own origin. Phones do not use CORS, so the production server has none. */
export async function allowPreviewOrigin(app: AppInstance): Promise<void> {
  await app.register(cors, { methods: '*', exposedHeaders: '*' });
}
