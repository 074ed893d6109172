// The production services, on mocks of the native modules that they call.
import { isSQLCipher, openAsync } from '@op-engineering/op-sqlite';
import NetInfo from '@react-native-community/netinfo';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { printAsync } from 'expo-print';
import { speak } from 'expo-speech';
import { Alert, Platform } from 'react-native';
import { createDeviceServices } from '../../src/device/create-device-services';

jest.mock('@op-engineering/op-sqlite', () => ({ isSQLCipher: jest.fn(() => true), openAsync: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn((_text, options) => options.onDone()) }));
jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => 0.3,
  setBrightnessAsync: jest.fn(),
  restoreSystemBrightnessAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  Directory: class {
    uri = 'file:///app%20data/database/';
    create = jest.fn();
  },
}));

const createServices = () => createDeviceServices('https://menu.example.test/');

beforeEach(() => jest.clearAllMocks());

test('a missing server URL fails with the name of the setting', () => {
  expect(() => createDeviceServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

test("netinfo's reachability check against a third-party host is disabled", () => {
  createServices();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('the database is opened by file path with a raw SQLCipher key', async () => {
  await createServices().databaseFile.openConnection('ab01');

  expect(openAsync).toHaveBeenCalledWith({
    name: 'app.sqlite',
    location: '/app data/database/',
    encryptionKey: "x'ab01'",
  });
});

test('the database is not opened without SQLCipher', async () => {
  isSQLCipher.mockReturnValueOnce(false);

  await expect(createServices().databaseFile.openConnection('ab01')).rejects.toThrow('sqlcipher');
});

test('the brightness stays raised until the last presentation stops', async () => {
  const { display } = createServices();

  await Promise.all([display.startPresentation(), display.startPresentation(), display.stopPresentation()]);

  expect(setBrightnessAsync.mock.calls).toEqual([[1]]);
  expect(restoreSystemBrightnessAsync).not.toHaveBeenCalled();
});

test('stopping a presentation restores the brightness', async () => {
  const { display } = createServices();

  await Promise.all([display.startPresentation(), display.stopPresentation()]);

  if (Platform.OS === 'android') expect(restoreSystemBrightnessAsync).toHaveBeenCalled();
  else expect(setBrightnessAsync).toHaveBeenLastCalledWith(0.3);
});

test('speech uses a separate audio session', async () => {
  await createServices().speech.speakText('Arachidi', 'it-IT');

  expect(speak).toHaveBeenCalledWith(
    'Arachidi',
    expect.objectContaining({ useApplicationAudioSession: false }),
  );
});

test('closing the print dialog is not an error', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(createServices().sharing.printHtml('<p>')).resolves.toBeUndefined();
});

test('dismissing an alert counts as cancelling', async () => {
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  await expect(createServices().dialogs.requestConfirmation({ title: 'Delete?' })).resolves.toBe(false);
});
