import { hasTrait } from '../food-traits';
import { findByKeys, type GrammaticalFeatures, listFormKeys } from '../grammar/form-keys';
import { type Conjunct, findHeadNoun, isCoordination, type NounPhrase } from '../syntax-tree';
import type { Word } from '../word';
import { isPart } from '../word-predicates';
import { fillTemplate } from './fill-template';
import { type Fragment, joinWithSpaces } from './fragments';
import {
  type AdjectiveSlot,
  generateAdjective,
  getAgreementFeatures,
  selectAdjectiveSlot,
} from './generate-adjectives';
import { generateNouns } from './generate-nouns';
import { findTemplate, type GenerationContext, getFeatures } from './generation-context';
import { planModifiers, type TemplateModifier } from './plan-modifiers';

/** The case of a template's object that has the case of the whole phrase, as the last noun of an Arabic construct does. */
const INHERITED_CASE = 'inherited';

function applyModifiers(
  core: Fragment[],
  modifiers: readonly TemplateModifier[],
  phraseCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  return modifiers.reduce((head, modifier) => {
    const { template, conjuncts } = modifier;
    const objectCase =
      isCoordination(modifier) || template.cases.object === INHERITED_CASE
        ? phraseCase
        : template.cases.object;
    return fillTemplate(template, { head, object: generateList(conjuncts, objectCase, context) });
  }, core);
}

/** A numeral agrees with its noun only by the forms that its entry lists. */
function generateQuantity(quantity: Word, { grammaticalCase, gender }: GrammaticalFeatures): Fragment {
  const formKeys = [grammaticalCase, undefined].flatMap((prefix) =>
    listFormKeys(prefix, { gender, isPlural: false }),
  );
  return { text: findByKeys(quantity.entry.forms, formKeys) ?? quantity.entry.name, word: quantity };
}

function generateNounPhrase(
  nounPhrase: NounPhrase,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const { quantity, adjectives, modifiers } = nounPhrase;
  if (!quantity && adjectives.length + modifiers.length === 0)
    return generateNouns(nounPhrase, [], grammaticalCase, context);

  const plan = planModifiers(nounPhrase, context);
  const head = findHeadNoun(nounPhrase);
  const slots: Record<AdjectiveSlot, Fragment[][]> = {
    before_phrase: [],
    before_noun: [],
    after_noun: [],
    after_phrase: [],
    predicate: [],
  };
  for (const adjective of plan.adjectives) {
    const slot = selectAdjectiveSlot(adjective, head, plan, context);
    const features = getAgreementFeatures(slot, head, grammaticalCase, context);
    const fragments = generateAdjective(adjective, features, context);
    if (slot === 'before_phrase' || slot === 'before_noun') slots[slot].unshift(fragments);
    else slots[slot].push(fragments);
  }
  // The number of "three scoops of ice cream" stays beside the scoops where they follow the ice cream.
  const quantitySlot =
    head?.entry.isPortion && slots.before_phrase.length === 0 ? 'before_noun' : 'before_phrase';
  if (quantity) slots[quantitySlot].unshift([generateQuantity(quantity, getFeatures(head, grammaticalCase))]);

  const headCase = plan.attributes[0]?.template.cases.head ?? grammaticalCase;
  const nouns = generateNouns(nounPhrase, plan.compoundParts, headCase, context);
  const core = joinWithSpaces([...slots.before_noun, nouns, ...slots.after_noun], context.grammar);
  const phrase = joinWithSpaces(
    [
      ...slots.before_phrase,
      applyModifiers(core, plan.attributes, grammaticalCase, context),
      ...slots.after_phrase,
      ...slots.predicate,
    ],
    context.grammar,
  );
  return applyModifiers(phrase, plan.complements, grammaticalCase, { ...context, isObject: true });
}

/** An adjective of a whole list moves to its first element if the target language puts it before the noun. */
function moveListAdjectives(
  conjuncts: readonly Conjunct[],
  { grammar }: GenerationContext,
): readonly Conjunct[] {
  const [first, second] = conjuncts;
  if (!first || !second?.nounPhrase.adjectives.some(({ scope }) => scope === 'list')) return conjuncts;
  const isMoved = ({ scope, entry }: Word): boolean =>
    scope === 'list' && (entry.position ?? grammar.adjectivePosition) === 'before';
  const { adjectives } = second.nounPhrase;
  return [
    {
      ...first,
      nounPhrase: {
        ...first.nounPhrase,
        adjectives: [...first.nounPhrase.adjectives, ...adjectives.filter(isMoved)],
      },
    },
    {
      ...second,
      nounPhrase: { ...second.nounPhrase, adjectives: adjectives.filter((word) => !isMoved(word)) },
    },
    ...conjuncts.slice(2),
  ];
}

/** Whether the conjunct measures the food before it, as in "parmigiano 24 mesi" and "餃子6個". */
function isMeasure({ conjunction, nounPhrase }: Conjunct, previousPhrase: NounPhrase | undefined): boolean {
  if (conjunction !== 'space' || !nounPhrase.quantity || nounPhrase.modifiers.length > 0) return false;
  const unit = findHeadNoun(nounPhrase);
  const followsNoun = findHeadNoun(previousPhrase)?.role === 'noun';
  return followsNoun && nounPhrase.adjectives.length === 0 && (hasTrait(unit, 'unit') || isPart(unit));
}

export function generateList(
  conjuncts: readonly Conjunct[],
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  // A language may join all the elements of "a, b and c" alike, by its `serial_` templates.
  const isSerial =
    conjuncts[1]?.conjunction === 'comma' && conjuncts[conjuncts.length - 1]?.conjunction === 'and';
  const fragments: Fragment[] = [];
  moveListAdjectives(conjuncts, context).forEach((conjunct, index) => {
    const { conjunction, nounPhrase } = conjunct;
    const phrase = generateNounPhrase(nounPhrase, grammaticalCase, context);
    if (index === 0) {
      fragments.push(...phrase);
    } else if (isMeasure(conjunct, conjuncts[index - 1]?.nounPhrase)) {
      fragments.push({ text: ' (' }, ...generateNounPhrase(nounPhrase, undefined, context), { text: ')' });
    } else {
      const template = findTemplate(
        isSerial ? [`serial_${conjunction}`, conjunction] : [conjunction],
        [],
        context,
      );
      fragments.push({ text: template.literalText }, ...phrase);
    }
  });
  return fragments;
}
