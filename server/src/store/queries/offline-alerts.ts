import { insertBulk, updateBulk } from '../bulk';
import type { Db, Row } from '../db';
import { activeAlerts } from './active-alerts';

export type OfflineNotice = Row<'offlineNotices'>;

/** Active offline alerts that nobody has heard of, of sensors not reported after `since`. */
export function selectUntoldSilences(
  db: Db,
  since: number,
  orgId?: string,
): Promise<Row<'alerts'>[]> {
  return activeAlerts(db, orgId)
    .selectAll()
    .where('kind', '=', 'offline')
    .where('offlineNotifiedAt', 'is', null)
    .where(eb =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('alerts as told')
            .select('told.id')
            .whereRef('told.sensorId', '=', 'alerts.sensorId')
            .where('told.offlineNotifiedAt', '>', since),
        ),
      ),
    )
    .execute();
}

export function noteSilencesTold(db: Db, alerts: { id: string }[], now: number): Promise<void> {
  return updateBulk(db, {
    table: 'alerts',
    columns: { id: 'text', offlineNotifiedAt: 'bigint' },
    rows: alerts.map(({ id }) => ({ id, offlineNotifiedAt: now })),
  });
}

/** A notification that its reader has deleted can carry no further news, so it is left out. */
export function selectOfflineNotices(
  db: Db,
  siteId: string,
  since: number,
): Promise<OfflineNotice[]> {
  return db
    .selectFrom('offlineNotices')
    .innerJoin('notifications', 'notifications.id', 'notificationId')
    .selectAll('offlineNotices')
    .where('siteId', '=', siteId)
    .where('sentAt', '>=', since)
    .execute();
}

export function saveOfflineNotices(db: Db, rows: OfflineNotice[]): Promise<void> {
  return insertBulk(db, {
    table: 'offlineNotices',
    columns: {
      siteId: 'text',
      memberId: 'text',
      notificationId: 'text',
      sensorCount: 'integer',
      sentAt: 'bigint',
    },
    rows,
    replacing: ['siteId', 'memberId'],
  });
}
