import { getComposition } from '../graph/composition';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchTerms } from '../lexicon/match-terms';
import { GenerationalCache } from '../memoise';
import { findCodeLists } from './allergen-codes';
import { listEllipsisMentions, listSharedHeadMentions } from './ellipses';
import { appendFoodMentions, createFoodMention, type TextContext } from './food-mentions';
import type { FoodMention, Mentions, UnknownMention } from './mention';
import { parsePhrases, type Phrase } from './parse-phrases';
import { isLabelText, markProductLabels } from './product-label';
import {
  createUnknownStatement,
  isUnknownTerm,
  listUnknownMentions,
  listUnspecificWarnings,
} from './unknown-mentions';

interface MentionLists {
  foods: FoodMention[];
  unknowns: UnknownMention[];
}

interface CacheEntry {
  language: LanguageCode;
  /** Undefined while the entry only records that the text has occurred. */
  mentions: Mentions | undefined;
}

const CACHE_GENERATION_CHARACTER_COUNT = 100_000;

/** Sections, plain ingredients and suppliers' labels recur in dish after dish. One budget covers all languages. */
const mentionCache = new GenerationalCache<string, CacheEntry>(
  CACHE_GENERATION_CHARACTER_COUNT,
  (text) => text.length,
);

function appendPhraseMentions(
  mentions: MentionLists,
  phrases: readonly Phrase[],
  context: TextContext,
): void {
  phrases.forEach((phrase, index) => {
    if (phrase.terms.some(isUnknownTerm))
      mentions.unknowns.push(...listUnknownMentions(phrases, index, context.text));
    if (phrase.isAlternative)
      mentions.foods.push(...listSharedHeadMentions(phrases[index - 1], phrase, context));
    appendFoodMentions(mentions.foods, phrase, context);
    if (phrase.children.length > 0) appendPhraseMentions(mentions, phrase.children, context);
  });
}

function appendCodeMentions(
  { foods, unknowns }: MentionLists,
  phrases: readonly Phrase[],
  { text, terms, language }: TextContext,
): void {
  for (const codeList of findCodeLists(text, terms, getGrammar(language))) {
    const { start, end, isCertain } = codeList;
    for (const foodId of codeList.foodIds) {
      foods.push(
        createFoodMention(
          codeList,
          undefined,
          isCertain ? 'declared' : 'may_contain',
          foodId,
          getComposition(foodId),
        ),
      );
    }
    if (codeList.hasUnknownCode && !isLabelText(start, phrases))
      unknowns.push(createUnknownStatement(start, end));
  }
}

function computeMentions(text: string, language: LanguageCode): Mentions {
  const context = { text, terms: matchTerms(text, language), language };
  const phrases = parsePhrases(text, context.terms);
  markProductLabels(phrases, text);
  const mentions: MentionLists = { foods: [], unknowns: [] };
  appendPhraseMentions(mentions, phrases, context);
  appendCodeMentions(mentions, phrases, context);
  mentions.unknowns.push(...listUnspecificWarnings(context.terms));
  return { foods: mentions.foods, unknowns: mentions.unknowns, ellipses: listEllipsisMentions(phrases) };
}

/**
 * Finds what one text says: its foods, each refined by its own phrase, and its unknown words.
 * @param isLikelyToRecur If false, the result is cached only once the text has recurred, because a cached result
 * costs the garbage collector about as much time as it took to compute.
 */
export function findMentions(text: string, language: LanguageCode, isLikelyToRecur = true): Mentions {
  const cacheEntry = mentionCache.get(text);
  if (cacheEntry?.mentions && cacheEntry.language === language) return cacheEntry.mentions;

  const mentions = computeMentions(text, language);
  const isCached = isLikelyToRecur || cacheEntry !== undefined;
  mentionCache.set(text, { language, mentions: isCached ? mentions : undefined });
  return mentions;
}
