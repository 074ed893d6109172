import isEqual from 'fast-deep-equal';
import { z } from 'zod';
import { getNameKey, type MenuComponent, type DraftDish, type DraftMenu } from './draft-menu';

// prettier-ignore
const COMPARED_DISH_FIELDS = [
  'section', 'name', 'description', 'ingredients', 'price', 'isSoldOut', 'contains', 'mayContain', 'isConfirmed',
] as const;

const fieldValueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);

export const menuChangeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['dish_added', 'dish_removed', 'component_changed']), name: z.string() }),
  z.object({
    type: z.literal('dish_changed'),
    name: z.string(),
    fields: z.array(
      z.object({ field: z.enum(COMPARED_DISH_FIELDS), before: fieldValueSchema, after: fieldValueSchema }),
    ),
  }),
  z.object({
    type: z.enum(['order_changed', 'kitchen_risks_changed', 'translations_changed', 'settings_changed']),
  }),
]);

export type MenuChange = z.infer<typeof menuChangeSchema>;

/** The differences from `before` to `after`, for the review before a publication and for its log entry. */
export function listMenuChanges(before: DraftMenu, after: DraftMenu): MenuChange[] {
  const changes = [...listDishChanges(before.dishes, after.dishes), ...listComponentChanges(before, after)];
  if (!isEqual(before.kitchenRisks, after.kitchenRisks)) changes.push({ type: 'kitchen_risks_changed' });
  if (!isEqual(before.corrections, after.corrections)) changes.push({ type: 'translations_changed' });
  return changes;
}

function listDishChanges(before: DraftDish[], after: DraftDish[]): MenuChange[] {
  const beforeById = new Map(before.map((dish) => [dish.id, dish]));
  const afterIds = new Set(after.map((dish) => dish.id));
  const changes = after.flatMap((dish) => compareDish(beforeById.get(dish.id), dish));
  for (const { id, name } of before) {
    if (!afterIds.has(id)) changes.push({ type: 'dish_removed', name });
  }
  const orderBefore = [...beforeById.keys()].filter((id) => afterIds.has(id));
  const orderAfter = [...afterIds].filter((id) => beforeById.has(id));
  if (!isEqual(orderBefore, orderAfter)) changes.push({ type: 'order_changed' });
  return changes;
}

function compareDish(before: DraftDish | undefined, after: DraftDish): MenuChange[] {
  if (!before) return [{ type: 'dish_added', name: after.name }];
  const fields = COMPARED_DISH_FIELDS.filter((field) => !isEqual(before[field], after[field])).map(
    (field) => ({
      field,
      before: before[field],
      after: after[field],
    }),
  );
  return fields.length > 0 ? [{ type: 'dish_changed', name: after.name, fields }] : [];
}

function indexComponents({ components }: DraftMenu): Map<string, MenuComponent> {
  return new Map(components.map((component) => [getNameKey(component.name), component]));
}

function listComponentChanges(before: DraftMenu, after: DraftMenu): MenuChange[] {
  const beforeByName = indexComponents(before);
  const afterByName = indexComponents(after);
  const names = new Set([...before.components, ...after.components].map(({ name }) => name));
  return [...names]
    .filter((name) => !isEqual(beforeByName.get(getNameKey(name)), afterByName.get(getNameKey(name))))
    .map((name) => ({ type: 'component_changed', name }));
}
