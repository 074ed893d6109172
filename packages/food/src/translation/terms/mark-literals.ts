import { findCodeLists, isSingleLetter } from '../../analysis/allergen-codes';
import { isWord } from '../../analysis/clause-terms';
import type { LanguageCode } from '../../languages';
import { getGrammar } from '../../lexicon/load-dictionary';
import type { Term } from '../../lexicon/match-terms';

const CURRENCY_PATTERN = /[$£¥￥€₩₪₫₴₹₺₽]/;

/** "n°3", "A1", "-10%". */
const NUMBER_PREFIX_PATTERN = /(?:\bn[or°º]\.? ?|\b[a-z]|(?<!\S)[-+#])?/;
/** "12,90", "6-8", "1/2", "£5-£7". */
const NUMBER_PATTERN = /(?:[$£¥￥€₩₪₫₴₹₺₽] ?)?[\d０-９]+(?:[-–〜~:/.,][$£¥￥€₩₪₫₴₹₺₽]?[\d０-９]+)*/;
/** "8a", "10th", "18,-", "5 €". */
const NUMBER_SUFFIX_PATTERN = /(?:[%"]|[a-z]{1,2}(?![a-z\u00c0-\u024f'’])|[.,]-| ?[$£¥￥€₩₪₫₴₹₺₽](?! ?\d))?/;

/** Hermes rejects Unicode property escapes here, because Babel lowers them only in regular expression literals. */
const NUMERIC_LITERAL_PATTERN = new RegExp(
  NUMBER_PREFIX_PATTERN.source + NUMBER_PATTERN.source + NUMBER_SUFFIX_PATTERN.source,
  'gi',
);

/** Emoji, and the selector and joiner that compose them. */
const EMOJI_PATTERN = /^(?:[\u{1f000}-\u{1faff}]|\ufe0f|\u200d)+$/u;

function createLiteral(type: 'number' | 'symbol', start: number, end: number): Term {
  return { type, start, end, foods: [], marker: undefined, possibleFoods: [] };
}

/** Whether a numeric literal that ends at `literalEnd` includes the term. It does not include the unit of "6pz". */
function isLiteralPart(term: Term | undefined, literalEnd: number): boolean {
  if (!term || term.start >= literalEnd) return false;
  return term.foods.length === 0 || term.end - term.start === 1;
}

/** Merges the terms of each numeric literal. A price becomes a symbol, which keeps its position in the text. */
function mergeNumericLiterals(terms: readonly Term[], text: string): Term[] {
  const mergedTerms: Term[] = [];
  let index = 0;
  for (const { index: matchStart, 0: match } of text.matchAll(NUMERIC_LITERAL_PATTERN)) {
    const matchEnd = matchStart + match.length;
    while ((terms[index]?.start ?? Infinity) < matchStart) mergedTerms.push(terms[index++] as Term);
    const firstIndex = index;
    while (isLiteralPart(terms[index], matchEnd)) index++;
    if (index === firstIndex) continue;

    const start = Math.max(matchStart, terms[firstIndex - 1]?.end ?? 0);
    const end = Math.max((terms[index - 1] as Term).end, Math.min(matchEnd, terms[index]?.start ?? Infinity));
    const isPrice = CURRENCY_PATTERN.test(match) || match.startsWith('+');
    const isObject = terms[firstIndex - 1]?.marker === 'for';
    mergedTerms.push(createLiteral(isPrice && !isObject ? 'symbol' : 'number', start, end));
  }
  return mergedTerms.concat(terms.slice(index));
}

/** The G of "(A, G)" is not a gram, and the A of "menu A" is not an article. */
function markLetterCodes(terms: Term[], text: string, language: LanguageCode): Term[] {
  if (!terms.some((term) => isSingleLetter(term, text))) return terms;
  const isInCodeList = new Uint8Array(text.length);
  for (const { start, end } of findCodeLists(text, terms, getGrammar(language)))
    isInCodeList.fill(1, start, end);
  return terms.map((term, index) => {
    if (!isSingleLetter(term, text)) return term;
    const nextTerm = terms[index + 1];
    const lacksObject = term.marker === 'article' && (!isWord(nextTerm) || nextTerm?.marker === 'with');
    const isLabel = lacksObject && nextTerm?.type !== 'number' && /[A-Z]/.test(text.charAt(term.start));
    return isInCodeList[term.start] || isLabel ? createLiteral('number', term.start, term.end) : term;
  });
}

function markEmoji(term: Term, text: string): Term {
  const isEmoji = term.type === 'unknown' && EMOJI_PATTERN.test(text.slice(term.start, term.end));
  if (!isEmoji) return term;
  const hasJoiner = text.charAt(term.end) === '\u200d';
  return createLiteral('symbol', term.start, hasJoiner ? term.end + 1 : term.end);
}

/** Marks the numbers, prices, menu codes and emoji, which stay as written in every language. */
export function markLiterals(sourceTerms: Term[], text: string, language: LanguageCode): Term[] {
  const terms = markLetterCodes(sourceTerms, text, language).map((term) => markEmoji(term, text));
  return /[0-9０-９]/.test(text) ? mergeNumericLiterals(terms, text) : terms;
}
