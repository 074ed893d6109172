import type { Grammar } from '../../data/data-schemas';
import { hasTrait } from '../food-traits';
import { type Conjunct, findFirstNoun, findHeadNoun, moveAdjectives, type NounPhrase } from '../syntax-tree';
import { hasKind, isCompositeFood, isDish, isFood, isMeatOrSeafood, isPart } from '../word-predicates';
import { findServedDish } from './attach-modifiers';

/** Whether the phrase could be one of several ingredients that name a dish. A side dish could not. */
export function isPlainIngredient(nounPhrase: NounPhrase): boolean {
  const head = findHeadNoun(nounPhrase);
  if (nounPhrase.quantity || head?.isNegated) return false;
  if (isPart(head)) return nounPhrase.modifiers.length > 0;
  return nounPhrase.modifiers.length === 0 && isFood(head) && !hasKind(head, 'dish');
}

/** Whether the phrase could be the first half of a compound, which is singular and is no course of its own. */
function canModify(nounPhrase: NounPhrase, isDishName: boolean): boolean {
  const head = findHeadNoun(nounPhrase);
  if (!isPlainIngredient(nounPhrase) || head?.isPlural) return false;
  return isDishName || hasTrait(head, 'seasoning') || (hasTrait(head, 'species') && head?.isPlural === false);
}

/** The index of the first conjunct that modifies the head at `headIndex`, or `headIndex` if none does. */
function findFirstModifierIndex(
  conjuncts: readonly Conjunct[],
  headIndex: number,
  isDishName: boolean,
): number {
  const phrases = conjuncts.map(({ nounPhrase }) => nounPhrase);
  const head = findHeadNoun(phrases[headIndex]);
  // "Flour, eggs and apple juice" is three foods, because juice is no dish.
  const takesList = isDishName && (isDish(head) || hasTrait(head, 'assortment'));
  if (takesList && phrases.slice(0, headIndex).every((phrase) => canModify(phrase, true))) return 0;

  const previousPhrase = phrases[headIndex - 1] as NounPhrase;
  const previousNoun = findHeadNoun(previousPhrase);
  // An "and" in the middle of a list is not the list's own.
  const isPair = headIndex === 1 || headIndex < conjuncts.length - 1;
  if (!isPair || !canModify(previousPhrase, isDishName && headIndex === 1)) return headIndex;
  const lastModifier = findFirstNoun(phrases[headIndex]?.modifiers[0]?.conjuncts);
  const areSeasonings =
    hasTrait(previousNoun, 'seasoning') && hasTrait(lastModifier, 'seasoning') && isMeatOrSeafood(head);
  // "Beef and pepper sauce" is two foods.
  const isRecipe = isCompositeFood(head) && !(hasKind(head, 'sauce') && isMeatOrSeafood(previousNoun));
  return areSeasonings || isRecipe ? headIndex - 1 : headIndex;
}

/** In "spinach and ricotta ravioli" the nouns before the conjunction modify the head after it too. */
function shareHead(conjuncts: Conjunct[], isDishName: boolean): Conjunct[] {
  const headIndex = conjuncts.findIndex(({ conjunction }) => conjunction === 'and' || conjunction === 'or');
  const headConjunct = conjuncts[headIndex];
  if (!headConjunct) return conjuncts;
  const servedDish = findServedDish(headConjunct.nounPhrase);
  const { modifiers } = servedDish?.modifiers.length ? servedDish : headConjunct.nounPhrase;
  const modifier = modifiers.filter(({ relation }) => relation === 'of').pop();
  const [firstModifier, ...otherModifiers] = modifier?.conjuncts ?? [];
  if (!modifier || !firstModifier) return conjuncts;
  const start = findFirstModifierIndex(conjuncts, headIndex, isDishName);
  const leadingConjuncts = conjuncts.slice(start, headIndex);
  if (!leadingConjuncts[0]) return conjuncts;

  for (const noun of leadingConjuncts.flatMap(({ nounPhrase }) => nounPhrase.nouns))
    noun.isPlural = undefined;
  modifier.conjuncts = [
    ...leadingConjuncts,
    { ...firstModifier, conjunction: headConjunct.conjunction },
    ...otherModifiers,
  ];
  // In "homemade pear and whipped ricotta tart" the second adjective is the ricotta's, and the first is the tart's.
  const modifierStart = firstModifier.nounPhrase.nouns[0]?.start ?? 0;
  moveAdjectives(headConjunct.nounPhrase, firstModifier.nounPhrase, ({ start }) => start < modifierStart);
  moveAdjectives(
    leadingConjuncts[0].nounPhrase,
    headConjunct.nounPhrase,
    (word) => !hasTrait(word, 'ingredient_quality') && !hasTrait(word, 'origin'),
  );
  const sharedConjunct = { ...headConjunct, conjunction: leadingConjuncts[0].conjunction };
  return [...conjuncts.slice(0, start), sharedConjunct, ...conjuncts.slice(headIndex + 1)];
}

/** In "豚肉と大根の煮物" and "zucchine e melanzane grigliate" the final method applies to both foods. */
function shareMethod(conjuncts: readonly Conjunct[], { adjectivePosition }: Grammar): void {
  const [first, second] = conjuncts;
  if (
    !first ||
    second?.conjunction !== 'and' ||
    conjuncts.length > 2 ||
    first.nounPhrase.adjectives.length > 0
  )
    return;
  const nouns = [first, second].map(({ nounPhrase }) => findHeadNoun(nounPhrase));
  const areAlike = ['vegetable', 'seafood', 'meat'].some((kindId) =>
    nouns.every((noun) => hasKind(noun, kindId)),
  );
  if (!isPlainIngredient(first.nounPhrase) || (adjectivePosition === 'after' && !areAlike)) return;
  for (const adjective of second.nounPhrase.adjectives) {
    if (hasTrait(adjective, 'method') && adjective.start > (nouns[1]?.start ?? 0)) adjective.scope = 'list';
  }
}

/** Finds the head or the method that the last element of a list shares with the others. */
export function coordinateList(conjuncts: Conjunct[], isDishName: boolean, grammar: Grammar): Conjunct[] {
  if (conjuncts.length < 2) return conjuncts;
  if (isDishName) shareMethod(conjuncts, grammar);
  // A closed compound shares its head only with a word that has a suspended hyphen: "Apfel- oder Orangensaft".
  const canShareHead =
    !grammar.joinsCompounds || conjuncts.some(({ nounPhrase }) => findHeadNoun(nounPhrase)?.precedesHyphen);
  return grammar.modifierPosition === 'before' && canShareHead ? shareHead(conjuncts, isDishName) : conjuncts;
}
