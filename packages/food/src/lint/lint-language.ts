import { CARD_LOADERS, PARAPHRASE_LOADERS, STOP_WORD_LOADERS } from '../data/data-loaders';
import {
  cardSentencesSchema,
  type Grammar,
  grammarSchema,
  type MarkerId,
  nameEntriesSchema,
  paraphrasesSchema,
  stopWordsSchema,
} from '../data/data-schemas';
import { findFoodEntry } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getNameEntries } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { lintCuisine, listSchemaProblems } from './lint-graph';
import { lintNames } from './lint-names';
import { lintStatements } from './lint-statements';

// prettier-ignore
const REQUIRED_TEMPLATES = [
  'and', 'or', 'comma', 'not', 'of', 'with', 'in', 'on', 'for', 'without', 'contains', 'may_contain', 'suggestion', 'suitable_for',
];

/** A language needs at least one marker of each group. */
const REQUIRED_MARKER_GROUPS: MarkerId[][] = [
  ['and'],
  ['or'],
  ['not'],
  ['with', 'with_suffix'],
  ['without', 'without_suffix'],
  ['contains', 'contains_suffix'],
  ['may_contain', 'may_contain_suffix'],
  ['suggestion', 'suggestion_suffix'],
];

function listGrammarProblems({ templates, markers }: Grammar): string[] {
  return [
    ...REQUIRED_TEMPLATES.filter((key) => !templates[key]).map(
      (key) => `grammar.json lacks the template "${key}"`,
    ),
    ...Object.entries(templates)
      .filter(([, template]) => !template.includes('{head') || !template.includes('{object'))
      .map(([key]) => `template "${key}" must have a {head} and an {object} slot`),
    ...REQUIRED_MARKER_GROUPS.filter((group) => !group.some((marker) => markers[marker]?.length)).map(
      (group) => `grammar.json lacks the marker ${group.join(' or ')}`,
    ),
  ];
}

function listPlaceholders(value: unknown): string {
  if (typeof value === 'string') return [...new Set(value.match(/\{\w+\}/g))].sort().join();
  const entries = Object.entries(value as object).map(([key, child]) => [key, listPlaceholders(child)]);
  return entries
    .filter(([, placeholders]) => placeholders !== '')
    .sort()
    .join();
}

function listCardProblems(language: LanguageCode): string[] {
  const card = CARD_LOADERS[language]();
  const englishCard = CARD_LOADERS.en();
  const sourceIds = Object.entries(card.hiddenSources).flat(2);
  return [
    ...(language !== 'en' && card.title === englishCard.title ? ['card.json is untranslated'] : []),
    ...(listPlaceholders(card) === listPlaceholders(englishCard)
      ? []
      : ['card.json placeholders differ from the English ones']),
    ...sourceIds
      .filter((id) => !findFoodEntry(id) || !(id in getNameEntries(language)))
      .map((id) => `card.json refers to the unknown or unnamed id "${id}"`),
  ];
}

/** Checks one language's directory and its cuisine. Later checks run only when the files are well-formed. */
export function lintLanguage(language: LanguageCode): string[] {
  const structuralProblems = [
    ...lintCuisine(language),
    ...listSchemaProblems('names.json', nameEntriesSchema, getNameEntries(language)),
    ...listSchemaProblems('grammar.json', grammarSchema, getGrammar(language)),
    ...listSchemaProblems('stop-words.json', stopWordsSchema, STOP_WORD_LOADERS[language]()),
    ...listSchemaProblems('paraphrases.json', paraphrasesSchema, PARAPHRASE_LOADERS[language]()),
    ...listSchemaProblems('card.json', cardSentencesSchema, CARD_LOADERS[language]()),
  ];
  if (structuralProblems.length > 0) return structuralProblems;
  return [
    ...listGrammarProblems(getGrammar(language)),
    ...listCardProblems(language),
    ...lintNames(language),
    ...lintStatements(language),
  ];
}
