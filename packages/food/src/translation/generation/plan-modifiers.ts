import { hasTrait } from '../food-traits';
import type { Template } from '../grammar/parse-template';
import {
  type Conjunct,
  createList,
  findHeadNoun,
  findOnlyPhrase,
  isAttributive,
  isCoordination,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import type { Word } from '../word';
import { hasKind, isPart, isPasta, isStockPhrase } from '../word-predicates';
import { findTemplate, type GenerationContext, listConnectiveKeys } from './generation-context';
import { selectModifierTemplate } from './select-template';

export interface TemplateModifier extends NounModifier {
  template: Template;
}

/** A noun phrase's modifiers, grouped by the construction that the target language uses for each. */
export interface ModifierPlan {
  /** Ordered outwards from the noun, an order that languages share whichever side they use. */
  adjectives: Word[];
  /** Nouns that join the head in a closed compound, outermost first. */
  compoundParts: Word[];
  /** These bind to the noun more closely than its adjectives do: "of lamb". */
  attributes: TemplateModifier[];
  /** These enclose the noun with its adjectives: "with potatoes". */
  complements: TemplateModifier[];
}

/** A longer compound of a dish and its flavour reads better with a preposition. */
const MAX_FLAVOUR_COMPOUND_LENGTH = 20;

/** The plan of a modifier that needs no template, with its own noun as the last compound part. */
function flattenModifier({ conjuncts }: NounModifier, context: GenerationContext): ModifierPlan | undefined {
  const nounPhrase = findOnlyPhrase(conjuncts);
  const noun = nounPhrase?.nouns.length === 1 ? nounPhrase.nouns[0] : undefined;
  if (!nounPhrase || !noun || nounPhrase.quantity) return undefined;
  if (!context.grammar.joinsCompounds && !noun.entry.adjective) return undefined;
  const plan = planModifiers(nounPhrase, context);
  if (plan.attributes.length + plan.complements.length > 0) return undefined;
  plan.compoundParts.push(noun);
  return plan;
}

function findRelationalAdjective({ adjectives, compoundParts }: ModifierPlan): Word | undefined {
  const [part] = compoundParts;
  if (!part?.entry.adjective || compoundParts.length > 1 || adjectives.length > 0) return undefined;
  return { ...part, entry: { name: part.entry.adjective } };
}

/** "Pilzrisotto" and "Safranreis" are compounds, but pasta and "ham glazed with honey" take a preposition. */
function takesFlavourCompound({ adjectives }: NounPhrase, head: Word, flavour: Word | undefined): boolean {
  if (isPasta(head)) return false;
  if (hasKind(head, 'dish') || hasTrait(head, 'assembled')) return true;
  const isSpice = hasTrait(flavour, 'seasoning') && !hasKind(flavour, 'drink') && !hasKind(flavour, 'sauce');
  return isSpice && !adjectives.some((adjective) => hasTrait(adjective, 'method'));
}

function canFormCompound(
  nounPhrase: NounPhrase,
  head: Word,
  chain: ModifierPlan,
  { relation }: NounModifier,
): boolean {
  const compound =
    chain.compoundParts.map(({ entry }) => entry.modifier ?? entry.name).join('') + head.entry.name;
  if (compound.includes(' ')) return false;
  // The adjectives of "fillet of smoked trout" can move to the head; those of "soup of smoked trout" cannot.
  if (chain.adjectives.length > 0 && (!isPart(head) || hasTrait(head, 'assortment'))) return false;
  if (relation === 'of') return true;
  return (
    compound.length <= MAX_FLAVOUR_COMPOUND_LENGTH &&
    takesFlavourCompound(nounPhrase, head, chain.compoundParts[0])
  );
}

function sortAdjectives(adjectives: readonly Word[], head: Word | undefined): Word[] {
  if (adjectives.length < 2) return [...adjectives];
  const getRank = (word: Word): number => {
    if (hasTrait(word, 'origin')) return 0;
    return isStockPhrase(word) || word.scope === 'complement' ? 2 : 1;
  };
  const getDistance = ({ start }: Word): number => Math.abs(start - (head?.start ?? 0));
  // The words of an English name share one source range, and are in English order.
  return [...adjectives]
    .reverse()
    .sort((first, second) => getRank(first) - getRank(second) || getDistance(first) - getDistance(second));
}

function isPlainList(conjuncts: readonly Conjunct[]): boolean {
  return conjuncts.slice(1).every(({ conjunction }) => conjunction === 'and' || conjunction === 'comma');
}

/** Joins "with ricotta" and "with butter and sage" into one list, unless either offers a choice. */
function mergeModifier(modifiers: TemplateModifier[], modifier: TemplateModifier): void {
  const { template, conjuncts } = modifier;
  const previousModifier = modifiers[modifiers.length - 1];
  if (
    previousModifier?.template === template &&
    isPlainList(previousModifier.conjuncts) &&
    isPlainList(conjuncts)
  )
    previousModifier.conjuncts = createList(
      [...previousModifier.conjuncts, ...conjuncts].map(({ nounPhrase }) => nounPhrase),
    );
  else modifiers.push(modifier);
}

function addTemplateModifier(
  plan: ModifierPlan,
  { relation, conjuncts }: NounModifier,
  template: Template,
  context: GenerationContext,
): void {
  const modifier = { relation, template, conjuncts };
  const isComplement = ['with', 'in', 'comma'].some(
    (key) => template === findTemplate([key], conjuncts, context),
  );
  if (!isComplement && (isAttributive(modifier) || isCoordination(modifier))) {
    if (relation === 'flavoured' && template.endsWithObject) mergeModifier(plan.attributes, modifier);
    else plan.attributes.push(modifier);
    return;
  }
  // In "Pastete mit Steak und Ale, dazu Püree" one list would put the side dish into the filling.
  const filling = plan.complements.find(
    (complement) => complement.relation === 'of' && complement.conjuncts.length > 1,
  );
  if (filling && relation === 'with')
    modifier.template = findTemplate(listConnectiveKeys('served_with'), conjuncts, context);
  mergeModifier(plan.complements, modifier);
}

/** An adjective that has a `modifier` form becomes the first part of the compound: "Babykartoffeln", "Tagessuppe". */
function compoundAdjective(plan: ModifierPlan, head: Word): void {
  const adjective = plan.adjectives.find(
    ({ entry, adverb, coordinate }) => entry.modifier && !adverb && !coordinate,
  );
  if (!adjective || !head.foodId || head.entry.name.includes(' ')) return;
  plan.adjectives = plan.adjectives.filter((word) => word !== adjective);
  plan.compoundParts.unshift(adjective);
}

export function planModifiers(nounPhrase: NounPhrase, context: GenerationContext): ModifierPlan {
  const head = findHeadNoun(nounPhrase);
  const adjectives = sortAdjectives(nounPhrase.adjectives, head);
  const plan: ModifierPlan = { adjectives, compoundParts: [], attributes: [], complements: [] };

  for (const modifier of nounPhrase.modifiers) {
    const needsTemplate = !head || head.entry.isPortion || context.separatesNouns || !isAttributive(modifier);
    const chain = needsTemplate ? undefined : flattenModifier(modifier, context);
    const takesAdjective = modifier.relation === 'of' || (hasTrait(head, 'flavoured') && !isPasta(head));
    const relationalAdjective = chain && takesAdjective && findRelationalAdjective(chain);
    const canAddCompound =
      context.grammar.joinsCompounds &&
      plan.compoundParts.length === 0 &&
      (modifier.relation === 'of' || plan.complements.length === 0);
    if (relationalAdjective) {
      plan.adjectives.unshift(relationalAdjective);
    } else if (head && chain && canAddCompound && canFormCompound(nounPhrase, head, chain, modifier)) {
      plan.adjectives.unshift(...chain.adjectives);
      plan.compoundParts = chain.compoundParts;
    } else {
      addTemplateModifier(plan, modifier, selectModifierTemplate(nounPhrase, modifier, context), context);
    }
  }
  if (head && context.grammar.joinsCompounds) compoundAdjective(plan, head);
  return plan;
}
