import type { Grammar, NameEntry } from '../data/data-schemas';
import { getFoodEntry } from '../graph/food-graph';
import { isPart } from './build-noun-phrase';
import { fillTemplate, type Fragment, parseTemplate } from './fill-template';
import { type Features, findByKeys, inflectAdjective, inflectNoun, listFormKeys } from './inflect-name';
import type { Conjunct, NounModifier, NounPhrase, Word } from './syntax-tree';
import type { LanguagePair } from './tag-words';
import { getTargetName } from './target-name';

export interface GenerationContext {
  languages: LanguagePair;
  grammar: Grammar;
  /** Joins nouns by "with" and commas, so that no two can read as the name of a third food. */
  keepsNounsApart: boolean;
}

interface NamedWord {
  word: Word;
  entry: NameEntry;
}

/** A noun phrase's modifiers, grouped by the construction that the target language uses for each. */
interface ModifierPlan {
  adjectives: NamedWord[];
  /** Nouns that join the head in a closed compound, outermost first. */
  compoundParts: NamedWord[];
  templateModifiers: NounModifier[];
}

function getWordSpace({ wordSeparation }: Grammar): Fragment {
  return { text: wordSeparation === 'none' ? '' : ' ' };
}

/** Latin-script words keep a space between them even in a language that writes none. */
function joinWithSpaces(groups: readonly (readonly Fragment[])[], grammar: Grammar): Fragment[] {
  const fragments: Fragment[] = [];
  for (const group of groups.filter(({ length }) => length > 0)) {
    const previousText = fragments[fragments.length - 1]?.text;
    if (previousText !== undefined) {
      const isLatinBoundary = /^\w\w$/.test(previousText.slice(-1) + group[0]?.text.charAt(0));
      fragments.push(isLatinBoundary ? { text: ' ' } : getWordSpace(grammar));
    }
    fragments.push(...group);
  }
  return fragments;
}

function nameWord(word: Word, { languages }: GenerationContext): NamedWord {
  return { word, entry: getTargetName(word, languages) };
}

function findHeadNoun({ nouns }: NounPhrase): Word | undefined {
  return nouns.find(({ foodId }) => foodId) ?? nouns[0];
}

function getFeatures(
  word: Word | undefined,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Features {
  if (!word) return { grammaticalCase, isPlural: false };
  const entry = getTargetName(word, context.languages);
  const isPluralMeant =
    word.isPlural ?? (word.foodId !== undefined && getFoodEntry(word.foodId).isUsuallyPlural);
  const takesPlural = isPluralMeant === true && entry.plural !== undefined && grammaticalCase !== 'modifier';
  return { grammaticalCase, gender: entry.gender ?? 'm', isPlural: entry.isPlural ?? takesPlural };
}

/** The nouns and adjectives of a modifier that is a plain chain of single words, otherwise undefined. */
function flattenModifier(
  modifier: NounModifier,
  context: GenerationContext,
): Omit<ModifierPlan, 'templateModifiers'> | undefined {
  const nounPhrase = modifier.conjuncts.length === 1 ? modifier.conjuncts[0]?.nounPhrase : undefined;
  const [noun, ...appositions] = nounPhrase?.nouns ?? [];
  if (!nounPhrase || !noun?.foodId || appositions.length > 0 || nounPhrase.quantity) return undefined;
  const { adjectives, compoundParts, templateModifiers } = planModifiers(nounPhrase, context);
  if (templateModifiers.length > 0) return undefined;
  return { adjectives, compoundParts: [...compoundParts, nameWord(noun, context)] };
}

function planModifiers(nounPhrase: NounPhrase, context: GenerationContext): ModifierPlan {
  const adjectives = nounPhrase.adjectives.map((word) => nameWord(word, context));
  const plan: ModifierPlan = { adjectives, compoundParts: [], templateModifiers: [] };
  const head = nounPhrase.nouns[0];
  const canCompound =
    context.grammar.joinsCompounds && head?.foodId && !nameWord(head, context).entry.name.includes(' ');

  for (const modifier of nounPhrase.modifiers) {
    const chain = context.keepsNounsApart ? undefined : flattenModifier(modifier, context);
    const [firstPart, secondPart] = chain?.compoundParts ?? [];
    // The adjectives of "fillet of smoked trout" can move to the head; those of "soup of smoked trout" cannot.
    const canMoveAdjectives = chain?.adjectives.length === 0 || isPart(head);
    const hasOnlySingleWords = chain?.compoundParts.every(
      ({ entry }) => !(entry.modifier ?? entry.name).includes(' '),
    );
    if (head && nameWord(head, context).entry.isPortion) {
      plan.templateModifiers.push(modifier);
    } else if (
      chain?.adjectives.length === 0 &&
      firstPart?.entry.adjective &&
      !secondPart &&
      modifier.relation === 'of'
    ) {
      plan.adjectives.push({ word: firstPart.word, entry: { name: firstPart.entry.adjective } });
    } else if (
      chain &&
      canCompound &&
      canMoveAdjectives &&
      hasOnlySingleWords &&
      plan.compoundParts.length === 0
    ) {
      plan.adjectives.push(...chain.adjectives);
      plan.compoundParts.push(...chain.compoundParts);
    } else {
      plan.templateModifiers.push(modifier);
    }
  }
  return plan;
}

function generateNouns(
  nounPhrase: NounPhrase,
  plan: ModifierPlan,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const generateNoun = ({ word, entry }: NamedWord, nounCase: string | undefined): Fragment => ({
    word,
    text: inflectNoun(entry, getFeatures(word, nounCase, context), context.grammar),
  });
  const headNoun = findHeadNoun(nounPhrase);
  const nouns = nounPhrase.nouns.map((word, index) => {
    const fragment = generateNoun(nameWord(word, context), word === headNoun ? grammaticalCase : undefined);
    return context.keepsNounsApart && index > 0 && word.foodId
      ? [{ text: '(' }, fragment, { text: ')' }]
      : [fragment];
  });
  const fragments = [
    ...plan.compoundParts.map((part) => generateNoun(part, 'modifier')),
    ...joinWithSpaces(nouns, context.grammar),
  ];
  return fragments.map((fragment, index) => {
    const isInsideCompound =
      index > 0 && index <= plan.compoundParts.length && !fragments[index - 1]?.text.endsWith('-');
    return isInsideCompound
      ? { ...fragment, text: fragment.text.charAt(0).toLowerCase() + fragment.text.slice(1) }
      : fragment;
  });
}

/** The template keys to try for a modifier, from the most specific. */
function listModifierKeys(
  nounPhrase: NounPhrase,
  modifier: NounModifier,
  context: GenerationContext,
): string[] {
  const head = findHeadNoun(nounPhrase);
  if (context.keepsNounsApart) return ['with'];
  if (head && getTargetName(head, context.languages).isPortion) return ['portion_of', 'part_of', 'of'];
  if (modifier.relation === 'of') return isPart(head) ? ['part_of', 'of'] : ['of'];
  // Before its head, a flavour reads well only when it is short and alone: "mushroom risotto".
  const isLong =
    nounPhrase.modifiers.length > 1 ||
    nounPhrase.adjectives.length > 0 ||
    modifier.conjuncts.length > 1 ||
    modifier.conjuncts.some((conjunct) => conjunct.nounPhrase.modifiers.length > 0);
  return isLong && context.grammar.modifierPosition === 'before' ? ['with'] : ['flavoured', 'of'];
}

/** Finds the template for the first of `keys` that has one, in the variant that agrees with the object. */
export function findTemplate(
  keys: readonly string[],
  object: readonly Conjunct[],
  context: GenerationContext,
): string {
  const firstPhrase = object[0]?.nounPhrase;
  const features = getFeatures(firstPhrase && findHeadNoun(firstPhrase), undefined, context);
  const templateKeys = keys.flatMap((key) => [...listFormKeys(key, features), key]);
  return findByKeys(context.grammar.templates, templateKeys) ?? '{head} {object}';
}

function generateNounPhrase(
  nounPhrase: NounPhrase,
  grammaticalCase: string | undefined,
  context: GenerationContext,
): Fragment[] {
  const { grammar, languages } = context;
  const plan = planModifiers(nounPhrase, context);
  const head = findHeadNoun(nounPhrase);
  const features = getFeatures(head, grammaticalCase, context);
  const generateAdjectives = (isSelected: (entry: NameEntry) => boolean): Fragment[][] =>
    plan.adjectives
      .filter(({ entry }) => isSelected(entry))
      .map(({ word, entry }) => [
        { word, text: head ? inflectAdjective(entry, features, grammar) : entry.name },
      ]);
  const isBefore = (entry: NameEntry): boolean => (entry.position ?? grammar.adjectivePosition) === 'before';
  // A one-word adjective stays next to its noun ("risotto cremoso ai funghi"), except after a part or a construct form.
  const modifierTemplates = plan.templateModifiers.map((modifier) => ({
    modifier,
    template: parseTemplate(
      findTemplate(listModifierKeys(nounPhrase, modifier, context), modifier.conjuncts, context),
    ),
  }));
  const headCase = modifierTemplates[0]?.template.cases.head;
  const isJuxtaposed = modifierTemplates[0]?.template.parts.every(
    (part) => typeof part !== 'string' || part === ' ',
  );
  const isInner = (entry: NameEntry): boolean => !isPart(head) && !isJuxtaposed && !entry.name.includes(' ');

  const nouns = generateNouns(nounPhrase, plan, headCase ?? grammaticalCase, context);
  let core = joinWithSpaces(
    [nouns, ...generateAdjectives((entry) => !isBefore(entry) && isInner(entry))],
    grammar,
  );
  for (const { modifier, template } of modifierTemplates) {
    core = fillTemplate(template, {
      head: core,
      object: generateList(modifier.conjuncts, template.cases.object, context),
    });
  }
  const { quantity } = nounPhrase;
  return joinWithSpaces(
    [
      quantity ? [{ word: quantity, text: getTargetName(quantity, languages).name }] : [],
      ...generateAdjectives(isBefore),
      core,
      ...generateAdjectives((entry) => !isBefore(entry) && !isInner(entry)),
    ],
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
    if (index === 0) return fragments;
    const { parts } = parseTemplate(findTemplate([conjunction], [], context));
    return [{ text: parts.filter((part) => typeof part === 'string').join('') }, ...fragments];
  });
}
