import type { Grammar } from '../../data/data-schemas';
import type { Word } from '../word';

/** A fragment of output text. Without `word` it is a template's own text. */
export interface Fragment {
  text: string;
  word?: Word;
}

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
