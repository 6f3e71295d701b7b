import type { OccurrenceOutcome, ScheduleBasis, ScheduleUnit } from '@domain/api/schedules';
import type { AssignMode, Priority } from '@domain/vocabulary';
import type { Generated } from 'kysely';
import type { Flag } from '../flag';
import type { Owned } from './owned';

export interface ScheduleTables {
  schedules: Owned & {
    title: string;
    foldedTitle: string;
    description: string;
    /** At most one of these three is set, so that a schedule follows a sensor or asset that moves. */
    sensorId: string | null;
    assetId: string | null;
    siteId: string | null;
    priority: Priority;
    teamId: string;
    assignMode: AssignMode;
    fixedMemberId: string | null;
    rrCursor: number;
    checklistId: string | null;
    basis: ScheduleBasis;
    every: number;
    unit: ScheduleUnit | null;
    firstDueAt: number | null;
    leadDays: number;
    enabled: Flag;
    /** How many intervals lie between the start of the series and the next occurrence. */
    turn: number;
    /** The completion that the series starts from, in place of `firstDueAt`. */
    restartedAt: number | null;
    /** The last order's `completedAt`, once the series has taken account of it. */
    followedCompletionAt: number | null;
    nextDueAt: number | null;
    /** The timer next looks at it at this time, or when this sensor reaches this total. */
    wakeAt: number | null;
    wakeSensorKey: number | null;
    wakeAtTotal: number | null;
    /** The units counted towards the next occurrence when the sensor's total was `baseline`. */
    counted: number;
    baseline: number | null;
    lastDueAt: number | null;
    lastOrderId: string | null;
    archivedAt: number | null;
    createdAt: number;
  };
  scheduleOccurrences: Owned & {
    sequence: Generated<number>;
    scheduleId: string;
    /** As planned, whatever the order's due time is later changed to. */
    dueAt: number;
    outcome: OccurrenceOutcome;
    workOrderId: string | null;
  };
}
