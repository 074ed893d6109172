import { capitaliseText } from '../capitalise-text';
import type { Clause } from '../syntax-tree';
import { delimitNegations } from './delimit-negations';
import type { Fragment } from './fragments';
import { generateComplements } from './generate-complements';
import { endsSentence, generatePunctuation } from './generate-punctuation';
import type { GenerationContext } from './generation-context';
import { repeatStatements } from './repeat-statements';

/** Appends a punctuation mark. Of two adjacent marks, the second decides whether a space separates them. */
function appendPunctuation(fragments: Fragment[], text: string): void {
  const previousFragment = fragments[fragments.length - 1];
  if (previousFragment && !previousFragment.word && /^[ ,.)、，،]/.test(text))
    previousFragment.text = previousFragment.text.replace(/ $/, '');
  fragments.push({ text });
}

export function generateClauses(
  clauses: readonly Clause[],
  sourceText: string,
  context: GenerationContext,
): Fragment[] {
  const fragments: Fragment[] = [];
  let startsSentence = false;
  for (const { complements, terminator } of delimitNegations(repeatStatements(clauses, context), context)) {
    generateComplements(complements, context).forEach(({ text, word }, index) => {
      fragments.push({
        text: index === 0 && startsSentence ? capitaliseText(text, context.languages.to) : text,
        word,
      });
    });
    if (!terminator) continue;
    startsSentence = endsSentence(terminator, sourceText);
    appendPunctuation(fragments, generatePunctuation(terminator, sourceText, context));
  }
  return fragments;
}
