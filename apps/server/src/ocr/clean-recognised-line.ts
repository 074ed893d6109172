const CJK_CHARACTER = '[\\u3000-\\u30ff\\u3400-\\u9fff\\uff00-\\uffef]';

const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Direction marks, which Tesseract puts around numbers in right-to-left text.
  [/[\u200e\u200f]/g, ''],
  [/\s+/g, ' '],
  // Tesseract separates the characters of scripts that are written without spaces.
  [new RegExp(`(?<=${CJK_CHARACTER}) (?=${CJK_CHARACTER})`, 'g'), ''],
  // The Greek model emits the micro sign for the letter mu.
  [/\u00b5/g, '\u03bc'],
  // The Thai model emits the vowel sara am as its two parts.
  [/\u0e4d\u0e32/g, '\u0e33'],
  // The Hindi model emits a comma for the first dot of a leader.
  [/(?<=\p{Script=Devanagari}) ,$/u, ''],
  // Misread currency signs.
  [/\\|^[Y半羊](?= ?[\d.,]+$)/g, '¥'],
  [/(?<=\d\.000 ?)d$/, '₫'],
  [/(?<=\d[.,]\d\d ?)ε$|^C(?=\d+[.,]\d\d$)/, '€'],
];

/** Corrects the systematic errors of Tesseract's models. */
export function cleanRecognisedLine(line: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement).trim(),
    line,
  );
}
