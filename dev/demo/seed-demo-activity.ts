import assert from 'node:assert/strict';
import { PRIMARY_PERSON_ID, type LoyaltyToken, type Session } from '@menu/contract';
import { createAllergyItem } from '@menu/food';
import type { LocalServer } from '../server/local-server';
import { sendRequest } from '../server/send-request';
import { DEMO_PASSWORD } from './seed-demo-accounts';
import { seedDemoData } from './seed-demo-data';

/** Seeds the demo data, and then a profile, 12 stamps and a second menu version through the API. */
export async function seedDemoActivity(
  server: Pick<LocalServer, 'url' | 'context'>,
): Promise<{ diner: Session; owner: Session }> {
  async function callApi<Body>(
    method: string,
    path: string,
    session?: Session,
    body?: object,
  ): Promise<Body> {
    const response = await sendRequest<Body>(server, method, path, { token: session?.token, body });
    assert.ok(response.status < 300, `${method} ${path} answered ${response.status}`);
    return response.body;
  }

  function signIn(email: string): Promise<Session> {
    return callApi('POST', '/auth/signin', undefined, { email, password: DEMO_PASSWORD });
  }

  await seedDemoData(server);
  const diner = await signIn('diner@example.test');
  const owner = await signIn('owner@example.test');

  const profile = { people: [{ id: PRIMARY_PERSON_ID, items: [createAllergyItem('peanuts')] }] };
  await callApi('PUT', '/me/profile', diner, { baseRevision: null, profile });

  const { token } = await callApi<LoyaltyToken>('POST', '/loyalty/token', diner);
  for (const delta of [5, 5, 2])
    await callApi('POST', '/stamps', owner, { token, delta, confirmDuplicate: true });

  const dishes = [
    { name: 'Focaccia', ingredients: ['farina di grano'], contains: ['sesame'], mayContain: [] },
  ];
  await callApi('POST', '/owner/menu/import', owner, { dishes });
  const { revision } = await callApi<{ revision: number }>('GET', '/owner/menu', owner);
  await callApi('POST', '/owner/menu/publish', owner, { revision });
  return { diner, owner };
}
