import type { Report } from '@domain/api/reports';
import { DAY } from '@domain/durations';
import { countOrders } from '../../store/queries/work-order-list';
import { unfinished, type Subject } from './subject';

const AGES_IN_DAYS = [0, 1, 7, 30, 90];

export async function reportBacklog({
  db,
  now,
  match,
  orders,
}: Subject): Promise<Report['backlog']> {
  const firstYoungerThan = (days: number): number => now - days * DAY + 1;
  const bands: Report['backlog'] = [];
  for (const [index, fromDays] of AGES_IN_DAYS.entries()) {
    const underDays = AGES_IN_DAYS[index + 1] ?? null;
    const filter = {
      ...unfinished,
      ...(fromDays > 0 && { createdBefore: firstYoungerThan(fromDays) }),
      ...(underDays !== null && { createdSince: firstYoungerThan(underDays) }),
    };
    bands.push({
      fromDays,
      underDays,
      ...orders(await countOrders(db, await match(filter)), filter),
    });
  }
  return bands;
}
