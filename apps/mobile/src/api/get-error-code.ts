import { ApiError } from './api-error';

/** The server's error code, if `error` is a refusal that has one. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof ApiError ? error.code : undefined;
}
