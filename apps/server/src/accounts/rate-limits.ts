import type { ServerContext } from '../context';
import { countAttempt, enforceRateLimit, resetRateLimit, type RateLimit } from '../rate-limits/rate-limit';

export const ACCOUNT_LIMIT_WINDOW_MS = 15 * 60_000;

function defineLimit(name: string, maxAttempts: number): RateLimit {
  return { name, maxAttempts, windowMs: ACCOUNT_LIMIT_WINDOW_MS };
}

/** Shared by every route that needs a signed-in user. */
export const REQUEST_LIMIT_PER_USER: RateLimit = { name: 'user', maxAttempts: 1200, windowMs: 60_000 };

// These limits are high, because every client on a restaurant's Wi-Fi has the same address.
export const SIGN_UP_LIMIT_PER_NETWORK = defineLimit('sign-up', 200);
export const SIGN_IN_LIMIT_PER_NETWORK = defineLimit('sign-in', 300);
export const REFRESH_TOKEN_LIMIT_PER_NETWORK = defineLimit('refresh-token', 10_000);
export const RESET_LIMIT_PER_NETWORK = defineLimit('reset', 50);
/** A link outlives the window, so whoever is refused by this limit has a working link in their inbox. */
export const RESET_LIMIT_PER_EMAIL = defineLimit('reset-per-email', 5);

const PASSWORD_LIMIT_PER_EMAIL = defineLimit('password-per-email', 50);
const PASSWORD_LIMIT_PER_EMAIL_AND_NETWORK = defineLimit('password', 10);
const REDUCED_PASSWORD_LIMIT = { ...PASSWORD_LIMIT_PER_EMAIL_AND_NETWORK, maxAttempts: 2 };

/**
 * Exceeding the per-email limit reduces each network's allowance and never removes it, so guessing
 * from other networks cannot lock the account's owner out.
 */
export async function limitPasswordAttempts(
  context: ServerContext,
  email: string,
  network: string,
): Promise<void> {
  const { attemptCount } = await countAttempt(context, PASSWORD_LIMIT_PER_EMAIL, email);
  const isReduced = attemptCount > PASSWORD_LIMIT_PER_EMAIL.maxAttempts;
  const limit = isReduced ? REDUCED_PASSWORD_LIMIT : PASSWORD_LIMIT_PER_EMAIL_AND_NETWORK;
  await enforceRateLimit(context, limit, `${email} ${network}`);
}

export async function clearPasswordAttempts(
  context: ServerContext,
  email: string,
  network: string,
): Promise<void> {
  await resetRateLimit(context, PASSWORD_LIMIT_PER_EMAIL_AND_NETWORK, `${email} ${network}`);
}
