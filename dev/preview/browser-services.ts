import { createApiClient, createRequestSender } from '../../apps/mobile/src/api/api-client';
import { createHttpAnalysisService } from '../../apps/mobile/src/features/analysis/http-analysis-service';
import type {
  AppServices,
  Connectivity,
  SharedFile,
  Speech,
} from '../../apps/mobile/src/services/app-services';
import { browserDatabaseFile } from './browser-database-file';
import { createBrowserOwnerServices } from './browser-owner-services';
import { createBrowserPaperMenuServices } from './browser-paper-menu-services';

const connectivity: Connectivity = {
  subscribe(listener) {
    const subscription = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), { signal: subscription.signal });
    }
    listener(navigator.onLine);
    return () => subscription.abort();
  },
};

const speech: Speech = {
  listVoiceLanguages: async () => speechSynthesis.getVoices().map((voice) => voice.lang),
  speakText: (text, lang) =>
    new Promise((resolve) => {
      speechSynthesis.speak(
        Object.assign(new SpeechSynthesisUtterance(text), { lang, onend: resolve, onerror: resolve }),
      );
    }),
  stopSpeech: async () => speechSynthesis.cancel(),
};

async function downloadFile({ fileName, mimeType, content }: SharedFile): Promise<void> {
  const blob = new Blob([typeof content === 'string' ? content : new Uint8Array(content)], {
    type: mimeType,
  });
  Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: fileName }).click();
}

async function openHtmlInTab(html: string): Promise<void> {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
}

export function createBrowserServices(apiUrl: string): AppServices {
  const fetch = window.fetch.bind(window);
  return {
    apiUrl,
    fetch,
    clock: { now: () => Date.now() },
    createUuid: () => crypto.randomUUID(),
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    analysis: createHttpAnalysisService(createApiClient(createRequestSender({ apiUrl, fetch }))),
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    databaseFile: browserDatabaseFile,
    connectivity,
    dialogs: {
      requestConfirmation: async ({ title, message = '' }) => window.confirm(`${title}\n${message}`),
    },
    playHaptic: () => undefined,
    display: { startPresentation: async () => undefined, stopPresentation: async () => undefined },
    speech,
    sharing: {
      shareText: (content) => downloadFile({ fileName: 'shared.txt', mimeType: 'text/plain', content }),
      shareFile: downloadFile,
      shareHtmlAsPdf: openHtmlInTab,
      printHtml: openHtmlInTab,
    },
    localization: {
      listLanguageTags: () => [...navigator.languages],
      isRightToLeft: localStorage.getItem('isRightToLeft') === 'true',
      setRightToLeft: (isRightToLeft) => localStorage.setItem('isRightToLeft', String(isRightToLeft)),
    },
    system: {
      openSettings: async () => window.alert('On a phone, this opens the system settings.'),
      openDialer: async (phoneNumber) =>
        window.alert(`On a phone, this opens the dialer with ${phoneNumber}.`),
      readClipboardText: () => navigator.clipboard.readText(),
      restartApp: async () => window.location.reload(),
    },
    owner: createBrowserOwnerServices(),
    paperMenu: createBrowserPaperMenuServices(),
  };
}
