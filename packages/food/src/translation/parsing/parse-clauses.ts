import { isConjunction } from '../../analysis/clause-terms';
import type { Grammar, MarkerId } from '../../data/data-schemas';
import type { LanguageCode } from '../../languages';
import { getGrammar } from '../../lexicon/load-dictionary';
import { hasTrait } from '../food-traits';
import {
  type Clause,
  type Complement,
  type Conjunct,
  createModifier,
  createNounPhrase,
  findHeadNoun,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import type { Conjunction, Word } from '../word';
import { hasKind, isComma, isContentWord, isFood, isNumber } from '../word-predicates';
import { attachModifier, attachToServedDish } from './attach-modifiers';
import { buildNounPhrase } from './build-noun-phrase';
import { coordinateList, isPlainIngredient } from './coordinate-lists';
import { canStartList, continuesModifier } from './modifier-lists';
import { raiseAdjectives } from './raise-adjectives';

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

/** A recursive-descent parser. Every word of its input appears in its output. */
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
        conjuncts: this.parseList(word.marker, isDishName),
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

  /** Whether the list of `connective` ends at the comma or conjunction at the current index. */
  private endsList(connective: MarkerId | undefined, conjunction: Conjunction): boolean {
    // "No onion, cheese" has cheese, so a negated list ends at the first word that is not negated.
    if (connective === 'without' && !this.peekWord(1)?.isNegated) return true;
    if (conjunction !== 'comma') return false;
    if (connective === 'not' || this.startsParticipleClause(1)) return true;
    // The fish of "fish on rice, salad" is not on the salad. That of "fish on rice, peas and leeks" is on all three.
    if (connective !== 'on' && connective !== 'in' && connective !== 'stuffed_with') return false;
    const nextWords = this.words.slice(this.index, this.index + MAX_RUN_LENGTH);
    return !isConjunction(nextWords.find((word) => !isContentWord(word) && !isComma(word)));
  }

  private parseList(connective: MarkerId | undefined, isDishName: boolean): Conjunct[] {
    const conjuncts: Conjunct[] = [];
    if (!this.startsNounPhrase()) return conjuncts;
    // A list that was moved behind its head ends where the source order resumes.
    const headStart = this.peekWord(-2)?.start ?? 0;
    const listEnd = !isDishName && (this.peekWord() as Word).start < headStart ? headStart : Infinity;
    for (let conjunction = this.peekConjunction(); conjunction; conjunction = this.peekConjunction()) {
      if ((this.peekWord() as Word).start > listEnd) break;
      if (conjunction !== 'space' && this.endsList(connective, conjunction)) break;
      // The number that ends "salmon with rice 12.50" belongs to the whole dish.
      if (!isDishName && conjuncts.length > 0 && this.peekWord()?.role === 'number' && !this.peekWord(1))
        break;
      if (conjunction !== 'space') this.index++;
      const isFirstOfClause = isDishName && conjuncts.length === 0;
      const isInOpenList = !isFirstOfClause && conjunction !== 'and' && conjunction !== 'or';
      conjuncts.push({ conjunction, nounPhrase: this.parseNounPhrase(isInOpenList, 0) });
    }
    return coordinateList(conjuncts, isDishName, this.grammar);
  }

  /** Unknown words between known ones may be a clause, which no word should be moved across. */
  private isAtUnknownClause(): boolean {
    return [-1, 0].some((offset) => {
      const word = this.peekWord(offset);
      const isEnclosed = isContentWord(this.peekWord(offset - 1)) && isContentWord(this.peekWord(offset + 1));
      return word?.role === 'unknown' && !word.isProperName && word.text.includes(' ') && isEnclosed;
    });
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
    while (isContentWord(this.peekWord()) && run.length < maxRunLength && !this.isAtUnknownClause())
      run.push(this.words[this.index++] as Word);
    const nounPhrase = buildNounPhrase(run, this.language);
    return isQuantity ? applyQuantity(nounPhrase, firstWord) : nounPhrase;
  }

  /** `isInOpenList`: the phrase is an element of a list that has not yet had its conjunction. */
  private parseNounPhrase(isInOpenList: boolean, depth: number): NounPhrase {
    const nounPhrase = this.parseRun();
    if (nounPhrase.nouns[0]?.role === 'number' && this.peekWord()?.marker === 'of') return nounPhrase;
    // "Pizza mortadella e pistacchio" lists its toppings without a marker.
    const [firstModifier] = nounPhrase.modifiers;
    if (
      firstModifier &&
      (this.grammar.modifierPosition === 'after' || firstModifier.relation === 'flavoured')
    ) {
      if (depth === 0) this.extendModifierList(nounPhrase, firstModifier, isInOpenList);
      raiseAdjectives(nounPhrase, firstModifier, this.language);
    }
    return this.parseMarkedModifiers(nounPhrase, isInOpenList, depth);
  }

  /** Parses the modifiers of `head` that a marker introduces: "filetto di manzo al pepe". */
  private parseMarkedModifiers(head: NounPhrase, isInOpenList: boolean, depth: number): NounPhrase {
    let nounPhrase = head;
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
        nounPhrase = attachToServedDish(this.parseRun(), createModifier('of', nounPhrase));
        continue;
      }
      const modifier = createModifier(isFlavour ? 'flavoured' : 'of', this.parseNounPhrase(true, depth + 1));
      // A marker without text is implied by a compound ("maple glazed"), which names one food and no list.
      if (text !== '' && depth === 0) this.extendModifierList(nounPhrase, modifier, isInOpenList);
      raiseAdjectives(nounPhrase, modifier, this.language);
      nounPhrase = attachModifier(nounPhrase, modifier);
    }
    return nounPhrase;
  }

  /** Parses the rest of a list of bare ingredients, up to its conjunction. Empty if no such list follows. */
  private parseIngredients(head: Word | undefined): Conjunct[] {
    const conjuncts: Conjunct[] = [];
    for (
      let conjunction = this.peekConjunction();
      conjunction && conjunction !== 'space';
      conjunction = this.peekConjunction()
    ) {
      this.index++;
      const nounPhrase = this.parseRun();
      conjuncts.push({ conjunction, nounPhrase });
      const isListed =
        isPlainIngredient(nounPhrase) ||
        (hasTrait(head, 'assortment') && hasKind(findHeadNoun(nounPhrase), 'dessert'));
      if (!isListed || this.peekWord()?.marker === 'of' || conjuncts.length > MAX_RUN_LENGTH) break;
      if (conjunction !== 'comma') return conjuncts;
    }
    return [];
  }

  private extendModifierList(nounPhrase: NounPhrase, modifier: NounModifier, isInOpenList: boolean): void {
    const head = findHeadNoun(nounPhrase);
    if (!canStartList(head, modifier)) return;
    const listStart = this.index;
    const ingredients = this.parseIngredients(head);
    const isOuterListContinued = this.peekConjunction() !== undefined && this.peekWord(1)?.role === 'noun';
    if (continuesModifier(head, modifier, ingredients, isInOpenList && !isOuterListContinued))
      modifier.conjuncts.push(...ingredients);
    else this.index = listStart;
  }
}

/** Parses the output of `rewriteWords`. */
export function parseClauses(words: readonly Word[], language: LanguageCode): Clause[] {
  return new ClauseParser(words, language).parseClauses();
}
