import { PRIMARY_PERSON_ID } from '@menu/contract';
import { sendRequest } from '../../../../dev/server/send-request';

export function buildProfile(labels: string[]) {
  const items = labels.map((label) => ({ id: label, kind: 'custom', label, severity: 'allergy' }));
  return { people: [{ id: PRIMARY_PERSON_ID, items }] };
}

export function putProfile(server, { token }, baseRevision, profile) {
  return sendRequest(server, 'PUT', '/me/profile', { token, body: { baseRevision, profile } });
}
