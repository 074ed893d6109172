import type { Evidence, EvidenceKind } from '../facts/dish-facts';
import { type Composition, isFried } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { DishInput } from './dish-input';
import type { FoodMention, Mention, UnknownMention } from './find-mentions';
import { parseDishTexts, type ParsedText } from './parse-dish-texts';
import { createPredictedComposition, findEnclosingWord, type WordPredictor } from './predicted-evidence';
import {
  type IngredientList,
  reconcileHeading,
  reconcileWithList,
  summariseIngredientList,
} from './reconcile-with-list';

export interface TextEvidence {
  evidence: Evidence[];
  hasIngredients: boolean;
  /** The dish is fried, or has words that could mean that it is. */
  mayBeFried: boolean;
}

function createEvidence(kind: EvidenceKind, { start, end }: Mention, source: ParsedText): Evidence {
  const span = source.componentSpan ?? { field: source.field, index: source.index, start, end };
  return { kind, quote: source.text.slice(start, end), span };
}

function addPhrase(evidence: Evidence, { phrase }: Mention, { text }: ParsedText): Evidence {
  const words = phrase?.terms.filter(({ term }) => term.type !== 'number') ?? [];
  const phraseText = text.slice(words[0]?.term.start ?? 0, words[words.length - 1]?.term.end ?? 0);
  if (phraseText !== '' && phraseText !== evidence.quote) evidence.phrase = phraseText;
  return evidence;
}

/** Most menu words ("fresh", "slice") imply no food. */
function isInformative(foodId: string, { always, often, claimedFree, unverified }: Composition): boolean {
  return !isMenuWord(foodId) || (always ?? often ?? claimedFree ?? unverified) !== undefined;
}

function createFoodEvidence(
  mention: FoodMention,
  source: ParsedText,
  list: IngredientList,
): Evidence | undefined {
  let kind: EvidenceKind = mention.kind;
  let { composition } = mention;
  if (!isInformative(mention.foodId, composition)) return undefined;
  if (kind === 'named' && source.field === 'section') {
    kind = 'in_heading';
    composition = reconcileHeading(mention, list);
  } else if (kind === 'named' && source.field !== 'ingredients') {
    composition = reconcileWithList(mention, list);
  }
  if (!isInformative(mention.foodId, composition)) return undefined;

  const evidence = Object.assign(
    createEvidence(kind, mention, source),
    { foodId: mention.foodId },
    composition,
  );
  return composition.isComposite ? addPhrase(evidence, mention, source) : evidence;
}

/** Names and descriptions are full of invented words, so there an unknown word counts only as an ingredient. */
function blocksGreen({ isExplained, isIngredient }: UnknownMention, { field }: ParsedText): boolean {
  return !isExplained && (isIngredient || field === 'ingredients');
}

function createPredictedEvidence(
  mention: UnknownMention,
  source: ParsedText,
  language: LanguageCode,
  predictor: WordPredictor,
): Evidence | undefined {
  const evidence = createEvidence(
    'predicted',
    { ...mention, ...findEnclosingWord(source.text, mention) },
    source,
  );
  const prediction = predictor(evidence.quote ?? '', language);
  return prediction && { ...evidence, ...createPredictedComposition(prediction) };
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

  const evidence: (Evidence | undefined)[] = [];
  for (const source of parsedTexts) {
    for (const mention of source.foods) evidence.push(createFoodEvidence(mention, source, list));
    for (const mention of source.ellipses) {
      if (source.field === 'ingredients' || (source.field === 'name' && mention.isFollowedByWith)) {
        evidence.push(createEvidence('unrecognised_text', mention, source));
      }
    }
    for (const mention of source.unknowns) {
      if (blocksGreen(mention, source)) {
        evidence.push(addPhrase(createEvidence('unrecognised_text', mention, source), mention, source));
      }
      if (predictor && source.field !== 'section' && !mention.isExplained) {
        evidence.push(createPredictedEvidence(mention, source, language, predictor));
      }
    }
  }

  const hasSharedFryer = dish.kitchenRisks?.some(({ kind }) => kind === 'shared_fryer') ?? false;
  return {
    evidence: evidence.filter((item) => item !== undefined),
    hasIngredients: ingredientTexts.some(listsIngredient),
    mayBeFried: hasSharedFryer && parsedTexts.some(suggestsFrying),
  };
}

function suggestsFrying({ field, foods, unknowns }: ParsedText): boolean {
  const hasUnknownWord = field !== 'section' && unknowns.some(({ isExplained }) => !isExplained);
  return hasUnknownWord || foods.some(({ foodId }) => isFried(foodId));
}

/** Blank entries, claims and "may contain" notes are not ingredients, nor is a component that only the name uses. */
function listsIngredient({ componentSpan, foods, unknowns }: ParsedText): boolean {
  if (componentSpan && componentSpan.field !== 'ingredients') return false;
  const hasFood = foods.some(({ kind, foodId }) => kind === 'named' && !isMenuWord(foodId));
  return hasFood || unknowns.some(({ isExplained }) => !isExplained);
}
