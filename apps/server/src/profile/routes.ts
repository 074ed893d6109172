import {
  MAX_PROFILE_BYTES,
  profileQuerySchema,
  putProfileRequestSchema,
  putProfileResponseSchema,
  remoteProfileSchema,
} from '@menu/contract';
import { eq } from 'drizzle-orm';
import { getSignedInUser } from '../accounts/access-control';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import type { AppInstance } from '../http/app-instance';
import { findDietProfile, saveDietProfile } from './queries';
import { dietProfiles } from './schema';

export function registerProfileRoutes(app: AppInstance, context: ServerContext): void {
  app.get(
    '/me/profile',
    {
      config: { access: 'diner' },
      schema: { querystring: profileQuerySchema, response: { 200: remoteProfileSchema } },
    },
    async (request) => {
      const stored = await findDietProfile(context.database, getSignedInUser(request).id);
      if (!stored) return { revision: null, profile: null, isBaseRevisionKnown: false };
      const { revision, previousRevisions, profile } = stored;
      const isBaseRevisionKnown = [revision, ...previousRevisions].includes(request.query.baseRevision ?? '');
      return { revision, profile, isBaseRevisionKnown };
    },
  );

  app.put(
    '/me/profile',
    {
      config: { access: 'diner' },
      bodyLimit: MAX_PROFILE_BYTES,
      schema: { body: putProfileRequestSchema, response: { 200: putProfileResponseSchema } },
    },
    async (request) => {
      const revision = await saveDietProfile(context, getSignedInUser(request).id, request.body);
      if (!revision) throw new ApiError(409, 'profile_conflict', 'baseRevision is not the current revision');
      return { revision };
    },
  );

  // Withdraws consent. It is open to staff too, who may have been diners.
  app.delete('/me/profile', async (request, reply) => {
    await context.database.delete(dietProfiles).where(eq(dietProfiles.userId, getSignedInUser(request).id));
    return reply.status(204).send();
  });
}
