import type { Grammar } from '../data/data-schemas';
import { hasTrait } from './food-traits';
import { type Conjunct, findHeadNoun, type NounPhrase } from './syntax-tree';
import { hasKind, isCompositeFood, isDish, isFood, isMeatOrSeafood, isPart } from './word-roles';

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

/** In "spinach and ricotta ravioli" the nouns before the last conjunct modify its head too. */
function shareHead(conjuncts: Conjunct[], isDishName: boolean): Conjunct[] {
  const headIndex = conjuncts.findIndex(({ conjunction }) => conjunction === 'and' || conjunction === 'or');
  const headConjunct = conjuncts[headIndex];
  const modifier = headConjunct?.nounPhrase.modifiers[headConjunct.nounPhrase.modifiers.length - 1];
  const [firstModifier, ...otherModifiers] = modifier?.conjuncts ?? [];
  if (!headConjunct || !modifier || !firstModifier || modifier.relation !== 'of') return conjuncts;

  const head = findHeadNoun(headConjunct.nounPhrase);
  const leadingConjuncts = conjuncts.slice(0, headIndex);
  const firstNoun = findHeadNoun(conjuncts[0]?.nounPhrase);
  // "Beef and pepper sauce" is two foods, and "flour, eggs and apple juice" is three.
  const takesList = isDish(head) || hasTrait(head, 'assortment');
  const takesPair =
    isCompositeFood(head) && headIndex === 1 && !(hasKind(head, 'sauce') && isMeatOrSeafood(firstNoun));
  if (!(takesList && isDishName) && !takesPair) return conjuncts;
  if (!leadingConjuncts.every(({ nounPhrase }) => canModify(nounPhrase, isDishName))) return conjuncts;

  for (const noun of leadingConjuncts.flatMap(({ nounPhrase }) => nounPhrase.nouns))
    noun.isPlural = undefined;
  modifier.conjuncts = [
    ...leadingConjuncts,
    { ...firstModifier, conjunction: headConjunct.conjunction },
    ...otherModifiers,
  ];
  return conjuncts.slice(headIndex);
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
  return grammar.modifierPosition === 'before' ? shareHead(conjuncts, isDishName) : conjuncts;
}
