import { capitaliseText } from './capitalise-text';
import { applyContractions, fillTemplate, type Fragment } from './fill-template';
import { generateList } from './generate-noun-phrase';
import { findTemplate, type GenerationContext, listConnectiveKeys } from './generation-context';
import type { Clause, Complement, Word } from './syntax-tree';

/** Each template copies its head, so a limit far above any real clause keeps generation linear. */
const MAX_HEAD_FRAGMENT_COUNT = 100;

/** A full stop before a lower-case letter ends an abbreviation. */
const SENTENCE_BOUNDARY_PATTERN = /^(?:[。！？।]|[.!?] [\p{Lu}\p{Lo}]|\n\p{Lu})/u;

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

/** A noun-modifying marker that has no noun to modify is generated as a plain preposition, or not at all. */
function listTemplateKeys({ connective }: Complement, index: number): string[] {
  if (connective === 'of') return index > 0 ? ['portion_of', 'of'] : [];
  if (connective === 'flavoured') return ['with'];
  return connective ? listConnectiveKeys(connective) : [];
}

/** Makes the "with" list of a single modified food one of its modifiers, which may join it: "mit Sardine und Tomate". */
function attachAccompaniments(complements: readonly Complement[]): readonly Complement[] {
  const [first, second] = complements;
  const conjunct = first?.conjuncts.length === 1 && !first.connective ? first.conjuncts[0] : undefined;
  if (!conjunct?.nounPhrase.modifiers.length || second?.connective !== 'with') return complements;
  const modifiers = [
    ...conjunct.nounPhrase.modifiers,
    { relation: second.connective, conjuncts: second.conjuncts },
  ];
  return [
    { conjuncts: [{ ...conjunct, nounPhrase: { ...conjunct.nounPhrase, modifiers } }] },
    ...complements.slice(2),
  ];
}

function generateComplements(complements: readonly Complement[], context: GenerationContext): Fragment[] {
  const { grammar } = context;
  const completedFragments: Fragment[] = [];
  let head: Fragment[] = [];
  attachAccompaniments(complements).forEach((complement, index) => {
    const { connective, conjuncts } = complement;
    if (head.length > MAX_HEAD_FRAGMENT_COUNT) {
      for (const fragment of head.splice(0, head.length - MAX_HEAD_FRAGMENT_COUNT))
        completedFragments.push(fragment);
    }
    if (connective === 'et_cetera')
      head.push({
        text: `${grammar.wordSeparation === 'none' ? '' : ' '}${grammar.markers.et_cetera?.[0] ?? ''}`,
      });
    const template = findTemplate(listTemplateKeys(complement, index), conjuncts, context);
    const object = generateList(
      conjuncts,
      template.cases.object,
      connective ? { ...context, isObject: true } : context,
    );
    head = index === 0 && !connective ? object : fillTemplate(template, { head, object });
  });
  return applyContractions(completedFragments.concat(head), grammar);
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
  if (
    asciiMark === ',' &&
    (isUnspaced || text !== ',' || !/\w/.test(sourceText.charAt(end)) || start === end)
  )
    return findTemplate(['comma'], [], context).literalText;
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
    startsSentence = SENTENCE_BOUNDARY_PATTERN.test(sourceText.slice(terminator.start, terminator.end + 2));
    const punctuation = generatePunctuation(terminator, sourceText, context);
    const followsSpace = fragments[fragments.length - 1]?.text.endsWith(' ');
    fragments.push({ text: followsSpace ? punctuation.replace(/^ /, '') : punctuation });
  }
  return fragments;
}
