import type { MarkerId } from '../data/data-schemas';
import { isMenuWord } from '../graph/food-graph';
import type { Term } from '../lexicon/match-terms';
import { assignScopes, type Scope } from './assign-scopes';

export interface ScopedTerm {
  term: Term;
  scope: Scope;
  /** The index among all terms of the text. */
  termIndex: number;
}

/** A noun phrase: the terms between two separators or connectives. */
export interface Phrase {
  terms: ScopedTerm[];
  /** The foods that `terms` name as present, without menu words. */
  foodIds: string[];
  /** The phrases in the brackets that follow this one, or after its colon. */
  children: Phrase[];
  /** The children follow a colon, so the end of their list is not marked. */
  hasColon: boolean;
  /** The phrase is in brackets directly before a colon: "substitute (Acme): rice". */
  isLabelNote: boolean;
  /** The connective that introduces this phrase or the list that it belongs to. */
  connective: MarkerId | undefined;
  sentenceIndex: number;
}

interface PhraseList {
  sentenceIndex: number;
  phrases: Phrase[];
  openPhrase: Phrase | undefined;
  connective: MarkerId | undefined;
  isColonList: boolean;
}

/** Deeper brackets are read as separators. */
const MAX_NESTING_DEPTH = 12;

/** A longer run of words is divided, which bounds the work per phrase. */
const MAX_PHRASE_TERM_COUNT = 24;

// prettier-ignore
const PHRASE_INTERNAL_MARKERS = new Set<MarkerId | undefined>([
  undefined, 'article', 'not', 'of', 'of_suffix', 'flavoured', 'without', 'without_suffix',
]);

function createPhraseList(phrases: Phrase[], isColonList: boolean): PhraseList {
  return { phrases, sentenceIndex: 0, openPhrase: undefined, connective: undefined, isColonList };
}

function getOpenPhrase(list: PhraseList): Phrase {
  if (!list.openPhrase) {
    list.openPhrase = {
      terms: [],
      foodIds: [],
      children: [],
      hasColon: false,
      isLabelNote: false,
      connective: list.connective,
      sentenceIndex: list.sentenceIndex,
    };
    list.phrases.push(list.openPhrase);
  }
  return list.openPhrase;
}

function appendTerm(list: PhraseList, scopedTerm: ScopedTerm): void {
  const { marker, foods } = scopedTerm.term;
  if (!PHRASE_INTERNAL_MARKERS.has(marker)) {
    list.openPhrase = undefined;
    if (marker !== 'and' && marker !== 'or') list.connective = marker;
    if (foods.length === 0) return;
  }
  // A word after a closed bracket starts a new phrase, so the bracket cannot become its breakdown.
  if (list.openPhrase?.children.length) list.openPhrase = undefined;
  if (list.openPhrase?.terms.length === MAX_PHRASE_TERM_COUNT) list.openPhrase = undefined;
  const phrase = getOpenPhrase(list);
  phrase.terms.push(scopedTerm);
  for (const { foodId } of foods) {
    if (scopedTerm.scope === 'named' && !isMenuWord(foodId)) phrase.foodIds.push(foodId);
  }
}

/** Builds the tree of phrases. Unbalanced brackets lose no term. */
export function parsePhrases(terms: readonly Term[]): Phrase[] {
  const scopes = assignScopes(terms);
  const rootList = createPhraseList([], false);
  const enclosingLists: PhraseList[] = [];
  let list = rootList;

  const openList = (isColonList: boolean): void => {
    if (enclosingLists.length >= MAX_NESTING_DEPTH) {
      list.openPhrase = undefined;
      return;
    }
    const parentPhrase = getOpenPhrase(list);
    parentPhrase.hasColon ||= isColonList;
    if (isColonList && parentPhrase.children.length === 1)
      parentPhrase.children.forEach((child) => (child.isLabelNote = true));
    enclosingLists.push(list);
    list = createPhraseList(parentPhrase.children, isColonList);
  };
  const closeList = (): void => {
    list = enclosingLists.pop() ?? rootList;
  };
  /** In "a: b, c: d" the phrase "c" starts a sibling of "a". */
  const moveOpenPhraseOutOfColonList = (): void => {
    const movedPhrase = list.openPhrase && list.phrases.pop();
    closeList();
    list.openPhrase = movedPhrase;
    if (movedPhrase) list.phrases.push(movedPhrase);
  };

  terms.forEach((term, termIndex) => {
    switch (term.type) {
      case 'symbol':
        return;
      case 'open_bracket':
        return openList(false);
      case 'colon':
        if (list.isColonList) moveOpenPhraseOutOfColonList();
        return openList(true);
      case 'close_bracket':
        if (list.isColonList) closeList();
        return closeList();
      case 'sentence_end':
        if (list.isColonList) closeList();
        list.connective = undefined;
        list.sentenceIndex++;
        list.openPhrase = undefined;
        return;
      case 'separator':
        list.openPhrase = undefined;
        return;
      default:
        return appendTerm(list, { term, scope: scopes[termIndex] ?? 'named', termIndex });
    }
  });
  return rootList.phrases;
}
