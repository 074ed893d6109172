/** Format characters, Hebrew and Arabic vowel points, tatweel, and the dot that lower-casing İ leaves. */
const IGNORED_CHARACTER_RANGES =
  '\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u0307\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u0652\u0670';

/** Letters that case conversion or keyboards interchange. Greek loses its accents in upper case. */
// prettier-ignore
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss', œ: 'oe', ı: 'i', ş: 'ș', ţ: 'ț', ё: 'е',
  ς: 'σ', ά: 'α', έ: 'ε', ή: 'η', ί: 'ι', ϊ: 'ι', ΐ: 'ι', ό: 'ο', ύ: 'υ', ϋ: 'υ', ΰ: 'υ', ώ: 'ω',
};

const FOLDED_CHARACTER_PATTERN = new RegExp(
  // eslint-disable-next-line no-misleading-character-class -- each combining mark is matched on its own
  `[${IGNORED_CHARACTER_RANGES}${Object.keys(LETTER_FOLDINGS).join('')}]`,
  'g',
);

const NON_ASCII_PATTERN = /[\u0080-\uffff]/;

/** Removes differences of case, width and Unicode form. Accents stay: "cá" is fish and "cà" is aubergine. */
export function foldText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText
    .normalize('NFKC')
    .replace(FOLDED_CHARACTER_PATTERN, (character) => LETTER_FOLDINGS[character] ?? '');
}

/** `foldText`, with each run of whitespace reduced to one space. */
export function foldPhrase(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** Chinese has hundreds of variants, which Hermes matches ten times faster as a class than as alternatives. */
function createVariantPattern(variants: readonly string[], flags?: string): RegExp {
  const characterClass = `[${variants.filter((variant) => variant.length === 1).join('')}]`;
  const longerVariants = variants.filter((variant) => variant.length > 1);
  return new RegExp([...longerVariants, characterClass].join('|'), flags);
}

/** `foldText` followed by one language's own spelling variants. */
export function createTextFolder(foldings: Record<string, string> = {}): (text: string) => string {
  const variants = Object.keys(foldings);
  if (variants.length === 0) return foldText;
  const variantPattern = createVariantPattern(variants, 'g');
  return (text) => foldText(text).replace(variantPattern, (variant) => foldings[variant] ?? variant);
}

/**
 * A character other than a space and the common letters that `foldText` never changes: lower-case Latin without
 * accents, lower-case Cyrillic, Hebrew, Arabic, kana, Han and Hangul.
 */
const NON_PLAIN_CHARACTER_PATTERN =
  /[^ a-z\u0430-\u044f\u0454-\u0457\u05d0-\u05ea\u0621-\u063a\u0641-\u064a\u3041-\u3096\u30a1-\u30fa\u30fc\u4e00-\u9fff\uac00-\ud7a3]/;

/** Returns a test for text of letters and spaces that is certain to be folded already. It is faster than folding. */
export function createPlainTextTest(foldings: Record<string, string> = {}): (text: string) => boolean {
  const plainVariants = Object.keys(foldings).filter((variant) => !NON_PLAIN_CHARACTER_PATTERN.test(variant));
  const variantPattern = plainVariants.length > 0 ? createVariantPattern(plainVariants) : undefined;
  return (text) => !NON_PLAIN_CHARACTER_PATTERN.test(text) && !variantPattern?.test(text);
}

const STROKED_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o' };

/** Removes the accents of lower-case Latin letters only. */
export function removeAccents(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) return text;
  return text
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[łđø]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .normalize('NFC');
}

/** For names that people type both with and without their accents. */
export function foldUnaccentedPhrase(text: string): string {
  return removeAccents(foldPhrase(text));
}
