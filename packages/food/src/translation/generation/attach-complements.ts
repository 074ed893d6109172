import { hasTrait } from '../food-traits';
import { isPlainIngredient } from '../parsing/coordinate-lists';
import {
  type Complement,
  createList,
  findHeadNoun,
  findOnlyPhrase,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import { hasKind } from '../word-predicates';
import type { GenerationContext } from './generation-context';
import { selectComplementTemplate } from './select-template';

/** In Japanese and Chinese "with" means "on the side", which the ingredients of a pasta or a pizza are not. */
function isMixedIn(
  nounPhrase: NounPhrase,
  { conjuncts }: Complement,
  { grammar }: GenerationContext,
): boolean {
  if (grammar.wordSeparation !== 'none' || nounPhrase.modifiers.length > 0) return false;
  const head = findHeadNoun(nounPhrase);
  return (
    (hasTrait(head, 'precedes_name') || hasKind(head, 'risotto')) &&
    conjuncts.every(
      (conjunct) => isPlainIngredient(conjunct.nounPhrase) && !hasKind(conjunct.nounPhrase.nouns[0], 'bread'),
    )
  );
}

/** Makes the "with" list of a single food one of its modifiers, which may join another: "mit Sardine und Tomate". */
function attachAccompaniments(
  complements: readonly Complement[],
  context: GenerationContext,
): readonly Complement[] {
  const [first, second, ...otherComplements] = complements;
  const nounPhrase = first?.connective ? undefined : findOnlyPhrase(first?.conjuncts);
  if (!nounPhrase || second?.connective !== 'with' || second.conjuncts.length === 0) return complements;
  const relation = isMixedIn(nounPhrase, second, context) ? 'flavoured' : 'with';
  if (relation === 'with' && nounPhrase.modifiers.length === 0) return complements;
  const modifiers: NounModifier[] = [...nounPhrase.modifiers, { relation, conjuncts: second.conjuncts }];
  return [{ conjuncts: createList([{ ...nounPhrase, modifiers }]) }, ...otherComplements];
}

/** Whether the complement describes only the last food before it, as in "rice, chicken stuffed with cheese". */
function describesLastFood({ connective, conjuncts }: Complement, previousComplement: Complement): boolean {
  const previousConjuncts = previousComplement.conjuncts;
  if (connective === 'without' || conjuncts.length === 0 || previousConjuncts.length === 0) return false;
  if (connective === 'stuffed_with')
    return previousComplement.connective !== undefined || previousConjuncts.length > 1;
  const endsOpenList =
    previousConjuncts.length > 1 && previousConjuncts[previousConjuncts.length - 1]?.conjunction === 'comma';
  return endsOpenList && !previousComplement.connective;
}

function attachToLastFood(complement: Complement, modifier: NounModifier): Complement {
  const conjuncts = complement.conjuncts.map(({ conjunction, nounPhrase }, index, { length }) => ({
    conjunction,
    nounPhrase:
      index < length - 1 ? nounPhrase : { ...nounPhrase, modifiers: [...nounPhrase.modifiers, modifier] },
  }));
  return { ...complement, conjuncts };
}

/**
 * Turns a complement into a modifier of one food where it would otherwise change its meaning. A template that starts
 * with its object would put that object before every food of the clause.
 */
export function attachComplements(
  complements: readonly Complement[],
  context: GenerationContext,
): readonly Complement[] {
  if (complements.length < 2) return complements;
  const attachedComplements: Complement[] = [];
  attachAccompaniments(complements, context).forEach((complement, index, sourceComplements) => {
    const { connective, conjuncts } = complement;
    const previousComplement = sourceComplements[index - 1];
    const isAttached =
      connective &&
      previousComplement &&
      previousComplement === attachedComplements[attachedComplements.length - 1] &&
      selectComplementTemplate(complement, index, context).startsWithObject &&
      describesLastFood(complement, previousComplement);
    if (isAttached)
      attachedComplements.splice(
        -1,
        1,
        attachToLastFood(previousComplement, { relation: connective, conjuncts }),
      );
    else attachedComplements.push(complement);
  });
  return attachedComplements;
}
