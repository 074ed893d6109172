import { isConjunction } from '../../analysis/clause-terms';
import type { MarkerId } from '../../data/data-schemas';
import type { LanguageCode } from '../../languages';
import type { Word } from '../word';
import { isContentWord, isListSeparator } from '../word-predicates';
import { reorderSuffixMarkers } from './reorder-suffix-markers';
import { restoreNegations } from './restore-negations';

/** Whether the word at `index` adds nothing to the marker before it. */
function isRedundant(words: readonly Word[], index: number): boolean {
  const { marker, text } = words[index] as Word;
  const previousMarker = words[index - 1]?.marker;
  if (marker === 'article') return true;
  if (!previousMarker || previousMarker === 'et_cetera') return false;
  if (/^[:：]$/.test(text)) return true;
  if (previousMarker.endsWith('_suffix')) return false;
  // The full stop of an abbreviation: "m. Ei".
  if (text === '.') return index < words.length - 1;
  // A partitive: "ou des frites".
  if (marker === 'of') return previousMarker !== 'article';
  // "Au vin et aux épices" is one list.
  return marker === 'flavoured' && isConjunction(words[index - 1]) && words[index - 3]?.marker === marker;
}

/** Within a statement, drops the verb that closes "kann Spuren von Ei enthalten" and reads a slash as a comma. */
function simplifyStatements(words: readonly Word[]): Word[] {
  const simplifiedWords: Word[] = [];
  let openMarker: MarkerId | undefined;
  words.forEach((word, index) => {
    const { marker } = word;
    const nextWord = words[index + 1];
    const isClosingVerb =
      marker === 'contains_suffix' ||
      (marker === 'contains' && !isContentWord(nextWord)) ||
      (marker === 'may_contain_suffix' && openMarker === 'may_contain');
    if (openMarker && isClosingVerb) {
      openMarker = undefined;
      return;
    }
    simplifiedWords.push(openMarker && word.text === '/' ? { ...word, text: ',' } : word);
    if (marker === 'contains' || marker === 'may_contain') openMarker = marker;
    if (word.role === 'punctuation' && !isListSeparator(word)) openMarker = undefined;
  });
  return simplifiedWords;
}

/** Moves a clause-final "not" before the word or the statement that it negates: "vegan değil". */
function preposeNegations(sourceWords: Word[]): Word[] {
  if (sourceWords.every(({ marker }) => marker !== 'not')) return sourceWords;
  const words: Word[] = [];
  sourceWords.forEach((word, index) => {
    const nextRole = sourceWords[index + 1]?.role ?? 'punctuation';
    if (word.marker !== 'not' || nextRole !== 'punctuation' || !isContentWord(sourceWords[index - 1])) {
      words.push(word);
      return;
    }
    const marker = sourceWords[index - 2]?.marker;
    words.splice(marker === 'without' || marker === 'suitable_for' ? -2 : -1, 0, word);
  });
  return words;
}

/** Rewrites the words so that every marker precedes its object, and none is redundant or implied. */
export function normaliseMarkers(sourceWords: readonly Word[], language: LanguageCode): Word[] {
  const words = simplifyStatements(sourceWords.filter((_, index) => !isRedundant(sourceWords, index)));
  return preposeNegations(reorderSuffixMarkers(restoreNegations(words, language)));
}
