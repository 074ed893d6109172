import type { Grammar } from '../data/data-schemas';
import { memoiseByKey } from '../memoise';
import { compilePattern } from './inflect-name';
import type { Word } from './syntax-tree';

/** A fragment of output text. Without `word` it is a template's own text. */
export interface Fragment {
  text: string;
  word?: Word;
}

type SlotName = 'head' | 'object';

export interface Template {
  parts: (string | { slot: SlotName })[];
  /** The grammatical case that each slot requires, from `{object:genitive}`. */
  cases: Partial<Record<SlotName, string>>;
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
  return { parts, cases };
});

export function getLiteralText({ parts }: Template): string {
  return parts.filter((part) => typeof part === 'string').join('');
}

export function joinFragments(fragments: readonly Fragment[]): string {
  return fragments.map(({ text }) => text).join('');
}

/** Text next to an empty slot loses its outer whitespace, and the brackets that would set it off from a head. */
export function fillTemplate({ parts }: Template, slots: Record<SlotName, readonly Fragment[]>): Fragment[] {
  const fragments = parts.flatMap((part) => (typeof part === 'string' ? [{ text: part }] : slots[part.slot]));
  return fragments
    .map((fragment, index) => {
      if (fragment.word) return fragment;
      let { text } = fragment;
      if (index === 0) text = text.replace(/^[\s,、，،(（]+/, '');
      if (index === fragments.length - 1 && !slots.object.includes(fragment))
        text = text.replace(slots.head.length === 0 ? /[\s)）]+$/ : /\s+$/, '');
      return { text };
    })
    .filter(({ text }) => text !== '');
}

function matchesContext(pattern: string | undefined, fragment: Fragment | undefined): boolean {
  return (
    pattern === undefined || compilePattern(pattern).test(fragment?.text.toLowerCase().normalize('NFD') ?? '')
  );
}

/** Adapts template text to its neighbours: French "de" before a vowel, Korean particles after a consonant. */
export function applyContractions(
  fragments: readonly Fragment[],
  { contractions = [] }: Grammar,
): Fragment[] {
  return fragments.map((fragment, index) => {
    if (fragment.word) return fragment;
    // A template's leading space is absent at the start of the text.
    const leadingSpace = index === 0 ? ' ' : '';
    const contraction = contractions.find(
      ({ text, previousPattern, nextPattern }) =>
        (nextPattern ? (leadingSpace + fragment.text).endsWith(text) : fragment.text.startsWith(text)) &&
        matchesContext(previousPattern, fragments[index - 1]) &&
        matchesContext(nextPattern, fragments[index + 1]),
    );
    if (!contraction) return fragment;
    const text = (leadingSpace + fragment.text).replace(contraction.text, contraction.replacement);
    return { text: index === 0 ? text.trimStart() : text };
  });
}
