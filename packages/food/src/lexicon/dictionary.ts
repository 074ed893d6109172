import type { Grammar, MarkerId } from '../data/data-schemas';
import { createLazyGetter } from '../memoise';
import { createTextFolder, removeAccents } from './fold-text';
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
  meanings: Meaning[];
}

/** Digits, punctuation and the modifier apostrophe. A name without them is already its own key. */
const TOKEN_BOUNDARY_PATTERN = /[!-@[-`{-¿×ʼ־׳״،؛؟।\u2010-\u206f\u3001-\u3004\u3008-\u3020・]/;

const ACCENTED_LETTER_PATTERN = /[\u00e0-\u024f\u1e00-\u1eff]/;

export function combineMeanings(first: Meaning | undefined, second: Meaning): Meaning {
  if (!first) return second;
  const addedFoods = second.foods.filter(
    (sense) => !first.foods.some(({ foodId }) => foodId === sense.foodId),
  );
  return { foods: [...first.foods, ...addedFoods], marker: first.marker ?? second.marker };
}

/** Names by key. A key is the name's folded tokens, joined by single spaces. */
export class Dictionary {
  readonly meanings = new Map<string, Meaning>();
  /** The proper prefixes of multi-token keys. */
  readonly phrasePrefixes = new Set<string>();
  readonly foldText: (text: string) => string;
  /** The tokens of multi-token keys. */
  private readonly phraseWords = new Set<string>();
  /** The key that `&` and `+` stand for. */
  private readonly conjunctionKey: string;

  constructor(readonly grammar: Grammar) {
    this.foldText = createTextFolder(grammar.foldings);
    this.conjunctionKey = this.foldText(grammar.markers.and?.[0] ?? '&');
  }

  /** The accented words by their unaccented spelling, for menus typed without accents. */
  readonly getAccentedWords = createLazyGetter(() => {
    const words = Array.from(this.meanings.keys())
      .concat(Array.from(this.phraseWords))
      .filter((key) => !key.includes(' ') && ACCENTED_LETTER_PATTERN.test(key));
    const accentedWords = new Map<string, string[]>();
    removeAccents(words.join('\n'))
      .split('\n')
      .forEach((unaccentedWord, index) => {
        accentedWords.set(
          unaccentedWord,
          (accentedWords.get(unaccentedWord) ?? []).concat(words[index] ?? []),
        );
      });
    return accentedWords;
  });

  hasWord(word: string): boolean {
    return this.meanings.has(word) || this.phraseWords.has(word);
  }

  createTokenKey(tokenText: string): string {
    return tokenText === '&' || tokenText === '+' ? this.conjunctionKey : this.foldText(tokenText);
  }

  /** Adds the names. One that is already present gains the new meaning if `isShareable` accepts its current one. */
  addNames({ names, meanings }: NameList, isShareable: (meaning: Meaning) => boolean = () => true): void {
    const hasClosedSpellings = this.grammar.wordSeparation !== 'spaces';
    // Folding all names in one call is several times faster on Hermes than one call per name.
    const foldedNames = this.foldText(names.join('\n')).split('\n');
    meanings.forEach((meaning, index) => {
      const key = this.createKey(foldedNames[index] ?? '');
      this.insertKey(key, meaning, isShareable);
      if (hasClosedSpellings && key.includes(' '))
        this.insertKey(key.split(' ').join(''), meaning, isShareable);
    });
  }

  private createKey(foldedName: string): string {
    if (!TOKEN_BOUNDARY_PATTERN.test(foldedName)) return foldedName;
    return tokeniseText(foldedName)
      .map(({ text }) => (text === '&' || text === '+' ? this.conjunctionKey : text))
      .join(' ');
  }

  private insertKey(key: string, meaning: Meaning, isShareable: (meaning: Meaning) => boolean): void {
    const existingMeaning = this.meanings.get(key);
    if (existingMeaning) {
      if (isShareable(existingMeaning)) this.meanings.set(key, combineMeanings(existingMeaning, meaning));
      return;
    }
    this.meanings.set(key, meaning);
    let wordStart = 0;
    for (let wordEnd = key.indexOf(' '); wordEnd !== -1; wordEnd = key.indexOf(' ', wordStart)) {
      this.phraseWords.add(key.slice(wordStart, wordEnd));
      this.phrasePrefixes.add(key.slice(0, wordEnd));
      wordStart = wordEnd + 1;
    }
    if (wordStart > 0) this.phraseWords.add(key.slice(wordStart));
  }
}
