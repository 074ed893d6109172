import { screen } from '@testing-library/react-native';
import { createTokenStore } from '../../src/features/session/token-store';
import { loadStorage } from '../../src/storage/app-storage';
import {
  createTestDevice,
  fillField,
  launchApp,
  pressButton,
  server,
  type TestDeviceOptions,
} from '../harness';

export const TEST_PASSWORD = 'demo-password-1';

/** Calls the real server directly, as another client of the same account would. */
export async function callServer(
  { token }: { token?: string },
  method: string,
  path: string,
  body?: unknown,
) {
  const response = await globalThis.nodeRuntime.fetch(server.url + path, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return {
    status: response.status,
    body: response.headers.get('content-type')?.includes('json') ? JSON.parse(text) : text,
  };
}

/** Creates a device that already holds `session`, the result of the `createAccount` command. */
export async function createSignedInDevice(
  session,
  options: TestDeviceOptions & { uploadConsent?: string } = {},
) {
  const device = await createTestDevice(options);
  const { keyValueStore } = (await loadStorage(device.services)).storage;
  const { uploadConsent = 'granted' } = options;
  await createTokenStore(device.services.secureStore).writeTokens(session);
  await keyValueStore.setValue('session', { status: 'signedIn', user: session.user });
  if (session.user.role === 'diner') {
    await keyValueStore.setValue('profile-sync', { userId: session.user.id, state: { uploadConsent } });
  }
  return device;
}

export async function renderSignedInApp(session, options?: Parameters<typeof createSignedInDevice>[1]) {
  const device = await createSignedInDevice(session, options);
  await launchApp(device);
  return device;
}

export async function openSignIn() {
  await pressButton('Profile');
  await pressButton('Sign in');
  await screen.findByLabelText('Email');
}

export async function submitSignIn(email: string, password = TEST_PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

export function listRequests(device, method: string, path: string) {
  return device.network.requests.filter(
    (request) => request.method === method && request.path.split('?')[0] === path,
  );
}
