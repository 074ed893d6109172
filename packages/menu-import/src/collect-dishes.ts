import {
  IMPORT_LIMITS,
  importedDishSchema,
  type ImportedDish,
  type ImportProblem,
  type ParsedMenu,
} from '@menu/contract';
import { assertDishCount, RowError } from './import-error';

const MAX_EXCERPT_LENGTH = 80;

export interface DishSource {
  rowNumber: number;
  name: string;
  /** @throws RowError */
  parseDish: () => ImportedDish;
}

export function createExcerpt(text: string): string {
  return [...text.slice(0, 2 * MAX_EXCERPT_LENGTH).trim()].slice(0, MAX_EXCERPT_LENGTH).join('');
}

/** Parses and validates every source. Returns either all the dishes or the problems, never both. */
export function collectDishes(sources: DishSource[]): Pick<ParsedMenu, 'dishes' | 'problems'> {
  assertDishCount(sources.length);
  const dishes: ImportedDish[] = [];
  const problems: ImportProblem[] = [];
  for (const { rowNumber, name, parseDish } of sources) {
    try {
      dishes.push(validateDish(parseDish()));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({
        rowNumber,
        code: error.code,
        dishName: createExcerpt(name),
        value: createExcerpt(error.value),
      });
      if (problems.length === IMPORT_LIMITS.reportedProblemCount) break;
    }
  }
  return { dishes: problems.length === 0 ? dishes : [], problems };
}

function validateDish(dish: ImportedDish): ImportedDish {
  if (dish.name === '') throw new RowError('missing_name', '');
  const result = importedDishSchema.safeParse(dish, { reportInput: true });
  if (!result.success) throw new RowError('invalid_text', String(result.error.issues[0]?.input));
  return result.data;
}
