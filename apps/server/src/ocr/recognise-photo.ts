import { UNREADABLE_PRICE, type OcrLanguage, type OcrLine } from '@menu/contract';
import { isRightToLeft } from '@menu/food';
import { sum } from 'simple-statistics';
import { correctTilt } from './image/correct-tilt';
import { cropSegment } from './image/crop-segment';
import { decodePhoto } from './image/decode-photo';
import type { GreyImage } from './image/grey-image';
import { normaliseLighting } from './image/normalise-lighting';
import { getHeight, getWidth, mirrorBox } from './layout/box';
import { buildLines, MIN_READABLE_CONFIDENCE } from './layout/build-lines';
import { findComponents } from './layout/find-components';
import { findTextSegments, type TextSegment } from './layout/find-text-segments';
import { isNumeric, type RecognisedSegment } from './layout/order-rows';
import { PhotoError } from './photo-error';
import { recogniseText } from './text-recogniser';

const TEXT_HEIGHTS_PIXELS = [36, 24];
const MIN_FINAL_CONFIDENCE = 75;
const MIN_READABLE_FRACTION = 0.4;
const MIN_WORD_ASPECT_RATIO = 1.5;
/** Their models drop or add digits of a price. */
const LANGUAGES_WITH_UNRELIABLE_DIGITS: OcrLanguage[] = ['ar', 'el', 'he', 'hi', 'th'];

function isReadable({ confidence }: RecognisedSegment): boolean {
  return confidence >= MIN_READABLE_CONFIDENCE;
}

/** A stain, an icon or a corner of the page: narrower than a word, and not a character. */
function isNonTextSegment(segment: RecognisedSegment): boolean {
  const isCharacter = isReadable(segment) && /[\p{L}\p{N}]/u.test(segment.text);
  return !isCharacter && getWidth(segment) < MIN_WORD_ASPECT_RATIO * getHeight(segment);
}

/** Tesseract's result varies with the size of the text, so a low-confidence segment is read again at another size. */
async function recogniseSegment(
  image: GreyImage,
  segment: TextSegment,
  language: OcrLanguage,
): Promise<TextSegment & RecognisedSegment> {
  let bestResult = { text: '', confidence: 0 };
  for (const textHeight of TEXT_HEIGHTS_PIXELS) {
    const result = await recogniseText(await cropSegment(image, segment, textHeight), language);
    if (result.confidence > bestResult.confidence) bestResult = result;
    if (bestResult.confidence >= MIN_FINAL_CONFIDENCE) break;
  }
  return { ...segment, ...bestResult };
}

/**
 * Reads a possible price again with the English model. That model reads the euro sign of Greek menus, but takes
 * the other currencies for digits, so those prices are masked.
 */
async function recognisePrice(
  image: GreyImage,
  segment: TextSegment & RecognisedSegment,
  language: OcrLanguage,
): Promise<RecognisedSegment> {
  const result = await recogniseSegment(image, segment, 'en');
  if (!/\d\d/.test(result.text)) return segment;
  return language === 'el'
    ? result
    : { ...segment, text: UNREADABLE_PRICE, confidence: MIN_READABLE_CONFIDENCE };
}

/**
 * Finds the text first and gives Tesseract one segment at a time. Its own page segmentation omits lines
 * without a trace, whereas here every segment yields either text or an unreadable line.
 */
export async function recognisePhoto(photo: Uint8Array, language: OcrLanguage): Promise<OcrLine[]> {
  const image = await correctTilt(await normaliseLighting(await decodePhoto(photo)));
  const textSegments = findTextSegments(findComponents(image));
  const candidates = await Promise.all(
    textSegments.map(async (segment) => {
      const result = await recogniseSegment(image, segment, language);
      const isUnreliableNumber = isNumeric(result) && LANGUAGES_WITH_UNRELIABLE_DIGITS.includes(language);
      return isUnreliableNumber ? recognisePrice(image, result, language) : result;
    }),
  );
  const segments = candidates.filter((segment) => !isNonTextSegment(segment));

  if (segments.length === 0) throw new PhotoError('photo_without_text', 'The photo has no text');
  if (sum(segments.filter(isReadable).map(getWidth)) < MIN_READABLE_FRACTION * sum(segments.map(getWidth))) {
    throw new PhotoError('photo_unreadable', `The text is blurred, or is not in language ${language}`);
  }
  // The layout rules assume that columns and prices follow from left to right.
  return buildLines(isRightToLeft(language) ? segments.map(mirrorBox) : segments);
}
