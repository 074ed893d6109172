/** 0 is reserved for a character that is not classified yet. */
export const CHARACTER_CLASS = { letter: 1, digit: 2, format: 3, divider: 4, other: 5 } as const;

export const MAX_CODE_UNIT = 0xffff;

/** A table lookup is several times faster than a Unicode property in a regular expression. */
const classesByCodeUnit = new Uint8Array(MAX_CODE_UNIT + 1);

function computeCharacterClass(codePoint: number): number {
  const character = String.fromCodePoint(codePoint);
  if (/[\p{L}\p{M}]/u.test(character)) return CHARACTER_CLASS.letter;
  if (/\p{Nd}/u.test(character)) return CHARACTER_CLASS.digit;
  if (/\p{Cf}/u.test(character)) return CHARACTER_CLASS.format;
  // Spaces, apostrophes and hyphens only divide words. A line feed ends a clause, and "-" can be a dash.
  if (character !== '\n' && /[\s'’‘`׳״‐־]/.test(character)) return CHARACTER_CLASS.divider;
  return CHARACTER_CLASS.other;
}

/** Returns a value of `CHARACTER_CLASS`. A combining mark is a letter. */
export function getCharacterClass(codePoint: number): number {
  if (codePoint > MAX_CODE_UNIT) return computeCharacterClass(codePoint);
  return (classesByCodeUnit[codePoint] ||= computeCharacterClass(codePoint));
}
