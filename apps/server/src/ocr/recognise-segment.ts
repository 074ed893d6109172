import { UNREADABLE_PRICE, type OcrLanguage } from '@menu/contract';
import { cropSegment } from './image/crop-segment';
import type { GreyImage } from './image/grey-image';
import { MIN_READABLE_CONFIDENCE } from './layout/build-lines';
import type { TextSegment } from './layout/find-text-segments';
import { isNumeric, type RecognisedSegment } from './layout/order-rows';
import { recogniseText } from './text-recogniser';

const TEXT_HEIGHTS_PIXELS = [36, 24];
const MIN_FINAL_CONFIDENCE = 75;
/** These models read Latin letters as digits, and drop or add digits in a price. */
const LANGUAGES_WITH_UNRELIABLE_DIGITS: OcrLanguage[] = ['ar', 'el', 'he', 'hi', 'th'];

/** Tesseract's result varies with the size of the text, so a low-confidence segment is read at another size too. */
async function recogniseWithModel(
  image: GreyImage,
  segment: TextSegment,
  language: OcrLanguage,
): Promise<RecognisedSegment> {
  let bestResult = { text: '', confidence: 0 };
  for (const textHeight of TEXT_HEIGHTS_PIXELS) {
    const result = await recogniseText(await cropSegment(image, segment, textHeight), language);
    if (result.confidence > bestResult.confidence) bestResult = result;
    if (bestResult.confidence >= MIN_FINAL_CONFIDENCE) break;
  }
  return { ...segment, ...bestResult };
}

/** Reads with the model of `language`, and with the English one where the text may be Latin or a price. */
export async function recogniseSegment(
  image: GreyImage,
  segment: TextSegment,
  language: OcrLanguage,
): Promise<RecognisedSegment> {
  const result = await recogniseWithModel(image, segment, language);
  const isFinal = result.confidence >= MIN_FINAL_CONFIDENCE && !/\p{N}/u.test(result.text);
  if (isFinal || !LANGUAGES_WITH_UNRELIABLE_DIGITS.includes(language)) return result;

  const englishResult = await recogniseWithModel(image, segment, 'en');
  const isLatinText =
    !isNumeric(englishResult) &&
    englishResult.confidence >= MIN_FINAL_CONFIDENCE &&
    // Greek capitals also read as Latin ones.
    /[a-z]{2}/.test(englishResult.text);
  if (isLatinText) return englishResult;
  const isPrice = isNumeric(result) && /\d\d/.test(englishResult.text);
  if (!isPrice) return result;
  // The English model reads the euro sign, but takes the other languages' currency signs for digits.
  if (language === 'el') return englishResult;
  return { ...result, text: UNREADABLE_PRICE, confidence: MIN_READABLE_CONFIDENCE };
}
