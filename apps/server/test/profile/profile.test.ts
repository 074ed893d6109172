import { randomUUID } from 'node:crypto';
import { applyProfileEdit, MAX_PROFILE_BYTES } from '@menu/contract';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createTestAccount } from '../../../../dev/accounts/create-test-account';
import { sendRequest } from '../../../../dev/server/send-request';
import { startTestServer } from '../../../../dev/server/test-server';
import { PROFILE_MARKER } from '../access/access-fixture';
import { findRowsContaining } from '../accounts/dump-database';
import { buildProfile, putProfile } from './profile-requests';

const STORED_PROFILE = buildProfile(['kiwi', PROFILE_MARKER]);

let server;
let diner;
let revision;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  diner = await createTestAccount(server);
  revision = (await putProfile(server, diner, null, STORED_PROFILE)).body.revision;
});
afterAll(() => server.close());

async function getProfile(baseRevision = revision) {
  return (
    await sendRequest(server, 'GET', `/me/profile?baseRevision=${baseRevision}`, { token: diner.token })
  ).body;
}

function addLabel(label, baseRevision = revision) {
  return putProfile(server, diner, baseRevision, buildProfile(['kiwi', PROFILE_MARKER, label]));
}

function withdrawConsent() {
  return sendRequest(server, 'DELETE', '/me/profile', { token: diner.token });
}

it('returns the stored profile with its revision', async () => {
  expect(await getProfile()).toEqual({ revision, profile: STORED_PROFILE, isBaseRevisionKnown: true });
});

it('keeps the kinds and fields of a newer app version', async () => {
  const item = { id: 'x', kind: 'additive', label: 'E621', severity: 'severe', threshold: { mg: 5 } };
  const profile = { note: 'new', people: [...STORED_PROFILE.people, { id: 'child', age: 6, items: [item] }] };
  await putProfile(server, diner, revision, profile);
  expect((await getProfile()).profile).toEqual(profile);
});

it('accepts one of several parallel writes on one revision', async () => {
  const responses = await Promise.all(['a', 'b', 'c', 'd'].map((label) => addLabel(label)));
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409]);
});

it('refuses a first upload over an existing profile', async () => {
  expect((await addLabel('mango', null)).status).toBe(409);
});

it('recognises an earlier revision', async () => {
  await addLabel('mango');
  expect((await getProfile(revision)).isBaseRevisionKnown).toBe(true);
});

it('does not recognise a revision that it never stored', async () => {
  expect((await getProfile(randomUUID())).isBaseRevisionKnown).toBe(false);
});

it('refuses to drop an item without an explicit delete', async () => {
  const { body } = await putProfile(server, diner, revision, buildProfile([]));
  expect(body.code).toBe('profile_implicit_deletion');
});

it('keeps no trace of an explicitly deleted item', async () => {
  const after = buildProfile(['kiwi']);
  const edit = { current: STORED_PROFILE, before: STORED_PROFILE, after, editedAt: '2026-01-01T00:00:00Z' };
  await putProfile(server, diner, revision, applyProfileEdit(edit));
  expect((await getProfile()).profile).toEqual(after);
});

describe('withdrawing consent', () => {
  it('leaves no diet data in the database', async () => {
    const label = randomUUID();
    await addLabel(label);
    await withdrawConsent();
    expect(await findRowsContaining(server, [label])).toEqual([]);
  });

  it("refuses another device's later write", async () => {
    await withdrawConsent();
    expect((await addLabel('mango')).status).toBe(409);
  });
});

describe('a failed write reveals no diet data in its error or the log', () => {
  function expectFailureWithoutMarker({ status, body }, expectedStatus) {
    expect(status).toBe(expectedStatus);
    expect(JSON.stringify([body, server.logLines])).not.toContain(PROFILE_MARKER);
  }

  it.each([
    ['an invalid profile', { people: [{ id: 'primary', items: [PROFILE_MARKER] }] }, 400],
    ['a NUL character', buildProfile([`${PROFILE_MARKER}\0`]), 400],
    ['an implicit deletion', buildProfile(['kiwi']), 422],
    ['an oversized profile', buildProfile([PROFILE_MARKER, 'x'.repeat(MAX_PROFILE_BYTES / 2)]), 413],
  ])('for %s', async (_name, profile, expectedStatus) => {
    expectFailureWithoutMarker(await putProfile(server, diner, revision, profile), expectedStatus);
  });

  it('for malformed JSON', async () => {
    const headers = { authorization: `Bearer ${diner.token}`, 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/me/profile`, {
      method: 'PUT',
      headers,
      body: `[${PROFILE_MARKER}]`,
    });
    expectFailureWithoutMarker({ status: response.status, body: await response.text() }, 400);
  });

  it('for a database error that quotes the row', async () => {
    const pool = server.context.database.$client;
    await pool.query('ALTER TABLE diet_profiles ADD CONSTRAINT injected_fault CHECK (false) NOT VALID');
    onTestFinished(() => pool.query('ALTER TABLE diet_profiles DROP CONSTRAINT injected_fault'));
    expectFailureWithoutMarker(await addLabel('mango'), 500);
  });
});
