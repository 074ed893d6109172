import type { Grammar, MarkerId } from '../data/data-schemas';
import { removeDuplicates } from '../graph/id-lists';
import { createLazyGetter } from '../memoise';
import { createTextFolder, removeAccents } from './fold-text';
import { KeyFilter } from './key-filter';
import { MeaningMap, type MeaningReference, resolveMeaning } from './meaning-map';
import { tokeniseText } from './tokenise-text';

export interface FoodSense {
  foodId: string;
  isPlural?: boolean;
  /** The form modifies another noun: a relational adjective or a derived form. */
  isModifier?: boolean;
  /** The text is a synonym or a variety, not a form of the entry's `name`. */
  isSynonym?: boolean;
  isVariety?: boolean;
}

/** What a word or phrase means. A stop word has neither foods nor a marker. */
export interface Meaning {
  /** Every sense counts in analysis; translation prefers the earliest. */
  readonly foods: readonly FoodSense[];
  readonly marker?: MarkerId;
}

/** `meanings[index]` is the meaning of `names[index]`. */
export interface NameList {
  names: string[];
  meanings: MeaningReference[];
}

/** Digits, punctuation and the modifier apostrophe. A name without them is already its own key. */
const TOKEN_BOUNDARY_PATTERN = /[!-@[-`{-¿×ʼ־׳״،؛؟।\u2010-\u206f\u3001-\u3004\u3008-\u3020・]/;

const ACCENTED_LETTER_PATTERN = /[\u00e0-\u024f\u1e00-\u1eff]/;

/** On Hermes this lookahead is twice as fast as a search for `[^a-z ]`. */
const NON_PLAIN_TEXT_PATTERN = /^(?![a-z ]*$)/;

/** Whether `text` has only spaces and the letters a to z. */
function isPlainText(text: string): boolean {
  return !NON_PLAIN_TEXT_PATTERN.test(text);
}

function removeSpaces(key: string): string {
  return key.split(' ').join('');
}

export function combineMeanings(first: Meaning | undefined, second: Meaning): Meaning {
  if (!first) return second;
  const addedFoods = second.foods.filter(
    (sense) => !first.foods.some(({ foodId }) => foodId === sense.foodId),
  );
  const marker = first.marker ?? second.marker;
  if (addedFoods.length === 0 && marker === first.marker) return first;
  return { foods: first.foods.concat(addedFoods), marker };
}

/** Names by key. A key is the name's folded tokens, joined by single spaces. */
export class Dictionary {
  readonly meanings = new MeaningMap();
  /** The proper prefixes of multi-token keys. */
  readonly phrasePrefixes = new Set<string>();
  /** The tokens of multi-token keys. */
  readonly phraseWords = new Set<string>();
  readonly foldText: (text: string) => string;
  /** The keys that have an accented Latin letter. */
  private readonly accentedKeys: string[] = [];
  /** The key that `&` and `+` stand for. */
  private readonly conjunctionKey: string;
  /** Whether a multi-token name also matches without its spaces. */
  private readonly hasClosedSpellings: boolean;

  constructor(readonly grammar: Grammar) {
    this.foldText = createTextFolder(grammar.foldings);
    this.conjunctionKey = this.foldText(grammar.markers.and?.[0] ?? '&');
    this.hasClosedSpellings = grammar.wordSeparation !== 'spaces';
  }

  /** The accented words by their unaccented spelling, for menus typed without accents. */
  readonly getAccentedWords = createLazyGetter(() => {
    const singleWords = this.accentedKeys.filter((key) => !key.includes(' '));
    const phrases = this.accentedKeys.filter((key) => key.includes(' '));
    const phraseWords = phrases.join(' ').split(' ');
    const words = removeDuplicates(
      singleWords.concat(phraseWords.filter((word) => ACCENTED_LETTER_PATTERN.test(word))),
    );
    // One call for all words is several times faster on Hermes than one call per word.
    const unaccentedWords = removeAccents(words.join('\n')).split('\n');
    const accentedWords = new Map<string, string[]>();
    words.forEach((word, index) => {
      const unaccentedWord = unaccentedWords[index] as string;
      accentedWords.set(unaccentedWord, accentedWords.get(unaccentedWord)?.concat(word) ?? [word]);
    });
    return accentedWords;
  });

  readonly getKeyFilter = createLazyGetter(() => {
    const keyFilter = new KeyFilter();
    for (const key of this.meanings.keys()) keyFilter.addKey(key);
    return keyFilter;
  });

  hasWord(word: string): boolean {
    return this.meanings.has(word) || this.phraseWords.has(word);
  }

  createTokenKey(tokenText: string): string {
    return tokenText === '&' || tokenText === '+' ? this.conjunctionKey : this.foldText(tokenText);
  }

  /** Adds the names. One that is already present gains the new meaning if `isShareable` accepts its current one. */
  addNames({ names, meanings }: NameList, isShareable: (meaning: Meaning) => boolean = () => true): void {
    this.createKeys(names).forEach((key, index) => {
      const meaning = meanings[index] as MeaningReference;
      this.insertKey(key, meaning, isShareable);
      if (!key.includes(' ')) return;
      this.indexPhrase(key);
      if (this.hasClosedSpellings) this.insertKey(removeSpaces(key), meaning, isShareable);
    });
  }

  private createKeys(names: readonly string[]): string[] {
    // Plain text is its own key, unless the language has a spelling variant in plain text.
    const foldsPlainText = Object.keys(this.grammar.foldings ?? {}).some(isPlainText);
    const unfoldedIndices: number[] = [];
    names.forEach((name, index) => {
      if (foldsPlainText || !isPlainText(name)) unfoldedIndices.push(index);
    });
    // Folding all names in one call is several times faster on Hermes than one call per name.
    const foldedNames = this.foldText(unfoldedIndices.map((index) => names[index]).join('\n')).split('\n');

    const keys = names.slice();
    unfoldedIndices.forEach((nameIndex, index) => {
      const key = this.createKey(foldedNames[index] as string);
      // An equal copy would double the memory of the name.
      if (key !== names[nameIndex]) keys[nameIndex] = key;
      if (this.grammar.script === 'Latin' && ACCENTED_LETTER_PATTERN.test(key)) this.recordAccentedKey(key);
    });
    return keys;
  }

  private createKey(foldedName: string): string {
    if (!TOKEN_BOUNDARY_PATTERN.test(foldedName)) return foldedName;
    return tokeniseText(foldedName)
      .map(({ text }) => (text === '&' || text === '+' ? this.conjunctionKey : text))
      .join(' ');
  }

  private recordAccentedKey(key: string): void {
    this.accentedKeys.push(key);
    if (this.hasClosedSpellings && key.includes(' ')) this.accentedKeys.push(removeSpaces(key));
  }

  private insertKey(
    key: string,
    meaning: MeaningReference,
    isShareable: (meaning: Meaning) => boolean,
  ): void {
    const existingMeaning = this.meanings.get(key);
    if (!existingMeaning) this.meanings.set(key, meaning);
    else if (isShareable(existingMeaning))
      this.meanings.set(key, combineMeanings(existingMeaning, resolveMeaning(meaning)));
  }

  /** Records the words and prefixes of `phrase`, from its end to the first prefix that is already recorded. */
  private indexPhrase(phrase: string): void {
    const spaceIndex = phrase.lastIndexOf(' ');
    this.phraseWords.add(phrase.slice(spaceIndex + 1));
    if (spaceIndex === -1) return;
    const prefix = phrase.slice(0, spaceIndex);
    if (this.phrasePrefixes.has(prefix)) return;
    this.phrasePrefixes.add(prefix);
    this.indexPhrase(prefix);
  }
}
