import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { assertFileLimit } from '../import-error';
import { HEADER_SEARCH_ROW_COUNT, findHeaderRow } from '../table/find-header-row';
import type { Sheet } from './sheet';

const DELIMITERS = ['\t', ';', ',', '|'] as const;
const EXCEL_DELIMITER_HINT_PATTERN = /^sep=.\n/i;
const DELIMITER_SAMPLE_LENGTH = 64 * 1024;
const MAX_ROW_COUNT = 100_000;

export function readDelimitedText(rawText: string): Sheet {
  const text = rawText.replace(/\r\n?/g, '\n').replace(EXCEL_DELIMITER_HINT_PATTERN, '');
  const delimiter = selectDelimiter(text.slice(0, DELIMITER_SAMPLE_LENGTH));
  const { data: rows, errors } = Papa.parse<string[]>(delimiter === '\t' ? quoteClipboardCells(text) : text, {
    delimiter,
    newline: '\n',
    preview: MAX_ROW_COUNT + 1,
  });
  assertFileLimit('rows', rows.length, MAX_ROW_COUNT);
  return { name: '', rows, malformedRowIndex: errors[0]?.row };
}

/** A spreadsheet's clipboard does not escape a cell such as `"Big" burger`, which would parse as malformed. */
function quoteClipboardCells(text: string): string {
  return text.replace(/(?<=^|\t)"[^"\t\n]+"[^"\t\n]+(?=\t|$)/gm, (cell) => `"${cell.replaceAll('"', '""')}"`);
}

/**
 * Selects the delimiter that yields the most known headers. Counting delimiters, as CSV libraries do,
 * fails on menus: ingredient lists, allergen numbers and decimal prices are full of commas.
 */
function selectDelimiter(text: string): string {
  return maxBy(DELIMITERS, (delimiter) => {
    const { data: rows } = Papa.parse<string[]>(text, {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
      fastMode: false,
    });
    const splitsMostRows = rows.filter((row) => row.length > 1).length * 2 >= rows.length;
    return (findHeaderRow(rows)?.score ?? 0) * 2 + Number(splitsMostRows);
  });
}
