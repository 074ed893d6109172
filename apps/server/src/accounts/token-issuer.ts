import { USER_ROLES } from '@menu/contract';
import { errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { z } from 'zod';
import type { Clock } from '../clock';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;
const MAX_CACHED_TOKENS = 5000;

const claimsSchema = z.object({ uid: z.uuid(), role: z.enum(USER_ROLES), sid: z.uuid() });
const payloadSchema = claimsSchema.extend({ exp: z.number() });

type TokenPayload = z.infer<typeof payloadSchema>;

/** `sid` is the session id. `role` is informative: access control reads the role from the database. */
export type AccessTokenClaims = z.infer<typeof claimsSchema>;

export interface TokenIssuer {
  issueToken(claims: AccessTokenClaims): Promise<string>;
  /** Resolves to undefined for a token that is malformed, expired or from another issuer. */
  verifyToken(token: string): Promise<AccessTokenClaims | undefined>;
}

export async function createJwtIssuer(secret: string, clock: Clock): Promise<TokenIssuer> {
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey('raw', Buffer.from(secret), algorithm, false, ['sign', 'verify']);
  // Checking the signature on every request takes about a tenth of a stamp request's CPU time.
  const verifiedPayloads = new LRUCache<string, TokenPayload>({ max: MAX_CACHED_TOKENS });

  async function verifyAndCachePayload(token: string): Promise<TokenPayload | undefined> {
    try {
      const verified = await jwtVerify(token, key, {
        algorithms: ['HS256'],
        currentDate: clock.getCurrentTime(),
      });
      const payload = payloadSchema.safeParse(verified.payload).data;
      verifiedPayloads.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return undefined;
      throw error;
    }
  }

  return {
    issueToken(claims) {
      const now = clock.getCurrentTime();
      return new SignJWT(claims)
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(now)
        .setExpirationTime(new Date(now.getTime() + ACCESS_TOKEN_LIFETIME_MS))
        .sign(key);
    },

    async verifyToken(token) {
      const payload = verifiedPayloads.get(token) ?? (await verifyAndCachePayload(token));
      return payload && payload.exp * 1000 > clock.getCurrentTime().getTime() ? payload : undefined;
    },
  };
}
