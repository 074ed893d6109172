import type { Grammar } from '../../data/data-schemas';
import { compilePattern } from '../grammar/inflect-name';
import type { Fragment } from './fragments';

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
