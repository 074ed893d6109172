/** Format characters, Hebrew and Arabic vowel points, tatweel, and the dot that lower-casing İ leaves. */
const IGNORED_CHARACTERS =
  // eslint-disable-next-line no-misleading-character-class -- each combining mark is matched on its own
  /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff\u0307\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u0652\u0670]/g;

/** Letters that case conversion or keyboards interchange. Greek loses its accents in upper case. */
// prettier-ignore
const LETTER_FOLDINGS: Record<string, string> = {
  ß: 'ss', œ: 'oe', ı: 'i', ş: 'ș', ţ: 'ț', ё: 'е',
  ς: 'σ', ά: 'α', έ: 'ε', ή: 'η', ί: 'ι', ϊ: 'ι', ΐ: 'ι', ό: 'ο', ύ: 'υ', ϋ: 'υ', ΰ: 'υ', ώ: 'ω',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDINGS).join('')}]`, 'g');

/** Removes differences of case, width and Unicode form. Accents stay: "cá" is fish and "cà" is aubergine. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFKC')
    .replace(IGNORED_CHARACTERS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDINGS[letter] ?? letter);
}

/** `foldText`, with each run of whitespace reduced to one space. */
export function foldPhrase(text: string): string {
  return foldText(text).replace(/\s+/g, ' ').trim();
}

/** `foldText` followed by one language's own spelling variants. */
export function createTextFolder(foldings: Record<string, string> = {}): (text: string) => string {
  const variants = Object.keys(foldings);
  if (variants.length === 0) return foldText;
  const variantPattern = new RegExp(variants.join('|'), 'g');
  return (text) => foldText(text).replace(variantPattern, (variant) => foldings[variant] ?? variant);
}

const STROKED_LETTERS: Record<string, string> = { ł: 'l', đ: 'd', ø: 'o' };

/** Removes the accents of lower-case Latin letters only. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/([a-z])[\u0300-\u036f]+/g, '$1')
    .replace(/[łđø]/g, (letter) => STROKED_LETTERS[letter] ?? letter)
    .normalize('NFC');
}
