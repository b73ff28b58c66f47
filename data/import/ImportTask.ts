import type { Clock } from '@/services/clock';

import { ImportError } from './ImportError';

export type ImportStage = 'reading' | 'converting' | 'saving';

export interface ImportProgress {
  readonly stage: ImportStage;
  /** The completed fraction of the stage, from 0 to 1. */
  readonly fraction: number;
}

export interface ImportTaskOptions {
  readonly signal?: AbortSignal;
  readonly onProgress?: (progress: ImportProgress) => void;
}

type TaskClock = Pick<Clock, 'getTime' | 'yieldToEventLoop'>;

/** Leaves part of a 16 ms frame for input and rendering. */
const TIME_SLICE_MS = 10;
/** Each report renders the progress screen again. */
const PROGRESS_INTERVAL_MS = 100;

/** Splits long work on the JavaScript thread into time slices, with progress and cancellation between them. */
export class ImportTask {
  readonly signal: AbortSignal | undefined;
  private readonly clock: TaskClock;
  private readonly onProgress: ImportTaskOptions['onProgress'];
  private sliceStartedAt: number;
  private progressReportedAt = -Infinity;

  constructor(clock: TaskClock, { signal, onProgress }: ImportTaskOptions = {}) {
    this.signal = signal;
    this.clock = clock;
    this.onProgress = onProgress;
    this.sliceStartedAt = clock.getTime();
  }

  /** Lets a per-row loop avoid the cost of an `await` in every iteration. */
  isYieldDue(): boolean {
    return this.signal?.aborted || this.clock.getTime() - this.sliceStartedAt >= TIME_SLICE_MS;
  }

  reportProgress(stage: ImportStage, fraction: number): void {
    const now = this.clock.getTime();
    if (now - this.progressReportedAt < PROGRESS_INTERVAL_MS) return;
    this.progressReportedAt = now;
    this.onProgress?.({ stage, fraction });
  }

  /** Reports progress and yields if the time slice has ended. Rejects with code `cancelled` after an abort. */
  async yieldIfDue(stage: ImportStage, fraction: number): Promise<void> {
    if (!this.isYieldDue()) return;
    this.reportProgress(stage, fraction);
    await this.clock.yieldToEventLoop();
    if (this.signal?.aborted) throw new ImportError('cancelled', 'The import was cancelled.');
    this.sliceStartedAt = this.clock.getTime();
  }
}
