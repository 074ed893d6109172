import { act, fireEvent, screen } from '@testing-library/react-native';
import cameraManager from 'expo-camera/build/ExpoCameraManager';
import { DeviceEventEmitter, Platform } from 'react-native';

async function emitDeviceEvent(eventName: string, payload?: unknown) {
  await act(async () => DeviceEventEmitter.emit(eventName, payload));
}

export function setCameraPermission(status: 'granted' | 'denied') {
  const getPermission = async () => ({ status, granted: status === 'granted', canAskAgain: false });
  Object.assign(cameraManager, {
    getCameraPermissionsAsync: getPermission,
    requestCameraPermissionsAsync: getPermission,
  });
}

export async function scanQrCode(text: string) {
  const camera = await screen.findByLabelText('Camera viewfinder');
  await act(async () => fireEvent(camera, 'barcodeScanned', { nativeEvent: { type: 'qr', data: text } }));
}

export function openLink(url: string) {
  return emitDeviceEvent('url', { url });
}

export function setAppState(state: 'active' | 'background') {
  return emitDeviceEvent('appStateDidChange', { app_state: state });
}

/** Android's back button, or the back gesture on iOS. */
export async function navigateBack() {
  if (Platform.OS === 'android') return emitDeviceEvent('hardwareBackPress');
  const { props } = screen.UNSAFE_root.findAllByType('RNSScreen').at(-1);
  const handleDismissal = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
  await act(async () => handleDismissal({ nativeEvent: { dismissCount: 1 } }));
}

export function getHeaderTitle() {
  return screen.UNSAFE_root.findAllByType('RNSScreenStackHeaderConfig').at(-1).props.title;
}
