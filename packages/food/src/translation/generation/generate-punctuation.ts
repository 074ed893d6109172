import type { Word } from '../word';
import { type GenerationContext, getComma } from './generation-context';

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
  '「': '“',
  '」': '”',
};

/** The "12" of "12. Chicken curry". */
const MAX_MENU_NUMBER_LENGTH = 3;

const FULL_WIDTH_PATTERN = /[\uff01-\uffee]/g;

/** A full stop before a lower-case letter ends an abbreviation. */
const SENTENCE_END_PATTERN = /^(?:[。！？।]|[.!?](?:$| [\p{Lu}\p{Lo}])|\n\p{Lu})/u;

export function endsSentence({ start, end }: Word, sourceText: string): boolean {
  return SENTENCE_END_PATTERN.test(sourceText.slice(start, end + 2));
}

function convertToAscii(text: string): string {
  const narrowText = text.replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'));
  return ASCII_PUNCTUATION[narrowText] ?? narrowText;
}

/** Keeps the source's spacing around a mark or a price. A full-width mark, which needs no space, gains one as ASCII. */
function addSpaces(mark: string, { text, start, end }: Word, sourceText: string): string {
  const isOpening = mark === '(' || mark === '“';
  if (start === end) return isOpening ? ` ${mark}` : `${mark} `;
  const previousCharacter = sourceText.charAt(start - 1);
  const isPriceAfterWord = /\d/.test(mark) && /\p{L}/u.test(previousCharacter);
  const hasSpaceBefore = previousCharacter === ' ' || (mark !== text && isOpening) || isPriceAfterWord;
  const hasSpaceAfter = sourceText.charAt(end) === ' ' || (mark !== text && !isOpening);
  return `${hasSpaceBefore && start > 0 ? ' ' : ''}${mark}${hasSpaceAfter && end < sourceText.length ? ' ' : ''}`;
}

export function generatePunctuation(word: Word, sourceText: string, context: GenerationContext): string {
  const asciiMark = convertToAscii(word.text);
  const comma = getComma(context);
  if (asciiMark === ',') return word.end < sourceText.length ? comma : comma.trimEnd();
  const hasFullWidthMarks = comma === '、' || comma === '，';
  if (!hasFullWidthMarks) return addSpaces(asciiMark, word, sourceText);
  const endsMenuNumber = word.start <= MAX_MENU_NUMBER_LENGTH && word.end < sourceText.length;
  const isFullStop = asciiMark === '.' && endsSentence(word, sourceText) && !endsMenuNumber;
  return isFullStop ? '。' : addSpaces(word.text, word, sourceText);
}
