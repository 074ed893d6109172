import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import type { Classifier } from './train-classifier';

/** The content of `classifiers/<language>.json`. */
export interface ClassifierFile {
  /** A hash of the training words and of the training code. */
  trainingHash: string;
  certainLogit: number | null;
  /** Signed bytes, compressed with Brotli and encoded in Base64. */
  weights: string;
}

const COMPRESSION_OPTIONS = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

export function serialiseClassifier(
  { weights, certainLogit }: Classifier,
  trainingHash: string,
): ClassifierFile {
  return {
    trainingHash,
    certainLogit,
    weights: brotliCompressSync(weights, COMPRESSION_OPTIONS).toString('base64'),
  };
}

export function parseClassifier({ weights, certainLogit }: ClassifierFile): Classifier {
  return { weights: new Int8Array(brotliDecompressSync(Buffer.from(weights, 'base64'))), certainLogit };
}
