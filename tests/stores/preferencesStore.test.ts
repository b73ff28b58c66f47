import { FakeKeyValueStorage } from '@/dev/fakes/FakeKeyValueStorage';
import { FakeLayoutDirection } from '@/dev/fakes/FakeLayoutDirection';
import { loadPreferencesStore } from '@/stores/preferencesStore';

function createServices() {
  return { keyValueStorage: new FakeKeyValueStorage(), layoutDirection: new FakeLayoutDirection() };
}

test('defaults to the first supported language of the device', async () => {
  const store = await loadPreferencesStore(createServices(), ['he-IL', 'de-AT']);

  expect(store.getState().uiLang).toBe('de');
});

test('keeps a preference across a restart', async () => {
  const services = createServices();
  const firstStore = await loadPreferencesStore(services, ['en']);
  await firstStore.getState().updatePreferences({ theme: 'dark' });

  const secondStore = await loadPreferencesStore(services, ['en']);

  expect(secondStore.getState().theme).toBe('dark');
});

test('switches the layout to right-to-left for Arabic', async () => {
  const services = createServices();
  const store = await loadPreferencesStore(services, ['en']);

  await store.getState().changeUiLanguage('ar');

  expect(services.layoutDirection.isRtl).toBe(true);
});

test('does not restart for a direction change that it could not store', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
  const services = createServices();
  services.keyValueStorage.capacityBytes = 0;

  await loadPreferencesStore(services, ['ar']);

  expect(services.layoutDirection.isRtl).toBe(false);
});
