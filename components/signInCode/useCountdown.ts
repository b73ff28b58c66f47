import { useEffect, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';

const SECOND_MS = 1000;

interface Countdown {
  readonly remainingSeconds: number;
  restartCountdown(): void;
}

/** Starts at mount. It follows the clock, not the number of ticks, since timers pause in the background. */
export function useCountdown(durationMs: number): Countdown {
  const { clock } = useServices();
  const [state, setState] = useState(() => ({ startedAt: clock.getTime(), remainingMs: durationMs }));

  useEffect(() => {
    if (state.remainingMs === 0) return undefined;
    return clock.startTimer(() => {
      // The absolute value keeps a clock that was set back from extending the wait.
      const elapsedMs = Math.abs(clock.getTime() - state.startedAt);
      setState({ ...state, remainingMs: Math.max(0, durationMs - elapsedMs) });
    }, SECOND_MS);
  }, [clock, durationMs, state]);

  return {
    remainingSeconds: Math.ceil(state.remainingMs / SECOND_MS),
    restartCountdown: () => setState({ startedAt: clock.getTime(), remainingMs: durationMs }),
  };
}
