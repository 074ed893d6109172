import { isMenuWord } from '../graph/food-graph';
import { removeDuplicates } from '../graph/id-lists';
import { resolveLanguage } from '../languages';
import { getFoodName } from '../lexicon/food-names';
import { GenerationalCache } from '../memoise';
import { listGlosses } from './annotation/list-glosses';
import { locateWords } from './annotation/locate-words';
import { capitaliseText } from './capitalise-text';
import { joinFragments } from './generation/fragments';
import { generateTranslation } from './generation/generate-translation';
import type { LanguagePair } from './language-pair';
import { expandEnglishNames } from './parsing/expand-english-names';
import { parseClauses } from './parsing/parse-clauses';
import { rewriteWords } from './rewriting/rewrite-words';
import { tagWords } from './tagging/tag-words';
import { listFoodIds } from './terms/list-food-ids';
import { normaliseTerms } from './terms/normalise-terms';
import { paraphraseText } from './terms/paraphrase-text';
import { hasUntranslatableNegation } from './terms/untranslatable-negations';
import type { Translation } from './translation';
import type { Word } from './word';

/** Ingredients and headings are this short, and repeat within a menu and between menus. */
const MAX_CACHED_TEXT_LENGTH = 32;
const CACHE_GENERATION_TEXT_COUNT = 5_000;

const translationCache = new GenerationalCache<string, Translation>(CACHE_GENERATION_TEXT_COUNT);

/** A proper name counts as one word, however long it is. */
function isMostlyUnknown(words: readonly Word[]): boolean {
  let knownCount = 0;
  let unknownCount = 0;
  for (const { role, text, foodId, isProperName } of words) {
    if (foodId) knownCount++;
    if (role === 'unknown') unknownCount += isProperName ? 1 : text.split(' ').length;
  }
  return unknownCount > knownCount;
}

function createOriginalTranslation(text: string, { from, to }: LanguagePair): Translation {
  const foodIds = listFoodIds(text, from).filter((foodId) => !isMenuWord(foodId));
  const recognisedFoods = removeDuplicates(foodIds.flatMap((foodId) => getFoodName(foodId, to) ?? []));
  return { text, isOriginal: true, ...(recognisedFoods.length > 0 && { recognisedFoods }) };
}

/** Each stage has a directory: terms, tagging (which uses names), rewriting, parsing, generation and annotation. */
function computeTranslation(text: string, languages: LanguagePair): Translation {
  const { from, to } = languages;
  const paraphrase = paraphraseText(text, from);
  const terms = normaliseTerms(paraphrase.terms, paraphrase.text, from);
  const words = tagWords(terms, paraphrase.text, languages);
  const glosses = listGlosses(words, to);
  if (isMostlyUnknown(words) || hasUntranslatableNegation(paraphrase.terms, paraphrase.text, from))
    return { ...createOriginalTranslation(text, languages), ...glosses };

  const sourceClauses = parseClauses(rewriteWords(words, from), from);
  const hasEnglishNames = to !== 'en' && words.some(({ nameOrigin }) => nameOrigin === 'english');
  const clauses = hasEnglishNames ? expandEnglishNames(sourceClauses, to) : sourceClauses;
  const fragments = generateTranslation(clauses, paraphrase.text, languages);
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
  const cachedTranslation = translationCache.get(cacheKey);
  if (cachedTranslation) return cachedTranslation;
  const translation = computeTranslation(text, { from, to });
  translationCache.set(cacheKey, translation);
  return translation;
}
