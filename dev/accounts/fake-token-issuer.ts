import { createJwtIssuer, type TokenIssuer } from '../../apps/server/src/accounts/token-issuer';
import { systemClock } from '../../apps/server/src/clock';

/** Shorter than `SESSION_SECRET` may be, so no production configuration accepts its signatures. */
export const FAKE_ISSUER_SECRET = 'fake-token-issuer';

/** Signs `{uid, role, sid}` with a published secret. Hand it to a server as `overrides.tokenIssuer`. */
export function createFakeTokenIssuer(): Promise<TokenIssuer> {
  return createJwtIssuer(FAKE_ISSUER_SECRET, systemClock);
}
