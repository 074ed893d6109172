import type { Grammar } from '../../data/data-schemas';
import { hasTrait } from '../food-traits';
import type { Conjunction, Word } from '../word';
import {
  isComma,
  isContentWord,
  isFood,
  isMeatOrSeafood,
  isNumber,
  isParticiplePreposition,
} from '../word-predicates';

/** Beside a noun, a stock phrase ("of your choice") is an invariant adjective that follows it. */
function convertStockPhrases(words: readonly Word[]): void {
  words.forEach((word, index) => {
    if (
      word.role !== 'phrase' ||
      isNumber(word) ||
      hasTrait(word, 'approximator') ||
      hasTrait(word, 'adverb')
    )
      return;
    const followsMeasure = isNumber(words[index - 2]) && !isFood(words[index - 1]);
    if (followsMeasure || !(isContentWord(words[index - 1]) || isContentWord(words[index + 1]))) return;
    word.role = 'adjective';
    word.entry = { position: 'after', ...word.entry, isInvariant: true };
  });
}

/** Moves each adverb into the adjective after it, or else into the one before it: "finely cut", "tagliato fine". */
function attachAdverbs(words: readonly Word[]): Word[] {
  return words.filter((word, index) => {
    // An unknown word that is hyphenated with an adjective qualifies it: "twice-baked".
    const nextWord = words[index + 1];
    const isHyphenated =
      word.role === 'unknown' &&
      nextWord?.role === 'adjective' &&
      nextWord.start === word.end + 1 &&
      !nextWord.followsSpace;
    if (!hasTrait(word, 'adverb') && !isHyphenated) return true;
    const adjective = [nextWord, words[index - 1]].find(
      (other) => other?.role === 'adjective' && !other.adverb,
    );
    if (adjective) adjective.adverb = word;
    return !adjective;
  });
}

/** An adjective that is translated by way of English may become a complement, which cannot be coordinated. */
function canCoordinate(word: Word | undefined): word is Word {
  return word?.role === 'adjective' && word.nameOrigin !== 'english';
}

/** The conjunction at `index`, if the adjectives on either side of it describe one noun. */
function findAdjectiveConjunction(
  words: readonly Word[],
  index: number,
  { adjectivePosition }: Grammar,
): Conjunction | undefined {
  const nounOffset = adjectivePosition === 'after' ? -2 : 2;
  const hasNoun = isContentWord(words[index + nounOffset]);
  const oppositeWord = words[index - nounOffset];
  const marker = words[index]?.marker;
  if (marker === 'and' || marker === 'or') {
    // A noun on the opposite side has the adjective next to it: "pain grillé et petits légumes".
    const hasTwoNouns = hasNoun && oppositeWord?.role !== 'adjective' && isContentWord(oppositeWord);
    return hasTwoNouns ? undefined : marker;
  }
  // "Crispy, golden chips". After a noun, a comma starts a clause.
  const followsNoun =
    adjectivePosition === 'after' || isFood(oppositeWord) || oppositeWord?.marker === 'of_suffix';
  return isComma(words[index]) && hasNoun && !followsNoun ? 'comma' : undefined;
}

/** Links the adjectives of "insalata mista o verde", which the parser would read as two items of a list. */
function linkCoordinates(words: readonly Word[], grammar: Grammar): Word[] {
  const linkedWords: Word[] = [];
  for (let index = 0; index < words.length; index++) {
    const first = words[index - 1];
    const second = words[index + 1];
    const conjunction =
      canCoordinate(first) && canCoordinate(second) && findAdjectiveConjunction(words, index, grammar);
    if (conjunction) {
      first.coordinate = { conjunction, word: second };
      index++;
    } else {
      linkedWords.push(words[index] as Word);
    }
  }
  return linkedWords;
}

/** Marks the participle of "chicken wrapped in ham", which must stay next to its complement. */
function markComplementScopes(words: readonly Word[]): void {
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    if (!nextWord || !hasTrait(word, 'takes_complement')) return;
    // The "de" of "en costra de almendras" belongs to the participle, not to the noun before it.
    if (nextWord.marker === 'of' && hasTrait(word, 'method') && !isMeatOrSeafood(words[index + 2]))
      nextWord.marker = 'with';
    if (isParticiplePreposition(nextWord)) word.scope = 'complement';
  });
}

/** Reduces each adjective phrase to one word, which holds its adverb and its coordinates. */
export function groupAdjectives(sourceWords: Word[], grammar: Grammar): Word[] {
  if (sourceWords.every(({ role }) => role !== 'adjective' && role !== 'phrase')) return sourceWords;
  const words = linkCoordinates(attachAdverbs(sourceWords), grammar);
  markComplementScopes(words);
  convertStockPhrases(words);
  return words;
}
