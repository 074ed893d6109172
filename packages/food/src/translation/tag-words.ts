import { findCodeLists, isSingleLetter } from '../analysis/allergen-codes';
import { assignScopes } from '../analysis/assign-scopes';
import { isKindOf } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import type { FoodSense } from '../lexicon/dictionary';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import type { Term } from '../lexicon/match-terms';
import { getScriptLimits } from '../lexicon/script-limits';
import type { ParaphrasedText } from './paraphrase-text';
import { isVariety } from './resolve-variety';
import {
  describesDish,
  isTranslatable,
  splitAtNumbers,
  splitName,
  splitOverlaps,
  splitVariety,
} from './split-terms';
import type { Word } from './syntax-tree';
import { getRole, hasNounSense } from './word-roles';

export interface LanguagePair {
  from: LanguageCode;
  to: LanguageCode;
}

export interface TaggedText {
  words: Word[];
  /** The dishes that the target language has no name for. */
  unnamedDishes: Word[];
}

/** A word that is both noun and adjective ("arrosto") is an adjective where a noun is next to it. */
function selectSense(term: Term, neighbour: Term | undefined): FoodSense | undefined {
  const preferredRole = hasNounSense(neighbour) ? 'adjective' : 'noun';
  return term.foods.find((sense) => getRole(sense) === preferredRole) ?? term.foods[0];
}

function determinePlural(
  { foodId, isPlural, isSynonym }: FoodSense,
  language: LanguageCode,
): boolean | undefined {
  if (isPlural) return true;
  if (isSynonym) return undefined;
  const hasSingularForm = findNameEntry(foodId, language)?.plural !== undefined;
  return getGrammar(language).marksPlural && hasSingularForm ? false : undefined;
}

/** Sets every field, because words with one object shape are several times faster to copy and read. */
function createWord(role: Word['role'], text: string, { start, end, marker }: Term, sense?: FoodSense): Word {
  return {
    role,
    text,
    start,
    end,
    marker: role === 'marker' ? marker : undefined,
    foodId: sense?.foodId,
    isModifier: sense?.isModifier,
    isVariety: false,
    isPlural: undefined,
    isNegated: false,
  };
}

function tagTerm(term: Term, neighbour: Term | undefined, text: string, { from, to }: LanguagePair): Word {
  const { type, marker } = term;
  const termText = text.slice(term.start, term.end);
  if (type === 'number' || type === 'percentage' || /^[eеε][\s-]*\d{3}/i.test(termText))
    return createWord('number', termText, term);
  if ((type !== 'known' && type !== 'unknown') || /^[.…]/.test(termText))
    return createWord('punctuation', termText, term);
  const sense = selectSense(term, neighbour);
  // A suggestion marker that is also a menu word ("optional") has an exact translation as that word.
  if (marker && !(sense && marker.startsWith('suggestion'))) return createWord('marker', termText, term);
  if (!sense) return createWord('unknown', termText, term);
  const word = createWord(getRole(sense), termText, term, sense);
  word.isPlural = determinePlural(sense, from);
  word.isVariety = isVariety(sense, to);
  return word;
}

/** A compound with an unknown part stays whole, because a partial translation would be a guess. */
function mergeUnknownCompounds(terms: Term[], text: string): Term[] {
  if (terms.every(({ type }) => type !== 'unknown')) return terms;
  const compounds: Term[][] = [];
  for (const term of terms) {
    const isJoined = /^\p{L}{2}$/u.test(text.slice(Math.max(0, term.start - 1), term.start + 1));
    const compound =
      isJoined && getScriptLimits(text.charAt(term.start)).isAlphabetic && compounds[compounds.length - 1];
    if (compound) compound.push(term);
    else compounds.push([term]);
  }
  return compounds.flatMap((parts) => {
    const unknownPart = parts.find(({ type }) => type === 'unknown');
    if (!unknownPart) return parts;
    return { ...unknownPart, start: parts[0]?.start ?? 0, end: parts[parts.length - 1]?.end ?? 0 };
  });
}

/** Beside its general food ("queso cabrales"), a variety needs no general name of its own. */
function keepVarietyNames(words: readonly Word[]): Word[] {
  return words.map((word, index) => {
    const { foodId } = word;
    if (!word.isVariety || !foodId) return word;
    const isGeneralFood = (other: Word | undefined): boolean =>
      other?.foodId !== undefined && !other.isVariety && isKindOf(foodId, other.foodId);
    return isGeneralFood(words[index - 1]) || isGeneralFood(words[index + 1])
      ? { ...word, role: 'unknown', foodId: undefined, isVariety: false }
      : word;
  });
}

/** Menu codes stay as written, as numbers do: the G of "(A, G)" is not a gram. */
function markCodes(text: string, terms: Term[], language: LanguageCode): Term[] {
  const codeLists = findCodeLists(text, terms, getGrammar(language));
  if (codeLists.length === 0) return terms;
  return terms.map((term) => {
    const isCode =
      isSingleLetter(term, text) &&
      codeLists.some(({ start, end }) => term.start >= start && term.end <= end);
    return isCode ? { ...term, type: 'number', foods: [], marker: undefined } : term;
  });
}

/** Alone, each of these is a heading, which is plural even where the source does not mark number. */
const CATEGORY_IDS = new Set<string | undefined>(['dessert', 'dish', 'drink', 'rice_dish', 'soft_drink']);

export function tagWords({ text, terms: sourceTerms }: ParaphrasedText, languages: LanguagePair): TaggedText {
  const unnamedDishes: Word[] = [];
  const disjointTerms = splitOverlaps(mergeUnknownCompounds(sourceTerms, text), text, languages.from);
  const matchedTerms = markCodes(text, disjointTerms, languages.from).flatMap((term) =>
    splitAtNumbers(term, text, languages.from),
  );
  const terms = matchedTerms.flatMap((term) => {
    if (term.foods.length === 0) return [term];
    if (isTranslatable(term, languages.to)) return splitVariety(term, text, languages);
    const dish = tagTerm(term, undefined, text, languages);
    const subterms = splitName(term, text, languages);
    if (subterms.length > 1 && describesDish(subterms, dish)) return subterms;
    unnamedDishes.push(dish);
    return [term];
  });
  const scopes = assignScopes(text, terms);
  const { adjectivePosition } = getGrammar(languages.from);
  const words = terms.map((term, index) => {
    const nounIndex = adjectivePosition === 'before' ? index + 1 : index - 1;
    const word = tagTerm(term, terms[nounIndex], text, languages);
    word.isNegated = scopes[index] === 'negated' || scopes[index] === 'possibly_negated';
    return word;
  });
  const [noun, ...otherWords] = words.filter(({ role }) => role !== 'adjective');
  const isHeading =
    words.length === 1 || (otherWords.length === 0 && !getGrammar(languages.from).marksPlural);
  if (noun && isHeading && CATEGORY_IDS.has(noun.foodId)) noun.isPlural ??= true;
  return { words: keepVarietyNames(words), unnamedDishes };
}
