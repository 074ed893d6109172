import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { applyProfileEdit } from './apply-profile-edit';
import { hasImplicitDeletion } from './item-identity';
import { createEmptyProfile, PRIMARY_PERSON_ID } from './profile';
import { hasUnsentEdits, removeAccountData, syncProfile } from './sync-profile';

const SEVERITIES_BY_STRICTNESS = [undefined, 'avoid', 'intolerance', 'allergy'];
const DEVICE_COUNT = 3;
const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

class InjectedFault extends Error {}

function createFakeServer() {
  const server = {
    revisions: [],
    profile: null,
    writeCount: 0,
    fetchProfile: (baseRevision) => ({
      revision: server.revisions[0] ?? null,
      profile: server.profile,
      isBaseRevisionKnown: server.revisions.includes(baseRevision),
    }),
    putProfile({ baseRevision, profile }) {
      if (baseRevision !== (server.revisions[0] ?? null)) return undefined;
      if (server.profile && hasImplicitDeletion(server.profile, profile))
        throw new Error('Implicit deletion');
      server.profile = { people: profile.people };
      server.revisions = [`revision-${server.writeCount++}`, ...server.revisions];
      return server.revisions[0];
    },
  };
  return server;
}

let editCount = 0;

function createDevice(server, uploadConsent = 'granted') {
  const device = {
    profile: createEmptyProfile(),
    state: { uploadConsent },
    savePeople(people) {
      const { profile } = device;
      const after = { ...profile, people };
      device.profile = applyProfileEdit({
        current: profile,
        before: profile,
        after,
        editedAt: `${editCount++}`,
      });
    },
    /** An undefined `severity` deletes the item. */
    setItem(allergenCode, severity, personId = PRIMARY_PERSON_ID) {
      const people = [...device.profile.people];
      if (!people.some(({ id }) => id === personId)) people.push({ id: personId, items: [] });
      const newItems = severity
        ? [{ id: allergenCode, kind: 'allergen', allergenCode, label: '', severity }]
        : [];
      device.savePeople(
        people.map((person) =>
          person.id === personId
            ? { ...person, items: [...person.items.filter(({ id }) => id !== allergenCode), ...newItems] }
            : person,
        ),
      );
    },
    /** `hooks` run at the named point of the sync. */
    runSync: (hooks = {}) =>
      syncProfile({
        readProfile: async () => device.profile,
        readState: async () => device.state,
        fetchRemote: async (baseRevision) => server.fetchProfile(baseRevision),
        async putRemote(request) {
          await hooks.beforeUpload?.();
          const revision = server.putProfile(request);
          await hooks.afterUpload?.();
          return revision;
        },
        async updateProfile(update) {
          device.profile = update(device.profile);
        },
        async writeState(state) {
          await hooks.beforeStateWrite?.();
          device.state = state;
        },
      }),
  };
  return device;
}

function getSeverity(profile, allergenCode, personId = PRIMARY_PERSON_ID) {
  const person = profile.people.find(({ id }) => id === personId);
  return person?.items.find((item) => item.allergenCode === allergenCode)?.severity;
}

const deviceIndexArbitrary = fc.nat(DEVICE_COUNT - 1);
const editArbitrary = fc.record({
  type: fc.constant('edit'),
  deviceIndex: deviceIndexArbitrary,
  personId: fc.constantFrom(PRIMARY_PERSON_ID, 'child'),
  allergenCode: fc.constantFrom('milk', 'eggs'),
  severity: fc.constantFrom(...SEVERITIES_BY_STRICTNESS),
});
const syncArbitrary = fc.record({ type: fc.constant('sync'), deviceIndex: deviceIndexArbitrary });
const interruptedSyncArbitrary = fc.record({
  type: fc.constant('sync'),
  deviceIndex: deviceIndexArbitrary,
  hookName: fc.constantFrom('beforeUpload', 'afterUpload', 'beforeStateWrite'),
  interruption: fc.oneof(fc.constant({ type: 'crash' }), editArbitrary, syncArbitrary),
});
const stepsArbitrary = fc.array(
  fc.oneof(
    { arbitrary: editArbitrary, weight: 6 },
    { arbitrary: syncArbitrary, weight: 4 },
    { arbitrary: interruptedSyncArbitrary, weight: 3 },
    {
      arbitrary: fc.record({ type: fc.constant('deleteChild'), deviceIndex: deviceIndexArbitrary }),
      weight: 1,
    },
  ),
  { maxLength: 30, size: 'max' },
);

/**
 * Runs `steps`, then syncs every device twice. Returns the edits that no user superseded. A user
 * supersedes the edits of an item by changing it on a device that shows it at least that strict.
 */
async function runSteps(steps) {
  const server = createFakeServer();
  const devices = Array.from({ length: DEVICE_COUNT }, () => createDevice(server));
  let activeEdits = [];

  function supersedeEdits(device, isAffected) {
    activeEdits = activeEdits.filter((edit) => !(isAffected(edit) && satisfiesEdit(device.profile, edit)));
  }

  async function runStep(step) {
    const device = devices[step.deviceIndex];
    if (step.type === 'crash') throw new InjectedFault();
    if (step.type === 'edit') {
      supersedeEdits(
        device,
        (edit) => edit.personId === step.personId && edit.allergenCode === step.allergenCode,
      );
      device.setItem(step.allergenCode, step.severity, step.personId);
      activeEdits.push(step);
    } else if (step.type === 'deleteChild') {
      supersedeEdits(device, (edit) => edit.personId === 'child');
      device.savePeople(device.profile.people.filter(({ id }) => id !== 'child'));
    } else {
      // A device runs one sync at a time.
      const isReentrant =
        step.interruption?.type === 'sync' && step.interruption.deviceIndex === step.deviceIndex;
      const hooks =
        step.interruption && !isReentrant ? { [step.hookName]: () => runStep(step.interruption) } : {};
      await device.runSync(hooks).catch((error) => {
        if (!(error instanceof InjectedFault)) throw error;
      });
    }
  }

  for (const step of steps) await runStep(step);
  for (const device of [...devices, ...devices]) await device.runSync();
  return { server, devices, activeEdits };
}

function satisfiesEdit(profile, { allergenCode, personId, severity }) {
  const actualSeverity = getSeverity(profile, allergenCode, personId);
  return SEVERITIES_BY_STRICTNESS.indexOf(actualSeverity) >= SEVERITIES_BY_STRICTNESS.indexOf(severity);
}

describe('syncProfile under random edits, sync orders, lost replies and crashes', () => {
  it('converges on every device', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const { server, devices } = await runSteps(steps);
        for (const device of devices) expect(device.profile).toEqual(server.profile);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('removes or lowers an item only if a user who saw it did so', async () => {
    await fc.assert(
      fc.asyncProperty(stepsArbitrary, async (steps) => {
        const { server, activeEdits } = await runSteps(steps);
        expect(activeEdits.filter((edit) => !satisfiesEdit(server.profile, edit))).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

async function createSyncedDevice(server, allergenCode) {
  const device = createDevice(server);
  device.setItem(allergenCode, 'allergy');
  await device.runSync();
  return device;
}

describe('syncProfile', () => {
  it('propagates a delete', async () => {
    const server = createFakeServer();
    const phone = await createSyncedDevice(server, 'milk');
    const tablet = await createSyncedDevice(server, 'eggs');
    phone.setItem('milk', undefined);
    await phone.runSync();
    await tablet.runSync();
    expect(getSeverity(tablet.profile, 'milk')).toBeUndefined();
  });

  it.each(['unanswered', 'declined'])('uploads nothing while consent is %s', async (uploadConsent) => {
    const server = createFakeServer();
    const device = createDevice(server, uploadConsent);
    device.setItem('milk', 'allergy');
    await device.runSync();
    expect(server.profile).toBeNull();
  });

  it("downloads the account's items without upload consent", async () => {
    const server = createFakeServer();
    await createSyncedDevice(server, 'milk');
    const device = createDevice(server, 'declined');
    await device.runSync();
    expect(getSeverity(device.profile, 'milk')).toBe('allergy');
  });

  it('stops uploading after consent is withdrawn on another device', async () => {
    const server = createFakeServer();
    const device = await createSyncedDevice(server, 'milk');
    Object.assign(server, { profile: null, revisions: [] });
    await device.runSync();
    await device.runSync();
    expect(server.profile).toBeNull();
  });

  it('keeps an item that the server lost in a restore from backup', async () => {
    const server = createFakeServer();
    const device = await createSyncedDevice(server, 'milk');
    const backup = { profile: server.profile, revisions: server.revisions };
    device.setItem('eggs', 'allergy');
    await device.runSync();
    Object.assign(server, backup);
    await device.runSync();
    expect(getSeverity(server.profile, 'eggs')).toBe('allergy');
  });
});

describe('hasUnsentEdits', () => {
  it('is false after a sync', async () => {
    const device = await createSyncedDevice(createFakeServer(), 'milk');
    expect(hasUnsentEdits(device.profile, device.state)).toBe(false);
  });

  it('is true after an edit', async () => {
    const device = await createSyncedDevice(createFakeServer(), 'milk');
    device.setItem('eggs', 'allergy');
    expect(hasUnsentEdits(device.profile, device.state)).toBe(true);
  });
});

describe('removeAccountData', () => {
  it('clears a synced profile', async () => {
    const device = await createSyncedDevice(createFakeServer(), 'milk');
    expect(removeAccountData(device.profile, device.state)).toEqual(createEmptyProfile());
  });

  it('keeps exactly the items entered on a device that never uploaded', async () => {
    const server = createFakeServer();
    await createSyncedDevice(server, 'milk');
    await createSyncedDevice(server, 'eggs');
    const device = createDevice(server, 'declined');
    device.setItem('eggs', 'allergy');
    await device.runSync();
    const { people } = removeAccountData(device.profile, device.state);
    expect(people[0].items.map((item) => item.allergenCode)).toEqual(['eggs']);
  });
});
