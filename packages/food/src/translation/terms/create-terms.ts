import type { Term } from '../../lexicon/match-terms';

export function shiftTerms(terms: readonly Term[], offset: number): Term[] {
  return terms.map((term) => ({ ...term, start: term.start + offset, end: term.end + offset }));
}

/** Creates a term that stays as written. */
export function createUnknownTerm(term: Term): Term {
  return { ...term, type: 'unknown', foods: [], marker: undefined };
}
