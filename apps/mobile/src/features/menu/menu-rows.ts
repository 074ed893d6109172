import type { Status } from '@menu/food';
import type { CachedDish } from '../menu-cache/cached-menu';
import { foldSearchText, getSearchText } from '../rating/dish-data';
import type { DishRating } from '../rating/rate-dish';
import { STATUS_APPEARANCES } from '../rating/status-badge';

export interface DishRowData {
  type: 'dish';
  key: string;
  dish: CachedDish;
  /** Absent when the profile is unreadable. */
  rating?: DishRating;
}

export interface HeadingRowData {
  type: 'heading';
  key: string;
  title: string;
}

export type MenuRowData = DishRowData | HeadingRowData;

export type StatusFilter = 'all' | 'notRed' | Status;

export function hasStatusColor({ rating }: DishRowData, color: Status): boolean {
  return rating !== undefined && STATUS_APPEARANCES[rating.status].tone === color;
}

function matchesStatusFilter(row: DishRowData, statusFilter: StatusFilter): boolean {
  if (statusFilter === 'all') return true;
  return statusFilter === 'notRed' ? !hasStatusColor(row, 'red') : hasStatusColor(row, statusFilter);
}

export function filterDishRows(
  rows: readonly DishRowData[],
  statusFilter: StatusFilter,
  searchQuery: string,
): DishRowData[] {
  const searchTerms = foldSearchText(searchQuery).split(' ').filter(Boolean);
  return rows.filter(
    (row) =>
      matchesStatusFilter(row, statusFilter) &&
      searchTerms.every((term) => getSearchText(row.dish).includes(term)),
  );
}

/** Puts the dishes with evidence for an item before those that only could not be checked. */
export function sortByEvidence(rows: readonly DishRowData[]): DishRowData[] {
  return [...rows.filter(hasEvidence), ...rows.filter((row) => !hasEvidence(row))];
}

export function hasEvidence({ rating }: DishRowData): boolean {
  return rating?.status === 'yellow';
}

/** Inserts a heading wherever the title changes. An empty title gets none. */
export function insertHeadings(
  rows: readonly DishRowData[],
  getTitle: (row: DishRowData) => string,
): MenuRowData[] {
  const menuRows: MenuRowData[] = [];
  let previousTitle = '';
  for (const row of rows) {
    const title = getTitle(row);
    if (title !== previousTitle && title !== '')
      menuRows.push({ type: 'heading', key: `heading:${row.key}`, title });
    menuRows.push(row);
    previousTitle = title;
  }
  return menuRows;
}
