import { expect, onTestFinished, test } from 'vitest';
import { runWithMaintenanceClient } from '../../../../dev/server/local-postgres';
import { sendRequest } from '../../../../dev/server/send-request';
import { registerSuiteServer } from '../suite-server';

const server = registerSuiteServer();

/** Affects only this suite's database. */
function setDatabaseAvailable(isAvailable) {
  const databaseName = new URL(server.databaseUrl).pathname.slice(1);
  return runWithMaintenanceClient(async (client) => {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS ${isAvailable}`);
    if (isAvailable) return;
    await client.query('SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1', [
      databaseName,
    ]);
  });
}

async function startOutage() {
  await setDatabaseAvailable(false);
  onTestFinished(() => setDatabaseAvailable(true));
}

test('readiness answers 503 without the database', async () => {
  await startOutage();
  expect((await sendRequest(server, 'GET', '/health')).status).toBe(503);
});

test('liveness answers 200 without the database', async () => {
  await startOutage();
  expect((await sendRequest(server, 'GET', '/health/live')).status).toBe(200);
});

test('the server reconnects after an outage', async () => {
  await startOutage();
  await setDatabaseAvailable(true);
  await expect
    .poll(async () => (await sendRequest(server, 'GET', '/health')).status, { timeout: 10_000 })
    .toBe(200);
});
