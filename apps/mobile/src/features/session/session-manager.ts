import { sessionSchema, userSchema, type Session, type UpdateUserRequest, type User } from '@menu/contract';
import pLimit from 'p-limit';
import { createApiClient, type ApiClient, type ApiRequest, type ApiResponse } from '../../api/api-client';
import { ApiError, hasHttpStatus } from '../../api/api-error';
import type { PersistedStore } from '../../storage/persisted-store';
import { GUEST_STATE, type SessionState } from './session-state';
import type { SessionTokens, TokenStore } from './token-store';

function createSignedOutError(): ApiError {
  return new ApiError('http', 'The user is not signed in', { status: 401, code: 'unauthenticated' });
}

/**
 * Owns the session. The state in the database decides who is signed in: tokens that remain in the
 * keychain after a reinstall or an offline sign-out are only ever revoked. A network error changes
 * nothing.
 */
export class SessionManager {
  private readonly pendingRefreshes = new Map<string, Promise<void>>();
  /** Keeps the tokens of a half-stored sign-in from being taken for unused ones. */
  private readonly runExclusively = pLimit(1);

  constructor(
    private readonly stateStore: PersistedStore<SessionState>,
    private readonly tokenStore: TokenStore,
    private readonly anonymousClient: ApiClient,
  ) {}

  subscribe = (listener: () => void): (() => void) => this.stateStore.subscribe(listener);

  getState = (): SessionState => {
    const stored = this.stateStore.getState();
    return stored.status === 'ready' ? stored.value : GUEST_STATE;
  };

  startSession(session: Session): Promise<void> {
    return this.runExclusively(async () => {
      await this.tokenStore.writeTokens(session);
      await this.stateStore.replaceValue({ status: 'signedIn', user: session.user });
    });
  }

  async endSession(): Promise<void> {
    await this.stateStore.replaceValue(GUEST_STATE);
  }

  /** Ends the server's side of a session that has ended on this device. */
  async revokeUnusedTokens(): Promise<void> {
    const tokens = await this.runExclusively(() =>
      this.getState().status === 'guest' ? this.tokenStore.readTokens() : undefined,
    );
    if (!tokens) return;
    const body = { refreshToken: tokens.refreshToken };
    await this.anonymousClient.sendRequest({ method: 'POST', path: '/auth/revoke', body });
    if (await this.areTokensCurrent(tokens)) await this.tokenStore.deleteTokens();
  }

  /** The client is bound to `userId`, so a delayed request is never sent as another account. */
  createClient(userId: string | undefined): ApiClient {
    return createApiClient((request) => this.sendAuthenticatedRequest(userId, request));
  }

  reloadUser(userId: string): Promise<User> {
    return this.requestUser(userId, { path: '/me' });
  }

  updateUser(userId: string, body: UpdateUserRequest): Promise<User> {
    return this.requestUser(userId, { method: 'PATCH', path: '/me', body });
  }

  private async requestUser(userId: string, request: ApiRequest): Promise<User> {
    const user = await this.createClient(userId).requestJson({ ...request, schema: userSchema });
    await this.stateStore.updateValue((state) =>
      this.isSignedIn(userId) ? { status: 'signedIn', user } : state,
    );
    return user;
  }

  private isSignedIn(userId: string | undefined): boolean {
    const state = this.getState();
    return state.status === 'signedIn' && state.user.id === userId;
  }

  private async areTokensCurrent(tokens: SessionTokens): Promise<boolean> {
    return (await this.tokenStore.readTokens())?.refreshToken === tokens.refreshToken;
  }

  private async getTokens(userId: string | undefined): Promise<SessionTokens> {
    const tokens = await this.tokenStore.readTokens();
    if (!this.isSignedIn(userId)) throw createSignedOutError();
    if (tokens) return tokens;
    await this.expireSession();
    throw createSignedOutError();
  }

  private async sendAuthenticatedRequest(
    userId: string | undefined,
    request: ApiRequest,
  ): Promise<ApiResponse> {
    const tokens = await this.getTokens(userId);
    try {
      return await this.sendWithToken(request, tokens);
    } catch (error) {
      if (!hasHttpStatus(error, 401)) throw error;
      await this.refreshTokensOnce(tokens);
      return this.sendWithToken(request, await this.getTokens(userId));
    }
  }

  private async sendWithToken(request: ApiRequest, { token }: SessionTokens): Promise<ApiResponse> {
    const headers = { ...request.headers, Authorization: `Bearer ${token}` };
    try {
      return await this.anonymousClient.sendRequest({ ...request, headers });
    } catch (error) {
      // A 403 means that the user's role or restaurant has changed on the server.
      const state = this.getState();
      if (hasHttpStatus(error, 403) && state.status === 'signedIn' && request.path !== '/me') {
        await this.reloadUser(state.user.id);
      }
      throw error;
    }
  }

  /** All requests that were refused with the same `tokens` share one refresh. */
  private refreshTokensOnce(tokens: SessionTokens): Promise<void> {
    const { refreshToken } = tokens;
    const refresh =
      this.pendingRefreshes.get(refreshToken) ??
      this.refreshTokens(tokens).finally(() => this.pendingRefreshes.delete(refreshToken));
    this.pendingRefreshes.set(refreshToken, refresh);
    return refresh;
  }

  private async refreshTokens(tokens: SessionTokens): Promise<void> {
    if (!(await this.areTokensCurrent(tokens))) return;
    try {
      const session = await this.anonymousClient.requestJson({
        method: 'POST',
        path: '/auth/refresh',
        body: { refreshToken: tokens.refreshToken },
        schema: sessionSchema,
      });
      if (await this.areTokensCurrent(tokens)) await this.tokenStore.writeTokens(session);
    } catch (error) {
      if (hasHttpStatus(error, 401) && (await this.areTokensCurrent(tokens))) await this.expireSession();
      throw error;
    }
  }

  private async expireSession(): Promise<void> {
    await this.tokenStore.deleteTokens();
    await this.stateStore.updateValue((state) =>
      state.status === 'signedIn' ? { ...state, status: 'expired' } : state,
    );
  }
}
