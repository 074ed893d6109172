import type { Evidence, EvidenceKind } from '../facts/dish-facts';
import { type Composition, createComposition, isFried } from '../graph/composition';
import { isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { DishInput } from './dish-input';
import { type IngredientList, summariseIngredientList } from './ingredient-list';
import type { FoodMention, Mention, UnknownMention } from './mention';
import { parseDishTexts, type ParsedText } from './parse-dish-texts';
import { createPredictedComposition, findEnclosingWord, type WordPredictor } from './predicted-evidence';
import { applySpecification } from './product-details';
import { reconcileHeading, reconcileWithList } from './reconcile-with-list';

export interface TextEvidence {
  evidence: Evidence[];
  hasIngredients: boolean;
  /** The dish is fried, or has words that could mean that it is. */
  mayBeFried: boolean;
}

const UNKNOWN_COMPOSITION = createComposition({});

function findLongerPhrase({ start, end, phrase }: Mention, text: string): string | undefined {
  if (!phrase || phrase.terms.length === 1) return undefined;
  const words = phrase.terms.filter(({ term }) => term.type !== 'number');
  const phraseText = text.slice(words[0]?.term.start, words[words.length - 1]?.term.end);
  return phraseText.length > end - start ? phraseText : undefined;
}

/** Every field is set, so that all evidence has one object shape. JSON omits the undefined ones. */
function createEvidence(
  kind: EvidenceKind,
  mention: Mention,
  source: ParsedText,
  composition: Composition,
  foodId?: string,
): Evidence {
  const { start, end } = mention;
  const hasUnknownContents = composition.isComposite || kind === 'unrecognised_text';
  return {
    kind,
    foodId,
    quote: source.text.slice(start, end),
    phrase: hasUnknownContents ? findLongerPhrase(mention, source.text) : undefined,
    span: source.componentSpan ?? { field: source.field, index: source.index, start, end },
    is: composition.is,
    always: composition.always,
    often: composition.often,
    claimedFree: composition.claimedFree,
    unverified: composition.unverified,
    unspecified: composition.unspecified,
    isComposite: composition.isComposite,
  };
}

/** Most menu words ("fresh", "slice") imply no food. */
function isInformative(
  mention: FoodMention,
  { always, often, claimedFree, unverified }: Composition,
): boolean {
  return !mention.isMenuWord || (always ?? often ?? claimedFree ?? unverified) !== undefined;
}

function appendFoodEvidence(evidence: Evidence[], source: ParsedText, list: IngredientList): void {
  for (const mention of source.foods) {
    let kind: EvidenceKind = mention.kind;
    let { composition } = mention;
    if (!isInformative(mention, composition)) continue;
    if (kind === 'named' && source.field === 'section') {
      kind = 'in_heading';
      composition = reconcileHeading(mention, list);
    } else if (kind === 'named' && source.field !== 'ingredients') {
      composition = reconcileWithList(mention, source, list);
    } else if (kind === 'named' && list.isRecipeExport) {
      composition = applySpecification(mention);
    }
    if (isInformative(mention, composition))
      evidence.push(createEvidence(kind, mention, source, composition, mention.foodId));
  }
}

/** Names and descriptions are full of invented words, so there an unknown word counts only as an ingredient or a dish. */
function blocksGreen(
  mention: UnknownMention,
  { field, foods, unknowns }: ParsedText,
  list: IngredientList,
): boolean {
  if (field === 'section') return mention.isInStatement;
  if (mention.isExplained || (mention.isProductDetail && list.isRecipeExport)) return false;
  if (field === 'ingredients' || mention.isIngredient) return true;
  // A description of mostly unknown words may be in another language.
  return field === 'name' ? mention.mayNameDish && !list.isDetailed : unknowns.length > foods.length;
}

function appendUnrecognisedEvidence(evidence: Evidence[], source: ParsedText, list: IngredientList): void {
  for (const mention of source.ellipses) {
    if (source.field === 'ingredients' || (source.field === 'name' && mention.isFollowedByWith)) {
      evidence.push(createEvidence('unrecognised_text', mention, source, UNKNOWN_COMPOSITION));
    }
  }
  for (const mention of source.unknowns) {
    if (blocksGreen(mention, source, list))
      evidence.push(createEvidence('unrecognised_text', mention, source, UNKNOWN_COMPOSITION));
  }
}

function appendPredictedEvidence(
  evidence: Evidence[],
  source: ParsedText,
  language: LanguageCode,
  predictor: WordPredictor,
): void {
  for (const mention of source.unknowns) {
    if (mention.isExplained) continue;
    const word = { ...mention, ...findEnclosingWord(source.text, mention) };
    const prediction = predictor(source.text.slice(word.start, word.end), language);
    if (prediction)
      evidence.push(createEvidence('predicted', word, source, createPredictedComposition(prediction)));
  }
}

function isFryingOil(foodId: string): boolean {
  return isKindOf(foodId, 'oil') && !isKindOf(foodId, 'olive_oil') && foodId !== 'sesame_oil';
}

function suggestsFrying({ field, foods, unknowns }: ParsedText): boolean {
  const hasUnknownWord = field !== 'section' && unknowns.some(({ isExplained }) => !isExplained);
  return hasUnknownWord || foods.some(({ foodId }) => isFryingOil(foodId) || isFried(foodId));
}

/** Blank entries, claims and "may contain" notes are not ingredients, nor is a component that only the name uses. */
function listsIngredient({ componentSpan, foods, unknowns }: ParsedText): boolean {
  if (componentSpan && componentSpan.field !== 'ingredients') return false;
  const hasFood = foods.some(({ kind, isMenuWord }) => kind === 'named' && !isMenuWord);
  return hasFood || unknowns.some(({ isExplained }) => !isExplained);
}

/** Collects the evidence in the dish's own text, read in one language. */
export function collectEvidence(
  dish: DishInput,
  language: LanguageCode,
  predictor?: WordPredictor,
): TextEvidence {
  const parsedTexts = parseDishTexts(dish, language);
  const ingredientTexts = parsedTexts.filter(({ field }) => field === 'ingredients');
  const list = summariseIngredientList(ingredientTexts);

  const evidence: Evidence[] = [];
  for (const source of parsedTexts) {
    appendFoodEvidence(evidence, source, list);
    appendUnrecognisedEvidence(evidence, source, list);
    if (predictor && source.field !== 'section')
      appendPredictedEvidence(evidence, source, language, predictor);
  }

  const hasSharedFryer = dish.kitchenRisks?.some(({ kind }) => kind === 'shared_fryer') ?? false;
  return {
    evidence,
    hasIngredients: ingredientTexts.some(listsIngredient),
    mayBeFried: hasSharedFryer && parsedTexts.some(suggestsFrying),
  };
}
