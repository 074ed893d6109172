import { reloadAppAsync } from 'expo';
import { getStringAsync } from 'expo-clipboard';
import { getRandomValues, randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { I18nManager, Linking } from 'react-native';
import { createApiClient, createRequestSender } from '../api/api-client';
import { createHttpAnalysisService } from '../features/analysis/http-analysis-service';
import { createOwnerServices } from '../features/owner/device-services';
import { createPaperMenuServices } from '../features/paper-menu/device-services';
import type { AppServices, HapticFeedback } from '../services/app-services';
import { createConnectivity } from './connectivity';
import { createDatabaseFile } from './database-file';
import { dialogs } from './dialogs';
import { createDisplay } from './display';
import { sharing } from './sharing';
import { speech } from './speech';

const FEEDBACK_TYPES: Record<HapticFeedback, NotificationFeedbackType> = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

export function createDeviceServices(serverUrl: string | undefined): AppServices {
  if (!serverUrl) throw new Error("EXPO_PUBLIC_API_URL must be set to the server's PUBLIC_URL at build time");
  const apiUrl = new URL(serverUrl).origin;

  return {
    apiUrl,
    fetch,
    clock: { now: Date.now },
    createUuid: randomUUID,
    getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
    analysis: createHttpAnalysisService(createApiClient(createRequestSender({ apiUrl, fetch }))),
    secureStore: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      deleteItem: SecureStore.deleteItemAsync,
    },
    databaseFile: createDatabaseFile(),
    connectivity: createConnectivity(apiUrl),
    dialogs,
    playHaptic: (feedback) => void notificationAsync(FEEDBACK_TYPES[feedback]).catch(console.warn),
    display: createDisplay(),
    speech,
    sharing,
    localization: {
      listLanguageTags: () => getLocales().map((locale) => locale.languageTag),
      isRightToLeft: I18nManager.isRTL,
      setRightToLeft(isRightToLeft) {
        I18nManager.allowRTL(isRightToLeft);
        I18nManager.forceRTL(isRightToLeft);
      },
    },
    system: {
      openSettings: () => Linking.openSettings(),
      openDialer: (phoneNumber) => Linking.openURL(`tel:${phoneNumber}`),
      readClipboardText: () => getStringAsync(),
      restartApp: () => reloadAppAsync(),
    },
    owner: createOwnerServices(),
    paperMenu: createPaperMenuServices(),
  };
}
