import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Speech } from '../services/app-services';

export const speech: Speech = {
  listVoiceLanguages: async () => (await getAvailableVoicesAsync()).map((voice) => voice.language),
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      // On iOS the silent switch mutes the app's audio session, so speech gets a separate one.
      speak(text, {
        language,
        useApplicationAudioSession: false,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    }),
  stopSpeech: stop,
};
