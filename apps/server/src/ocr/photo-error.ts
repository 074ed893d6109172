import type { OcrErrorCode } from '@menu/contract';

export type PhotoErrorCode = Exclude<OcrErrorCode, 'ocr_unavailable'> | 'payload_too_large';

/** A fault of the photo, as opposed to a failure of the OCR process. */
export class PhotoError extends Error {
  constructor(
    readonly code: PhotoErrorCode,
    message: string,
  ) {
    super(message);
  }
}
