import { rankLanguages, translateText, type Translation } from '@menu/food';
import { LRUCache } from 'lru-cache';

const MAX_CACHED_TRANSLATION_COUNT = 10_000;

/** Words that mean something else in a reward than in a dish: "free" is not "without", nor "dolce" "sweet". */
const REWARD_SYNONYMS: [RegExp, string][] = [
  [/^one /i, 'A '],
  [/ (for free|free|on the house)$/i, ' free of charge'],
  [/^free /i, 'A free '],
  [/^(an?|\d+) free (.+)/i, '$1 $2 free of charge'],
  [/^(un |il |\d+ )?dolce\b/i, '$1dessert'],
  [/ offert[oa]$/i, ' gratis'],
];

// An open loyalty card requests its translations every second.
const translationCache = new LRUCache<string, { translation?: Translation }>({
  max: MAX_CACHED_TRANSLATION_COUNT,
});

function translateCompletely(
  text: string,
  sourceLanguage: string,
  targetLanguage: string,
): Translation | undefined {
  if (sourceLanguage === targetLanguage) return undefined;
  const translation = translateText(text, sourceLanguage, targetLanguage);
  return translation.isOriginal || translation.unknownRanges?.length ? undefined : { text: translation.text };
}

function computeTranslation(
  rewardText: string,
  menuLanguage: string,
  targetLanguage: string,
): Translation | undefined {
  const text = REWARD_SYNONYMS.reduce(
    (result, [pattern, synonym]) => result.replace(pattern, synonym),
    rewardText,
  );
  return (
    translateCompletely(text, menuLanguage, targetLanguage) ??
    translateCompletely(text, rankLanguages(text)[0]?.language ?? menuLanguage, targetLanguage)
  );
}

/** Returns undefined unless every word is understood: a partial translation could promise another reward. */
export function translateReward(
  rewardText: string,
  menuLanguage: string,
  targetLanguage: string,
): Translation | undefined {
  if (menuLanguage === targetLanguage) return undefined;
  const key = JSON.stringify([rewardText, menuLanguage, targetLanguage]);
  const entry = translationCache.get(key) ?? {
    translation: computeTranslation(rewardText, menuLanguage, targetLanguage),
  };
  translationCache.set(key, entry);
  return entry.translation;
}
