import type { OrderEventType, OrderSource, OrderStatus, Priority } from '@domain/vocabulary';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Owned } from './owned';

export interface WorkOrderTables {
  workOrders: Owned & {
    /** Stands for the order in SQLite's title index, which takes only integers. */
    key: Generated<number>;
    number: number;
    version: number;
    title: string;
    foldedTitle: string;
    description: string;
    siteId: string | null;
    assetId: string | null;
    priority: Priority;
    status: OrderStatus;
    teamId: string | null;
    assigneeId: string | null;
    dueAt: number | null;
    source: OrderSource;
    ruleId: string | null;
    sensorId: string | null;
    /** JSON: a copy of the triggering reading, which later edits to the sensor can't alter. */
    trigger: string | null;
    resolutionNote: string | null;
    cancelReason: string | null;
    createdBy: string | null;
    createdAt: number;
    completedAt: number | null;
    /** These two follow from the timeline, and are kept here to be summed over many orders. */
    startedAt: number | null;
    timeWorked: Generated<number>;
    checklistId: string | null;
    checklistName: string | null;
    /** When, and to whom, the order next escalates if nobody has answered it. */
    escalateAt: number | null;
    escalateTo: 'managers' | 'admins' | null;
    /** These two stand in for null, which neither equals nor sorts alike in both databases. */
    assigneeOrNone: GeneratedAlways<string>;
    dueOrNever: GeneratedAlways<number>;
  };
  workOrderEvents: Owned & {
    /** Orders the events of one instant. */
    sequence: Generated<number>;
    workOrderId: string;
    actorId: string | null;
    type: OrderEventType;
    fromStatus: OrderStatus | null;
    toStatus: OrderStatus | null;
    teamId: string | null;
    assigneeId: string | null;
    text: string | null;
    /** JSON: `FieldChange[]`. */
    changes: string | null;
    at: number;
    deviceAt: number | null;
  };
}
