import { applyProfileEdit, type Person, type Profile } from '@menu/contract';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useServices } from '../../services/services-context';
import { useProfileStore } from './profile-store';

export type PersonChange = { type: 'save'; person: Person } | { type: 'delete'; personId: string };

function applyPersonChange(people: Person[], change: PersonChange): Person[] {
  if (change.type === 'delete') return people.filter(({ id }) => id !== change.personId);
  if (!people.some(({ id }) => id === change.person.id)) return [...people, change.person];
  return people.map((person) => (person.id === change.person.id ? change.person : person));
}

/** Stores a change to `before`, the profile that the editor opened with. Changes synced since are kept. */
export function usePersonMutation(before: Profile): UseMutationResult<void, Error, PersonChange> {
  const { clock } = useServices();
  const profileStore = useProfileStore();
  return useMutation({
    mutationFn(change) {
      const after = { ...before, people: applyPersonChange(before.people, change) };
      const editedAt = new Date(clock.now()).toISOString();
      const applyEdit = (current: Profile): Profile => applyProfileEdit({ current, before, after, editedAt });
      return profileStore.getState().status === 'ready'
        ? profileStore.updateValue(applyEdit)
        : profileStore.replaceValue(applyEdit(before));
    },
  });
}
