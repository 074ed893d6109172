import { PAPER_MENU_LIMITS, type SourceLine } from './paper-line';

/** Splits pasted text into its non-blank lines. */
export function splitText(text: string): SourceLine[] {
  const rawLines = text.replace(/[\u200b\ufeff\0]/g, '').split(/\r\n|[\n\r\f\v\u2028\u2029]/);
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
