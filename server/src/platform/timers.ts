import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import type { Services } from './services';

/**
 * Work that time makes due. What is due is stored, and is checked again inside the transaction
 * that acts on it, so a restart loses nothing and a second process repeats nothing.
 */
export interface Timer {
  name: string;
  every: number;
  run: (services: Services) => Promise<void>;
}

/** Starts the timers, and returns a function that stops them once their current runs end. */
export function startTimers(services: Services, timers: Timer[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(timers.length, signal);
  const loops = timers.map(async timer => {
    while (!signal.aborted) {
      await timer.run(services).catch((err: unknown) => {
        services.log.error({ err, timer: timer.name }, 'A timer failed and will run again');
      });
      await sleep(timer.every, undefined, { signal }).catch(noop);
    }
  });
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
