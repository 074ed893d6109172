import { getFoodEntry } from '../graph/food-graph';
import { findNameEntry } from '../lexicon/food-names';
import { memoiseByKey } from '../memoise';
import type { LanguageCode } from '../languages';
import { createModifier, createNounPhrase } from './build-noun-phrase';
import { paraphraseText } from './paraphrase-text';
import { parseClauses } from './parse-clauses';
import type { Clause, Complement, Conjunct, NounModifier, NounPhrase, Word } from './syntax-tree';
import { tagWords } from './tag-words';

const CONNECTIVES: readonly Complement['connective'][] = [undefined, 'with', 'in'];

/** Parses a descriptive English name ("creamed leeks"), if `language` has a name for each of its words. */
function parseEnglishName(foodId: string, language: LanguageCode): NounPhrase | undefined {
  const { englishName, wordClass } = getFoodEntry(foodId);
  if (!englishName || language === 'en' || findNameEntry(foodId, language)) return undefined;
  const { words, unnamedDishes } = tagWords(paraphraseText(englishName, 'en'), {
    from: 'en',
    to: language,
  });
  // A single word is a synonym of something more general: "oolong" would become "tea".
  if (words.length < 2) return undefined;
  if (unnamedDishes.length > 0 || words.some(({ role }) => role === 'unknown')) return undefined;
  const [clause, ...otherClauses] = parseClauses(words, 'en');
  if (!clause?.complements.every(({ connective }) => CONNECTIVES.includes(connective))) return undefined;

  const heads = clause.complements.flatMap(({ connective, conjuncts }) => (connective ? [] : conjuncts));
  if (otherClauses.length > 0 || heads.length > 1) return undefined;
  const { nouns = [], adjectives = [], modifiers = [], quantity } = heads[0]?.nounPhrase ?? {};
  const accompaniments = clause.complements
    .filter(({ connective }) => connective)
    .map(({ conjuncts }): NounModifier => ({ relation: 'with', conjuncts }));
  // The noun in the name of a way of cooking ("sake-steamed") is its means, and cannot replace the head noun.
  if (wordClass === 'adjective' && nouns.length > 0) {
    if (words[words.length - 1]?.role !== 'adjective') return undefined;
    return {
      nouns: [],
      adjectives,
      modifiers: [createModifier('with', { ...createNounPhrase(nouns), modifiers })],
    };
  }
  return { quantity, nouns, adjectives, modifiers: [...modifiers, ...accompaniments] };
}

const getParser = memoiseByKey((language: LanguageCode) =>
  memoiseByKey((foodId: string) => parseEnglishName(foodId, language) ?? null),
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

/** Gives every word of the phrase the range of `sourceWord`, with which it is aligned. */
function alignPhrase(phrase: NounPhrase, sourceWord: Word): NounPhrase {
  const alignWord = (word: Word): Word => ({ ...word, start: sourceWord.start, end: sourceWord.end });
  return {
    quantity: phrase.quantity && alignWord(phrase.quantity),
    nouns: phrase.nouns.map(alignWord),
    adjectives: phrase.adjectives.map(alignWord),
    modifiers: mapModifiers(phrase, (modifier) => alignPhrase(modifier, sourceWord)),
  };
}

function expandPhrase(phrase: NounPhrase, language: LanguageCode): NounPhrase {
  const expandedPhrase = {
    ...phrase,
    modifiers: mapModifiers(phrase, (modifier) => expandPhrase(modifier, language)),
  };
  for (const word of [...phrase.nouns.slice(0, 1), ...phrase.adjectives]) {
    const description = word.foodId && getParser(language)(word.foodId);
    if (!description) continue;
    const { quantity, nouns, adjectives, modifiers } = alignPhrase(description, word);
    const isOtherWord = (other: Word): boolean => other !== word;
    expandedPhrase.quantity ??= quantity;
    expandedPhrase.nouns = [...nouns, ...expandedPhrase.nouns.filter(isOtherWord)];
    expandedPhrase.adjectives = [...adjectives, ...expandedPhrase.adjectives.filter(isOtherWord)];
    expandedPhrase.modifiers = [
      ...modifiers.filter(({ relation }) => relation !== 'with'),
      ...expandedPhrase.modifiers,
      ...modifiers.filter(({ relation }) => relation === 'with'),
    ];
  }
  return expandedPhrase;
}

/** Replaces each dish that has no name in `language` with the parse of its descriptive English name. */
export function expandEnglishNames(clauses: readonly Clause[], language: LanguageCode): Clause[] {
  return clauses.map(({ complements, terminator }) => ({
    terminator,
    complements: complements.map(({ connective, conjuncts }) => ({
      connective,
      conjuncts: mapConjuncts(conjuncts, (phrase) => expandPhrase(phrase, language)),
    })),
  }));
}
