import type { Grammar } from '../../data/data-schemas';
import { getFoodEntry, isKindOf } from '../../graph/food-graph';
import type { LanguageCode } from '../../languages';
import { findNameEntry } from '../../lexicon/food-names';
import { getGrammar } from '../../lexicon/load-dictionary';
import { needsPreposition } from '../../lexicon/word-order';
import { hasTrait } from '../food-traits';
import {
  createList,
  createModifier,
  createNounPhrase,
  findHeadNoun,
  moveAdjectives,
  type NounPhrase,
} from '../syntax-tree';
import type { Word } from '../word';
import { hasKind, isCompositeFood, isDish, isFood, isMeatOrSeafood, isPart } from '../word-predicates';

/** In "pizza margherita" or "spaghetti carbonara" neither noun is what the other is made of. */
function isApposition(first: Word, second: Word, grammar: Grammar): boolean {
  if (first.isModifier || second.isModifier) return false;
  if (!first.foodId || !second.foodId) return true;
  const isRecipeName = isDish(second) || hasKind(second, 'sauce');
  if (hasTrait(first, 'precedes_name') && isRecipeName && second.followsSpace)
    return !hasTrait(second, 'generic') && !hasKind(second, 'salad');
  if (!needsPreposition(grammar))
    return isDish(first) && isKindOf(second.foodId, first.foodId) && second.followsSpace;
  // Menus omit the preposition after a dish, a cut or a product: "glace vanille". Plain foods in a row are a list.
  if (isDish(first) !== isDish(second)) return !isFood(second) && !isPart(second);
  const takesModifier =
    isPart(first) || isCompositeFood(first) || hasTrait(first, 'assembled') || hasKind(first, 'cheese');
  return !takesModifier || !isFood(second) || isKindOf(second.foodId, first.foodId);
}

/** Whether the adjective belongs to the noun before it, by the language's order or by its own. */
function followsNoun({ foodId }: Word, language: LanguageCode): boolean {
  const { adjectivePosition } = getGrammar(language);
  return (
    adjectivePosition === 'after' ||
    (foodId !== undefined && findNameEntry(foodId, language)?.position === 'after')
  );
}

/** Groups a run of content words into nouns in apposition, each group with its own adjectives. */
function groupWords(words: readonly Word[], language: LanguageCode): NounPhrase[] {
  const groups: NounPhrase[] = [];
  let pendingAdjectives: Word[] = [];
  for (const word of words) {
    const group = groups[groups.length - 1];
    if (word.role === 'adjective') {
      (group && followsNoun(word, language) ? group.adjectives : pendingAdjectives).push(word);
      continue;
    }
    const previousNoun = group?.nouns[group.nouns.length - 1];
    const isTopping =
      groups.length > 1 && isDish(groups[0]?.nouns[0]) && isFood(word) && isFood(previousNoun);
    if (group && previousNoun && !isTopping && isApposition(previousNoun, word, getGrammar(language))) {
      group.nouns.push(word);
      group.adjectives.push(...pendingAdjectives);
    } else {
      groups.push(createNounPhrase([word], pendingAdjectives));
    }
    pendingAdjectives = [];
  }
  if (pendingAdjectives.length > 0) groups.push(createNounPhrase([], pendingAdjectives));
  return groups;
}

/** In "Kartoffel-Gurkensalat" the potato is a second ingredient of the salad, and does not modify the cucumber. */
function isSecondIngredient(
  noun: Word | undefined,
  ingredient: Word | undefined,
  head: Word | undefined,
): boolean {
  if (!isFood(noun) || !ingredient?.foodId || !(isDish(head) || hasTrait(head, 'assembled'))) return false;
  const isAnimalProduct =
    isMeatOrSeafood(ingredient) || hasKind(ingredient, 'cheese') || hasKind(ingredient, 'eggs');
  if (getFoodEntry(ingredient.foodId).sources && !hasTrait(noun, 'species')) return false;
  if (isAnimalProduct) return hasTrait(noun, 'species') && !hasTrait(noun, 'seasoning');
  return hasTrait(ingredient, 'species') || hasKind(ingredient, 'spice') || hasKind(ingredient, 'mustard');
}

/** Each noun of the chain modifies the one before it, except those that list the ingredients of the head. */
function attachChain(head: NounPhrase, chain: readonly NounPhrase[], relation: 'of' | 'flavoured'): void {
  let modifiedGroup = head;
  for (const group of chain) {
    // A noun that modifies by position has no number of its own: "mushroom soup" is "zuppa di funghi".
    for (const noun of group.nouns) noun.isPlural ||= undefined;
    const [modifier] = head.modifiers;
    const ingredients = modifier?.conjuncts.map(({ nounPhrase }) => nounPhrase) ?? [];
    const ingredient = findHeadNoun(modifiedGroup);
    // "Crêpe banane chocolat" lists its toppings, but "crêpe crème marron" has one.
    const isTopping =
      relation === 'flavoured' &&
      isFood(ingredient) &&
      !hasTrait(ingredient, 'generic') &&
      isFood(findHeadNoun(group));
    const isListed =
      ingredients.includes(modifiedGroup) &&
      (isTopping || isSecondIngredient(findHeadNoun(group), ingredient, findHeadNoun(head)));
    if (group.nouns[0]?.isModifier) {
      head.modifiers.push(createModifier('of', group));
      continue;
    }
    if (modifier && isListed) {
      const getStart = ({ nouns }: NounPhrase): number => nouns[0]?.start ?? 0;
      modifier.conjuncts = createList(
        [...ingredients, group].sort((first, second) => getStart(first) - getStart(second)),
      );
    } else {
      modifiedGroup.modifiers.push(createModifier(modifiedGroup === head ? relation : 'of', group));
    }
    modifiedGroup = group;
  }
}

/** An adjective before a chain of nouns belongs to its head in "grilled beef fillet", but not in "grilled beef salad". */
function raiseOuterAdjectives(outerGroup: NounPhrase, head: NounPhrase, grammar: Grammar): void {
  const hasAssembledHead = hasTrait(findHeadNoun(head), 'assembled') && !grammar.joinsCompounds;
  const isAttached = (adjective: Word): boolean =>
    adjective.start > (outerGroup.nouns[0]?.start ?? 0) ||
    (hasAssembledHead && hasTrait(adjective, 'ingredient_quality'));
  moveAdjectives(outerGroup, head, (adjective) => !isAttached(adjective));
}

/** Whether a dish is followed by its ingredients without a preposition: "gnocchi speck", "Pizza Salami". */
function hasToppings(groups: readonly NounPhrase[], grammar: Grammar): boolean {
  const [firstNoun, secondNoun, thirdNoun] = groups.map(findHeadNoun);
  if (!isDish(firstNoun) || !secondNoun || secondNoun.isModifier) return false;
  if (grammar.joinsCompounds) return isFood(secondNoun) && secondNoun.followsSpace && !isDish(secondNoun);
  return (
    needsPreposition(grammar) ||
    (grammar.modifierPosition === 'after' && isFood(secondNoun) && isFood(thirdNoun))
  );
}

/** Menus in any language put a foreign dish after its main ingredient: "gambas korma". */
function endsWithDish(groups: readonly NounPhrase[], grammar: Grammar): boolean {
  const [firstNoun, secondNoun, thirdNoun] = groups.map(findHeadNoun);
  if (!needsPreposition(grammar) || !isFood(firstNoun) || secondNoun?.isModifier || thirdNoun) return false;
  return (
    hasTrait(secondNoun, 'assortment') ||
    (!isDish(firstNoun) && (isDish(secondNoun) || hasKind(secondNoun, 'bread')))
  );
}

/** Builds the noun phrase of a run of nouns, adjectives and unknown words, by the source language's order. */
export function buildNounPhrase(words: readonly Word[], language: LanguageCode): NounPhrase {
  const groups = groupWords(words, language);
  const [firstGroup = createNounPhrase([])] = groups;
  if (groups.length < 2) return firstGroup;

  const grammar = getGrammar(language);
  const trailingAdjectives =
    groups[groups.length - 1]?.nouns.length === 0 ? (groups.pop()?.adjectives ?? []) : [];
  const isDishFirst = hasToppings(groups, grammar);
  if ((grammar.modifierPosition === 'before' && !isDishFirst) || endsWithDish(groups, grammar))
    groups.reverse();

  const head = groups.find(({ nouns }) => !nouns[0]?.isModifier) ?? groups[0] ?? firstGroup;
  if (grammar.adjectivePosition === 'before' && firstGroup !== head)
    raiseOuterAdjectives(firstGroup, head, grammar);
  head.adjectives.push(...trailingAdjectives);
  attachChain(
    head,
    groups.filter((group) => group !== head),
    isDishFirst ? 'flavoured' : 'of',
  );
  return head;
}
