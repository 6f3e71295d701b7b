import type { Db, Row } from '../db';

export function findSensorState(db: Db, key: number): Promise<Row<'sensorStates'> | undefined> {
  return db.selectFrom('sensorStates').selectAll().where('sensorKey', '=', key).executeTakeFirst();
}
