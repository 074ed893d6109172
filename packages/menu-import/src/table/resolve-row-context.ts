import { getNameKey } from '@menu/contract';
import { countBy } from 'es-toolkit';
import { createLabelSet, normaliseLabel } from '../cells/normalise-label';
import { countFilledCells } from '../files/sheet';
import type { TableRow } from './table-row';

const TOTAL_LABELS = createLabelSet(
  'total; totals; grand total; sum; totale; totaal; summe; gesamt; suma; итого; 合計; 合计',
);

/** A dish row, with the section and name that it can inherit from the rows above it. */
export interface DishRow {
  row: TableRow;
  section: string;
  name: string;
}

export function createDishRow(row: TableRow): DishRow {
  return { row, section: row.getText('section'), name: row.getText('name') };
}

/** Resolves the layouts in which a row depends on others: heading rows, merged cells and variants. */
export function resolveRowContext(rows: TableRow[]): DishRow[] {
  const bodyRows = rows.filter((row, index) => index < rows.length - 1 || !isFooter(row));
  return resolveVariants(resolveSections(bodyRows));
}

/** A sum of the prices, or a line of punctuation. */
function isFooter({ cells }: TableRow): boolean {
  const label = cells.map(normaliseLabel).find((cell) => cell !== '');
  return label === undefined || TOTAL_LABELS.has(label);
}

function hasOnly(row: TableRow, role: 'name' | 'section'): boolean {
  return countFilledCells(row.cells) === 1 && row.getText(role) !== '';
}

function hasUpperCaseName(row: TableRow): boolean {
  const name = row.getText('name');
  return name === name.toUpperCase() && name !== name.toLowerCase();
}

/**
 * A name alone can be a dish without a price. Names are headings only if the table starts with one, and either
 * repeats that layout or sets them apart in capitals.
 */
function listNameHeadings(rows: TableRow[]): TableRow[] {
  if (rows.some((row) => row.getText('section') !== '')) return [];
  const headings = rows.filter(
    (row, index) => hasOnly(row, 'name') && Boolean(rows[index + 1]?.getText('price')),
  );
  if (headings.length >= 2 && headings[0] === rows[0]) return headings;
  const upperCaseHeadings = rows.filter((row, index) => {
    const nextRow = rows[index + 1];
    return hasOnly(row, 'name') && hasUpperCaseName(row) && nextRow && !hasUpperCaseName(nextRow);
  });
  return upperCaseHeadings[0] === rows[0] ? upperCaseHeadings : [];
}

/** Merged cells are exported as one value followed by empty cells, so no value occurs twice. */
function hasMergedSectionCells(rows: TableRow[]): boolean {
  const sections = rows.map((row) => row.getText('section'));
  const filledSections = sections.filter((section) => section !== '');
  return sections[0] !== '' && new Set(filledSections).size === filledSections.length;
}

function resolveSections(rows: TableRow[]): DishRow[] {
  const nameHeadings = new Set(listNameHeadings(rows));
  const isSectionInherited = hasMergedSectionCells(rows);
  const dishRows: DishRow[] = [];
  let inheritedSection = '';
  for (const dishRow of rows.map(createDishRow)) {
    if (nameHeadings.has(dishRow.row) || hasOnly(dishRow.row, 'section')) {
      inheritedSection = dishRow.section || dishRow.name;
      continue;
    }
    const section = dishRow.section || inheritedSection;
    if (isSectionInherited) inheritedSection = section;
    dishRows.push({ ...dishRow, section });
  }
  return dishRows;
}

/** Point-of-sale exports have a row for each variant, and some leave the name empty after the first. */
function resolveVariants(dishRows: DishRow[]): DishRow[] {
  const namedRows: DishRow[] = [];
  for (const dishRow of dishRows) {
    const previous = namedRows.at(-1);
    const isContinuation = previous && dishRow.name === '' && dishRow.row.getText('variant') !== '';
    namedRows.push(isContinuation ? { ...previous, row: dishRow.row } : dishRow);
  }
  const getItemKey = ({ section, name }: DishRow): string => getNameKey(`${section}/${name}`);
  const rowCountsByItem = countBy(namedRows, getItemKey);
  return namedRows.map((dishRow) => {
    const variant = dishRow.row.getText('variant');
    const hasVariants = variant !== '' && rowCountsByItem[getItemKey(dishRow)] !== 1;
    return hasVariants ? { ...dishRow, name: `${dishRow.name} (${variant})` } : dishRow;
  });
}
