import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { sendRequest } from '../../../../dev/server/send-request';
import { rateLimitCounters } from '../../src/rate-limits/schema';
import { createAccessFixture } from '../access/access-fixture';
import { ACTORS } from '../access/access-row';
import { registerSuiteServer } from '../suite-server';
import { createSchemaArbitrary, listUnlimitedPaths } from './schema-arbitrary';

const REQUEST_COUNT = Number(process.env.GENERATED_REQUEST_COUNT ?? 60);
const PATHS_LIMITED_ELSEWHERE = {
  // Only the body's size is limited, because the merge of two full profiles must be accepted.
  'PUT /me/profile': ['body.profile.people', 'body.profile.deletedKeys'],
  // The importer limits these itself, with its own error code.
  'POST /owner/menu/import/preview': ['body.source.0.fileBase64', 'body.source.1.pastedText'],
};

// The access table has a valid request for every route. Generated values replace parts of it, so that they
// pass authentication and reach the handler.
const rows = Object.values(import.meta.glob('../access/rows/*.ts', { eager: true, import: 'rows' })).flat();
const schemasByRoute = new Map();

const server = registerSuiteServer({
  registerPlugins(app) {
    app.addHook('onRoute', ({ method, url, schema = {} }) => {
      const parts = ['params', 'querystring', 'body'].filter((part) => schema[part]);
      const entries = parts.map((part) => [
        part,
        z.toJSONSchema(schema[part], { io: 'input', unrepresentable: 'any' }),
      ]);
      schemasByRoute.set(`${method} ${url}`, Object.fromEntries(entries));
    });
  },
});

function encodeValue(value) {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value ?? null)).slice(0, 2000).toWellFormed(),
  );
}

function isPlainObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function replaceRequestPart(request, routePath, { part, value, keyIndex }) {
  const entries = isPlainObject(value) ? Object.entries(value) : [];
  if (part === 'params')
    return { ...request, path: routePath.replace(/:(\w+)/g, (_match, key) => encodeValue(value?.[key])) };
  if (part === 'querystring') {
    const query = entries.map(([key, entry]) => `${encodeValue(key)}=${encodeValue(entry)}`).join('&');
    return { ...request, path: `${request.path.split('?')[0]}?${query}` };
  }
  const replacesOneField = keyIndex !== null && entries.length > 0;
  return {
    ...request,
    body: replacesOneField
      ? { ...request.body, ...Object.fromEntries([entries[keyIndex % entries.length]]) }
      : value,
  };
}

function generateReplacements(route) {
  const schemas = {
    querystring: {},
    ...(!route.startsWith('GET') && { body: {} }),
    ...schemasByRoute.get(route),
  };
  const arbitraries = Object.entries(schemas).map(([part, schema]) => ({
    weight: Object.keys(schema).length > 0 ? 9 : 1,
    arbitrary: fc.record({
      part: fc.constant(part),
      value: createSchemaArbitrary(schema),
      keyIndex: fc.option(fc.nat(), { freq: 2 }),
    }),
  }));
  return fc.sample(fc.oneof(...arbitraries), { seed: 1, numRuns: REQUEST_COUNT });
}

describe.each(rows)('$route', ({ route, statuses, buildRequest }) => {
  test('limits every string and list', () => {
    const schemas = Object.entries(schemasByRoute.get(route));
    expect(schemas.flatMap(([part, schema]) => listUnlimitedPaths(schema, part))).toEqual(
      PATHS_LIMITED_ELSEWHERE[route] ?? [],
    );
  });

  test('answers generated input without a server error', async () => {
    const [method, routePath] = route.split(' ');
    const actor = ACTORS.find((name) => statuses[name] < 401);
    const fixture = await createAccessFixture(server);
    const validRequest = {
      path: routePath,
      token: fixture[actor]?.token,
      ...(await buildRequest?.(fixture, actor)),
    };
    for (const replacement of generateReplacements(route)) {
      const { path, ...options } = replaceRequestPart(validRequest, routePath, replacement);
      const { status } = await sendRequest(server, method, path, options);
      expect(status, JSON.stringify(replacement).slice(0, 1000)).toBeLessThan(500);
      if (status === 429) await server.context.database.delete(rateLimitCounters);
    }
  });
});
