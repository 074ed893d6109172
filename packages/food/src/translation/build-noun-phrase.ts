import type { Grammar } from '../data/data-schemas';
import { getComposition } from '../graph/composition';
import { getFoodEntry, getIdentityIds, isKindOf, isMenuWord } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { needsPreposition } from '../lexicon/word-order';
import type { NounModifier, NounPhrase, Word } from './syntax-tree';

/** Dishes that are assembled from prepared ingredients, and are not themselves grilled or smoked. */
// prettier-ignore
const ASSEMBLED_KIND_IDS = [
  'salad', 'soup', 'sandwich', 'wrap', 'burger', 'taco', 'sauce', 'puree', 'risotto', 'pizza', 'pasta', 'pie',
  'tart', 'dessert', 'pate',
];

// prettier-ignore
const INGREDIENT_ADJECTIVE_IDS = new Set<string | undefined>([
  'grilled', 'chargrilled', 'roasted', 'smoked', 'seared', 'braised', 'pulled', 'pickled', 'caramelised', 'candied',
  'salted', 'sun_dried', 'aged', 'wild', 'red', 'green', 'black', 'white', 'blue',
]);

export function createNounPhrase(nouns: Word[], adjectives: Word[] = []): NounPhrase {
  return { nouns, adjectives, modifiers: [] };
}

export function createModifier(relation: NounModifier['relation'], nounPhrase: NounPhrase): NounModifier {
  return { relation, conjuncts: [{ conjunction: 'space', nounPhrase }] };
}

export function isPart(word: Word | undefined): boolean {
  return word?.foodId !== undefined && getFoodEntry(word.foodId).wordClass === 'part';
}

export function isDish({ foodId }: Word): boolean {
  return foodId !== undefined && (isKindOf(foodId, 'dish') || isKindOf(foodId, 'pasta'));
}

function isSimpleFood({ foodId }: Word): boolean {
  return foodId !== undefined && !isMenuWord(foodId) && !getComposition(foodId).isComposite;
}

function isTopping({ foodId }: Word): boolean {
  return (
    foodId !== undefined && hasCommonId(getIdentityIds(foodId), ['meat', 'sausage', 'cured_meat', 'cheese'])
  );
}

function isAssembledDish(word: Word | undefined): boolean {
  return word?.foodId !== undefined && hasCommonId(getIdentityIds(word.foodId), ASSEMBLED_KIND_IDS);
}

/** In "pizza margherita" or "spaghetti carbonara" neither noun is what the other is made of. */
function isApposition(first: Word, second: Word, grammar: Grammar): boolean {
  if (first.isModifier || second.isModifier) return false;
  if (!first.foodId || !second.foodId) return true;
  if (isSimpleFood(first) && isDish(second)) return false;
  if (isDish(first) && (isSimpleFood(second) || isTopping(second))) return false;
  const isVariety = isKindOf(second.foodId, first.foodId) || isKindOf(first.foodId, 'pasta');
  const isSeparateWord = first.end !== second.start;
  return (
    (isDish(first) && isVariety && isSeparateWord && !isKindOf(second.foodId, 'salad')) ||
    needsPreposition(grammar)
  );
}

/** Groups a run of content words into nouns in apposition, each group with its own adjectives. */
function groupWords(words: readonly Word[], grammar: Grammar): NounPhrase[] {
  const groups: NounPhrase[] = [];
  let pendingAdjectives: Word[] = [];
  for (const word of words) {
    const group = groups[groups.length - 1];
    const previousNoun = group?.nouns[group.nouns.length - 1];
    if (word.role === 'adjective') {
      (group && grammar.adjectivePosition === 'after' ? group.adjectives : pendingAdjectives).push(word);
      continue;
    }
    if (group && previousNoun && isApposition(previousNoun, word, grammar)) {
      group.nouns.push(word);
      group.adjectives.push(...pendingAdjectives);
    } else {
      groups.push(createNounPhrase([word], pendingAdjectives));
    }
    pendingAdjectives = [];
  }
  return pendingAdjectives.length > 0 ? [...groups, createNounPhrase([], pendingAdjectives)] : groups;
}

/** In "Kartoffel-Gurkensalat" the potato is a second ingredient of the salad, and does not modify the cucumber. */
function isSecondIngredient(group: NounPhrase, modifiedGroup: NounPhrase, head: NounPhrase): boolean {
  const isVegetable = ({ foodId }: Word): boolean => foodId !== undefined && isKindOf(foodId, 'vegetable');
  return (
    head.modifiers.length === 1 &&
    head.nouns.some(isDish) &&
    modifiedGroup.nouns.some(isVegetable) &&
    group.nouns.every(isSimpleFood)
  );
}

/** Builds the noun phrase of a run of nouns, adjectives and unknown words, by the source language's order. */
export function buildNounPhrase(words: readonly Word[], grammar: Grammar): NounPhrase {
  const groups = groupWords(words, grammar);
  const detachedAdjectives = groups
    .filter(({ nouns }) => nouns.length === 0)
    .flatMap(({ adjectives }) => adjectives);
  const nounGroups = groups.filter(({ nouns }) => nouns.length > 0);
  const isHeadFinal = grammar.modifierPosition === 'before';
  // An adjective before a chain of nouns belongs to its head in "grilled beef fillet", but not in "grilled beef salad".
  const outerGroup = grammar.adjectivePosition === 'before' ? nounGroups[0] : undefined;
  if (outerGroup) {
    const hasAssembledHead = isHeadFinal && isAssembledDish(nounGroups[nounGroups.length - 1]?.nouns[0]);
    const isAttached = ({ foodId }: Word): boolean =>
      hasAssembledHead && !grammar.joinsCompounds && INGREDIENT_ADJECTIVE_IDS.has(foodId);
    detachedAdjectives.unshift(...outerGroup.adjectives.filter((adjective) => !isAttached(adjective)));
    outerGroup.adjectives = outerGroup.adjectives.filter(isAttached);
  }

  const chain = isHeadFinal ? nounGroups.reverse() : nounGroups;
  // Menus in any language put a dish and its main ingredient in either order: "gambas korma", "gnocchi speck".
  const [firstNoun, secondNoun] = chain.map(({ nouns }) => nouns[0]);
  const isShorthand = needsPreposition(grammar) && chain.length === 2 && !secondNoun?.isModifier;
  if (isShorthand && firstNoun && secondNoun && !isDish(firstNoun) && isDish(secondNoun)) chain.reverse();
  const relation = isShorthand && firstNoun && isDish(firstNoun) ? 'flavoured' : 'of';
  const head = chain.find(({ nouns }) => !nouns[0]?.isModifier) ?? chain[0] ?? createNounPhrase([]);
  head.adjectives.unshift(...detachedAdjectives);
  let modifiedGroup = head;
  for (const group of chain.filter((candidate) => candidate !== head)) {
    if (group.nouns[0]?.isModifier) {
      head.modifiers.push(createModifier('of', group));
    } else if (isSecondIngredient(group, modifiedGroup, head)) {
      head.modifiers[0]?.conjuncts.push({ conjunction: 'and', nounPhrase: group });
    } else {
      modifiedGroup.modifiers.push(createModifier(relation, group));
      modifiedGroup = group;
    }
  }
  // A noun that modifies by position has no number of its own: "mushroom soup" is "zuppa di funghi".
  for (const noun of chain.flatMap((group) => (group === head ? [] : group.nouns)))
    noun.isPlural ||= undefined;
  return head;
}
