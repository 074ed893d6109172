export const EMPTY_TEXT_HASH = 0;

const HASH_BIT_COUNT = 18;
const HASH_MASK = 2 ** HASH_BIT_COUNT - 1;
/** A prime small enough for `extendHash` to stay within 31 bits. */
const HASH_MULTIPLIER = 2039;

const PREFIX_FLAG = 1;
const KEY_FLAG = 2;

/** The hash of a text followed by `codeUnit`, given the `hash` of that text. */
export function extendHash(hash: number, codeUnit: number): number {
  return (hash * HASH_MULTIPLIER + codeUnit) & HASH_MASK;
}

/**
 * A Bloom filter of keys and their prefixes: it has false positives and no false negatives. It lets a scan reject
 * the substrings of a text without allocating them.
 */
export class KeyFilter {
  private readonly flagsByHash = new Uint8Array(HASH_MASK + 1);

  addKey(key: string): void {
    const { flagsByHash } = this;
    let hash = EMPTY_TEXT_HASH;
    for (let index = 0; index < key.length; index++) {
      hash = extendHash(hash, key.charCodeAt(index));
      flagsByHash[hash] ||= PREFIX_FLAG;
    }
    flagsByHash[hash] = KEY_FLAG;
  }

  /** A key is also its own prefix. */
  mayHavePrefix(hash: number): boolean {
    return this.flagsByHash[hash] !== 0;
  }

  mayHaveKey(hash: number): boolean {
    return this.flagsByHash[hash] === KEY_FLAG;
  }
}
