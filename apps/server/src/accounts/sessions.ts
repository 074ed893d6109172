import { randomUUID } from 'node:crypto';
import type { Session } from '@menu/contract';
import { and, eq, gt } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { computeHmac, generateToken, hashToken } from '../tokens/random-token';
import { sessions, users } from './schema';
import { getUser, type UserRow } from './users';

export const SESSION_IDLE_TIMEOUT_MS = 180 * 24 * 3_600_000;
export const REFRESH_GRACE_PERIOD_MS = 60_000;

/** A refresh token is `<family>.<secret>`. The family identifies the session across rotations. */
function getTokenFamily(refreshToken: string): string {
  return refreshToken.split('.')[0] ?? '';
}

/** Deterministic, so that a retry within the grace period receives the same successor. */
function deriveNextRefreshToken({ settings }: ServerContext, refreshToken: string): string {
  return `${getTokenFamily(refreshToken)}.${computeHmac(settings.SESSION_SECRET, 'refresh-token', refreshToken)}`;
}

async function buildSession(
  { database, tokenIssuer }: ServerContext,
  { id, userId }: { id: string; userId: string },
  refreshToken: string,
): Promise<Session> {
  const user = await getUser(database, userId);
  return {
    token: await tokenIssuer.issueToken({ uid: user.id, role: user.role, sid: id }),
    refreshToken,
    user,
  };
}

/** Starts a session, unless the password that authenticated `user` has been replaced meanwhile. */
export async function createSession(
  context: ServerContext,
  user: Pick<UserRow, 'id' | 'passwordHash'>,
): Promise<Session> {
  const now = context.clock.getCurrentTime();
  const refreshToken = `${generateToken(16)}.${generateToken()}`;
  const session = {
    id: randomUUID(),
    userId: user.id,
    tokenFamilyHash: hashToken(getTokenFamily(refreshToken)),
    refreshTokenHash: hashToken(refreshToken),
    createdAt: now,
    rotatedAt: now,
    expiresAt: new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS),
  };
  await context.database.transaction(async (transaction) => {
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (!unchangedUser) throw new ApiError(401, 'invalid_credentials', 'email or password is incorrect');
    await transaction.insert(sessions).values(session);
  });
  return buildSession(context, session, refreshToken);
}

/** Rotates `refreshToken`. Reusing a rotated token after the grace period ends its session. */
export async function refreshSession(context: ServerContext, refreshToken: string): Promise<Session> {
  const { database, clock } = context;
  const now = clock.getCurrentTime();
  const nextRefreshToken = deriveNextRefreshToken(context, refreshToken);
  const isLiveSession = and(
    eq(sessions.tokenFamilyHash, hashToken(getTokenFamily(refreshToken))),
    gt(sessions.expiresAt, now),
  );

  await database
    .update(sessions)
    .set({
      refreshTokenHash: hashToken(nextRefreshToken),
      rotatedAt: now,
      expiresAt: new Date(now.getTime() + SESSION_IDLE_TIMEOUT_MS),
    })
    .where(and(isLiveSession, eq(sessions.refreshTokenHash, hashToken(refreshToken))));

  // Matches after the rotation above, and after the same rotation by a recent request.
  const [session] = await database
    .select()
    .from(sessions)
    .where(
      and(
        isLiveSession,
        eq(sessions.refreshTokenHash, hashToken(nextRefreshToken)),
        gt(sessions.rotatedAt, new Date(now.getTime() - REFRESH_GRACE_PERIOD_MS)),
      ),
    );
  if (session) return buildSession(context, session, nextRefreshToken);

  await endSession(context, refreshToken);
  throw new ApiError(401, 'unauthenticated', 'refreshToken is unknown, expired or already used');
}

export async function endSession({ database }: ServerContext, refreshToken: string): Promise<void> {
  await database
    .delete(sessions)
    .where(eq(sessions.tokenFamilyHash, hashToken(getTokenFamily(refreshToken))));
}
