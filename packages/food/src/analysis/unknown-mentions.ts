import { getComposition } from '../graph/composition';
import type { Term } from '../lexicon/match-terms';
import { PICTOGRAPH_PATTERN } from '../lexicon/tokenise-text';
import { isSingleLetter } from './allergen-codes';
import { findBreakdownIds } from './breakdown';
import { isFoodTerm, isStopWord, listClauseIndices } from './clause-terms';
import type { UnknownMention } from './mention';
import { hasFood, hasIngredientConnective, type Phrase, type ScopedTerm } from './parse-phrases';
import { findEnclosingWord } from './predicted-evidence';
import { isProductDetail } from './product-details';

const MIN_NOTE_STOP_WORD_COUNT = 2;

function countStopWords({ terms }: Phrase): number {
  return terms.filter(({ term }) => isStopWord(term)).length;
}

/** In "carrot (steam-peeled carrot)" the bracket describes a single ingredient again and adds none. */
function isRestatement({ foodIds, connective }: Phrase, parent: Phrase): boolean {
  const isSimpleParentFood = (id: string): boolean =>
    parent.foodIds.includes(id) && !getComposition(id).unverified;
  return !connective && foodIds.length > 0 && foodIds.every(isSimpleParentFood);
}

/** In brackets, "Acme: rice, salt" names a supplier, and prose after the list's full stop is a note. */
function isSupplierOrNote(phrase: Phrase, isInStatement: boolean): boolean {
  if (!phrase.parent || isInStatement) return false;
  if (
    phrase.isLabelNote ||
    (phrase.hasColon && phrase.children.some((child) => hasFood(child) || child.isLabelNote))
  )
    return true;
  if (isRestatement(phrase, phrase.parent)) return true;
  return phrase.sentenceIndex > 0 && countStopWords(phrase) >= MIN_NOTE_STOP_WORD_COUNT;
}

/** An initial, a vitamin or a size. Letter codes are found by `findCodeLists`. */
function isOneLetterWord(term: Term, text: string): boolean {
  if (!isSingleLetter(term, text)) return false;
  const { start, end } = findEnclosingWord(text, term);
  return end - start === 1;
}

/** "Etc." stands for ingredients that are as unknown as an unknown word. */
export function isUnknownTerm({ term, scope }: ScopedTerm): boolean {
  return (term.type === 'unknown' || term.marker === 'et_cetera') && scope !== 'negated';
}

function standsForIngredient({ marker, start, end }: Term, text: string): boolean {
  return marker === 'et_cetera' || PICTOGRAPH_PATTERN.test(text.slice(start, end));
}

/** The unknown words of `phrases[index]`, each with the role that its context gives it. */
export function listUnknownMentions(
  phrases: readonly Phrase[],
  index: number,
  text: string,
): UnknownMention[] {
  const phrase = phrases[index] as Phrase;
  const isInStatement = phrase.terms.some(({ scope }) => scope === 'declared' || scope === 'may_contain');
  const isListElement =
    (hasFood(phrases[index - 1]) || hasFood(phrases[index + 1])) && countStopWords(phrase) === 0;
  const isIngredient =
    isInStatement || (!hasFood(phrase) && (isListElement || hasIngredientConnective(phrase)));
  const isPhraseExplained = isSupplierOrNote(phrase, isInStatement) || findBreakdownIds(phrase) !== undefined;
  const isDetail = !isInStatement && isProductDetail(phrase);

  return phrase.terms.filter(isUnknownTerm).map(({ term }) => ({
    start: term.start,
    end: term.end,
    phrase,
    isExplained: isPhraseExplained || isOneLetterWord(term, text),
    isProductDetail: isDetail && !standsForIngredient(term, text),
    isIngredient: isIngredient || standsForIngredient(term, text),
    mayNameDish: hasFood(phrase) && phrase.foodIds.every((id) => !getComposition(id).isComposite),
    isInStatement,
  }));
}

export function createUnknownStatement(start: number, end: number): UnknownMention {
  return {
    start,
    end,
    phrase: undefined,
    isExplained: false,
    isProductDetail: false,
    isIngredient: true,
    mayNameDish: false,
    isInStatement: true,
  };
}

/** "May contain traces of other allergens" names no food, so it leaves every food open. */
export function listUnspecificWarnings(terms: readonly Term[]): UnknownMention[] {
  const mentions: UnknownMention[] = [];
  terms.forEach(({ marker, start, end }, index) => {
    if (marker !== 'may_contain' && marker !== 'may_contain_suffix') return;
    const followingIndices = listClauseIndices(terms, index, 1);
    const objectIndices =
      marker === 'may_contain' ? [index - 1, ...followingIndices] : listClauseIndices(terms, index, -1);
    if (objectIndices.some((next) => isFoodTerm(terms[next]) || terms[next]?.type === 'number')) return;
    mentions.push(createUnknownStatement(start, terms[index + followingIndices.length]?.end ?? end));
  });
  return mentions;
}
