import type { MarkerId } from '../data/data-schemas';

/** One source word or phrase, with its part of speech decided. */
export interface Word {
  role: 'noun' | 'adjective' | 'phrase' | 'unknown' | 'number' | 'marker' | 'punctuation';
  /** The source text. It is the output too, where the target language has no name for `foodId`. */
  text: string;
  start: number;
  end: number;
  foodId?: string;
  marker?: MarkerId;
  /** Undefined where the source does not mark number. */
  isPlural?: boolean;
  /** A noun in a form that modifies another noun. */
  isModifier?: boolean;
  /** The name of a variety ("cabrales"), which the name of its kind ("blue cheese") would lose. */
  isVariety?: boolean;
  /** A "without" reaches this word, by the analyser's own rules. */
  isNegated?: boolean;
}

export interface NounPhrase {
  quantity?: Word;
  /** The nouns in apposition, in source order. Empty where adjectives stand alone. */
  nouns: Word[];
  adjectives: Word[];
  modifiers: NounModifier[];
}

export interface NounModifier {
  relation: 'of' | 'flavoured' | 'with';
  conjuncts: Conjunct[];
}

/** An element of a list. `conjunction` joins it to the element before. */
export interface Conjunct {
  conjunction: 'and' | 'or' | 'comma' | 'space';
  nounPhrase: NounPhrase;
}

/** A list and the connective that introduces it. */
export interface Complement {
  connective?: MarkerId;
  conjuncts: Conjunct[];
}

/** The complements between two punctuation marks, and the mark that follows them. */
export interface Clause {
  complements: Complement[];
  terminator?: Word;
}
