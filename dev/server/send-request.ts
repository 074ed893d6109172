export interface RequestOptions {
  /** Sent as JSON. */
  body?: unknown;
  token?: string;
  headers?: Record<string, string>;
}

export interface ParsedResponse<Body> {
  status: number;
  headers: Headers;
  /** Parsed when the response is JSON, and text otherwise. */
  body: Body;
}

export async function sendRequest<Body = unknown>(
  server: { url: string },
  method: string,
  path: string,
  { body, token, headers }: RequestOptions = {},
): Promise<ParsedResponse<Body>> {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token !== undefined && { authorization: `Bearer ${token}` }),
      ...headers,
    },
    body: JSON.stringify(body),
    redirect: 'manual',
  });
  const text = await response.text();
  const isJson = text !== '' && response.headers.get('content-type')?.includes('json');
  return {
    status: response.status,
    headers: response.headers,
    body: isJson ? JSON.parse(text) : (text as Body),
  };
}
