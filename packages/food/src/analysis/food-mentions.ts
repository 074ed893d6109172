import {
  type Composition,
  createComposition,
  getCertainAllergens,
  getCertainIds,
} from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import type { Term } from '../lexicon/match-terms';
import { listNumberedAdditives } from './additives';
import { findClaim } from './claims';
import { isFoodTerm } from './clause-terms';
import type { FoodMention } from './mention';
import { hasAdjacentProse, isContradicted } from './negation';
import { hasFood, type Phrase, type ScopedTerm } from './parse-phrases';
import { applyLabellingLaw } from './product-label';
import { getPossibleComposition } from './refine-composition';
import { resolveComposition } from './resolve-composition';

export interface TextContext {
  text: string;
  terms: readonly Term[];
  language: LanguageCode;
}

export function createFoodMention(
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
  const senses = terms[index]?.term.foods ?? [];
  return (
    isFoodTerm(terms[nounIndex]?.term) &&
    senses.some((sense) => getFoodEntry(sense.foodId).wordClass === 'adjective')
  );
}

/** A denial that may be only an offer ("can be made without cheese"). */
function createUncertainDenial(
  term: Term,
  phrase: Phrase,
  foodId: string,
  deniedIds: readonly string[],
): FoodMention {
  return createFoodMention(
    term,
    phrase,
    'possibly_negated',
    foodId,
    createComposition({ claimedFree: deniedIds, unspecified: deniedIds.slice(0, 1) }),
  );
}

/** "Not gluten-free" and "can be made gluten-free" both suggest that the dish as served has gluten. */
function findDoubtedClaim(
  foodId: string,
  { term, termIndex }: ScopedTerm,
  phrase: Phrase,
  terms: readonly Term[],
): FoodMention | undefined {
  const { freeFrom } = getFoodEntry(foodId);
  if (!freeFrom) return undefined;
  if (isContradicted(terms, termIndex)) {
    return createFoodMention(
      term,
      phrase,
      'may_contain',
      foodId,
      createComposition({ often: freeFrom, unspecified: freeFrom }),
    );
  }
  const hasProse = hasAdjacentProse(terms, termIndex, -1) || hasAdjacentProse(terms, termIndex, 1);
  return hasProse && !hasFood(phrase) ? createUncertainDenial(term, phrase, foodId, freeFrom) : undefined;
}

/** Appends the foods of one phrase, each refined by its modifiers, brackets and claims. */
export function appendFoodMentions(
  mentions: FoodMention[],
  phrase: Phrase,
  { text, terms, language }: TextContext,
): void {
  phrase.terms.forEach((scopedTerm, index) => {
    const { term, scope } = scopedTerm;
    if (scope === 'negated') return;
    for (const { foodId } of term.possibleFoods) {
      mentions.push(createFoodMention(term, phrase, 'predicted', foodId, getPossibleComposition(foodId)));
    }

    const quote = text.slice(term.start, term.end);
    const senses =
      term.type === 'number' ? listNumberedAdditives(quote, terms, scopedTerm.termIndex) : term.foods;
    for (const { foodId } of senses) {
      if (scope === 'possibly_negated') {
        mentions.push(createUncertainDenial(term, phrase, foodId, getCertainIds(foodId)));
        continue;
      }
      if (senses.length > 1 && isUsedAsAdjective(foodId, phrase, index, language)) continue;
      const claim = findClaim(foodId, phrase, index, terms);
      const ownComposition = resolveComposition({ foodId, quote, language }, phrase, index, claim);
      const composition = applyLabellingLaw(foodId, ownComposition, phrase, language);
      mentions.push(
        findDoubtedClaim(foodId, scopedTerm, phrase, terms) ??
          createFoodMention(term, phrase, scope, foodId, composition),
      );
    }
  });
}
