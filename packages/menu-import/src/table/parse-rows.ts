import { splitIngredients, type ImportedDish, type ParsedMenu } from '@menu/contract';
import { cleanText, getFirstCategory } from '../cells/clean-text';
import { unescapeFormula } from '../cells/formula-escape';
import { normaliseLabel } from '../cells/normalise-label';
import { isAffirmativeCell, parseBooleanCell } from '../cells/parse-marks';
import { createPriceParser, findCurrency } from '../cells/parse-price';
import { collectDishes } from '../collect-dishes';
import { isBlank } from '../files/sheet';
import { assertDishCount, RowError } from '../import-error';
import { createDeclarationParser } from './parse-declaration';
import { createDescriptionParser } from './parse-description';
import { createDishRow, resolveRowContext, type DishRow } from './resolve-row-context';
import type { TableContext, TableRow } from './table-row';

export function parseRows(rows: TableRow[], context: TableContext): Omit<ParsedMenu, 'table'> {
  const activeRows = rows.filter((row) => !isAffirmativeCell(row.getText('archived')));
  const itemRows = activeRows.filter((row) => !isAffirmativeCell(row.getText('modifier')));
  const dishRows = isOwnExport(context) ? itemRows.map(createDishRow) : resolveRowContext(itemRows);
  assertDishCount(dishRows.length);

  const currency = findStatedCurrency(itemRows, context);
  const parseDishRow = createDishRowParser(itemRows, { ...context, currency: currency ?? context.currency });
  const sources = dishRows.map((dishRow) => ({
    rowNumber: dishRow.row.rowNumber,
    name: dishRow.name,
    parseDish: () => parseDishRow(dishRow),
  }));
  return {
    ...collectDishes(sources),
    skippedRowCounts: {
      archived: rows.length - activeRows.length,
      modifier: activeRows.length - itemRows.length,
    },
    currency: currency ?? null,
  };
}

/** A file written by `exportMenuCsv` is read literally, so that it imports back unchanged. */
function isOwnExport({ columns }: TableContext): boolean {
  return columns.some(({ role }) => role === 'confirmation');
}

function findStatedCurrency(rows: TableRow[], { columns }: TableContext): string | undefined {
  const pricedRow = rows.find((row) => /\p{Nd}/u.test(row.getText('price')));
  const priceHeader = columns.find(({ role }) => role === 'price')?.header;
  return findCurrency(
    [pricedRow?.getText('currency').toUpperCase(), pricedRow?.getText('price'), priceHeader].join(' '),
  );
}

function createDishRowParser(rows: TableRow[], context: TableContext): (dishRow: DishRow) => ImportedDish {
  const { columns, currency, language = 'en' } = context;
  const readText = isOwnExport(context) ? unescapeFormula : cleanText;
  const splitList = (text: string): string[] =>
    isOwnExport(context)
      ? text.split('\n').filter((line) => !isBlank(line))
      : splitIngredients(text, language);
  const parsePrice = createPriceParser(
    rows.map((row) => row.getText('price')),
    currency,
  );
  const parseDeclaration = createDeclarationParser(rows, context);
  const parseDescription = createDescriptionParser(rows, context, readText);
  const hasCategoryList = columns.some(
    ({ role, header }) => role === 'section' && normaliseLabel(header) === 'categories',
  );

  return ({ row, section, name }) => {
    const extraCell = row.cells.slice(columns.length).find((cell) => !isBlank(cell));
    if (extraCell !== undefined) throw new RowError('extra_cells', extraCell);
    const ingredients = row.listCells('ingredients').flatMap((cell) => splitList(readText(cell)));
    const soldOutCell = row.getText('sold_out');
    return {
      section: readText(hasCategoryList ? getFirstCategory(section) : section) || undefined,
      name: readText(name),
      ...parseDescription(row),
      ingredients: ingredients.length > 0 ? ingredients : undefined,
      price: parsePrice(row.getText('price')),
      isSoldOut: soldOutCell === '' ? undefined : parseBooleanCell(soldOutCell),
      ...parseDeclaration(row),
      confirmation: row.getText('confirmation') || undefined,
    };
  };
}
