export interface Sheet {
  name: string;
  /** Empty rows are included, so that an index is the spreadsheet's row number minus one. */
  rows: string[][];
  /** The first row whose quotes do not pair up. The rows after it are unreliable. */
  malformedRowIndex?: number;
}

export function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

export function countFilledCells(row: string[]): number {
  return row.filter((cell) => !isBlank(cell)).length;
}
