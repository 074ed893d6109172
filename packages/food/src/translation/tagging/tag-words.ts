import type { LanguageCode } from '../../languages';
import type { FoodSense } from '../../lexicon/dictionary';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { matchSubterms, type Term } from '../../lexicon/match-terms';
import { removeInitialCapital } from '../capitalise-text';
import { hasTrait } from '../food-traits';
import type { LanguagePair } from '../language-pair';
import { type NameRendering, type Rendering, selectRendering } from '../names/select-rendering';
import { shiftTerms } from '../terms/create-terms';
import { createWord, type Word } from '../word';
import { getRole, hasNounSense, isFood } from '../word-predicates';
import { markNegations } from './mark-negations';
import { mergeNames } from './merge-names';

interface TaggedTerm {
  term: Term;
  word: Word;
}

/** An E-number or a vitamin's code. */
const ADDITIVE_CODE_PATTERN = /^(?:[eеε][\s-]*\d{3}|[bdk]\d\d?$)/i;

/** A word that is both noun and adjective ("arrosto") is an adjective where a noun is next to it. */
function selectSense(terms: readonly Term[], index: number, language: LanguageCode): FoodSense | undefined {
  const { foods, marker } = terms[index] as Term;
  // A suggestion marker that is also a menu word ("optional") has an exact translation as that word.
  if (marker && !marker.startsWith('suggestion')) return undefined;
  if (foods.length < 2) return foods[0];
  const measureSense =
    terms[index - 1]?.type === 'number' && foods.find((sense) => !isFood(sense) && getRole(sense) === 'noun');
  if (measureSense) return measureSense;
  const nounIndex = getGrammar(language).adjectivePosition === 'before' ? index + 1 : index - 1;
  const preferredRole = hasNounSense(terms[nounIndex]) ? 'adjective' : 'noun';
  return foods.find((sense) => getRole(sense) === preferredRole) ?? foods[0];
}

function determinePlural(
  { foodId, isPlural, isSynonym }: FoodSense,
  language: LanguageCode,
): boolean | undefined {
  if (isPlural) return true;
  if (isSynonym) return undefined;
  const { name, plural = name } = findNameEntry(foodId, language) ?? {};
  const hasSingularForm = name !== plural;
  return getGrammar(language).marksPlural && hasSingularForm ? false : undefined;
}

function createFoodWord(
  term: Term,
  text: string,
  sense: FoodSense,
  rendering: NameRendering,
  language: LanguageCode,
): Word {
  const word = createWord(getRole(sense), text, term.start, term.end);
  word.foodId = sense.foodId;
  word.entry = rendering.entry;
  word.nameOrigin = rendering.nameOrigin;
  word.varietyName = rendering.varietyName;
  word.isPlural = determinePlural(sense, language);
  word.isModifier = sense.isModifier ?? false;
  word.isVariety = sense.isVariety ?? rendering.varietyName !== undefined;
  word.isSynonym = sense.isSynonym ?? false;
  return word;
}

function createOtherWord({ type, marker, start, end }: Term, text: string): Word {
  if (type === 'number' || type === 'percentage' || ADDITIVE_CODE_PATTERN.test(text))
    return createWord('number', text, start, end);
  if ((type !== 'known' && type !== 'unknown') || /^[.…+]/.test(text))
    return createWord('punctuation', text, start, end);
  const word = createWord(marker ? 'marker' : 'unknown', text, start, end);
  word.marker = marker;
  return word;
}

/** The preposition of an untranslated phrase ("de Burgos") can be translated even so. */
function splitPreposition(term: Term, text: string, language: LanguageCode): Rendering | undefined {
  if (term.marker || !text.includes(' ')) return undefined;
  const [preposition, nextTerm] = matchSubterms(text, language);
  if (preposition?.marker !== 'of' || !nextTerm) return undefined;
  return { parts: [preposition, { ...term, start: nextTerm.start, end: text.length }] };
}

/** Tags each term, or its parts where its name is translated by them. */
function tagTerms(terms: readonly Term[], text: string, languages: LanguagePair): TaggedTerm[] {
  const taggedTerms: TaggedTerm[] = [];
  terms.forEach((term, index) => {
    const termText = text.slice(term.start, term.end);
    const sense = ADDITIVE_CODE_PATTERN.test(termText)
      ? undefined
      : selectSense(terms, index, languages.from);
    const name = term.start === 0 ? removeInitialCapital(termText) : termText;
    const rendering = sense
      ? selectRendering(name, sense, languages)
      : splitPreposition(term, termText, languages.from);
    if (rendering && 'parts' in rendering) {
      const taggedParts = tagTerms(shiftTerms(rendering.parts, term.start), text, languages);
      for (const { word } of taggedParts) word.isProperName = word.role === 'unknown';
      taggedTerms.push(...taggedParts);
    } else if (sense && rendering) {
      taggedTerms.push({ term, word: createFoodWord(term, termText, sense, rendering, languages.from) });
    } else {
      taggedTerms.push({ term, word: createOtherWord(term, termText) });
    }
  });
  return taggedTerms;
}

function markHeading(words: readonly Word[], language: LanguageCode): void {
  const noun = words.find(({ role }) => role !== 'adjective');
  if (!noun || !hasTrait(noun, 'heading')) return;
  const hasOnlyAdjectives = words.every((word) => word === noun || word.role === 'adjective');
  if (words.length === 1 || (hasOnlyAdjectives && !getGrammar(language).marksPlural)) noun.isPlural ??= true;
}

/** Decides the part of speech and the target name of each term. */
export function tagWords(terms: readonly Term[], text: string, languages: LanguagePair): Word[] {
  const taggedTerms = tagTerms(terms, text, languages);
  const words = taggedTerms.map(({ word }) => word);
  for (const word of words) {
    word.followsSpace = word.start > 0 && text.charAt(word.start - 1).trim() === '';
    word.precedesHyphen = text.charAt(word.end) === '-';
  }
  const wordTerms = taggedTerms.map(({ term }) => term);
  markNegations(words, wordTerms, text);
  markHeading(words, languages.from);
  return mergeNames(words, text, languages);
}
