import type { MarkerId, NameEntry } from '../data/data-schemas';

export type Conjunction = 'and' | 'or' | 'comma' | 'space';

/** One source word or phrase, with its part of speech and its name in the target language. */
export interface Word {
  role: 'noun' | 'adjective' | 'phrase' | 'unknown' | 'number' | 'marker' | 'punctuation';
  text: string;
  start: number;
  end: number;
  /** The target language's entry, or an invariant entry for a word that stays as written. */
  entry: NameEntry;
  /** `english`: translated by way of its English name. `source`: it keeps its own name. */
  nameOrigin: 'target' | 'english' | 'source';
  foodId: string | undefined;
  marker: MarkerId | undefined;
  isVariety: boolean;
  /** The name of a variety, which follows the more general name of `entry` in brackets. */
  varietyName: string | undefined;
  /** Undefined where the source does not mark number. */
  isPlural: boolean | undefined;
  /** A noun in a form that modifies another noun. */
  isModifier: boolean;
  /** The text is not a form of the source entry's `name`, so that entry's gender may not apply. */
  isSynonym: boolean;
  /** An unknown word that names a place or a variety. */
  isProperName: boolean;
  /** A "without" applies to this word. */
  isNegated: boolean;
  followsSpace: boolean;
  precedesHyphen: boolean;
  /** The adverb of an adjective. */
  adverb: Word | undefined;
  /** The next adjective of "mixed or green". */
  coordinate: { conjunction: Conjunction; word: Word } | undefined;
  /** `complement`: the adjective introduces the complement after it. `list`: it describes its whole list. */
  scope: 'noun' | 'complement' | 'list';
}

/** Creates a word that stays as written. All words have one object shape, which is several times faster to copy. */
export function createWord(role: Word['role'], text: string, start: number, end: number): Word {
  return {
    role,
    text,
    start,
    end,
    entry: { name: text, isInvariant: true },
    nameOrigin: 'source',
    foodId: undefined,
    marker: undefined,
    isVariety: false,
    varietyName: undefined,
    isPlural: undefined,
    isModifier: false,
    isSynonym: false,
    isProperName: false,
    isNegated: false,
    followsSpace: false,
    precedesHyphen: false,
    adverb: undefined,
    coordinate: undefined,
    scope: 'noun',
  };
}

/** Creates a marker that the source implies before `word`. */
export function createImpliedMarker(marker: MarkerId, { start }: Word): Word {
  return { ...createWord('marker', '', start, start), marker };
}

/** A word or a sense, or none at the edge of a text. */
export type FoodReference = { foodId?: string } | undefined;

/** Creates a punctuation mark that the source implies before `word`. Its range is empty. */
export function createImpliedPunctuation(text: string, { start }: Word): Word {
  return createWord('punctuation', text, start, start);
}
