import { z } from 'zod';
import { CORE_FOOD_LOADERS, CUISINE_LOADERS } from '../data/data-loaders';
import { foodEntriesSchema, type FoodEntries, type FoodEntry } from '../data/data-schemas';
import { getComposition } from '../graph/composition';
import { collectReachableIds, findFoodEntry, getIdentityIds } from '../graph/food-graph';
import { hasCommonId } from '../graph/id-lists';
import type { LanguageCode } from '../languages';
import { TRACKED_FOOD_IDS } from '../restrictions';

/** Every kind of these is made to a recipe. */
const COMPOSITE_CLASS_IDS = ['dish', 'sauce', 'stock', 'bread', 'sausage', 'pastry'];

export function listSchemaProblems(fileName: string, schema: z.ZodType, content: unknown): string[] {
  const { error } = schema.safeParse(content);
  return error ? [`${fileName}: ${z.prettifyError(error)}`] : [];
}

// prettier-ignore
const REFERENCE_FIELDS = [
  'is', 'always', 'often', 'sources', 'exemptSources', 'imitatedWith', 'removable', 'substitutes', 'covers',
  'freeFrom', 'translateAs',
] as const;

function listReferenceProblems(foodId: string, entry: FoodEntry): string[] {
  const { unverified = [] } = entry;
  const referencedIds = REFERENCE_FIELDS.flatMap((field) => entry[field] ?? []);
  return [
    ...(findFoodEntry(foodId) === entry ? [] : [`${foodId}: id is defined in two files`]),
    ...referencedIds.filter((id) => !findFoodEntry(id)).map((id) => `${foodId}: unknown id "${id}"`),
    ...unverified
      .filter((id) => id !== 'all' && !TRACKED_FOOD_IDS.includes(id))
      .map((id) => `${foodId}: unverified id "${id}" is not a tracked food`),
  ];
}

/** Milk and lactose contain each other, so an edge to a removable constituent does not count. */
function listDefinitionEdges(foodId: string): string[] {
  const { is = [], always = [], removable = [] } = findFoodEntry(foodId) ?? {};
  return [...is, ...always].filter((id) => !removable.includes(id));
}

function listRelationProblems(foodId: string): string[] {
  if (collectReachableIds(listDefinitionEdges(foodId), listDefinitionEdges).includes(foodId)) {
    return [`${foodId}: "is" and "always" relations form a cycle`];
  }
  const mustBeComposite = hasCommonId(getIdentityIds(foodId), COMPOSITE_CLASS_IDS);
  return mustBeComposite && !getComposition(foodId).isComposite
    ? [`${foodId}: composite food has no unverified ids`]
    : [];
}

function lintFoodFile(fileName: string, entries: FoodEntries): string[] {
  const problems = [
    ...listSchemaProblems(fileName, foodEntriesSchema, entries),
    ...Object.entries(entries).flatMap(([foodId, entry]) => listReferenceProblems(foodId, entry)),
  ];
  // Relations can be expanded only once every id resolves.
  return problems.length > 0 ? problems : Object.keys(entries).flatMap(listRelationProblems);
}

export function lintCoreGraph(): string[] {
  return Object.entries(CORE_FOOD_LOADERS).flatMap(([name, loadFile]) =>
    lintFoodFile(`foods/${name}.json`, loadFile()),
  );
}

export function lintCuisine(language: LanguageCode): string[] {
  return lintFoodFile(`cuisines/${language}.json`, CUISINE_LOADERS[language]());
}
