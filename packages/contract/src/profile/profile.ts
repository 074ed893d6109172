import { dietItemSchema, type DietItem } from '@menu/food';
import { z } from 'zod';

/** Fixed, so that the first person of two devices is merged into one person. */
export const PRIMARY_PERSON_ID = 'primary';

export const MAX_PEOPLE_PER_PROFILE = 20;
export const MAX_ITEMS_PER_PERSON = 200;
export const MAX_PERSON_NAME_LENGTH = 40;
export const MAX_ITEM_LABEL_LENGTH = 100;

export interface Person {
  id: string;
  name?: string;
  items: DietItem[];
}

export interface Profile {
  people: Person[];
  /** Keys of the people and items deleted on this device since the last sync. */
  deletedKeys?: string[];
}

// The limits above apply to edits. These schemas have none, because a merge of two valid profiles
// can exceed them and must remain readable. Loose objects keep the fields of newer app versions.
export const personSchema: z.ZodType<Person, Person> = z.looseObject({
  id: z.string().min(1),
  name: z.string().optional(),
  items: z.array(dietItemSchema),
});

export const profileSchema: z.ZodType<Profile, Profile> = z.looseObject({
  people: z.array(personSchema).min(1),
  deletedKeys: z.array(z.string()).optional(),
});

export function createEmptyProfile(): Profile {
  return { people: [{ id: PRIMARY_PERSON_ID, items: [] }] };
}

export function countProfileItems(profile: Profile): number {
  return profile.people.reduce((itemCount, person) => itemCount + person.items.length, 0);
}
