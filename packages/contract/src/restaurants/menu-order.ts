import type { DraftDish } from './draft-menu';

export interface DraftSection {
  name: string;
  dishes: DraftDish[];
}

/** Groups `dishes` by section, in order of first appearance. */
export function listDraftSections(dishes: DraftDish[]): DraftSection[] {
  const sectionsByName = new Map<string, DraftSection>();
  for (const dish of dishes) {
    const section = sectionsByName.get(dish.section) ?? { name: dish.section, dishes: [] };
    section.dishes.push(dish);
    sectionsByName.set(dish.section, section);
  }
  return [...sectionsByName.values()];
}

export function groupDishesBySection(dishes: DraftDish[]): DraftDish[] {
  return listDraftSections(dishes).flatMap((section) => section.dishes);
}

/** Replaces a dish at its index. A new dish, or one whose section changed, goes last in its section. */
export function upsertDish(dishes: DraftDish[], dish: DraftDish): DraftDish[] {
  if (dishes.some(({ id, section }) => id === dish.id && section === dish.section)) {
    return dishes.map((candidate) => (candidate.id === dish.id ? dish : candidate));
  }
  return groupDishesBySection([...dishes.filter(({ id }) => id !== dish.id), dish]);
}

function moveElement<T>(elements: T[], isMoved: (element: T) => boolean, targetIndex: number): T[] {
  const reordered = elements.filter((element) => !isMoved(element));
  reordered.splice(targetIndex, 0, ...elements.filter(isMoved));
  return reordered;
}

export function moveDish(dishes: DraftDish[], dishId: string, indexInSection: number): DraftDish[] {
  return listDraftSections(dishes).flatMap((section) =>
    moveElement(section.dishes, (dish) => dish.id === dishId, indexInSection),
  );
}

export function moveSection(dishes: DraftDish[], name: string, index: number): DraftDish[] {
  const sections = moveElement(listDraftSections(dishes), (section) => section.name === name, index);
  return sections.flatMap((section) => section.dishes);
}

export function renameSection(dishes: DraftDish[], name: string, newName: string): DraftDish[] {
  return groupDishesBySection(
    dishes.map((dish) => (dish.section === name ? { ...dish, section: newName } : dish)),
  );
}
