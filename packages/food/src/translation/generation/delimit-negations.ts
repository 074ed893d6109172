import type { Clause, Complement, Connective } from '../syntax-tree';
import { findTemplate, type GenerationContext } from './generation-context';

/** Whether "with" has no word of its own and the case of "without", so that it would continue a negated list. */
function isWithAmbiguous(context: GenerationContext): boolean {
  const { literalText, cases } = findTemplate(['with'], [], context);
  return cases.object === findTemplate(['without'], [], context).cases.object && !/\p{L}/u.test(literalText);
}

/** Replaces such a "with" after a negation by "served with": "ilman munaa, manteleita" would deny the almonds. */
export function delimitNegations(clauses: Clause[], context: GenerationContext): Clause[] {
  if (!isWithAmbiguous(context)) return clauses;
  let previousConnective: Connective | undefined;
  const replaceConnective = ({ connective, conjuncts }: Complement): Complement => {
    const isAmbiguous =
      previousConnective === 'without' && (connective === 'with' || connective === 'flavoured');
    previousConnective = connective;
    return { connective: isAmbiguous ? 'served_with' : connective, conjuncts };
  };
  return clauses.map(({ complements, terminator }) => ({
    complements: complements.map(replaceConnective),
    terminator,
  }));
}
