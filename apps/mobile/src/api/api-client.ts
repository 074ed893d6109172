import { z } from 'zod';
import type { AppServices } from '../services/app-services';
import { parseJson } from '../storage/parse-json';
import { ApiError } from './api-error';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Starts with a slash. The caller encodes its parameters. */
  path: string;
  /** Sent as JSON. */
  body?: unknown;
  /** Sent unchanged instead of `body`. The caller sets `Content-Type`. */
  binaryBody?: Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface JsonRequest<Body> extends ApiRequest {
  schema: z.ZodType<Body>;
}

export interface ApiResponse {
  status: number;
  headers: Headers;
  text: string;
}

/** Rejects with an `ApiError` when no response arrives or its status is 400 or above. */
export type RequestSender = (request: ApiRequest) => Promise<ApiResponse>;

export interface ApiClient {
  sendRequest: RequestSender;
  requestJson<Body>(request: JsonRequest<Body>): Promise<Body>;
}

const errorCodeSchema = z.object({ code: z.string() });

function createHttpError({ status, headers, text }: ApiResponse): ApiError {
  const body = parseJson(text, z.unknown());
  const retryAfterSeconds = Number(headers.get('Retry-After'));
  return new ApiError('http', `The server responded with status ${status}`, {
    status,
    body,
    code: errorCodeSchema.safeParse(body).data?.code,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}

function parseResponseBody<Body>(response: ApiResponse, schema: z.ZodType<Body>): Body {
  const body = parseJson(response.text, schema);
  if (body === undefined) {
    throw new ApiError('malformed_response', 'The response body does not match its schema');
  }
  return body;
}

export function createRequestSender({ apiUrl, fetch }: Pick<AppServices, 'apiUrl' | 'fetch'>): RequestSender {
  async function fetchResponse(request: ApiRequest): Promise<ApiResponse> {
    const {
      method = 'GET',
      path,
      body,
      binaryBody,
      headers,
      timeoutMs = DEFAULT_TIMEOUT_MS,
      signal,
    } = request;
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(abortRequest, timeoutMs);
    signal?.addEventListener('abort', abortRequest);
    if (signal?.aborted) abortRequest();
    try {
      const response = await fetch(apiUrl + path, {
        method,
        headers: body === undefined ? headers : { 'Content-Type': 'application/json', ...headers },
        body: body === undefined ? binaryBody : JSON.stringify(body),
        signal: controller.signal,
      });
      // The body is read here so that the timeout also covers a stalled download.
      return { status: response.status, headers: response.headers, text: await response.text() };
    } catch {
      if (signal?.aborted) throw new ApiError('cancelled', `${method} ${path} was cancelled`);
      if (controller.signal.aborted) {
        throw new ApiError('timeout', `${method} ${path} timed out after ${timeoutMs} ms`);
      }
      throw new ApiError('network', `${method} ${path} received no response`);
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  return async function sendRequest(request) {
    const response = await fetchResponse(request);
    if (response.status >= 400) throw createHttpError(response);
    return response;
  };
}

/** A session layer passes a `sendRequest` that adds its token and retries after a refresh. */
export function createApiClient(sendRequest: RequestSender): ApiClient {
  return {
    sendRequest,
    requestJson: async (request) => parseResponseBody(await sendRequest(request), request.schema),
  };
}
