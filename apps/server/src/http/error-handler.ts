import type { ErrorCode, ErrorResponse } from '@menu/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../database/database-errors';
import { ApiError } from './api-error';

const MAX_MESSAGE_LENGTH = 1000;
const CLIENT_ERROR_CODES: Partial<Record<number, ErrorCode>> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

function convertToApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (statusCode >= 400 && statusCode < 500) {
    const message =
      error.code === 'FST_ERR_CTP_BODY_TOO_LARGE'
        ? `body must not exceed ${request.routeOptions.bodyLimit} bytes`
        : error.message.slice(0, MAX_MESSAGE_LENGTH);
    return new ApiError(statusCode, CLIENT_ERROR_CODES[statusCode] ?? 'invalid_request', message);
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable', { retryAfterSeconds: 1 });
  }
  return new ApiError(500, 'internal_error', 'Internal server error');
}

export function handleError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { statusCode, code, message, options } = convertToApiError(error, request);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (options.retryAfterSeconds !== undefined) reply.header('retry-after', options.retryAfterSeconds);
  const body: ErrorResponse = { code, message, details: options.details };
  reply.status(statusCode).type('application/json').send(body);
}

export function handleUnknownRoute(): never {
  throw new ApiError(404, 'not_found', 'No route matches the method and path');
}
