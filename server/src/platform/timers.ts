import { MINUTE } from '@domain/durations';
import { chunk, groupBy, noop } from 'es-toolkit';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Change, changeOrganization } from './scope';
import type { Services } from './services';

const PATIENCE = 5 * MINUTE;

/**
 * Work that time makes due. What is due is stored, and is checked again inside the transaction
 * that acts on it, so a restart loses nothing and a second process repeats nothing.
 */
export interface Timer {
  name: string;
  every: number;
  run: (services: Services) => Promise<void>;
}

/** Resolves once the run under way has ended. */
export type Stop = () => Promise<void>;

/** Runs `work`, which must not fail, at once and then again after each pause. */
export function repeat(pause: number, work: () => Promise<void>): Stop {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function loop(): Promise<void> {
    while (!signal.aborted) {
      await work();
      await sleep(pause, undefined, { signal }).catch(noop);
    }
  }

  const looping = loop();
  return () => {
    stopping.abort();
    return looping;
  };
}

function startTimer(services: Services, { name, every, run }: Timer, patience: number): Stop {
  const { store, log, stalledTimers } = services;
  const watchdog = setTimeout(
    () => {
      stalledTimers.add(name);
      log.error({ timer: name }, 'A timer has stalled');
    },
    2 * every + patience,
  );
  const stop = repeat(every, async () => {
    try {
      await store.peers.runUnlessClaimed(`timer:${name}`, () => run(services));
      stalledTimers.delete(name);
      watchdog.refresh();
    } catch (err) {
      log.error({ err, timer: name }, 'A timer failed and will run again');
    }
  });
  return () => stop().finally(() => clearTimeout(watchdog));
}

/** A timer counts as stalled once its second try in a row is `patience` late in succeeding. */
export function startTimers(services: Services, timers: Timer[], patience = PATIENCE): Stop {
  const stops = timers.map(timer => startTimer(services, timer, patience));
  return async () => {
    await Promise.all(stops.map(stop => stop()));
  };
}

/**
 * Hands each organisation what is due in it, `mostAtOnce` to a transaction. A failure is raised
 * only after all the rest has had its turn.
 */
export async function changeEachOrganization<Due extends { orgId: string }>(
  services: Services,
  due: Due[],
  work: (change: Change, own: Due[]) => Promise<unknown>,
  mostAtOnce = due.length,
): Promise<void> {
  const failures: Error[] = [];
  for (const [orgId, own] of Object.entries(groupBy(due, item => item.orgId))) {
    for (const batch of chunk(own, mostAtOnce)) {
      await changeOrganization(services, orgId, change => work(change, batch)).catch(
        (cause: unknown) => {
          failures.push(new Error(`The work due in organisation ${orgId} failed.`, { cause }));
        },
      );
    }
  }
  if (failures[0]) throw failures[0];
}
