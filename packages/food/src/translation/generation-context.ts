import type { Grammar, MarkerId } from '../data/data-schemas';
import { getFoodEntry } from '../graph/food-graph';
import { getGrammar } from '../lexicon/load-dictionary';
import { parseTemplate, type Template } from './fill-template';
import { type Features, findByKeys, listFormKeys } from './inflect-name';
import type { LanguagePair } from './language-pair';
import { type Conjunct, findHeadNoun, type Word } from './syntax-tree';

export interface GenerationContext {
  languages: LanguagePair;
  /** The target language's grammar. */
  grammar: Grammar;
  /** Joins nouns by "with" and brackets, so that no two can read as the name of a third food. */
  keepsNounsApart: boolean;
  /** The phrase is the object of a connective. */
  isObject: boolean;
}

/** The template that stands in where a language has none of its own for a connective. */
const FALLBACK_TEMPLATE_KEYS: Partial<Record<MarkerId, string>> = {
  served_with: 'with',
  stuffed_with: 'with',
  topped_with: 'with',
};

export function createGenerationContext(languages: LanguagePair): GenerationContext {
  return { languages, grammar: getGrammar(languages.to), keepsNounsApart: false, isObject: false };
}

export function getFeatures(noun: Word | undefined, grammaticalCase: string | undefined): Features {
  if (!noun) return { grammaticalCase, gender: undefined, isPlural: false };
  const { entry, foodId } = noun;
  const isPluralMeant = noun.isPlural ?? (foodId !== undefined && getFoodEntry(foodId).isUsuallyPlural);
  const hasPlural = entry.plural !== undefined || noun.nameOrigin === 'source';
  const takesPlural = isPluralMeant === true && hasPlural && grammaticalCase !== 'modifier';
  return { grammaticalCase, gender: entry.gender ?? 'm', isPlural: entry.isPlural ?? takesPlural };
}

/** Finds the template for the first of `keys` that has one, in the variant that agrees with the object. */
export function findTemplate(
  keys: readonly string[],
  object: readonly Conjunct[],
  { grammar }: GenerationContext,
): Template {
  const key = keys.find((candidate) => candidate in grammar.templates);
  if (!key) return parseTemplate('{head} {object}');
  const noun = findHeadNoun(object[0]?.nounPhrase);
  const variant = noun && findByKeys(grammar.templates, listFormKeys(key, getFeatures(noun, undefined)));
  return parseTemplate(variant ?? (grammar.templates[key] as string));
}

export function listConnectiveKeys(connective: MarkerId): string[] {
  const fallbackKey = FALLBACK_TEMPLATE_KEYS[connective];
  return fallbackKey ? [connective, fallbackKey] : [connective];
}
