import { getFoodEntry } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import { matchSubterms } from '../../lexicon/match-terms';
import { createImpliedMarker, type Word } from '../word';
import { isListSeparator } from '../word-predicates';

/** The side on which a claim such as "dairy-free" or "senza uova" has its negation, or undefined for any other word. */
function findNegationSide(word: Word | undefined, language: LanguageCode): 'before' | 'after' | undefined {
  if (!word?.foodId || !getFoodEntry(word.foodId).freeFrom) return undefined;
  return matchSubterms(word.text, language)[0]?.marker === 'without' ? 'before' : 'after';
}

/** In "egg- and dairy-free" the egg has no marker of its own, and would be translated as an ingredient. */
function restoreSharedNegation(words: readonly Word[], index: number, language: LanguageCode): Word[] {
  const separator = words[index] as Word;
  const previousWord = words[index - 1];
  const nextWord = words[index + 1];
  if (nextWord?.isNegated && findNegationSide(previousWord, language) === 'before')
    return [separator, createImpliedMarker('without', nextWord)];
  if (separator.text === '/' && previousWord?.isNegated && nextWord?.isNegated)
    return [createImpliedMarker('or', separator)];
  const lacksMarker = previousWord?.isNegated && words[index - 2]?.marker !== 'without';
  return lacksMarker && findNegationSide(nextWord, language) === 'after'
    ? [createImpliedMarker('without_suffix', separator)]
    : [separator];
}

/** Gives each negated list one marker of its own. */
export function restoreNegations(words: Word[], language: LanguageCode): Word[] {
  if (!words.some(({ isNegated }) => isNegated)) return words;
  return words.flatMap((word, index) =>
    isListSeparator(word) ? restoreSharedNegation(words, index, language) : word,
  );
}
