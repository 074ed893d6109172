import { type LanguageCode, rankLanguages, resolveLanguage } from '@menu/food';

/** Returns an ISO 639-1 code, or undefined where the n-gram detector is unsure. */
export type NgramDetector = (text: string) => string | undefined;

/** Added to the lexicon's score of the language that the n-gram detector names. */
const NGRAM_BONUS = 0.12;

/** The lead that a language needs over the fallback language. */
const MIN_SCORE_MARGIN = 0.08;

/** Below this score the lexicon does not recognise the text. */
const MIN_SUPPORTED_SCORE = 0.4;

const MIN_UNSUPPORTED_SAMPLE_LENGTH = 120;

/**
 * Ranks languages by script and lexicon, with the n-gram detector as a second vote. Only the n-gram detector
 * can name a language that has no lexicon.
 */
export function detectLanguage(
  text: string,
  detectByNgrams: NgramDetector,
  fallbackLanguage?: string,
): string | undefined {
  const ngramTag = detectByNgrams(text);
  // The detector has one code for Malay and Indonesian, and one for all text written in Chinese characters.
  const ngramLanguage = ngramTag === 'ms' ? 'id' : ngramTag && resolveLanguage(ngramTag);
  const getBonus = (language: LanguageCode): number =>
    language === ngramLanguage && language !== 'zh' ? NGRAM_BONUS : 0;
  const scores = rankLanguages(text)
    .map(({ language, score }) => ({ language, score: score + getBonus(language) }))
    .sort((first, second) => second.score - first.score);

  const [best] = scores;
  if (!best || best.score < MIN_SUPPORTED_SCORE) {
    const isUnsupported =
      ngramTag && !ngramLanguage && (!best || text.length >= MIN_UNSUPPORTED_SAMPLE_LENGTH);
    return isUnsupported ? ngramTag : (fallbackLanguage ?? (best?.score ? best.language : undefined));
  }
  const fallback = scores.find(
    ({ language }) => fallbackLanguage && language === resolveLanguage(fallbackLanguage),
  );
  return fallback && best.score - fallback.score < MIN_SCORE_MARGIN ? fallbackLanguage : best.language;
}
