import { screen, waitFor } from '@testing-library/react-native';
import {
  answerDialog,
  createAllergenItem,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  server,
  setAppState,
} from '../harness';
import { callServer, listRequests, openSignIn, renderSignedInApp, submitSignIn } from './account-steps';

function listAllergenCodes(profile) {
  return profile?.people.flatMap(({ items }) => items.map((item) => item.allergenCode)).sort();
}

function expectServerAllergens(session, expectedCodes) {
  return waitFor(async () => {
    const { body } = await callServer(session, 'GET', '/me/profile');
    expect(listAllergenCodes(body.profile)).toEqual(expectedCodes);
  });
}

function expectDeviceAllergens(device, expectedCodes) {
  return waitFor(async () =>
    expect(listAllergenCodes(await device.readStoredProfile())).toEqual(expectedCodes),
  );
}

/** Opens Profile on a device that has synced a peanut allergy. */
async function renderSyncedProfile() {
  const session = await server.runCommand('createAccount');
  const device = await renderSignedInApp(session, { items: [createAllergenItem('peanuts')] });
  await pressButton('Profile');
  await screen.findByText('Up to date');
  return { session, device };
}

async function signInWithMilkAllergy({ user }) {
  const device = await renderApp({ items: [createAllergenItem('milk')] });
  await openSignIn();
  await submitSignIn(user.email);
  return device;
}

async function toggleAllergen(name) {
  await pressButton(/^Edit/);
  await pressControl('checkbox', name);
  await pressButton('Save');
  await screen.findByText('My loyalty card');
}

async function signOut(device) {
  await pressButton('Sign out');
  const dialog = await answerDialog(device, 'Sign out');
  await screen.findByRole('button', { name: 'Scan menu' });
  return dialog;
}

describe('after sign-in', () => {
  test("accepting the offer merges the guest profile into the account's", async () => {
    const { session } = await renderSyncedProfile();
    await signInWithMilkAllergy(session);
    await pressButton('Upload and sync');
    await expectServerAllergens(session, ['milk', 'peanuts']);
  });

  test('declining the offer sends no diet data, also for later edits', async () => {
    const device = await signInWithMilkAllergy(await server.runCommand('createAccount'));
    await pressButton('Keep on this device');
    await toggleAllergen('Eggs');
    await launchApp(device);
    await pressButton('Profile');
    await screen.findByText('Changes stay on this device');
    expect(device.network.requests.filter(({ body }) => /milk|eggs/.test(body))).toEqual([]);
  });

  test("declining the offer still downloads the account's allergies", async () => {
    const device = await signInWithMilkAllergy((await renderSyncedProfile()).session);
    await pressButton('Keep on this device');
    await expectDeviceAllergens(device, ['milk', 'peanuts']);
  });

  test('a new device gets the profile and goes straight to Home', async () => {
    const { session } = await renderSyncedProfile();
    const device = await renderApp({ isFreshInstall: true });
    await pressButton('Sign in');
    await submitSignIn(session.user.email);
    await screen.findByRole('button', { name: 'Scan menu' });
    await expectDeviceAllergens(device, ['peanuts']);
  });

  test('a failed download is shown', async () => {
    const device = await renderApp();
    device.network.interceptRequests(({ path }, forwardRequest) =>
      path === '/me/profile' ? Promise.reject(new Error('Connection dropped')) : forwardRequest(),
    );
    await openSignIn();
    await submitSignIn('diner@example.test');
    expect(await screen.findByText(/^Your profile could not be synced/)).toBeVisible();
  });
});

describe('sync', () => {
  test('uploads an edit at once', async () => {
    const { session } = await renderSyncedProfile();
    await toggleAllergen('Eggs');
    await expectServerAllergens(session, ['eggs', 'peanuts']);
  });

  test('uploads a delete', async () => {
    const { session } = await renderSyncedProfile();
    await toggleAllergen('Peanuts');
    await expectServerAllergens(session, []);
  });

  test('uploads an offline edit after a restart and a reconnect', async () => {
    const { session, device } = await renderSyncedProfile();
    device.network.setOnline(false);
    await toggleAllergen('Eggs');
    await launchApp(device);
    device.network.setOnline(true);
    await expectServerAllergens(session, ['eggs', 'peanuts']);
  });

  test('converges after concurrent edits on two devices', async () => {
    const { session, device: phone } = await renderSyncedProfile();
    phone.network.setOnline(false);
    await toggleAllergen('Eggs');
    const tablet = await renderSignedInApp(session, { items: [createAllergenItem('soy')] });
    await expectDeviceAllergens(tablet, ['peanuts', 'soy']);
    phone.network.setOnline(true);
    for (const device of [phone, tablet]) {
      await launchApp(device);
      await expectDeviceAllergens(device, ['eggs', 'peanuts', 'soy']);
    }
  });

  test('downloads a new person on return to the foreground', async () => {
    const { session, device } = await renderSyncedProfile();
    await setAppState('background');
    const { revision, profile } = (await callServer(session, 'GET', '/me/profile')).body;
    const people = [...profile.people, { id: 'child', name: 'Child', items: [createAllergenItem('fish')] }];
    await callServer(session, 'PUT', '/me/profile', { baseRevision: revision, profile: { people } });
    await setAppState('active');
    await expectDeviceAllergens(device, ['fish', 'peanuts']);
  });

  test('consent can be withdrawn on a device that never uploaded', async () => {
    const { session } = await renderSyncedProfile();
    const device = await signInWithMilkAllergy(session);
    await pressButton('Keep on this device');
    await pressButton(/^Test User/);
    await pressButton('Delete the synced profile');
    await answerDialog(device, 'Stop syncing');
    await expectServerAllergens(session, undefined);
  });

  test('reports a download that the full disk cannot store', async () => {
    const { session, device } = await renderSyncedProfile();
    await renderSignedInApp(session, { items: [createAllergenItem('soy')] });
    await expectServerAllergens(session, ['peanuts', 'soy']);
    device.databaseFile.isDiskFull = true;
    await launchApp(device);
    expect(await screen.findByText(/^Your profile could not be synced/)).toBeVisible();
  });

  test("withdrawing consent deletes only the server's copy", async () => {
    const { session, device } = await renderSyncedProfile();
    await pressControl('checkbox', /^Sync my profile/);
    await answerDialog(device, 'Stop syncing');
    await screen.findByText('Changes stay on this device');
    await expectServerAllergens(session, undefined);
    await expectDeviceAllergens(device, ['peanuts']);
  });
});

describe('an expired session', () => {
  async function renderExpiredSession() {
    const { session, device } = await renderSyncedProfile();
    await callServer(session, 'POST', '/auth/signout');
    await launchApp(device);
    await pressButton('Profile');
    await screen.findByText('Your session has expired. Sign in again.');
    return { session, device };
  }

  test('keeps the profile', async () => {
    await expectDeviceAllergens((await renderExpiredSession()).device, ['peanuts']);
  });

  test('uploads the edits made meanwhile after the next sign-in', async () => {
    const { session, device } = await renderExpiredSession();
    await toggleAllergen('Eggs');
    await pressButton('Sign in');
    await submitSignIn(session.user.email);
    await screen.findByText('Up to date');
    expect(listRequests(device, 'PUT', '/me/profile').at(-1).body).toContain('eggs');
  });

  test('does not pass its consent to another account', async () => {
    await renderExpiredSession();
    await pressButton('Sign in');
    await submitSignIn('diner@example.test');
    expect(await screen.findByText('Upload your profile to your account?')).toBeVisible();
  });
});

describe('sign-out', () => {
  test('clears a synced profile from the device', async () => {
    const { device } = await renderSyncedProfile();
    await signOut(device);
    await expectDeviceAllergens(device, []);
  });

  test('leaves the profile in the account for the next sign-in', async () => {
    const { session, device } = await renderSyncedProfile();
    await signOut(device);
    await openSignIn();
    await submitSignIn(session.user.email);
    await expectDeviceAllergens(device, ['peanuts']);
  });

  test('keeps the allergies that were never uploaded', async () => {
    const device = await signInWithMilkAllergy((await renderSyncedProfile()).session);
    await pressButton('Keep on this device');
    await signOut(device);
    await expectDeviceAllergens(device, ['milk']);
  });

  test('keeps the profile of a diner who has become staff', async () => {
    const { session, device } = await renderSyncedProfile();
    const restaurant = await server.runCommand('createRestaurant');
    const promotionSql = "UPDATE users SET role = 'staff', restaurant_id = $1 WHERE id = $2";
    await server.runCommand('runQuery', promotionSql, [restaurant.id, session.user.id]);
    await launchApp(device);
    await signOut(device);
    await expectDeviceAllergens(device, ['peanuts']);
  });

  test('warns of unsent edits', async () => {
    const { device } = await renderSyncedProfile();
    device.network.setOnline(false);
    await toggleAllergen('Eggs');
    expect((await signOut(device)).message).toContain('have not been sent and will be lost');
  });

  test("ends the server's session", async () => {
    const { session, device } = await renderSyncedProfile();
    await signOut(device);
    await waitFor(async () => expect((await callServer(session, 'GET', '/me')).status).toBe(401));
  });

  test("ends the server's session after a reconnect, if it happened offline", async () => {
    const { session, device } = await renderSyncedProfile();
    device.network.setOnline(false);
    await signOut(device);
    device.network.setOnline(true);
    await waitFor(async () => expect((await callServer(session, 'GET', '/me')).status).toBe(401));
  });
});
