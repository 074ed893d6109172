import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { IMPORT_LIMITS, type ImportProblem, type ParsedMenu } from '@menu/contract';
import { assertFileLimit } from '../import-error';
import { appendNote } from '../merge-import';
import { parseMenuFile } from '../parse-menu';

const USAGE = 'Usage: npm run -s menu:check -- FILE [--language CODE] [--currency CODE]';

const PROBLEM_MESSAGES: Record<ImportProblem['code'], string> = {
  missing_name: 'the dish has no name',
  invalid_price: 'the price is not one non-negative amount',
  ambiguous_price: 'the separator could mark decimals or thousands; write 1200 or 1.20, or pass --currency',
  unknown_allergen: 'not an allergen name or an EU number from 1 to 14',
  ambiguous_allergen: 'the allergen entry has two readings; write names, or yes and no in a matrix',
  unknown_mark: 'expected yes, no, x or "may contain"',
  invalid_text: 'the text is too long or has characters that cannot be stored',
  extra_cells: 'the row has more cells than the header; quote the cells that contain the delimiter',
  malformed_quotes: 'a quotation mark is not closed or not doubled',
};

function formatProblem({ rowNumber, code, dishName, value }: ImportProblem): string {
  const location = dishName === '' ? `Row ${rowNumber}` : `Row ${rowNumber} ${JSON.stringify(dishName)}`;
  return `${location}: ${PROBLEM_MESSAGES[code]}${value === '' ? '' : `, received ${JSON.stringify(value)}`}`;
}

function formatMenu(menu: ParsedMenu, defaultCurrency: string | undefined): string {
  const dishes = menu.dishes.map((dish, index) => ({
    id: `d_${index + 1}`,
    section: dish.section ?? '',
    name: dish.name,
    description: appendNote(dish.description ?? '', dish.note),
    ingredients: dish.ingredients ?? [],
    price: dish.price ?? null,
    currency: menu.currency ?? defaultCurrency ?? null,
    isSoldOut: dish.isSoldOut ?? false,
    contains: dish.contains,
    mayContain: dish.mayContain,
  }));
  return JSON.stringify({ dishes, skippedRowCounts: menu.skippedRowCounts }, null, 2);
}

async function checkMenu(): Promise<void> {
  const { values: options, positionals } = parseArgs({
    allowPositionals: true,
    options: { language: { type: 'string' }, currency: { type: 'string' } },
  });
  const [fileArgument] = positionals;
  if (fileArgument === undefined || positionals.length > 1) throw new Error(USAGE);
  // npm runs scripts in the project root and passes the caller's directory as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileArgument);
  assertFileLimit('bytes', (await stat(filePath)).size, IMPORT_LIMITS.fileBytes);

  const menu = await parseMenuFile(await readFile(filePath), options);
  if (menu.table?.hasHeader === false)
    throw new Error('No header row found: expected a column such as "Name" or "Dish"');
  if (menu.problems.length > 0) throw new Error(menu.problems.map(formatProblem).join('\n'));
  if (menu.dishes.length === 0) throw new Error('The file has a header but no dishes');

  const ignoredColumns =
    menu.table?.columns.filter(({ role, sample }) => role === 'ignore' && sample !== '') ?? [];
  if (ignoredColumns.length > 0)
    console.error(`Ignored columns: ${JSON.stringify(ignoredColumns.map(({ header }) => header))}`);
  console.log(formatMenu(menu, options.currency));
}

checkMenu().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
