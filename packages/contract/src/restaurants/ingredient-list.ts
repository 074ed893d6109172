import { analyseDish } from '@menu/food';
import isEqual from 'fast-deep-equal';
import { MENU_LIMITS } from '../menus/menu-limits';

const OPENING_BRACKETS = '([{（【';
const CLOSING_BRACKETS = ')]}）】';
const SEPARATORS = ',;|、，；،';

/** Splits typed or imported text at line breaks and at separators outside brackets. */
export function splitIngredients(text: string, language: string): string[] {
  // The schemas reject text of this length, so it is not worth analysing.
  if (text.length > MENU_LIMITS.dishTextLength) return [text];
  return text
    .split(/[\r\n]+/)
    .flatMap((line) => splitLine(line, findMayContainIndex(line, language)))
    .map((part) => part.trim())
    .filter((part) => part !== '');
}

/** Joins with commas, or with line breaks where commas would not split back to the same list. */
export function joinIngredients(ingredients: string[], language: string): string {
  const line = ingredients.join(', ');
  return isEqual(splitIngredients(line, language), ingredients) ? line : ingredients.join('\n');
}

/** "May contain nuts, sesame" must stay one ingredient: split off, sesame would become certain. */
function findMayContainIndex(line: string, language: string): number {
  if (splitLine(line, line.length).length === 1) return line.length;
  const { evidence } = analyseDish({ name: '', ingredients: [line] }, [language]);
  const startIndexes = evidence.flatMap(({ kind, span }) =>
    kind === 'may_contain' && span ? span.start : [],
  );
  return Math.min(line.length, ...startIndexes);
}

/** Splits at the separators before `endIndex`. */
function splitLine(line: string, endIndex: number): string[] {
  const parts: string[] = [];
  let bracketDepth = 0;
  let startIndex = 0;
  for (let index = 0; index < endIndex; index++) {
    const character = line.charAt(index);
    if (OPENING_BRACKETS.includes(character)) bracketDepth++;
    else if (CLOSING_BRACKETS.includes(character)) bracketDepth = Math.max(0, bracketDepth - 1);
    else if (bracketDepth === 0 && SEPARATORS.includes(character) && !isDecimalComma(line, index)) {
      parts.push(line.slice(startIndex, index));
      startIndex = index + 1;
    }
  }
  return [...parts, line.slice(startIndex)];
}

function isDecimalComma(line: string, index: number): boolean {
  return /^\d,\d$/.test(line.slice(index - 1, index + 2));
}
