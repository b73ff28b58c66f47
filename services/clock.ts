export type CancelTimer = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getTime(): number;
  /** IANA time zone name. */
  getTimeZone(): string;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** Resolves after pending input and rendering have had a turn. Long computations await it between steps. */
  yieldToEventLoop(): Promise<void>;
}
