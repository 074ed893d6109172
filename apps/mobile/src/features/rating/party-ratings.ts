import type { Person } from '@menu/contract';
import type { DiningParty, PartyItem } from '../profile/dining-party';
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

/** The items of the people for whom no reason is red. */
export function listUndecidedItems(reasons: readonly DishReason[], items: readonly PartyItem[]): PartyItem[] {
  const redPersonIds = items
    .filter((item) => getSeverityForItems(reasons, [item]) === 'red')
    .map(({ personId }) => personId);
  return items.filter(({ personId }) => !redPersonIds.includes(personId));
}

/** Omits what could not be checked when it concerns only people for whom the dish is already red. */
export function listRelevantReasons(
  reasons: readonly DishReason[],
  items: readonly PartyItem[],
): DishReason[] {
  const undecidedIds = listUndecidedItems(reasons, items).map(({ id }) => id);
  return reasons.filter(
    ({ certainty, itemIds }) =>
      certainty !== 'unknown' || itemIds.length === 0 || itemIds.some((id) => undecidedIds.includes(id)),
  );
}
