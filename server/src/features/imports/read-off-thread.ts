import type { RecordKind } from '@domain/api/imports';
import { MINUTE } from '@domain/durations';
import { memoize } from 'es-toolkit';
import { Piscina } from 'piscina';
import { Refusal } from '../../platform/refusal';
import type { Log } from './logs/read-log';
import type { Records } from './records/read-records';
import type { LogJob, RecordsJob, TableReply, TableRequest } from './table-thread';
import { tooLarge } from './table/table';

const LARGE_FILE_BYTES = 100_000;

/** A thread, and the libraries that it loads, take memory only around an import. */
const threadIdlingFor = memoize((idleTimeout: number): Piscina<TableRequest, TableReply> => {
  const thread = new Piscina<TableRequest, TableReply>({
    filename: new URL('table-thread.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout,
    resourceLimits: { maxOldGenerationSizeMb: 1024, maxYoungGenerationSizeMb: 12 },
    recordTiming: false,
  });
  // A thread that can't start fails the imports that wait for it, instead of ending the server.
  return thread.on('error', () => {
    threadIdlingFor.cache.delete(idleTimeout);
    void thread.destroy();
  });
});

export function readOffThread(file: Uint8Array, job: LogJob): Promise<Log>;
export function readOffThread<Kind extends RecordKind>(
  file: Uint8Array,
  job: RecordsJob & { kind: Kind },
): Promise<Records<Kind>>;
export async function readOffThread(file: Uint8Array, job: TableRequest['job']): Promise<unknown> {
  // A thread keeps what a large file made it take. The next small one need not wait for a new thread.
  const thread = threadIdlingFor(file.length > LARGE_FILE_BYTES ? 0 : MINUTE);
  try {
    const reply = await thread.run({ file, job });
    if ('refusal' in reply) throw new Refusal(...reply.refusal);
    return reply.read;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
    throw tooLarge('The file has too many cells to read at once.');
  }
}
