import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import { getTextDirection, selectUiLanguage, UI_LANGUAGES, type UiLanguage } from '@/domain/languages';
import type { Services } from '@/services/services';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1;

const STORAGE_KEY = 'device/v1/preferences';

const preferencesSchema = z.object({
  uiLang: z.enum(UI_LANGUAGES),
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  speechRate: z.number().min(MIN_SPEECH_RATE).max(MAX_SPEECH_RATE).default(0.9),
  isAutoplayEnabled: z.boolean().default(true),
  isHapticsEnabled: z.boolean().default(true),
});

/** Choices that belong to the device, and so apply before sign-in too. */
export type Preferences = Readonly<z.infer<typeof preferencesSchema>>;

export interface PreferencesState extends Preferences {
  updatePreferences(changes: Partial<Omit<Preferences, 'uiLang'>>): Promise<void>;
  /** Restarts the app if the layout direction changes. */
  changeUiLanguage(uiLang: UiLanguage): Promise<void>;
}

export type PreferencesStore = StoreApi<PreferencesState>;

export async function loadPreferencesStore(
  { keyValueStorage, layoutDirection }: Pick<Services, 'keyValueStorage' | 'layoutDirection'>,
  deviceLanguageTags: readonly string[],
): Promise<PreferencesStore> {
  const storedPreferences = await readOptionalValue(keyValueStorage, STORAGE_KEY, preferencesSchema);

  const store = createStore<PreferencesState>((set, get) => ({
    ...(storedPreferences ?? preferencesSchema.parse({ uiLang: selectUiLanguage(deviceLanguageTags) })),

    async updatePreferences(changes) {
      set(changes);
      await writeOptionalValue(keyValueStorage, STORAGE_KEY, get());
    },

    async changeUiLanguage(uiLang) {
      set({ uiLang });
      const isStored = await writeOptionalValue(keyValueStorage, STORAGE_KEY, get());
      // Without the stored language, a restart would lose the choice or repeat without end.
      if (isStored) await layoutDirection.applyDirection(getTextDirection(uiLang) === 'rtl');
    },
  }));

  // On the first launch the device's direction can differ from that of the selected language.
  if (!storedPreferences) await store.getState().changeUiLanguage(store.getState().uiLang);
  return store;
}
