import { DEMO_PASSWORD } from '../../../../dev/demo/seed-demo-accounts';
import { sendRequest } from '../../../../dev/server/send-request';

export const NEW_PASSWORD = 'a new passphrase 42';

export function signIn(server, email, password = DEMO_PASSWORD, headers = {}) {
  return sendRequest(server, 'POST', '/auth/signin', { body: { email, password }, headers });
}

export function refreshSession(server, refreshToken) {
  return sendRequest(server, 'POST', '/auth/refresh', { body: { refreshToken } });
}

export async function isTokenAccepted(server, token) {
  return (await sendRequest(server, 'GET', '/me', { token })).status === 200;
}

/** Requests a reset and returns the path and query of the mailed link. */
export async function requestResetPath(server, email) {
  await sendRequest(server, 'POST', '/auth/reset', { body: { email } });
  const { link } = await server.standIns.mailCatcher.takeMail(email);
  return link.slice(server.url.length);
}
