import { memoiseByKey } from '../../memoise';

export type SlotName = 'head' | 'object';

export interface Template {
  parts: (string | { slot: SlotName })[];
  /** The grammatical case that each slot requires, from `{object:genitive}`. */
  cases: Partial<Record<SlotName, string>>;
  /** The template's own text, without its slots. */
  literalText: string;
  startsWithObject: boolean;
  endsWithObject: boolean;
  /** A word stands directly after the head and before the object. */
  hasPreposition: boolean;
}

export const parseTemplate = memoiseByKey((source: string): Template => {
  const cases: Template['cases'] = {};
  const parts = source
    .split(/(\{[^}]*\})/)
    .filter(Boolean)
    .map((part) => {
      const [, slot, grammaticalCase] = /^\{(head|object)(?::(\w+))?\}$/.exec(part) ?? [];
      if (slot !== 'head' && slot !== 'object') return part;
      cases[slot] = grammaticalCase;
      return { slot } as const;
    });
  return {
    parts,
    cases,
    literalText: parts.filter((part) => typeof part === 'string').join(''),
    hasPreposition: /^\{head[^}]*\} ?\p{L}[^{]*\{object/u.test(source),
    startsWithObject: source.startsWith('{object'),
    endsWithObject: /\{object[^}]*\}$/.test(source),
  };
});
