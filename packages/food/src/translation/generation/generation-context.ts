import type { Grammar } from '../../data/data-schemas';
import { getFoodEntry } from '../../graph/food-graph';
import { getGrammar } from '../../lexicon/load-dictionary';
import { findByKeys, type GrammaticalFeatures, listFormKeys } from '../grammar/form-keys';
import { parseTemplate, type Template } from '../grammar/parse-template';
import type { LanguagePair } from '../language-pair';
import { type Conjunct, type Connective, findHeadNoun } from '../syntax-tree';
import type { Word } from '../word';

export interface GenerationContext {
  languages: LanguagePair;
  /** The target language's grammar. */
  grammar: Grammar;
  /** Joins nouns by "with" and brackets, so that no two can read as the name of a third food. */
  separatesNouns: boolean;
  /** The phrase is the object of a connective. */
  isObject: boolean;
}

/** The template to use where a language has none of its own for a connective. */
const FALLBACK_TEMPLATE_KEYS: Partial<Record<Connective, string>> = {
  made_with: 'with',
  served_with: 'with',
  stuffed_with: 'with',
  topped_with: 'with',
};

export function createGenerationContext(languages: LanguagePair): GenerationContext {
  return { languages, grammar: getGrammar(languages.to), separatesNouns: false, isObject: false };
}

export function getFeatures(
  noun: Word | undefined,
  grammaticalCase: string | undefined,
): GrammaticalFeatures {
  if (!noun) return { grammaticalCase, gender: undefined, isPlural: false };
  const { entry, foodId } = noun;
  const hasPluralMeaning = noun.isPlural ?? (foodId !== undefined && getFoodEntry(foodId).isUsuallyPlural);
  const hasPlural = entry.plural !== undefined || noun.nameOrigin === 'source';
  const takesPlural = hasPluralMeaning === true && hasPlural && grammaticalCase !== 'modifier';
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

/** The target language's comma, with the space that follows it. */
export function getComma(context: GenerationContext): string {
  return findTemplate(['comma'], [], context).literalText;
}

export function listConnectiveKeys(connective: Connective): string[] {
  const fallbackKey = FALLBACK_TEMPLATE_KEYS[connective];
  return fallbackKey ? [connective, fallbackKey] : [connective];
}
