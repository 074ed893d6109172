import type { Evidence, EvidenceKind } from '../facts/dish-facts';
import { type Composition, expandIdentities, isFried, omitEmptyFields } from '../graph/composition';
import { isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { DishInput } from './dish-input';
import type { FoodMention, UnknownMention } from './find-mentions';
import { parseDishTexts, type ParsedText } from './parse-dish-texts';
import {
  type IngredientList,
  reconcileHeading,
  reconcileWithList,
  summariseIngredientList,
} from './reconcile-with-list';

export interface WordPrediction {
  certainIds: readonly string[];
  possibleIds: readonly string[];
}

/** Predicts the allergens of a word that the lexicon does not know. */
export type WordPredictor = (word: string, language: LanguageCode) => WordPrediction | undefined;

export interface TextEvidence {
  evidence: Evidence[];
  hasIngredients: boolean;
  /** The dish is fried, or has words that could mean that it is. */
  mayBeFried: boolean;
}

function createEvidence(
  kind: EvidenceKind,
  { start, end }: FoodMention | UnknownMention,
  source: ParsedText,
): Evidence {
  const span = source.componentSpan ?? { field: source.field, index: source.index, start, end };
  return { kind, quote: source.text.slice(start, end), span };
}

function addPhrase(
  evidence: Evidence,
  { phrase }: FoodMention | UnknownMention,
  { text }: ParsedText,
): Evidence {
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

/** Latin letters and katakana. */
const ALPHABETIC_PATTERN = /[A-Za-z\u00c0-\u024f\u30a1-\u30fa\u30fc]/;

/** A misspelled compound splits into known and unknown parts, and the predictor needs the whole word. */
function findEnclosingWord(text: string, mention: UnknownMention): { start: number; end: number } {
  const isJoined = (offset: number): boolean =>
    ALPHABETIC_PATTERN.test(text.charAt(offset - 1)) && ALPHABETIC_PATTERN.test(text.charAt(offset));
  let { start, end } = mention;
  while (isJoined(start)) start--;
  while (isJoined(end)) end++;
  return { start, end };
}

function createPredictedEvidence(
  mention: UnknownMention,
  source: ParsedText,
  predictAllergens: (word: string) => WordPrediction | undefined,
): Evidence | undefined {
  const evidence = createEvidence(
    'predicted',
    { ...mention, ...findEnclosingWord(source.text, mention) },
    source,
  );
  const prediction = predictAllergens(evidence.quote ?? '');
  if (!prediction) return undefined;
  const { certainIds, possibleIds } = prediction;
  const composition = {
    is: expandIdentities(certainIds),
    often: expandIdentities(possibleIds),
    unspecified: [...certainIds, ...possibleIds],
  };
  return { ...evidence, ...omitEmptyFields(composition) };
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
    for (const mention of source.unknowns) {
      if (blocksGreen(mention, source)) {
        evidence.push(addPhrase(createEvidence('unrecognised_text', mention, source), mention, source));
      }
      if (predictor && source.field !== 'section' && !mention.isExplained) {
        evidence.push(createPredictedEvidence(mention, source, (word) => predictor(word, language)));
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
