import { randomUUID } from 'node:crypto';
import { DEMO_PASSWORD } from '../../../../../dev/demo/seed-demo-accounts';
import { NEW_PASSWORD, requestResetPath } from '../../accounts/account-requests';
import { allowEveryone, allowSignedIn, type AccessRow } from '../access-row';

export const rows: AccessRow[] = [
  {
    route: 'POST /auth/signup',
    statuses: allowEveryone(200),
    buildRequest: () => ({
      body: { email: `${randomUUID()}@example.test`, password: NEW_PASSWORD, displayName: 'New' },
    }),
  },
  {
    route: 'POST /auth/signin',
    statuses: allowEveryone(200),
    buildRequest: ({ diner }) => ({ body: { email: diner.user.email, password: DEMO_PASSWORD } }),
  },
  {
    route: 'POST /auth/refresh',
    statuses: allowEveryone(200),
    buildRequest: ({ diner }) => ({ body: { refreshToken: diner.refreshToken } }),
  },
  {
    route: 'POST /auth/revoke',
    statuses: allowEveryone(204),
    buildRequest: ({ diner }) => ({ body: { refreshToken: diner.refreshToken } }),
  },
  { route: 'POST /auth/signout', statuses: allowSignedIn(204) },
  {
    route: 'POST /auth/reset',
    statuses: allowEveryone(204),
    buildRequest: ({ diner }) => ({ body: { email: diner.user.email } }),
  },
  {
    route: 'GET /reset-password',
    statuses: allowEveryone(200),
    buildRequest: async ({ server, diner }) => ({ path: await requestResetPath(server, diner.user.email) }),
  },
  {
    route: 'POST /reset-password',
    statuses: allowEveryone(200),
    buildRequest: async ({ server, diner }) => ({
      path: await requestResetPath(server, diner.user.email),
      body: { password: NEW_PASSWORD },
    }),
  },
  { route: 'GET /me', statuses: allowSignedIn(200) },
  { route: 'PATCH /me', statuses: allowSignedIn(200), buildRequest: () => ({ body: { uiLanguage: 'fr' } }) },
  {
    route: 'POST /me/password',
    statuses: allowSignedIn(204),
    buildRequest: () => ({ body: { currentPassword: DEMO_PASSWORD, newPassword: NEW_PASSWORD } }),
  },
  { route: 'GET /me/export', statuses: allowSignedIn(200) },
  { route: 'DELETE /me', statuses: allowSignedIn(204) },
];
