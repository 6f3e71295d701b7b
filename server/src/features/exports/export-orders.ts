import type { WorkOrderFilter } from '@domain/api/work-orders';
import { MINUTE } from '@domain/durations';
import { memoize } from 'es-toolkit';
import type { View } from '../../platform/scope';
import { getOrganization } from '../../store/queries/organizations';
import { readOrders, type ExportedOrder } from '../../store/queries/work-order-export';
import { matchOrders } from '../../store/queries/work-order-matches';
import { ROWS_IN_A_BATCH, type Columns, type Table } from './csv';
import { zoneClock } from './zone-clock';

function orderColumns(organizationZone: string): Columns<ExportedOrder> {
  const clockOf = memoize(zoneClock);
  const zoneOf = (order: ExportedOrder): string => order.timeZone ?? organizationZone;
  const local = (time: number | null, order: ExportedOrder): string | null =>
    time === null ? null : clockOf(zoneOf(order)).wallTime(time);

  return {
    Number: order => order.number,
    Title: order => order.title,
    Status: order => order.status,
    Priority: order => order.priority,
    Source: order => order.source,
    Site: order => order.siteName,
    Asset: order => order.assetName,
    Team: order => order.teamName,
    Assignee: order => order.assigneeName,
    Opened: order => local(order.createdAt, order),
    Due: order => local(order.dueAt, order),
    Started: order => local(order.startedAt, order),
    Completed: order => local(order.completedAt, order),
    'Time Zone': zoneOf,
    'Minutes Worked': order => Math.floor(order.timeWorked / MINUTE),
    Description: order => order.description,
    'Resolution Note': order => order.resolutionNote,
    'Cancel Reason': order => order.cancelReason,
  };
}

export async function exportOrders(
  { db, orgId, now }: View,
  filter: WorkOrderFilter,
): Promise<Table<ExportedOrder>> {
  const matches = await matchOrders(db, orgId, filter, now);
  const { timeZone } = await getOrganization(db, orgId);
  return { columns: orderColumns(timeZone), batches: readOrders(db, matches, ROWS_IN_A_BATCH) };
}
