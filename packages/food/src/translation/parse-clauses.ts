import type { Grammar } from '../data/data-schemas';
import type { LanguageCode } from '../languages';
import { foldText } from '../lexicon/fold-text';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { buildNounPhrase, createModifier, createNounPhrase, isPart } from './build-noun-phrase';
import { inflectAdjective } from './inflect-name';
import { isComma, isContentWord, reorderSuffixMarkers } from './reorder-suffix-markers';
import type { Clause, Complement, Conjunct, NounModifier, NounPhrase, Word } from './syntax-tree';

/** Longer runs and deeper chains are cut into separate phrases, which bounds the recursion depth. */
const MAX_RUN_LENGTH = 8;
const MAX_MODIFIER_DEPTH = 4;

/** A recursive-descent parser. Every word except articles appears in its output. */
class ClauseParser {
  private index = 0;
  private readonly grammar: Grammar;

  constructor(
    private readonly words: readonly Word[],
    private readonly language: LanguageCode,
  ) {
    this.grammar = getGrammar(language);
  }

  parseClauses(): Clause[] {
    const clauses: Clause[] = [];
    while (this.peekWord()) {
      const complements = this.parseComplements();
      clauses.push({ complements, terminator: this.words[this.index++] });
    }
    return clauses;
  }

  private peekWord(offset = 0): Word | undefined {
    return this.words[this.index + offset];
  }

  private startsNounPhrase(offset = 0): boolean {
    const word = this.peekWord(offset);
    return isContentWord(word) || word?.role === 'number' || word?.role === 'phrase';
  }

  private parseComplements(): Complement[] {
    const complements: Complement[] = [];
    for (let word = this.peekWord(); word && word.role !== 'punctuation'; word = this.peekWord()) {
      if (word.marker) this.index++;
      const isDishName = complements.length === 0 && !word.marker;
      complements.push({ connective: word.marker, conjuncts: this.parseList(isDishName) });
    }
    return complements;
  }

  /** The conjunction at the current index, if a noun phrase follows it. */
  private peekConjunction(): Conjunct['conjunction'] | undefined {
    const word = this.peekWord();
    if (this.startsNounPhrase()) return 'space';
    if (!this.startsNounPhrase(1)) return undefined;
    if (word?.marker === 'and' || word?.marker === 'or') return word.marker;
    return isComma(word) ? 'comma' : undefined;
  }

  private parseList(isDishName: boolean): Conjunct[] {
    const conjuncts: Conjunct[] = [];
    if (!this.startsNounPhrase()) return conjuncts;
    for (let conjunction = this.peekConjunction(); conjunction; conjunction = this.peekConjunction()) {
      if (conjunction !== 'space') this.index++;
      conjuncts.push({
        conjunction,
        nounPhrase: this.parseNounPhrase(isDishName && conjuncts.length === 0, 0),
      });
    }
    return conjuncts;
  }

  private parseRun(): NounPhrase {
    const firstWord = this.words[this.index++] as Word;
    const isQuantity = firstWord.role === 'number' || (firstWord.role === 'phrase' && this.index === 1);
    if (!isContentWord(firstWord) && !(isQuantity && isContentWord(this.peekWord()))) {
      return createNounPhrase([firstWord]);
    }
    const run = isQuantity ? [] : [firstWord];
    while (isContentWord(this.peekWord()) && run.length < MAX_RUN_LENGTH)
      run.push(this.words[this.index++] as Word);
    return { ...buildNounPhrase(run, this.grammar), quantity: isQuantity ? firstWord : undefined };
  }

  private parseNounPhrase(isDishName: boolean, depth: number): NounPhrase {
    let nounPhrase = this.parseRun();
    for (
      let chainLength = depth;
      chainLength < MAX_MODIFIER_DEPTH && this.startsNounPhrase(1);
      chainLength++
    ) {
      const marker = this.peekWord()?.marker;
      if (marker === 'of_suffix') {
        this.index++;
        nounPhrase = attachModifier(this.parseRun(), createModifier('of', nounPhrase));
      } else if (marker === 'of' || (marker === 'flavoured' && depth === 0)) {
        this.index++;
        const modifier = createModifier(marker, this.parseNounPhrase(false, depth + 1));
        if (isDishName && (marker === 'flavoured' || !isPart(nounPhrase.nouns[0])))
          this.extendModifierList(modifier);
        this.raiseAdjectives(nounPhrase, modifier);
        nounPhrase = attachModifier(nounPhrase, modifier);
      } else {
        break;
      }
    }
    return nounPhrase;
  }

  /** In "revuelto de setas y gambas" both nouns modify the dish. The list must be of bare nouns and end in a conjunction. */
  private extendModifierList(modifier: NounModifier): void {
    const listStart = this.index;
    const conjuncts: Conjunct[] = [];
    for (
      let conjunction = this.peekConjunction();
      conjunction && conjunction !== 'space';
      conjunction = this.peekConjunction()
    ) {
      this.index++;
      conjuncts.push({ conjunction, nounPhrase: this.parseRun() });
      if (this.peekWord()?.marker === 'of' || conjuncts.length > MAX_RUN_LENGTH) break;
      if (conjunction !== 'comma') {
        modifier.conjuncts.push(...conjuncts);
        return;
      }
    }
    this.index = listStart;
  }

  private agreesWith(adjective: Word, noun: Word | undefined): boolean {
    const adjectiveEntry = adjective.foodId && findNameEntry(adjective.foodId, this.language);
    const nounEntry = noun?.foodId && findNameEntry(noun.foodId, this.language);
    if (!adjectiveEntry || !nounEntry) return false;
    const features = { gender: nounEntry.gender, isPlural: nounEntry.isPlural ?? noun.isPlural ?? false };
    return foldText(inflectAdjective(adjectiveEntry, features, this.grammar)) === foldText(adjective.text);
  }

  /** In "quesos de oveja curados" the adjective follows the modifier but agrees with the head. */
  private raiseAdjectives(head: NounPhrase, { conjuncts }: NounModifier): void {
    const lastPhrase = conjuncts[conjuncts.length - 1]?.nounPhrase;
    if (!lastPhrase?.nouns.length || this.grammar.adjectivePosition !== 'after') return;
    const belongsToHead = (adjective: Word): boolean =>
      this.agreesWith(adjective, head.nouns[0]) &&
      (adjective.text.includes(' ') || !this.agreesWith(adjective, lastPhrase.nouns[0]));
    head.adjectives.push(...lastPhrase.adjectives.filter(belongsToHead));
    lastPhrase.adjectives = lastPhrase.adjectives.filter((adjective) => !belongsToHead(adjective));
  }
}

/** Where either side has no noun ("鮭の塩焼き", "alla romana"), its adjectives join the other side. */
function attachModifier(head: NounPhrase, modifier: NounModifier): NounPhrase {
  const [onlyConjunct, ...otherConjuncts] = modifier.conjuncts;
  const modifierPhrase = otherConjuncts.length === 0 ? onlyConjunct?.nounPhrase : undefined;
  if (
    !modifierPhrase ||
    (head.nouns.length > 0 && modifierPhrase.nouns.length > 0) ||
    (head.quantity && modifierPhrase.quantity)
  ) {
    return { ...head, modifiers: [...head.modifiers, modifier] };
  }
  return {
    quantity: head.quantity ?? modifierPhrase.quantity,
    nouns: [...head.nouns, ...modifierPhrase.nouns],
    adjectives: [...head.adjectives, ...modifierPhrase.adjectives],
    modifiers: [...head.modifiers, ...modifierPhrase.modifiers],
  };
}

export function parseClauses(words: readonly Word[], language: LanguageCode): Clause[] {
  const meaningfulWords = words.filter(({ marker }) => marker !== 'article');
  return new ClauseParser(reorderSuffixMarkers(meaningfulWords), language).parseClauses();
}
