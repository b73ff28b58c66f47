import { createStore, type StoreApi } from 'zustand/vanilla';

import { selectVoiceLanguage } from '@/domain/voices';
import type { PlaybackOptions } from '@/services/audioPlayer';
import type { Services } from '@/services/services';

import type { UserStoreDependencies } from './userStoreDependencies';

export interface Sound {
  readonly text: string;
  readonly lang: string;
  /** A recording of `text`. Without one, or if it fails to play, the device's voice speaks `text`. */
  readonly uri?: string | null;
}

export type PlaybackOutcome = 'finished' | 'stopped' | 'failed';

export interface PlaybackState {
  readonly activeSound: Sound | null;
  readonly voiceLanguages: readonly string[];
  /** Stops the active sound and plays `sound` from its start, at the user's speech rate. Never rejects. */
  playSound(sound: Sound): Promise<PlaybackOutcome>;
  /** With `sound`, stops the playback only if that is the active sound. */
  stopSound(sound?: Sound): void;
  /** The user can install a voice while the app is in the background. */
  refreshVoices(): Promise<void>;
}

export type PlaybackStore = StoreApi<PlaybackState>;

export function canPlaySound({ voiceLanguages }: PlaybackState, { lang, uri }: Omit<Sound, 'text'>): boolean {
  return !!uri || selectVoiceLanguage(voiceLanguages, lang) !== null;
}

export function isSoundActive({ activeSound }: PlaybackState, { text, lang }: Sound): boolean {
  return activeSound?.text === text && activeSound.lang === lang;
}

interface PlaybackDependencies extends Pick<UserStoreDependencies, 'preferencesStore' | 'disposeSignal'> {
  readonly services: Pick<Services, 'audioPlayer' | 'textToSpeech'>;
}

export function createPlaybackStore({
  services: { audioPlayer, textToSpeech },
  preferencesStore,
  disposeSignal,
}: PlaybackDependencies): PlaybackStore {
  let activeController: AbortController | null = null;

  async function playRecordingOrSpeech({ text, lang, uri }: Sound, options: PlaybackOptions): Promise<void> {
    const voiceLanguage = selectVoiceLanguage(store.getState().voiceLanguages, lang);
    if (uri) {
      try {
        return await audioPlayer.playAudio(uri, options);
      } catch (error) {
        if (!voiceLanguage || options.signal.aborted) throw error;
      }
    }
    if (!voiceLanguage) throw new Error(`The device has no voice for lang "${lang}"`);
    await textToSpeech.speakText(text, { ...options, voiceLanguage });
  }

  const store = createStore<PlaybackState>((set, get) => ({
    activeSound: null,
    voiceLanguages: [],

    async playSound(sound) {
      activeController?.abort();
      activeController = new AbortController();
      const { signal } = activeController;
      set({ activeSound: sound });

      const rate = preferencesStore.getState().speechRate;
      const outcome = await playRecordingOrSpeech(sound, { rate, signal }).then(
        (): PlaybackOutcome => 'finished',
        (): PlaybackOutcome => 'failed',
      );
      if (signal.aborted) return 'stopped';
      activeController = null;
      set({ activeSound: null });
      return outcome;
    },

    stopSound(sound) {
      if (!activeController || (sound && !isSoundActive(get(), sound))) return;
      activeController.abort();
      activeController = null;
      set({ activeSound: null });
    },

    async refreshVoices() {
      try {
        set({ voiceLanguages: await textToSpeech.listVoiceLanguages() });
      } catch (error) {
        console.warn('listVoiceLanguages failed; keeping the previous voices.', error);
      }
    },
  }));

  void store.getState().refreshVoices();
  disposeSignal.addEventListener('abort', () => store.getState().stopSound());
  return store;
}
