import type { Resource } from '@domain/resources';
import { EventEmitter } from 'node:events';

/** News of something committed. A hint may be lost, so nothing may depend on one alone. */
export type Hint =
  | { type: 'changed'; resource: Resource; onlyFor?: string }
  | { type: 'notified'; memberId: string; notificationId: string }
  | { type: 'readings'; latest: { sensorId: string; value: number; recordedAt: number }[] };

export class Hints extends EventEmitter<{ committed: [orgId: string, hints: Hint[]] }> {}
