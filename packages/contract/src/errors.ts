import { z } from 'zod';
import type { AccountErrorCode } from './accounts/error-codes';
import type { OcrErrorCode } from './ocr/ocr-api';
import type { RestaurantErrorCode } from './restaurants/error-codes';

/** The codes that this version of the server sends. A code never changes its meaning. */
export type ErrorCode =
  | 'invalid_request'
  | 'not_found'
  | 'payload_too_large'
  | 'unsupported_media_type'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
  | 'menu_not_found'
  | 'language_not_detected'
  | AccountErrorCode
  | OcrErrorCode
  | RestaurantErrorCode;

export const errorResponseSchema = z.object({
  /** An `ErrorCode`, or a code of a newer server. */
  code: z.string(),
  /** Technical English. The app words `code` in the user's language. */
  message: z.string(),
  details: z.unknown().optional(),
});

export type ErrorResponse = z.infer<typeof errorResponseSchema>;
