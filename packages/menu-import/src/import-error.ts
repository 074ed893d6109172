import { DRAFT_LIMITS, type ImportErrorCode, type ImportProblem } from '@menu/contract';

/** The file as a whole cannot be imported. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}

/** One row cannot be imported. It is reported as an `ImportProblem`. */
export class RowError extends Error {
  constructor(
    readonly code: ImportProblem['code'],
    readonly value: string,
  ) {
    super(code);
  }
}

export function assertDishCount(dishCount: number): void {
  if (dishCount > DRAFT_LIMITS.dishCount) {
    throw new ImportError(
      'too_many_dishes',
      `A menu must have at most ${DRAFT_LIMITS.dishCount} dishes, received ${dishCount}`,
    );
  }
}

export function assertFileLimit(quantity: string, value: number, limit: number): void {
  if (value > limit)
    throw new ImportError('file_too_large', `The file must have at most ${limit} ${quantity}`);
}
