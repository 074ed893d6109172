import { ApiError } from './api-error';
import type { AppInstance } from './app-instance';

const MAX_NESTING_DEPTH = 16;
/** Schema validation builds an issue for every invalid value, so their number is limited first. */
const MAX_VALUE_COUNT = 500_000;

/** PostgreSQL rejects U+0000 in text and jsonb, and unpaired surrogates in jsonb. */
function assertStorableText(text: string): void {
  if (text.includes('\0') || !text.isWellFormed()) {
    throw new ApiError(400, 'invalid_request', 'Text must be well-formed Unicode without U+0000');
  }
}

/** Checks `value` and its descendants, and returns their number. */
function checkValue(value: unknown, depth: number): number {
  if (typeof value === 'string') assertStorableText(value);
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return 1;
  if (depth > MAX_NESTING_DEPTH) {
    throw new ApiError(
      400,
      'invalid_request',
      `JSON must not be nested deeper than ${MAX_NESTING_DEPTH} levels`,
    );
  }
  if (!Array.isArray(value)) Object.keys(value).forEach(assertStorableText);
  let valueCount = 1;
  for (const child of Object.values(value)) {
    valueCount += checkValue(child, depth + 1);
    if (valueCount > MAX_VALUE_COUNT) {
      throw new ApiError(413, 'payload_too_large', `JSON must not have more than ${MAX_VALUE_COUNT} values`);
    }
  }
  return valueCount;
}

/** Applies, on every route and before its own schema, the limits that all input shares. */
export function registerInputGuard(app: AppInstance): void {
  app.addHook('preValidation', (request, _reply, done) => {
    checkValue([request.params, request.query, request.body], 0);
    done();
  });
}
