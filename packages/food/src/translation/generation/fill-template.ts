import type { SlotName, Template } from '../grammar/parse-template';
import type { Fragment } from './fragments';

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
