import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useHaptics } from '@/contexts/HapticsContext';
import { useI18n } from '@/contexts/I18nContext';
import { useServices } from '@/contexts/ServicesContext';
import { useUserStores } from '@/contexts/StoresContext';
import { useToast } from '@/contexts/ToastContext';
import type { RecordedAudio } from '@/domain/ai/contracts';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { createRecordingStore, type RecordingStore } from '@/stores/ai/recordingStore';

export interface Recording {
  readonly store: RecordingStore;
  readonly isRecording: boolean;
  readonly isPermissionDenied: boolean;
  /** Resolves when the recording ends: to null, after telling the user why, if there is nothing to send. */
  recordAudio(confirmStart: () => Promise<boolean>): Promise<RecordedAudio | null>;
}

export function useRecording(): Recording {
  const { t } = useI18n();
  const { showToast } = useToast();
  const { playHaptic } = useHaptics();
  const { playbackStore } = useUserStores();
  const services = useServices();
  const [store] = useState(() => createRecordingStore(services));
  const isRecording = useStore(store, (state) => state.elapsedMs !== null);
  const isPermissionDenied = useStore(store, (state) => state.isPermissionDenied);
  const { refreshPermission, cancelRecording } = store.getState();

  useFocusEffect(
    useCallback(() => {
      void refreshPermission();
      return cancelRecording;
    }, [refreshPermission, cancelRecording]),
  );

  useAppStateChange((status) => {
    if (status === 'active') void refreshPermission();
    // The permission prompt also deactivates the app, but before the recording starts.
    else if (isRecording) cancelRecording();
  });

  const signalStart = useEffectEvent(() => playHaptic('medium'));

  useEffect(() => {
    if (!isRecording) return undefined;
    signalStart();
    // A sound takes over the audio session, which ends the recording on iOS.
    return playbackStore.subscribe(({ activeSound }) => {
      if (activeSound) cancelRecording();
    });
  }, [isRecording, playbackStore, cancelRecording]);

  async function recordAudio(confirmStart: () => Promise<boolean>): Promise<RecordedAudio | null> {
    playbackStore.getState().stopSound();
    const outcome = await store.getState().recordAudio(confirmStart);
    if (outcome.status === 'too_short') showToast(t('ai.recording.too_short'));
    if (outcome.status === 'failed') showToast(t('ai.recording.failed'), { tone: 'danger' });
    return outcome.status === 'recorded' ? outcome.audio : null;
  }

  return { store, isRecording, isPermissionDenied, recordAudio };
}
