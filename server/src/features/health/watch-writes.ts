import { SECOND } from '@domain/durations';
import type { Services } from '../../platform/services';
import { repeat, type Stop } from '../../platform/timers';
import { saveWriteCheck } from '../../store/queries/installation';

const SECONDS_BETWEEN_CHECKS = 15;
const LONGEST_CHECK = 30 * SECOND;

export function checkWrite({ store, clock }: Services): Promise<void> {
  return store.write('write-check', db => saveWriteCheck(db, clock.now()));
}

/**
 * Knows whether the database takes writes, so that asking costs nothing. Any write that an outage
 * turns down says no at once, and only a check that succeeds afterwards says yes again.
 */
export function watchWrites(services: Services): { isWritable: () => boolean; stop: Stop } {
  const { store } = services;
  let failuresBeforeLastSuccess: number | undefined = store.failedWrites;
  let checkingSince: number | undefined;
  let seconds = 0;

  const isHanging = (): boolean => performance.now() - (checkingSince ?? Infinity) > LONGEST_CHECK;
  const isWritable = (): boolean =>
    failuresBeforeLastSuccess === store.failedWrites && !isHanging();

  const stop = repeat(SECOND, async () => {
    if (isWritable() && ++seconds % SECONDS_BETWEEN_CHECKS > 0) return;
    const { failedWrites } = store;
    checkingSince = performance.now();
    failuresBeforeLastSuccess = await checkWrite(services).then(
      () => failedWrites,
      () => undefined,
    );
    checkingSince = undefined;
  });
  return { isWritable, stop };
}
