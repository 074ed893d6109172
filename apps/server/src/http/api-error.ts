import type { ErrorCode } from '@menu/contract';

interface ApiErrorOptions extends ErrorOptions {
  details?: unknown;
  retryAfterSeconds?: number;
}

/** An expected failure. Its code, message and details are sent to the client. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: ErrorCode,
    message: string,
    readonly options: ApiErrorOptions = {},
  ) {
    super(message, options);
  }
}
