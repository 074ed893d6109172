import { z } from 'zod';
import { attachDeletedKeys } from './apply-profile-edit';
import { getItemDeletionKey, getItemKey, isSameJson, listRemovedKeys } from './item-identity';
import { mergeProfiles } from './merge-profiles';
import {
  countProfileItems,
  createEmptyProfile,
  PRIMARY_PERSON_ID,
  profileSchema,
  type Profile,
} from './profile';
import type { PutProfileRequest, RemoteProfile } from './profile-api';

const MAX_SYNC_ATTEMPTS = 5;

export const profileSyncStateSchema = z.object({
  /** The diner's answer on this device. The account's profile is downloaded whatever the answer. */
  uploadConsent: z.enum(['unanswered', 'granted', 'declined']),
  base: z.object({ revision: z.string(), profile: profileSchema }).optional(),
  /** Deletion keys of the people and items that this device has only because of a download. */
  downloadedKeys: z.array(z.string()).optional(),
});

export type ProfileSyncState = z.infer<typeof profileSyncStateSchema>;

export interface ProfileSyncDependencies {
  readProfile(): Promise<Profile>;
  /** Applies `update` atomically and persists the result. */
  updateProfile(update: (current: Profile) => Profile): Promise<void>;
  readState(): Promise<ProfileSyncState>;
  writeState(state: ProfileSyncState): Promise<void>;
  fetchRemote(baseRevision: string | undefined): Promise<RemoteProfile>;
  /** Resolves to the new revision, or to undefined if `baseRevision` is no longer current. */
  putRemote(request: PutProfileRequest): Promise<string | undefined>;
}

/** Returns false if another device wrote between the download and the upload. */
async function attemptSync(dependencies: ProfileSyncDependencies): Promise<boolean> {
  const state = await dependencies.readState();
  const remote = await dependencies.fetchRemote(state.base?.revision);
  if (!remote.profile && state.base) {
    // Consent was withdrawn on another device. This one keeps its profile and stops uploading.
    await dependencies.writeState({ uploadConsent: 'declined' });
    return true;
  }

  const local = await dependencies.readProfile();
  const base = remote.isBaseRevisionKnown ? state.base?.profile : undefined;
  let { revision } = remote;
  let serverProfile = remote.profile ?? createEmptyProfile();
  const merged = mergeProfiles({ base, local, remote: serverProfile });

  if (state.uploadConsent === 'granted' && !isSameJson(merged, remote.profile)) {
    const profile = attachDeletedKeys(merged, listRemovedKeys(serverProfile, merged));
    const newRevision = await dependencies.putRemote({ baseRevision: revision, profile });
    if (!newRevision) return false;
    revision = newRevision;
    serverProfile = merged;
  }
  if (!revision) return true;

  // The profile is written before the base. After a crash between the two, downloaded items look
  // like local edits, which is harmless; in the other order they would look like stale values.
  await dependencies.updateProfile((current) => {
    const rebased = mergeProfiles({ base: local, local: current, remote: merged });
    const updated = attachDeletedKeys(rebased, listRemovedKeys(serverProfile, rebased));
    return isSameJson(updated, current) ? current : updated;
  });
  await dependencies.writeState({
    uploadConsent: state.uploadConsent,
    base: { revision, profile: serverProfile },
    downloadedKeys: [...new Set([...(state.downloadedKeys ?? []), ...listRemovedKeys(merged, local)])],
  });
  return true;
}

/** Merges the account's profile into this device's and, with consent, uploads the result. */
export async function syncProfile(dependencies: ProfileSyncDependencies): Promise<void> {
  for (let attemptCount = 0; attemptCount < MAX_SYNC_ATTEMPTS; attemptCount += 1) {
    if (await attemptSync(dependencies)) return;
  }
  throw new Error(`The profile revision conflicted in each of ${MAX_SYNC_ATTEMPTS} sync attempts`);
}

/** Whether signing out now would discard edits that were meant for the account. */
export function hasUnsentEdits(profile: Profile, state: ProfileSyncState): boolean {
  if (state.uploadConsent !== 'granted') return false;
  return state.base ? !isSameJson(profile, state.base.profile) : countProfileItems(profile) > 0;
}

/** The profile that remains after a sign-out: whatever was never handed to the account. */
export function removeAccountData(profile: Profile, state: ProfileSyncState): Profile {
  if (state.uploadConsent === 'granted') return createEmptyProfile();
  const downloadedKeys = new Set(state.downloadedKeys);
  const people = profile.people
    .map((person) => ({
      ...person,
      items: person.items.filter(
        (item) => !downloadedKeys.has(getItemDeletionKey(person.id, getItemKey(item))),
      ),
    }))
    .filter(({ id, items }) => id === PRIMARY_PERSON_ID || items.length > 0 || !downloadedKeys.has(id));
  return { ...profile, people, deletedKeys: undefined };
}
