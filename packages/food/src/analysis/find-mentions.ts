import {
  type Composition,
  createComposition,
  getCertainAllergens,
  getComposition,
} from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchTerms, type Term } from '../lexicon/match-terms';
import { memoise } from '../memoise';
import { findCodeLists } from './allergen-codes';
import { isQualified } from './assign-scopes';
import type { FoodMention, Mentions, UnknownMention } from './mention';
import { hasFood, parsePhrases, type Phrase } from './parse-phrases';
import { applyLabellingLaw, hasProductLabel, listNumberedAdditives } from './product-label';
import { type Claim, getPossibleComposition } from './refine-composition';
import { resolveComposition } from './resolve-composition';
import { listEllipsisMentions, listUnknownMentions } from './unknown-mentions';

interface TextContext {
  foods: FoodMention[];
  unknowns: UnknownMention[];
  text: string;
  terms: readonly Term[];
  language: LanguageCode;
}

/** Short texts ("salt", "olive oil", a section) recur in dish after dish. */
const MAX_CACHED_TEXT_LENGTH = 24;
const MAX_CACHED_TEXT_COUNT = 2500;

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

/** In "cipolla dolce" the word is "sweet", not "dessert". A sense that has a certain allergen is never discarded. */
function isUsedAsAdjective(
  foodId: string,
  { terms }: Phrase,
  index: number,
  language: LanguageCode,
): boolean {
  if (isMenuWord(foodId) || !isKindOf(foodId, 'dish') || getCertainAllergens(foodId).length > 0) return false;
  const nounIndex = getGrammar(language).adjectivePosition === 'after' ? index - 1 : index + 1;
  const hasAdjectiveSense = terms[index]?.term.foods.some(
    (sense) => getFoodEntry(sense.foodId).wordClass === 'adjective',
  );
  const hasNoun = terms[nounIndex]?.term.foods.some((sense) => !isMenuWord(sense.foodId));
  return Boolean(hasAdjectiveSense && hasNoun);
}

function collectFoodMentions(
  phrase: Phrase,
  isOnLabel: boolean,
  { text, terms, language, foods }: TextContext,
): void {
  const claim = phrase.terms.length > 1 || phrase.children.length > 0 ? findClaim(phrase, terms) : undefined;
  phrase.terms.forEach(({ term, scope, termIndex }, index) => {
    if (scope === 'negated') return;
    for (const { foodId } of term.type === 'number'
      ? listNumberedAdditives(text.slice(term.start, term.end), phrase)
      : []) {
      foods.push(createFoodMention(term, phrase, scope, foodId, getComposition(foodId)));
    }
    for (const { foodId } of term.possibleFoods) {
      foods.push(createFoodMention(term, phrase, 'predicted', foodId, getPossibleComposition(foodId)));
    }
    for (const { foodId } of term.foods) {
      if (term.foods.length > 1 && isUsedAsAdjective(foodId, phrase, index, language)) continue;
      const food = { foodId, quote: text.slice(term.start, term.end), language };
      const composition = resolveComposition(food, phrase, index, claim);
      foods.push(
        createFoodMention(
          term,
          phrase,
          scope,
          foodId,
          isOnLabel ? applyLabellingLaw(foodId, composition, language) : composition,
        ),
      );

      // "Not gluten-free" and "gluten-free on request" both suggest that the dish as served has gluten.
      const { freeFrom } = getFoodEntry(foodId);
      if (freeFrom && isQualified(terms, termIndex)) {
        const deniedFoods = createComposition({ often: freeFrom, unspecified: freeFrom });
        foods.push(createFoodMention(term, phrase, 'may_contain', foodId, deniedFoods));
      }
    }
  });
}

function collectPhraseMentions(phrases: readonly Phrase[], isOnLabel: boolean, context: TextContext): void {
  phrases.forEach((phrase, index) => {
    if (phrase.terms.some(({ term }) => term.type === 'unknown')) {
      context.unknowns.push(...listUnknownMentions(phrases, index, context.text));
    }
    collectFoodMentions(phrase, isOnLabel, context);
    if (phrase.children.length > 0)
      collectPhraseMentions(phrase.children, isOnLabel || hasProductLabel(phrase, context.text), context);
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
      unknowns.push({
        start,
        end,
        phrase: undefined,
        isExplained: false,
        isIngredient: true,
        isInStatement: true,
      });
  }
}

function computeMentions(text: string, language: LanguageCode): Mentions {
  const terms = matchTerms(text, language);
  const context: TextContext = { text, terms, language, foods: [], unknowns: [] };
  const phrases = parsePhrases(terms);
  collectPhraseMentions(phrases, false, context);
  collectCodeMentions(context);
  return { foods: context.foods, unknowns: context.unknowns, ellipses: listEllipsisMentions(phrases) };
}

const getCachedMentionFinder = memoise((language: LanguageCode) =>
  memoise((text: string) => computeMentions(text, language), MAX_CACHED_TEXT_COUNT),
);

/** Finds what one text says: its foods, each refined by its own phrase, and its unknown words. */
export function findMentions(text: string, language: LanguageCode): Mentions {
  if (text.length > MAX_CACHED_TEXT_LENGTH) return computeMentions(text, language);
  return getCachedMentionFinder(language)(text);
}
