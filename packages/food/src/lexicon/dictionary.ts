import type { Grammar, MarkerId } from '../data/data-schemas';
import { createLazyGetter } from '../memoise';
import { createPlainTextTest, createTextFolder, removeAccents } from './fold-text';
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

type MeaningTest = (meaning: Meaning) => boolean;

/** Digits, punctuation and the modifier apostrophe. A name without them is already its own key. */
const TOKEN_BOUNDARY_PATTERN = /[!-@[-`{-¿×ʼ־׳״،؛؟।\u2010-\u206f\u3001-\u3004\u3008-\u3020・]/;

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
  private readonly isPlainText: (text: string) => boolean;
  /** In Latin script, the keys that can have an accent. */
  private readonly nonPlainWords: string[] = [];
  private readonly nonPlainPhrases: string[] = [];
  /** The key that `&` and `+` stand for. */
  private readonly conjunctionKey: string;
  /** Whether a multi-token name also matches without its spaces. */
  private readonly hasClosedSpellings: boolean;

  constructor(readonly grammar: Grammar) {
    this.foldText = createTextFolder(grammar.foldings);
    this.isPlainText = createPlainTextTest(grammar.foldings);
    this.conjunctionKey = this.foldText(grammar.markers.and?.[0] ?? '&');
    this.hasClosedSpellings = grammar.wordSeparation !== 'spaces';
  }

  /** The accented words by their unaccented spelling, for menus typed without accents. */
  readonly getAccentedWords = createLazyGetter(() => {
    const phraseWords = new Set<string>();
    for (const word of this.nonPlainPhrases.join(' ').split(' ')) phraseWords.add(word);
    const words = this.nonPlainWords.concat(Array.from(phraseWords));
    // One call for all words is several times faster on Hermes than one call per word.
    const unaccentedWords = removeAccents(words.join('\n')).split('\n');

    const accentedWords = new Map<string, string[]>();
    words.forEach((word, index) => {
      const unaccentedWord = unaccentedWords[index] as string;
      if (unaccentedWord === word) return;
      const spellings = accentedWords.get(unaccentedWord);
      if (!spellings) accentedWords.set(unaccentedWord, [word]);
      else if (!spellings.includes(word)) spellings.push(word);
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

  /** A name that is already present gains `meaning`, unless `isShareable` rejects its current one. */
  addName(name: string, meaning: MeaningReference, isShareable?: MeaningTest): void {
    const plainKey = this.isPlainText(name) ? name : this.findLowerCaseKey(name);
    const key = plainKey ?? this.createKey(name);
    const mayHaveAccent = plainKey === undefined && this.grammar.script === 'Latin';
    this.insertKey(key, meaning, isShareable);

    const spaceIndex = key.lastIndexOf(' ');
    if (mayHaveAccent) (spaceIndex === -1 ? this.nonPlainWords : this.nonPlainPhrases).push(key);
    if (spaceIndex === -1) return;
    this.indexPhrase(key, spaceIndex);
    if (!this.hasClosedSpellings) return;

    const closedKey = key.split(' ').join('');
    this.insertKey(closedKey, meaning, isShareable);
    if (mayHaveAccent) this.nonPlainWords.push(closedKey);
  }

  private findLowerCaseKey(name: string): string | undefined {
    const lowerCaseName = name.toLowerCase();
    return lowerCaseName !== name && this.isPlainText(lowerCaseName) ? lowerCaseName : undefined;
  }

  private createKey(name: string): string {
    const foldedName = this.foldText(name);
    if (TOKEN_BOUNDARY_PATTERN.test(foldedName)) {
      return tokeniseText(foldedName)
        .map(({ text }) => this.createTokenKey(text))
        .join(' ');
    }
    // An equal copy would double the memory of the name.
    return foldedName === name ? name : foldedName;
  }

  private insertKey(key: string, meaning: MeaningReference, isShareable?: MeaningTest): void {
    const existingMeaning = this.meanings.get(key);
    if (!existingMeaning) this.meanings.set(key, meaning);
    else if (!isShareable || isShareable(existingMeaning))
      this.meanings.set(key, combineMeanings(existingMeaning, resolveMeaning(meaning)));
  }

  /** Records the words and prefixes of `phrase`, from its end to the first prefix that is already recorded. */
  private indexPhrase(phrase: string, lastSpaceIndex: number): void {
    this.phraseWords.add(phrase.slice(lastSpaceIndex + 1));
    const prefix = phrase.slice(0, lastSpaceIndex);
    if (this.phrasePrefixes.has(prefix)) return;
    this.phrasePrefixes.add(prefix);
    const previousSpaceIndex = prefix.lastIndexOf(' ');
    if (previousSpaceIndex === -1) this.phraseWords.add(prefix);
    else this.indexPhrase(prefix, previousSpaceIndex);
  }
}
