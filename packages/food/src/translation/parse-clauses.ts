import { isConjunction } from '../analysis/clause-terms';
import type { Grammar } from '../data/data-schemas';
import type { LanguageCode } from '../languages';
import { getGrammar } from '../lexicon/load-dictionary';
import { attachModifier, raiseAdjectives } from './attach-modifiers';
import { buildNounPhrase } from './build-noun-phrase';
import { coordinateList, isPlainIngredient } from './coordinate-lists';
import { hasTrait } from './food-traits';
import { rewriteWords } from './rewrite-words';
import {
  type Clause,
  type Complement,
  type Conjunct,
  type Conjunction,
  createModifier,
  createNounPhrase,
  findHeadNoun,
  type NounModifier,
  type NounPhrase,
  type Word,
} from './syntax-tree';
import { hasKind, isComma, isContentWord, isFood, isMeatOrSeafood, isNumber, isPart } from './word-roles';

/** `name`: the phrase opens its clause. `closed`: an "and" precedes it, so a further one is its own. */
type ListPosition = 'name' | 'open' | 'closed';

/** Longer runs and deeper chains are cut into separate phrases, which bounds the recursion depth. */
const MAX_RUN_LENGTH = 8;
const MAX_MODIFIER_DEPTH = 4;

/** Digits before a food can be its number on the menu, so they make only a unit or a portion plural. */
function applyQuantity(nounPhrase: NounPhrase, quantity: Word): NounPhrase {
  const head = findHeadNoun(nounPhrase);
  const isCountedByDigits = Number(quantity.text) > 1 && !isFood(head);
  if (head && (isCountedByDigits || hasTrait(quantity, 'numeral'))) head.isPlural = true;
  return { ...nounPhrase, quantity };
}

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
  private peekConjunction(): Conjunction | undefined {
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
      const isClosed = conjunction === 'and' || conjunction === 'or';
      const position = isDishName && conjuncts.length === 0 ? 'name' : isClosed ? 'closed' : 'open';
      conjuncts.push({ conjunction, nounPhrase: this.parseNounPhrase(position, 0) });
    }
    return coordinateList(conjuncts, isDishName, this.grammar);
  }

  private parseRun(): NounPhrase {
    const firstWord = this.words[this.index++] as Word;
    const isQuantity = isNumber(firstWord);
    if (!isContentWord(firstWord) && !(isQuantity && isContentWord(this.peekWord()))) {
      return createNounPhrase([firstWord]);
    }
    const run = isQuantity ? [] : [firstWord];
    // In "28 day aged ribeye" the number counts the unit, which does not modify the next noun.
    const maxRunLength = isQuantity && hasTrait(this.peekWord(), 'unit') ? 1 : MAX_RUN_LENGTH;
    while (isContentWord(this.peekWord()) && run.length < maxRunLength)
      run.push(this.words[this.index++] as Word);
    const nounPhrase = buildNounPhrase(run, this.language);
    return isQuantity ? applyQuantity(nounPhrase, firstWord) : nounPhrase;
  }

  private parseNounPhrase(position: ListPosition, depth: number): NounPhrase {
    let nounPhrase = this.parseRun();
    // "Pizza mortadella e pistacchio" lists its toppings without a marker.
    const [firstModifier] = nounPhrase.modifiers;
    if (
      firstModifier &&
      (this.grammar.modifierPosition === 'after' || firstModifier.relation === 'flavoured')
    ) {
      if (depth === 0) this.extendModifierList(nounPhrase, firstModifier, position);
      raiseAdjectives(nounPhrase, firstModifier, this.language);
    }
    for (
      let chainLength = depth;
      chainLength < MAX_MODIFIER_DEPTH && this.startsNounPhrase(1);
      chainLength++
    ) {
      const { marker, text } = this.peekWord() as Word;
      // In "pizza senza mozzarella al pomodoro" the tomato is not denied.
      const isFlavour = marker === 'flavoured' && depth === 0 && !findHeadNoun(nounPhrase)?.isNegated;
      if (marker !== 'of' && marker !== 'of_suffix' && !isFlavour) break;
      this.index++;
      if (marker === 'of_suffix') {
        nounPhrase = attachModifier(this.parseRun(), createModifier('of', nounPhrase));
        continue;
      }
      const modifier = createModifier(
        isFlavour ? 'flavoured' : 'of',
        this.parseNounPhrase('open', depth + 1),
      );
      // A marker without text is implied by a compound ("maple glazed"), which names one food and no list.
      if (text !== '' && depth === 0) this.extendModifierList(nounPhrase, modifier, position);
      raiseAdjectives(nounPhrase, modifier, this.language);
      nounPhrase = attachModifier(nounPhrase, modifier);
    }
    return nounPhrase;
  }

  /** Parses the rest of a list of bare ingredients, up to its conjunction. Empty if no such list follows. */
  private parseIngredients(): Conjunct[] {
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
      if (conjunction !== 'comma') return conjuncts;
    }
    return [];
  }

  /** In "revuelto de setas y gambas" both nouns modify the dish. In "con puré de patata y gambas" they do not. */
  private extendModifierList(nounPhrase: NounPhrase, modifier: NounModifier, position: ListPosition): void {
    const head = findHeadNoun(nounPhrase);
    const isAssortment = hasTrait(head, 'assortment');
    // "Terrine de campagne, cornichons et pain" does not start a list of ingredients.
    if (!isFood(findHeadNoun(modifier.conjuncts[0]?.nounPhrase))) return;
    if (modifier.relation === 'of' && (isPart(head) || isMeatOrSeafood(head)) && !isAssortment) return;

    const listStart = this.index;
    const conjuncts = this.parseIngredients();
    const isPair = conjuncts.length === 1;
    // In "velouté de potiron, châtaignes et crème" the comma introduces the garnish.
    const takesCommas =
      isAssortment ||
      modifier.relation === 'flavoured' ||
      hasTrait(head, 'mixture') ||
      conjuncts[conjuncts.length - 1]?.conjunction === 'or';
    const isSeasonedSauce =
      isPair && hasKind(head, 'sauce') && hasTrait(findHeadNoun(conjuncts[0]?.nounPhrase), 'seasoning');
    const continuesOuterList =
      isPair &&
      (isComma(this.peekWord()) || isConjunction(this.peekWord())) &&
      this.peekWord(1)?.role === 'noun';
    if (
      conjuncts.length > 0 &&
      (isPair || takesCommas) &&
      (position !== 'open' || isAssortment || isSeasonedSauce || continuesOuterList)
    )
      modifier.conjuncts.push(...conjuncts);
    else this.index = listStart;
  }
}

export function parseClauses(words: Word[], language: LanguageCode): Clause[] {
  return new ClauseParser(rewriteWords(words, language), language).parseClauses();
}
