import type { CancelTimer, Clock } from '@/services/clock';

interface Timer {
  readonly callback: () => void;
  remainingMs: number;
}

/** A clock that moves only when told to. Timers fire in advanceTime. */
export class FakeClock implements Clock {
  private readonly timers = new Set<Timer>();
  private time: number;
  private timeZone: string;

  constructor(time: number, timeZone: string = 'UTC') {
    this.time = time;
    this.timeZone = timeZone;
  }

  getTime(): number {
    return this.time;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  startTimer(callback: () => void, delayMs: number): CancelTimer {
    const timer = { callback, remainingMs: delayMs };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  yieldToEventLoop(): Promise<void> {
    return Promise.resolve();
  }

  /** Changes the wall-clock time without firing timers, like a change of the device's date. */
  setTime(time: number): void {
    this.time = time;
  }

  setTimeZone(timeZone: string): void {
    this.timeZone = timeZone;
  }

  advanceTime(elapsedMs: number): void {
    this.time += elapsedMs;
    const timers = [...this.timers].sort((first, second) => first.remainingMs - second.remainingMs);
    for (const timer of timers) {
      timer.remainingMs -= elapsedMs;
      if (timer.remainingMs <= 0 && this.timers.delete(timer)) timer.callback();
    }
  }
}
