import { z } from 'zod';
import { createApiClient, createRequestSender } from '../../src/api/api-client';
import { createHttpAnalysisService } from '../../src/features/analysis/http-analysis-service';
import { createJsonResponse, FakeNetwork } from '../harness/fake-network';

const apiUrl = 'https://menu.example.test';
const stallRequest = () => new Promise(() => undefined);

function createClient(interceptRequest) {
  const network = new FakeNetwork(apiUrl);
  network.interceptRequests(interceptRequest);
  return createApiClient(createRequestSender({ apiUrl, fetch: network.fetch }));
}

afterEach(() => jest.useRealTimers());

test.each([
  ['an API request', 10_000, (client) => client.sendRequest({ path: '/health' })],
  [
    'an analysis request',
    15_000,
    (client) => createHttpAnalysisService(client).detectLanguage({ text: 'a' }),
  ],
])('%s times out after %d ms', async (_description, expectedTimeoutMs, sendRequest) => {
  jest.useFakeTimers();
  const handleError = jest.fn();
  sendRequest(createClient(stallRequest)).catch(handleError);

  await jest.advanceTimersByTimeAsync(expectedTimeoutMs - 1);
  expect(handleError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(handleError).toHaveBeenCalledWith(expect.objectContaining({ kind: 'timeout' }));
});

test('an aborted request rejects as cancelled', async () => {
  const controller = new AbortController();
  const response = createClient(stallRequest).sendRequest({ path: '/health', signal: controller.signal });

  controller.abort();

  await expect(response).rejects.toMatchObject({ kind: 'cancelled' });
});

test("an error response rejects with the server's code and Retry-After", async () => {
  const client = createClient(() =>
    createJsonResponse({ code: 'rate_limited' }, { status: 429, headers: { 'Retry-After': '3' } }),
  );

  await expect(client.sendRequest({ path: '/analyse' })).rejects.toMatchObject({
    status: 429,
    code: 'rate_limited',
    retryAfterMs: 3000,
  });
});

test('a body that does not match the schema rejects as malformed', async () => {
  const client = createClient(() => createJsonResponse({ status: 1 }));

  await expect(
    client.requestJson({ path: '/health', schema: z.object({ status: z.string() }) }),
  ).rejects.toMatchObject({ kind: 'malformed_response' });
});
