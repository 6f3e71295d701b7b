import type { Db, Row } from '../db';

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
