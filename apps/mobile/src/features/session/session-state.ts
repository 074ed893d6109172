import { userSchema } from '@menu/contract';
import { z } from 'zod';

/** `expired`: the server ended the session. The account's data stays on the device until a sign-out. */
export const sessionStateSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('guest') }),
  z.object({ status: z.enum(['signedIn', 'expired']), user: userSchema }),
]);

export type SessionState = z.infer<typeof sessionStateSchema>;

export const GUEST_STATE: SessionState = { status: 'guest' };
