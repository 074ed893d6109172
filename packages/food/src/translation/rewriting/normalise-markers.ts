import { isConjunction } from '../../analysis/clause-terms';
import type { MarkerId } from '../../data/data-schemas';
import type { LanguageCode } from '../../languages';
import { hasTrait } from '../food-traits';
import type { Word } from '../word';
import { isContentWord, isListSeparator, isNumber, isPart } from '../word-predicates';
import { reorderSuffixMarkers } from './reorder-suffix-markers';
import { restoreNegations } from './restore-negations';

const MAX_ABBREVIATION_LENGTH = 3;

/** The full stop of "m. Ei" or "4 buc.". */
function endsAbbreviation(words: readonly Word[], index: number): boolean {
  const previousWord = words[index - 1];
  if (words[index]?.text !== '.' || !previousWord) return false;
  const { marker, text, isSynonym } = previousWord;
  if (marker) return index < words.length - 1 && marker !== 'et_cetera' && !marker.endsWith('_suffix');
  const isUnit = hasTrait(previousWord, 'unit') || isPart(previousWord);
  return isUnit && isSynonym && text.length <= MAX_ABBREVIATION_LENGTH && isNumber(words[index - 2]);
}

function isRedundant(words: readonly Word[], index: number): boolean {
  const { marker, text } = words[index] as Word;
  if (marker === 'article' || endsAbbreviation(words, index)) return true;
  const previousMarker = words[index - 1]?.marker;
  if (!previousMarker) return false;
  if (/^[:：]$/.test(text)) return true;
  // A partitive article: "ou des frites".
  if (marker === 'of') return previousMarker !== 'article' && !previousMarker.endsWith('_suffix');
  // "Au vin et aux épices" is one list.
  return marker === 'flavoured' && isConjunction(words[index - 1]) && words[index - 3]?.marker === marker;
}

/** Whether the word is the verb that closes "kann Spuren von Ei enthalten" or "keine Nüsse enthalten". */
function isClosingVerb(words: readonly Word[], index: number, openMarker: MarkerId | undefined): boolean {
  const marker = words[index]?.marker;
  if (marker === 'may_contain_suffix') return openMarker === 'may_contain';
  const isFinalVerb =
    marker === 'contains_suffix' || (marker === 'contains' && !isContentWord(words[index + 1]));
  return isFinalVerb && (openMarker !== undefined || words[index - 1]?.isNegated === true);
}

/** Drops the closing verb of a statement, and reads a slash in its list as a comma. */
function simplifyStatements(words: readonly Word[]): Word[] {
  const simplifiedWords: Word[] = [];
  const enclosingMarkers: (MarkerId | undefined)[] = [];
  let openMarker: MarkerId | undefined;
  words.forEach((word, index) => {
    if (isClosingVerb(words, index, openMarker)) {
      openMarker = undefined;
      return;
    }
    const { role, marker, text } = word;
    simplifiedWords.push(openMarker && text === '/' ? { ...word, text: ',' } : word);
    if (text === '(') enclosingMarkers.push(openMarker);
    if (marker === 'contains' || marker === 'may_contain') openMarker = marker;
    else if (text === ')') openMarker = enclosingMarkers.pop();
    else if (role === 'punctuation' && !isListSeparator(word)) openMarker = undefined;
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
