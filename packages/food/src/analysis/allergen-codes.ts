import type { Grammar } from '../data/data-schemas';
import { getOwnValue } from '../data/get-own-value';
import { getCertainAllergens } from '../graph/composition';
import { getFoodEntry, isKindOf } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import type { Term } from '../lexicon/match-terms';
import { EU_ALLERGEN_ORDER } from '../restrictions';
import { hasSense, isClaimTerm, isWord, listClauseIndices } from './clause-terms';

/** A run of menu numbers or letters, such as "(1, 7)" or "A,C,G". */
export interface CodeList {
  start: number;
  end: number;
  foodIds: string[];
  /** False when the run could also be a count or a price, or follows "may contain". */
  isCertain: boolean;
  hasUnknownCode: boolean;
  /** The run is all that a bracket holds. */
  fillsBracket: boolean;
  /** The run follows an allergen label, or is too long to be anything else. */
  isUnambiguous: boolean;
}

/** The terms from `firstIndex` to `lastIndex` have the shape of codes. */
interface CodeRun {
  text: string;
  terms: readonly Term[];
  firstIndex: number;
  lastIndex: number;
}

const NUMBER_CODE_PATTERN = /^\d\d?(?:[.,]\d\d?)*$/;
const RAISED_OR_CIRCLED_DIGIT_PATTERN = /[¹²³⁰-⁹①-⑳]/;
const MAX_LETTER_CODE_LENGTH = 3;
const MIN_UNAMBIGUOUS_CODE_COUNT = 3;
const APOSTROPHE_PATTERN = /['’＇]/;
const CURRENCY_PATTERN = /[$£¥\u20a0-\u20bf]/;

/** Matches "7, 8", "1-7-8" and "G, H", but not the quantities "1,5", "2-3" and "1 1/2". */
const ENUMERATION_PATTERN = /\d[,;] \d|\d(\W+)\d+\1\d|^[a-z], ?[a-z]/;
const FRACTION_PATTERN = /1\/[2-4]$/;
const COUNT_NOUN_IDS = ['piece', 'slice', 'portion', 'person'];

/** "Oysters (6)" is more likely a count than soy. */
const COMMON_COUNTS = ['6', '12'];

/** Circled numbers are written without separators, and would normalise into one number. */
function normaliseCodes(text: string): string {
  return text
    .replace(/([①-⑳])(?=[①-⑳])/g, '$1,')
    .normalize('NFKC')
    .toLowerCase();
}

function findCodeFoodId(code: string, { allergenNumbers }: Grammar): string | undefined {
  if (allergenNumbers === 'eu')
    return /^[1-9]/.test(code) ? EU_ALLERGEN_ORDER[parseInt(code, 10) - 1] : undefined;
  return allergenNumbers && getOwnValue(allergenNumbers, code);
}

export function isSingleLetter({ start, end }: Term, text: string): boolean {
  return end - start === 1 && /[a-zａ-ｚ]/i.test(text.charAt(start));
}

function hasCodeShape(terms: readonly Term[], index: number, text: string): boolean {
  const term = terms[index];
  if (term?.type === 'number')
    return NUMBER_CODE_PATTERN.test(normaliseCodes(text.slice(term.start, term.end)));
  if (!term || term.end - term.start > MAX_LETTER_CODE_LENGTH || !isWord(term)) return false;
  if (APOSTROPHE_PATTERN.test(text.charAt(term.start - 1))) return false;
  if (term.type === 'unknown') return /^[a-zａ-ｚ]+$/i.test(text.slice(term.start, term.end));
  if (!isSingleLetter(term, text) || isClaimTerm(term) || text.charAt(term.start - 1) === '-') return false;

  // A one-letter word ("a", "e") is a code only where no word follows it, or directly after a comma.
  const nextTerm = terms[index + 1];
  const isUnitOfRatio = terms[index + 2]?.type === 'number' && text.charAt(nextTerm?.start ?? 0) === '/';
  const endsElement = !nextTerm || nextTerm.type === 'close_bracket' || nextTerm.type === 'separator';
  return (endsElement && !isUnitOfRatio) || text.charAt(term.start - 1) === ',';
}

function isCodeSeparator(term: Term | undefined, text: string): boolean {
  if (term?.type === 'symbol') return !CURRENCY_PATTERN.test(text.charAt(term.start));
  return (
    term?.type === 'separator' ||
    term?.type === 'sentence_end' ||
    term?.type === 'clause_end' ||
    term?.marker === 'and'
  );
}

function findLabelTerm({ terms, firstIndex }: CodeRun): Term | undefined {
  const term = terms[firstIndex - (terms[firstIndex - 1]?.type === 'colon' ? 2 : 1)];
  return term?.marker === 'contains' || term?.marker === 'may_contain' || hasSense(term, ['allergen'])
    ? term
    : undefined;
}

function isUnitTerm(term: Term): boolean {
  return (
    hasSense(term, COUNT_NOUN_IDS) ||
    term.foods.some(({ foodId }) => getFoodEntry(foodId).traits?.includes('unit'))
  );
}

/** True for "2 eggs" and "6, 9, 12 pieces". In "7-8 almonds" the word specifies one of `codeFoodIds`. */
function quantifiesNextWord(
  { text, terms, firstIndex, lastIndex }: CodeRun,
  codeFoodIds: readonly string[],
): boolean {
  const nextTerm = terms[lastIndex + 1];
  if (!nextTerm || !isWord(nextTerm) || (nextTerm.marker && nextTerm.marker !== 'of')) return false;
  const runText = normaliseCodes(text.slice(terms[firstIndex]?.start, terms[lastIndex]?.end));
  if (ENUMERATION_PATTERN.test(runText)) return isUnitTerm(nextTerm);
  if (codeFoodIds.length < 2 || FRACTION_PATTERN.test(runText)) return true;
  return !nextTerm.foods.some(({ foodId }) => hasCommonId(getCertainAllergens(foodId), codeFoodIds));
}

/** A number before a noun or next to a currency sign, or a letter after a vitamin. */
function isQuantity(run: CodeRun, codeFoodIds: readonly string[]): boolean {
  const { text, terms, firstIndex, lastIndex } = run;
  const [previousTerm, nextTerm] = [terms[firstIndex - 1], terms[lastIndex + 1]];
  const isCurrency = (term: Term | undefined): boolean =>
    term !== undefined && CURRENCY_PATTERN.test(text.charAt(term.start));
  if (isCurrency(previousTerm) || (isCurrency(nextTerm) && terms[lastIndex + 2]?.type !== 'number'))
    return true;
  if (quantifiesNextWord(run, codeFoodIds)) return true;
  const nearbyTerms = [
    ...terms.slice(Math.max(0, firstIndex - 2), firstIndex),
    ...terms.slice(lastIndex + 1, lastIndex + 3),
  ];
  return nearbyTerms.some(({ foods }) => foods.some(({ foodId }) => isKindOf(foodId, 'vitamin')));
}

/** In brackets that hold no food or unit, raised, starred, or the whole text. */
function isMarkedAsCodes(run: CodeRun): boolean {
  const { text, terms, firstIndex, lastIndex } = run;
  const start = terms[firstIndex]?.start ?? 0;
  if (lastIndex - firstIndex + 1 === terms.length) return true;
  if (
    RAISED_OR_CIRCLED_DIGIT_PATTERN.test(text.charAt(start)) ||
    /^\*\d/.test(text.slice(Math.max(0, start - 1), start + 1))
  )
    return true;

  const precedingIndices = listClauseIndices(terms, firstIndex, -1);
  const followingIndices = listClauseIndices(terms, lastIndex, 1);
  if (
    terms[lastIndex + followingIndices.length + 1]?.type !== 'close_bracket' &&
    terms[firstIndex - 1]?.type !== 'open_bracket'
  )
    return false;
  return [...precedingIndices, ...followingIndices].every(
    (index) => terms[index]?.foods.length === 0 || isClaimTerm(terms[index]),
  );
}

/** The run ends the text, or is a whole element of a list: "(1 wheat, 7, celery)". */
function isListElement({ terms, firstIndex, lastIndex }: CodeRun): boolean {
  const previousType = terms[firstIndex - 1]?.type;
  const startsElement = previousType === 'separator' || previousType === 'open_bracket';
  return lastIndex === terms.length - 1 || (startsElement && !isWord(terms[lastIndex + 1]));
}

function parseCodeRun(run: CodeRun, grammar: Grammar): CodeList | undefined {
  const start = run.terms[run.firstIndex]?.start ?? 0;
  const end = run.terms[run.lastIndex]?.end ?? 0;
  const codes = run.terms
    .slice(run.firstIndex, run.lastIndex + 1)
    .filter((_, offset) => hasCodeShape(run.terms, run.firstIndex + offset, run.text))
    .flatMap((term) => normaliseCodes(run.text.slice(term.start, term.end)).split(/[.,]/));
  const foodIds = codes.flatMap((code) => findCodeFoodId(code, grammar) ?? []);
  const isRaised = RAISED_OR_CIRCLED_DIGIT_PATTERN.test(run.text.charAt(start));
  if (!isRaised && isQuantity(run, foodIds)) return undefined;

  const hasUnknownCode = foodIds.length < codes.length;
  const fillsBracket =
    run.terms[run.firstIndex - 1]?.type === 'open_bracket' &&
    run.terms[run.lastIndex + 1]?.type === 'close_bracket';
  const isUnambiguous = findLabelTerm(run) !== undefined || codes.length >= MIN_UNAMBIGUOUS_CODE_COUNT;
  const uncertainList = {
    start,
    end,
    foodIds,
    hasUnknownCode,
    fillsBracket,
    isUnambiguous,
    isCertain: false,
  };

  if (isUnambiguous || isMarkedAsCodes(run)) {
    const isCount = codes.length === 1 && COMMON_COUNTS.includes(codes.join());
    const isCertain = !isCount && !hasUnknownCode && findLabelTerm(run)?.marker !== 'may_contain';
    return { ...uncertainList, isCertain };
  }
  // Unmarked, "1,50" is a price, "1,7" may be one, and a lone "7" or "G" at the end is merely not understood.
  if (codes.length === 2 && !hasUnknownCode) return uncertainList;
  const couldBeCodes = !hasUnknownCode || codes.every((code) => /^[a-z]$/.test(code));
  return couldBeCodes && (codes.length === 2 || isListElement(run))
    ? { ...uncertainList, foodIds: [], hasUnknownCode: true }
    : undefined;
}

function continuesCodeRun(terms: readonly Term[], index: number, text: string): boolean {
  return (
    hasCodeShape(terms, index, text) ||
    (isCodeSeparator(terms[index], text) && hasCodeShape(terms, index + 1, text))
  );
}

export function findCodeLists(text: string, terms: readonly Term[], grammar: Grammar): CodeList[] {
  const codeLists: CodeList[] = [];
  for (let index = 0; index < terms.length; index++) {
    if (!hasCodeShape(terms, index, text)) continue;
    const firstIndex = index;
    while (continuesCodeRun(terms, index + 1, text)) index++;
    const codeList = parseCodeRun({ text, terms, firstIndex, lastIndex: index }, grammar);
    if (codeList) codeLists.push(codeList);
  }
  return codeLists;
}
