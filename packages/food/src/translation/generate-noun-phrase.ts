import type { Grammar, NameEntry } from '../data/data-schemas';
import { isDish, isPart } from './build-noun-phrase';
import { fillTemplate, type Fragment, getLiteralText } from './fill-template';
import {
  findHeadNoun,
  findTemplate,
  type GenerationContext,
  getFeatures,
  nameWord,
} from './generation-context';
import { inflectAdjective, inflectNoun } from './inflect-name';
import { type ModifierPlan, planModifiers } from './plan-modifiers';
import { findSharedName } from './resolve-variety';
import type { Conjunct, NounPhrase, Word } from './syntax-tree';
import { getUntranslatedName } from './target-name';

type AdjectiveSlot = 'before_phrase' | 'after_noun' | 'after_phrase';

/** Latin-script words keep a space between them even in a language that writes none. */
function joinWithSpaces(groups: readonly (readonly Fragment[])[], { wordSeparation }: Grammar): Fragment[] {
  const fragments: Fragment[] = [];
  for (const group of groups) {
    const previousFragment = fragments[fragments.length - 1];
    if (previousFragment && group[0]) {
      const boundary = previousFragment.text.slice(-1) + group[0].text.charAt(0);
      if (wordSeparation !== 'none' || /^\w\w$/.test(boundary)) fragments.push({ text: ' ' });
    }
    fragments.push(...group);
  }
  return fragments;
}

function generateNoun(word: Word, grammaticalCase: string | undefined, context: GenerationContext): Fragment {
  const features = getFeatures(word, grammaticalCase, context);
  return { word, text: inflectNoun(nameWord(word, context).entry, features, context.grammar) };
}

/** An untranslated name follows a dish ("pizza Zorblat"), and modifies any other food ("bomba rice"). */
function orderNouns({ nouns }: NounPhrase, { modifierPosition }: Grammar): Word[] {
  if (nouns.length === 1 || nouns.some(isDish)) return nouns;
  const names = nouns.filter(({ foodId }) => !foodId);
  const foods = nouns.filter(({ foodId }) => foodId);
  return modifierPosition === 'before' ? [...names, ...foods] : [...foods, ...names];
}

/** Follows the general name of each variety with its own: "blue cheese (cabrales)". */
function appendVarietyNames(fragments: readonly Fragment[], { languages }: GenerationContext): Fragment[] {
  const notes = fragments.flatMap(({ word }): Fragment[] => {
    if (!word?.isVariety || !word.foodId || findSharedName(word.text, word.foodId, languages.to)) return [];
    const ownName: Word = { ...word, role: 'unknown', foodId: undefined, isVariety: false };
    return [{ text: ' (' }, { word: ownName, text: getUntranslatedName(word, languages) }, { text: ')' }];
  });
  return [...fragments, ...notes];
}

/** The compound parts, the head noun and its appositions. */
function generateNouns(
  nounPhrase: NounPhrase,
  { compoundParts }: ModifierPlan,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const head = findHeadNoun(nounPhrase);
  const nouns = orderNouns(nounPhrase, context.grammar).map((word, index) => {
    const fragment = generateNoun(word, word === head ? grammaticalCase : undefined, context);
    const isBracketed = context.keepsNounsApart && index > 0 && word.foodId;
    return isBracketed ? [{ text: '(' }, fragment, { text: ')' }] : [fragment];
  });
  const stems = compoundParts.map(({ word }) => generateNoun(word, 'modifier', context));
  const fragments = [...stems, ...joinWithSpaces(nouns, context.grammar)].map((fragment, index) => {
    const previousStem = stems[index - 1];
    if (!previousStem || previousStem.text.endsWith('-')) return fragment;
    return { ...fragment, text: fragment.text.charAt(0).toLowerCase() + fragment.text.slice(1) };
  });
  return appendVarietyNames(fragments, context);
}

/** A one-word adjective stays next to its noun ("risotto cremoso ai funghi") where a preposition follows. */
function selectAdjectiveSlot(
  adjective: NameEntry,
  head: Word | undefined,
  plan: ModifierPlan,
  grammar: Grammar,
): AdjectiveSlot {
  if ((adjective.position ?? grammar.adjectivePosition) === 'before') return 'before_phrase';
  const isJuxtaposed = plan.templateModifiers.some(({ template }) => getLiteralText(template).trim() === '');
  return isJuxtaposed || isPart(head) || adjective.name.includes(' ') ? 'after_phrase' : 'after_noun';
}

function generateNounPhrase(
  nounPhrase: NounPhrase,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const { grammar } = context;
  const plan = planModifiers(nounPhrase, context);
  const head = findHeadNoun(nounPhrase);

  const adjectives: Record<AdjectiveSlot, Fragment[][]> = {
    before_phrase: [],
    after_noun: [],
    after_phrase: [],
  };
  for (const { word, entry } of plan.adjectives) {
    const text = head
      ? inflectAdjective(entry, getFeatures(head, grammaticalCase, context), grammar)
      : entry.name;
    adjectives[head ? selectAdjectiveSlot(entry, head, plan, grammar) : 'after_phrase'].push(
      appendVarietyNames([{ word, text }], context),
    );
  }

  const headCase = plan.templateModifiers[0]?.template.cases.head ?? grammaticalCase;
  let core = joinWithSpaces(
    [generateNouns(nounPhrase, plan, headCase, context), ...adjectives.after_noun],
    grammar,
  );
  for (const { template, conjuncts } of plan.templateModifiers) {
    core = fillTemplate(template, {
      head: core,
      object: generateList(conjuncts, template.cases.object, context),
    });
  }
  const quantity = nounPhrase.quantity ? [generateNoun(nounPhrase.quantity, undefined, context)] : [];
  return joinWithSpaces(
    [quantity, ...adjectives.before_phrase.reverse(), core, ...adjectives.after_phrase],
    grammar,
  );
}

export function generateList(
  conjuncts: readonly Conjunct[],
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  return conjuncts.flatMap(({ conjunction, nounPhrase }, index) => {
    const fragments = generateNounPhrase(nounPhrase, grammaticalCase, context);
    return index === 0
      ? fragments
      : [{ text: getLiteralText(findTemplate([conjunction], [], context)) }, ...fragments];
  });
}
