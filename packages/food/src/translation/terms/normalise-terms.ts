import type { LanguageCode } from '../../languages';
import { getGrammar } from '../../lexicon/load-dictionary';
import { matchTerms, type Term } from '../../lexicon/match-terms';
import { getScriptLimits } from '../../lexicon/script-limits';
import { isGeneralPart } from '../names/literal-parts';
import { getRole, hasNounSense } from '../word-predicates';
import { shiftTerms } from './create-terms';
import { disambiguateMarkers } from './disambiguate-markers';
import { listSubterms } from './list-subterms';
import { markLiterals } from './mark-literals';

function isAdjectiveTerm(term: Term | undefined): boolean {
  return term?.foods[0] !== undefined && getRole(term.foods[0]) === 'adjective';
}

/** A compound with an unknown part stays whole, because a partial translation would be a guess. */
function mergeUnknownCompounds(terms: Term[], text: string): Term[] {
  if (terms.every(({ type }) => type !== 'unknown')) return terms;
  const compounds: Term[][] = [];
  for (const term of terms) {
    const isJoined = /^\p{L}{2}$/u.test(text.slice(Math.max(0, term.start - 1), term.start + 1));
    const compound = compounds[compounds.length - 1];
    if (compound && isJoined && getScriptLimits(text.charAt(term.start)).isAlphabetic) compound.push(term);
    else compounds.push([term]);
  }
  return compounds.flatMap((parts) => {
    const unknownPart = parts.find(({ type }) => type === 'unknown');
    if (!unknownPart) return parts;
    return { ...unknownPart, start: parts[0]?.start ?? 0, end: parts[parts.length - 1]?.end ?? 0 };
  });
}

/** "Mousse au chocolat noir" matches "mousse au chocolat" first, which separates "noir" from its noun. */
function splitOverlaps(terms: readonly Term[], text: string, language: LanguageCode): Term[] {
  const splitTerms: Term[] = [];
  for (const term of terms) {
    const previousTerm = splitTerms[splitTerms.length - 1];
    const isOverlapped = previousTerm?.type === 'known' && previousTerm.possibleFoods.length > 0;
    const subterms = isOverlapped ? listSubterms(previousTerm, text, language) : [];
    const lastSubterm = subterms.pop();
    const phrases = lastSubterm ? matchTerms(text.slice(lastSubterm.start, term.end), language) : [];
    const isSplittable =
      subterms.some(({ marker }) => marker) &&
      subterms.every(({ type }) => type === 'known') &&
      (!hasNounSense(term) ||
        subterms.some((subterm) => isGeneralPart(subterm, previousTerm?.foods[0]?.foodId ?? 'dish')));
    if (lastSubterm && phrases.length === 1 && isSplittable)
      splitTerms.splice(-1, 1, ...subterms, ...shiftTerms(phrases, lastSubterm.start));
    else splitTerms.push(term);
  }
  return splitTerms;
}

/** A name with a number in it ("pizza 4 formaggi") is translated by its parts, which keeps the number. */
function splitAtNumbers(term: Term, text: string, language: LanguageCode): Term[] {
  if (term.type !== 'known' || !/(?:^|\s)[a-z]?\d/i.test(text.slice(term.start, term.end))) return [term];
  const subterms = listSubterms(term, text, language);
  return subterms.length > 1
    ? subterms.flatMap((subterm) => splitAtNumbers(subterm, text, language))
    : [term];
}

/** In "patate fritte o al forno" and "white or brown bread" the alternative replaces only the adjective of a name. */
function splitAtAlternatives(terms: Term[], text: string, language: LanguageCode): Term[] {
  if (terms.every(({ marker }) => marker !== 'or')) return terms;
  const direction = getGrammar(language).adjectivePosition === 'after' ? 1 : -1;
  return terms.flatMap((term, index) => {
    const hasAlternative =
      terms[index + direction]?.marker === 'or' &&
      isAdjectiveTerm(terms[index + 2 * direction]) &&
      !hasNounSense(terms[index + 3 * direction]);
    const subterms = hasAlternative && hasNounSense(term) ? listSubterms(term, text, language) : [];
    const [noun, adjective] = direction === 1 ? subterms : [...subterms].reverse();
    return subterms.length === 2 && hasNounSense(noun) && isAdjectiveTerm(adjective) ? subterms : term;
  });
}

/** Regroups the analyser's terms into the units that translation needs. */
export function normaliseTerms(sourceTerms: Term[], text: string, language: LanguageCode): Term[] {
  let terms = mergeUnknownCompounds(sourceTerms, text);
  terms = splitOverlaps(terms, text, language);
  terms = splitAtAlternatives(terms, text, language);
  if (/\d/.test(text)) terms = terms.flatMap((term) => splitAtNumbers(term, text, language));
  terms = markLiterals(terms, text, language);
  return disambiguateMarkers(terms, text, language);
}
