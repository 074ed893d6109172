import type { Grammar } from '../data/data-schemas';
import { getOwnValue } from '../data/get-own-value';
import type { Term } from '../lexicon/match-terms';
import { EU_ALLERGEN_ORDER } from '../restrictions';

/** A run of menu numbers or letters, such as "(1, 7)" or "A,C,G". */
export interface CodeList {
  start: number;
  end: number;
  foodIds: string[];
  /** False when the run could also be a quantity or a price, or follows "may contain". */
  isCertain: boolean;
  hasUnknownCode: boolean;
}

const CODE_RUN_PATTERN = /^(?:\d{1,2}|[a-z]\d?)(?:[\s,.;/·・、-]+(?:\d{1,2}|[a-z]\d?))*$/;

function findCodeFoodId(code: string, { allergenNumbers }: Grammar): string | undefined {
  if (allergenNumbers === 'eu') return /^[1-9]/.test(code) ? EU_ALLERGEN_ORDER[Number(code) - 1] : undefined;
  return allergenNumbers && getOwnValue(allergenNumbers, code);
}

export function isSingleLetter({ start, end }: Term, text: string): boolean {
  return end - start === 1 && /[a-zａ-ｚ]/i.test(text.charAt(start));
}

function isCodeTerm(term: Term | undefined, text: string): boolean {
  if (!term || term.type === 'separator') return false;
  return term.type === 'number' || isSingleLetter(term, text);
}

function isCodeSeparator(term: Term | undefined): boolean {
  return term?.type === 'separator' || term?.type === 'sentence_end';
}

function isAllergenLabel(term: Term | undefined): boolean {
  if (term?.marker === 'contains' || term?.marker === 'may_contain') return true;
  return term?.foods.some(({ foodId }) => foodId === 'allergen') ?? false;
}

function parseCodeRun(
  text: string,
  terms: readonly Term[],
  [firstIndex, lastIndex]: [number, number],
  grammar: Grammar,
): CodeList | undefined {
  const nextTerm = terms[lastIndex + (terms[lastIndex + 1]?.type === 'sentence_end' ? 2 : 1)];
  const labelTerm = terms[firstIndex - (terms[firstIndex - 1]?.type === 'colon' ? 2 : 1)];
  const isBracketed = terms[firstIndex - 1]?.type === 'open_bracket' && nextTerm?.type === 'close_bracket';
  const isMarked = isBracketed || isAllergenLabel(labelTerm) || (firstIndex === 0 && !nextTerm);
  const isLastInClause =
    !nextTerm || nextTerm.type === 'close_bracket' || isCodeSeparator(terms[lastIndex + 1]);
  if (isMarked ? !isLastInClause : nextTerm) return undefined;

  const start = terms[firstIndex]?.start ?? 0;
  const end = terms[lastIndex]?.end ?? 0;
  // Circled numbers are written without separators, and would normalise into one number.
  const run = text.slice(start, end).replace(/[①-⑳]/g, '$& ').normalize('NFKC').toLowerCase().trim();
  if (!CODE_RUN_PATTERN.test(run)) return undefined;

  const codes = run.split(/[^a-z\d]+/);
  const foodIds = codes.flatMap((code) => findCodeFoodId(code, grammar) ?? []);
  const hasUnknownCode = foodIds.length < codes.length;
  const couldBeQuantity = !isMarked && codes.length <= 2 && /\d/.test(run);
  if (!isMarked && (codes.length === 1 || (couldBeQuantity && hasUnknownCode))) return undefined;
  return {
    start,
    end,
    foodIds,
    hasUnknownCode,
    isCertain: !couldBeQuantity && labelTerm?.marker !== 'may_contain',
  };
}

/** Finds the code lists in brackets, after an allergen label, or at the end of the text. */
export function findCodeLists(text: string, terms: readonly Term[], grammar: Grammar): CodeList[] {
  const codeLists: CodeList[] = [];
  for (let index = 0; index < terms.length; index++) {
    if (!isCodeTerm(terms[index], text)) continue;
    const firstIndex = index;
    while (
      isCodeTerm(terms[index + 1], text) ||
      (isCodeSeparator(terms[index + 1]) && isCodeTerm(terms[index + 2], text))
    ) {
      index++;
    }
    const codeList = parseCodeRun(text, terms, [firstIndex, index], grammar);
    if (codeList) codeLists.push(codeList);
  }
  return codeLists;
}
