import { needsPreposition } from '../../lexicon/word-order';
import type { GrammaticalFeatures } from '../grammar/form-keys';
import { inflectAdjective, inflectNoun } from '../grammar/inflect-name';
import type { Word } from '../word';
import { isPart, isStockPhrase } from '../word-predicates';
import { type Fragment, joinWithSpaces } from './fragments';
import { appendVarietyNames } from './generate-nouns';
import { findTemplate, type GenerationContext, getFeatures } from './generation-context';
import type { ModifierPlan } from './plan-modifiers';

/** `noun` slots are inside the noun's attributes, and `phrase` slots outside.  A predicate follows the phrase. */
export type AdjectiveSlot = 'before_phrase' | 'before_noun' | 'after_noun' | 'after_phrase' | 'predicate';

function listCoordinates(adjective: Word): Word[] {
  const adjectives = [adjective];
  for (let next = adjective.coordinate; next; next = next.word.coordinate) adjectives.push(next.word);
  return adjectives;
}

/** In "トマトの冷製スープ" the adjective is a prefix of its noun, unless it ends in the attribute's own particle. */
function isPrefix({ entry }: Word, head: Word, { attributes }: ModifierPlan): boolean {
  const template = attributes[0]?.template;
  const particle = template?.startsWithObject ? template.literalText : '';
  return /^\p{L}+$/u.test(particle) && !entry.name.endsWith(particle) && !isPart(head);
}

export function selectAdjectiveSlot(
  adjective: Word,
  head: Word | undefined,
  plan: ModifierPlan,
  context: GenerationContext,
): AdjectiveSlot {
  if (!head) return 'predicate';
  const { adjectivePosition } = context.grammar;
  const positions = listCoordinates(adjective).map(({ entry }) => entry.position ?? adjectivePosition);
  if (positions.includes('before') && adjectivePosition === 'before') {
    const precedesComplement =
      adjective.scope === 'complement' && findTemplate(['in'], [], context).endsWithObject;
    if (context.grammar.wordSeparation !== 'none' && (precedesComplement || positions.includes('after')))
      return 'predicate';
  }
  if (!positions.includes('after')) return isPrefix(adjective, head, plan) ? 'before_noun' : 'before_phrase';

  // A one-word adjective stays next to its noun ("risotto cremoso ai funghi") where a preposition follows.
  const isJuxtaposed = plan.attributes.some(({ template }) => template.literalText.trim() === '');
  const isLong =
    adjective.entry.name.includes(' ') ||
    isStockPhrase(adjective) ||
    adjective.scope === 'complement' ||
    adjective.coordinate;
  return isJuxtaposed || isPart(head) || isLong ? 'after_phrase' : 'after_noun';
}

/** The features with which an adjective agrees, or undefined if it is not inflected. */
export function getAgreementFeatures(
  slot: AdjectiveSlot,
  head: Word | undefined,
  grammaticalCase: string | undefined,
  { grammar }: GenerationContext,
): GrammaticalFeatures | undefined {
  // The languages with closed compounds do not inflect a predicate: "Forelle gebraten in Butter".
  if (!head || (slot === 'predicate' && grammar.joinsCompounds)) return undefined;
  const features = getFeatures(head, grammaticalCase);
  if (!grammar.adjectiveForms?.definite || head.entry.isInvariant) return features;
  // A name that already has its article makes its adjectives definite: "زهر الكوسا المقلي".
  const definiteFeatures = { ...features, grammaticalCase: 'definite' };
  const { name } = head.entry;
  const isDefinite = name.includes(' ') && inflectNoun(head.entry, definiteFeatures, grammar) === name;
  return isDefinite ? definiteFeatures : features;
}

function generateWithAdverb(
  word: Word,
  features: GrammaticalFeatures | undefined,
  context: GenerationContext,
): Fragment[] {
  const { grammar } = context;
  const { entry, adverb } = word;
  const text = features ? inflectAdjective(entry, features, grammar) : entry.name;
  const adjective = appendVarietyNames([{ text, word }], context);
  if (!adverb) return adjective;
  // The languages that put every modifier after its head without a preposition do the same with adverbs.
  const isHeadInitial = grammar.adjectivePosition === 'after' && !needsPreposition(grammar);
  const position = adverb.entry.position ?? (isHeadInitial ? 'after' : 'before');
  const groups = [[{ text: adverb.entry.name, word: adverb }], adjective];
  return joinWithSpaces(position === 'before' ? groups : groups.reverse(), grammar);
}

/** Generates an adjective with its adverb and coordinates. Without `features` each has its dictionary form. */
export function generateAdjective(
  adjective: Word,
  features: GrammaticalFeatures | undefined,
  context: GenerationContext,
): Fragment[] {
  const fragments = generateWithAdverb(adjective, features, context);
  for (let next = adjective.coordinate; next; next = next.word.coordinate) {
    // Where the inflected form is a particle before the dictionary form ("のグリル"), only the first takes it.
    const isUninflected = context.grammar.wordSeparation === 'none';
    fragments.push(
      { text: findTemplate([`adjective_${next.conjunction}`, next.conjunction], [], context).literalText },
      ...generateWithAdverb(next.word, isUninflected ? undefined : features, context),
    );
  }
  return fragments;
}
