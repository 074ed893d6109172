import helmet from 'helmet';
import type { AppInstance } from './app-instance';

/** @fastify/helmet is not used, because it parses the options again for every request. */
export function registerSecurityHeaders(app: AppInstance): void {
  // Pages load no subresources, and upgrading would break form posts to an http:// PUBLIC_URL.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
}
