import type { DeclaredAllergens } from '@menu/contract';
import { isAllergenCode } from '@menu/food';
import { attempt, memoize } from 'es-toolkit';
import { combineDeclarations, lowerToMayContain, parseAllergenList } from '../cells/parse-allergen-list';
import { createMarkParser, isMarkCell, removeAffirmativePrefix } from '../cells/parse-marks';
import { RowError } from '../import-error';
import { matchHeaderPrefix } from './match-header';
import type { Column, TableContext, TableRow } from './table-row';

/** Creates the parser that combines a row's allergen lists and matrix cells. */
export function createDeclarationParser(
  rows: TableRow[],
  context: TableContext,
): (row: TableRow) => DeclaredAllergens {
  const { columns, language, resolveAllergenName } = context;
  const matrixColumns = columns.flatMap((column, index) => {
    const declaration = getMatrixDeclaration(column, context);
    if (!declaration) return [];
    return {
      declaration:
        matchHeaderPrefix(column.header)?.role === 'may_contain'
          ? lowerToMayContain(declaration)
          : declaration,
      getCell: (row: TableRow) => row.cells[index]?.trim() ?? '',
    };
  });
  const parseMark = memoize(
    createMarkParser(
      matrixColumns.flatMap(({ getCell }) => rows.map(getCell)),
      language,
    ),
  );
  const isMark = memoize(isMarkCell);
  // "1-7" could be a range, unless a cell such as "1-3-7" shows that this sheet separates numbers by hyphens.
  const hasHyphenatedLists = rows.some((row) => /\d ?- ?\d{1,2} ?- ?\d/.test(row.getText('contains')));
  const parseList = memoize((cell: string) => {
    const list = hasHyphenatedLists ? cell.replace(/(?<=\d) ?- ?(?=\d)/g, ',') : cell;
    return parseAllergenList(list.trim(), resolveAllergenName);
  });

  /** Charts ask for the kind of cereal or nut in place of a tick. It must belong to the column's allergen. */
  function parseFoodNames(cell: string, columnDeclaration: DeclaredAllergens): DeclaredAllergens {
    const [, named] = attempt(() => parseList(removeAffirmativePrefix(cell)));
    const columnCodes = lowerToMayContain(columnDeclaration).mayContain;
    if (!named || !lowerToMayContain(named).mayContain.some((code) => columnCodes.includes(code))) {
      throw new RowError('unknown_mark', cell);
    }
    return named;
  }

  return (row) =>
    combineDeclarations([
      context.menuDeclaration,
      ...row.listCells('contains').map((cell) => parseList(cell)),
      ...row.listCells('may_contain').map((cell) => lowerToMayContain(parseList(cell))),
      ...matrixColumns.flatMap(({ declaration, getCell }) => {
        const cell = getCell(row);
        if (!isMark(cell)) return parseFoodNames(cell, declaration);
        const mark = parseMark(cell);
        if (mark === 'undeclared') return [];
        return mark === 'contains' ? declaration : lowerToMayContain(declaration);
      }),
    ]);
}

/** A general header such as "Shellfish" also declares its other allergens, unless they have their own column. */
function getMatrixDeclaration(
  { header, role }: Column,
  context: TableContext,
): DeclaredAllergens | undefined {
  if (!isAllergenCode(role)) return undefined;
  const named = context.resolveAllergenName(header, { isHeader: true });
  if (!named?.contains.includes(role)) return { contains: [role], mayContain: [] };
  const lacksColumn = (code: string): boolean => context.columns.every((column) => column.role !== code);
  return {
    contains: [role, ...named.contains.filter(lacksColumn)],
    mayContain: named.mayContain.filter(lacksColumn),
  };
}
