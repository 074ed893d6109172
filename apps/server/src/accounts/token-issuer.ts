import { USER_ROLES } from '@menu/contract';
import { errors, jwtVerify, SignJWT } from 'jose';
import { z } from 'zod';
import type { Clock } from '../clock';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * 60_000;

const claimsSchema = z.object({ uid: z.uuid(), role: z.enum(USER_ROLES), sid: z.uuid() });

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
      try {
        const { payload } = await jwtVerify(token, key, {
          algorithms: ['HS256'],
          requiredClaims: ['exp'],
          currentDate: clock.getCurrentTime(),
        });
        return claimsSchema.safeParse(payload).data;
      } catch (error) {
        if (error instanceof errors.JOSEError) return undefined;
        throw error;
      }
    },
  };
}
