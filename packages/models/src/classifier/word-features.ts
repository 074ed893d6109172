import { foldPhrase, removeAccents } from '@menu/food';

export const FEATURE_BUCKET_COUNT = 2 ** 16;

const NGRAM_LENGTHS = [2, 3, 4, 5];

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

/** FNV-1a. */
function hashFeature(feature: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < feature.length; index++) {
    hash = Math.imul(hash ^ feature.charCodeAt(index), 0x01000193);
  }
  return ((hash >>> 16) ^ hash) & (FEATURE_BUCKET_COUNT - 1);
}

/** The hashed character n-grams of a normalised word. */
export function listFeatureBuckets(word: string): number[] {
  const paddedWord = `<${word}>`;
  const buckets = AFFIX_LENGTHS.map(([prefixLength, suffixLength]) =>
    hashFeature(`${word.slice(0, prefixLength)}*${word.slice(-suffixLength)}`),
  );
  for (const length of NGRAM_LENGTHS) {
    for (let start = 0; start + length <= paddedWord.length; start++) {
      buckets.push(hashFeature(paddedWord.slice(start, start + length)));
    }
  }
  return buckets;
}
