import { insertBulk } from '../bulk';
import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

export type OfflineNotice = Row<'offlineNotices'>;

/** Those of the sensors whose silence people were told of after `since`. */
export async function selectRecentlyReported(
  db: Db,
  sensorIds: string[],
  since: number,
): Promise<Set<string>> {
  const alerts = await db
    .selectFrom('alerts')
    .select('sensorId')
    .where(isAnyOf(db, 'sensorId', sensorIds))
    .where('firedAt', '>', since)
    .where('offlineNotifiedAt', '>', since)
    .execute();
  return new Set(alerts.map(({ sensorId }) => sensorId));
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
