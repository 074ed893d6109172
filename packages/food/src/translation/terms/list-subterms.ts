import type { LanguageCode } from '../../languages';
import { matchSubterms, type Term } from '../../lexicon/match-terms';
import { shiftTerms } from './create-terms';

/** The parts of a term of `text`, with offsets into `text`. */
export function listSubterms({ start, end }: Term, text: string, language: LanguageCode): Term[] {
  return shiftTerms(matchSubterms(text.slice(start, end), language), start);
}
