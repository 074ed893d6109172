import { IMPORT_LIMITS, type ImportLayout, type ParsedMenu } from '@menu/contract';
import { decodeText } from './files/decode-text';
import { readDelimitedText } from './files/read-delimited-text';
import { isZipArchive, readWorkbook } from './files/read-workbook';
import { assertFileLimit, ImportError } from './import-error';
import { parseJsonLd } from './parse-json-ld';
import { parseSheets } from './table/parse-sheets';

export interface ParseOptions {
  /** The restaurant's menu language: selects Excel's legacy code page and the allergen names tried first. */
  language?: string;
  /** The restaurant's currency: decides whether "1.200" has decimals. */
  currency?: string;
  layout?: ImportLayout;
}

const JSON_START_PATTERN = /^\s*(\[\s*)?\{\s*"/;
/** JSON-LD copied from a web page is inside a script element. */
const SCRIPT_TAG_PATTERN = /^<script[^>]*>|<\/script>$/gi;

/**
 * Parses CSV, TSV, XLSX or schema.org JSON-LD. The format is recognised by content, not by file name.
 * @throws ImportError
 */
export async function parseMenuFile(bytes: Buffer, options: ParseOptions = {}): Promise<ParsedMenu> {
  assertFileLimit('bytes', bytes.length, IMPORT_LIMITS.fileBytes);
  if (isZipArchive(bytes)) return parseSheets(await readWorkbook(bytes), options);
  return parseMenuText(decodeText(bytes, options.language), options);
}

/**
 * Parses decoded text, such as cells pasted from a spreadsheet.
 * @throws ImportError
 */
export function parseMenuText(text: string, options: ParseOptions = {}): ParsedMenu {
  assertFileLimit('characters', text.length, IMPORT_LIMITS.fileBytes);
  if (text.includes('\0') || text.startsWith('%PDF-')) {
    throw new ImportError(
      'unreadable_file',
      'The file must be CSV, TSV, XLSX or JSON-LD, received binary data',
    );
  }
  assertSeparatorCount(text);
  const json = text.trim().replace(SCRIPT_TAG_PATTERN, '');
  return JSON_START_PATTERN.test(json)
    ? parseJsonLd(json, options.language)
    : parseSheets([readDelimitedText(text)], options);
}

/** Parsing time follows the number of cells and nodes, which this bounds without parsing. */
function assertSeparatorCount(text: string): void {
  const separatorPattern = /[,;|\t\n"{[]/g;
  for (let separatorCount = 1; separatorPattern.test(text); separatorCount++) {
    assertFileLimit('separators and quotes', separatorCount, IMPORT_LIMITS.cellCount);
  }
}
