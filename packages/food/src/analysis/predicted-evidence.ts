import { type Composition, expandIdentities, createComposition } from '../graph/composition';
import type { LanguageCode } from '../languages';

export interface WordPrediction {
  certainIds: readonly string[];
  possibleIds: readonly string[];
}

/** Predicts the allergens of a word that the lexicon does not know. */
export type WordPredictor = (word: string, language: LanguageCode) => WordPrediction | undefined;

interface TextRange {
  start: number;
  end: number;
}

/** Latin letters and katakana. */
const WORD_CHARACTER_PATTERN = /[A-Za-zＡ-Ｚａ-ｚ\u00c0-\u024f\u30a1-\u30fa\u30fc]/;

const MAX_EXTENSION_LENGTH = 40;

/** A misspelled compound splits into known and unknown parts, and the predictor needs the whole word. */
export function findEnclosingWord(text: string, range: TextRange): TextRange {
  const isJoined = (offset: number): boolean =>
    WORD_CHARACTER_PATTERN.test(text.charAt(offset - 1)) && WORD_CHARACTER_PATTERN.test(text.charAt(offset));
  let { start, end } = range;
  while (isJoined(start) && range.start - start < MAX_EXTENSION_LENGTH) start--;
  while (isJoined(end) && end - range.end < MAX_EXTENSION_LENGTH) end++;
  return { start, end };
}

export function createPredictedComposition({ certainIds, possibleIds }: WordPrediction): Composition {
  return createComposition({
    is: expandIdentities(certainIds),
    often: expandIdentities(possibleIds),
    unspecified: [...certainIds, ...possibleIds],
  });
}
