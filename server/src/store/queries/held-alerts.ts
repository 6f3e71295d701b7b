import type { NotNull } from 'kysely';
import { updateBulk } from '../bulk';
import type { Db, Row } from '../db';
import { activeAlerts } from './active-alerts';

export type Hold = Pick<Row<'alerts'>, 'id' | 'heldUntil'>;

export function saveHolds(db: Db, rows: Hold[]): Promise<void> {
  return updateBulk(db, { table: 'alerts', columns: { id: 'text', heldUntil: 'bigint' }, rows });
}

export function dropHolds(db: Db, alertIds: string[]): Promise<void> {
  const holds = alertIds.map(id => ({ id, heldUntil: null }));
  return saveHolds(db, holds);
}

/** Alerts that have outlasted the hold on their message, with nobody having seen to them. */
export function selectAlertsPastHold(
  db: Db,
  now: number,
  orgId?: string,
): Promise<(Row<'alerts'> & { ruleId: string; peak: number })[]> {
  return activeAlerts(db, orgId)
    .selectAll()
    .$narrowType<{ ruleId: NotNull; peak: NotNull }>()
    .where('heldUntil', '<=', now)
    .where('acknowledgedAt', 'is', null)
    .execute();
}
