import type { Person } from '@menu/contract';
import type { DiningParty } from '../profile/dining-party';
import { getSeverityForItems, type DishReason, type ReasonSeverity } from './rate-dish';

export interface PersonRating {
  person: Person;
  status: ReasonSeverity;
}

/** The status of a dish for each person who is eating and has items. */
export function listPersonRatings(
  reasons: readonly DishReason[],
  { people, items }: DiningParty,
): PersonRating[] {
  return people
    .filter((person) => person.items.length > 0)
    .map((person) => {
      const personItems = items.filter(({ personId }) => personId === person.id);
      return { person, status: getSeverityForItems(reasons, personItems) };
    });
}
