import isEqual from 'fast-deep-equal';
import { normaliseDeclaration } from './declaration';
import type { DraftDish } from './draft-menu';

const SCALAR_FIELDS = ['section', 'name', 'description', 'price'] as const;

export type ConflictingDishField = (typeof SCALAR_FIELDS)[number];

/** `base` is the value that the editor loaded, `edited` what they made of it, `current` what is stored now. */
export interface EditVersions<T> {
  base: T;
  edited: T;
  current: T;
}

/** Three-way merge that applies the additions and removals of both sides. */
export function mergeLists<T>({ base, edited, current }: EditVersions<T[]>): T[] {
  if (isEqual(base, edited)) return current;
  const retained = edited.filter((element) => current.includes(element) || !base.includes(element));
  const addedConcurrently = current.filter((element) => !base.includes(element) && !edited.includes(element));
  return [...retained, ...addedConcurrently];
}

/** The fields that both sides changed to different values, which only a person can resolve. */
export function listConflictingFields({
  base,
  edited,
  current,
}: EditVersions<DraftDish>): ConflictingDishField[] {
  return SCALAR_FIELDS.filter((field) => new Set([base[field], edited[field], current[field]]).size === 3);
}

/** Three-way merge, field by field. In a conflicting field `edited` wins. */
export function mergeDish({ base, edited, current }: EditVersions<DraftDish>): DraftDish {
  const mergeField = <Field extends keyof DraftDish>(field: Field): DraftDish[Field] =>
    edited[field] === base[field] ? current[field] : edited[field];
  const getVersions = <Field extends keyof DraftDish>(field: Field): EditVersions<DraftDish[Field]> => ({
    base: base[field],
    edited: edited[field],
    current: current[field],
  });
  return {
    id: current.id,
    section: mergeField('section'),
    name: mergeField('name'),
    description: mergeField('description'),
    ingredients: mergeLists(getVersions('ingredients')),
    price: mergeField('price'),
    isSoldOut: mergeField('isSoldOut'),
    ...normaliseDeclaration(mergeLists(getVersions('contains')), mergeLists(getVersions('mayContain'))),
    isConfirmed: mergeField('isConfirmed'),
  };
}
