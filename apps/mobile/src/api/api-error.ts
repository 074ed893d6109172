export type ApiErrorKind = 'network' | 'timeout' | 'cancelled' | 'http' | 'malformed_response';

interface ApiErrorDetails {
  status?: number;
  /** The server's stable error code. */
  code?: string;
  /** The decoded JSON of an error response. */
  body?: unknown;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly kind: ApiErrorKind;
  readonly status?: number;
  readonly code?: string;
  readonly body?: unknown;
  readonly retryAfterMs?: number;

  constructor(kind: ApiErrorKind, message: string, details: ApiErrorDetails = {}) {
    super(message);
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.body = details.body;
    this.retryAfterMs = details.retryAfterMs;
  }
}

/** Whether no response arrived. The server may still have processed the request. */
export function isUnreachableError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'network' || error.kind === 'timeout');
}

export function hasHttpStatus(error: unknown, status: number): boolean {
  return error instanceof ApiError && error.status === status;
}
