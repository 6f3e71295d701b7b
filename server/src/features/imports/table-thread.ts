import { Refusal } from '../../platform/refusal';
import { readLog } from './logs/read-log';
import { readRecords } from './records/read-records';

export type RecordsJob = Parameters<typeof readRecords>[1];
export type LogJob = Parameters<typeof readLog>[1] & { kind: 'readings' };

export interface TableRequest {
  file: Uint8Array;
  job: RecordsJob | LogJob;
}

export type TableReply = { read: unknown } | { refusal: ConstructorParameters<typeof Refusal> };

export default async function answer({ file, job }: TableRequest): Promise<TableReply> {
  try {
    return { read: await (job.kind === 'readings' ? readLog(file, job) : readRecords(file, job)) };
  } catch (error) {
    // An error loses its class and its own fields on the way out of a thread.
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.status, error.code, error.message, error.details] };
  }
}
