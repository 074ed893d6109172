import { getAvailableVoicesAsync, speak, stop } from 'expo-speech';
import type { Speech } from '../services/app-services';

export const speech: Speech = {
  listVoiceLanguages: async () => (await getAvailableVoicesAsync()).map((voice) => voice.language),
  speakText: (text, language) =>
    new Promise((resolve, reject) => {
      speak(text, { language, onDone: resolve, onStopped: resolve, onError: reject });
    }),
  stopSpeech: stop,
};
