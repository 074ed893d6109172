import { isConjunction } from '../analysis/clause-terms';
import { hasTrait } from './food-traits';
import { createImpliedMarker, type Word } from './syntax-tree';
import { hasKind, isContentWord, isDish, isFood, isMeatOrSeafood } from './word-roles';

/** Bounds the scan back from a method, far above any real list of seasonings. */
const MAX_MEANS_LENGTH = 5;

function canBeMeans(word: Word | undefined): boolean {
  return word?.role === 'noun' && (isFood(word) || hasTrait(word, 'seasoning')) && !word.isNegated;
}

function isPreposition(word: Word | undefined): boolean {
  return word?.marker === 'with' || word?.marker === 'in' || word?.marker === 'on';
}

function findRunEnd(words: readonly Word[], index: number): number {
  let runEnd = index;
  while (isContentWord(words[runEnd])) runEnd++;
  return runEnd;
}

/** The index of the preposition of "in Butter geschwenkte Spätzle", which has no noun of its own before it. */
function findLeadingPreposition(words: readonly Word[], methodIndex: number): number | undefined {
  if (words[methodIndex - 1]?.role !== 'noun') return undefined;
  for (let index = methodIndex - 2; index >= methodIndex - MAX_MEANS_LENGTH; index--) {
    if (isPreposition(words[index])) return isContentWord(words[index - 1]) ? undefined : index;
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

/** Moves the means of a participle behind the noun: "glazed ham with honey", "geschwenkte Spätzle in Butter". */
function postposeParticipleMeans(words: Word[], methodIndex: number): number | undefined {
  const method = words[methodIndex] as Word;
  const prepositionIndex = findLeadingPreposition(words, methodIndex);
  const start = prepositionIndex ?? findCompoundedMeans(words, methodIndex);
  if (start === undefined) return undefined;

  const runEnd = findRunEnd(words, methodIndex);
  const means = words.slice(start, methodIndex);
  if (prepositionIndex === undefined)
    means.unshift(createImpliedMarker(means.length > 1 ? 'with' : 'flavoured', method));
  if (prepositionIndex !== undefined || hasTrait(method, 'takes_complement')) method.scope = 'complement';
  words.splice(start, runEnd - start, ...words.slice(methodIndex, runEnd), ...means);
  return runEnd;
}

/** Rewrites "ホタテのバター醤油焼き" (scallop OF butter soy grilled) as "grilled scallop with butter and soy". */
function postposeSeasonings(words: Word[], methodIndex: number): number | undefined {
  const isSeasoning = (word: Word | undefined): boolean =>
    hasTrait(word, 'seasoning') || hasKind(word, 'cheese');
  let start = methodIndex;
  while (
    start > methodIndex - MAX_MEANS_LENGTH &&
    canBeMeans(words[start - 1]) &&
    !isMeatOrSeafood(words[start - 1])
  )
    start--;
  const hasMarker = words[start - 1]?.marker === 'of_suffix';
  // Without a marker, only seasonings can be told from the main ingredients.
  while (
    !hasMarker &&
    start < methodIndex &&
    !(isSeasoning(words[start]) && words[start - 1]?.role === 'noun')
  )
    start++;
  const headEnd = hasMarker ? start - 1 : start;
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

/** In a head-final language, moves what a food is cooked with behind that food, where the parser expects it. */
export function postposeMeans(sourceWords: readonly Word[]): Word[] {
  const words = [...sourceWords];
  for (let index = 1; index < words.length; index++) {
    if (words[index]?.role !== 'adjective' || !hasTrait(words[index], 'method')) continue;
    const rewrite = isContentWord(words[index + 1]) ? postposeParticipleMeans : postposeSeasonings;
    index = rewrite(words, index) ?? index;
  }
  return words;
}
