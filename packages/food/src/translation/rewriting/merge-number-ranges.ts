import { createWord, type Word } from '../word';

/** Merges "2 a 4" into the number "2–4". Before a food, the same preposition introduces a flavour. */
export function mergeNumberRanges(words: readonly Word[]): Word[] {
  const mergedWords: Word[] = [];
  for (const word of words) {
    const minimum = mergedWords[mergedWords.length - 2];
    const isRange =
      word.role === 'number' &&
      minimum?.role === 'number' &&
      mergedWords[mergedWords.length - 1]?.marker === 'flavoured';
    if (isRange)
      mergedWords.splice(
        -2,
        2,
        createWord('number', `${minimum.text}–${word.text}`, minimum.start, word.end),
      );
    else mergedWords.push(word);
  }
  return mergedWords;
}
