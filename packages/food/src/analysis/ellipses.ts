import { getFoodEntry } from '../graph/food-graph';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchSubterms, type Term } from '../lexicon/match-terms';
import { isSourceOf } from './breakdown';
import { isAdjective, isFoodTerm, isStopWord } from './clause-terms';
import { createFoodMention, type TextContext } from './food-mentions';
import type { EllipsisMention, FoodMention } from './mention';
import { hasFood, type Phrase, type ScopedTerm } from './parse-phrases';
import { getPossibleComposition } from './refine-composition';

/** As an ingredient, each stands for foods that the list does not name. */
const PLACEHOLDER_NOUN_IDS = ['ingredient', 'side_dishes', 'extras'];

function impliesFood({ term, scope }: ScopedTerm): boolean {
  if (scope !== 'named' || term.marker) return false;
  return term.foods.some(({ foodId }) => {
    const { wordClass, freeFrom, isPhysicalState } = getFoodEntry(foodId);
    return (
      PLACEHOLDER_NOUN_IDS.includes(foodId) ||
      ((wordClass === 'adjective' || wordClass === 'part') && !freeFrom && !isPhysicalState)
    );
  });
}

/** A whole ingredient of stop words names no food: it is a maker or a place. */
function hasOnlyStopWords({ terms }: Phrase): boolean {
  return terms.length > 0 && terms.every(({ term }) => isStopWord(term));
}

/** "Roasted and salted almonds" has one food. A place is excluded: "Swiss and smoked ham" has two. */
function isCoordinatedAdjective({ term, termIndex }: ScopedTerm, terms: readonly Term[]): boolean {
  if (!isAdjective(term) || term.foods.some(({ foodId }) => getFoodEntry(foodId).isOrigin)) return false;
  return [1, -1].some(
    (direction) =>
      terms[termIndex + direction]?.marker === 'and' && isAdjective(terms[termIndex + 2 * direction]),
  );
}

/** Only the first sentence lists ingredients; later ones and brackets hold notes such as an origin. */
export function listEllipsisMentions(
  phrases: readonly Phrase[],
  textTerms: readonly Term[],
): EllipsisMention[] {
  const mentions: EllipsisMention[] = [];
  phrases.forEach((phrase, index) => {
    const { terms, children, sentenceIndex, connective } = phrase;
    if (hasFood(phrase) || sentenceIndex > 0 || phrase.hasColon || children.some(hasFood)) return;
    const isIngredient = phrases.length === 1 || (hasFood(phrases[index - 1]) && hasFood(phrases[index + 1]));
    const omitsFood = terms.some(impliesFood) || (isIngredient && hasOnlyStopWords(phrase));
    if (!omitsFood || terms.some(({ term }) => term.type === 'unknown')) return;
    const isNextToFood = hasFood(phrases[index - 1]) || hasFood(phrases[index + 1]);
    if (isNextToFood && terms.some((scopedTerm) => isCoordinatedAdjective(scopedTerm, textTerms))) return;
    mentions.push({
      start: terms[0]?.term.start ?? 0,
      end: terms[terms.length - 1]?.term.end ?? 0,
      phrase,
      isFollowedByWith: !connective && phrases[index + 1]?.connective === 'with',
    });
  });
  return mentions;
}

/** "Kuh- und Hafermilch" */
export function hasSuspendedHyphen(phrase: Phrase | undefined, text: string): boolean {
  const end = phrase?.terms[phrase.terms.length - 1]?.term.end;
  return end !== undefined && /^[-－]\s/.test(text.slice(end, end + 2));
}

/** In "whole or oat milk" the alternative without a food shares the head noun of the other. */
export function listSharedHeadMentions(
  firstPhrase: Phrase | undefined,
  secondPhrase: Phrase,
  { text, language }: TextContext,
): FoodMention[] {
  const isHeadFinal = getGrammar(language).modifierPosition === 'before';
  const [ellipticalPhrase, fullPhrase] = isHeadFinal
    ? [firstPhrase, secondPhrase]
    : [secondPhrase, firstPhrase];
  const foodTerm = fullPhrase?.terms.find(({ term }) => isFoodTerm(term))?.term;
  if (!ellipticalPhrase || !foodTerm) return [];
  if (hasFood(ellipticalPhrase) && !hasSuspendedHyphen(ellipticalPhrase, text)) return [];

  const subterms = matchSubterms(text.slice(foodTerm.start, foodTerm.end), language);
  const headSenses = subterms[isHeadFinal ? subterms.length - 1 : 0]?.foods ?? [];
  // In "Reis- und Maismehl" the first food is the source of its flour.
  const unsourcedSenses = headSenses.filter(
    ({ foodId }) => !ellipticalPhrase.foodIds.some((id) => isSourceOf(id, foodId)),
  );
  return unsourcedSenses.map(({ foodId }) =>
    createFoodMention(foodTerm, fullPhrase, 'may_contain', foodId, getPossibleComposition(foodId)),
  );
}
