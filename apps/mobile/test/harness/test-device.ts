import { PRIMARY_PERSON_ID, type Profile } from '@menu/contract';
import { isRightToLeft, type DietItem } from '@menu/food';
import { randomBytes, randomUUID } from 'node:crypto';
import { createApiClient, createRequestSender } from '../../src/api/api-client';
import { createHttpAnalysisService } from '../../src/features/analysis/http-analysis-service';
import type { AppServices, ConfirmationRequest } from '../../src/services/app-services';
import { loadStorage } from '../../src/storage/app-storage';
import { FakeDatabaseFile } from './fake-database-file';
import { FakeNetwork } from './fake-network';
import { createFakeOwnerServices } from './fake-owner-services';
import { createFakePaperMenuServices } from './fake-paper-menu-services';
import { server } from './test-server';

export interface TestDeviceOptions {
  /** The language of the operating system. */
  language?: string;
  /** A device on which the app has never run. Otherwise Onboarding is complete. */
  isFreshInstall?: boolean;
  /** The items of the only person in the profile. */
  items?: DietItem[];
  profile?: Profile;
}

/** The state of one phone. It outlives app restarts. */
export class TestDevice {
  readonly network = new FakeNetwork(server.url);
  readonly databaseFile = new FakeDatabaseFile();
  readonly keychain = new Map<string, string>();
  readonly openDialogs: (ConfirmationRequest & { resolve: (isConfirmed: boolean) => void })[] = [];
  /** Added to the system time. */
  clockOffsetMs = 0;
  readonly services;

  constructor(language: string) {
    const { fetch } = this.network;
    this.services = {
      apiUrl: server.url,
      fetch,
      clock: { now: () => Date.now() + this.clockOffsetMs },
      createUuid: () => randomUUID(),
      getRandomBytes: (byteCount) => randomBytes(byteCount),
      analysis: createHttpAnalysisService(
        createApiClient(createRequestSender({ apiUrl: server.url, fetch })),
      ),
      secureStore: {
        getItem: async (key) => this.keychain.get(key) ?? null,
        setItem: async (key, value) => void this.keychain.set(key, value),
        deleteItem: async (key) => void this.keychain.delete(key),
      },
      databaseFile: this.databaseFile,
      connectivity: this.network,
      dialogs: {
        requestConfirmation: (request) =>
          new Promise((resolve) => this.openDialogs.push({ ...request, resolve })),
      },
      playHaptic: jest.fn(),
      display: { startPresentation: createAsyncMock(), stopPresentation: createAsyncMock() },
      speech: {
        listVoiceLanguages: createAsyncMock([]),
        speakText: createAsyncMock(),
        stopSpeech: createAsyncMock(),
      },
      sharing: {
        shareText: createAsyncMock(),
        shareFile: createAsyncMock(),
        shareHtmlAsPdf: createAsyncMock(),
        printHtml: createAsyncMock(),
      },
      localization: {
        listLanguageTags: () => [language],
        isRightToLeft: isRightToLeft(language),
        setRightToLeft: jest.fn(),
      },
      system: {
        openSettings: createAsyncMock(),
        openDialer: createAsyncMock(),
        readClipboardText: createAsyncMock(''),
        restartApp: createAsyncMock(),
      },
      owner: createFakeOwnerServices(),
      paperMenu: createFakePaperMenuServices(),
    } satisfies AppServices;
  }

  async readStoredProfile() {
    const state = (await loadStorage(this.services)).profileStore.getState();
    return state.status === 'ready' ? state.value : undefined;
  }
}

function createAsyncMock(result?: unknown) {
  return jest.fn().mockResolvedValue(result);
}

export async function createTestDevice(options: TestDeviceOptions = {}) {
  const { language = 'en', isFreshInstall = false, items = [] } = options;
  const device = new TestDevice(language);
  if (isFreshInstall) return device;
  const { storage, profileStore } = await loadStorage(device.services);
  await storage.settingsStore.replaceValue({ isOnboarded: true });
  await profileStore.replaceValue(options.profile ?? { people: [{ id: PRIMARY_PERSON_ID, items }] });
  return device;
}

export function createAllergenItem(allergenCode: string, severity = 'allergy') {
  return { id: randomUUID(), kind: 'allergen', allergenCode, label: allergenCode, severity };
}
