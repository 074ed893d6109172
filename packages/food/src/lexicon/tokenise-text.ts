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

/**
 * The alternatives, in order. Group 1, a word: an E-number that no unit follows, a vitamin code, a run of
 * letters, a conjunction sign, an ellipsis, a question mark in place of a word. Group 2: a number with its unit. Otherwise: a dash between spaces, or any one
 * character other than a space, an apostrophe or a hyphen, which only divide words.
 */
const TOKEN_PATTERN =
  /((?:[eEеЕεΕ]|[iI][nN][sS])[ \t-]*\d{3,4}(?!\d|\s*(?:gr?|GR?|[mc]l|[MC]L)(?![a-zA-Z]))[a-fA-F]?(?:\([a-fivA-FIV]{1,3}\)|[ivIV]{0,3})|[bdkBDK]\d\d?(?!\d)|[\p{L}\p{M}][\p{L}\p{M}\p{Cf}]*|[&+]|\.{3}|(?<=(?:^|[,(]) ?)\?+)|(\p{Nd}+(?:[.,xX×⁄]\p{Nd}+)*(?:[ \t]*(?:%|(?:[kmKM]?[gG][rR]?|[mcdMCD]?[lL]|[mcMC][mM]|[oO][zZ])(?![\p{L}'’])))?)|(?<=\s)-(?=\s)|[^\s'’‘`׳״‐־\p{Cf}-]|\n/gu;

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

function getTokenType(match: RegExpExecArray): Token['type'] {
  if (match[1] !== undefined) return 'word';
  if (match[2] !== undefined) return match[2].endsWith('%') ? 'percentage' : 'number';
  return PUNCTUATION_TYPES.get(match[0]) ?? (PICTOGRAPH_PATTERN.test(match[0]) ? 'word' : 'symbol');
}

function tokeniseNormalisedText(text: string): Token[] {
  const tokens: Token[] = [];
  for (let match = TOKEN_PATTERN.exec(text); match; match = TOKEN_PATTERN.exec(text)) {
    tokens.push({
      type: getTokenType(match),
      text: match[0],
      start: match.index,
      end: TOKEN_PATTERN.lastIndex,
    });
  }
  return tokens;
}

export function tokeniseText(originalText: string): Token[] {
  // Both characters are typed as apostrophes, but Unicode classes them as a letter and an accent.
  const text = originalText.replace(/[ʼ´]/g, "'");
  if (text.normalize('NFKC') === text) return tokeniseNormalisedText(text);

  const originalStarts: number[] = [];
  const originalEnds: number[] = [];
  const normalisedText = text.replace(CHARACTER_CLUSTER_PATTERN, (cluster, offset: number) => {
    const normalisedCluster = cluster.normalize('NFKC');
    for (let index = 0; index < normalisedCluster.length; index++) {
      originalStarts.push(offset);
      originalEnds.push(offset + cluster.length);
    }
    return normalisedCluster;
  });
  return tokeniseNormalisedText(normalisedText).map((token) => ({
    ...token,
    start: originalStarts[token.start] ?? 0,
    end: originalEnds[token.end - 1] ?? text.length,
  }));
}
