import { focusManager } from '@tanstack/react-query';
import { cleanupAsync, configure, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../src/app';
import { listScreenViolations } from './screen-violations';
import { setCameraPermission } from './platform-events';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from './test-device';

configure({ asyncUtilTimeout: 15_000 });

const launchedDevices = new Set<TestDevice>();
const recordGlobalRequest = jest.fn();
let isAppRunning = false;

export async function closeApp() {
  await cleanupAsync();
  isAppRunning = false;
}

/** Starts the app on `device` with an empty memory. One app runs at a time, so a running one is closed. */
export async function launchApp(device: TestDevice, { initialUrl }: { initialUrl?: string } = {}) {
  await closeApp();
  launchedDevices.add(device);
  const { localization } = device.services;
  localization.isRightToLeft = localization.setRightToLeft.mock.lastCall?.[0] ?? localization.isRightToLeft;
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl ?? null);
  focusManager.setFocused(true);
  render(<App services={device.services} />);
  isAppRunning = true;
  await waitFor(
    () => expect(screen.queryAllByText(/./, { includeHiddenElements: true })).not.toHaveLength(0),
    { interval: 1 },
  );
}

/** Creates a device and launches the app on it. */
export async function renderApp(options: TestDeviceOptions & { initialUrl?: string } = {}) {
  const device = await createTestDevice(options);
  await launchApp(device, options);
  return device;
}

beforeAll(() => {
  // Responses of the real server arrive outside `act`, so React's warning about that is expected.
  const logError = console.error;
  jest.spyOn(console, 'error').mockImplementation((message, ...values) => {
    if (!String(message).includes('not wrapped in act(')) logError(message, ...values);
  });
});

beforeEach(() => {
  setCameraPermission('granted');
  recordGlobalRequest.mockClear();
  Object.assign(globalThis, {
    fetch: recordGlobalRequest,
    XMLHttpRequest: recordGlobalRequest,
    WebSocket: recordGlobalRequest,
  });
});

// Every test also checks that the app contacted no other host, and that its last screen has no violations.
afterEach(async () => {
  const screenViolations = isAppRunning ? listScreenViolations() : [];
  const requests = [...launchedDevices].flatMap((device) => device.network.requests);
  await closeApp();
  launchedDevices.clear();
  expect(recordGlobalRequest).not.toHaveBeenCalled();
  expect(requests.filter(({ path }) => !path.startsWith('/'))).toEqual([]);
  expect(screenViolations).toEqual([]);
});
