import type { Grammar } from '../../data/data-schemas';
import { listDefiningIds } from '../../graph/composition';
import { isKindOf } from '../../graph/food-graph';
import { getGrammar } from '../../lexicon/load-dictionary';
import type { LanguagePair } from '../language-pair';
import { hasReadableScript } from '../names/loan-names';
import { createWord, type Word } from '../word';
import { hasKind, isFood } from '../word-predicates';

const TITLE_CASE_PATTERN = /^\p{Lu}\p{Ll}+(?:[ -]\p{Lu}\p{Ll}+){0,2}$/u;

/** Adjacent unknown words become one, so that they keep their order and spacing. */
function mergeUnknownWords(words: readonly Word[], text: string, { adjectivePosition }: Grammar): Word[] {
  const mergedWords: Word[] = [];
  for (const word of words) {
    const previousWord = mergedWords[mergedWords.length - 1];
    // Where adjectives precede their noun, the "of" in "tofu instead of chicken" belongs to the unknown word.
    const isGovernedMarker =
      word.marker === 'of' &&
      adjectivePosition === 'before' &&
      isFood(mergedWords[mergedWords.length - 2]) &&
      /^\p{Ll}/u.test(previousWord?.text ?? '');
    if ((word.role !== 'unknown' && !isGovernedMarker) || previousWord?.role !== 'unknown') {
      mergedWords.push(word);
      continue;
    }
    previousWord.end = word.end;
    previousWord.text = text.slice(previousWord.start, word.end);
    previousWord.entry = { name: previousWord.text, isInvariant: true };
    previousWord.isProperName ||= word.isProperName;
  }
  for (const word of mergedWords)
    word.isProperName ||= word.role === 'unknown' && TITLE_CASE_PATTERN.test(word.text);
  return mergedWords;
}

function isVarietyOf({ isVariety, foodId }: Word, generalIds: readonly string[]): boolean {
  return isVariety && foodId !== undefined && generalIds.some((generalId) => isKindOf(foodId, generalId));
}

/** The word that names a variety of the other, or of what the other is made of: "risotto Carnaroli". */
function findVariety(first: Word, second: Word): Word | undefined {
  if (!first.foodId || !second.foodId || first.role !== 'noun' || second.role !== 'noun') return undefined;
  const materialIds = second.followsSpace ? listDefiningIds(first.foodId) : [];
  if (isVarietyOf(second, [first.foodId, ...(first.isVariety ? [] : materialIds)])) return second;
  return isVarietyOf(first, [second.foodId]) ? first : undefined;
}

/** Beside its general food, a variety needs no general name of its own: "queso cabrales", "本まぐろ中トロ". */
function mergeVariety(first: Word, second: Word, text: string, languages: LanguagePair): Word[] | undefined {
  const variety = findVariety(first, second);
  if (!variety) return undefined;
  const general = variety === first ? second : first;
  const varietyName = variety.varietyName ?? variety.entry.name;
  if (!general.varietyName && hasReadableScript(varietyName, languages)) {
    const { start, end, isNegated, followsSpace } = variety;
    const name = {
      ...createWord('unknown', varietyName, start, end),
      isProperName: true,
      isNegated,
      followsSpace,
    };
    return variety === first ? [name, second] : [first, name];
  }
  if (!variety.varietyName || !hasKind(variety, general.foodId ?? '')) return undefined;
  const mergedName = general.varietyName ? text.slice(first.start, second.end) : varietyName;
  return [
    { ...variety, varietyName: mergedName, start: first.start, end: second.end, isNegated: first.isNegated },
  ];
}

/** Merges the adjacent words that make up one name. */
export function mergeNames(words: Word[], text: string, languages: LanguagePair): Word[] {
  if (words.every(({ role, isVariety }) => role !== 'unknown' && !isVariety)) return words;
  const mergedWords: Word[] = [];
  for (const word of words) {
    // "Queso de cabrales" is one name as well.
    const head =
      mergedWords[mergedWords.length - 1]?.marker === 'of' ? mergedWords[mergedWords.length - 2] : undefined;
    const isLinked =
      head?.foodId && (isVarietyOf(word, [head.foodId]) || (head.isVariety && head.foodId === word.foodId));
    const distance = isLinked ? 2 : 1;
    const previousWord = mergedWords[mergedWords.length - distance];
    const pair = previousWord && mergeVariety(previousWord, word, text, languages);
    if (pair) mergedWords.splice(-distance, distance, ...pair);
    else mergedWords.push(word);
  }
  return mergeUnknownWords(mergedWords, text, getGrammar(languages.from));
}
