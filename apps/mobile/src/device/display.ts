import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import type { Display } from '../services/app-services';

const KEEP_AWAKE_TAG = 'presentation';
const MAX_BRIGHTNESS = 1;

export function createDisplay(): Display {
  // Serialised, so that a start never reads the raised brightness as the one to restore.
  const enqueueChange = pLimit(1);
  let presentationCount = 0;
  let previousBrightness = MAX_BRIGHTNESS;

  return {
    startPresentation: () =>
      enqueueChange(async () => {
        presentationCount += 1;
        if (presentationCount > 1) return;
        previousBrightness = await getBrightnessAsync();
        await Promise.all([setBrightnessAsync(MAX_BRIGHTNESS), activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
      }),
    stopPresentation: () =>
      enqueueChange(async () => {
        presentationCount -= 1;
        if (presentationCount > 0) return;
        await Promise.all([
          Platform.OS === 'android' ? restoreSystemBrightnessAsync() : setBrightnessAsync(previousBrightness),
          deactivateKeepAwake(KEEP_AWAKE_TAG),
        ]);
      }),
  };
}
