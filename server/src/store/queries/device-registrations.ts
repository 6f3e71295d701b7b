import type { Db, Row } from '../db';
import { isAnyOf } from '../dialects/is-any-of';

/** A `pushId` belongs to whoever registered it last. */
export async function saveDeviceRegistration(
  db: Db,
  registration: Row<'deviceRegistrations'>,
): Promise<void> {
  await db
    .insertInto('deviceRegistrations')
    .values(registration)
    .onConflict(conflict => conflict.column('pushId').doUpdateSet(registration))
    .execute();
}

export function selectEnabledDevices(
  db: Db,
  memberIds: string[],
): Promise<Row<'deviceRegistrations'>[]> {
  return db
    .selectFrom('deviceRegistrations')
    .selectAll()
    .where(isAnyOf(db, 'memberId', memberIds))
    .where('enabled', '=', 1)
    .execute();
}
