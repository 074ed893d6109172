import type { OcrLanguage, OcrLine } from '@menu/contract';
import { isRightToLeft } from '@menu/food';
import { sum } from 'simple-statistics';
import { correctTilt } from './image/correct-tilt';
import { decodePhoto } from './image/decode-photo';
import { normaliseLighting } from './image/normalise-lighting';
import { getHeight, getWidth, mirrorBox } from './layout/box';
import { buildLines, MIN_READABLE_CONFIDENCE } from './layout/build-lines';
import { findComponents } from './layout/find-components';
import { findTextSegments } from './layout/find-text-segments';
import type { RecognisedSegment } from './layout/order-rows';
import { PhotoError } from './photo-error';
import { recogniseSegment } from './recognise-segment';

const MIN_READABLE_FRACTION = 0.4;
const MIN_WORD_ASPECT_RATIO = 1.5;

function isReadable({ confidence }: RecognisedSegment): boolean {
  return confidence >= MIN_READABLE_CONFIDENCE;
}

/** A stain, an icon or a corner of the page: narrower than a word, and not a character. */
function isNonTextSegment(segment: RecognisedSegment): boolean {
  const isCharacter = isReadable(segment) && /[\p{L}\p{N}]/u.test(segment.text);
  return !isCharacter && getWidth(segment) < MIN_WORD_ASPECT_RATIO * getHeight(segment);
}

/**
 * Finds the text first and gives Tesseract one segment at a time. Its own page segmentation omits lines
 * without a trace, whereas here every segment yields either text or an unreadable line.
 */
export async function recognisePhoto(photo: Uint8Array, language: OcrLanguage): Promise<OcrLine[]> {
  const image = await correctTilt(await normaliseLighting(await decodePhoto(photo)));
  const textSegments = findTextSegments(findComponents(image));
  const candidates = await Promise.all(
    textSegments.map((segment) => recogniseSegment(image, segment, language)),
  );
  const segments = candidates.filter((segment) => !isNonTextSegment(segment));

  if (segments.length === 0) throw new PhotoError('photo_without_text', 'The photo has no text');
  if (sum(segments.filter(isReadable).map(getWidth)) < MIN_READABLE_FRACTION * sum(segments.map(getWidth))) {
    throw new PhotoError('photo_unreadable', `The text is blurred, or is not in language ${language}`);
  }
  // The layout rules assume that columns and prices follow from left to right.
  return buildLines(isRightToLeft(language) ? segments.map(mirrorBox) : segments);
}
