import { LANGUAGE_CODES, type LanguageCode } from '@menu/food';
import { z } from 'zod';

export type OcrLanguage = Exclude<LanguageCode, 'ru'>;

/** The languages for which the server has an OCR model. */
export const OCR_LANGUAGES: readonly OcrLanguage[] = LANGUAGE_CODES.filter((language) => language !== 'ru');

export function isOcrLanguage(language: string): language is OcrLanguage {
  return OCR_LANGUAGES.some((ocrLanguage) => ocrLanguage === language);
}

export const PHOTO_MEDIA_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

export const PHOTO_LIMITS = {
  byteCount: 5 * 1024 * 1024,
  pixelCount: 25_000_000,
  /** The longer side, in pixels, at which a photo is read. The app shrinks photos to it. */
  sideLength: 2400,
} as const;

/** Replaces a price whose digits cannot be read: the generic currency sign. */
export const UNREADABLE_PRICE = '¤';

export type OcrErrorCode =
  'invalid_photo' | 'photo_without_text' | 'photo_unreadable' | 'photo_too_dense' | 'ocr_unavailable';

export const ocrQuerySchema = z.object({ language: z.enum(OCR_LANGUAGES) });

export const ocrLineSchema = z.object({
  text: z.string(),
  /** Whether the line is at the top of a column, or has more space above it than the lines of a paragraph. */
  startsParagraph: z.boolean(),
  /** Whether the type is clearly larger than most of the page's. */
  isLarge: z.boolean(),
  /** When true, `text` is unreliable and may be empty. */
  isUnreadable: z.boolean(),
});

/** The lines are in reading order. */
export const ocrResponseSchema = z.object({ lines: z.array(ocrLineSchema) });

export type OcrLine = z.infer<typeof ocrLineSchema>;
export type OcrResponse = z.infer<typeof ocrResponseSchema>;
