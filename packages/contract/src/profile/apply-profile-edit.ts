import { getItemKey, isSameJson, listDeletionKeys, listRemovedKeys } from './item-identity';
import { mergeProfiles } from './merge-profiles';
import type { Profile } from './profile';

export interface ProfileEdit {
  /** The stored profile, which a sync may have changed since the editor opened. */
  current: Profile;
  /** The profile that the editor opened with. */
  before: Profile;
  after: Profile;
  /** ISO time. It marks an item as edited, even back to an earlier value; it never orders edits. */
  editedAt: string;
}

function markEditedItems({ before, after, editedAt }: ProfileEdit): Profile {
  const people = after.people.map((person) => {
    const previousItems = before.people.find(({ id }) => id === person.id)?.items ?? [];
    const previousItemsByKey = new Map(previousItems.map((item) => [getItemKey(item), item]));
    const items = person.items.map((item) =>
      isSameJson(item, previousItemsByKey.get(getItemKey(item))) ? item : { ...item, editedAt },
    );
    return { ...person, items };
  });
  return { ...after, people };
}

/** Returns `profile` with those of `deletedKeys` that name something absent from it. */
export function attachDeletedKeys(profile: Profile, deletedKeys: readonly string[]): Profile {
  const presentKeys = new Set(listDeletionKeys(profile));
  const absentKeys = [...new Set(deletedKeys)].filter((key) => !presentKeys.has(key));
  return absentKeys.length > 0 ? { ...profile, deletedKeys: absentKeys } : profile;
}

/** Applies the user's change from `before` to `after` onto `current`, and records its deletions. */
export function applyProfileEdit(edit: ProfileEdit): Profile {
  const { current, before, after } = edit;
  const local = { ...markEditedItems(edit), deletedKeys: listRemovedKeys(before, after) };
  const merged = mergeProfiles({ base: before, local, remote: current });
  return attachDeletedKeys(merged, [...(current.deletedKeys ?? []), ...listRemovedKeys(current, merged)]);
}
