import { randomUUID } from 'node:crypto';
import type { Change, MemberChange } from '../../platform/scope';
import type { Row } from '../../store/db';
import { insertRows, updateRow } from '../../store/rows';

type Event = Row<'workOrderEvents'>;

export type TimelineEntry = Pick<Event, 'type'> & Partial<Omit<Event, 'orgId' | 'at'>>;

export type OrderColumns = Partial<Omit<Row<'workOrders'>, 'assigneeOrNone' | 'dueOrNever'>>;

export async function addToTimelines(
  { db, orgId, now, announce }: Change,
  actorId: string | null,
  entries: (TimelineEntry & Pick<Event, 'workOrderId'>)[],
): Promise<void> {
  await insertRows(
    db,
    'workOrderEvents',
    entries.map(entry => ({ ...entry, id: entry.id ?? randomUUID(), orgId, actorId, at: now })),
  );
  announce({ type: 'changed', resource: 'workOrders' });
}

/** Changes an order and records why. The new version makes any edit begun before it stale. */
export async function reviseOrder(
  change: MemberChange,
  { id, version }: Row<'workOrders'>,
  columns: OrderColumns,
  entry: TimelineEntry,
): Promise<void> {
  await updateRow(change.db, 'workOrders', id, { ...columns, version: version + 1 });
  await addToTimelines(change, change.caller.id, [{ ...entry, workOrderId: id }]);
}
