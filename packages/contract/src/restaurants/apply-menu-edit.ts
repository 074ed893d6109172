import { ALLERGEN_CODES, listUsedComponents, type DishText } from '@menu/food';
import isEqual from 'fast-deep-equal';
import { getRecipeKey } from './declaration';
import {
  createDraftDish,
  findComponent,
  findCorrection,
  listDishTexts,
  type DraftDish,
  type DraftMenu,
  type MenuComponent,
} from './draft-menu';
import type { MenuEdit, MenuEditOf } from './menu-edit';
import { moveDish, moveSection, renameSection, upsertDish } from './menu-order';
import { listConflictingFields, mergeDish, mergeLists } from './merge-dish';

/** The edit would overwrite a concurrent change that its author has not seen. */
export class EditConflictError extends Error {
  override name = 'EditConflictError';
}

/**
 * Applies `edit` to the current draft, merging it with whatever changed since its author loaded the draft.
 * Applying an edit twice equals applying it once, so a request can be retried.
 * @throws EditConflictError
 */
export function applyMenuEdit(menu: DraftMenu, edit: MenuEdit): DraftMenu {
  switch (edit.type) {
    case 'save_dish':
      return saveDish(menu, edit);
    case 'delete_dishes':
      return deleteDishes(menu, edit);
    case 'set_sold_out':
      return setSoldOut(menu, edit);
    case 'move_dish':
      return { ...menu, dishes: moveDish(menu.dishes, edit.dishId, edit.indexInSection) };
    case 'move_section':
      return { ...menu, dishes: moveSection(menu.dishes, edit.name, edit.index) };
    case 'rename_section':
      return replaceDishes(menu, renameSection(menu.dishes, edit.name, edit.newName));
    case 'save_component':
      return saveComponent(menu, edit);
    case 'delete_component':
      return deleteComponent(menu, edit);
    case 'set_kitchen_risk':
      return setKitchenRisk(menu, edit);
    case 'set_correction':
      return setCorrection(menu, edit);
  }
}

/** Sets the dishes, and drops each correction whose source text is no longer on the menu. */
export function replaceDishes(menu: DraftMenu, dishes: DraftDish[]): DraftMenu {
  const texts = new Set(dishes.flatMap(listDishTexts));
  return { ...menu, dishes, corrections: menu.corrections.filter(({ sourceText }) => texts.has(sourceText)) };
}

function usesAnyComponent(dish: DishText, components: MenuComponent[]): boolean {
  return listUsedComponents(dish, components).length > 0;
}

/** `changed`, and those of `unchanged` that are made from one of them, directly or not. */
function listAffectedComponents(changed: MenuComponent[], unchanged: MenuComponent[]): MenuComponent[] {
  if (changed.length === 0) return [];
  const dependants = unchanged.filter(({ ingredients }) =>
    usesAnyComponent({ name: '', ingredients }, changed),
  );
  const others = unchanged.filter((component) => !dependants.includes(component));
  return [...changed, ...listAffectedComponents(dependants, others)];
}

/** Sets the components, and clears the confirmation of each dish that is made from `changed`. */
function replaceComponents(menu: DraftMenu, components: MenuComponent[], changed: MenuComponent): DraftMenu {
  const affectedComponents = listAffectedComponents([changed], components);
  const dishes = menu.dishes.map((dish) =>
    dish.isConfirmed && usesAnyComponent(dish, affectedComponents) ? { ...dish, isConfirmed: false } : dish,
  );
  return { ...menu, dishes, components };
}

function saveDish(menu: DraftMenu, edit: MenuEditOf<'save_dish'>): DraftMenu {
  const edited = edit.dish;
  const base = edit.base ?? createDraftDish({ id: edited.id });
  // An edit restores a dish that was deleted concurrently.
  const current = menu.dishes.find(({ id }) => id === edited.id) ?? { ...edited, isConfirmed: false };
  const conflictingFields = listConflictingFields({ base, edited, current });
  if (conflictingFields.length > 0) {
    throw new EditConflictError(`${conflictingFields.join(', ')} of dish ${edited.id} changed concurrently`);
  }

  const merged = mergeDish({ base, edited, current });
  const recipeKey = getRecipeKey(merged, menu.components);
  const isRecipeConfirmed =
    (edited.isConfirmed && getRecipeKey(edited, edit.components) === recipeKey) ||
    (current.isConfirmed && getRecipeKey(current, menu.components) === recipeKey);
  const dish = { ...merged, isConfirmed: merged.isConfirmed && isRecipeConfirmed };
  return replaceDishes(menu, upsertDish(menu.dishes, dish));
}

function deleteDishes(menu: DraftMenu, { bases }: MenuEditOf<'delete_dishes'>): DraftMenu {
  const basesById = new Map(bases.map((base) => [base.id, base]));
  const changedDish = menu.dishes.find(
    (dish) => basesById.has(dish.id) && !isEqual(dish, basesById.get(dish.id)),
  );
  if (changedDish) throw new EditConflictError(`dish ${changedDish.id} changed concurrently`);
  return replaceDishes(
    menu,
    menu.dishes.filter((dish) => !basesById.has(dish.id)),
  );
}

function setSoldOut(menu: DraftMenu, { dishId, isSoldOut }: MenuEditOf<'set_sold_out'>): DraftMenu {
  return { ...menu, dishes: menu.dishes.map((dish) => (dish.id === dishId ? { ...dish, isSoldOut } : dish)) };
}

function saveComponent(menu: DraftMenu, { base, component }: MenuEditOf<'save_component'>): DraftMenu {
  const current = findComponent(menu.components, component.name);
  if (!current) return replaceComponents(menu, [...menu.components, component], component);
  const ingredients = mergeLists({
    base: base?.ingredients ?? [],
    edited: component.ingredients,
    current: current.ingredients,
  });
  if (ingredients.length === 0)
    throw new EditConflictError(`component "${current.name}" changed concurrently`);
  if (isEqual(ingredients, current.ingredients)) return menu;
  return replaceComponents(
    menu,
    menu.components.map((candidate) => (candidate === current ? { ...current, ingredients } : candidate)),
    current,
  );
}

function deleteComponent(menu: DraftMenu, { base }: MenuEditOf<'delete_component'>): DraftMenu {
  const current = findComponent(menu.components, base.name);
  if (!current) return menu;
  if (!isEqual(current.ingredients, base.ingredients)) {
    throw new EditConflictError(`component "${base.name}" changed concurrently`);
  }
  return replaceComponents(
    menu,
    menu.components.filter((component) => component !== current),
    current,
  );
}

function setKitchenRisk(menu: DraftMenu, edit: MenuEditOf<'set_kitchen_risk'>): DraftMenu {
  const allergenCodes = ALLERGEN_CODES.filter((code) =>
    code === edit.allergenCode ? edit.isPresent : menu.kitchenRisks[edit.kind].includes(code),
  );
  return { ...menu, kitchenRisks: { ...menu.kitchenRisks, [edit.kind]: allergenCodes } };
}

function setCorrection(menu: DraftMenu, edit: MenuEditOf<'set_correction'>): DraftMenu {
  const { language, sourceText, baseText, text } = edit;
  const current = findCorrection(menu.corrections, language, sourceText);
  if (current && current.text !== baseText && current.text !== text) {
    throw new EditConflictError(`the correction for language ${language} changed concurrently`);
  }
  const otherCorrections = menu.corrections.filter((correction) => correction !== current);
  if (text === null) return { ...menu, corrections: otherCorrections };
  if (!menu.dishes.some((dish) => listDishTexts(dish).includes(sourceText))) {
    throw new EditConflictError('sourceText is not a text of the current draft');
  }
  return { ...menu, corrections: [...otherCorrections, { language, sourceText, text }] };
}
