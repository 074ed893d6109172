import type { LanguageCode } from '../languages';
import { matchTerms } from '../lexicon/match-terms';
import { computeTextHash, HASH_VALUE_COUNT } from '../lexicon/text-hash';
import { GenerationalCache } from '../memoise';
import { appendCodeMentions } from './code-mentions';
import { hasSuspendedHyphen, listEllipsisMentions, listSharedHeadMentions } from './ellipses';
import { appendFoodMentions, type TextContext } from './food-mentions';
import type { MentionLists, Mentions } from './mention';
import { parsePhrases, type Phrase } from './parse-phrases';
import { mergeProductAliases } from './product-aliases';
import { markProductLabels } from './product-label';
import { isUnknownTerm, listUnknownMentions, listUnspecificWarnings } from './unknown-mentions';

interface CacheEntry {
  language: LanguageCode;
  mentions: Mentions;
}

const CACHE_GENERATION_CHARACTER_COUNT = 100_000;

/** Sections, plain ingredients and suppliers' labels recur in dish after dish. One budget covers all languages. */
const mentionCache = new GenerationalCache<string, CacheEntry>(
  CACHE_GENERATION_CHARACTER_COUNT,
  (text) => text.length,
);

/** The length of the last text with each hash. A collision only makes a text be cached earlier or later. */
const textLengthsByHash = new Uint16Array(HASH_VALUE_COUNT);

/** Records `text`, and returns whether it has probably been recorded before. */
function testAndSetOccurrence(text: string): boolean {
  const hash = computeTextHash(text);
  const hasOccurred = textLengthsByHash[hash] === text.length;
  textLengthsByHash[hash] = text.length;
  return hasOccurred;
}

function appendPhraseMentions(
  mentions: MentionLists,
  phrases: readonly Phrase[],
  context: TextContext,
): void {
  phrases.forEach((phrase, index) => {
    if (phrase.terms.some(isUnknownTerm))
      mentions.unknowns.push(...listUnknownMentions(phrases, index, context.text));
    if (phrase.isAlternative || hasSuspendedHyphen(phrases[index - 1], context.text))
      mentions.foods.push(...listSharedHeadMentions(phrases[index - 1], phrase, context));
    appendFoodMentions(mentions.foods, phrase, context);
    if (phrase.children.length > 0) appendPhraseMentions(mentions, phrase.children, context);
  });
}

function computeMentions(text: string, language: LanguageCode): Mentions {
  const context = { text, terms: matchTerms(text, language), language };
  let phrases = parsePhrases(text, context.terms);
  phrases.forEach(markProductLabels);
  if (/[/／]/.test(text)) phrases = mergeProductAliases(phrases, text);
  const mentions: MentionLists = { foods: [], unknowns: [] };
  appendPhraseMentions(mentions, phrases, context);
  appendCodeMentions(mentions, phrases, context);
  mentions.unknowns.push(...listUnspecificWarnings(context.terms));
  return {
    foods: mentions.foods,
    unknowns: mentions.unknowns,
    ellipses: listEllipsisMentions(phrases, context.terms),
  };
}

/**
 * Finds what one text says: its foods, each refined by its own phrase, and its unknown words.
 * @param isLikelyToRecur If false, the result is cached only once the text has recurred, because a cached result
 * costs the garbage collector about as much time as it took to compute.
 */
export function findMentions(text: string, language: LanguageCode, isLikelyToRecur = true): Mentions {
  const cacheEntry = mentionCache.get(text);
  if (cacheEntry?.language === language) return cacheEntry.mentions;

  const mentions = computeMentions(text, language);
  if (isLikelyToRecur || testAndSetOccurrence(text)) mentionCache.set(text, { language, mentions });
  return mentions;
}
