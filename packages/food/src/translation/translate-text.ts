import { isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { resolveLanguage } from '../languages';
import { getFoodName } from '../lexicon/food-names';
import { listGlosses, locateWords } from './annotate-translation';
import { capitaliseText } from './capitalise-text';
import { joinFragments } from './fill-template';
import { generateTranslation, listFoodIds } from './generate-translation';
import type { LanguagePair } from './language-pair';
import { normaliseTerms } from './normalise-terms';
import { paraphraseText } from './paraphrase-text';
import type { Word } from './syntax-tree';
import { tagWords } from './tag-words';
import type { Translation } from './translation';

/** Ingredients and headings are this short, and repeat within a menu and between menus. */
const MAX_CACHED_TEXT_LENGTH = 32;
const MAX_CACHED_TEXT_COUNT = 10_000;

const translationCache = new Map<string, Translation>();

/** A proper name counts as one word, however long it is. */
function isMostlyUnknown(words: readonly Word[]): boolean {
  let balance = 0;
  for (const { role, text, foodId, isProperName } of words) {
    if (foodId) balance++;
    if (role === 'unknown') balance -= isProperName ? 1 : text.split(' ').length;
  }
  return balance < 0;
}

function createOriginalTranslation(text: string, { from, to }: LanguagePair): Translation {
  const foodIds = listFoodIds(text, from).filter((foodId) => !isMenuWord(foodId));
  const recognisedFoods = removeDuplicates(foodIds.flatMap((foodId) => getFoodName(foodId, to) ?? []));
  return { text, isOriginal: true, ...(recognisedFoods.length > 0 && { recognisedFoods }) };
}

function computeTranslation(text: string, languages: LanguagePair): Translation {
  const { from, to } = languages;
  const paraphrase = paraphraseText(text, from);
  const words = tagWords(normaliseTerms(paraphrase.terms, paraphrase.text, from), paraphrase.text, languages);
  const glosses = listGlosses(words, to);
  if (isMostlyUnknown(words)) return { ...createOriginalTranslation(text, languages), ...glosses };

  const fragments = generateTranslation(words, paraphrase.text, languages);
  const translatedText = joinFragments(fragments);
  if (translatedText === '') return { text, isOriginal: true };
  return {
    text: /^\P{L}*\p{Ll}/u.test(text) ? translatedText : capitaliseText(translatedText, to),
    ...locateWords(fragments, paraphrase, to),
    ...glosses,
  };
}

/**
 * Parses menu text into foods, modifiers and connectives, and generates it by the target language's rules. Calls may
 * share one result, so it must not be mutated.
 */
export function translateText(text: string, fromTag: string, toTag: string): Translation {
  const from = resolveLanguage(fromTag);
  const to = resolveLanguage(toTag);
  if (text.trim() === '' || (from && from === to)) return { text };
  if (!from || !to) return { text, isOriginal: true };
  if (text.length > MAX_CACHED_TEXT_LENGTH) return computeTranslation(text, { from, to });

  const cacheKey = `${from} ${to} ${text}`;
  const translation = translationCache.get(cacheKey) ?? computeTranslation(text, { from, to });
  if (translationCache.size >= MAX_CACHED_TEXT_COUNT) translationCache.clear();
  translationCache.set(cacheKey, translation);
  return translation;
}
