import type { User } from '@menu/contract';
import { eq, sql } from 'drizzle-orm';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { enforceRateLimit, getClientNetwork, type RateLimit } from '../rate-limits/rate-limit';
import { restaurants } from '../restaurants/schema';
import { REQUEST_LIMIT_PER_USER } from './rate-limits';
import { sessions, users } from './schema';
import { convertUserRow, userColumns } from './users';

/** `staff` includes owners. Both exclude the staff of a suspended restaurant. */
export type AccessLevel = 'public' | 'signed-in' | 'diner' | 'staff' | 'owner';

export interface Authentication {
  sessionId: string;
  user: User;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Defaults to `signed-in`. */
    access?: AccessLevel;
    /** Counted per client network, before the body is read. */
    rateLimit?: RateLimit;
  }

  interface FastifyRequest {
    authentication: Authentication | null;
  }
}

export function getAuthentication(request: FastifyRequest): Authentication {
  if (!request.authentication) throw new Error(`Route ${request.routeOptions.url} has access "public"`);
  return request.authentication;
}

export function getSignedInUser(request: FastifyRequest): User {
  return getAuthentication(request).user;
}

export function getRestaurantId(request: FastifyRequest): string {
  const { restaurantId } = getSignedInUser(request);
  if (!restaurantId) throw new Error(`Route ${request.routeOptions.url} needs access "staff" or "owner"`);
  return restaurantId;
}

function assertAccess(user: User, access: Exclude<AccessLevel, 'public'>): void {
  if (access === 'signed-in') return;
  const isAllowed = access === 'owner' ? user.canManageRestaurant : user.role === access;
  if (!isAllowed) throw new ApiError(403, 'forbidden', `This route requires access level ${access}`);
  if (user.isRestaurantSuspended)
    throw new ApiError(403, 'restaurant_suspended', 'The restaurant is suspended');
}

/** Adds hooks per route, so that a public route without a rate limit runs none. */
export async function registerAccessControl(app: AppInstance, context: ServerContext): Promise<void> {
  const sessionQuery = context.database
    .select({ ...userColumns, sessionExpiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(restaurants, eq(restaurants.id, users.restaurantId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('select_session_user');

  async function authenticateRequest(request: FastifyRequest): Promise<Authentication | null> {
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const claims = token && (await context.tokenIssuer.verifyToken(token));
    if (!claims) return null;
    const [row] = await sessionQuery.execute({ sessionId: claims.sid });
    if (!row) return null;
    const { sessionExpiresAt, ...user } = row;
    const isValid = user.id === claims.uid && sessionExpiresAt > context.clock.getCurrentTime();
    return isValid ? { sessionId: claims.sid, user: convertUserRow(user) } : null;
  }

  app.decorateRequest('authentication', null);
  app.addHook('onRoute', (route) => {
    const { access = 'signed-in', rateLimit } = route.config ?? {};
    if (access === 'public' && !rateLimit) return;

    async function guardRoute(request: FastifyRequest, reply: FastifyReply): Promise<void> {
      if (rateLimit) await enforceRateLimit(context, rateLimit, getClientNetwork(request));
      if (access === 'public') return;
      reply.header('cache-control', 'no-store');
      request.authentication = await authenticateRequest(request);
      if (!request.authentication) {
        reply.header('www-authenticate', 'Bearer');
        throw new ApiError(401, 'unauthenticated', 'A valid bearer token is required');
      }
      await enforceRateLimit(context, REQUEST_LIMIT_PER_USER, request.authentication.user.id);
      assertAccess(request.authentication.user, access);
    }

    route.onRequest = [guardRoute, ...[route.onRequest ?? []].flat()];
  });
}
