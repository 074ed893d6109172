import { sendRequest } from '../../../../dev/server/send-request';

export async function issueCode(server, diner) {
  return (await sendRequest(server, 'POST', '/loyalty/token', { token: diner.token })).body;
}

export async function listCards(server, diner) {
  return (await sendRequest(server, 'GET', '/me/cards', { token: diner.token })).body;
}

export function postAsStaff(server, staff, path, body, idempotencyKey?: string) {
  const headers = idempotencyKey ? { 'idempotency-key': idempotencyKey } : {};
  return sendRequest(server, 'POST', path, { token: staff.token, body, headers });
}

/** Adds each of `deltas` with one new code. Returns that code's token and the last result. */
export async function stampCard({ server, staff, diner }, deltas: number[]) {
  const { token } = await issueCode(server, diner);
  let result;
  for (const delta of deltas) {
    result = (await postAsStaff(server, staff, '/stamps', { token, delta, confirmDuplicate: true })).body;
  }
  return { token, ...result };
}
