import { IMPORT_LIMITS } from '@menu/contract';
import { maxBy } from 'es-toolkit';
import { findAllergenLabel } from '../cells/allergen-names';
import { countFilledCells } from '../files/sheet';
import { matchHeader, MAX_HEADER_LENGTH } from './match-header';

export const HEADER_SEARCH_ROW_COUNT = 30;
const MIN_MATRIX_COLUMN_COUNT = 3;

export interface HeaderRow {
  rowIndex: number;
  score: number;
}

/** Finds the row with the most distinct known headers, which skips any title rows above it. */
export function findHeaderRow(rows: string[][]): HeaderRow | undefined {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, rowIndex) => ({ rowIndex, score: scoreHeaderRow(row.slice(0, IMPORT_LIMITS.columnCount)) }));
  return maxBy(
    candidates.filter(({ score }) => score > 0),
    ({ score }) => score,
  );
}

function scoreHeaderRow(row: string[]): number {
  const cells = row.filter((cell) => cell.length <= MAX_HEADER_LENGTH);
  const fieldCount = new Set(cells.flatMap((cell) => matchHeader(cell)?.role ?? [])).size;
  const roleCount = fieldCount + Number(hasAllergenHeaders(cells));
  // A title such as "Allergens" is a known header too, but it is alone in its row.
  return countFilledCells(row) > 1 ? roleCount * 2 : roleCount;
}

export function hasAllergenHeaders(cells: string[]): boolean {
  const allergenCodes = cells.flatMap(
    (cell) => findAllergenLabel(cell.slice(0, MAX_HEADER_LENGTH))?.contains[0] ?? [],
  );
  return new Set(allergenCodes).size >= MIN_MATRIX_COLUMN_COUNT;
}
