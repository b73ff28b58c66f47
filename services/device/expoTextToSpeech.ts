import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { getPrimaryLanguage } from '@/domain/languages';
import type { TextToSpeech } from '@/services/textToSpeech';

import { enablePlaybackMode } from './enablePlaybackMode';

export const expoTextToSpeech: TextToSpeech = {
  async listVoiceLanguages() {
    const voices = await Speech.getAvailableVoicesAsync();
    return [...new Set(voices.map((voice) => voice.language))];
  },

  async speakText(text, { voiceLanguage, rate, signal }) {
    await enablePlaybackMode();
    if (signal.aborted) return;

    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => Speech.stop().then(resolve, reject));
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        // Android builds Locale(language), which takes no region: "es-ES" would select the device's language.
        language: Platform.OS === 'android' ? getPrimaryLanguage(voiceLanguage) : voiceLanguage,
        rate,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      });
    });
  },
};
