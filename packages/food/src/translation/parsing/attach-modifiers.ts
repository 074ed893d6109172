import { findHeadNoun, findOnlyPhrase, type NounModifier, type NounPhrase } from '../syntax-tree';
import { isDish, isFood } from '../word-predicates';

/** The dish inside a phrase that names only how it is served: the tempura of "天ぷら盛り合わせ". */
export function findServedDish(nounPhrase: NounPhrase): NounPhrase | undefined {
  const dish = findOnlyPhrase(nounPhrase.modifiers[0]?.conjuncts);
  return !isFood(findHeadNoun(nounPhrase)) && isDish(findHeadNoun(dish)) ? dish : undefined;
}

/** Where either side has no noun ("鮭の塩焼き", "alla romana"), its adjectives join the other side. */
export function attachModifier(head: NounPhrase, modifier: NounModifier): NounPhrase {
  const onlyPhrase = findOnlyPhrase(modifier.conjuncts);
  const hasTwoNouns = head.nouns.length > 0 && onlyPhrase?.nouns.length !== 0;
  if (!onlyPhrase || hasTwoNouns || (head.quantity && onlyPhrase.quantity)) {
    return { ...head, modifiers: [...head.modifiers, modifier] };
  }
  return {
    quantity: head.quantity ?? onlyPhrase.quantity,
    nouns: [...head.nouns, ...onlyPhrase.nouns],
    adjectives: [...head.adjectives, ...onlyPhrase.adjectives],
    modifiers: [...head.modifiers, ...onlyPhrase.modifiers],
  };
}

/** Attaches the prawns of "えびの天ぷら盛り合わせ" to the tempura, or to `head` itself if it has no such dish. */
export function attachToServedDish(head: NounPhrase, modifier: NounModifier): NounPhrase {
  const servedDish = findServedDish(head);
  if (!servedDish) return attachModifier(head, modifier);
  servedDish.modifiers.push(modifier);
  return head;
}
