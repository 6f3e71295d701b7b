import type { AlertKind } from '@domain/vocabulary';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface MonitoringTables {
  ingestKeys: Owned & {
    name: string;
    keyHash: string;
    createdAt: number;
    revokedAt: number | null;
  };
  /** What each reading rewrites, apart from the wide sensor row. Absent until the first reading. */
  sensorStates: {
    sensorKey: number;
    lastValue: number;
    lastReadingAt: number;
    lastReceivedAt: number;
    online: Flag;
  };
  alerts: Owned & {
    kind: AlertKind;
    sensorId: string;
    ruleId: string | null;
    startedAt: number;
    firedAt: number;
    endedAt: number | null;
    peak: number | null;
    late: Flag;
    workOrderId: string | null;
    acknowledgedBy: string | null;
    acknowledgedAt: number | null;
  };
}
