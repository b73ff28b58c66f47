import { createStore, type StoreApi } from 'zustand/vanilla';

import { readOptionalValue, writeOptionalValue } from '@/data/storedValue';
import { getUserKeyPrefix } from '@/data/userStorage';
import { type AiSuccess, type TextOrAudio, translateContract } from '@/domain/ai/contracts';
import {
  type LanguagePair,
  languagePairSchema,
  type Translation,
  translationSchema,
} from '@/domain/ai/translation';
import type { UserStoreDependencies } from '@/stores/userStoreDependencies';

import type { AiOutcome, AiRequestStore } from './aiRequestStore';
import type { HistoryListStore } from './historyListStore';

export interface TranslationResult extends Pick<AiSuccess, 'status'> {
  readonly translation: Translation;
  /** Null if the server could not synthesise speech. */
  readonly audioUri: string | null;
}

export interface TranslatorState {
  /** The pair last chosen on this device. */
  readonly languagePair: LanguagePair | null;
  setLanguagePair(languagePair: LanguagePair): void;
  translateInput(input: TextOrAudio, languagePair: LanguagePair): Promise<AiOutcome<TranslationResult>>;
}

export type TranslatorStore = StoreApi<TranslatorState>;

export function createTranslatorStore(
  { userId, services: { backend, keyValueStorage } }: UserStoreDependencies,
  requestStore: AiRequestStore,
  translationListStore: HistoryListStore<Translation>,
): TranslatorStore {
  const storageKey = `${getUserKeyPrefix(userId)}ai/languagePair`;

  const store = createStore<TranslatorState>((set) => ({
    languagePair: null,

    setLanguagePair(languagePair) {
      set({ languagePair });
      void writeOptionalValue(keyValueStorage, storageKey, languagePair);
    },

    async translateInput(input, languagePair) {
      const outcome = await requestStore
        .getState()
        .sendRequest({ ...input, ...languagePair }, (request) =>
          backend.callFunction(translateContract, request),
        );
      if (outcome.status !== 'ok') return outcome;
      const translation = translationSchema.parse(outcome);
      translationListStore.getState().putItem(translation);
      const audioUri = outcome.audioBase64 ? `data:audio/mpeg;base64,${outcome.audioBase64}` : null;
      return { status: 'ok', translation, audioUri };
    },
  }));

  void readOptionalValue(keyValueStorage, storageKey, languagePairSchema).then((storedPair) =>
    store.setState(({ languagePair }) => ({ languagePair: languagePair ?? storedPair })),
  );
  return store;
}
