import { hasTrait } from '../food-traits';
import { findEnglishName } from '../names/english-names';
import type { Word } from '../word';
import { hasKind } from '../word-predicates';

/** Whether the target name of `word` already says `other`, as "brie" says cheese and "arrabbiata sauce" sauce. */
function subsumesWord(word: Word, other: Word): boolean {
  if (!word.foodId || !other.foodId || (other.role === 'noun' && !hasKind(word, other.foodId))) return false;
  if (other.role === 'noun' && (hasKind(other, 'cheese') || hasKind(other, 'bread'))) return true;
  if (word.nameOrigin === 'english')
    return findEnglishName(word.foodId)?.foodIds.includes(other.foodId) ?? false;
  return other.role === 'noun' && word.entry.name.toLowerCase().includes(other.entry.name.toLowerCase());
}

/** The one of two adjacent words that says all that both do: "cocinado a fuego lento", "豚キムチ炒め". */
function findSubsumingWord(first: Word, second: Word): Word | undefined {
  if (!first.foodId || !second.foodId || first.isVariety || second.isVariety) return undefined;
  if (first.foodId === second.foodId || subsumesWord(first, second)) return first;
  // "Roman" says all that "Roman-style" does.
  if (hasTrait(first, 'origin') && hasTrait(second, 'manner') && !second.followsSpace) return first;
  return (first.foodId === 'cooked' && hasTrait(second, 'method')) || subsumesWord(second, first)
    ? second
    : undefined;
}

/** Merges each pair of adjacent words of which one already says the other. */
export function mergeRepetitions(words: readonly Word[]): Word[] {
  const mergedWords: Word[] = [];
  for (const word of words) {
    const previousWord = mergedWords[mergedWords.length - 1];
    const subsumingWord = previousWord && findSubsumingWord(previousWord, word);
    if (subsumingWord)
      mergedWords.splice(-1, 1, {
        ...subsumingWord,
        start: previousWord.start,
        end: word.end,
        followsSpace: previousWord.followsSpace,
        isNegated: previousWord.isNegated || word.isNegated,
      });
    else mergedWords.push(word);
  }
  return mergedWords;
}
