import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';
import { createAccessFixture, PROFILE_MARKER } from './access-fixture';
import { ACTORS, type AccessRow } from './access-row';

const rows = Object.values(
  import.meta.glob<AccessRow[]>('./rows/*.ts', { eager: true, import: 'rows' }),
).flat();
const registeredRoutes = [];
let server;

beforeAll(async () => {
  server = await startTestServer({
    registerPlugins(app) {
      app.addHook('onRoute', ({ method, url }) => {
        // Fastify derives a HEAD route, with the same hooks, from each GET route.
        const methods = [method].flat().filter((name) => name !== 'HEAD');
        registeredRoutes.push(...methods.map((name) => `${name} ${url}`));
      });
    },
  });
});
afterAll(() => server.close());

it('has a row in test/access/rows for every route', () => {
  expect(rows.map(({ route }) => route).sort()).toEqual(registeredRoutes.sort());
});

describe.each(rows)('$route', ({ route, statuses, buildRequest }) => {
  const responsesByActor = new Map();

  beforeAll(async () => {
    const [method, routePath] = route.split(' ');
    for (const actor of ACTORS) {
      const fixture = await createAccessFixture(server);
      const { path = routePath, ...options } = (await buildRequest?.(fixture, actor)) ?? {};
      responsesByActor.set(
        actor,
        await sendRequest(server, method, path, { ...options, token: fixture[actor]?.token }),
      );
    }
  });

  it('answers each actor with the expected status', () => {
    expect(Object.fromEntries(ACTORS.map((actor) => [actor, responsesByActor.get(actor).status]))).toEqual(
      statuses,
    );
  });

  it("sends the diner's profile to no other actor", () => {
    const otherBodies = ACTORS.filter((actor) => actor !== 'diner').map(
      (actor) => responsesByActor.get(actor).body,
    );
    expect(JSON.stringify(otherBodies)).not.toContain(PROFILE_MARKER);
  });

  it("does not log the diner's profile", () => {
    expect(server.logLines.filter((line) => line.includes(PROFILE_MARKER))).toEqual([]);
  });
});
