import { randomUUID } from 'node:crypto';
import { hasImplicitDeletion, type PutProfileRequest } from '@menu/contract';
import { and, eq } from 'drizzle-orm';
import type { ServerContext } from '../context';
import type { QueryExecutor } from '../database/database';
import { ApiError } from '../http/api-error';
import { dietProfiles } from './schema';

/** A device whose base is older than this merges by union, which deletes nothing. */
const MAX_PREVIOUS_REVISIONS = 200;

export async function findDietProfile(
  database: QueryExecutor,
  userId: string,
): Promise<typeof dietProfiles.$inferSelect | undefined> {
  const [row] = await database.select().from(dietProfiles).where(eq(dietProfiles.userId, userId));
  return row;
}

/** Compare-and-swap: returns the new revision, or undefined if `baseRevision` is not the stored one. */
export async function saveDietProfile(
  { database, clock }: ServerContext,
  userId: string,
  { baseRevision, profile }: PutProfileRequest,
): Promise<string | undefined> {
  const now = clock.getCurrentTime();
  const fields = { profile: { ...profile, deletedKeys: undefined }, revision: randomUUID(), updatedAt: now };

  if (baseRevision === null) {
    const { rowCount } = await database
      .insert(dietProfiles)
      .values({ ...fields, userId, previousRevisions: [], consentedAt: now })
      .onConflictDoNothing();
    return rowCount === 1 ? fields.revision : undefined;
  }

  const stored = await findDietProfile(database, userId);
  if (stored?.revision !== baseRevision) return undefined;
  if (hasImplicitDeletion(stored.profile, profile)) {
    throw new ApiError(
      422,
      'profile_implicit_deletion',
      'profile omits an entry that deletedKeys does not list',
    );
  }
  const previousRevisions = [baseRevision, ...stored.previousRevisions].slice(0, MAX_PREVIOUS_REVISIONS);
  const { rowCount } = await database
    .update(dietProfiles)
    .set({ ...fields, previousRevisions })
    .where(and(eq(dietProfiles.userId, userId), eq(dietProfiles.revision, baseRevision)));
  return rowCount === 1 ? fields.revision : undefined;
}
