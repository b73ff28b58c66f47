import { FakeAudioPlayer, FakeTextToSpeech } from '@/dev/fakes/FakeAudioOutput';
import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeLayoutDirection } from '@/dev/fakes/FakeLayoutDirection';
import { canPlaySound, createPlaybackStore } from '@/stores/playbackStore';
import { loadPreferencesStore } from '@/stores/preferencesStore';

const SPOKEN_SOUND = { text: 'hola', lang: 'es' };
const RECORDED_SOUND = { text: 'adiós', lang: 'es', uri: 'file:///adios.mp3' };

async function createPlayback() {
  const services = {
    audioPlayer: new FakeAudioPlayer(),
    textToSpeech: new FakeTextToSpeech(),
    keyValueStorage: new FakeKeyValueStorage(),
    layoutDirection: new FakeLayoutDirection(),
  };
  const preferencesStore = await loadPreferencesStore(services, ['en']);
  const disposeController = new AbortController();
  const store = createPlaybackStore({ services, preferencesStore, disposeSignal: disposeController.signal });
  await store.getState().refreshVoices();
  return { ...services, ...store.getState(), store, preferencesStore, disposeController };
}

test('speaks text in a voice of its language at the speech rate', async () => {
  const { playSound, textToSpeech, preferencesStore, store } = await createPlayback();
  await preferencesStore.getState().updatePreferences({ speechRate: 0.6 });
  const outcome = playSound(SPOKEN_SOUND);
  textToSpeech.finishPlayback();
  expect(await outcome).toBe('finished');
  expect(textToSpeech.playbacks).toMatchObject([{ text: 'hola', voiceLanguage: 'es-ES', rate: 0.6 }]);
  expect(store.getState().activeSound).toBeNull();
});

test('a new sound stops the active one', async () => {
  const { playSound, audioPlayer, store } = await createPlayback();
  const firstOutcome = playSound(RECORDED_SOUND);
  void playSound(SPOKEN_SOUND);
  expect(audioPlayer.playbacks).toMatchObject([{ status: 'stopped' }]);
  expect(await firstOutcome).toBe('stopped');
  expect(store.getState().activeSound).toBe(SPOKEN_SOUND);
});

test('stopping an earlier sound leaves the active one playing', async () => {
  const { playSound, stopSound, textToSpeech } = await createPlayback();
  void playSound(SPOKEN_SOUND);
  stopSound(RECORDED_SOUND);
  expect(textToSpeech.playbacks).toMatchObject([{ status: 'playing' }]);
});

test('speaks the text if its recording fails', async () => {
  const { playSound, audioPlayer, textToSpeech } = await createPlayback();
  audioPlayer.isFailing = true;
  const speakTextSpy = jest.spyOn(textToSpeech, 'speakText').mockResolvedValue();
  expect(await playSound(RECORDED_SOUND)).toBe('finished');
  expect(speakTextSpy).toHaveBeenCalledWith('adiós', expect.objectContaining({ voiceLanguage: 'es-ES' }));
});

test('fails instead of speaking in a voice of another language', async () => {
  const { playSound, textToSpeech } = await createPlayback();
  expect(await playSound({ text: 'salve', lang: 'la' })).toBe('failed');
  expect(textToSpeech.playbacks).toEqual([]);
});

test('finds a voice that was installed later', async () => {
  const { refreshVoices, textToSpeech, store } = await createPlayback();
  expect(canPlaySound(store.getState(), { lang: 'th' })).toBe(false);
  textToSpeech.voiceLanguages = ['th-TH'];
  await refreshVoices();
  expect(canPlaySound(store.getState(), { lang: 'th' })).toBe(true);
});

test('signing out stops the active sound', async () => {
  const { playSound, disposeController } = await createPlayback();
  const outcome = playSound(RECORDED_SOUND);
  disposeController.abort();
  expect(await outcome).toBe('stopped');
});
