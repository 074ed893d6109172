import { hasTrait } from '../food-traits';
import type { Template } from '../grammar/parse-template';
import { type Complement, type Connective, findHeadNoun } from '../syntax-tree';
import { applyContractions } from './apply-contractions';
import { attachComplements } from './attach-complements';
import { fillTemplate } from './fill-template';
import { type Fragment, joinWithSpaces } from './fragments';
import { generateList } from './generate-noun-phrase';
import { type GenerationContext, getComma } from './generation-context';
import { selectComplementTemplate } from './select-template';

/** Each template copies its head, so a limit far above any real clause keeps generation linear. */
const MAX_HEAD_FRAGMENT_COUNT = 100;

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

function appendComplement(
  head: Fragment[],
  complements: readonly Complement[],
  index: number,
  context: GenerationContext,
): Fragment[] {
  const complement = complements[index] as Complement;
  const { connective, conjuncts } = complement;
  const template = selectComplementTemplate(complement, index, context);
  const objectContext = connective ? { ...context, isObject: true } : context;
  const object = generateList(conjuncts, template.cases.object, objectContext);
  if (index === 0 && !connective) return object;
  if (connective === 'et_cetera')
    return joinWithSpaces(
      [head, [{ text: context.grammar.markers.et_cetera?.[0] ?? '' }], object],
      context.grammar,
    );
  // Before the foods of "cheese, salad without egg" the negation would apply to both, and between them deny the cheese.
  const followsList = (complements[index - 1]?.conjuncts.length ?? 0) > 1;
  if (connective === 'without' && template.startsWithObject && followsList)
    return [...head, { text: ' (' }, ...fillTemplate(template, { head: [], object }), { text: ')' }];
  const needsComma = connective === 'with' && repeatsPreposition(head, complements[index - 1], template);
  return fillTemplate(template, {
    head: needsComma ? [...head, { text: getComma(context).trim() }] : head,
    object,
  });
}

function isBareConnective(complement: Complement | undefined, connective: Connective): boolean {
  return complement?.connective === connective && complement.conjuncts.length === 0;
}

/** A postposition or a case ending cannot stand without its object, as the "with" of "with or without cheese" does. */
function completeConnectives(
  complements: readonly Complement[],
  context: GenerationContext,
): readonly Complement[] {
  if (complements.every(({ conjuncts }) => conjuncts.length > 0)) return complements;
  const isPreposition = (index: number): boolean =>
    selectComplementTemplate(complements[index] as Complement, index, context).hasPreposition;
  return complements.flatMap((complement, index) => {
    if (complement.conjuncts.length > 0 || index === complements.length - 1) return complement;
    if (complement.connective === 'and') return index === 0 || isPreposition(index + 1) ? complement : [];
    const sharesObject = isBareConnective(complements[index + 1], 'or') && !isPreposition(index);
    return sharesObject ? { ...complement, conjuncts: complements[index + 2]?.conjuncts ?? [] } : complement;
  });
}

/** Generates the complements of one clause, each with all those before it as its head. */
export function generateComplements(
  sourceComplements: readonly Complement[],
  context: GenerationContext,
): Fragment[] {
  const complements = attachComplements(completeConnectives(sourceComplements, context), context);
  const completedFragments: Fragment[] = [];
  let head: Fragment[] = [];
  for (let index = 0; index < complements.length; index++) {
    if (head.length > MAX_HEAD_FRAGMENT_COUNT)
      completedFragments.push(...head.splice(0, head.length - MAX_HEAD_FRAGMENT_COUNT));
    const complement = complements[index] as Complement;
    // In "not suitable for vegans" and "or without cheese" the object is the whole next complement.
    const isOperator = isBareConnective(complement, 'not') || isBareConnective(complement, 'or');
    if (isOperator && index < complements.length - 1) {
      const object = appendComplement([], complements, index + 1, context);
      head = fillTemplate(selectComplementTemplate(complement, index, context), { head, object });
      index++;
    } else {
      head = appendComplement(head, complements, index, context);
    }
  }
  return applyContractions(completedFragments.concat(head), context.grammar);
}
