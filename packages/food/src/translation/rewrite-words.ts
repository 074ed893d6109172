import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { findEnglishName } from './english-names';
import { hasTrait } from './food-traits';
import { groupAdjectives } from './group-adjectives';
import { insertImpliedMarkers } from './insert-implied-markers';
import { normaliseMarkers } from './normalise-markers';
import { postposeMeans } from './postpose-means';
import { resolvePrepositions } from './resolve-prepositions';
import type { Word } from './syntax-tree';
import { hasKind, isContentWord } from './word-roles';

/** Whether the target name of `word` already says `other`, as "brie" says cheese and "arrabbiata sauce" sauce. */
function includesWord(word: Word, other: Word): boolean {
  if (!word.foodId || !other.foodId || (other.role === 'noun' && !hasKind(word, other.foodId))) return false;
  if (other.role === 'noun' && (hasKind(other, 'cheese') || hasKind(other, 'bread'))) return true;
  if (word.nameOrigin === 'english')
    return findEnglishName(word.foodId)?.foodIds.includes(other.foodId) ?? false;
  return other.role === 'noun' && word.entry.name.toLowerCase().includes(other.entry.name.toLowerCase());
}

/** The one of two adjacent words that says all that both do: "cocinado a fuego lento", "豚キムチ炒め". */
function findSufficientWord(first: Word, second: Word): Word | undefined {
  if (!first.foodId || !second.foodId || first.isVariety || second.isVariety) return undefined;
  if (first.foodId === second.foodId || includesWord(first, second)) return first;
  return (first.foodId === 'cooked' && hasTrait(second, 'method')) || includesWord(second, first)
    ? second
    : undefined;
}

function mergeRepetitions(words: readonly Word[]): Word[] {
  const mergedWords: Word[] = [];
  for (const word of words) {
    const previousWord = mergedWords[mergedWords.length - 1];
    const sufficientWord = previousWord && findSufficientWord(previousWord, word);
    if (sufficientWord)
      mergedWords.splice(-1, 1, {
        ...sufficientWord,
        start: previousWord.start,
        end: word.end,
        followsSpace: previousWord.followsSpace,
        isNegated: previousWord.isNegated || word.isNegated,
      });
    else mergedWords.push(word);
  }
  return mergedWords;
}

/** In a language written without spaces, the analyser reads a space as a separator. */
function isSpace({ role, text }: Word): boolean {
  return role === 'punctuation' && /^[^\S\n]*$/.test(text);
}

/** Rewrites the constructions of every language into the few that the parser reads. */
export function rewriteWords(sourceWords: Word[], language: LanguageCode): Word[] {
  if (sourceWords.length === 1 && isContentWord(sourceWords[0])) return sourceWords;
  const grammar = getGrammar(language);
  const markedWords = normaliseMarkers(resolvePrepositions(mergeRepetitions(sourceWords), language));
  const groupedWords = groupAdjectives(
    markedWords.filter((word) => !isSpace(word)),
    grammar,
  );
  const words = insertImpliedMarkers(groupedWords, language);
  const isHeadFinal = grammar.adjectivePosition === 'before' && grammar.modifierPosition === 'before';
  return isHeadFinal ? postposeMeans(words) : words;
}
