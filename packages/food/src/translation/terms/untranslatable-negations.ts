import { listClauseIndices } from '../../analysis/clause-terms';
import type { LanguageCode } from '../../languages';
import type { Term } from '../../lexicon/match-terms';
import { isFreeFromTerm } from '../word-predicates';
import { getTermText, isQualifier, type SourceText } from './disambiguate-markers';

function isStatementTerm(term: Term | undefined): boolean {
  return isFreeFromTerm(term) || /^(?:suitable_for|contains)/.test(term?.marker ?? '');
}

/** "Almost nut-free", "all cakes except brownies are vegan". */
function qualifiesStatement(term: Term, index: number, source: SourceText): boolean {
  if (!isQualifier(term, source)) return false;
  const { terms } = source;
  const clauseIndices = [...listClauseIndices(terms, index, -1), ...listClauseIndices(terms, index, 1)];
  return clauseIndices.some((clauseIndex) => isStatementTerm(terms[clauseIndex]));
}

/** A doubled `or` marker means "neither" in "ni gluten ni lait", but "either" in "o carne o pesce". */
function startsWithDoubledOr(source: SourceText): boolean {
  const [firstTerm, , thirdTerm] = source.terms;
  if (firstTerm?.marker !== 'or' || !thirdTerm) return false;
  return getTermText(firstTerm, source) === getTermText(thirdTerm, source);
}

/** Whether the text has a negation that no template expresses, so that a translation of the rest would mislead. */
export function hasUntranslatableNegation(
  terms: readonly Term[],
  text: string,
  language: LanguageCode,
): boolean {
  const source = { text, terms, language };
  return (
    startsWithDoubledOr(source) ||
    terms.some((term, index) => {
      const deniesTraces = term.marker === 'without' && terms[index + 1]?.marker === 'may_contain';
      return deniesTraces || qualifiesStatement(term, index, source);
    })
  );
}
