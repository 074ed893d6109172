import { GenerationalCache, memoiseByKey } from '../memoise';
import type { Dictionary } from './dictionary';
import type { PhraseState } from './find-phrase';
import { createUninflectedLemma, type Lemma } from './lemmatise-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';
import { lookUpWord } from './look-up-word';
import { resolveWord, splitWord } from './resolve-word';
import { getScriptLimitsAt } from './script-limits';
import { createUnknownPart, type WordPart } from './split-compound';
import { type Token, tokeniseText } from './tokenise-text';

/** A dictionary word that a phrase can continue with, and the number of segments that it covers. */
export interface PhraseStep extends Lemma {
  segmentCount: number;
}

export interface SegmentPart extends Pick<WordPart, 'end' | 'meaning' | 'isUncertain'> {
  /** Unique. Phrase states refer to a part by its id, so that they keep no evicted part in memory. */
  id: number;
  nativeSteps: readonly PhraseStep[];
  loanSteps: readonly PhraseStep[];
  canStartPhrase: boolean;
  initialState: PhraseState | undefined;
}

/** A token, or one part of a compound token, with offsets in the original text. */
export interface Segment {
  type: Token['type'];
  start: number;
  end: number;
  part: SegmentPart;
}

const WORD_CACHE_GENERATION_SIZE = 5000;
const LITERAL_CACHE_GENERATION_SIZE = 500;

/** In text without spaces, a token of more parts is a clause, which is unlikely to recur. */
const MAX_CACHED_PART_COUNT = 3;

const NO_STEPS: readonly PhraseStep[] = [];

let nextPartId = 0;

/** A step for each lemma that occurs in a phrase. A key with a space ("e 471") is two words of its phrase. */
function createSteps(
  lemmas: readonly Lemma[],
  segmentCount: number,
  { phraseWords }: Dictionary,
): readonly PhraseStep[] {
  let steps = NO_STEPS;
  for (const { key, rule } of lemmas) {
    if (!phraseWords.has(key) && !key.includes(' ')) continue;
    const step = { key, rule, segmentCount };
    steps = steps.length === 0 ? [step] : [...steps, step];
  }
  return steps;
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
  const id = nextPartId++;
  return { id, end, meaning, isUncertain, nativeSteps, loanSteps, canStartPhrase, initialState: undefined };
}

function createWordParts(tokenText: string, dictionary: Dictionary): SegmentPart[] {
  const loanDictionary = getDictionary(LOAN_LANGUAGE);
  const word = dictionary.createTokenKey(tokenText);
  const wholeWord = lookUpWord(word, dictionary);
  return resolveWord(word, wholeWord, dictionary).map((part, index, parts) => {
    let nativeSteps = createSteps(part.lemmas, 1, dictionary);
    let loanSteps = createSteps(part.loanLemmas, 1, loanDictionary);
    // A word that splits into parts can still be one word of a phrase.
    const isPhraseWord = wholeWord.lemmas.length > 0 || wholeWord.loanLemmas.length > 0;
    if (index === 0 && isPhraseWord && part.lemmas !== wholeWord.lemmas) {
      nativeSteps = nativeSteps.concat(createSteps(wholeWord.lemmas, parts.length, dictionary));
      loanSteps = loanSteps.concat(createSteps(wholeWord.loanLemmas, parts.length, loanDictionary));
    }
    return createSegmentPart(part, nativeSteps, loanSteps, dictionary);
  });
}

/** Numbers and punctuation match literally inside phrases such as "4 formaggi" and "St. Jacques". */
function createLiteralPart(tokenText: string, dictionary: Dictionary): SegmentPart {
  const lemmas = [createUninflectedLemma(tokenText.toLowerCase())];
  return createSegmentPart(
    createUnknownPart(0, tokenText.length),
    createSteps(lemmas, 1, dictionary),
    createSteps(lemmas, 1, getDictionary(LOAN_LANGUAGE)),
    dictionary,
  );
}

/** Words and literals have separate caches, because a question mark can be either. */
const getTokenResolver = memoiseByKey((dictionary: Dictionary) => {
  const wordCache = new GenerationalCache<string, readonly SegmentPart[]>(WORD_CACHE_GENERATION_SIZE);
  const literalCache = new GenerationalCache<string, readonly SegmentPart[]>(LITERAL_CACHE_GENERATION_SIZE);
  const maxCachedPartCount = dictionary.grammar.wordSeparation === 'none' ? MAX_CACHED_PART_COUNT : Infinity;
  return ({ type, text }: Token): readonly SegmentPart[] => {
    const cache = type === 'word' ? wordCache : literalCache;
    const cachedParts = cache.get(text);
    if (cachedParts) return cachedParts;
    const parts = type === 'word' ? createWordParts(text, dictionary) : [createLiteralPart(text, dictionary)];
    if (parts.length <= maxCachedPartCount) cache.set(text, parts);
    return parts;
  };
});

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

function appendSegments(
  segments: Segment[],
  token: Token,
  parts: readonly SegmentPart[],
  text: string,
  dictionary: Dictionary,
): void {
  const foldedLength = parts[parts.length - 1]?.end;
  let start = token.start;
  let foldedStart = 0;
  for (const part of parts) {
    let end = token.start + part.end;
    if (part.end === foldedLength) end = token.end;
    else if (foldedLength !== token.end - token.start) {
      end = findOriginalEnd(text, start, token.end, part.end - foldedStart, dictionary);
    }
    segments.push({ type: token.type, start, end, part });
    start = end;
    foldedStart = part.end;
  }
}

/** Where words are written without spaces, a space divides list elements as a comma does. */
function isListGap(previousToken: Token, token: Token, text: string): boolean {
  if (previousToken.type !== 'word' || token.type !== 'word') return false;
  if (!/\s/.test(text.slice(previousToken.end, token.start))) return false;
  return (
    !getScriptLimitsAt(previousToken.text, previousToken.text.length - 1).isAlphabetic ||
    !getScriptLimitsAt(token.text, 0).isAlphabetic
  );
}

export function segmentText(text: string, dictionary: Dictionary): Segment[] {
  const segments: Segment[] = [];
  const resolveToken = getTokenResolver(dictionary);
  const hasListGaps = dictionary.grammar.wordSeparation === 'none';
  let previousToken: Token | undefined;
  for (const token of tokeniseText(text)) {
    if (hasListGaps && previousToken && isListGap(previousToken, token, text)) {
      const comma: Token = { type: 'separator', text: ',', start: previousToken.end, end: token.start };
      appendSegments(segments, comma, resolveToken(comma), text, dictionary);
    }
    appendSegments(segments, token, resolveToken(token), text, dictionary);
    previousToken = token;
  }
  return segments;
}

/** Divides one word into shorter parts, even if the dictionary has the whole word. */
export function segmentCompound(text: string, dictionary: Dictionary): Segment[] {
  const word = dictionary.foldText(text);
  const parts = splitWord(word, dictionary, word.length - 1).map((part) =>
    createSegmentPart(part, NO_STEPS, NO_STEPS, dictionary),
  );
  const segments: Segment[] = [];
  appendSegments(segments, { type: 'word', text, start: 0, end: text.length }, parts, text, dictionary);
  return segments;
}
