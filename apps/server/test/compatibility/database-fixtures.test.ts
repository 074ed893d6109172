import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { summariseAllergens } from '@menu/food';
import { Client } from 'pg';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import {
  buildDatabaseUrl,
  createEmptyDatabase,
  dropDatabase,
  runWithMaintenanceClient,
} from '../../../../dev/server/local-postgres';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestReplica } from '../../../../dev/server/test-server';
import { migrateDatabase } from '../../src/database/migrate';

const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures');

async function restoreFixture(fileName, databaseUrl) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  await client.query(gunzipSync(readFileSync(path.join(FIXTURE_DIRECTORY, fileName))).toString());
  await client.end();
}

// A fixture is never edited or regenerated: a failure here means that an upgrade would break stored data.
describe.each(readdirSync(FIXTURE_DIRECTORY))('a database restored from %s and migrated', (fileName) => {
  const databaseName = `menu_test_${randomUUID()}`;
  let server;

  beforeAll(async () => {
    const databaseUrl = buildDatabaseUrl(databaseName);
    await runWithMaintenanceClient((client) => createEmptyDatabase(client, databaseName));
    await restoreFixture(fileName, databaseUrl);
    await migrateDatabase(databaseUrl);
    server = await startTestReplica(databaseUrl);
  });

  afterAll(async () => {
    await server?.close();
    await runWithMaintenanceClient((client) => dropDatabase(client, databaseName));
  });

  async function requestAsUser(userName, method, requestPath, body = undefined) {
    const credentials = { email: `${userName}@example.test`, password: 'demo-password-1' };
    const { token } = (await sendRequest(server, 'POST', '/auth/signin', { body: credentials })).body;
    return (await sendRequest(server, method, requestPath, { token, body })).body;
  }

  test('serves its menu with the current analyser', async () => {
    const { body } = await sendRequest(server, 'GET', '/menus/by-code/SOLE?language=en');
    expect(body).toMatchObject({ version: 2, analyserVersion: server.context.models.version });
  });

  test("keeps the kitchen's declaration", async () => {
    const { body } = await sendRequest(server, 'GET', '/menus/by-code/SOLE');
    const { facts } = body.dishes.find(({ name }) => name === 'Focaccia');
    expect(summariseAllergens(facts).contains).toContain('sesame');
  });

  test("keeps the diner's profile", async () => {
    const { profile } = await requestAsUser('diner', 'GET', '/me/profile');
    expect(profile.people[0].items).toMatchObject([{ allergenCode: 'peanuts', severity: 'allergy' }]);
  });

  test('continues the stamp card', async () => {
    const { token } = await requestAsUser('diner', 'POST', '/loyalty/token');
    const card = await requestAsUser('staff', 'POST', '/stamps', { token, delta: 1, confirmDuplicate: true });
    expect(card).toMatchObject({ stamps: 3, rewardsReady: 1 });
  });

  test("keeps the owner's draft", async () => {
    expect(JSON.stringify(await requestAsUser('owner', 'GET', '/owner/menu'))).toContain('Focaccia');
  });
});
