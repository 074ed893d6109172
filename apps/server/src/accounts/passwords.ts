import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, newPasswordSchema } from '@menu/contract';
import { hash, verify } from '@node-rs/argon2';
import { dictionary } from '@zxcvbn-ts/language-common';
import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../database/database';
import { ApiError } from '../http/api-error';
import { mailedLinks } from '../mail/schema';
import { sessions, users } from './schema';
import { translateAccountText } from './texts';

/** 19 MiB and two passes of Argon2id, which is the library's default variant. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const COMMON_PASSWORDS = new Set(dictionary['passwords-common']);
const REPEATED_SEQUENCE_PATTERN = /^(.{1,4})\1+$/su;

function isCommonPassword(password: string, email: string): boolean {
  const lowerCasePassword = password.toLowerCase();
  return (
    COMMON_PASSWORDS.has(lowerCasePassword) ||
    REPEATED_SEQUENCE_PATTERN.test(lowerCasePassword) ||
    lowerCasePassword === email
  );
}

/** For server-rendered forms: why `password` cannot be set, or undefined if it can. */
export function describePasswordProblem(
  password: string,
  email: string,
  language: string,
): string | undefined {
  if (!newPasswordSchema.safeParse(password).success) {
    return translateAccountText(language, 'passwordLength', {
      min: MIN_PASSWORD_LENGTH,
      max: MAX_PASSWORD_LENGTH,
    });
  }
  return isCommonPassword(password, email) ? translateAccountText(language, 'passwordTooCommon') : undefined;
}

export async function hashNewPassword(password: string, email: string): Promise<string> {
  if (isCommonPassword(password, email))
    throw new ApiError(400, 'password_too_common', 'password is too common');
  return hash(password, ARGON2_OPTIONS);
}

/** Does the same work without a `passwordHash`, so that timing does not reveal whether an account exists. */
export async function verifyPassword(password: string, passwordHash: string | undefined): Promise<boolean> {
  if (passwordHash !== undefined) return verify(passwordHash, password);
  await hash(password, ARGON2_OPTIONS);
  return false;
}

/** Sets a password, revokes the user's reset links and ends every session except `keptSessionId`. */
export async function replacePassword(
  transaction: Transaction,
  user: { id: string; email: string },
  password: string,
  keptSessionId?: string,
): Promise<void> {
  const passwordHash = await hashNewPassword(password, user.email);
  await transaction.update(users).set({ passwordHash }).where(eq(users.id, user.id));
  await transaction
    .delete(sessions)
    .where(and(eq(sessions.userId, user.id), keptSessionId ? ne(sessions.id, keptSessionId) : undefined));
  await transaction
    .delete(mailedLinks)
    .where(and(eq(mailedLinks.userId, user.id), eq(mailedLinks.purpose, 'password_reset')));
}
