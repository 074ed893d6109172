import { getPriority, setPriority } from 'node:os';
import type { OcrLanguage } from '@menu/contract';
import sharp from 'sharp';
import workerpool from 'workerpool';
import type { OcrOutcome } from './ocr/ocr-pool';
import { PhotoError } from './ocr/photo-error';
import { recognisePhoto } from './ocr/recognise-photo';

// The entry point of an OCR process.

/** Below the API's priority, but not the lowest, at which photos time out on a busy machine. */
const NICE_VALUE = 5;

setPriority(Math.max(getPriority(), NICE_VALUE));
sharp.concurrency(1);
// The cache would retain decoded photos.
sharp.cache(false);

async function processPhoto(photo: Uint8Array, language: OcrLanguage): Promise<OcrOutcome> {
  try {
    return { lines: await recognisePhoto(photo, language) };
  } catch (error) {
    if (error instanceof PhotoError) return { errorCode: error.code, message: error.message };
    throw error;
  }
}

workerpool.worker({ processPhoto });
