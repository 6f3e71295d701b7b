import type { AlertKind, Comparator } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface MonitoringTables {
  ingestKeys: Owned & {
    name: string;
    keyHash: string;
    lastFour: string;
    createdAt: number;
    lastUsedAt: number | null;
    revokedAt: number | null;
  };
  readings: {
    /** Hours since the epoch. It leads the key, so that a commit's rows share a few pages. */
    hour: number;
    sensorKey: number;
    recordedAt: number;
    value: number;
    receivedAt: number;
  };
  /** What each reading rewrites, apart from the wide sensor row. Absent until there is news. */
  sensorStates: {
    sensorKey: number;
    firstReadingAt: number | null;
    lastValue: number | null;
    /** With `lostByResets`, all that a counting sensor has counted. Of others it says nothing. */
    lastCount: Generated<number>;
    lostByResets: Generated<number>;
    lastReadingAt: number | null;
    /** Null while the sensor is waiting for its first reading. Imported history does not count. */
    lastReceivedAt: number | null;
    online: Flag;
    /** A value outside the valid range, until a newer valid reading follows it. */
    probeFaultValue: number | null;
    probeFaultAt: number | null;
  };
  /** Where one rule stands with one sensor. */
  ruleStates: {
    sensorKey: number;
    ruleId: string;
    /** JSON: the evaluator's `Run`. */
    run: string | null;
    /** When a run that is still too short will be long enough. */
    sustainedAt: number | null;
    activeAlertId: string | null;
    lastAlertedAt: number | null;
    repeatNotifiedAt: number | null;
    /** When the oldest late reading that is still to be judged arrived. */
    lateSince: number | null;
    judgeLateAt: number | null;
  };
  /** The late readings of one commit that a rule has yet to judge. `times` is a JSON array. */
  lateReadings: { ruleId: string; sensorKey: number; times: string };
  alerts: Owned & {
    kind: AlertKind;
    sensorId: string;
    ruleId: string | null;
    comparator: Comparator | null;
    threshold: number | null;
    startedAt: number;
    firedAt: number;
    endedAt: number | null;
    peak: number | null;
    late: Flag;
    /** JSON: the triggering `Reading`, kept while the alert waits for its order. */
    waitingTrigger: string | null;
    workOrderId: string | null;
    /** When people were told that the sensor is offline. */
    offlineNotifiedAt: number | null;
    /** Set while the message of a repeat is held back. */
    heldUntil: number | null;
    acknowledgedBy: string | null;
    acknowledgedAt: number | null;
  };
  /** A member's latest notification about a site's silent sensors, which later ones may join. */
  offlineNotices: {
    siteId: string;
    memberId: string;
    notificationId: string;
    sensorCount: number;
    sentAt: number;
  };
}
