import type { Report } from '@domain/api/reports';
import type { WorkOrderFilter } from '@domain/api/work-orders';
import { totalOccurrences } from '../../store/queries/report-totals';
import { SCHEDULE_GRACE } from '../../store/queries/work-order-history';
import { share, type Subject } from './subject';

export async function reportCompliance(subject: Subject): Promise<Report['compliance']> {
  const { db, orgId, now, period, place, orders } = subject;
  const { since } = period;
  const before = Math.min(period.before, now - SCHEDULE_GRACE);
  const { opened, kept, missed } = await totalOccurrences(db, orgId, place, { since, before });
  const due: WorkOrderFilter = {
    source: ['schedule'],
    scheduledSince: since,
    scheduledBefore: before,
  };
  return {
    rate: share(kept, opened + missed),
    kept: orders(kept, { ...due, keptSchedule: true }),
    notKept: orders(opened - kept, { ...due, keptSchedule: false }),
    missed,
  };
}
