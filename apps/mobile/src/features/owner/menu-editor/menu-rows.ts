import { listDishTexts, listDraftSections, type DraftDish } from '@menu/contract';
import { removeAccents } from '@menu/food';

/** The position of a section among the sections, or of a dish within its section. */
interface Position {
  index: number;
  isLast: boolean;
}

export type MenuRow = Position & ({ type: 'section'; name: string } | { type: 'dish'; dish: DraftDish });

/** Dishes are immutable, so a dish's search text is computed once and not on every keystroke. */
const searchTextsByDish = new WeakMap<DraftDish, string>();

function getSearchText(dish: DraftDish): string {
  const searchText =
    searchTextsByDish.get(dish) ?? removeAccents(listDishTexts(dish).join('\n').toLowerCase());
  searchTextsByDish.set(dish, searchText);
  return searchText;
}

export function listMenuRows(
  dishes: DraftDish[],
  query: string,
  visibleDishIds: string[] | undefined,
): MenuRow[] {
  const searchTerm = removeAccents(query.trim().toLowerCase());
  const visibleIds = visibleDishIds && new Set(visibleDishIds);
  const visibleDishes = dishes
    .filter((dish) => visibleIds?.has(dish.id) ?? true)
    .filter((dish) => searchTerm === '' || getSearchText(dish).includes(searchTerm));
  return listDraftSections(visibleDishes).flatMap((section, sectionIndex, sections): MenuRow[] => [
    {
      type: 'section',
      name: section.name,
      index: sectionIndex,
      isLast: sectionIndex === sections.length - 1,
    },
    ...section.dishes.map((dish, index): MenuRow => ({
      type: 'dish',
      dish,
      index,
      isLast: index === section.dishes.length - 1,
    })),
  ]);
}

export function getRowKey(row: MenuRow): string {
  return row.type === 'dish' ? row.dish.id : `section:${row.name}`;
}
