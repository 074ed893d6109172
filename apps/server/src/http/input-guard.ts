import { ApiError } from './api-error';
import type { AppInstance } from './app-instance';

const MAX_NESTING_DEPTH = 16;

/** PostgreSQL rejects U+0000 in text and jsonb, and unpaired surrogates in jsonb. */
function assertStorableText(text: string): void {
  if (text.includes('\0') || !text.isWellFormed()) {
    throw new ApiError(400, 'invalid_request', 'Text must be well-formed Unicode without U+0000');
  }
}

function assertStorableValue(value: unknown, depth: number): void {
  if (typeof value === 'string') return assertStorableText(value);
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return;
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError(
      400,
      'invalid_request',
      `JSON must not be nested deeper than ${MAX_NESTING_DEPTH} levels`,
    );
  }
  if (!Array.isArray(value)) Object.keys(value).forEach(assertStorableText);
  for (const child of Object.values(value)) assertStorableValue(child, depth + 1);
}

/** Rejects, on every route, the input that a route's own schema would pass on to fail in the database. */
export function registerInputGuard(app: AppInstance): void {
  app.addHook('preValidation', (request, _reply, done) => {
    assertStorableValue([request.params, request.query, request.body], 0);
    done();
  });
}
