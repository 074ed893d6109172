import {
  type Composition,
  createComposition,
  getCertainAllergens,
  getCertainIds,
  getComposition,
  isFried,
} from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import { subtractIds } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { matchSubterms } from '../lexicon/match-terms';
import { isAllergenCode } from '../restrictions';
import { isAdditiveClass } from './additives';
import {
  findBracketRelation,
  findBreakdownIds,
  hasSubstitute,
  isSourceOf,
  listMissingAllergens,
  MIN_FULL_LIST_LENGTH,
} from './breakdown';
import type { Claim } from './claims';
import { hasDoubtfulAllergens } from './doubtful-allergens';
import type { Phrase, ScopedTerm } from './parse-phrases';
import { getOwnLabel } from './product-label';
import {
  applyClaim,
  getCertainComposition,
  getIdentityComposition,
  getPossibleComposition,
  getSourcedComposition,
  hasReplaceableIngredients,
} from './refine-composition';
import { hasSourceModifier } from './source-modifier';

/** A food as one text spells it. */
interface FoodOccurrence {
  foodId: string;
  quote: string;
  language: LanguageCode;
}

/** The allergens that the name itself spells out, such as eggs in "egg pasta". Nothing can cancel these. */
function listSpelledAllergens({ quote, language }: FoodOccurrence): string[] {
  return matchSubterms(quote, language)
    .flatMap(({ foods }) => foods)
    .filter(({ foodId }) => !getComposition(foodId).isComposite && !getFoodEntry(foodId).sources)
    .flatMap(({ foodId }) => getCertainAllergens(foodId));
}

function isReplaced(
  allergen: string,
  food: FoodOccurrence,
  ingredientIds: readonly string[],
  label: Phrase['label'],
): boolean {
  const { removable = [] } = getFoodEntry(food.foodId);
  // A full label omits no allergen, but one that lacks its flour is of a filling only.
  const mayBeAbsent =
    removable.includes(allergen) ||
    hasSubstitute(allergen, ingredientIds) ||
    (label === 'full' && allergen !== 'gluten');
  return mayBeAbsent && !listSpelledAllergens(food).includes(allergen);
}

/**
 * The composition of a food whose ingredients are listed; undefined when the list lacks something that the food
 * must have. A breakdown replaces the recipe of a composite food. A simple food keeps what it is made from.
 */
export function applyBreakdown(
  food: FoodOccurrence,
  ingredientIds: readonly string[],
  label?: Phrase['label'],
): Composition | undefined {
  const missingAllergens = listMissingAllergens(food.foodId, ingredientIds);
  if (!missingAllergens.every((allergen) => isReplaced(allergen, food, ingredientIds, label)))
    return undefined;
  const { is, often, isComposite } = getComposition(food.foodId);
  // A cook's short list omits the cream of "creamy" and the coating of "crispy".
  const mayOmitPreparation = isMenuWord(food.foodId) && !label && ingredientIds.length < MIN_FULL_LIST_LENGTH;
  if (mayOmitPreparation && (often?.some(isAllergenCode) || isFried(food.foodId))) return undefined;
  if (!isComposite) return getCertainComposition(food.foodId);
  // "Dumplings (pork, cabbage, salt)" lists the filling and omits the wrapper.
  const mayOmitDough =
    often?.includes('gluten') && label !== 'full' && !hasSubstitute('gluten', ingredientIds);
  return mayOmitDough
    ? createComposition({ is, unverified: ['gluten'] })
    : getIdentityComposition(food.foodId);
}

/** In "rapeseed oil (seed from France)" the general word refers back to the food, so its kind is known. */
function isRawMaterialOfParent(foodId: string, { parent }: Phrase): boolean {
  if (!parent || getComposition(foodId).isComposite) return false;
  return parent.foodIds.some(
    (id) => id !== foodId && !getComposition(id).isComposite && getCertainIds(id).includes(foodId),
  );
}

/** In "orange juice (pure juice)" the bracket repeats the word, and the phrase before it decides what it hides. */
function repeatsParent(foodId: string, { parent, connective, foodIds, children }: Phrase): boolean {
  if (!parent || connective || foodIds.length !== 1 || children.length > 0) return false;
  return parent.children.length === 1 && parent.foodIds.includes(foodId);
}

function namesKindOf(scopedTerm: ScopedTerm | undefined, foodId: string): boolean {
  if (scopedTerm?.scope !== 'named') return false;
  const classId = isAdditiveClass(foodId) ? 'additive' : foodId;
  return scopedTerm.term.foods.some((sense) => sense.foodId !== foodId && isKindOf(sense.foodId, classId));
}

/** In "salsa pesto" and "emulsifier E471" the next word says which kind of the general word is meant. */
function isNextToOwnKind(foodId: string, { terms }: Phrase, index: number): boolean {
  if (terms.length === 1) return false;
  return (index > 0 && namesKindOf(terms[index - 1], foodId)) || namesKindOf(terms[index + 1], foodId);
}

function applyBrackets(food: FoodOccurrence, phrase: Phrase): Composition | undefined {
  const breakdownIds = findBreakdownIds(phrase);
  const listedComposition = breakdownIds && applyBreakdown(food, breakdownIds, getOwnLabel(phrase));
  if (listedComposition && getComposition(food.foodId).isComposite) return listedComposition;

  const bracketRelation = findBracketRelation(food.foodId, phrase);
  if (bracketRelation === 'source') return getSourcedComposition(food.foodId);
  return bracketRelation === 'kind' ? getCertainComposition(food.foodId) : listedComposition;
}

function applyPhraseStructure(food: FoodOccurrence, phrase: Phrase, index: number): Composition {
  const { foodId, language } = food;
  const hasNamedSource =
    getFoodEntry(foodId).sources &&
    hasSourceModifier((id) => isSourceOf(id, foodId), phrase.terms, index, getGrammar(language));
  if (hasNamedSource) return getSourcedComposition(foodId);

  const bracketComposition = phrase.children.length > 0 ? applyBrackets(food, phrase) : undefined;
  const isRecipeReplaced = bracketComposition && getComposition(foodId).isComposite;
  if (!isRecipeReplaced && hasDoubtfulAllergens(foodId, phrase, index, language)) {
    // A breakdown answers for what the recipe leaves unverified.
    const { unverified, unspecified, isComposite } = findBreakdownIds(phrase) ? {} : getComposition(foodId);
    return createComposition({ ...getPossibleComposition(foodId), unverified, unspecified, isComposite });
  }
  if (bracketComposition) return bracketComposition;
  const isKindKnown =
    isRawMaterialOfParent(foodId, phrase) ||
    repeatsParent(foodId, phrase) ||
    isNextToOwnKind(foodId, phrase, index);
  return isKindKnown ? getCertainComposition(foodId) : getComposition(foodId);
}

/** The composition of the food at `phrase.terms[index]`, refined by its modifiers, brackets and claims. */
export function resolveComposition(
  food: FoodOccurrence,
  phrase: Phrase,
  index: number,
  claim: Claim | undefined,
): Composition {
  const composition = applyPhraseStructure(food, phrase, index);
  if (!claim) return composition;
  const protectedIds =
    claim.isImitation || !hasReplaceableIngredients(food.foodId, composition)
      ? []
      : listSpelledAllergens(food);
  const freeFromIds = subtractIds(claim.freeFromIds, protectedIds);
  const claimedComposition = applyClaim(food.foodId, composition, { ...claim, freeFromIds });

  // A breakdown says what replaces the animal product in an imitation.
  const { is, always = [] } = claimedComposition;
  const isExplained = claim.isImitation && !always.some(isAllergenCode) && findBreakdownIds(phrase);
  return isExplained ? createComposition({ is, always }) : claimedComposition;
}
