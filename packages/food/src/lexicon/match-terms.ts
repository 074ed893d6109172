import type { MarkerId } from '../data/data-schemas';
import { getFoodEntry, isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { Dictionary, FoodSense } from './dictionary';
import { findPhrase, type PhraseMatch } from './find-phrase';
import { getDictionary } from './load-dictionary';
import { type Segment, segmentCompound, segmentText } from './segment-text';
import type { PunctuationType } from './tokenise-text';
import { needsPreposition } from './word-order';

/** A word, phrase or punctuation mark of a text. A `known` term without foods or a marker is a stop word. */
export interface Term {
  type: 'known' | 'unknown' | 'number' | 'percentage' | 'symbol' | PunctuationType;
  start: number;
  end: number;
  foods: readonly FoodSense[];
  marker: MarkerId | undefined;
  /** Other readings: a name inside an unknown word, or a phrase that overlaps this one. */
  possibleFoods: readonly FoodSense[];
}

const NO_FOODS: readonly FoodSense[] = [];

/** "Hazelnut milk chocolate" matches "hazelnut milk" first, which must not hide "milk chocolate". */
function listOverlappingFoods(
  segments: readonly Segment[],
  startIndex: number,
  endIndex: number,
  dictionary: Dictionary,
): readonly FoodSense[] {
  for (let index = startIndex + 1; index < endIndex; index++) {
    const match = findPhrase(segments, index, dictionary);
    if (match && index + match.segmentCount > endIndex) return match.meaning.foods;
  }
  return NO_FOODS;
}

function createSegmentTerm({ type, start, end, part: { meaning, isUncertain } }: Segment): Term {
  if (meaning && !isUncertain) {
    return {
      type: 'known',
      start,
      end,
      foods: meaning.foods,
      marker: meaning.marker,
      possibleFoods: NO_FOODS,
    };
  }
  const termType = type === 'word' ? 'unknown' : type;
  return {
    type: termType,
    start,
    end,
    foods: NO_FOODS,
    marker: undefined,
    possibleFoods: meaning?.foods ?? NO_FOODS,
  };
}

/** In "senza uova e latte" the marker reaches both foods, so "senza uova" is not the claim "egg-free". */
function sharesNegation(
  firstSegment: Segment,
  nextSegment: Segment | undefined,
  { meaning }: PhraseMatch,
): boolean {
  if (firstSegment.part.meaning?.marker !== 'without') return false;
  const nextMarker = nextSegment?.part.meaning?.marker;
  return (
    (nextMarker === 'and' || nextMarker === 'or') &&
    meaning.foods.some(({ foodId }) => getFoodEntry(foodId).freeFrom)
  );
}

/** In French "pizza sauce tomate" the pizza has a sauce, and English "pizza sauce" does not apply. */
function isDishBeforeSauce(
  segment: Segment,
  nextSegment: Segment | undefined,
  { grammar }: Dictionary,
): boolean {
  if (!needsPreposition(grammar) || nextSegment?.part.meaning?.foods[0]?.foodId !== 'sauce') return false;
  return (
    segment.part.meaning?.foods.some(({ foodId, isModifier }) => !isModifier && isKindOf(foodId, 'dish')) ??
    false
  );
}

function isMisreadPhrase(
  segments: readonly Segment[],
  index: number,
  match: PhraseMatch,
  dictionary: Dictionary,
): boolean {
  const segment = segments[index] as Segment;
  return (
    sharesNegation(segment, segments[index + match.segmentCount], match) ||
    (match.segmentCount === 2 && isDishBeforeSauce(segment, segments[index + 1], dictionary))
  );
}

function matchSegments(segments: readonly Segment[], dictionary: Dictionary): Term[] {
  const terms: Term[] = [];
  let index = 0;
  while (index < segments.length) {
    const segment = segments[index] as Segment;
    const match = findPhrase(segments, index, dictionary);
    if (!match || isMisreadPhrase(segments, index, match, dictionary)) {
      terms.push(createSegmentTerm(segment));
      index++;
      continue;
    }
    const endIndex = index + match.segmentCount;
    terms.push({
      type: 'known',
      start: segment.start,
      end: segments[endIndex - 1]?.end ?? segment.end,
      foods: match.meaning.foods,
      marker: match.meaning.marker,
      possibleFoods: listOverlappingFoods(segments, index, endIndex, dictionary),
    });
    index = endIndex;
  }
  return terms;
}

/** Divides `text` into terms from left to right. The longest phrase wins. */
export function matchTerms(text: string, language: LanguageCode): Term[] {
  const dictionary = getDictionary(language);
  return matchSegments(segmentText(text, dictionary), dictionary);
}

/** Divides the text of one term into smaller terms: "zuppa di pesce" into soup, of and fish. */
export function matchSubterms(termText: string, language: LanguageCode): Term[] {
  const dictionary = getDictionary(language);
  const segments = segmentText(termText, dictionary);
  if (segments.length > 1) {
    const divisions = segments
      .slice(1)
      .map((_, index) => [segments.slice(0, index + 1), segments.slice(index + 1)])
      .map((halves) => halves.flatMap((half) => matchSegments(half, dictionary)));
    return divisions.reduce((shortest, terms) => (terms.length < shortest.length ? terms : shortest));
  }
  if (dictionary.grammar.wordSeparation === 'spaces') return [];
  return segmentCompound(termText, dictionary).map(createSegmentTerm);
}
