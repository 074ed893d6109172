import { getIdentityIds, isKindOf } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import { getGrammar } from '../lexicon/load-dictionary';
import { isPart } from './build-noun-phrase';
import type { Template } from './fill-template';
import {
  findHeadNoun,
  findTemplate,
  type GenerationContext,
  type NamedWord,
  nameWord,
} from './generation-context';
import type { Conjunct, NounModifier, NounPhrase } from './syntax-tree';

/** A noun phrase's modifiers, grouped by the construction that the target language uses for each. */
export interface ModifierPlan {
  /** Ordered outwards from the noun, an order that languages share whichever side they use. */
  adjectives: NamedWord[];
  /** Nouns that join the head in a closed compound, outermost first. */
  compoundParts: NamedWord[];
  templateModifiers: { template: Template; conjuncts: Conjunct[] }[];
}

/** These are flavoured with a food rather than made of it: "glace à la vanille". */
const FLAVOURED_KIND_IDS = [
  'dessert',
  'tart',
  'risotto',
  'pizza',
  'pasta',
  'omelette',
  'sandwich',
  'tea',
  'yoghurt',
];

function listTemplateKeys(
  nounPhrase: NounPhrase,
  modifier: NounModifier,
  context: GenerationContext,
): string[] {
  const head = findHeadNoun(nounPhrase);
  if (context.keepsNounsApart || modifier.relation === 'with') return ['with'];
  if (head && nameWord(head, context).entry.isPortion) return ['portion_of', 'part_of', 'of'];
  const takesFlavour = head?.foodId && hasCommonId(getIdentityIds(head.foodId), FLAVOURED_KIND_IDS);
  const { flavoured, with: withTemplate, of: ofTemplate } = context.grammar.templates;
  if (modifier.relation === 'flavoured') {
    if (takesFlavour && flavoured) return ['flavoured'];
    // Before its head, a flavour reads well only when it is short and alone ("mushroom risotto"), and never with pasta.
    const needsPreposition =
      (head?.foodId !== undefined && isKindOf(head.foodId, 'pasta')) ||
      nounPhrase.modifiers.length + nounPhrase.adjectives.length > 1 ||
      modifier.conjuncts.length > 1 ||
      modifier.conjuncts.some((conjunct) => conjunct.nounPhrase.modifiers.length > 0);
    return needsPreposition && context.grammar.modifierPosition === 'before' ? ['with'] : ['flavoured', 'of'];
  }
  if (isPart(head)) return ['part_of', 'of'];
  // A juxtaposed noun would modify the last word of a multi-word name instead of the whole name.
  if (ofTemplate === '{head} {object}' && head && nameWord(head, context).entry.name.includes(' '))
    return ['flavoured', 'of'];
  const sourceMarksFlavour = getGrammar(context.languages.from).markers.flavoured !== undefined;
  return takesFlavour &&
    (!sourceMarksFlavour || isKindOf(head.foodId ?? '', 'dessert')) &&
    flavoured !== withTemplate
    ? ['flavoured', 'of']
    : ['of'];
}

/** The plan of a modifier that needs no template, with its own noun as the last compound part. */
function flattenModifier({ conjuncts }: NounModifier, context: GenerationContext): ModifierPlan | undefined {
  const nounPhrase = conjuncts.length === 1 ? conjuncts[0]?.nounPhrase : undefined;
  const [noun, ...appositions] = nounPhrase?.nouns ?? [];
  if (!nounPhrase || !noun?.foodId || appositions.length > 0 || nounPhrase.quantity) return undefined;
  const plan = planModifiers(nounPhrase, context);
  if (plan.templateModifiers.length > 0) return undefined;
  return { ...plan, compoundParts: [...plan.compoundParts, nameWord(noun, context)] };
}

function findRelationalAdjective({ adjectives, compoundParts }: ModifierPlan): NamedWord | undefined {
  const [part] = compoundParts;
  if (!part?.entry.adjective || compoundParts.length > 1 || adjectives.length > 0) return undefined;
  return { word: part.word, entry: { name: part.entry.adjective } };
}

function canFormCompound(
  head: NamedWord,
  chain: ModifierPlan,
  { relation }: NounModifier,
  { grammar }: GenerationContext,
): boolean {
  if (!grammar.joinsCompounds || !head.word.foodId || head.entry.name.includes(' ')) return false;
  if (relation === 'flavoured' && !isKindOf(head.word.foodId, 'dish') && !isKindOf(head.word.foodId, 'sauce'))
    return false;
  // The adjectives of "fillet of smoked trout" can move to the head; those of "soup of smoked trout" cannot.
  if (chain.adjectives.length > 0 && !isPart(head.word)) return false;
  return chain.compoundParts.every(({ entry }) => !(entry.modifier ?? entry.name).includes(' '));
}

export function planModifiers(nounPhrase: NounPhrase, context: GenerationContext): ModifierPlan {
  const [firstNoun] = nounPhrase.nouns;
  const head = firstNoun && nameWord(firstNoun, context);
  const getDistance = ({ word }: NamedWord): number => Math.abs(word.start - (firstNoun?.start ?? 0));
  const adjectives = nounPhrase.adjectives
    .map((word) => nameWord(word, context))
    .sort((first, second) => getDistance(first) - getDistance(second));
  const plan: ModifierPlan = { adjectives, compoundParts: [], templateModifiers: [] };

  for (const modifier of nounPhrase.modifiers) {
    const needsTemplate =
      !head || head.entry.isPortion || context.keepsNounsApart || modifier.relation === 'with';
    const chain = needsTemplate ? undefined : flattenModifier(modifier, context);
    const relationalAdjective = chain && modifier.relation === 'of' && findRelationalAdjective(chain);
    if (relationalAdjective) {
      plan.adjectives.unshift(relationalAdjective);
    } else if (
      head &&
      chain &&
      plan.compoundParts.length === 0 &&
      canFormCompound(head, chain, modifier, context)
    ) {
      plan.adjectives.unshift(...chain.adjectives);
      plan.compoundParts = chain.compoundParts;
    } else {
      const { conjuncts } = modifier;
      const template = findTemplate(listTemplateKeys(nounPhrase, modifier, context), conjuncts, context);
      plan.templateModifiers.push({ template, conjuncts });
    }
  }
  return plan;
}
