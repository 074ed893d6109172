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
  parent: Phrase | undefined;
  /** The children follow a colon, so the end of their list is not marked. */
  hasColon: boolean;
  /** The phrase is in brackets directly before a colon: "substitute (Acme): rice". */
  isLabelNote: boolean;
  /** The connective that introduces this phrase or the list that it belongs to. */
  connective: MarkerId | undefined;
  /** The phrase follows "or". */
  isAlternative: boolean;
  sentenceIndex: number;
  /** The index, among the parent's children, of the first phrase in this phrase's bracket. */
  bracketStartIndex: number;
  /** The foods of all descendants. */
  bracketFoodIds: readonly string[];
  /** The number of descendants that name a food. */
  bracketEntryCount: number;
  /** The manufacturer's label that the phrase is on. A short one may be a kitchen's summary of the full one. */
  label: 'short' | 'full' | undefined;
}

interface PhraseList {
  expectsAlternative: boolean;
  phrases: Phrase[];
  /** The length of `phrases` when the list was opened: a second bracket continues the same array. */
  startIndex: number;
  openPhrase: Phrase | undefined;
  connective: MarkerId | undefined;
  sentenceIndex: number;
  isColonList: boolean;
  depth: number;
  enclosingList: PhraseList | undefined;
}

/** Deeper brackets are read as separators. */
const MAX_NESTING_DEPTH = 12;

/** A longer run of words is divided, which bounds the work per phrase. */
const MAX_PHRASE_TERM_COUNT = 24;

// prettier-ignore
const PHRASE_INTERNAL_MARKERS = new Set<MarkerId>([
  'article', 'not', 'of', 'of_suffix', 'flavoured', 'without', 'without_suffix', 'et_cetera',
]);

// prettier-ignore
const INGREDIENT_CONNECTIVES = new Set<MarkerId | undefined>([
  'with', 'in', 'served_with', 'stuffed_with', 'topped_with', 'contains', 'may_contain',
]);

const NO_FOOD_IDS: readonly string[] = [];

function createPhraseList(phrases: Phrase[], isColonList: boolean, enclosingList?: PhraseList): PhraseList {
  const depth = enclosingList ? enclosingList.depth + 1 : 0;
  return {
    phrases,
    startIndex: phrases.length,
    openPhrase: undefined,
    connective: undefined,
    expectsAlternative: false,
    sentenceIndex: 0,
    isColonList,
    depth,
    enclosingList,
  };
}

function getOpenPhrase(list: PhraseList): Phrase {
  if (!list.openPhrase) {
    list.openPhrase = {
      terms: [],
      foodIds: [],
      children: [],
      parent: list.enclosingList?.openPhrase,
      hasColon: false,
      isLabelNote: false,
      connective: list.connective,
      isAlternative: list.expectsAlternative,
      sentenceIndex: list.sentenceIndex,
      bracketStartIndex: list.startIndex,
      bracketFoodIds: NO_FOOD_IDS,
      bracketEntryCount: 0,
      label: undefined,
    };
    list.phrases.push(list.openPhrase);
    list.expectsAlternative = false;
  }
  return list.openPhrase;
}

/** Most phrases have one term, and `push` on an empty array reserves memory for 17 elements. */
function appendElement<Element>(elements: Element[], element: Element): Element[] {
  if (elements.length === 0) return [element];
  elements.push(element);
  return elements;
}

function appendTerm(list: PhraseList, scopedTerm: ScopedTerm): void {
  const { marker, foods } = scopedTerm.term;
  if (marker && !PHRASE_INTERNAL_MARKERS.has(marker)) {
    list.openPhrase = undefined;
    list.expectsAlternative = marker === 'or';
    if ((marker !== 'and' && marker !== 'or') || list.phrases.length === 0) list.connective = marker;
    if (foods.length === 0) return;
  }
  // A word after a closed bracket starts a new phrase, so the bracket cannot become its breakdown.
  if (list.openPhrase?.children.length) list.openPhrase = undefined;
  if (list.openPhrase?.terms.length === MAX_PHRASE_TERM_COUNT) list.openPhrase = undefined;
  const phrase = getOpenPhrase(list);
  phrase.terms = appendElement(phrase.terms, scopedTerm);
  for (const { foodId } of foods) {
    if (scopedTerm.scope === 'named' && !isMenuWord(foodId))
      phrase.foodIds = appendElement(phrase.foodIds, foodId);
  }
}

function openChildList(list: PhraseList, isColonList: boolean): PhraseList {
  if (list.depth === MAX_NESTING_DEPTH) {
    list.openPhrase = undefined;
    return list;
  }
  const parentPhrase = getOpenPhrase(list);
  const onlyChild = parentPhrase.children.length === 1 ? parentPhrase.children[0] : undefined;
  if (isColonList && onlyChild) onlyChild.isLabelNote = true;
  parentPhrase.hasColon ||= isColonList;
  return createPhraseList(parentPhrase.children, isColonList, list);
}

function closeList(list: PhraseList): PhraseList {
  return list.enclosingList ?? list;
}

function closeColonList(list: PhraseList): PhraseList {
  return list.isColonList ? closeList(list) : list;
}

/** In "a: b, c: d" the phrase "c" becomes a sibling of "a". */
function openColonList(list: PhraseList): PhraseList {
  if (!list.isColonList) return openChildList(list, true);
  const enclosingList = closeList(list);
  enclosingList.openPhrase = list.openPhrase && list.phrases.pop();
  if (enclosingList.openPhrase) enclosingList.phrases.push(enclosingList.openPhrase);
  return openChildList(enclosingList, true);
}

function startSentence(list: PhraseList): PhraseList {
  list.openPhrase = undefined;
  list.connective = undefined;
  list.sentenceIndex++;
  return list;
}

/** Returns the list that the next term belongs to. */
function readTerm(list: PhraseList, scopedTerm: ScopedTerm): PhraseList {
  switch (scopedTerm.term.type) {
    case 'open_bracket':
      return openChildList(list, false);
    case 'close_bracket':
      return closeList(closeColonList(list));
    case 'colon':
      return openColonList(list);
    case 'sentence_end':
      return startSentence(closeColonList(list));
    case 'separator':
    case 'clause_end':
      list.openPhrase = undefined;
      return list;
    case 'symbol':
      return list;
    default:
      appendTerm(list, scopedTerm);
      return list;
  }
}

function summariseBrackets(phrase: Phrase): void {
  if (phrase.children.length === 0) return;
  const bracketFoodIds: string[] = [];
  for (const child of phrase.children) {
    summariseBrackets(child);
    bracketFoodIds.push(...child.foodIds, ...child.bracketFoodIds);
    phrase.bracketEntryCount += child.bracketEntryCount + (hasFood(child) ? 1 : 0);
  }
  phrase.bracketFoodIds = bracketFoodIds;
}

/** Builds the tree of phrases. Unbalanced brackets lose no term. */
export function parsePhrases(text: string, terms: readonly Term[]): Phrase[] {
  const scopes = assignScopes(text, terms);
  const phrases: Phrase[] = [];
  let list = createPhraseList(phrases, false);
  terms.forEach((term, termIndex) => {
    list = readTerm(list, { term, scope: scopes[termIndex] ?? 'named', termIndex });
  });
  phrases.forEach(summariseBrackets);
  return phrases;
}

/** Whether the connective presents the phrase as something that the dish contains. */
export function hasIngredientConnective({ connective }: Phrase): boolean {
  return INGREDIENT_CONNECTIVES.has(connective);
}

export function hasFood(phrase: Phrase | undefined): boolean {
  return phrase !== undefined && phrase.foodIds.length > 0;
}
