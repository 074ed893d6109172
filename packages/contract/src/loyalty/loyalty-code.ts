export const LOYALTY_TOKEN_PREFIX = 'stamp_';
export const LOYALTY_TOKEN_LIFETIME_MS = 10 * 60_000;

/** Crockford's Base32, which omits I, L, O and U. */
export const SHORT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SHORT_CODE_LENGTH = 8;

const TOKEN_PATTERN = new RegExp(`^${LOYALTY_TOKEN_PREFIX}[\\w-]{22,64}$`);
const SHORT_CODE_PATTERN = new RegExp(`^[${SHORT_CODE_ALPHABET}]{${SHORT_CODE_LENGTH}}$`);

export interface LoyaltyCode {
  kind: 'token' | 'shortCode';
  value: string;
}

/** Parses scanned or typed text. Returns undefined for anything that is not a loyalty code. */
export function parseLoyaltyCode(text: string): LoyaltyCode | undefined {
  const token = text.trim();
  if (TOKEN_PATTERN.test(token)) return { kind: 'token', value: token };
  const shortCode = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  return SHORT_CODE_PATTERN.test(shortCode) ? { kind: 'shortCode', value: shortCode } : undefined;
}

export function formatShortCode(shortCode: string): string {
  const groupLength = SHORT_CODE_LENGTH / 2;
  return `${shortCode.slice(0, groupLength)}-${shortCode.slice(groupLength)}`;
}
