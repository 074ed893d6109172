import { capitaliseText } from '../capitalise-text';
import { hasTrait } from '../food-traits';
import type { Template } from '../grammar/parse-template';
import { isPlainIngredient } from '../parsing/coordinate-lists';
import {
  type Clause,
  type Complement,
  createList,
  findHeadNoun,
  findOnlyPhrase,
  type NounModifier,
  type NounPhrase,
} from '../syntax-tree';
import { hasKind } from '../word-predicates';
import { applyContractions } from './apply-contractions';
import { fillTemplate } from './fill-template';
import type { Fragment } from './fragments';
import { generateList } from './generate-noun-phrase';
import { endsSentence, generatePunctuation } from './generate-punctuation';
import { findTemplate, type GenerationContext, listConnectiveKeys } from './generation-context';

/** Each template copies its head, so a limit far above any real clause keeps generation linear. */
const MAX_HEAD_FRAGMENT_COUNT = 100;

/** A noun-modifying marker that has no noun to modify is generated as a plain preposition, or not at all. */
function listComplementKeys({ connective }: Complement, index: number): string[] {
  if (connective === 'of') return index > 0 ? ['portion_of', 'of'] : [];
  if (connective === 'flavoured') return ['with'];
  return connective ? listConnectiveKeys(connective) : [];
}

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

/** Whether a second "with" needs a comma: it does in "crusted with almonds, with sauce", but not after "with dip". */
function repeatsPreposition(
  head: readonly Fragment[],
  previousComplement: Complement | undefined,
  { literalText, endsWithObject }: Template,
): boolean {
  if (!endsWithObject || !/^ \p{L}+ $/u.test(literalText)) return false;
  const { connective, conjuncts = [] } = previousComplement ?? {};
  if (connective === 'with')
    return !hasTrait(findHeadNoun(conjuncts[conjuncts.length - 1]?.nounPhrase), 'generic');
  return head[head.length - 1]?.text.includes(literalText) ?? false;
}

function generateComplements(
  sourceComplements: readonly Complement[],
  context: GenerationContext,
): Fragment[] {
  const { grammar } = context;
  const completedFragments: Fragment[] = [];
  let head: Fragment[] = [];
  attachAccompaniments(sourceComplements, context).forEach((complement, index, complements) => {
    const { connective, conjuncts } = complement;
    if (head.length > MAX_HEAD_FRAGMENT_COUNT)
      completedFragments.push(...head.splice(0, head.length - MAX_HEAD_FRAGMENT_COUNT));
    if (connective === 'et_cetera')
      head.push({
        text: `${grammar.wordSeparation === 'none' ? '' : ' '}${grammar.markers.et_cetera?.[0] ?? ''}`,
      });
    const template = findTemplate(listComplementKeys(complement, index), conjuncts, context);
    if (connective === 'with' && repeatsPreposition(head, complements[index - 1], template))
      head.push({ text: findTemplate(['comma'], [], context).literalText.trim() });
    const object = generateList(
      conjuncts,
      template.cases.object,
      connective ? { ...context, isObject: true } : context,
    );
    head = index === 0 && !connective ? object : fillTemplate(template, { head, object });
  });
  return applyContractions(completedFragments.concat(head), grammar);
}

export function generateClauses(
  clauses: readonly Clause[],
  sourceText: string,
  context: GenerationContext,
): Fragment[] {
  const fragments: Fragment[] = [];
  let startsSentence = false;
  for (const { complements, terminator } of clauses) {
    const [firstFragment, ...otherFragments] = generateComplements(complements, context);
    if (firstFragment) {
      const text = startsSentence
        ? capitaliseText(firstFragment.text, context.languages.to)
        : firstFragment.text;
      fragments.push({ text, word: firstFragment.word }, ...otherFragments);
    }
    if (!terminator) continue;
    startsSentence = endsSentence(terminator, sourceText);
    const punctuation = generatePunctuation(terminator, sourceText, context);
    const followsSpace = fragments[fragments.length - 1]?.text.endsWith(' ');
    fragments.push({ text: followsSpace ? punctuation.replace(/^ /, '') : punctuation });
  }
  return fragments;
}
