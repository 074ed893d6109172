import {
  hasUnsentEdits,
  profileSyncStateSchema,
  putProfileResponseSchema,
  remoteProfileSchema,
  removeAccountData,
  syncProfile,
  type Profile,
  type ProfileSyncDependencies,
  type ProfileSyncState,
} from '@menu/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import { hasHttpStatus } from '../../api/api-error';
import type { PersistedStore } from '../../storage/persisted-store';
import type { ProfileStore } from '../profile/profile-store';
import type { SessionManager } from '../session/session-manager';

const PROFILE_PATH = '/me/profile';
const INITIAL_STATE: ProfileSyncState = { uploadConsent: 'unanswered' };

export const storedSyncStateSchema = z
  .object({ userId: z.string(), state: profileSyncStateSchema })
  .nullable();

/** Runs the contract's sync against the device's stores and the server, one operation at a time. */
export class ProfileSynchroniser {
  private readonly runExclusively = pLimit(1);
  private abortController = new AbortController();

  constructor(
    private readonly stateStore: PersistedStore<z.infer<typeof storedSyncStateSchema>>,
    private readonly profileStore: ProfileStore,
    private readonly sessionManager: SessionManager,
  ) {}

  subscribe = (listener: () => void): (() => void) => {
    const subscriptions = [this.stateStore.subscribe(listener), this.profileStore.subscribe(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  /** Another account's state, or an unreadable one, carries no consent and no base. */
  getState(userId: string): ProfileSyncState {
    const stored = this.stateStore.getState();
    return stored.status === 'ready' && stored.value?.userId === userId ? stored.value.state : INITIAL_STATE;
  }

  hasUnsentEdits(userId: string): boolean {
    const stored = this.profileStore.getState();
    return stored.status === 'ready' && hasUnsentEdits(stored.value, this.getState(userId));
  }

  runSync(userId: string): Promise<void> {
    const dependencies = this.createDependencies(userId, this.abortController.signal);
    return this.runExclusively(async () => {
      await syncProfile(dependencies);
      await this.inheritAccountConsent(userId);
      // The user may have edited the profile during the first pass.
      if (this.hasUnsentEdits(userId)) await syncProfile(dependencies);
    });
  }

  setUploadConsent(userId: string, uploadConsent: 'granted' | 'declined'): Promise<void> {
    return this.runImmediately(() => this.writeState(userId, { ...this.getState(userId), uploadConsent }));
  }

  /** Deletes the server's copy. The profile stays on the device. */
  withdrawConsent(userId: string): Promise<void> {
    return this.runImmediately(async () => {
      await this.sessionManager.createClient(userId).sendRequest({ method: 'DELETE', path: PROFILE_PATH });
      await this.writeState(userId, { uploadConsent: 'declined' });
    });
  }

  /** A diner who has become staff cannot download their profile again, so this device holds the only usable copy. */
  keepsProfileAtSignOut(): boolean {
    const session = this.sessionManager.getState();
    return session.status !== 'guest' && session.user.role === 'staff';
  }

  /** Also ends the session, within the same operation, so that no sync downloads the data again. */
  clearAccountData(userId: string): Promise<void> {
    return this.runImmediately(async () => {
      const state = this.getState(userId);
      if (this.profileStore.getState().status === 'ready' && !this.keepsProfileAtSignOut()) {
        await this.profileStore.updateValue((profile) => removeAccountData(profile, state));
      }
      await this.stateStore.replaceValue(null);
      await this.sessionManager.endSession();
    });
  }

  /** Cancels the syncs ahead of `runOperation`, which could otherwise delay it by their timeouts. */
  private runImmediately(runOperation: () => Promise<void>): Promise<void> {
    this.abortController.abort();
    this.abortController = new AbortController();
    return this.runExclusively(runOperation);
  }

  /** A device that holds exactly what the account already stores has nothing new to ask about. */
  private async inheritAccountConsent(userId: string): Promise<void> {
    const state = this.getState(userId);
    if (state.uploadConsent !== 'unanswered' || !state.base) return;
    const grantedState: ProfileSyncState = { ...state, uploadConsent: 'granted' };
    if (!hasUnsentEdits(this.readProfile(), grantedState)) await this.writeState(userId, grantedState);
  }

  private readProfile(): Profile {
    const stored = this.profileStore.getState();
    if (stored.status !== 'ready') throw new Error('The stored profile is unreadable and cannot be synced');
    return stored.value;
  }

  private writeState(userId: string, state: ProfileSyncState): Promise<void> {
    return this.stateStore.replaceValue({ userId, state });
  }

  private createDependencies(userId: string, signal: AbortSignal): ProfileSyncDependencies {
    const client = this.sessionManager.createClient(userId);
    return {
      readProfile: async () => this.readProfile(),
      updateProfile: (update) => this.profileStore.updateValue(update),
      readState: async () => this.getState(userId),
      writeState: (state) => this.writeState(userId, state),
      fetchRemote(baseRevision) {
        const path = baseRevision ? `${PROFILE_PATH}?baseRevision=${baseRevision}` : PROFILE_PATH;
        return client.requestJson({ path, signal, schema: remoteProfileSchema });
      },
      async putRemote(body) {
        try {
          const request = { method: 'PUT', path: PROFILE_PATH, body, signal } as const;
          return (await client.requestJson({ ...request, schema: putProfileResponseSchema })).revision;
        } catch (error) {
          if (hasHttpStatus(error, 409)) return undefined;
          throw error;
        }
      },
    };
  }
}
