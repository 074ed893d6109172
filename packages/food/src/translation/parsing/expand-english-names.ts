import { getFoodEntry } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import { memoiseByKey } from '../../memoise';
import { findEnglishName } from '../names/english-names';
import { rewriteWords } from '../rewriting/rewrite-words';
import {
  type Clause,
  type Conjunct,
  createModifier,
  createNounPhrase,
  findFirstNoun,
  findHeadNoun,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import { tagWords } from '../tagging/tag-words';
import type { Word } from '../word';
import { parseClauses } from './parse-clauses';

/** Parses the English name of a cuisine's food, with its words named in `language`. */
export function parseEnglishName(foodId: string, language: LanguageCode): Clause[] {
  const { terms = [], text = '' } = findEnglishName(foodId) ?? {};
  const words = tagWords(terms, text, { from: 'en', to: language });
  for (const word of words) word.isProperName = word.role === 'unknown';
  return parseClauses(rewriteWords(words, 'en'), 'en');
}

/** The English name as one noun phrase. That of a way of cooking has no noun, so that it can join another's. */
function buildDefinition(foodId: string, language: LanguageCode): NounPhrase {
  const complements = parseEnglishName(foodId, language).flatMap((clause) => clause.complements);
  const headComplement = complements[0]?.connective ? undefined : complements.shift();
  const [firstConjunct, ...otherConjuncts] = headComplement?.conjuncts ?? [];
  const modifiers = complements.map(({ connective = 'with', conjuncts }): NounModifier => ({
    relation: connective,
    conjuncts,
  }));
  if (otherConjuncts.length > 0) {
    const isAlternative = otherConjuncts.some(({ conjunction }) => conjunction === 'or');
    modifiers.unshift({ relation: isAlternative ? 'or' : 'and', conjuncts: otherConjuncts });
  }

  const head = firstConjunct?.nounPhrase ?? createNounPhrase([]);
  if (getFoodEntry(foodId).wordClass !== 'adjective' || head.nouns.length === 0)
    return { ...head, modifiers: [...head.modifiers, ...modifiers] };
  // In "sake-steamed" the noun is the means, and only the adjectives before it are its own.
  const isMethod = ({ start }: Word): boolean => start > (head.nouns[0]?.start ?? 0);
  const means = { ...head, adjectives: head.adjectives.filter((adjective) => !isMethod(adjective)) };
  return {
    ...createNounPhrase([], head.adjectives.filter(isMethod)),
    modifiers: [createModifier('flavoured', means), ...modifiers],
  };
}

const getDefinitionBuilder = memoiseByKey((language: LanguageCode) =>
  memoiseByKey((foodId: string) => buildDefinition(foodId, language)),
);

function mapConjuncts(
  conjuncts: readonly Conjunct[],
  mapPhrase: (phrase: NounPhrase) => NounPhrase,
): Conjunct[] {
  return conjuncts.map(({ conjunction, nounPhrase }) => ({ conjunction, nounPhrase: mapPhrase(nounPhrase) }));
}

function mapModifiers(
  { modifiers }: NounPhrase,
  mapPhrase: (phrase: NounPhrase) => NounPhrase,
): NounModifier[] {
  return modifiers.map(({ relation, conjuncts }) => ({
    relation,
    conjuncts: mapConjuncts(conjuncts, mapPhrase),
  }));
}

/** Copies the phrase and gives every word the range of `sourceWord`, with which it is aligned. */
function alignPhrase(phrase: NounPhrase, sourceWord: Word): NounPhrase {
  const alignWord = (word: Word): Word => ({
    ...word,
    start: sourceWord.start,
    end: sourceWord.end,
    adverb: word.adverb && alignWord(word.adverb),
    coordinate: word.coordinate && { ...word.coordinate, word: alignWord(word.coordinate.word) },
  });
  return {
    quantity: phrase.quantity && alignWord(phrase.quantity),
    nouns: phrase.nouns.map(alignWord),
    adjectives: phrase.adjectives.map(alignWord),
    modifiers: mapModifiers(phrase, (modifier) => alignPhrase(modifier, sourceWord)),
  };
}

/** The definition of the word, whose main word takes over the word's number, variety and adverb. */
function defineWord(word: Word, foodId: string, language: LanguageCode): NounPhrase {
  const definition = alignPhrase(getDefinitionBuilder(language)(foodId), word);
  const mainWord =
    findHeadNoun(definition) ?? definition.adjectives[0] ?? findFirstNoun(definition.modifiers[0]?.conjuncts);
  if (!mainWord) return definition;
  mainWord.varietyName ??= word.varietyName;
  mainWord.isPlural ||= word.isPlural ?? mainWord.isPlural;
  if (word.adverb)
    definition.adjectives.push({ ...word.adverb, entry: { ...word.adverb.entry, isInvariant: true } });
  return definition;
}

function expandPhrase(phrase: NounPhrase, language: LanguageCode): NounPhrase {
  const expandedPhrase: NounPhrase = { ...createNounPhrase([]), quantity: phrase.quantity };
  const expandWord = (word: Word, words: Word[]): void => {
    if (word.nameOrigin !== 'english' || !word.foodId) {
      words.push(word);
      return;
    }
    const { quantity, nouns, adjectives, modifiers } = defineWord(word, word.foodId, language);
    expandedPhrase.quantity ??= quantity;
    expandedPhrase.nouns.push(...nouns);
    expandedPhrase.adjectives.push(...adjectives);
    expandedPhrase.modifiers.push(...modifiers);
  };
  for (const noun of phrase.nouns) expandWord(noun, expandedPhrase.nouns);
  for (const adjective of phrase.adjectives) expandWord(adjective, expandedPhrase.adjectives);
  expandedPhrase.modifiers.push(...mapModifiers(phrase, (modifier) => expandPhrase(modifier, language)));
  return expandedPhrase;
}

/** Replaces each word that is translated by way of its English name with the parse of that name. */
export function expandEnglishNames(clauses: readonly Clause[], language: LanguageCode): Clause[] {
  return clauses.map(({ complements, terminator }) => ({
    terminator,
    complements: complements.map(({ connective, conjuncts }) => ({
      connective,
      conjuncts: mapConjuncts(conjuncts, (phrase) => expandPhrase(phrase, language)),
    })),
  }));
}
