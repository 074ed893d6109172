import type { Grammar } from '../../data/data-schemas';
import type { LanguageCode } from '../../languages';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { needsPreposition } from '../../lexicon/word-order';
import { hasTrait } from '../food-traits';
import { createImpliedMarker, createImpliedPunctuation, type Word } from '../word';
import { hasKind, isContentWord, isDish, isFood, isMeatOrSeafood, isPart } from '../word-predicates';

/** The most nouns that modify a sauce in "ロースカツ おろしポン酢" or "steak red wine shallot sauce". */
const MAX_SAUCE_MODIFIER_COUNT = 2;

/** Whether a named sauce starts at `index` and ends the run. "Sauce" alone is the sauce for the dish before it. */
function startsFinalSauce(words: readonly Word[], index: number): boolean {
  for (let sauceIndex = index; sauceIndex <= index + MAX_SAUCE_MODIFIER_COUNT; sauceIndex++) {
    const word = words[sauceIndex];
    if (!word || !isContentWord(word) || isDish(word) || hasTrait(word, 'method')) return false;
    if (!isContentWord(words[sauceIndex + 1]))
      return hasKind(word, 'sauce') && (sauceIndex > index || !hasTrait(word, 'generic'));
  }
  return false;
}

function followsDish(words: readonly Word[], index: number): boolean {
  if (isDish(words[index - 1])) return true;
  const hasMainFood = words[index - 2]?.role === 'noun' || words[index - 2]?.marker === 'of_suffix';
  return hasMainFood && hasTrait(words[index - 1], 'method');
}

/** "Filet de bœuf sauce au poivre", "poulet frites". */
function startsHeadInitialAccompaniment(words: readonly Word[], index: number): boolean {
  const word = words[index];
  const previousWord = words[index - 1];
  if (hasTrait(previousWord, 'precedes_name') || hasTrait(previousWord, 'seasoning')) return false;
  if (hasKind(word, 'sauce'))
    return followsDish(words, index) || isMeatOrSeafood(previousWord) || hasTrait(previousWord, 'species');
  if (!hasTrait(word, 'side_dish')) return false;
  return isMeatOrSeafood(previousWord) || (isDish(previousWord) ? isDish(word) : followsDish(words, index));
}

/** "チキンカツタルタルソース". */
function startsHeadFinalAccompaniment(words: readonly Word[], index: number): boolean {
  if (!startsFinalSauce(words, index)) return false;
  if (followsDish(words, index)) return true;
  // After a plain food only a sauce with a name of its own is an addition, since "beef sauce" is made of beef.
  const previousWord = words[index - 1];
  const followsMainFood =
    isMeatOrSeafood(previousWord) || isPart(previousWord) || hasKind(previousWord, 'noodles');
  return followsMainFood && hasKind(words[index], 'sauce') && !isContentWord(words[index + 1]);
}

/** Whether a sauce or a side dish that starts at `index` accompanies the food before it. */
function startsAccompaniment(words: readonly Word[], index: number, grammar: Grammar): boolean {
  if (needsPreposition(grammar)) return startsHeadInitialAccompaniment(words, index);
  return (
    grammar.modifierPosition === 'before' &&
    !grammar.marksPlural &&
    startsHeadFinalAccompaniment(words, index)
  );
}

/** Where words are written without spaces, a space after a complete noun phrase separates two items. */
function startsNewItem(words: readonly Word[], index: number, { wordSeparation }: Grammar): boolean {
  const word = words[index];
  if (wordSeparation !== 'none' || !word?.followsSpace || /^[a-z]/i.test(word.text)) return false;
  const previousWord = words[index - 1];
  return isFood(previousWord) || isPart(previousWord) || (hasTrait(previousWord, 'method') && index > 1);
}

function findImpliedWord(words: readonly Word[], index: number, language: LanguageCode): Word | undefined {
  const word = words[index];
  const previousId = words[index - 1]?.foodId;
  if (!word || !previousId || !isContentWord(word)) return undefined;
  const grammar = getGrammar(language);
  const followsPortion =
    grammar.joinsCompounds && word.followsSpace && findNameEntry(previousId, language)?.isPortion;
  if (followsPortion && !isFood(words[index - 2])) return createImpliedMarker('of', word);
  if (!word.isNegated && startsAccompaniment(words, index, grammar)) return createImpliedMarker('with', word);
  return startsNewItem(words, index, grammar) ? createImpliedPunctuation(',', word) : undefined;
}

/** The particle of "鶏と根菜の黒酢あん" adds a sauce to the chicken, and does not make one of it. */
function introducesSauce(words: readonly Word[], index: number): boolean {
  if (words[index]?.marker !== 'of_suffix' || !startsFinalSauce(words, index + 1)) return false;
  return (
    words[index - 1]?.role === 'noun' &&
    [words[0], words[index - 1]].some((word) => isMeatOrSeafood(word) || isDish(word))
  );
}

/** Adds the connectives and commas that menus omit, as in "eine Kugel Vanilleeis". */
export function insertImpliedMarkers(words: readonly Word[], language: LanguageCode): Word[] {
  const completedWords: Word[] = [];
  words.forEach((word, index) => {
    const impliedWord = findImpliedWord(words, index, language);
    if (impliedWord) completedWords.push(impliedWord);
    completedWords.push(introducesSauce(words, index) ? { ...word, marker: 'with' } : word);
  });
  return completedWords;
}
