import type { Grammar } from '../data/data-schemas';

/** A language whose `part_of` template has a preposition does not normally modify nouns by juxtaposition. */
export function needsPreposition({ modifierPosition, templates }: Grammar): boolean {
  return modifierPosition === 'after' && /\} *[^\s{][^{]*\{/.test(templates.part_of ?? templates.of ?? '');
}
