import { getGrammar } from '../../lexicon/load-dictionary';
import { hasTrait } from '../food-traits';
import type { Template } from '../grammar/parse-template';
import { findEnglishName } from '../names/english-names';
import {
  type Complement,
  findFirstNoun,
  findHeadNoun,
  findOnlyPhrase,
  isAttributive,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import type { Word } from '../word';
import {
  hasKind,
  isCompositeFood,
  isDish,
  isFood,
  isMeatOrSeafood,
  isPart,
  isPasta,
} from '../word-predicates';
import { findTemplate, type GenerationContext, listConnectiveKeys } from './generation-context';

/** Whether words follow the phrase's noun, so that it cannot stand directly before another noun. */
function hasTrailingWords({ quantity, nouns, adjectives, modifiers }: NounPhrase): boolean {
  return (
    [...nouns, ...adjectives].some(
      ({ entry, scope }) => entry.position === 'after' || scope === 'complement',
    ) ||
    nouns.some(({ entry }) => entry.isPortion && !quantity) ||
    !modifiers.every(isAttributive)
  );
}

function isDescribedDish(head: Word): boolean {
  return (
    head.nameOrigin === 'english' &&
    isDish(head) &&
    findEnglishName(head.foodId ?? '')?.isDescription === true
  );
}

/** Before its head, a flavour reads well only when it is short and alone ("mushroom risotto"), and never with pasta. */
function isShortFlavour(nounPhrase: NounPhrase, head: Word, { conjuncts }: NounModifier): boolean {
  const flavour = findOnlyPhrase(conjuncts);
  if (!flavour || flavour.modifiers.length > 0 || isPasta(head)) return false;
  // Before a plain food only a seasoning reads as its flavour: "garlic prawns", but not "oil beans".
  const isPlainFood = isMeatOrSeafood(head) || hasTrait(head, 'species');
  if (isPlainFood && !isCompositeFood(head) && !hasTrait(findHeadNoun(flavour), 'seasoning')) return false;
  const isOneWord =
    flavour.adjectives.length + nounPhrase.adjectives.length === 0 &&
    !findHeadNoun(flavour)?.entry.name.includes(' ');
  const isAlone =
    nounPhrase.modifiers.length === 1 && !nounPhrase.adjectives.some((word) => hasTrait(word, 'method'));
  return isAlone && (isOneWord || hasTrait(head, 'flavoured') || hasTrait(head, 'assembled'));
}

function listFlavourKeys(
  nounPhrase: NounPhrase,
  head: Word,
  modifier: NounModifier,
  { grammar }: GenerationContext,
): string[] {
  const isCookedInDrink =
    (isMeatOrSeafood(head) || isPart(head)) &&
    modifier.conjuncts.every((conjunct) => hasKind(findHeadNoun(conjunct.nounPhrase), 'drink'));
  if (grammar.modifierPosition === 'before' && isCookedInDrink) return ['in'];
  if (grammar.modifierPosition === 'after' || isShortFlavour(nounPhrase, head, modifier))
    return ['flavoured', 'of'];
  const isMixedIn = hasTrait(head, 'flavoured') || hasTrait(head, 'precedes_name');
  return isMixedIn && nounPhrase.modifiers.length === 1 ? ['flavoured', 'with'] : ['with'];
}

/** Whether the head is made from the noun, or the noun is no food. Otherwise the noun is one of its ingredients. */
function isSourceNoun(head: Word, { conjuncts }: NounModifier): boolean {
  const noun = findFirstNoun(conjuncts);
  if (!isFood(noun) && !isPart(noun)) return true;
  if (isDish(head))
    return hasTrait(head, 'side_dish') && hasKind(noun, 'vegetable') && !hasTrait(noun, 'seasoning');
  return isMeatOrSeafood(noun) && conjuncts.length === 1 && !hasTrait(head, 'assembled');
}

function listMaterialKeys(head: Word, modifier: NounModifier, context: GenerationContext): string[] {
  const { templates, modifierPosition } = context.grammar;
  const noun = findFirstNoun(modifier.conjuncts);
  // Where "of" is generated as "with", it must not be used for a place, or for what a food is made from.
  const generatesOfAsWith = templates.of === templates.with;
  if (generatesOfAsWith && hasTrait(head, 'dishware')) return ['of'];
  if (isPart(head) || (generatesOfAsWith && isSourceNoun(head, modifier))) return ['part_of', 'of'];
  if (!isFood(noun) && !isPart(noun)) return ['of'];

  // A juxtaposed noun would modify the last word of a multi-word name, or read as a species: "mushroom garlic".
  const { literalText, endsWithObject, cases } = findTemplate(['of'], [], context);
  const isSeasonedSpecies = hasTrait(head, 'species') && hasTrait(noun, 'seasoning');
  if (endsWithObject && literalText === ' ' && (head.entry.name.includes(' ') || isSeasonedSpecies))
    return ['flavoured', 'of'];
  // Only a general preposition such as "de" can introduce a filling. "Из" and "av" mean "made from".
  const hasGeneralPreposition = modifierPosition === 'after' && !cases.object;
  const isFilled = (hasTrait(head, 'precedes_name') || hasKind(head, 'sandwich')) && !isDish(noun);
  if (isFilled && endsWithObject && !hasGeneralPreposition) return ['flavoured', 'with'];

  const sourceMarksFlavour = getGrammar(context.languages.from).markers.flavoured !== undefined;
  const isFlavour = hasTrait(head, 'flavoured') && (!sourceMarksFlavour || hasKind(head, 'dessert'));
  return isFlavour && templates.flavoured !== templates.with ? ['flavoured', 'of'] : ['of'];
}

function listModifierKeys(
  nounPhrase: NounPhrase,
  modifier: NounModifier,
  context: GenerationContext,
): string[] {
  const head = findHeadNoun(nounPhrase);
  if (!isAttributive(modifier)) return listConnectiveKeys(modifier.relation);
  if (hasTrait(findFirstNoun(modifier.conjuncts), 'manner') && (!head || isFood(head))) return ['comma'];
  if (!head || context.separatesNouns) return ['with'];
  if (head.entry.isPortion) return ['portion_of', 'part_of', 'of'];

  const isPlainPrefix =
    context.grammar.modifierPosition === 'before' && findTemplate(['of'], [], context).literalText === ' ';
  const hasLongOperand =
    isDescribedDish(head) ||
    (modifier.conjuncts.length > 2 && head.entry.name.includes(' ') && !hasKind(head, 'dessert')) ||
    modifier.conjuncts.some((conjunct) => hasTrailingWords(conjunct.nounPhrase));
  if (isPlainPrefix && hasLongOperand) return isFood(head) ? ['with'] : ['portion_of', 'of'];
  if (isPlainPrefix && hasTrait(head, 'assortment') && modifier.conjuncts.length > 1)
    return ['portion_of', 'of'];
  return modifier.relation === 'flavoured'
    ? listFlavourKeys(nounPhrase, head, modifier, context)
    : listMaterialKeys(head, modifier, context);
}

/** Selects the template that joins a modifier to its head. */
export function selectModifierTemplate(
  nounPhrase: NounPhrase,
  modifier: NounModifier,
  context: GenerationContext,
): Template {
  const keys = listModifierKeys(nounPhrase, modifier, context);
  const template = findTemplate(keys, modifier.conjuncts, context);
  // A postposition inside the object of another would be doubled: "クリーム添え添え".
  const isPostposition = typeof template.parts[template.parts.length - 1] === 'string';
  const isNested = keys[0] === 'with' && isPostposition && context.isObject && !context.separatesNouns;
  return isNested ? findTemplate(['flavoured', 'with'], modifier.conjuncts, context) : template;
}

/** A noun-modifying marker that has no noun to modify is generated as a plain preposition, or not at all. */
function listComplementKeys({ connective }: Complement, index: number): string[] {
  if (connective === 'of') return index > 0 ? ['portion_of', 'of'] : [];
  if (connective === 'flavoured') return ['with'];
  return connective ? listConnectiveKeys(connective) : [];
}

/** Selects the template that joins the complement at `index` of its clause to those before it. */
export function selectComplementTemplate(
  complement: Complement,
  index: number,
  context: GenerationContext,
): Template {
  return findTemplate(listComplementKeys(complement, index), complement.conjuncts, context);
}
