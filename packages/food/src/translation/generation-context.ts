import type { Grammar, NameEntry } from '../data/data-schemas';
import { getFoodEntry } from '../graph/food-graph';
import { parseTemplate, type Template } from './fill-template';
import { type Features, findByKeys, listFormKeys } from './inflect-name';
import type { Conjunct, NounPhrase, Word } from './syntax-tree';
import type { LanguagePair } from './tag-words';
import { getTargetName } from './target-name';

export interface GenerationContext {
  languages: LanguagePair;
  /** The target language's grammar. */
  grammar: Grammar;
  /** Joins nouns by "with" and brackets, so that no two can read as the name of a third food. */
  keepsNounsApart: boolean;
}

/** A source word with its entry in the target language. */
export interface NamedWord {
  word: Word;
  entry: NameEntry;
}

export function nameWord(word: Word, { languages }: GenerationContext): NamedWord {
  return { word, entry: getTargetName(word, languages) };
}

export function findHeadNoun({ nouns }: NounPhrase): Word | undefined {
  return nouns.find(({ foodId }) => foodId) ?? nouns[0];
}

export function getFeatures(
  noun: Word | undefined,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Features {
  if (!noun) return { grammaticalCase, isPlural: false };
  const { entry } = nameWord(noun, context);
  const isPluralMeant =
    noun.isPlural ?? (noun.foodId !== undefined && getFoodEntry(noun.foodId).isUsuallyPlural);
  const takesPlural = isPluralMeant === true && entry.plural !== undefined && grammaticalCase !== 'modifier';
  return { grammaticalCase, gender: entry.gender ?? 'm', isPlural: entry.isPlural ?? takesPlural };
}

/** Finds the template for the first of `keys` that has one, in the variant that agrees with the object. */
export function findTemplate(
  keys: readonly string[],
  object: readonly Conjunct[],
  context: GenerationContext,
): Template {
  const firstPhrase = object[0]?.nounPhrase;
  const features = getFeatures(firstPhrase && findHeadNoun(firstPhrase), undefined, context);
  const templateKeys = keys.flatMap((key) => [...listFormKeys(key, features), key]);
  return parseTemplate(findByKeys(context.grammar.templates, templateKeys) ?? '{head} {object}');
}
