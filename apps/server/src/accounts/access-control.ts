import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route without `access` requires a signed-in user. */
    access?: 'public';
  }
}

export async function registerAccessControl(app: AppInstance, _context: ServerContext): Promise<void> {
  app.addHook('onRoute', (route) => {
    if (route.config?.access === 'public') return;
    route.onRequest = async (): Promise<void> => {
      throw new ApiError(401, 'unauthenticated', 'A bearer token is required');
    };
  });
}
