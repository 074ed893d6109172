import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import {
  buildProductionServer,
  ServerProcess,
  SHARED_ENVIRONMENT,
} from '../../../../bench/harness/server-process';
import { waitUntil } from '../../../../bench/harness/wait-until';
import { postPhoto } from '../../../../bench/paper-photos/post-photo';
import { startMailCatcher } from '../../../../dev/accounts/mail-catcher';
import { sendRequest } from '../../../../dev/server/send-request';
import { createTemporaryDatabase } from '../../../../dev/server/temporary-database';

const BUNDLE_PATH = path.join(__dirname, '../../dist/main.js');
const PHOTO_PATH = path.join(__dirname, '../../../../dev/demo/photos/italian.jpg');

let database;
let mailCatcher;
let environment;

beforeAll(async () => {
  buildProductionServer();
  database = await createTemporaryDatabase();
  mailCatcher = await startMailCatcher();
  environment = { ...SHARED_ENVIRONMENT, DATABASE_URL: database.url, SMTP_URL: mailCatcher.url };
});
afterAll(() => Promise.all([database?.drop(), mailCatcher?.close()]));

async function launchServer(settings = {}) {
  const server = await ServerProcess.launch({ ...environment, ...settings });
  onTestFinished(() => server.stop());
  return server;
}

test('the bundle has no module of dev/', () => {
  const modulePaths = readFileSync(BUNDLE_PATH, 'utf8').match(/^\/\/ \S+\.ts$/gm);
  expect(modulePaths.filter((modulePath) => modulePath.includes('/dev/'))).toEqual([]);
});

test('the server does not start without a secret', () => {
  const result = spawnSync(process.execPath, [BUNDLE_PATH], {
    env: { ...environment, SESSION_SECRET: '' },
    encoding: 'utf8',
  });
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining('SESSION_SECRET') });
});

test('the server loads no demo data', async () => {
  expect((await sendRequest(await launchServer(), 'GET', '/menus/by-code/SOLE')).status).toBe(404);
});

test('a worker process does not serve the API', async () => {
  await expect(
    sendRequest(await launchServer({ PROCESS_ROLE: 'worker' }), 'GET', '/health'),
  ).rejects.toThrow();
});

test('SIGTERM lets a request in progress finish, and then ends the process', async () => {
  const server = await launchServer();
  const response = postPhoto(server, readFileSync(PHOTO_PATH), 'it');
  await waitUntil(
    'the photo is being read',
    async () => (await server.readMetric('ocr_photos{state="active"}')) === 1,
  );
  expect(await Promise.all([server.stop('SIGTERM'), response])).toMatchObject([0, { status: 200 }]);
});
