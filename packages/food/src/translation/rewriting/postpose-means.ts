import { isConjunction } from '../../analysis/clause-terms';
import { hasTrait } from '../food-traits';
import { createImpliedMarker, type Word } from '../word';
import {
  hasKind,
  isContentWord,
  isDish,
  isFood,
  isMeatOrSeafood,
  isParticiplePreposition,
} from '../word-predicates';

/** Bounds the scan back from a method, far above any real list of seasonings. */
const MAX_MEANS_LENGTH = 5;

function canBeMeans(word: Word | undefined): boolean {
  return word?.role === 'noun' && (isFood(word) || hasTrait(word, 'seasoning')) && !word.isNegated;
}

/** The index after the food that the method describes, or after both of "roasted carrots and parsnips". */
function findCookedFoodEnd(words: readonly Word[], methodIndex: number): number {
  let end = methodIndex;
  while (isContentWord(words[end])) end++;
  const isPair =
    words[end]?.marker === 'and' &&
    hasKind(words[end - 1], 'vegetable') &&
    hasKind(words[end + 1], 'vegetable');
  return isPair && !isContentWord(words[end + 2]) ? end + 2 : end;
}

/** The index of the preposition of "in Butter geschwenkte Spätzle", which has no noun of its own before it. */
function findLeadingPreposition(words: readonly Word[], methodIndex: number): number | undefined {
  if (words[methodIndex - 1]?.role !== 'noun') return undefined;
  for (let index = methodIndex - 2; index >= methodIndex - MAX_MEANS_LENGTH; index--) {
    if (isParticiplePreposition(words[index])) return isContentWord(words[index - 1]) ? undefined : index;
    if (!isContentWord(words[index]) && !isConjunction(words[index])) return undefined;
  }
  return undefined;
}

/** The index of the food that a participle is compounded with: "honey glazed ham", "honey and soy glazed ham". */
function findCompoundedMeans(words: readonly Word[], methodIndex: number): number | undefined {
  const means = words[methodIndex - 1];
  const isMainIngredient = isMeatOrSeafood(means) && !hasTrait(words[methodIndex], 'takes_complement');
  if (!canBeMeans(means) || isMainIngredient || words[methodIndex - 2]?.role === 'noun') return undefined;
  const isPair = words[methodIndex - 2]?.marker === 'and' && hasTrait(words[methodIndex - 3], 'seasoning');
  return isPair && methodIndex === 3 ? 0 : methodIndex - 1;
}

/**
 * Moves the means of a participle behind the noun: "glazed ham with honey", "geschwenkte Spätzle in Butter".
 * Returns the index after the words that it moved, if any.
 */
function postposeParticipleMeans(words: Word[], methodIndex: number): number | undefined {
  const method = words[methodIndex] as Word;
  const prepositionIndex = findLeadingPreposition(words, methodIndex);
  const start = prepositionIndex ?? findCompoundedMeans(words, methodIndex);
  if (start === undefined) return undefined;

  const runEnd = findCookedFoodEnd(words, methodIndex);
  const means = words.slice(start, methodIndex);
  const hasList = words.slice(start, runEnd).some(isConjunction);
  if (prepositionIndex === undefined)
    means.unshift(createImpliedMarker(hasList ? 'with' : 'flavoured', method));
  if (prepositionIndex !== undefined || hasTrait(method, 'takes_complement')) method.scope = 'complement';
  words.splice(start, runEnd - start, ...words.slice(methodIndex, runEnd), ...means);
  return runEnd;
}

function findSeasoningStart(words: readonly Word[], methodIndex: number): number {
  const minIndex = methodIndex - MAX_MEANS_LENGTH;
  let start = methodIndex;
  while (start > minIndex && canBeMeans(words[start - 1]) && !isMeatOrSeafood(words[start - 1])) start--;
  if (words[start - 1]?.marker === 'of_suffix') return start;

  // Without a marker, only seasonings can be distinguished from the main ingredients.
  for (; start < methodIndex; start++) {
    const isSeasoning = hasTrait(words[start], 'seasoning') || hasKind(words[start], 'cheese');
    if (isSeasoning && words[start - 1]?.role === 'noun') break;
  }
  return start;
}

/**
 * Rewrites "ホタテのバター醤油焼き" (scallop OF butter soy grilled) as "grilled scallop with butter and soy".
 * Returns the index of the last word that it moved, if any.
 */
function postposeSeasonings(words: Word[], methodIndex: number): number | undefined {
  const start = findSeasoningStart(words, methodIndex);
  const headEnd = words[start - 1]?.marker === 'of_suffix' ? start - 1 : start;
  const seasonings = words.slice(start, methodIndex);
  if (seasonings.length === 0 || words[headEnd - 1]?.role !== 'noun' || seasonings.some(isDish))
    return undefined;

  const list = seasonings.flatMap((word, index) =>
    index > 0 && hasTrait(word, 'generic')
      ? word
      : [createImpliedMarker(index === 0 ? 'with' : 'and', word), word],
  );
  words.splice(headEnd, methodIndex + 1 - headEnd, words[methodIndex] as Word, ...list);
  return headEnd + list.length;
}

/** Rewrites "Forelle in Butter gebraten" as "Forelle gebraten in Butter". Returns whether it applied. */
function postposeFinalMeans(words: Word[], methodIndex: number): boolean {
  const method = words[methodIndex] as Word;
  const prepositionIndex = methodIndex - 2;
  const hasMeans = words[prepositionIndex]?.marker === 'in' && canBeMeans(words[methodIndex - 1]);
  if (!hasMeans || !method.followsSpace) return false;
  words.splice(methodIndex, 1);
  words.splice(prepositionIndex, 0, { ...method, scope: 'complement' });
  return true;
}

/** In a head-final language, moves what a food is cooked with behind that food, where the parser expects it. */
export function postposeMeans(sourceWords: readonly Word[]): Word[] {
  const words = [...sourceWords];
  for (let index = 1; index < words.length; index++) {
    if (words[index]?.role !== 'adjective' || !hasTrait(words[index], 'method')) continue;
    if (isContentWord(words[index + 1])) index = postposeParticipleMeans(words, index) ?? index;
    else if (!postposeFinalMeans(words, index)) index = postposeSeasonings(words, index) ?? index;
  }
  return words;
}
