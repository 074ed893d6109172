import { memoiseByKey } from '../memoise';
import { CHARACTER_CLASS, getCharacterClass, MAX_CODE_UNIT } from './character-classes';

export type PunctuationType =
  'separator' | 'clause_end' | 'sentence_end' | 'colon' | 'open_bracket' | 'close_bracket';

export interface Token {
  /** A `symbol` is punctuation without meaning to the analyser, such as an asterisk or a currency sign. */
  type: 'word' | 'number' | 'percentage' | 'symbol' | PunctuationType;
  /** The token in Unicode form NFKC. */
  text: string;
  /** Offsets in the original text. */
  start: number;
  end: number;
}

/** A word with digits: an E-number that no unit follows, or a vitamin code. */
const CODE_PATTERN =
  /(?:[eEеЕεΕ]|[iI][nN][sS])[ \t-]*\d{3,4}(?!\d|\s*(?:gr?|GR?|[mc]l|[MC]L)(?![a-zA-Z]))[a-fA-FабсеАБСЕ]?(?:\([a-fivA-FIV]{1,3}\)|[ivIV]{0,3})|[bdkBDK]\d\d?(?!\d)/y;

/** The length of "INS", the longest run of letters that starts a code. */
const MAX_CODE_LETTER_COUNT = 3;

/** A number with its unit. */
const NUMBER_PATTERN =
  /\p{Nd}+(?:[.,xX×⁄]\p{Nd}+)*(?:[ \t]*(?:%|(?:[kmKM]?[gG][rR]?|[mcdMCD]?[lL]|[mcMC][mM]|[oO][zZ]|°[cCfF])(?![\p{L}'’])))?/uy;

/** Signs that stand for a word: a conjunction, an ellipsis, or question marks in place of a list element. */
const WORD_SIGN_PATTERNS = new Map([
  ['&', /&/y],
  ['+', /\+/y],
  ['.', /\.{3}/y],
  ['?', /(?<=(?:^|[,(]) ?)\?+/y],
]);

/** Without a space on each side, "-" is a hyphen, which only divides words. */
const DASH_PATTERN = /(?<=\s)-(?=\s)/y;

// prettier-ignore
const PUNCTUATION_CHARACTERS: [PunctuationType, string][] = [
  ['separator', ',/|\\-–—•·・、،˒'],
  ['clause_end', ';\n؛'],
  ['sentence_end', '.!?。।؟'],
  ['colon', ':'],
  ['open_bracket', '([{【〔'],
  ['close_bracket', ')]}】〕'],
];

const PUNCTUATION_TYPES = new Map(
  PUNCTUATION_CHARACTERS.flatMap(([type, characters]) =>
    [...characters].map((character): [string, PunctuationType] => [character, type]),
  ),
);

/** Emoji and U+FFFD can stand for an ingredient, so they are words that the lexicon does not know. */
export const PICTOGRAPH_PATTERN = /^[\u{1f000}-\u{1faff}\ufffd]/u;

/** A character with the marks that NFKC composes with it: accents, Hangul jamo, half-width voicing marks. */
const CHARACTER_CLUSTER_PATTERN = /[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;

/** Text of only printable ASCII and Latin-1 letters is already normalised. */
const NON_BASIC_CHARACTER_PATTERN = /[^ -~À-ÿ]/;

/** Both characters are typed as apostrophes, but Unicode classes them as a letter and an accent. */
const APOSTROPHE_SUBSTITUTE_PATTERN = /[ʼ´]/g;

const MAX_CACHED_CLUSTER_COUNT = 10_000;

const normaliseCluster = memoiseByKey(
  (cluster: string) => cluster.normalize('NFKC'),
  MAX_CACHED_CLUSTER_COUNT,
);

function createToken(type: Token['type'], text: string, start: number, end: number): Token {
  return { type, text: text.slice(start, end), start, end };
}

function findMatchEnd(stickyPattern: RegExp, text: string, start: number): number | undefined {
  stickyPattern.lastIndex = start;
  return stickyPattern.test(text) ? stickyPattern.lastIndex : undefined;
}

function readWord(text: string, start: number): Token {
  let end = start;
  while (end < text.length) {
    const codePoint = text.codePointAt(end) as number;
    const characterClass = getCharacterClass(codePoint);
    if (characterClass !== CHARACTER_CLASS.letter && characterClass !== CHARACTER_CLASS.format) break;
    end += codePoint > MAX_CODE_UNIT ? 2 : 1;
  }
  const codeEnd = end - start <= MAX_CODE_LETTER_COUNT ? findMatchEnd(CODE_PATTERN, text, start) : undefined;
  return createToken('word', text, start, codeEnd ?? end);
}

function readNumber(text: string, start: number): Token {
  const end = findMatchEnd(NUMBER_PATTERN, text, start) ?? start + 1;
  return createToken(text.charAt(end - 1) === '%' ? 'percentage' : 'number', text, start, end);
}

/** Reads the character from `start` to `end`, which is neither a letter nor a digit. */
function readSign(text: string, start: number, end: number): Token | undefined {
  const sign = text.slice(start, end);
  if (sign === '-' && findMatchEnd(DASH_PATTERN, text, start) === undefined) return undefined;
  const wordPattern = WORD_SIGN_PATTERNS.get(sign);
  const wordEnd = wordPattern && findMatchEnd(wordPattern, text, start);
  if (wordEnd !== undefined) return createToken('word', text, start, wordEnd);
  const type = PUNCTUATION_TYPES.get(sign) ?? (PICTOGRAPH_PATTERN.test(sign) ? 'word' : 'symbol');
  return { type, text: sign, start, end };
}

function tokeniseNormalisedText(text: string): Token[] {
  const tokens: Token[] = [];
  let start = 0;
  while (start < text.length) {
    const codePoint = text.codePointAt(start) as number;
    const characterClass = getCharacterClass(codePoint);
    const characterEnd = start + (codePoint > MAX_CODE_UNIT ? 2 : 1);
    let token: Token | undefined;
    if (characterClass === CHARACTER_CLASS.letter) token = readWord(text, start);
    else if (characterClass === CHARACTER_CLASS.digit) token = readNumber(text, start);
    else if (characterClass === CHARACTER_CLASS.other) token = readSign(text, start, characterEnd);
    if (token) tokens.push(token);
    start = token ? token.end : characterEnd;
  }
  return tokens;
}

export function tokeniseText(originalText: string): Token[] {
  if (!NON_BASIC_CHARACTER_PATTERN.test(originalText)) return tokeniseNormalisedText(originalText);
  const text = originalText.replace(APOSTROPHE_SUBSTITUTE_PATTERN, "'");
  if (text.normalize('NFKC') === text) return tokeniseNormalisedText(text);

  const originalStarts: number[] = [];
  const originalEnds: number[] = [];
  const normalisedText = text.replace(CHARACTER_CLUSTER_PATTERN, (cluster, offset: number) => {
    const normalisedCluster = normaliseCluster(cluster);
    for (let index = 0; index < normalisedCluster.length; index++) {
      originalStarts.push(offset);
      originalEnds.push(offset + cluster.length);
    }
    return normalisedCluster;
  });
  return tokeniseNormalisedText(normalisedText).map((token) => ({
    type: token.type,
    text: token.text,
    start: originalStarts[token.start] ?? 0,
    end: originalEnds[token.end - 1] ?? text.length,
  }));
}
