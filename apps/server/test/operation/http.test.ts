import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { buildMetricsServer } from '../../src/operation/metrics';
import { registerSuiteServer } from '../suite-server';

const MARKER = 'confidential-marker';

const server = registerSuiteServer({
  registerPlugins(app) {
    app.get('/failing-query', () => server.context.database.execute(sql`SELECT ${MARKER}::uuid`));
  },
});

test('responses have security headers', async () => {
  const { headers } = await sendRequest(server, 'GET', '/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-security-policy': expect.stringContaining('default-src'),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
  });
});

test('the OpenAPI document describes the routes of the contract', async () => {
  const { body } = await sendRequest(server, 'GET', '/openapi.json');
  expect(Object.keys(body.paths)).toEqual(
    expect.arrayContaining(['/menus/by-code/{qrCode}', '/analyse', '/stamps']),
  );
});

test('an unexpected error answers 500 without its cause', async () => {
  const { status, body } = await sendRequest(server, 'GET', '/failing-query');
  expect([status, body]).toEqual([500, { code: 'internal_error', message: 'Internal server error' }]);
});

test('a failed query is logged without its parameters', async () => {
  await sendRequest(server, 'GET', '/failing-query');
  const logLine = server.logLines.findLast((line) => line.includes('SQLSTATE 22P02'));
  expect(logLine).toEqual(expect.not.stringContaining(MARKER));
  expect(logLine).toContain('SELECT $1::uuid');
});

test('a request is logged without its URL', async () => {
  await sendRequest(server, 'GET', `/menus/by-code/${MARKER}?token=${MARKER}`);
  await expect.poll(() => server.logLines.join()).toContain('/menus/by-code/:qrCode');
  expect(server.logLines.join()).not.toContain(MARKER);
});

test.each([
  ['U+0000', { text: 'a\0b' }],
  ['an unpaired surrogate', { text: 'a\ud800b' }],
  ['nesting past the limit', { text: 'Riso', extra: JSON.parse('['.repeat(50) + ']'.repeat(50)) }],
])('a body with %s answers 400', async (_title, body) => {
  expect((await sendRequest(server, 'POST', '/detect-language', { body })).status).toBe(400);
});

test('a body past the size limit answers 413 with the limit', async () => {
  const response = await server.app.inject({
    method: 'POST',
    url: '/detect-language',
    body: { text: 'a'.repeat(300_000) },
  });
  expect(response.json()).toEqual({
    code: 'payload_too_large',
    message: 'body must not exceed 262144 bytes',
  });
});

test('an empty JSON body is validated as an absent body', async () => {
  const { body } = await sendRequest(server, 'POST', '/translate', {
    headers: { 'content-type': 'application/json' },
  });
  expect(body.message).toContain('expected object');
});

test('a malformed URL answers 400 with an error code', async () => {
  const response = await sendRequest(server, 'GET', '/menus/by-code/%E0%A4');
  expect(response).toMatchObject({ status: 400, body: { code: 'invalid_request' } });
});

test('the public port has no metrics', async () => {
  expect((await sendRequest(server, 'GET', '/metrics')).status).toBe(404);
});

test('the metrics server counts requests by route pattern', async () => {
  await server.app.inject('/m/UNKNOWN');
  const { body } = await buildMetricsServer(server.context.metrics).inject('/metrics');
  expect(body).toContain(
    'http_request_duration_seconds_count{method="GET",route="/m/:qrCode",status="404"} 1',
  );
});
