import { setImmediate } from 'node:timers/promises';

/** The fakes use neither real timers nor I/O, so their promises settle within one turn of the event loop. */
export function flushPromises() {
  return setImmediate();
}
