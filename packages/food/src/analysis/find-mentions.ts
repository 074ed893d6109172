import type { MarkerId } from '../data/data-schemas';
import { type Composition, createComposition, getComposition } from '../graph/composition';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchTerms, type Term } from '../lexicon/match-terms';
import { memoise } from '../memoise';
import { findCodeLists, isSingleLetter } from './allergen-codes';
import { isQualified, type Scope } from './assign-scopes';
import { findBreakdownIds } from './breakdown';
import { parsePhrases, type Phrase, type ScopedTerm } from './parse-phrases';
import { type Claim, getPossibleComposition } from './refine-composition';
import { resolveComposition } from './resolve-composition';

export interface Mention {
  start: number;
  end: number;
  /** The enclosing noun phrase; absent for a menu code. */
  phrase: Phrase | undefined;
}

export interface FoodMention extends Mention {
  kind: Exclude<Scope, 'negated'> | 'predicted';
  foodId: string;
  isMenuWord: boolean;
  composition: Composition;
}

export interface UnknownMention extends Mention {
  /** The text lists what the word consists of, or uses it as a supplier's label. */
  isExplained: boolean;
  /** The text presents the word as something that the dish contains. */
  isIngredient: boolean;
}

/** A phrase of menu words whose food is left out: "Swiss" for a cheese, "arrosto" for roast meat. */
export interface EllipsisMention extends Mention {
  isFollowedByWith: boolean;
}

export interface Mentions {
  foods: readonly Readonly<FoodMention>[];
  ellipses: readonly Readonly<EllipsisMention>[];
  unknowns: readonly Readonly<UnknownMention>[];
}

interface TextContext {
  foods: FoodMention[];
  ellipses: EllipsisMention[];
  unknowns: UnknownMention[];
  text: string;
  terms: readonly Term[];
  language: LanguageCode;
}

/** Short texts ("salt", "olive oil", a section) recur in dish after dish. */
const MAX_CACHED_TEXT_LENGTH = 24;
const MAX_CACHED_TEXT_COUNT = 2500;

// prettier-ignore
const INGREDIENT_CONNECTIVES = new Set<MarkerId | undefined>([
  'with', 'served_with', 'stuffed_with', 'topped_with', 'contains', 'may_contain',
]);

function hasFood(phrase: Phrase | undefined): boolean {
  return phrase !== undefined && phrase.foodIds.length > 0;
}

/** Collects the claims of the phrase, and of brackets that hold nothing else: "pasta (gluten-free)". */
function findClaim(phrase: Phrase, terms: readonly Term[]): Claim | undefined {
  let claim: Claim | undefined;
  const claimPhrases = phrase.children.some(hasFood) ? [phrase] : [phrase, ...phrase.children];
  for (const claimPhrase of claimPhrases) {
    for (const { term, scope, termIndex } of claimPhrase.terms) {
      for (const { foodId } of term.foods) {
        const { freeFrom, isImitation = false } = getFoodEntry(foodId);
        const isClaimWord = freeFrom && scope === 'named' && !isQualified(terms, termIndex);
        if (!isClaimWord && scope !== 'negated') continue;
        claim = {
          freeFromIds: [...(claim?.freeFromIds ?? []), ...(isClaimWord ? freeFrom : [foodId])],
          isImitation: claim?.isImitation || (scope === 'named' && isImitation),
        };
      }
    }
  }
  return claim;
}

function createFoodMention(
  { start, end }: Pick<Term, 'start' | 'end'>,
  phrase: Phrase | undefined,
  kind: FoodMention['kind'],
  foodId: string,
  composition: Composition,
): FoodMention {
  return { start, end, phrase, kind, foodId, isMenuWord: isMenuWord(foodId), composition };
}

function collectFoodMentions(phrase: Phrase, { text, terms, language, foods }: TextContext): void {
  const claim = phrase.terms.length > 1 || phrase.children.length > 0 ? findClaim(phrase, terms) : undefined;
  phrase.terms.forEach(({ term, scope, termIndex }, index) => {
    if (scope === 'negated') return;
    for (const { foodId } of term.possibleFoods) {
      foods.push(createFoodMention(term, phrase, 'predicted', foodId, getPossibleComposition(foodId)));
    }
    for (const { foodId } of term.foods) {
      const food = { foodId, quote: text.slice(term.start, term.end), language };
      foods.push(
        createFoodMention(term, phrase, scope, foodId, resolveComposition(food, phrase, index, claim)),
      );

      // "Not gluten-free" and "gluten-free on request" both suggest that the dish as served has gluten.
      const { freeFrom } = getFoodEntry(foodId);
      if (freeFrom && isQualified(terms, termIndex)) {
        const composition = createComposition({ often: freeFrom, unspecified: freeFrom });
        foods.push(createFoodMention(term, phrase, 'may_contain', foodId, composition));
      }
    }
  });
}

/** An unknown word is an ingredient in an allergen statement, after "with", or alone in a list of foods. */
function isIngredientPhrase(phrase: Phrase, isNextToFood: boolean): boolean {
  if (phrase.terms.some(({ scope }) => scope === 'declared' || scope === 'may_contain')) return true;
  if (hasFood(phrase)) return false;
  const hasStopWord = phrase.terms.some(
    ({ term }) => term.type === 'known' && !term.marker && term.foods.length === 0,
  );
  return INGREDIENT_CONNECTIVES.has(phrase.connective) || (isNextToFood && !hasStopWord);
}

function collectPhraseMentions(phrases: readonly Phrase[], isNested: boolean, context: TextContext): void {
  phrases.forEach((phrase, index) => {
    for (const { term, scope } of phrase.terms) {
      if (term.type !== 'unknown' || scope === 'negated') continue;
      const isLabel = phrase.isLabelNote || (isNested && phrase.hasColon && phrase.children.some(hasFood));
      // A single letter is an initial, a vitamin or a size. Letter codes are found by `findCodeLists`.
      const isExplained =
        isLabel || isSingleLetter(term, context.text) || findBreakdownIds(phrase) !== undefined;
      const isIngredient = isIngredientPhrase(
        phrase,
        hasFood(phrases[index - 1]) || hasFood(phrases[index + 1]),
      );
      context.unknowns.push({ start: term.start, end: term.end, phrase, isExplained, isIngredient });
    }
    collectFoodMentions(phrase, context);
    collectPhraseMentions(phrase.children, true, context);
  });
}

function isFoodModifier({ term, scope }: ScopedTerm): boolean {
  return (
    scope === 'named' &&
    term.foods.some(({ foodId }) => {
      const { wordClass, freeFrom } = getFoodEntry(foodId);
      return (wordClass === 'adjective' || wordClass === 'part') && !freeFrom && !term.marker;
    })
  );
}

/** Only the first sentence lists ingredients; later ones and brackets hold notes such as an origin. */
function collectEllipsisMentions(phrases: readonly Phrase[], { ellipses }: TextContext): void {
  phrases.forEach((phrase, index) => {
    if (phrase.sentenceIndex > 0 || hasFood(phrase) || phrase.children.some(hasFood)) return;
    if (!phrase.terms.some(isFoodModifier) || phrase.terms.some(({ term }) => term.type === 'unknown'))
      return;
    const start = phrase.terms[0]?.term.start ?? 0;
    const end = phrase.terms[phrase.terms.length - 1]?.term.end ?? 0;
    ellipses.push({
      start,
      end,
      phrase,
      isFollowedByWith: !phrase.connective && phrases[index + 1]?.connective === 'with',
    });
  });
}

function collectCodeMentions({ text, terms, language, foods, unknowns }: TextContext): void {
  for (const { start, end, foodIds, isCertain, hasUnknownCode } of findCodeLists(
    text,
    terms,
    getGrammar(language),
  )) {
    const kind = isCertain ? 'declared' : 'may_contain';
    for (const foodId of foodIds) {
      foods.push(createFoodMention({ start, end }, undefined, kind, foodId, getComposition(foodId)));
    }
    if (hasUnknownCode)
      unknowns.push({ start, end, phrase: undefined, isExplained: false, isIngredient: true });
  }
}

function computeMentions(text: string, language: LanguageCode): Mentions {
  const terms = matchTerms(text, language);
  const context: TextContext = { text, terms, language, foods: [], unknowns: [], ellipses: [] };
  const phrases = parsePhrases(terms);
  collectPhraseMentions(phrases, false, context);
  collectEllipsisMentions(phrases, context);
  collectCodeMentions(context);
  return context;
}

const getCachedMentionFinder = memoise((language: LanguageCode) =>
  memoise((text: string) => computeMentions(text, language), MAX_CACHED_TEXT_COUNT),
);

/** Finds what one text says: its foods, each refined by its own phrase, and its unknown words. */
export function findMentions(text: string, language: LanguageCode): Mentions {
  if (text.length > MAX_CACHED_TEXT_LENGTH) return computeMentions(text, language);
  return getCachedMentionFinder(language)(text);
}
