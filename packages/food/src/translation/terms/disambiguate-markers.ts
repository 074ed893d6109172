import { isAllergenicIngredient, isFoodTerm, isWord } from '../../analysis/clause-terms';
import type { MarkerId } from '../../data/data-schemas';
import type { LanguageCode } from '../../languages';
import { getGrammar } from '../../lexicon/load-dictionary';
import type { Term } from '../../lexicon/match-terms';
import { hasTrait } from '../food-traits';
import { parseTemplate } from '../grammar/parse-template';
import { listSpellings } from '../names/spellings';
import { hasNounSense, isFreeFromTerm } from '../word-predicates';
import { createUnknownTerm } from './create-terms';

export interface SourceText {
  text: string;
  terms: readonly Term[];
  language: LanguageCode;
}

const SUFFIX_MARKERS: Partial<Record<MarkerId, MarkerId>> = {
  without: 'without_suffix',
  contains: 'contains_suffix',
  may_contain: 'may_contain_suffix',
};

/** Each grammar lists its plain negations first among its `not` markers: "non" and "pas". */
const PLAIN_NEGATION_COUNT = 2;

export function getTermText({ start, end }: Term, { text }: SourceText): string {
  return text.slice(start, end).toLowerCase();
}

function createMenuWordTerm(term: Term, foodId: string): Term {
  return { ...term, marker: undefined, foods: [{ foodId }] };
}

function getTemplateText(marker: MarkerId, { language }: SourceText): string {
  return parseTemplate(getGrammar(language).templates[marker] ?? '')
    .literalText.replace(/\p{P}/gu, '')
    .trim();
}

/** "Almost", "except" and "cannot" are `not` markers too, but do not mean "not". */
export function isQualifier(term: Term, source: SourceText): boolean {
  if (term.marker !== 'not' || source.text.charAt(term.end) === '-') return false;
  const text = getTermText(term, source);
  const plainNegations = getGrammar(source.language).markers.not?.slice(0, PLAIN_NEGATION_COUNT) ?? [];
  return !plainNegations.includes(text) && !text.startsWith(getTemplateText('not', source));
}

/** Whether the negating suffix is also the first word of the language's "free of charge". */
function canMeanFreeOfCharge(term: Term, source: SourceText): boolean {
  const text = getTermText(term, source);
  return listSpellings('free_of_charge', source.language).some((spelling) => spelling.split(' ')[0] === text);
}

/** "Sesame free" is a negation and "free coffee" an offer. "Coffee free" may be either, so it stays as written. */
function disambiguateFree(term: Term, index: number, { terms }: SourceText): Term {
  const previousTerm = terms[index - 1];
  const precedesKnownWord = (terms[index + 1]?.foods.length ?? 0) > 0;
  const startsPhrase = !isWord(previousTerm) || previousTerm?.marker !== undefined;
  if (startsPhrase && precedesKnownWord) return createMenuWordTerm(term, 'free_of_charge');
  const followsIngredient =
    isAllergenicIngredient(previousTerm) || hasTrait(previousTerm?.foods[0], 'species');
  return followsIngredient || (hasNounSense(previousTerm) && precedesKnownWord)
    ? term
    : createUnknownTerm(term);
}

/** A negating suffix stays as written after an unknown word, which may not be its object: "卵は一切使用していません". */
function disambiguateNegatingSuffix(term: Term, index: number, source: SourceText): Term {
  if (source.text.charAt(term.start - 1) === '-') return term;
  if (canMeanFreeOfCharge(term, source)) return disambiguateFree(term, index, source);
  return source.terms[index - 1]?.foods.length ? term : createUnknownTerm(term);
}

/** The analyser reads "not suitable for" and "not safe for" as "may contain", which is not their translation. */
function isUnsuitability(term: Term, source: SourceText): boolean {
  const text = getTermText(term, source);
  const forMarkers = getGrammar(source.language).markers.for ?? [];
  return (
    text.includes(getTemplateText('suitable_for', source)) ||
    forMarkers.some((marker) => text.endsWith(` ${marker}`))
  );
}

function replaceMarker(term: Term, markers: readonly MarkerId[]): Term[] {
  return markers.map((marker) => ({ ...term, marker }));
}

/** Where word order is free, a statement's verb can follow its object: "орехов не содержит". */
function isSentenceFinal(index: number, { terms }: SourceText): boolean {
  const nextType = terms[index + 1]?.type ?? 'sentence_end';
  return isFoodTerm(terms[index - 1]) && (nextType === 'sentence_end' || nextType === 'close_bracket');
}

/** "Gluten-free option available" and "10% optional" are no recommendations. */
function disambiguateSuggestion(term: Term, index: number, { terms }: SourceText): Term {
  const isOption = isFreeFromTerm(terms[index - 1]) || isFreeFromTerm(terms[index + 1]);
  if (isOption && term.foods.length === 0) return createMenuWordTerm(term, 'on_request');
  const followsNumber = term.marker === 'suggestion_suffix' && terms[index - 1]?.type === 'number';
  return followsNumber ? createMenuWordTerm(term, 'optional') : term;
}

function disambiguateMarker(term: Term, index: number, source: SourceText): Term | Term[] {
  const { marker } = term;
  const { terms } = source;
  if (!marker) return term;
  if (marker === 'without_suffix') return disambiguateNegatingSuffix(term, index, source);
  if (marker === 'may_contain' && isUnsuitability(term, source))
    return replaceMarker(term, ['not', 'suitable_for']);
  if (marker === 'may_contain_suffix' && isUnsuitability(term, source))
    return replaceMarker(term, ['suitable_for_suffix', 'not']);
  if (marker in SUFFIX_MARKERS && isSentenceFinal(index, source))
    return { ...term, marker: SUFFIX_MARKERS[marker] };

  if (marker.startsWith('suggestion')) return disambiguateSuggestion(term, index, source);

  // "E.g." and "main ingredients" also tell the analyser that a list is incomplete, but do not mean "etc.".
  const introducesList =
    marker === 'et_cetera' && (isFoodTerm(terms[index + 1]) || terms[index + 1]?.type === 'colon');
  return introducesList || isQualifier(term, source) ? createUnknownTerm(term) : term;
}

/** A marker groups the wordings that have one effect on a verdict. This separates those that translate differently. */
export function disambiguateMarkers(terms: Term[], text: string, language: LanguageCode): Term[] {
  if (terms.every(({ marker }) => !marker)) return terms;
  const source = { text, terms, language };
  return terms.flatMap((term, index) => disambiguateMarker(term, index, source));
}
