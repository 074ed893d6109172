import type { MarkerId } from '../data/data-schemas';
import type { Conjunction, Word } from './word';

export interface NounPhrase {
  quantity?: Word;
  /** The nouns in apposition, in source order. Empty where adjectives stand alone. */
  nouns: Word[];
  adjectives: Word[];
  modifiers: NounModifier[];
}

export interface NounModifier {
  /** `of` and `flavoured` can be generated as compounds; any other connective has its own template. */
  relation: Connective;
  conjuncts: Conjunct[];
}

/** An element of a list. `conjunction` joins it to the element before. */
export interface Conjunct {
  conjunction: Conjunction;
  nounPhrase: NounPhrase;
}

/** `made_with` has a template but no marker, because only a generated description uses it. */
export type Connective = MarkerId | 'made_with';

/** A list and the connective that introduces it. */
export interface Complement {
  connective?: Connective;
  conjuncts: Conjunct[];
}

/** The complements between two punctuation marks, and the mark that follows them. */
export interface Clause {
  complements: Complement[];
  terminator?: Word;
}

export function createNounPhrase(nouns: Word[], adjectives: Word[] = []): NounPhrase {
  return { quantity: undefined, nouns, adjectives, modifiers: [] };
}

export function createModifier(relation: MarkerId, nounPhrase: NounPhrase): NounModifier {
  return { relation, conjuncts: [{ conjunction: 'space', nounPhrase }] };
}

/** Joins the phrases by commas and a final "and". */
export function createList(nounPhrases: readonly NounPhrase[]): Conjunct[] {
  return nounPhrases.map((nounPhrase, index) => ({
    conjunction: index === nounPhrases.length - 1 ? 'and' : 'comma',
    nounPhrase,
  }));
}

export function findHeadNoun(nounPhrase: NounPhrase | undefined): Word | undefined {
  return nounPhrase?.nouns.find(({ foodId }) => foodId) ?? nounPhrase?.nouns[0];
}

/** The head noun of the first element of a list. */
export function findFirstNoun(conjuncts: readonly Conjunct[] = []): Word | undefined {
  return findHeadNoun(conjuncts[0]?.nounPhrase);
}

/** The phrase of a list that has exactly one element. */
export function findOnlyPhrase(conjuncts: readonly Conjunct[] = []): NounPhrase | undefined {
  return conjuncts.length === 1 ? conjuncts[0]?.nounPhrase : undefined;
}

export function moveAdjectives(
  source: NounPhrase,
  target: NounPhrase,
  isMoved: (adjective: Word) => boolean,
): void {
  const movedAdjectives = source.adjectives.filter(isMoved);
  source.adjectives = source.adjectives.filter((adjective) => !movedAdjectives.includes(adjective));
  target.adjectives.push(...movedAdjectives);
}

export function isAttributive({ relation }: NounModifier): boolean {
  return relation === 'of' || relation === 'flavoured';
}

/** Whether the modifier is the rest of a name that is a list: "carrots and peas". */
export function isCoordination({ relation }: NounModifier): boolean {
  return relation === 'and' || relation === 'or';
}
