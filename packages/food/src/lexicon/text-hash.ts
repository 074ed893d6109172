export const EMPTY_TEXT_HASH = 0;

/** Every hash is less than this, so it can index a table. */
export const HASH_VALUE_COUNT = 2 ** 18;

/** A prime small enough for `extendHash` to stay within 31 bits. */
const HASH_MULTIPLIER = 2039;

/** The hash of a text followed by `codeUnit`, given the `hash` of that text. */
export function extendHash(hash: number, codeUnit: number): number {
  return (hash * HASH_MULTIPLIER + codeUnit) & (HASH_VALUE_COUNT - 1);
}

export function computeTextHash(text: string): number {
  let hash = EMPTY_TEXT_HASH;
  for (let offset = 0; offset < text.length; offset++) hash = extendHash(hash, text.charCodeAt(offset));
  return hash;
}
