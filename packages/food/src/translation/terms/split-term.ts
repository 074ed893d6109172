import type { LanguageCode } from '../../languages';
import { getDictionary } from '../../lexicon/load-dictionary';
import { matchSubterms, type Term } from '../../lexicon/match-terms';
import { shiftTerms } from './create-terms';

/** Divides the text of one term into smaller terms, including a compound whose folded spelling is longer ("Klöße"). */
export function splitTerm(text: string, language: LanguageCode): Term[] {
  const subterms = matchSubterms(text, language);
  const { foldText } = getDictionary(language);
  const foldedText = foldText(text);
  if (subterms.length > 0 || foldedText.length <= text.length) return subterms;

  const unfoldOffset = (foldedOffset: number): number => {
    let offset = 0;
    while (offset < text.length && foldText(text.slice(0, offset)).length < foldedOffset) offset++;
    return offset;
  };
  return matchSubterms(foldedText, language).map((term) => ({
    ...term,
    start: unfoldOffset(term.start),
    end: unfoldOffset(term.end),
  }));
}

/** The parts of a term of `text`, with offsets into `text`. */
export function listSubterms({ start, end }: Term, text: string, language: LanguageCode): Term[] {
  return shiftTerms(splitTerm(text.slice(start, end), language), start);
}
