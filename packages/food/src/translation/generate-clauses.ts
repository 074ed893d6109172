import type { MarkerId } from '../data/data-schemas';
import { applyContractions, fillTemplate, type Fragment, getLiteralText } from './fill-template';
import { generateList } from './generate-noun-phrase';
import { findTemplate, type GenerationContext } from './generation-context';
import type { Clause, Complement, Word } from './syntax-tree';

/** A noun-modifying marker that has no noun to modify is generated as a plain preposition. */
const TEMPLATE_KEYS: Partial<Record<MarkerId, string[]>> = {
  of: ['portion_of', 'of'],
  of_suffix: [],
  flavoured: ['with'],
  served_with: ['served_with', 'with'],
  stuffed_with: ['stuffed_with', 'with'],
  topped_with: ['topped_with', 'with'],
};

/** Each template copies its head, so a limit far above any real clause keeps generation linear. */
const MAX_HEAD_FRAGMENT_COUNT = 100;

/** The marks of other scripts that NFKC does not map to ASCII. */
const ASCII_PUNCTUATION: Record<string, string> = {
  '、': ',',
  '・': ',',
  '،': ',',
  '。': '.',
  '।': '.',
  '؛': ';',
  '【': '(',
  '】': ')',
};

function generateComplements(complements: readonly Complement[], context: GenerationContext): Fragment[] {
  const completedFragments: Fragment[] = [];
  let head: Fragment[] = [];
  for (const [index, { connective, conjuncts }] of complements.entries()) {
    completedFragments.push(...head.splice(0, head.length - MAX_HEAD_FRAGMENT_COUNT));
    if (connective === 'et_cetera')
      head.push({
        text: `${context.grammar.wordSeparation === 'none' ? '' : ' '}${context.grammar.markers.et_cetera?.[0] ?? ''}`,
      });
    const hasTemplate = connective && (connective !== 'of' || index > 0);
    const template = findTemplate(
      hasTemplate ? (TEMPLATE_KEYS[connective] ?? [connective]) : [],
      conjuncts,
      context,
    );
    const object = generateList(conjuncts, template.cases.object, context);
    // "Toast mit Sardine" continues with "und Tomate" rather than with a second "mit".
    const repeatsPreposition =
      connective === 'with' &&
      index === 1 &&
      !complements[0]?.connective &&
      head.some(({ text }) => text === getLiteralText(template));
    head = fillTemplate(repeatsPreposition ? findTemplate(['and'], [], context) : template, { head, object });
  }
  return applyContractions([...completedFragments, ...head], context.grammar);
}

/** Keeps the source's spacing around the mark. A full-width mark, which needs no space, gains one as ASCII. */
function generatePunctuation(
  { text, start, end }: Word,
  sourceText: string,
  context: GenerationContext,
): string {
  const normalisedMark = text.normalize('NFKC');
  const asciiMark = ASCII_PUNCTUATION[normalisedMark] ?? normalisedMark;
  const isUnspaced = context.grammar.wordSeparation === 'none';
  if (asciiMark === ',' && (isUnspaced || sourceText.charAt(end) === ' '))
    return getLiteralText(findTemplate(['comma'], [], context));
  const mark = isUnspaced ? text : asciiMark;
  const needsSpace = mark !== text;
  const hasSpaceBefore = sourceText.charAt(start - 1) === ' ' || (needsSpace && mark === '(');
  const hasSpaceAfter = sourceText.charAt(end) === ' ' || (needsSpace && mark !== '(');
  return `${hasSpaceBefore && start > 0 ? ' ' : ''}${mark}${hasSpaceAfter && end < sourceText.length ? ' ' : ''}`;
}

export function generateClauses(
  clauses: readonly Clause[],
  sourceText: string,
  context: GenerationContext,
): Fragment[] {
  const fragments: Fragment[] = [];
  for (const { complements, terminator } of clauses) {
    fragments.push(...generateComplements(complements, context));
    if (!terminator) continue;
    const punctuation = generatePunctuation(terminator, sourceText, context);
    const followsSpace = fragments[fragments.length - 1]?.text.endsWith(' ');
    fragments.push({ text: followsSpace ? punctuation.replace(/^ /, '') : punctuation });
  }
  return fragments;
}
