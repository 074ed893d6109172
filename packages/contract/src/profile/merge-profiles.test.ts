import { describe, expect, it } from 'vitest';
import { applyProfileEdit } from './apply-profile-edit';
import { mergeProfiles } from './merge-profiles';
import { PRIMARY_PERSON_ID, profileSchema } from './profile';

function createItem(allergenCode, severity = 'allergy', id = allergenCode) {
  return { id, kind: 'allergen', allergenCode, label: allergenCode, severity };
}

function createProfile(items, ...otherPeople) {
  return { people: [{ id: PRIMARY_PERSON_ID, items }, ...otherPeople] };
}

function editProfile(before, after) {
  return applyProfileEdit({ current: before, before, after, editedAt: '2026-01-01T00:00:00Z' });
}

function describeItems(profile) {
  return profile.people.flatMap(({ items }) => items.map((item) => `${item.label} ${item.severity}`));
}

const milk = createItem('milk');
const eggs = createItem('eggs');

describe('mergeProfiles', () => {
  it('gives the union without a base', () => {
    const merged = mergeProfiles({ local: createProfile([milk]), remote: createProfile([eggs]) });
    expect(describeItems(merged)).toEqual(['eggs allergy', 'milk allergy']);
  });

  it.each([
    ['allergy', 'intolerance', 'allergy'],
    ['intolerance', 'allergy', 'allergy'],
    ['avoid', 'intolerance', 'intolerance'],
    ['avoid', 'future_severity', 'future_severity'],
  ])(
    'merges %s and %s, added under different ids, into one %s',
    (localSeverity, remoteSeverity, expected) => {
      const local = createProfile([createItem('milk', localSeverity, 'local-id')]);
      const remote = createProfile([createItem('milk', remoteSeverity, 'remote-id')]);
      expect(describeItems(mergeProfiles({ local, remote }))).toEqual([`milk ${expected}`]);
    },
  );

  it('accepts a lowered severity that nothing contests', () => {
    const base = createProfile([milk]);
    const local = editProfile(base, createProfile([createItem('milk', 'intolerance')]));
    expect(describeItems(mergeProfiles({ base, local, remote: base }))).toEqual(['milk intolerance']);
  });

  it('accepts an explicit delete', () => {
    const base = createProfile([milk, eggs]);
    const local = editProfile(base, createProfile([eggs]));
    expect(describeItems(mergeProfiles({ base, local, remote: base }))).toEqual(['eggs allergy']);
  });

  it('restores an item that is missing locally without a delete', () => {
    const base = createProfile([milk]);
    expect(mergeProfiles({ base, local: createProfile([]), remote: base })).toEqual(base);
  });

  it('keeps an item that was edited concurrently with its delete', () => {
    const base = createProfile([milk]);
    const local = editProfile(base, createProfile([]));
    const remote = editProfile(base, createProfile([createItem('milk', 'intolerance')]));
    expect(describeItems(mergeProfiles({ base, local, remote }))).toEqual(['milk intolerance']);
  });

  it('keeps every item of a person who was edited concurrently with their delete', () => {
    const base = createProfile([], { id: 'child', items: [milk] });
    const local = editProfile(base, createProfile([]));
    const remote = editProfile(base, createProfile([], { id: 'child', items: [milk, eggs] }));
    expect(describeItems(mergeProfiles({ base, local, remote }))).toEqual(['milk allergy', 'eggs allergy']);
  });

  it('combines a rename of a person with an item added elsewhere', () => {
    const base = createProfile([], { id: 'child', name: 'Mia', items: [] });
    const local = createProfile([], { id: 'child', name: 'Amelia', items: [] });
    const remote = createProfile([], { id: 'child', name: 'Mia', items: [milk] });
    expect(mergeProfiles({ base, local, remote }).people[1]).toEqual({
      id: 'child',
      name: 'Amelia',
      items: [milk],
    });
  });

  it('gives distinct ids to an item that was renamed differently on each side', () => {
    const [base, local, remote] = ['kiwi', 'mango', 'papaya'].map((label) =>
      createProfile([{ id: 'fruit', kind: 'custom', label, severity: 'allergy' }]),
    );
    const { items } = mergeProfiles({ base, local, remote }).people[0];
    expect(new Set(items.map(({ id }) => id)).size).toBe(2);
  });

  it('keeps the kinds and fields of a newer app version', () => {
    const item = { id: 'x', kind: 'additive', label: 'E621', severity: 'severe', threshold: { mg: 5 } };
    const remote = { theme: 'new', people: [{ id: PRIMARY_PERSON_ID, birthYear: 2019, items: [item] }] };
    expect(mergeProfiles({ local: createProfile([]), remote: profileSchema.parse(remote) })).toEqual(remote);
  });
});

describe('applyProfileEdit', () => {
  it('keeps an item that a sync added while the editor was open', () => {
    const edited = applyProfileEdit({
      current: createProfile([milk, eggs]),
      before: createProfile([milk]),
      after: createProfile([]),
      editedAt: '2026-01-01T00:00:00Z',
    });
    expect(describeItems(edited)).toEqual(['eggs allergy']);
  });

  it('cancels the delete of an item that is added again', () => {
    const withoutMilk = editProfile(createProfile([milk]), createProfile([]));
    expect(editProfile(withoutMilk, createProfile([milk])).deletedKeys).toBeUndefined();
  });
});
