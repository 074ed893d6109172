import { PAPER_MENU_LIMITS, type SourceLine } from './paper-line';

/** A tab or several spaces between a price and a capital or an ideograph: the start of a second column. */
const COLUMN_GAP_PATTERN =
  /(?<=\d[.,]\d\d|\d ?[€£円元]|[€£$¥] ?\d{1,6})(?:\t| {3})[\t ]*(?=\p{Lu}\p{Ll}{3}|\p{Lu}{4}|\p{Lo}{2})/gu;

/** Splits pasted text into its non-blank lines. */
export function splitText(text: string): SourceLine[] {
  const rawLines = text
    .replace(/[\u200b\ufeff\0]/g, '')
    .replace(COLUMN_GAP_PATTERN, '\n')
    .split(/\r\n|[\n\r\f\v\u2028\u2029]/);
  const lines = rawLines
    .map((rawLine, index) => ({
      text: rawLine.trim(),
      startsParagraph: !rawLines[index - 1]?.trim(),
      indentation: rawLine.length - rawLine.trimStart().length,
    }))
    .filter((line) => line.text !== '');
  return lines.map(({ indentation, ...line }, index) => ({
    ...line,
    isIndented: indentation > (lines[index - 1]?.indentation ?? Infinity),
  }));
}

export function isTextTooLong(text: string): boolean {
  return text.length > PAPER_MENU_LIMITS.textLength || splitText(text).length > PAPER_MENU_LIMITS.lineCount;
}
