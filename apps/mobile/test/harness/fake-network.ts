import { act } from '@testing-library/react-native';

export interface RecordedRequest {
  method: string;
  url: string;
  /** The URL without the server's origin. */
  path: string;
  headers: Record<string, string>;
  body: unknown;
}

/** Returns a response, or calls `forwardRequest` to reach the real server. Throwing drops the connection. */
type RequestInterceptor = (
  request: RecordedRequest,
  forwardRequest: () => Promise<Response>,
) => Response | Promise<Response>;

export function createJsonResponse(body: unknown, init?: ResponseInit): Response {
  return new globalThis.nodeRuntime.Response(JSON.stringify(body), init);
}

function rejectOnAbort(signal: AbortSignal) {
  return new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

/** The device's connection to the real server. It records every request that the app attempts. */
export class FakeNetwork {
  readonly requests: RecordedRequest[] = [];
  private isOnline = true;
  private interceptor: RequestInterceptor | undefined;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  constructor(private readonly apiUrl: string) {}

  fetch = async (url: string, init: RequestInit) => {
    if (init.signal.aborted) throw new Error('The request was aborted');
    const path = url.replace(this.apiUrl, '');
    const request = { method: init.method, url, path, headers: init.headers ?? {}, body: init.body };
    this.requests.push(request);
    if (!this.isOnline || !path.startsWith('/')) throw new Error('The network is unreachable');
    const forwardRequest = () => globalThis.nodeRuntime.fetch(url, init);
    const response = this.interceptor ? this.interceptor(request, forwardRequest) : forwardRequest();
    return Promise.race([response, rejectOnAbort(init.signal)]);
  };

  subscribe = (listener: (isOnline: boolean) => void) => {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => void this.listeners.delete(listener);
  };

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    act(() => this.listeners.forEach((listener) => listener(isOnline)));
  }

  /** Pass undefined to remove the interceptor. */
  interceptRequests(interceptor: RequestInterceptor | undefined) {
    this.interceptor = interceptor;
  }
}
