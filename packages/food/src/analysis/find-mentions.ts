import type { Grammar, MarkerId } from '../data/data-schemas';
import { type Composition, getComposition } from '../graph/composition';
import { getFoodEntry, isMenuWord } from '../graph/food-graph';
import type { Term } from '../lexicon/match-terms';
import { findCodeLists } from './allergen-codes';
import { isQualified, type Scope } from './assign-scopes';
import { coversRequiredAllergens, findBracketRelation, findBreakdownIds } from './breakdown';
import { listNamedIds, parsePhrases, type Phrase } from './parse-phrases';
import {
  applyClaim,
  type Claim,
  getCertainComposition,
  getIdentityComposition,
  getSourcedComposition,
} from './refine-composition';
import { hasSourceModifier } from './source-modifier';

interface Mention {
  start: number;
  end: number;
  /** The enclosing noun phrase; absent for a menu code. */
  phrase: Phrase | undefined;
}

export interface FoodMention extends Mention {
  kind: Exclude<Scope, 'negated'> | 'predicted';
  foodId: string;
  composition: Composition;
}

export interface UnknownMention extends Mention {
  /** The text lists what the word consists of, or uses it as a supplier's label. */
  isExplained: boolean;
  /** The text presents the word as something that the dish contains. */
  isIngredient: boolean;
}

export interface Mentions {
  foods: FoodMention[];
  unknowns: UnknownMention[];
}

interface TextContext {
  text: string;
  terms: readonly Term[];
  grammar: Grammar;
  mentions: Mentions;
}

// prettier-ignore
const INGREDIENT_CONNECTIVES = new Set<MarkerId | undefined>([
  'with', 'served_with', 'stuffed_with', 'topped_with', 'contains', 'may_contain',
]);

function hasFood(phrase: Phrase): boolean {
  return listNamedIds(phrase).some((foodId) => !isMenuWord(foodId));
}

/** Collects the claims of the phrase, and of brackets that hold nothing else: "pasta (gluten-free)". */
function findClaim(phrase: Phrase, terms: readonly Term[]): Claim | undefined {
  const freeFromIds: string[] = [];
  let isImitation = false;
  const claimPhrases = phrase.children.some(hasFood) ? [phrase] : [phrase, ...phrase.children];
  for (const claimPhrase of claimPhrases) {
    for (const { term, scope, termIndex } of claimPhrase.terms) {
      for (const { foodId } of term.foods) {
        if (scope === 'negated') freeFromIds.push(foodId);
        const entry = getFoodEntry(foodId);
        if (scope !== 'named' || !entry.freeFrom || isQualified(terms, termIndex)) continue;
        freeFromIds.push(...entry.freeFrom);
        isImitation ||= entry.isImitation ?? false;
      }
    }
  }
  return freeFromIds.length > 0 ? { freeFromIds, isImitation } : undefined;
}

/** A breakdown replaces the recipe of a composite food. A simple food keeps what it is made from. */
export function applyBreakdown(foodId: string, ingredientIds: readonly string[]): Composition | undefined {
  if (!coversRequiredAllergens(foodId, ingredientIds)) return undefined;
  const { isComposite } = getComposition(foodId);
  return isComposite ? getIdentityComposition(foodId) : getCertainComposition(foodId);
}

function resolveComposition(foodId: string, phrase: Phrase, index: number, grammar: Grammar): Composition {
  if (getFoodEntry(foodId).sources && hasSourceModifier(foodId, phrase.terms, index, grammar)) {
    return getSourcedComposition(foodId);
  }
  const bracketRelation = findBracketRelation(foodId, phrase);
  if (bracketRelation === 'source') return getSourcedComposition(foodId);
  if (bracketRelation === 'kind') return getCertainComposition(foodId);
  const breakdownIds = findBreakdownIds(phrase);
  return (breakdownIds && applyBreakdown(foodId, breakdownIds)) ?? getComposition(foodId);
}

/** Everything certain in the food becomes merely possible. */
function createPossibleComposition(foodId: string): Composition {
  const { is = [], always = [], often = [] } = getComposition(foodId);
  return { often: [...is, ...always, ...often] };
}

function createUnknownMention(term: Term, phrase: Phrase, isNested: boolean, text: string): UnknownMention {
  // A lone Latin letter is an initial, a vitamin or a size. Letter codes are found by `findCodeLists`.
  const isLetter = term.end - term.start === 1 && /[a-zａ-ｚ]/i.test(text.charAt(term.start));
  const isLabel = isNested && phrase.hasColon && phrase.children.some(hasFood);
  const isExplained = isLetter || isLabel || findBreakdownIds(phrase) !== undefined;
  const isStated = phrase.terms.some(({ scope }) => scope === 'declared' || scope === 'may_contain');
  const isIngredient = isStated || (INGREDIENT_CONNECTIVES.has(phrase.connective) && !hasFood(phrase));
  return { start: term.start, end: term.end, phrase, isExplained, isIngredient };
}

function collectPhraseMentions(phrase: Phrase, isNested: boolean, context: TextContext): void {
  const { text, terms, grammar, mentions } = context;
  const claim = findClaim(phrase, terms);
  phrase.terms.forEach(({ term, scope, termIndex }, index) => {
    const { start, end } = term;
    if (term.type === 'unknown') mentions.unknowns.push(createUnknownMention(term, phrase, isNested, text));
    if (scope === 'negated') return;

    for (const { foodId } of term.possibleFoods) {
      mentions.foods.push({
        start,
        end,
        phrase,
        kind: 'predicted',
        foodId,
        composition: createPossibleComposition(foodId),
      });
    }
    for (const { foodId } of term.foods) {
      const resolvedComposition = resolveComposition(foodId, phrase, index, grammar);
      const composition = claim ? applyClaim(foodId, resolvedComposition, claim) : resolvedComposition;
      mentions.foods.push({ start, end, phrase, kind: scope, foodId, composition });

      // "Not gluten-free" and "gluten-free on request" both suggest that the dish as served has gluten.
      const { freeFrom, isImitation } = getFoodEntry(foodId);
      if (freeFrom && isQualified(terms, termIndex) && !isImitation) {
        mentions.foods.push({
          start,
          end,
          phrase,
          kind: 'may_contain',
          foodId,
          composition: { often: freeFrom, unspecified: freeFrom },
        });
      }
    }
  });
  for (const child of phrase.children) collectPhraseMentions(child, true, context);
}

function collectCodeMentions({ text, terms, grammar, mentions }: TextContext): void {
  for (const { start, end, foodIds, isCertain, hasUnknownCode } of findCodeLists(text, terms, grammar)) {
    const kind = isCertain ? 'declared' : 'may_contain';
    for (const foodId of foodIds) {
      mentions.foods.push({
        start,
        end,
        phrase: undefined,
        kind,
        foodId,
        composition: getComposition(foodId),
      });
    }
    if (hasUnknownCode)
      mentions.unknowns.push({ start, end, phrase: undefined, isExplained: false, isIngredient: true });
  }
}

/** Finds what one text says: its foods, each refined by its own phrase, and its unknown words. */
export function findMentions(text: string, terms: readonly Term[], grammar: Grammar): Mentions {
  const context: TextContext = { text, terms, grammar, mentions: { foods: [], unknowns: [] } };
  for (const phrase of parsePhrases(terms)) collectPhraseMentions(phrase, false, context);
  collectCodeMentions(context);
  return context.mentions;
}
