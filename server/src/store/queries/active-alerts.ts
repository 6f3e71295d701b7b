import type { SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db';

/** Of one organisation, or of all. Naming them lets their index skip the alerts that have ended. */
export function activeAlerts(db: Db, orgId?: string): SelectQueryBuilder<Tables, 'alerts', object> {
  return db
    .selectFrom('alerts')
    .where('alerts.orgId', 'in', orgId ? [orgId] : db.selectFrom('organizations').select('id'))
    .where('alerts.endedAt', 'is', null);
}
