import type { ExpoConfig } from 'expo/config';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import permissionTexts from './src/i18n/locales/en/permissions.json';

const APP_ID = process.env.APP_ID ?? 'com.example.allergymenu';
const LOCALES_DIRECTORY = './src/i18n/locales';
const LANGUAGES = readdirSync(path.join(__dirname, LOCALES_DIRECTORY));

// App links need HTTPS, so a development build for a server on the local network has none.
const serverUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const appLinkHosts = serverUrl.startsWith('https://') ? [new URL(serverUrl).hostname] : [];

const { NSCameraUsageDescription: cameraPermission, NSPhotoLibraryUsageDescription: photosPermission } =
  permissionTexts.ios;

const permissionFileEntries = LANGUAGES.map(
  (language) => [language, `${LOCALES_DIRECTORY}/${language}/permissions.json`] as const,
).filter(([, filePath]) => existsSync(path.join(__dirname, filePath)));

const config: ExpoConfig = {
  name: 'Allergy Menu',
  slug: 'allergy-menu',
  scheme: 'allergymenu',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(permissionFileEntries),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    associatedDomains: appLinkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_ID,
    // A restored database would be unreadable, because its key never leaves the Keystore.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#47265C',
    },
    blockedPermissions: [
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
    intentFilters: appLinkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host, pathPrefix: '/m/' }],
    })),
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    // `supportsRTL` stays unset: on iOS it would reset the direction to the device's on every launch.
    ['expo-localization', { supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#FBF7EE',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#19131D' },
      },
    ],
  ],
};

export default config;
