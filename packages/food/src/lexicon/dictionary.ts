import type { Grammar, MarkerId } from '../data/data-schemas';
import { createLazyGetter } from '../memoise';
import { createTextFolder, removeAccents } from './fold-text';
import { tokeniseText } from './tokenise-text';

export interface FoodSense {
  foodId: string;
  isPlural?: boolean;
  /** The form modifies another noun: a relational adjective or a derived form. */
  isModifier?: boolean;
  isSynonym?: boolean;
}

/** What a word or phrase means. A stop word has neither foods nor a marker. */
export interface Meaning {
  /** Every sense counts in analysis; translation prefers the earliest. */
  foods: FoodSense[];
  marker?: MarkerId;
}

const PLAIN_KEY_PATTERN = /^[\p{L}\p{M}]+(?: [\p{L}\p{M}]+)*$/u;
const ACCENTED_LETTER_PATTERN = /[\u00e0-\u024f\u1e00-\u1eff]/;

/** Names by key. A key is the name's folded tokens, joined by single spaces. */
export class Dictionary {
  readonly meanings = new Map<string, Meaning>();
  /** Every token of every key. */
  readonly words = new Set<string>();
  /** The proper prefixes of multi-token keys. */
  readonly phrasePrefixes = new Set<string>();
  readonly foldText: (text: string) => string;
  /** The key that `&` and `+` stand for. */
  private readonly conjunctionKey: string;

  constructor(readonly grammar: Grammar) {
    this.foldText = createTextFolder(grammar.foldings);
    this.conjunctionKey = this.foldText(grammar.markers.and?.[0] ?? '&');
  }

  /** The accented words by their unaccented spelling, for menus typed without accents. */
  readonly getAccentedWords = createLazyGetter(() => {
    const accentedWords = new Map<string, string[]>();
    for (const word of this.words) {
      if (!ACCENTED_LETTER_PATTERN.test(word)) continue;
      const unaccentedWord = removeAccents(word);
      accentedWords.set(unaccentedWord, [...(accentedWords.get(unaccentedWord) ?? []), word]);
    }
    return accentedWords;
  });

  createTokenKey(tokenText: string): string {
    return tokenText === '&' || tokenText === '+' ? this.conjunctionKey : this.foldText(tokenText);
  }

  createKey(name: string): string {
    if (/^[a-z ]+$/.test(name) && !this.grammar.foldings) return name;
    if (PLAIN_KEY_PATTERN.test(name) && !name.includes('ʼ')) return this.foldText(name);
    return tokeniseText(name)
      .map((token) => this.createTokenKey(token.text))
      .join(' ');
  }

  addFood(name: string, sense: FoodSense): void {
    for (const { foods } of this.insertName(name)) {
      if (!foods.some(({ foodId }) => foodId === sense.foodId)) foods.push(sense);
    }
  }

  addMarker(name: string, marker: MarkerId): void {
    for (const meaning of this.insertName(name)) meaning.marker ??= marker;
  }

  addStopWord(name: string): void {
    this.insertName(name);
  }

  /** Where spaces inside names are optional, the closed spelling is inserted too. */
  private insertName(name: string): Meaning[] {
    const key = this.createKey(name);
    const hasClosedSpelling = this.grammar.wordSeparation !== 'spaces' && key.includes(' ');
    return hasClosedSpelling
      ? [this.insertKey(key), this.insertKey(key.replace(/ /g, ''))]
      : [this.insertKey(key)];
  }

  private insertKey(key: string): Meaning {
    const existingMeaning = this.meanings.get(key);
    if (existingMeaning) return existingMeaning;

    const meaning: Meaning = { foods: [] };
    this.meanings.set(key, meaning);
    let wordStart = 0;
    for (let wordEnd = key.indexOf(' '); wordEnd !== -1; wordEnd = key.indexOf(' ', wordStart)) {
      this.words.add(key.slice(wordStart, wordEnd));
      this.phrasePrefixes.add(key.slice(0, wordEnd));
      wordStart = wordEnd + 1;
    }
    this.words.add(key.slice(wordStart));
    return meaning;
  }
}
