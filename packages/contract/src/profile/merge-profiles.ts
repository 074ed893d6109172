import type { DietItem } from '@menu/food';
import { getItemDeletionKey, getItemKey, isSameJson } from './item-identity';
import { createEmptyProfile, type Person, type Profile } from './profile';

/** `base` is the last version that both sides had. */
interface Versions<Value> {
  base: Value | undefined;
  local: Value | undefined;
  remote: Value | undefined;
}

const STRICTNESS_BY_SEVERITY = new Map([
  ['allergy', 3],
  ['intolerance', 2],
  ['avoid', 0],
]);
// A severity from a newer app version outranks "avoid", and never replaces one known to give red.
const UNKNOWN_SEVERITY_STRICTNESS = 1;

function getStrictness(item: DietItem): number {
  return STRICTNESS_BY_SEVERITY.get(item.severity) ?? UNKNOWN_SEVERITY_STRICTNESS;
}

/** The fields of `preferred`, with the stricter of the two severities. */
function combineItems(preferred: DietItem, other: DietItem): DietItem {
  const { severity } = getStrictness(other) > getStrictness(preferred) ? other : preferred;
  return { ...other, ...preferred, severity };
}

function indexItemsByKey(items: readonly DietItem[] = []): Map<string, DietItem> {
  const itemsByKey = new Map<string, DietItem>();
  for (const item of items) {
    const key = getItemKey(item);
    const duplicate = itemsByKey.get(key);
    itemsByKey.set(key, duplicate ? combineItems(duplicate, item) : item);
  }
  return itemsByKey;
}

function indexPeopleById(people: readonly Person[] = []): Map<string, Person> {
  return new Map(people.map((person) => [person.id, person]));
}

/**
 * Merges keyed entries. An entry that one side lacks is dropped only if the other side has not
 * changed it and the deletion is explicit. The server accepts explicit deletions alone, so every
 * remote deletion is explicit.
 */
function mergeEntries<Entry>(
  entries: Record<keyof Versions<Entry>, Map<string, Entry>>,
  isDeletedLocally: (key: string) => boolean,
  resolveConflict: (local: Entry, remote: Entry, base: Entry | undefined) => Entry,
): Entry[] {
  const keys = new Set([...entries.remote.keys(), ...entries.local.keys()]);
  return [...keys].flatMap((key) => {
    const base = entries.base.get(key);
    const local = entries.local.get(key);
    const remote = entries.remote.get(key);
    if (local && remote) return [resolveConflict(local, remote, base)];
    if (local) return isSameJson(local, base) ? [] : [local];
    if (remote && !(isDeletedLocally(key) && isSameJson(remote, base))) return [remote];
    return [];
  });
}

function mergeItem(local: DietItem, remote: DietItem, base: DietItem | undefined): DietItem {
  if (isSameJson(local, base)) return remote;
  if (isSameJson(remote, base)) return local;
  // With the `editedAt` of `local`, the result differs from the version that other devices have
  // seen, so this edit also beats their pending deletes.
  return combineItems(local, remote);
}

/** Takes each field from `remote`, unless `local` alone changed it. */
function mergeFields(versions: Versions<object>): Record<string, unknown> {
  const base: Record<string, unknown> = { ...versions.base };
  const local: Record<string, unknown> = { ...versions.local };
  const remote: Record<string, unknown> = { ...versions.remote };
  const fieldEntries = Object.keys({ ...local, ...remote }).map((name) => {
    const source = isSameJson(remote[name], base[name]) ? local : remote;
    return [name, source[name]] as const;
  });
  return Object.fromEntries(fieldEntries.filter(([, value]) => value !== undefined));
}

/** An item renamed differently on two devices becomes two items, which need distinct ids. */
function assignUniqueIds(items: readonly DietItem[]): DietItem[] {
  const usedIds = new Set<string>();
  return items.map((item) => {
    let id = item.id;
    while (usedIds.has(id)) id += '+';
    usedIds.add(id);
    return id === item.id ? item : { ...item, id };
  });
}

/**
 * Three-way merge that never loses an item: the stricter severity wins a conflict, an edit beats a
 * concurrent delete, and only keys in `local.deletedKeys` delete anything from `remote`. Without
 * `base` the result is the union. The result has no `deletedKeys`.
 */
export function mergeProfiles(profiles: { base?: Profile; local: Profile; remote: Profile }): Profile {
  const deletedKeys = new Set(profiles.local.deletedKeys);

  function mergePerson(local: Person, remote: Person, base: Person | undefined): Person {
    const items = mergeEntries(
      {
        base: indexItemsByKey(base?.items),
        local: indexItemsByKey(local.items),
        remote: indexItemsByKey(remote.items),
      },
      (itemKey) => deletedKeys.has(getItemDeletionKey(local.id, itemKey)),
      mergeItem,
    );
    return { ...mergeFields({ base, local, remote }), id: local.id, items: assignUniqueIds(items) };
  }

  const { base, local, remote } = profiles;
  const people = mergeEntries(
    {
      base: indexPeopleById(base?.people),
      local: indexPeopleById(local.people),
      remote: indexPeopleById(remote.people),
    },
    (personId) => deletedKeys.has(personId),
    mergePerson,
  );
  const fields = mergeFields({ base, local, remote });
  delete fields.deletedKeys;
  return { ...fields, people: people.length > 0 ? people : createEmptyProfile().people };
}
