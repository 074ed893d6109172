import { sessionSchema } from '@menu/contract';
import type { z } from 'zod';
import type { SecureStore } from '../../services/app-services';
import { parseJson } from '../../storage/parse-json';

const KEYCHAIN_KEY = 'session-tokens';

const tokensSchema = sessionSchema.pick({ token: true, refreshToken: true });

export type SessionTokens = z.infer<typeof tokensSchema>;

export interface TokenStore {
  readTokens(): Promise<SessionTokens | undefined>;
  writeTokens(tokens: SessionTokens): Promise<void>;
  deleteTokens(): Promise<void>;
}

/** Keeps the tokens in the keychain, which is read once. */
export function createTokenStore(secureStore: SecureStore): TokenStore {
  let cachedTokens: SessionTokens | undefined;

  return {
    async readTokens() {
      if (cachedTokens) return cachedTokens;
      const storedText = await secureStore.getItem(KEYCHAIN_KEY);
      cachedTokens ??= parseJson(storedText, tokensSchema);
      return cachedTokens;
    },
    async writeTokens({ token, refreshToken }) {
      cachedTokens = { token, refreshToken };
      await secureStore.setItem(KEYCHAIN_KEY, JSON.stringify(cachedTokens));
    },
    async deleteTokens() {
      cachedTokens = undefined;
      await secureStore.deleteItem(KEYCHAIN_KEY);
    },
  };
}
