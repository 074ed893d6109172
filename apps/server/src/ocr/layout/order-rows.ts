import { getBoundingBox, getVerticalOverlap, type Box } from './box';

const MIN_ROW_OVERLAP = 0.3;
const MIN_ROWS_PER_COLUMN = 3;
/** Titles and footnotes may cross a gutter, up to this fraction of the rows in the shorter column. */
const MAX_CROSSING_FRACTION = 0.4;

export interface RecognisedSegment extends Box {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** The segments of one line of one column, from left to right. */
export interface Row extends Box {
  segments: RecognisedSegment[];
}

function createRow(segments: readonly RecognisedSegment[]): Row {
  return {
    ...getBoundingBox(segments),
    segments: segments.toSorted((first, second) => first.left - second.left),
  };
}

/** Prices and allergen numbers, allowing for misread characters. */
export function isNumeric({ text }: RecognisedSegment): boolean {
  const digitCount = text.match(/\p{N}/gu)?.length ?? 0;
  const letterCount = text.match(/\p{L}/gu)?.length ?? 0;
  return letterCount === 0 || (digitCount > 0 && letterCount <= Math.min(digitCount, 3));
}

/** A column of prices belongs to the text on its left, and must not be read as a column of its own. */
function attachNumbers(segments: readonly RecognisedSegment[]): Row[] {
  const groups: RecognisedSegment[][] = [];
  for (const segment of segments.toSorted((first, second) => first.left - second.left)) {
    const group = isNumeric(segment)
      ? groups.findLast((candidate) =>
          candidate.some((member) => getVerticalOverlap(member, segment) >= MIN_ROW_OVERLAP),
        )
      : undefined;
    if (group) group.push(segment);
    else groups.push([segment]);
  }
  return groups.map(createRow);
}

function findGutter(rows: readonly Row[]): number | undefined {
  const candidates = rows.flatMap(({ right: x }) => {
    const leftCount = rows.filter((row) => row.right <= x && !row.segments.every(isNumeric)).length;
    const rightCount = rows.filter((row) => row.left >= x && !row.segments.every(isNumeric)).length;
    const crossingCount = rows.filter((row) => row.left < x && row.right > x).length;
    const columnRowCount = Math.min(leftCount, rightCount);
    const isGutter =
      columnRowCount >= MIN_ROWS_PER_COLUMN && crossingCount <= MAX_CROSSING_FRACTION * columnRowCount;
    return isGutter ? [{ x, crossingCount }] : [];
  });
  return candidates.sort((first, second) => first.crossingCount - second.crossingCount)[0]?.x;
}

function mergeRowsOfColumn(sortedRows: readonly Row[]): Row[] {
  const mergedRows: Row[] = [];
  for (const row of sortedRows) {
    const previousRow = mergedRows.at(-1);
    if (previousRow && getVerticalOverlap(previousRow, row) > 2 * MIN_ROW_OVERLAP) {
      mergedRows[mergedRows.length - 1] = createRow([...previousRow.segments, ...row.segments]);
    } else {
      mergedRows.push(row);
    }
  }
  return mergedRows;
}

/** A row that crosses the gutter ends the columns above it and starts new ones. */
function splitColumns(sortedRows: readonly Row[]): Row[][] {
  const gutter = findGutter(sortedRows);
  if (gutter === undefined) return [mergeRowsOfColumn(sortedRows)];
  const columns: Row[][] = [];
  const leftRows: Row[] = [];
  const rightRows: Row[] = [];
  for (const row of sortedRows) {
    if (row.right <= gutter) leftRows.push(row);
    else if (row.left >= gutter) rightRows.push(row);
    else columns.push(...splitColumns(leftRows.splice(0)), ...splitColumns(rightRows.splice(0)), [row]);
  }
  return [...columns, ...splitColumns(leftRows), ...splitColumns(rightRows)];
}

/** Returns the page's columns in reading order, each with its rows from top to bottom. */
export function orderRows(segments: readonly RecognisedSegment[]): Row[][] {
  const rows = attachNumbers(segments).sort(
    (first, second) => first.top + first.bottom - second.top - second.bottom,
  );
  return splitColumns(rows).filter((column) => column.length > 0);
}
