import type { Dictionary, Meaning } from './dictionary';
import { mergeMeanings } from './lemmatise-word';
import { getDictionary, LOAN_LANGUAGE } from './load-dictionary';
import { selectLoanMeaning } from './look-up-word';
import type { PhraseStep, Segment, SegmentPart } from './segment-text';

export interface PhraseMatch {
  segmentCount: number;
  meaning: Meaning;
}

/**
 * A state of the phrase automaton: the result of reading one sequence of parts. States are built on first use and
 * are released with the cached word that starts them.
 */
export interface PhraseState {
  segmentCount: number;
  /** The keys that the parts so far spell. One that ends in a split word extends past `segmentCount`. */
  nativePhrases: readonly PhraseStep[];
  loanPhrases: readonly PhraseStep[];
  /** Whether one of the phrases extends past `segmentCount`. */
  hasSplitWord: boolean;
  meaning: Meaning | undefined;
  /** By the id of the next part. */
  nextStates: Map<number, PhraseState> | undefined;
}

const MAX_TRANSITION_COUNT = 1024;

function hasLongerPhrase(phrases: readonly PhraseStep[], segmentCount: number): boolean {
  return phrases.some((phrase) => phrase.segmentCount > segmentCount);
}

function selectCompletePhrases(phrases: readonly PhraseStep[], segmentCount: number): PhraseStep[] {
  return phrases.filter((phrase) => phrase.segmentCount === segmentCount);
}

function createState(
  segmentCount: number,
  nativePhrases: readonly PhraseStep[],
  loanPhrases: readonly PhraseStep[],
  meaning?: Meaning,
): PhraseState {
  const hasSplitWord =
    hasLongerPhrase(nativePhrases, segmentCount) || hasLongerPhrase(loanPhrases, segmentCount);
  return { segmentCount, nativePhrases, loanPhrases, hasSplitWord, meaning, nextStates: undefined };
}

const FAILED_STATE = createState(0, [], []);

function extendPhrases(
  phrases: readonly PhraseStep[],
  segmentCount: number,
  steps: readonly PhraseStep[],
  dictionary: Dictionary,
): PhraseStep[] {
  const { meanings, phrasePrefixes } = dictionary;
  const longerPhrases: PhraseStep[] = [];
  for (const phrase of phrases) {
    if (phrase.segmentCount > segmentCount) longerPhrases.push(phrase);
    if (phrase.segmentCount !== segmentCount || !phrasePrefixes.has(phrase.key)) continue;
    for (const step of steps) {
      // English modifiers are singular, so "peanuts butter" is two foods.
      const isPluralModifier =
        dictionary === getDictionary(LOAN_LANGUAGE) &&
        phrase.rule?.isPlural &&
        meanings.get(step.key)?.foods.length;
      if (isPluralModifier) continue;
      const key = `${phrase.key} ${step.key}`;
      if (!meanings.has(key) && !phrasePrefixes.has(key)) continue;
      longerPhrases.push({
        key,
        rule: phrase.rule ?? step.rule,
        segmentCount: segmentCount + step.segmentCount,
      });
    }
  }
  return longerPhrases;
}

function computeNextState(state: PhraseState, part: SegmentPart, dictionary: Dictionary): PhraseState {
  const nativePhrases = extendPhrases(state.nativePhrases, state.segmentCount, part.nativeSteps, dictionary);
  const loanPhrases = extendPhrases(
    state.loanPhrases,
    state.segmentCount,
    part.loanSteps,
    getDictionary(LOAN_LANGUAGE),
  );
  if (nativePhrases.length === 0 && loanPhrases.length === 0) return FAILED_STATE;

  const segmentCount = state.segmentCount + 1;
  const meaning =
    mergeMeanings(selectCompletePhrases(nativePhrases, segmentCount), dictionary) ??
    selectLoanMeaning(selectCompletePhrases(loanPhrases, segmentCount));
  return createState(segmentCount, nativePhrases, loanPhrases, meaning);
}

function getNextState(state: PhraseState, part: SegmentPart, dictionary: Dictionary): PhraseState {
  if (part.nativeSteps.length === 0 && part.loanSteps.length === 0 && !state.hasSplitWord)
    return FAILED_STATE;
  state.nextStates ??= new Map();
  const cachedState = state.nextStates.get(part.id);
  if (cachedState) return cachedState;
  const nextState = computeNextState(state, part, dictionary);
  if (state.nextStates.size === MAX_TRANSITION_COUNT) state.nextStates.clear();
  state.nextStates.set(part.id, nextState);
  return nextState;
}

/** The longest phrase of two or more segments. Of two equally long, the native phrase precedes the loan phrase. */
export function findPhrase(
  segments: readonly Segment[],
  startIndex: number,
  dictionary: Dictionary,
): PhraseMatch | undefined {
  const firstPart = segments[startIndex]?.part;
  if (!firstPart?.canStartPhrase || startIndex + 1 === segments.length) return undefined;
  firstPart.initialState ??= createState(1, firstPart.nativeSteps, firstPart.loanSteps);

  let longestMatch: PhraseMatch | undefined;
  let state = firstPart.initialState;
  for (let index = startIndex + 1; index < segments.length && state !== FAILED_STATE; index++) {
    state = getNextState(state, (segments[index] as Segment).part, dictionary);
    if (state.meaning) longestMatch = { segmentCount: state.segmentCount, meaning: state.meaning };
  }
  return longestMatch;
}
