import { IMPORT_LIMITS } from '@menu/contract';
import { Unzip, UnzipInflate } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { assertFileLimit, ImportError } from '../import-error';
import type { Sheet } from './sheet';

/** Deflate expands at most about 1,000 times, so one chunk overshoots the size limit by at most 16 MB. */
const CHUNK_BYTES = 16 * 1024;
const CELL_ADDRESS_PATTERN = /\sr\s*=\s*["']([A-Z]*)(\d+)["']/g;

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.toString('hex', 0, 4) === '504b0304';
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    assertWorkbookLimits(bytes);
    const sheets = await readExcelFile(bytes, { trim: false });
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((row) => row.map(formatCell)) }));
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('unreadable_file', 'The archive is not a valid XLSX workbook', { cause: error });
  }
}

function formatCell(value: unknown): string {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // Excel displays 15 significant digits; the rest is floating-point error from formulas.
  if (typeof value === 'number') return String(Number(value.toPrecision(15)));
  return String(value ?? '');
}

/** Measures the inflated data, because the sizes in a ZIP header can be false. */
function assertWorkbookLimits(bytes: Buffer): void {
  let unzippedBytes = 0;
  let cellCount = 0;
  const archive = new Unzip((entry) => {
    assertFileLimit(
      'bytes once unzipped',
      unzippedBytes + (entry.originalSize ?? 0),
      IMPORT_LIMITS.unzippedBytes,
    );
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      unzippedBytes += chunk.length;
      assertFileLimit('bytes once unzipped', unzippedBytes, IMPORT_LIMITS.unzippedBytes);
      chunks.push(chunk);
      if (isFinal) cellCount += countGridCells(Buffer.concat(chunks).toString('latin1'));
      assertFileLimit('cells', cellCount, IMPORT_LIMITS.cellCount);
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    archive.push(bytes.subarray(offset, offset + CHUNK_BYTES), offset + CHUNK_BYTES >= bytes.length);
  }
}

/** The reader allocates the whole grid up to the last row and column, however few cells are filled. */
function countGridCells(sheetXml: string): number {
  let rowCount = 0;
  let columnCount = 1;
  for (const [, columnLetters = '', rowNumber] of sheetXml.matchAll(CELL_ADDRESS_PATTERN)) {
    rowCount = Math.max(rowCount, Number(rowNumber));
    columnCount = Math.max(columnCount, parseColumnNumber(columnLetters));
  }
  return rowCount * columnCount;
}

function parseColumnNumber(columnLetters: string): number {
  return [...columnLetters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);
}
