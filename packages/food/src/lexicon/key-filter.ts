import { EMPTY_TEXT_HASH, extendHash, HASH_VALUE_COUNT } from './text-hash';

const PREFIX_FLAG = 1;
const KEY_FLAG = 2;

/**
 * A Bloom filter of keys and their prefixes: it has false positives and no false negatives. It lets a scan reject
 * the substrings of a text without allocating them.
 */
export class KeyFilter {
  private readonly flagsByHash = new Uint8Array(HASH_VALUE_COUNT);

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
