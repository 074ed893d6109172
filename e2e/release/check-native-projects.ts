import assert from 'node:assert/strict';
import { cpSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { REPOSITORY_DIRECTORY, runExpo } from '../harness/run-expo';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'assets', 'src/i18n/locales'];

function checkAndroidManifest(manifest: string, host: string): void {
  const permissions = [
    ...manifest.matchAll(/<uses-permission android:name="android\.permission\.(\w+)"[^>]*>/g),
  ]
    .filter(([element]) => !element.includes('tools:node="remove"'))
    .map(([, name]) => name);
  assert.deepEqual(permissions.sort(), ['CAMERA', 'INTERNET', 'VIBRATE']);
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:supportsRtl="true"/);
  assert.match(manifest, /<intent-filter android:autoVerify="true"/);
  assert.match(
    manifest,
    new RegExp(`android:scheme="https" android:host="${host}" android:pathPrefix="/m/"`),
  );
}

function checkIosProject(infoPlist: string, entitlements: string, host: string): void {
  // expo-dev-client adds the local network description, and a build phase removes it from release builds.
  assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g)?.sort(), [
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  assert.match(entitlements, new RegExp(`<string>applinks:${host}</string>`));
}

/** Runs `expo prebuild` on a copy of the configuration, and checks its permissions and app links. */
export async function checkNativeProjects(projectDirectory: string, serverUrl: string): Promise<void> {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(
      path.join(REPOSITORY_DIRECTORY, 'apps/mobile', inputPath),
      path.join(projectDirectory, inputPath),
      { recursive: true },
    );
  }
  await runExpo(projectDirectory, ['prebuild', '--no-install'], { EXPO_PUBLIC_API_URL: serverUrl });

  const readProjectFile = (filePath: string): string =>
    readFileSync(path.join(projectDirectory, filePath), 'utf8');
  const { hostname } = new URL(serverUrl);
  checkAndroidManifest(readProjectFile('android/app/src/main/AndroidManifest.xml'), hostname);
  checkIosProject(
    readProjectFile('ios/AllergyMenu/Info.plist'),
    readProjectFile('ios/AllergyMenu/AllergyMenu.entitlements'),
    hostname,
  );
}
