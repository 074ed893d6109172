import { foldPhrase, removeAccents } from '@menu/food';

export const FEATURE_BUCKET_COUNT = 2 ** 16;

const MAX_NGRAM_LENGTH = 5;

/** `[prefixLength, suffixLength]` pairs. The two ends of a word together survive any error between them. */
const AFFIX_LENGTHS = [
  [1, 3],
  [2, 2],
  [3, 1],
  [3, 2],
  [2, 3],
  [3, 3],
] as const;

/** NFD splits Hangul syllables into letters and kana into base and voicing mark. */
export function normaliseWord(word: string): string {
  return removeAccents(foldPhrase(word)).normalize('NFD');
}

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Continues an FNV-1a hash over `text.slice(start, end)`. */
function extendHash(initialHash: number, text: string, start: number, end: number): number {
  let hash = initialHash;
  for (let index = start; index < end; index++) hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  return hash;
}

function getBucket(hash: number): number {
  return ((hash >>> 16) ^ hash) & (FEATURE_BUCKET_COUNT - 1);
}

/** The hashed affix pairs and character n-grams of a normalised word. */
export function listFeatureBuckets(word: string): number[] {
  const buckets = AFFIX_LENGTHS.map(([prefixLength, suffixLength], pairIndex) => {
    const prefixHash = extendHash(pairIndex, word, 0, prefixLength);
    return getBucket(extendHash(prefixHash, word, word.length - suffixLength, word.length));
  });
  const paddedWord = `<${word}>`;
  for (let start = 0; start < paddedWord.length; start++) {
    for (let end = start + 2; end <= Math.min(paddedWord.length, start + MAX_NGRAM_LENGTH); end++) {
      buckets.push(getBucket(extendHash(FNV_OFFSET_BASIS, paddedWord, start, end)));
    }
  }
  return buckets;
}
