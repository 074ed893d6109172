import { getItemKey, type Person } from '@menu/contract';
import type { DietItem } from '@menu/food';

/** An item of one person. Its `id` is unique across the party. */
export interface PartyItem extends DietItem {
  personId: string;
  /** Equal for the same restriction of two people. */
  itemKey: string;
}

/** The people who are eating, against whose items dishes are rated. */
export interface DiningParty {
  people: Person[];
  items: PartyItem[];
  /** Every person of the profile, eating or not. */
  allPeople: Person[];
}

export function createDiningParty(
  allPeople: Person[],
  excludedPersonIds: readonly string[] = [],
): DiningParty {
  const includedPeople = allPeople.filter((person) => !excludedPersonIds.includes(person.id));
  // Deleting the only included person must not leave a party for which every dish is green.
  const people = includedPeople.length > 0 ? includedPeople : allPeople;
  const items = people.flatMap((person) =>
    person.items.map((item, index) => ({
      ...item,
      id: `${person.id}/${index}`,
      personId: person.id,
      itemKey: getItemKey(item),
    })),
  );
  return { people, items, allPeople };
}
