import type { ImportedDish } from '@menu/contract';
import { createMarkParser, isMarkCell } from '../cells/parse-marks';
import { matchHeader } from './match-header';
import { isFoodHeader, isNoteHeader } from './note-columns';
import type { TableContext, TableRow } from './table-row';

interface TextColumn {
  isNote: boolean;
  getText: (row: TableRow) => string;
}

/** Creates the parser of a row's description columns. Notes are kept apart, so that they replace no description. */
export function createDescriptionParser(
  rows: TableRow[],
  { columns, language = 'en' }: TableContext,
  readText: (cell: string) => string,
): (row: TableRow) => Pick<ImportedDish, 'description' | 'note'> {
  const textColumns = columns.flatMap(({ header, role }, columnIndex): TextColumn[] => {
    if (role !== 'description') return [];
    const getCell = (row: TableRow): string => row.cells[columnIndex]?.trim() ?? '';
    const cells = rows.map(getCell);
    if (cells.every(isMarkCell) && isFoodHeader(header, language)) {
      const parseMark = createMarkParser(cells, language);
      return [{ isNote: true, getText: (row) => (parseMark(getCell(row)) === 'undeclared' ? '' : header) }];
    }
    return [
      { isNote: isNoteHeader(header) && !matchHeader(header), getText: (row) => readText(getCell(row)) },
    ];
  });

  function joinTexts(row: TableRow, isNote: boolean): string | undefined {
    const texts = textColumns.filter((column) => column.isNote === isNote).map(({ getText }) => getText(row));
    return texts.filter((text) => text !== '').join('\n') || undefined;
  }

  return (row) => ({ description: joinTexts(row, false), note: joinTexts(row, true) });
}
