import { isConjunction } from '../analysis/clause-terms';
import type { Grammar } from '../data/data-schemas';
import { getFoodEntry } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import {
  attachModifier,
  isPlainIngredient,
  mergeLeadingModifiers,
  raiseAdjectives,
} from './attach-modifiers';
import { buildNounPhrase, createModifier, createNounPhrase, isPart } from './build-noun-phrase';
import { normaliseMarkers } from './normalise-markers';
import { applyQuantity, isNumber, isUnit } from './quantities';
import { isComma, isContentWord } from './reorder-suffix-markers';
import { rewriteModifiers } from './rewrite-modifiers';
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

  /** In "ravioli ripieni di zucca, saltati con burro" the adjective is not a further filling. */
  private startsParticipleClause(offset: number): boolean {
    return (
      this.peekWord(offset)?.role === 'adjective' &&
      !isContentWord(this.peekWord(offset + 1)) &&
      !isConjunction(this.peekWord(offset + 1))
    );
  }

  private parseComplements(): Complement[] {
    const complements: Complement[] = [];
    for (let word = this.peekWord(); word && word.role !== 'punctuation'; word = this.peekWord()) {
      if (word.marker) this.index++;
      const isDishName = complements.length === 0 && !word.marker;
      complements.push({
        connective: word.marker,
        conjuncts: this.parseList(isDishName, word.marker === 'without'),
      });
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

  private parseList(isDishName: boolean, isNegated: boolean): Conjunct[] {
    const conjuncts: Conjunct[] = [];
    if (!this.startsNounPhrase()) return conjuncts;
    for (let conjunction = this.peekConjunction(); conjunction; conjunction = this.peekConjunction()) {
      // "No onion, cheese" has cheese, so a negated list ends at the first word that is not negated.
      if (isNegated && conjunction !== 'space' && !this.peekWord(1)?.isNegated) break;
      if (conjunction === 'comma' && this.startsParticipleClause(1)) break;
      if (conjunction !== 'space') this.index++;
      conjuncts.push({
        conjunction,
        nounPhrase: this.parseNounPhrase(isDishName && conjuncts.length === 0, 0),
      });
    }
    return isDishName && this.grammar.modifierPosition === 'before' && conjuncts.length === 2
      ? mergeLeadingModifiers(conjuncts)
      : conjuncts;
  }

  private parseRun(): NounPhrase {
    const firstWord = this.words[this.index++] as Word;
    const isQuantity = isNumber(firstWord) || (firstWord.role === 'phrase' && this.index === 1);
    if (!isContentWord(firstWord) && !(isQuantity && isContentWord(this.peekWord()))) {
      return createNounPhrase([firstWord]);
    }
    const run = isQuantity ? [] : [firstWord];
    // In "28 day aged ribeye" the number counts the unit, which does not modify the next noun.
    const maxRunLength = isQuantity && isUnit(this.peekWord()) ? 1 : MAX_RUN_LENGTH;
    while (isContentWord(this.peekWord()) && run.length < maxRunLength)
      run.push(this.words[this.index++] as Word);
    const nounPhrase = buildNounPhrase(run, this.grammar);
    return isQuantity ? applyQuantity(nounPhrase, firstWord) : nounPhrase;
  }

  private parseNounPhrase(isDishName: boolean, depth: number): NounPhrase {
    let nounPhrase = this.parseRun();
    // "Pizza mortadella e pistacchio" lists its toppings without a marker.
    const [firstModifier] = nounPhrase.modifiers;
    if (isDishName && firstModifier?.relation === 'flavoured') this.extendModifierList(firstModifier);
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
        // A marker without text is implied by a compound ("maple glazed"), which names one food and no list.
        const startsList = isDishName && this.peekWord()?.text !== '';
        this.index++;
        const modifier = createModifier(marker, this.parseNounPhrase(false, depth + 1));
        if (startsList && (marker === 'flavoured' || !isPart(nounPhrase.nouns[0])))
          this.extendModifierList(modifier);
        raiseAdjectives(nounPhrase, modifier, this.language);
        nounPhrase = attachModifier(nounPhrase, modifier);
      } else {
        break;
      }
    }
    return nounPhrase;
  }

  /** In "revuelto de setas y gambas" both nouns modify the dish. The list must be of bare nouns and end in a conjunction. */
  private extendModifierList(modifier: NounModifier): void {
    const firstId = modifier.conjuncts[0]?.nounPhrase.nouns[0]?.foodId;
    // "Terrine de campagne, cornichons et pain" does not start a list of ingredients.
    if (firstId && getFoodEntry(firstId).wordClass === 'noun') return;
    const listStart = this.index;
    const conjuncts: Conjunct[] = [];
    for (
      let conjunction = this.peekConjunction();
      conjunction && conjunction !== 'space';
      conjunction = this.peekConjunction()
    ) {
      this.index++;
      const nounPhrase = this.parseRun();
      conjuncts.push({ conjunction, nounPhrase });
      if (
        !isPlainIngredient(nounPhrase) ||
        this.peekWord()?.marker === 'of' ||
        conjuncts.length > MAX_RUN_LENGTH
      )
        break;
      if (conjunction !== 'comma') {
        modifier.conjuncts.push(...conjuncts);
        return;
      }
    }
    this.index = listStart;
  }
}

export function parseClauses(words: readonly Word[], language: LanguageCode): Clause[] {
  return new ClauseParser(rewriteModifiers(normaliseMarkers(words), language), language).parseClauses();
}
