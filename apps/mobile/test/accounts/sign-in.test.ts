import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import {
  answerDialog,
  createJsonResponse,
  fillField,
  launchApp,
  navigateBack,
  pressButton,
  renderApp,
  server,
} from '../harness';
import {
  callServer,
  listRequests,
  openSignIn,
  renderSignedInApp,
  submitSignIn,
  TEST_PASSWORD,
} from './account-steps';

const NEW_PASSWORD = 'a new passphrase 42';

async function renderSignIn() {
  const device = await renderApp();
  await openSignIn();
  return device;
}

async function submitSignUp({ email = `${randomUUID()}@example.test`, password = NEW_PASSWORD } = {}) {
  await pressButton('Create account');
  await fillField('Name', 'New Diner');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

async function renderAccountScreen() {
  const session = await server.runCommand('createAccount');
  const device = await renderSignedInApp(session);
  await pressButton('Profile');
  await pressButton(/^Test User/);
  return { session, device };
}

describe('sign-in', () => {
  test('routes staff to the till', async () => {
    await renderSignIn();
    await submitSignIn('staff@example.test');
    expect(await screen.findByRole('heading', { name: 'Till' })).toBeVisible();
  });

  test('lasts across a restart without a connection', async () => {
    const device = await renderSignIn();
    await submitSignIn('diner@example.test');
    await pressButton('Keep on this device');
    device.network.setOnline(false);
    await launchApp(device);
    await pressButton('Profile');
    expect(await screen.findByText('diner@example.test')).toBeVisible();
  });

  test('shows a refusal inline', async () => {
    await renderSignIn();
    await submitSignIn('diner@example.test', 'wrong password');
    expect(await screen.findByText('Wrong email or password.')).toBeVisible();
  });

  test('shows invalid fields inline without a request', async () => {
    const device = await renderSignIn();
    await submitSignIn('no-at-sign', '');
    expect(await screen.findByText('Enter a valid email address.')).toBeVisible();
    expect(screen.getByText('Enter your password.')).toBeVisible();
    expect(listRequests(device, 'POST', '/auth/signin')).toEqual([]);
  });

  test('says "Sign-in unavailable" and stays in guest mode when the server is unreachable', async () => {
    const device = await renderSignIn();
    device.network.setOnline(false);
    await submitSignIn('diner@example.test');
    await screen.findByText('Sign-in unavailable');
    await navigateBack();
    await pressButton('My loyalty card');
    expect(await screen.findByText('Sign in to collect stamps.')).toBeVisible();
  });

  test('offers a retry after the 10 s timeout', async () => {
    const device = await renderSignIn();
    device.network.interceptRequests(() => new Promise(() => {}));
    await submitSignIn('staff@example.test');
    await screen.findByText('Sign-in unavailable');
    device.network.interceptRequests(undefined);
    await pressButton('Try again');
    expect(await screen.findByRole('heading', { name: 'Till' })).toBeVisible();
  });

  test('explains a rate limit', async () => {
    const device = await renderSignIn();
    device.network.interceptRequests(() => createJsonResponse({ code: 'rate_limited' }, { status: 429 }));
    await submitSignIn('diner@example.test');
    expect(await screen.findByText(/^Too many attempts/)).toBeVisible();
  });

  test("has both platforms' autofill hints", async () => {
    await renderSignIn();
    expect(screen.getByLabelText('Email').props).toMatchObject({
      textContentType: 'username',
      autoComplete: 'email',
    });
    expect(screen.getByLabelText('Password').props).toMatchObject({
      textContentType: 'password',
      autoComplete: 'current-password',
      secureTextEntry: true,
    });
  });
});

describe('sign-up', () => {
  test('leads from Onboarding to the profile editor', async () => {
    await renderApp({ isFreshInstall: true });
    await pressButton('Sign in');
    await submitSignUp();
    await pressButton('Upload and sync');
    expect(await screen.findByRole('checkbox', { name: 'Peanuts' })).toBeVisible();
  });

  test.each([
    [{ password: 'short' }, 'Use at least 8 characters.'],
    [{ password: 'password123' }, 'This password is too easy to guess. Choose another.'],
    [{ email: 'diner@example.test' }, 'This email already has an account.'],
  ])('refuses %j inline', async (fields, expectedText) => {
    await renderSignIn();
    await submitSignUp(fields);
    expect(await screen.findByRole('alert', { name: expectedText })).toBeVisible();
  });

  test('asks password managers for a new password', async () => {
    await renderSignIn();
    await pressButton('Create account');
    expect(screen.getByLabelText('Password').props).toMatchObject({
      textContentType: 'newPassword',
      autoComplete: 'new-password',
    });
  });
});

test('"Forgot password?" mails a reset link to the typed address', async () => {
  await renderSignIn();
  await fillField('Email', 'diner@example.test');
  await pressButton('Forgot password?');
  await pressButton('Send reset link');
  await screen.findByText('Check your email');
  expect((await server.runCommand('takeMail', 'diner@example.test')).link).toContain(
    '/reset-password?token=',
  );
});

describe('account settings', () => {
  test('change the name', async () => {
    const { session } = await renderAccountScreen();
    await fillField('Name', 'Renamed');
    await pressButton('Save');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
    expect((await callServer(session, 'GET', '/me')).body.displayName).toBe('Renamed');
  });

  test('change the password', async () => {
    const { session } = await renderAccountScreen();
    await pressButton('Change password');
    await fillField('Current password', TEST_PASSWORD);
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save');
    await screen.findByText(/^Password changed/);
    const credentials = { email: session.user.email, password: NEW_PASSWORD };
    expect((await callServer({}, 'POST', '/auth/signin', credentials)).status).toBe(200);
  });

  test('show a wrong current password inline', async () => {
    await renderAccountScreen();
    await pressButton('Change password');
    await fillField('Current password', 'wrong password');
    await fillField('New password', NEW_PASSWORD);
    await pressButton('Save');
    expect(await screen.findByText('Wrong password.')).toBeVisible();
  });

  test('export the data to the share sheet', async () => {
    const { session, device } = await renderAccountScreen();
    const { shareFile } = device.services.sharing;
    await pressButton('Export my data');
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    expect(JSON.parse(shareFile.mock.lastCall[0].content).user.email).toBe(session.user.email);
  });

  test('delete the account and sign out', async () => {
    const { session, device } = await renderAccountScreen();
    await pressButton('Delete account');
    await answerDialog(device, 'Delete');
    await openSignIn();
    await submitSignIn(session.user.email);
    expect(await screen.findByText('Wrong email or password.')).toBeVisible();
  });

  test('stay signed in when the deletion fails', async () => {
    const { session, device } = await renderAccountScreen();
    device.network.setOnline(false);
    await pressButton('Delete account');
    await answerDialog(device, 'Delete');
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByText(session.user.email)).toBeVisible();
  });
});

test("the display language becomes the account's language for mail", async () => {
  const session = await server.runCommand('createAccount');
  await renderSignedInApp(session, { language: 'it' });
  await waitFor(async () => expect((await callServer(session, 'GET', '/me')).body.uiLanguage).toBe('it'));
});
