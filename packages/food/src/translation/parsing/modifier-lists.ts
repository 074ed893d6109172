import { hasTrait } from '../food-traits';
import { type Conjunct, findFirstNoun, findHeadNoun, type NounModifier } from '../syntax-tree';
import type { Word } from '../word';
import { hasKind, isFood, isMeatOrSeafood, isPart } from '../word-predicates';

/** Whether a list could follow the modifier. None does in "terrine de campagne" or "filete de ternera". */
export function canStartList(head: Word | undefined, { relation, conjuncts }: NounModifier): boolean {
  if (!isFood(findFirstNoun(conjuncts))) return false;
  return relation !== 'of' || hasTrait(head, 'assortment') || !(isPart(head) || isMeatOrSeafood(head));
}

/**
 * Whether `ingredients` continue the modifier, as in "revuelto de setas y gambas". In "con puré de patata y gambas"
 * they do not, because the conjunction may be that of an enclosing list, which `isAmbiguous` states.
 */
export function continuesModifier(
  head: Word | undefined,
  { relation }: NounModifier,
  ingredients: readonly Conjunct[],
  isAmbiguous: boolean,
): boolean {
  const lastIngredient = ingredients[ingredients.length - 1];
  if (!lastIngredient) return false;
  if (hasTrait(head, 'assortment')) return true;
  if (ingredients.length === 1)
    return (
      !isAmbiguous ||
      (hasKind(head, 'sauce') && hasTrait(findHeadNoun(lastIngredient.nounPhrase), 'seasoning'))
    );
  // In "velouté de potiron, châtaignes et crème" the comma introduces the garnish.
  return (
    !isAmbiguous &&
    (relation === 'flavoured' || hasTrait(head, 'mixture') || lastIngredient.conjunction === 'or')
  );
}
