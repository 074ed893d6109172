import type { Clause, Complement, Connective } from '../syntax-tree';
import { isComma } from '../word-predicates';
import { findTemplate, type GenerationContext } from './generation-context';

const STATEMENT_CONNECTIVES: readonly (Connective | undefined)[] = ['contains', 'may_contain'];

/** The statement whose list the bracket that ends at `closingIndex` interrupts. */
function findInterruptedStatement(clauses: readonly Clause[], closingIndex: number): Connective | undefined {
  const { complements = [], terminator } = clauses[closingIndex - 1] ?? {};
  const connective = complements[complements.length - 1]?.connective;
  const isBracketed = terminator?.text === '(' && clauses[closingIndex]?.terminator?.text === ')';
  return isBracketed && STATEMENT_CONNECTIVES.includes(connective) ? connective : undefined;
}

/**
 * Repeats the verb of "may contain nuts (almonds), sesame" after the bracket. Where the verb follows its list, it
 * would otherwise apply to the nuts alone.
 */
export function repeatStatements(sourceClauses: readonly Clause[], context: GenerationContext): Clause[] {
  const clauses = [...sourceClauses];
  sourceClauses.forEach(({ complements: [firstComplement, ...otherComplements], terminator }, index) => {
    const previousClause = clauses[index - 1];
    const followsComma = previousClause?.complements.length === 0 && isComma(previousClause.terminator);
    if (!firstComplement || firstComplement.connective !== (followsComma ? undefined : 'and')) return;
    const connective = findInterruptedStatement(clauses, followsComma ? index - 2 : index - 1);
    const { conjuncts } = firstComplement;
    if (!connective || conjuncts.length === 0) return;
    const { endsWithObject, hasPreposition } = findTemplate([connective], [], context);
    if (endsWithObject) return;
    const conjunction: Complement[] =
      hasPreposition && !followsComma ? [{ connective: 'and', conjuncts: [] }] : [];
    clauses[index] = {
      complements: [...conjunction, { connective, conjuncts }, ...otherComplements],
      terminator,
    };
  });
  return clauses;
}
