import { createHmac, hash, randomBytes } from 'node:crypto';

export function generateToken(byteCount = 32): string {
  return randomBytes(byteCount).toString('base64url');
}

/** For values with too much entropy to enumerate. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** For values that could be enumerated from a plain hash. `purpose` separates the uses of `secret`. */
export function computeHmac(secret: string, purpose: string, value: string): string {
  return createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
