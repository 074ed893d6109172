import type { Word } from '../word';
import { findTemplate, type GenerationContext } from './generation-context';

/** The marks of other scripts that NFKC does not map to ASCII. */
const ASCII_PUNCTUATION: Record<string, string> = {
  '、': ',',
  '・': ',',
  '،': ',',
  '。': '.',
  '।': '.',
  '؛': ';',
  '【': '(',
  '】': ')',
};

/** A full stop before a lower-case letter ends an abbreviation. */
const SENTENCE_END_PATTERN = /^(?:[。！？।]|[.!?](?:$| [\p{Lu}\p{Lo}])|\n\p{Lu})/u;

export function endsSentence({ start, end }: Word, sourceText: string): boolean {
  return SENTENCE_END_PATTERN.test(sourceText.slice(start, end + 2));
}

/** Keeps the source's spacing around the mark. A full-width mark, which needs no space, gains one as ASCII. */
export function generatePunctuation(word: Word, sourceText: string, context: GenerationContext): string {
  const { text, start, end } = word;
  const normalisedMark = text.normalize('NFKC');
  const asciiMark = ASCII_PUNCTUATION[normalisedMark] ?? normalisedMark;
  const comma = findTemplate(['comma'], [], context).literalText;
  if (asciiMark === ',') return end < sourceText.length ? comma : comma.trimEnd();
  const hasFullWidthMarks = comma === '、' || comma === '，';
  if (hasFullWidthMarks && asciiMark === '.' && endsSentence(word, sourceText)) return '。';

  const mark = hasFullWidthMarks ? text : asciiMark;
  const needsSpace = mark !== text;
  const hasSpaceBefore = sourceText.charAt(start - 1) === ' ' || (needsSpace && mark === '(');
  const hasSpaceAfter = sourceText.charAt(end) === ' ' || (needsSpace && mark !== '(');
  return `${hasSpaceBefore && start > 0 ? ' ' : ''}${mark}${hasSpaceAfter && end < sourceText.length ? ' ' : ''}`;
}
