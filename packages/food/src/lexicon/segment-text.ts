import { memoiseByKey } from '../memoise';
import type { Dictionary } from './dictionary';
import type { PhraseState } from './find-phrase';
import type { Lemma } from './lemmatise-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';
import { lookUpWord } from './look-up-word';
import { resolveWord } from './resolve-word';
import { getScriptLimits } from './script-limits';
import { createUnknownPart, type WordPart } from './split-compound';
import { type Token, tokeniseText } from './tokenise-text';

/** A dictionary word that a phrase can continue with, and the number of segments that it covers. */
export interface PhraseStep extends Lemma {
  segmentCount: number;
}

export interface SegmentPart extends Pick<WordPart, 'end' | 'meaning' | 'isUncertain'> {
  nativeSteps: readonly PhraseStep[];
  loanSteps: readonly PhraseStep[];
  canStartPhrase: boolean;
  initialState?: PhraseState;
}

/** A token, or one part of a compound token, with offsets in the original text. */
export interface Segment {
  type: Token['type'];
  start: number;
  end: number;
  part: SegmentPart;
}

const MAX_CACHED_WORD_COUNT = 5000;

function createSteps(lemmas: readonly Lemma[], segmentCount: number): PhraseStep[] {
  return lemmas.map(({ key, rule }) => ({ key, rule, segmentCount }));
}

function createSegmentPart(
  { end, meaning, isUncertain }: WordPart,
  nativeSteps: readonly PhraseStep[],
  loanSteps: readonly PhraseStep[],
  dictionary: Dictionary,
): SegmentPart {
  const canStartPhrase =
    nativeSteps.some(({ key }) => dictionary.phrasePrefixes.has(key)) ||
    loanSteps.some(({ key }) => getDictionary(LOAN_LANGUAGE).phrasePrefixes.has(key));
  return { end, meaning, isUncertain, nativeSteps, loanSteps, canStartPhrase, initialState: undefined };
}

const getWordResolver = memoiseByKey((dictionary: Dictionary) =>
  memoiseByKey((tokenText: string): SegmentPart[] => {
    const word = dictionary.createTokenKey(tokenText);
    const wholeWord = lookUpWord(word, dictionary);
    return resolveWord(word, wholeWord, dictionary).map((part, index, parts) => {
      const nativeSteps = createSteps(part.lemmas, 1);
      const loanSteps = createSteps(part.loanLemmas, 1);
      // A word that splits into parts can still be one word of a phrase.
      if (index === 0 && part.lemmas !== wholeWord.lemmas) {
        nativeSteps.push(...createSteps(wholeWord.lemmas, parts.length));
        loanSteps.push(...createSteps(wholeWord.loanLemmas, parts.length));
      }
      return createSegmentPart(part, nativeSteps, loanSteps, dictionary);
    });
  }, MAX_CACHED_WORD_COUNT),
);

/** Numbers and punctuation match literally inside phrases such as "4 formaggi" and "St. Jacques". */
const getLiteralResolver = memoiseByKey((dictionary: Dictionary) =>
  memoiseByKey((tokenText: string): SegmentPart => {
    const steps = createSteps([{ key: tokenText.toLowerCase() }], 1);
    return createSegmentPart(createUnknownPart(0, tokenText.length), steps, steps, dictionary);
  }, MAX_CACHED_WORD_COUNT),
);

/** Folding changes a word's length (ß, half-width kana), so a part's end is searched in the original text. */
function findOriginalEnd(
  text: string,
  start: number,
  maxEnd: number,
  foldedLength: number,
  dictionary: Dictionary,
): number {
  let end = start;
  while (end < maxEnd && dictionary.foldText(text.slice(start, end + 1)).length <= foldedLength) end++;
  return end;
}

function appendWordSegments(segments: Segment[], token: Token, text: string, dictionary: Dictionary): void {
  const parts = getWordResolver(dictionary)(token.text);
  const foldedLength = parts[parts.length - 1]?.end;
  let start = token.start;
  let foldedStart = 0;
  for (const part of parts) {
    let end = token.start + part.end;
    if (part.end === foldedLength) end = token.end;
    else if (foldedLength !== token.end - token.start) {
      end = findOriginalEnd(text, start, token.end, part.end - foldedStart, dictionary);
    }
    segments.push({ type: 'word', start, end, part });
    start = end;
    foldedStart = part.end;
  }
}

/** Where words are written without spaces, a space divides list elements as a comma does. */
function isListGap(previousToken: Token, token: Token, text: string): boolean {
  if (previousToken.type !== 'word' || token.type !== 'word') return false;
  if (!/\s/.test(text.slice(previousToken.end, token.start))) return false;
  const adjacentCharacters = [previousToken.text.slice(-1), token.text.charAt(0)];
  return adjacentCharacters.some((character) => !getScriptLimits(character).isAlphabetic);
}

export function segmentText(text: string, dictionary: Dictionary): Segment[] {
  const segments: Segment[] = [];
  const resolveLiteral = getLiteralResolver(dictionary);
  let previousToken: Token | undefined;
  for (const token of tokeniseText(text)) {
    if (
      dictionary.grammar.wordSeparation === 'none' &&
      previousToken &&
      isListGap(previousToken, token, text)
    ) {
      segments.push({
        type: 'separator',
        start: previousToken.end,
        end: token.start,
        part: resolveLiteral(','),
      });
    }
    if (token.type === 'word') appendWordSegments(segments, token, text, dictionary);
    else
      segments.push({
        type: token.type,
        start: token.start,
        end: token.end,
        part: resolveLiteral(token.text),
      });
    previousToken = token;
  }
  return segments;
}
