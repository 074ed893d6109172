import {
  refreshTokenRequestSchema,
  sessionSchema,
  signInRequestSchema,
  signUpRequestSchema,
} from '@menu/contract';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { getClientNetwork } from '../rate-limits/rate-limit';
import { getAuthentication } from './access-control';
import {
  REFRESH_TOKEN_LIMIT_PER_NETWORK,
  SIGN_IN_LIMIT_PER_NETWORK,
  SIGN_UP_LIMIT_PER_NETWORK,
} from './rate-limits';
import { sessions } from './schema';
import { createSession, endSession, refreshSession } from './sessions';
import { createUser } from './users';
import { verifyCredentials } from './verify-credentials';

export function registerSessionRoutes(app: AppInstance, context: ServerContext): void {
  const { database, clock } = context;

  app.post(
    '/auth/signup',
    {
      config: { access: 'public', rateLimit: SIGN_UP_LIMIT_PER_NETWORK },
      schema: { body: signUpRequestSchema, response: { 200: sessionSchema } },
    },
    async ({ body }) => {
      const user = await createUser(database, { ...body, createdAt: clock.getCurrentTime() });
      return createSession(context, user);
    },
  );

  app.post(
    '/auth/signin',
    {
      config: { access: 'public', rateLimit: SIGN_IN_LIMIT_PER_NETWORK },
      schema: { body: signInRequestSchema, response: { 200: sessionSchema } },
    },
    async (request) => {
      const user = await verifyCredentials(context, request.body, getClientNetwork(request));
      if (!user) throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
      return createSession(context, user);
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { access: 'public', rateLimit: REFRESH_TOKEN_LIMIT_PER_NETWORK },
      schema: { body: refreshTokenRequestSchema, response: { 200: sessionSchema } },
    },
    ({ body }) => refreshSession(context, body.refreshToken),
  );

  app.post('/auth/signout', async (request, reply) => {
    await database.delete(sessions).where(eq(sessions.id, getAuthentication(request).sessionId));
    return reply.status(204).send();
  });

  // Completes a sign-out without an access token, which has expired if the device was offline.
  app.post(
    '/auth/revoke',
    {
      config: { access: 'public', rateLimit: REFRESH_TOKEN_LIMIT_PER_NETWORK },
      schema: { body: refreshTokenRequestSchema },
    },
    async ({ body }, reply) => {
      await endSession(context, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
