import { getComposition } from '../graph/composition';
import { getFoodEntry, isKindOf, isMenuWord } from '../graph/food-graph';
import type { LanguageCode } from '../languages';
import { foldText } from '../lexicon/fold-text';
import { findNameEntry } from '../lexicon/food-names';
import { getGrammar } from '../lexicon/load-dictionary';
import { inflectAdjective } from './inflect-name';
import type { Conjunct, NounModifier, NounPhrase, Word } from './syntax-tree';

// prettier-ignore
const COOKING_METHOD_IDS = new Set<string | undefined>([
  'baked', 'braised', 'breaded', 'confit_cooked', 'fried', 'glazed', 'grilled', 'pan_fried', 'roasted', 'stewed',
]);

/** Where either side has no noun ("鮭の塩焼き", "alla romana"), its adjectives join the other side. */
export function attachModifier(head: NounPhrase, modifier: NounModifier): NounPhrase {
  const onlyPhrase = modifier.conjuncts.length === 1 ? modifier.conjuncts[0]?.nounPhrase : undefined;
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

function hasAgreement(adjective: Word, noun: Word | undefined, language: LanguageCode): boolean {
  const adjectiveEntry = adjective.foodId && findNameEntry(adjective.foodId, language);
  const nounEntry = noun?.foodId && findNameEntry(noun.foodId, language);
  if (!adjectiveEntry || !nounEntry) return false;
  const features = { gender: nounEntry.gender, isPlural: nounEntry.isPlural ?? noun.isPlural ?? false };
  return (
    foldText(inflectAdjective(adjectiveEntry, features, getGrammar(language))) === foldText(adjective.text)
  );
}

/** In "quesos de oveja curados" the adjective follows the modifier but agrees with the head. */
export function raiseAdjectives(head: NounPhrase, { conjuncts }: NounModifier, language: LanguageCode): void {
  const lastPhrase = conjuncts[conjuncts.length - 1]?.nounPhrase;
  if (!lastPhrase?.nouns.length || getGrammar(language).adjectivePosition !== 'after') return;
  const isCutOfMeat = head.nouns.some(
    ({ foodId }) => foodId && isMenuWord(foodId) && getFoodEntry(foodId).sources?.includes('meat'),
  );
  const belongsToHead = (adjective: Word): boolean =>
    hasAgreement(adjective, head.nouns[0], language) &&
    (adjective.text.includes(' ') ||
      (isCutOfMeat && COOKING_METHOD_IDS.has(adjective.foodId)) ||
      !hasAgreement(adjective, lastPhrase.nouns[0], language));
  head.adjectives.push(...lastPhrase.adjectives.filter(belongsToHead));
  lastPhrase.adjectives = lastPhrase.adjectives.filter((adjective) => !belongsToHead(adjective));
}

/** Whether the phrase could be one of several ingredients that name a dish. A side dish could not. */
export function isPlainIngredient({ nouns, modifiers, quantity }: NounPhrase): boolean {
  if (quantity || modifiers.length > 0 || nouns.length === 0) return false;
  return nouns.every(({ foodId }) => foodId && !isMenuWord(foodId) && !isKindOf(foodId, 'dish'));
}

/** In "spinach and ricotta ravioli" the nouns before the last conjunct modify its head too. */
export function mergeLeadingModifiers(conjuncts: Conjunct[]): Conjunct[] {
  const leadingConjuncts = conjuncts.slice(0, -1);
  const lastConjunct = conjuncts[conjuncts.length - 1];
  const headId = lastConjunct?.nounPhrase.nouns[0]?.foodId;
  const modifier = lastConjunct?.nounPhrase.modifiers.slice(-1)[0];
  if (lastConjunct?.conjunction !== 'and' || !headId || !modifier || !getComposition(headId).isComposite)
    return conjuncts;
  const leadingPhrases = leadingConjuncts.map(({ nounPhrase }) => nounPhrase);
  const leadingNouns = leadingPhrases.flatMap(({ nouns }) => nouns);
  if (!leadingPhrases.every(isPlainIngredient) || leadingNouns.some(({ isPlural }) => isPlural))
    return conjuncts;

  for (const noun of leadingNouns) noun.isPlural = undefined;
  modifier.conjuncts = [
    ...leadingConjuncts,
    ...modifier.conjuncts.map(({ nounPhrase }): Conjunct => ({ conjunction: 'and', nounPhrase })),
  ];
  return [lastConjunct];
}
