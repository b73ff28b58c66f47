import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordedAudio } from '@/domain/ai/contracts';
import { MAX_RECORDING_MS, MIN_RECORDING_MS } from '@/domain/ai/limits';
import type { CancelTimer } from '@/services/clock';
import type { Services } from '@/services/services';

const TICK_INTERVAL_MS = 250;

type StopReason = 'finished' | 'cancelled';

export type RecordingOutcome =
  | { readonly status: 'recorded'; readonly audio: RecordedAudio }
  | { readonly status: 'too_short' | 'cancelled' | 'denied' | 'failed' };

export interface RecordingState {
  /** Null unless the microphone is recording. */
  readonly elapsedMs: number | null;
  readonly isPermissionDenied: boolean;
  refreshPermission(): Promise<void>;
  /**
   * Records until it is finished or cancelled, or for MAX_RECORDING_MS. `confirmStart` runs before the
   * permission request and may decline. Never rejects.
   */
  recordAudio(confirmStart: () => Promise<boolean>): Promise<RecordingOutcome>;
  finishRecording(): void;
  cancelRecording(): void;
}

export type RecordingStore = StoreApi<RecordingState>;

/** A request to stop, which can arrive while a prompt is open or the recorder is still starting. */
class StopRequest {
  reason: StopReason | null = null;
  private notifyStopped?: () => void;

  requestStop(reason: StopReason): void {
    this.reason ??= reason;
    this.notifyStopped?.();
  }

  async waitUntilRequested(): Promise<void> {
    if (!this.reason) await new Promise<void>((resolve) => (this.notifyStopped = resolve));
  }
}

function getDiscardedOutcome({ reason }: StopRequest): RecordingOutcome {
  return { status: reason === 'cancelled' ? 'cancelled' : 'too_short' };
}

export function createRecordingStore({
  recorder,
  clock,
}: Pick<Services, 'recorder' | 'clock'>): RecordingStore {
  let activeStopRequest: StopRequest | null = null;

  /** Publishes the elapsed time until the recording stops, and resolves to its duration. */
  async function measureRecordingMs(stopRequest: StopRequest): Promise<number> {
    const startedAt = clock.getTime();
    let cancelTick: CancelTimer | undefined;

    function publishElapsedTime(): void {
      store.setState({ elapsedMs: Math.min(clock.getTime() - startedAt, MAX_RECORDING_MS) });
      cancelTick = clock.startTimer(publishElapsedTime, TICK_INTERVAL_MS);
    }

    const cancelTimeout = clock.startTimer(() => stopRequest.requestStop('finished'), MAX_RECORDING_MS);
    publishElapsedTime();
    await stopRequest.waitUntilRequested();
    cancelTimeout();
    cancelTick?.();
    store.setState({ elapsedMs: null });
    return clock.getTime() - startedAt;
  }

  async function runRecording(stopRequest: StopRequest): Promise<RecordingOutcome> {
    // On Android even a request that shows no prompt pauses the activity, which ends the user's press.
    const isGranted =
      (await recorder.getPermission()) === 'granted' || (await recorder.requestPermission()) === 'granted';
    store.setState({ isPermissionDenied: !isGranted });
    if (!isGranted) return { status: 'denied' };
    if (stopRequest.reason) return getDiscardedOutcome(stopRequest);

    const recording = await recorder.startRecording();
    const durationMs = await measureRecordingMs(stopRequest);
    if (stopRequest.reason === 'finished' && durationMs >= MIN_RECORDING_MS) {
      return { status: 'recorded', audio: await recording.finishRecording() };
    }
    await recording.discardRecording();
    return getDiscardedOutcome(stopRequest);
  }

  const store: RecordingStore = createStore<RecordingState>((set) => ({
    elapsedMs: null,
    isPermissionDenied: false,

    async refreshPermission() {
      const permission = await recorder.getPermission().catch(() => 'undetermined');
      // Android can prompt again after a first refusal, and so reports it as undetermined.
      if (permission !== 'undetermined') set({ isPermissionDenied: permission === 'denied' });
    },

    async recordAudio(confirmStart) {
      if (activeStopRequest) return { status: 'cancelled' };
      activeStopRequest = new StopRequest();
      try {
        return (await confirmStart()) ? await runRecording(activeStopRequest) : { status: 'cancelled' };
      } catch (error) {
        console.warn('Recording failed', error);
        return { status: 'failed' };
      } finally {
        activeStopRequest = null;
      }
    },

    finishRecording: () => activeStopRequest?.requestStop('finished'),
    cancelRecording: () => activeStopRequest?.requestStop('cancelled'),
  }));
  return store;
}
