import isEqual from 'fast-deep-equal';

const OPENING_BRACKETS = '([{（【';
const CLOSING_BRACKETS = ')]}）】';
const SEPARATORS = ',;|、，；،';

/**
 * Splits typed or imported text into ingredients: at line breaks if it has any, and otherwise at the
 * separators outside brackets. A list with one ingredient a line can therefore have commas in an ingredient.
 */
export function splitIngredients(text: string): string[] {
  const parts = /[\r\n]/.test(text) ? text.split(/[\r\n]+/) : splitLine(text);
  return parts.map((part) => part.trim()).filter((part) => part !== '');
}

/** The inverse of `splitIngredients`. */
export function joinIngredients(ingredients: string[]): string {
  const line = ingredients.join(', ');
  return isEqual(splitIngredients(line), ingredients) ? line : `${ingredients.join('\n')}\n`;
}

function splitLine(line: string): string[] {
  const parts: string[] = [];
  let bracketDepth = 0;
  let startIndex = 0;
  for (let index = 0; index < line.length; index++) {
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
