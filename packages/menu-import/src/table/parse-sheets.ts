import { IMPORT_LIMITS, type ParsedMenu } from '@menu/contract';
import { isEqual, maxBy, zip } from 'es-toolkit';
import { createAllergenNameResolver } from '../cells/allergen-names';
import { createExcerpt } from '../collect-dishes';
import { countFilledCells, type Sheet } from '../files/sheet';
import { assertFileLimit, ImportError } from '../import-error';
import type { ParseOptions } from '../parse-menu';
import { assignRolesByContent, assignRolesByHeader, listColumnValues } from './assign-column-roles';
import { findHeaderRow, hasAllergenHeaders } from './find-header-row';
import { matchHeader } from './match-header';
import { extractMenuNotices } from './menu-notices';
import { parseRows } from './parse-rows';
import { TableRow } from './table-row';

const SAMPLE_ROW_COUNT = 200;

interface SheetContent {
  /** Undefined when the sheet has no header row. */
  headers: string[] | undefined;
  dataRows: { rowNumber: number; cells: string[] }[];
}

export function parseSheets(sheets: Sheet[], { language, currency, layout = {} }: ParseOptions): ParsedMenu {
  const sheet = layout.sheetIndex === undefined ? maxBy(sheets, scoreSheet) : sheets[layout.sheetIndex];
  if (!sheet || sheets.every((candidate) => scoreSheet(candidate) === 0)) {
    throw new ImportError('no_dishes', 'The file has no filled cells');
  }
  const notices = extractMenuNotices(sheet.rows, language);
  const { headers, dataRows } = splitHeader(notices.rows, layout.hasHeader);
  const sampleRows = dataRows.slice(0, SAMPLE_ROW_COUNT).map(({ cells }) => cells);
  const columnCount = headers?.length ?? Math.max(0, ...sampleRows.map((cells) => cells.length));
  assertFileLimit('columns', columnCount, IMPORT_LIMITS.columnCount);

  const resolveAllergenName = createAllergenNameResolver(headers ?? [], language);
  const detectedRoles = headers
    ? assignRolesByHeader(
        headers,
        dataRows.map(({ cells }) => cells),
        resolveAllergenName,
        language,
      )
    : assignRolesByContent(sampleRows, columnCount);
  const columns = detectedRoles.map((detectedRole, columnIndex) => ({
    header: createExcerpt(headers?.[columnIndex] ?? ''),
    sample: createExcerpt(listColumnValues(sampleRows, columnIndex)[0] ?? ''),
    role: layout.columnRoles?.[columnIndex] ?? detectedRole,
  }));

  const rows = dataRows.map(({ rowNumber, cells }) => new TableRow(rowNumber, cells, columns));
  const menu: ParsedMenu = {
    table: {
      sheetNames: sheets.map(({ name }) => name),
      sheetIndex: sheets.indexOf(sheet),
      hasHeader: headers !== undefined,
      columns,
    },
    ...parseRows(rows, {
      columns,
      language,
      currency,
      resolveAllergenName,
      menuDeclaration: notices.declaration,
    }),
  };
  if (sheet.malformedRowIndex === undefined) return menu;
  const rowNumber = sheet.malformedRowIndex + 1;
  return {
    ...menu,
    dishes: [],
    problems: [{ rowNumber, code: 'malformed_quotes', dishName: '', value: '' }],
  };
}

/** Prefers the sheet with the most known headers, then the one with the most rows. An empty sheet scores 0. */
function scoreSheet({ rows }: Sheet): number {
  const filledRowCount = rows.filter((row) => countFilledCells(row) > 0).length;
  return (findHeaderRow(rows)?.score ?? 0) * IMPORT_LIMITS.cellCount + filledRowCount;
}

function splitHeader(rows: string[][], hasHeader: boolean | undefined): SheetContent {
  const filledRows = rows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells }))
    .filter(({ cells }) => countFilledCells(cells) > 0);
  const detectedIndex = findHeaderRow(rows)?.rowIndex;
  if (!(hasHeader ?? detectedIndex !== undefined)) return { headers: undefined, dataRows: filledRows };

  const headerIndex = detectedIndex ?? rows.findIndex((cells) => countFilledCells(cells) > 0);
  const headers = rows[headerIndex];
  // A sheet laid out for print repeats its header on each page.
  const dataRows = filledRows.filter(
    ({ rowNumber, cells }) => rowNumber > headerIndex + 1 && !isEqual(cells, headers),
  );
  return mergeSubheader({ headers, dataRows });
}

/** A matrix often has one "Allergens" header above a second row that names them. */
function mergeSubheader({ headers = [], dataRows }: SheetContent): SheetContent {
  const subheaders = dataRows[0]?.cells.slice(0, IMPORT_LIMITS.columnCount) ?? [];
  const nameIndex = headers.findIndex((header) => matchHeader(header)?.role === 'name');
  const isNameEmpty = subheaders[nameIndex]?.trim() === '';
  if (!isNameEmpty || !hasAllergenHeaders(subheaders)) return { headers, dataRows };
  return {
    headers: zip(subheaders, headers).map(([subheader, header]) => subheader || header || ''),
    dataRows: dataRows.slice(1),
  };
}
