import { listStatedAllergens, type DeclaredAllergens } from '@menu/contract';
import { analyseDish } from '@menu/food';
import { takeRightWhile } from 'es-toolkit';
import { combineDeclarations } from '../cells/parse-allergen-list';
import { countFilledCells } from '../files/sheet';

const MAX_NOTICE_LENGTH = 1000;
const MAX_NOTICE_ROW_COUNT = 30;

/** Returns undefined for other text, including a dish with its own warning: "Brownie (may contain nuts)". */
function parseNotice(text: string, language: string): DeclaredAllergens | undefined {
  const facts = analyseDish({ name: '', ingredients: [text.slice(0, MAX_NOTICE_LENGTH)] }, [language]);
  if (facts.evidence.some(({ kind, foodId }) => kind === 'named' && foodId !== 'dish')) return undefined;
  const declaration = listStatedAllergens(facts);
  return declaration.contains.length === 0 && declaration.mayContain.length > 0 ? declaration : undefined;
}

/**
 * Finds lines such as "All dishes may contain nuts" above and below the table. Returns the rows with those lines
 * emptied, and what they declare for every dish.
 */
export function extractMenuNotices(
  rows: string[][],
  language = 'en',
): { rows: string[][]; declaration: DeclaredAllergens } {
  const isTableRow = (row: string[]): boolean => countFilledCells(row) > 1;
  const firstIndex = rows.findIndex(isTableRow);
  const outerRows =
    firstIndex === -1
      ? []
      : [...rows.slice(0, firstIndex), ...takeRightWhile(rows, (row) => !isTableRow(row))];
  const notices = outerRows
    .filter((row) => countFilledCells(row) === 1)
    .slice(-MAX_NOTICE_ROW_COUNT)
    .flatMap((row) => {
      const declaration = parseNotice(row.join(' '), language);
      return declaration ? { row, declaration } : [];
    });
  return {
    rows: rows.map((row) => (notices.some((notice) => notice.row === row) ? [] : row)),
    declaration: combineDeclarations(notices.map(({ declaration }) => declaration)),
  };
}
