import { z } from 'zod';
import { profileSchema } from './profile';

export const MAX_PROFILE_BYTES = 1024 * 1024;

export const profileQuerySchema = z.object({ baseRevision: z.uuid().optional() });

/** `revision` and `profile` are null while the diner has not consented to storing a profile. */
export const remoteProfileSchema = z.object({
  revision: z.uuid().nullable(),
  profile: profileSchema.nullable(),
  /** Whether `revision` descends from `baseRevision`. It does not after a database restore. */
  isBaseRevisionKnown: z.boolean(),
});

export const putProfileRequestSchema = z.object({
  /** The revision being replaced. Null creates the profile, which records the diner's consent. */
  baseRevision: z.uuid().nullable(),
  profile: profileSchema,
});

export const putProfileResponseSchema = z.object({ revision: z.uuid() });

export type RemoteProfile = z.infer<typeof remoteProfileSchema>;
export type PutProfileRequest = z.infer<typeof putProfileRequestSchema>;
