import { normaliseDeclaration, type DeclaredAllergens } from '@menu/contract';
import { RowError } from '../import-error';
import { matchHeader, matchHeaderPrefix } from '../table/match-header';
import type { AllergenNameResolver } from './allergen-names';
import { isNegativeCell } from './parse-marks';

const MAX_CELL_LENGTH = 1000;
const CLAUSE_END_PATTERN = /[;.)\]\n]/;
const SEPARATOR_PATTERN = /[,:/|+&([、・،]|\s(?:and|et|und|y|e|en|og|och|i|и)\s|(?<=\p{L})\s[-–]\s/iu;
/** A spreadsheet stores the list "7,10" as the number 7.1, which is also how it stores "7,1". */
const TRUNCATED_NUMBER_PATTERN = /^\d+\.1$/;

export function combineDeclarations(declarations: DeclaredAllergens[]): DeclaredAllergens {
  return normaliseDeclaration(
    declarations.flatMap(({ contains }) => contains),
    declarations.flatMap(({ mayContain }) => mayContain),
  );
}

export function hasAllergens({ contains, mayContain }: DeclaredAllergens): boolean {
  return contains.length > 0 || mayContain.length > 0;
}

export function lowerToMayContain({ contains, mayContain }: DeclaredAllergens): DeclaredAllergens {
  return { contains: [], mayContain: [...contains, ...mayContain] };
}

/**
 * Parses "gluten, soya", "1, 3, 7" or "milk; may contain nuts".
 * @throws RowError for any entry that is not understood: skipping it could hide an allergen.
 */
export function parseAllergenList(cell: string, resolveName: AllergenNameResolver): DeclaredAllergens {
  if (cell.length > MAX_CELL_LENGTH) throw new RowError('invalid_text', cell);
  if (TRUNCATED_NUMBER_PATTERN.test(cell)) throw new RowError('ambiguous_allergen', cell);
  if (isEmptyList(cell)) return combineDeclarations([]);
  const clauses = cell.normalize('NFKC').split(CLAUSE_END_PATTERN);
  return combineDeclarations(clauses.map((clause) => parseClause(clause, resolveName)));
}

/** "N" is the Austrian code for sesame, and "Ei" is both the Finnish for "no" and the German for "egg". */
function isEmptyList(cell: string): boolean {
  // "No allergens" and "none known" mean "no" and "none".
  const answer = cell.replace(/ (\p{L}+)$/u, (suffix, word: string) =>
    /^known$/i.test(word) || matchHeader(word)?.role === 'contains' ? '' : suffix,
  );
  return isNegativeCell(answer) && !/^(n|ei)$/i.test(answer);
}

function parseClause(clause: string, resolveName: AllergenNameResolver): DeclaredAllergens {
  const declarations: DeclaredAllergens[] = [];
  let isMayContainClause = false;
  for (const entry of clause.split(SEPARATOR_PATTERN)) {
    const { role, names } = splitClauseKeyword(entry.trim());
    if (role) isMayContainClause = role === 'may_contain';
    const declaration = resolveEntry(names, resolveName);
    declarations.push(isMayContainClause ? lowerToMayContain(declaration) : declaration);
  }
  return combineDeclarations(declarations);
}

function splitClauseKeyword(entry: string): { role?: 'contains' | 'may_contain'; names: string } {
  const wholeMatch = matchHeader(entry);
  const match = wholeMatch ? { ...wholeMatch, suffix: '' } : matchHeaderPrefix(entry);
  if (match?.role === 'contains' || match?.role === 'may_contain')
    return { role: match.role, names: match.suffix };
  return { names: entry };
}

/** An entry is one name, or several single-word names or numbers separated by spaces or, for 3 or more numbers, hyphens. */
function resolveEntry(entry: string, resolveName: AllergenNameResolver): DeclaredAllergens {
  if (entry === '') return combineDeclarations([]);
  const resolveWord = (word: string): DeclaredAllergens => {
    const declaration = resolveName(word);
    if (!declaration) throw new RowError('unknown_allergen', entry);
    return declaration;
  };
  const separator = /^\d+( ?- ?\d+){2,}$/.test(entry) ? / ?- ?/ : /\s+/;
  return resolveName(entry) ?? combineDeclarations(entry.split(separator).map(resolveWord));
}
