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
  /** The template's own text, without its slots. */
  literalText: string;
  startsWithObject: boolean;
  endsWithObject: boolean;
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
    startsWithObject: source.startsWith('{object'),
    endsWithObject: /\{object[^}]*\}$/.test(source),
  };
});

export function joinFragments(fragments: readonly Fragment[]): string {
  return fragments.reduce((joinedText, { text }) => joinedText + text, '');
}

/** Latin-script words keep a space between them even in a language that writes none. */
export function joinWithSpaces(
  groups: readonly Fragment[][],
  { wordSeparation }: Pick<Grammar, 'wordSeparation'>,
): Fragment[] {
  if (groups.length === 1) return groups[0] as Fragment[];
  const fragments: Fragment[] = [];
  for (const group of groups) {
    const previousFragment = fragments[fragments.length - 1];
    if (previousFragment && group[0]) {
      const needsSpace =
        wordSeparation !== 'none' || (/\w$/.test(previousFragment.text) && /^\w/.test(group[0].text));
      if (needsSpace) fragments.push({ text: ' ' });
    }
    fragments.push(...group);
  }
  return fragments;
}

/** Text next to an empty slot loses its outer whitespace, and the brackets that would set it off from a head. */
export function fillTemplate({ parts }: Template, slots: Record<SlotName, readonly Fragment[]>): Fragment[] {
  const filledParts = parts.filter((part) => typeof part === 'string' || slots[part.slot].length > 0);
  const fragments: Fragment[] = [];
  filledParts.forEach((part, index) => {
    if (typeof part !== 'string') {
      for (const fragment of slots[part.slot]) fragments.push(fragment);
      return;
    }
    let text = index === 0 ? part.replace(/^[\s,、，،(（]+/, '') : part;
    if (index === filledParts.length - 1)
      text = text.replace(slots.head.length === 0 ? /[\s)）]+$/ : /\s+$/, '');
    if (text !== '') fragments.push({ text });
  });
  return fragments;
}

function matchesContext(pattern: string | undefined, fragment: Fragment | undefined): boolean {
  return (
    pattern === undefined || compilePattern(pattern).test(fragment?.text.toLowerCase().normalize('NFD') ?? '')
  );
}

/** Adapts template text to its neighbours: French "de" before a vowel, Korean particles after a consonant. */
export function applyContractions(fragments: Fragment[], { contractions }: Grammar): Fragment[] {
  if (!contractions) return fragments;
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
